import type { NewPool } from '@parvis/core/api/pools';
import type { UserClient } from '../httpClient';
import { type Demo, getDateInDays, setDaysAgo } from './people';

type DemoContribution = [contributor: UserClient, euros: number, message?: string];

async function createPool(
  owner: UserClient,
  pool: NewPool,
  contributions: DemoContribution[],
): Promise<void> {
  const { id } = await owner.call('POST /pools', {
    body: { ...pool, paymentInstructions: 'Cash in the envelope on my desk, or ask me for my bank details.' },
  });
  for (const [contributor, euros, message] of contributions) {
    await contributor.call('POST /pools/:id/contributions', {
      params: { id },
      body: { amountCents: euros * 100, message },
    });
  }
}

export async function seedPools(demo: Demo): Promise<void> {
  const {
    employee,
    manager,
    hr,
    director,
    designer,
    designLead,
    engineer,
    assembler,
    glassblower,
    workshopLead,
    salesperson,
  } = demo.people;

  setDaysAgo(demo, 24);
  await createPool(
    hr,
    {
      title: 'Ten years of Fatou at the workshop',
      description: 'A weekend in Murano, to see how the others do it.',
      goalCents: 150_00,
      deadline: getDateInDays(-12),
      recipientId: workshopLead.id,
    },
    [
      [director, 80, 'Thank you for ten bright years.'],
      [assembler, 25],
      [glassblower, 30, 'You taught me everything!'],
      [employee, 30],
    ],
  );

  setDaysAgo(demo, 3);
  await createPool(
    employee,
    {
      title: 'A gift for Yuki’s baby',
      description:
        'Yuki goes on leave at the end of the month. We are aiming for a baby carrier, and Chloé is blowing a night light.',
      goalCents: 200_00,
      deadline: getDateInDays(9),
      recipientId: designer.id,
      hidden: true,
    },
    [
      [employee, 20],
      [designLead, 40, 'Enjoy every minute. The prototypes can wait!'],
      [engineer, 25, 'Congratulations to you both.'],
      [glassblower, 15],
      [salesperson, 30],
    ],
  );
  await createPool(
    assembler,
    {
      title: 'A real espresso machine for the kitchen',
      description: 'The old one has made its last coffee.',
      goalCents: 450_00,
      deadline: getDateInDays(21),
    },
    [
      [assembler, 20],
      [manager, 50, 'This is an emergency.'],
      [workshopLead, 30],
    ],
  );
  setDaysAgo(demo, 0);
}
