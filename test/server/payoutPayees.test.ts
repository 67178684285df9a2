import { describe, expect, test } from 'vitest';
import { createApprovedAdvance, getAdvance } from '../support/advances';
import { issueCard } from '../support/cards';
import { createApprovedReport, getReport } from '../support/expenses';
import { readBankFile } from '../support/payoutFiles';
import {
  cancelRun,
  confirmRun,
  createConfirmedRun,
  createPayoutTeam,
  createRun,
  ibans,
  listPayees,
  previewRun,
  setBankDetails,
} from '../support/payouts';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

async function previewNextReport(team) {
  await createApprovedReport(team);
  return (await previewRun(team.hr)).items[0];
}

function deactivateEmployee({ hr, employee }) {
  return hr.call('POST /users/:id/deactivate', { params: { id: employee.id } });
}

describe('payment method', () => {
  test('a report of someone without bank details goes to payroll', async () => {
    const { colleagueTeam } = await createPayoutTeam(server);
    expect(await previewNextReport(colleagueTeam)).toMatchObject({
      transferCents: 0,
      payrollCents: 10_00,
      flags: ['no_bank_details'],
    });
  });

  test('a report of someone with an IBAN outside the EEA goes to payroll', async () => {
    const team = await createPayoutTeam(server);
    await setBankDetails(server, team.employee, { iban: ibans.british });
    expect(await previewNextReport(team)).toMatchObject({
      transferCents: 0,
      payrollCents: 10_00,
      flags: ['bank_outside_eea'],
    });
  });

  test('a report of a company outside the euro goes to payroll', async () => {
    const team = await createPayoutTeam(server, { currency: 'SEK', euroRate: '11' });
    await createApprovedReport(team, [{ currency: 'SEK' }]);
    expect(await createRun(team.hr)).toMatchObject({ transferCents: 0, payrollCents: 10_00 });
  });

  test('a loan of someone without bank details stays payable by hand', async () => {
    const { hr, colleagueTeam } = await createPayoutTeam(server);
    const loan = await createApprovedAdvance(colleagueTeam);
    await createApprovedReport(colleagueTeam);
    await createConfirmedRun(hr);
    expect((await getAdvance(hr, loan)).actions).toEqual(['pay']);
  });

  test('a report with nothing to repay is closed', async () => {
    const team = await createPayoutTeam(server);
    const report = await createApprovedReport(team, [{ paidWith: 'card' }]);
    await createConfirmedRun(team.hr);
    expect((await getReport(team.hr, report)).status).toBe('reimbursed');
  });

  test('an approved report of someone who has left is still transferred', async () => {
    const team = await createPayoutTeam(server);
    await createApprovedReport(team);
    await deactivateEmployee(team);
    expect(await listPayees(team.hr, await createRun(team.hr))).toMatchObject([
      { transferCents: 10_00, flags: expect.arrayContaining(['left_company']) },
    ]);
  });

  test('a run can be confirmed after one of its borrowers has left', async () => {
    const team = await createPayoutTeam(server);
    const loan = await createApprovedAdvance(team);
    const run = await createRun(team.hr);
    await deactivateEmployee(team);
    await confirmRun(team.hr, run);
    expect((await getAdvance(team.hr, loan)).status).toBe('paid');
  });
});

describe('changed bank details', () => {
  async function createTeamWithRun() {
    const team = await createPayoutTeam(server);
    await createApprovedReport(team);
    return { ...team, run: await createRun(team.hr) };
  }

  test('are no longer flagged once a confirmed run has paid to them', async () => {
    const team = await createTeamWithRun();
    await confirmRun(team.hr, team.run);
    expect((await previewNextReport(team)).flags).toEqual([]);
  });

  test('stay flagged after a cancelled run', async () => {
    const team = await createTeamWithRun();
    await cancelRun(team.hr, team.run);
    expect((await previewNextReport(team)).flags).toEqual(['bank_details_changed']);
  });

  test('are flagged in the next run, even if they changed while a run was open', async () => {
    const team = await createTeamWithRun();
    await setBankDetails(server, team.employee, { iban: ibans.german });
    await confirmRun(team.hr, team.run);
    expect((await previewNextReport(team)).flags).toEqual(['bank_details_changed']);
  });

  test('do not change the bank file of an existing run', async () => {
    const { hr, employee, run } = await createTeamWithRun();
    await setBankDetails(server, employee, { iban: ibans.german });
    expect((await readBankFile(hr, run)).transfers).toMatchObject([{ iban: ibans.french }]);
  });

  test('flag the open run that has the previous ones', async () => {
    const { hr, employee, run } = await createTeamWithRun();
    await setBankDetails(server, employee, { iban: ibans.german });
    const { flagCounts } = await hr.call('GET /payout-runs/:id', { params: { id: run.id } });
    expect(flagCounts).toContainEqual({ flag: 'bank_details_outdated', payeeCount: 1 });
  });
});

test('an own-money line is flagged when a statement imported after its approval has the same charge', async () => {
  const team = await createPayoutTeam(server);
  await createApprovedReport(team);
  await (await issueCard(server, team)).importStatement([{}]);
  expect((await previewRun(team.hr)).items[0].flags).toContain('matches_card_charge');
});

test.each(['GET /payout-runs/preview', 'GET /payout-runs/:id/payees'])(
  '%s pages with the most urgent flag first',
  async (key) => {
    const team = await createPayoutTeam(server);
    await createApprovedReport(team);
    await createApprovedReport(team.colleagueTeam);
    const params = key.includes(':id') ? { id: (await createRun(team.hr)).id } : {};
    const firstPage = await team.hr.call(key, { params, query: { limit: 1 } });
    const secondPage = await team.hr.call(key, { params, query: { limit: 1, cursor: firstPage.nextCursor } });
    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ name: 'Emma Laurent' }] },
      { items: [{ name: 'Colin Baker' }], nextCursor: null },
    ]);
  },
);
