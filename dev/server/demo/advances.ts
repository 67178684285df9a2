import type { AdvanceRequest, NewAdvanceRequest } from '@parvis/core/api/advances';
import type { UserClient } from '../httpClient';
import { type Demo, setDaysAgo } from './people';

/** Submits a request `daysAgo` and has each of `reviewers` approve it some hours later. */
export async function submitAdvance(
  demo: Demo,
  owner: UserClient,
  daysAgo: number,
  reviewers: UserClient[],
  body: NewAdvanceRequest,
): Promise<AdvanceRequest> {
  setDaysAgo(demo, daysAgo);
  let request = await owner.call('POST /advance-requests', { body });
  setDaysAgo(demo, daysAgo - 0.8);
  for (const reviewer of reviewers) {
    request = await reviewer.call('POST /advance-requests/:id/approve', {
      params: { id: request.id },
      body: { version: request.version },
    });
  }
  return request;
}

export async function seedAdvances(demo: Demo): Promise<void> {
  const { employee, manager, hr, salesperson, assembler, glassblower, workshopLead } = demo.people;
  // The payout runs that are seeded next deduct its past instalments.
  const loan = await submitAdvance(demo, employee, 110, [manager, hr], {
    type: 'loan',
    amountCents: 2000_00,
    months: 9,
    reason: 'Deposit for a flat in the Croix-Rousse.',
  });
  await hr.call('POST /advance-requests/:id/pay', { params: { id: loan.id } });
  await submitAdvance(demo, glassblower, 5, [workshopLead, hr], {
    type: 'advance',
    amountCents: 400_00,
    months: 1,
    reason: 'My washing machine has to be replaced.',
  });
  await submitAdvance(demo, assembler, 3, [workshopLead], {
    type: 'loan',
    amountCents: 1450_00,
    months: 12,
    reason: 'Driving lessons and the licence fee.',
  });
  await submitAdvance(demo, salesperson, 1, [], {
    type: 'advance',
    amountCents: 650_00,
    months: 1,
    reason: 'Flights to Kraków for a family wedding.',
  });
}
