import type { NewBenefitGrant } from '@parvis/core/api/benefits';
import { type Demo, type DemoPeople, getDateInDays, setDaysAgo } from './people';

function listGrants({ employee }: DemoPeople): { daysAgo: number; grant: NewBenefitGrant }[] {
  return [
    {
      daysAgo: 120,
      grant: {
        audience: 'company',
        kind: 'agreement',
        title: 'Profit-sharing agreement',
        details:
          'Each May, 8 % of the operating profit is shared among everyone with at least three months of service: half equally, and half in proportion to salary.',
      },
    },
    {
      daysAgo: 90,
      grant: {
        audience: 'company',
        kind: 'subsidy',
        title: 'TCL transport pass',
        valueCents: 55_60,
        details: 'Atelier Lumen pays 75 % of your monthly TCL or Vélo’v pass. It is added to your payslip.',
      },
    },
    {
      daysAgo: 60,
      grant: {
        audience: 'company',
        kind: 'partner_deal',
        title: '20 % off at Cinéma des Pentes',
        validUntil: getDateInDays(200),
        details: 'Show your badge at the box office. Valid for you and one guest.',
      },
    },
    {
      daysAgo: 40,
      grant: {
        audience: 'company',
        kind: 'gift_voucher',
        title: 'Works council gift card',
        valueCents: 150_00,
        validUntil: getDateInDays(19),
        details: 'Accepted by the independent shops of the Presqu’île.',
      },
    },
    {
      daysAgo: 25,
      grant: {
        audience: 'department',
        department: 'Workshop',
        kind: 'subsidy',
        title: 'Safety shoes allowance',
        valueCents: 120_00,
        validUntil: getDateInDays(300),
        details: 'Hand your receipt to Samir.',
      },
    },
    {
      daysAgo: 15,
      grant: {
        audience: 'person',
        userId: employee.id,
        kind: 'bonus',
        title: 'Hotel contract bonus',
        valueCents: 600_00,
        details: 'For winning the lighting of the Hôtel des Deux Rives. Paid with your next salary.',
      },
    },
    {
      daysAgo: 9,
      grant: {
        audience: 'company',
        kind: 'meal_voucher',
        title: 'Lunch card',
        balanceCents: 189_00,
        details: '9 € for each day worked, of which Atelier Lumen pays 60 %. You can spend up to 25 € a day.',
      },
    },
  ];
}

export async function seedBenefits(demo: Demo): Promise<void> {
  const { hr } = demo.people;
  for (const { daysAgo, grant } of listGrants(demo.people)) {
    setDaysAgo(demo, daysAgo);
    await hr.call('POST /benefit-grants', { body: grant });
  }

  setDaysAgo(demo, 1);
  const { items } = await hr.call('GET /benefits/all', { query: { kind: 'meal_voucher' } });
  await Promise.all(
    items.map(({ id }, index) =>
      hr.call('PATCH /benefits/:id', {
        params: { id },
        body: { balanceCents: 96_40 + ((index * 37_30) % 90_00) },
      }),
    ),
  );
}
