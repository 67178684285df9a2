import { beforeEach, expect, test } from 'vitest';
import {
  createApprovedAdvance,
  createPaidAdvance,
  deferInstalment,
  getAdvance,
  getAdvanceFields,
  repayInstalment,
  setSalary,
} from '../support/advances';
import { createApprovedReport } from '../support/expenses';
import { readSheet } from '../support/payoutFiles';
import { cancelRun, createConfirmedRun, createPayoutTeam, createRun, previewRun } from '../support/payouts';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const april = { payMonth: '2027-04' };

beforeEach(() => server.clock.setTime('2027-03-10T10:00:00Z'));

/** Leaves the clock in April, when the loan's first instalment of 10.83 is due. */
async function createTeamWithLoan() {
  const team = await createPayoutTeam(server);
  const loan = await createPaidAdvance(team);
  server.clock.setTime('2027-04-25T10:00:00Z');
  return { ...team, loan, instalment: loan.instalments[0] };
}

const manualActions = [
  ['repaid', repayInstalment],
  ['deferred', deferInstalment],
];

test('the sheet of the run that closes the month deducts the instalment due', async () => {
  const { hr } = await createTeamWithLoan();
  expect(await readSheet(hr, await createRun(hr, april), 'payroll')).toMatchObject([
    {
      Name: 'Emma Laurent',
      'Pay month': '2027-04',
      'Loan instalments to deduct': '10.83',
      'Net change': '-10.83',
    },
  ]);
});

test('any other run deducts nothing', async () => {
  const team = await createTeamWithLoan();
  await createApprovedReport(team);
  expect((await createRun(team.hr)).deductionCents).toBe(0);
});

test('confirming records the instalment as recovered', async () => {
  const { hr, loan } = await createTeamWithLoan();
  await createConfirmedRun(hr, april);
  expect((await getAdvance(hr, loan)).outstandingCents).toBe(119_17);
});

test('a month is closed once', async () => {
  const { hr } = await createTeamWithLoan();
  await createRun(hr, april);
  await expect(createRun(hr, april)).rejects.toMatchObject({ code: 'payout_month_not_closable' });
});

test('a future month cannot be closed', async () => {
  const { hr } = await createPayoutTeam(server);
  await expect(createRun(hr, april)).rejects.toMatchObject({ code: 'payout_month_not_closable' });
});

test('cancelling reopens the month with its instalment', async () => {
  const { hr } = await createTeamWithLoan();
  await cancelRun(hr, await createRun(hr, april));
  expect((await createRun(hr, april)).deductionCents).toBe(10_83);
});

test('the instalment of a month that was never closed is deducted with the next one', async () => {
  const { hr } = await createTeamWithLoan();
  server.clock.setTime('2027-05-25T10:00:00Z');
  expect((await createRun(hr, { payMonth: '2027-05' })).deductionCents).toBe(21_66);
});

test.each(manualActions)('an instalment in an open run cannot be %s by hand', async (_name, applyAction) => {
  const { hr, instalment } = await createTeamWithLoan();
  await createRun(hr, april);
  await expect(applyAction(hr, instalment)).rejects.toMatchObject({
    status: 422,
    code: 'payout_item_reserved',
  });
});

test('an instalment in an open run offers no action', async () => {
  const { hr, loan } = await createTeamWithLoan();
  await createRun(hr, april);
  expect((await getAdvance(hr, loan)).instalments[0].actions).toEqual([]);
});

test.each(manualActions)(
  'an instalment %s by hand before the run is not deducted',
  async (_name, applyAction) => {
    const { hr, instalment } = await createTeamWithLoan();
    await applyAction(hr, instalment);
    expect((await createRun(hr, april)).deductionCents).toBe(0);
  },
);

test('an instalment cannot be excluded', async () => {
  const { hr, instalment } = await createTeamWithLoan();
  await expect(createRun(hr, { ...april, excludedIds: [instalment.id] })).rejects.toMatchObject({
    code: 'payout_instalment_not_excludable',
  });
});

test('nothing is deducted from someone who has left', async () => {
  const { hr, employee } = await createTeamWithLoan();
  await hr.call('POST /users/:id/deactivate', { params: { id: employee.id } });
  expect((await createRun(hr, april)).deductionCents).toBe(0);
});

test('a deduction above the salary is flagged', async () => {
  const { hr, employee } = await createTeamWithLoan();
  await setSalary(hr, employee, 10_00);
  expect((await previewRun(hr, april)).items[0].flags).toEqual(['deduction_over_salary']);
});

test('an advance paid by the run that closes its month is deducted once, by the next closing run', async () => {
  const team = await createPayoutTeam(server);
  await setSalary(team.hr, team.employee, 2000_00);
  await createApprovedAdvance(team, getAdvanceFields(400_00));
  const deductions = [];
  for (const payMonth of ['2027-03', '2027-04', '2027-05']) {
    server.clock.setTime(`${payMonth}-25T10:00:00Z`);
    deductions.push((await createConfirmedRun(team.hr, { payMonth })).deductionCents);
  }
  expect(deductions).toEqual([0, 400_00, 0]);
});
