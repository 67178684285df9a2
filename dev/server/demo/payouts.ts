import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import type { UserClient } from '../httpClient';
import { submitAdvance } from './advances';
import { seedMonthOfReports } from './pastReports';
import { type Demo, getDateInDays, setDaysAgo } from './people';

const pastMonthCount = 5;
const closingDay = 27;

/** Builds a valid French IBAN at bank 99999, which does not exist. */
function createFictionalIban(accountNumber: number): string {
  const account = `9999900001${String(accountNumber).padStart(11, '0')}`;
  const nationalKey = 97n - (BigInt(`${account}00`) % 97n);
  return `FR76${account}${String(nationalKey).padStart(2, '0')}`;
}

async function setBankDetails({ server }: Demo, user: UserClient, iban: string): Promise<void> {
  const [code] = await Promise.all([
    server.inbox.waitForCode(user.email),
    user.call('POST /me/bank-details/code'),
  ]);
  await user.call('PUT /me/bank-details', { body: { iban, holderName: user.name, code } });
}

/** The engineer's account is outside the EEA and the workshop lead has none, so payroll repays both. */
async function seedBankDetails(demo: Demo): Promise<void> {
  const { hr, employee, manager, salesperson, marketer, designLead, designer, glassblower, engineer } =
    demo.people;
  await hr.call('PATCH /company', { body: { iban: createFictionalIban(10_482_913) } });
  const users = [employee, manager, salesperson, marketer, designLead, designer, glassblower];
  await Promise.all([
    ...users.map((user, index) =>
      setBankDetails(demo, user, createFictionalIban(52_104_377 + index * 1_379)),
    ),
    setBankDetails(demo, engineer, 'GB82WEST12345698765432'),
  ]);
}

function getClosingTime(monthsAgo: number): Date {
  const time = new Date(`${getDateInDays(0).slice(0, 7)}-${closingDay}T09:00:00Z`);
  time.setUTCMonth(time.getUTCMonth() - monthsAgo);
  return time;
}

function getDaysSince(time: Date): number {
  return Math.round((Date.now() - time.getTime()) / millisecondsPerDay);
}

async function closeMonth({ server, people }: Demo, closingTime: Date, excludedIds: string[]): Promise<void> {
  const { payrollOfficer, hr } = people;
  server.clock.setTime(closingTime);
  const payMonth = closingTime.toISOString().slice(0, 7);
  const { id } = await payrollOfficer.call('POST /payout-runs', { body: { payMonth, excludedIds } });
  await payrollOfficer.call('GET /payout-runs/:id/sepa', { params: { id } });
  await payrollOfficer.call('GET /payout-runs/:id/payroll', { params: { id } });
  server.clock.advanceTime(millisecondsPerDay);
  await hr.call('POST /payout-runs/:id/confirm', { params: { id } });
}

/** The inbox is in order of creation, so the notifications of past months would otherwise bury today's. */
async function runWithoutNotifications(
  { server, people }: Demo,
  seedRecords: () => Promise<void>,
): Promise<void> {
  const { transact } = createCompanyScope(server.services, people.hr.companyId);
  const lastRow = await transact(({ db }) =>
    db.selectFrom('notifications').select('sequence').orderBy('sequence', 'desc').limit(1).executeTakeFirst(),
  );
  await seedRecords();
  await transact(({ db }) =>
    db
      .deleteFrom('notifications')
      .where('sequence', '>', lastRow?.sequence ?? 0)
      .execute(),
  );
}

/** Closes each of the past months with a run. What other areas left approved stays for today's run. */
export async function seedPayouts(demo: Demo): Promise<void> {
  const { hr, designer, designLead, marketer, manager } = demo.people;
  const { items: payees } = await hr.call('GET /payout-runs/preview');
  const currentIds = payees.flatMap(({ items }) => items.map(({ id }) => id));

  await runWithoutNotifications(demo, async () => {
    const firstDaysAgo = getDaysSince(getClosingTime(pastMonthCount));
    setDaysAgo(demo, firstDaysAgo + closingDay);
    await seedBankDetails(demo);
    await submitAdvance(demo, designer, firstDaysAgo + 6, [designLead, hr], {
      type: 'loan',
      amountCents: 1200_00,
      months: 10,
      reason: 'An electric bike for the commute.',
    });
    await submitAdvance(demo, marketer, firstDaysAgo + 4, [manager, hr], {
      type: 'advance',
      amountCents: 500_00,
      months: 1,
      reason: 'An unexpected garage bill.',
    });

    for (let monthsAgo = pastMonthCount; monthsAgo > 0; monthsAgo -= 1) {
      const closingTime = getClosingTime(monthsAgo);
      await seedMonthOfReports(demo, pastMonthCount - monthsAgo, getDaysSince(closingTime));
      await closeMonth(demo, closingTime, currentIds);
    }
  });
}
