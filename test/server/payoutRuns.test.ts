import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createApprovedAdvance, getAdvance, payAdvance } from '../support/advances';
import { createApprovedReport, createSubmittedReport, getReport, listQueueIds } from '../support/expenses';
import { downloadRunFile } from '../support/payoutFiles';
import {
  cancelRun,
  confirmRun,
  createConfirmedRun,
  createPayoutTeam,
  createRun,
  ibans,
  previewRun,
  setBankDetails,
} from '../support/payouts';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

// Already 11 March in the company's time zone.
beforeEach(() => server.clock.setTime('2027-03-10T23:30:00Z'));

async function createTeamWithReport() {
  const team = await createPayoutTeam(server);
  return { ...team, report: await createApprovedReport(team) };
}

function reimburseReport(hr, { id }) {
  return hr.call('POST /expense-reports/:id/reimburse', { params: { id } });
}

async function countSuccesses(attempts: Promise<unknown>[]) {
  return (await Promise.allSettled(attempts)).filter(({ status }) => status === 'fulfilled').length;
}

describe('creation', () => {
  test('a run gathers approved reports and loans, and nothing under review', async () => {
    const team = await createTeamWithReport();
    await createApprovedAdvance(team);
    await createSubmittedReport(team.employee);
    expect(await createRun(team.hr)).toMatchObject({ itemCount: 2, transferCents: 140_00 });
  });

  test('the execution date is the company’s tomorrow by default', async () => {
    const { hr } = await createTeamWithReport();
    expect((await createRun(hr)).executionDate).toBe('2027-03-12');
  });

  test('an execution date in the past is refused', async () => {
    const { hr } = await createTeamWithReport();
    await expect(createRun(hr, { executionDate: '2027-03-10' })).rejects.toMatchObject({
      body: { field: 'executionDate' },
    });
  });

  test('an excluded item waits for the next run', async () => {
    const team = await createTeamWithReport();
    await createApprovedReport(team, [{ amountCents: 7_00 }]);
    const runs = [await createRun(team.hr, { excludedIds: [team.report.id] }), await createRun(team.hr)];
    expect(runs).toMatchObject([{ transferCents: 7_00 }, { transferCents: 10_00 }]);
  });

  test('a repeated create returns the same run', async () => {
    const { hr } = await createTeamWithReport();
    const id = randomUUID();
    expect(await createRun(hr, { id })).toEqual(await createRun(hr, { id }));
  });

  test('transfers need the company’s IBAN', async () => {
    const team = await server.seedTeam();
    await setBankDetails(server, team.employee);
    await createApprovedReport(team);
    await expect(createRun(team.hr)).rejects.toMatchObject({ code: 'payout_company_iban_required' });
  });

  test.each([
    ['an approval', (team) => createApprovedReport(team)],
    ['a change of bank details', (team) => setBankDetails(server, team.employee, { iban: ibans.german })],
  ])('%s after the preview makes its fingerprint stale', async (_name, applyChange) => {
    const team = await createTeamWithReport();
    const { fingerprint } = await previewRun(team.hr);
    await applyChange(team);
    await expect(createRun(team.hr, { fingerprint })).rejects.toMatchObject({ status: 409 });
  });

  test('of two HR managers who create a run at once, one succeeds', async () => {
    const { hr, addUser } = await createTeamWithReport();
    const otherHr = await addUser('Omar Said', { role: 'hr' });
    expect(await countSuccesses([createRun(hr), createRun(otherHr)])).toBe(1);
  });

  test('of a run and a payment by hand at once, one succeeds', async () => {
    const { hr, report } = await createTeamWithReport();
    expect(await countSuccesses([createRun(hr), reimburseReport(hr, report)])).toBe(1);
  });
});

describe('an item in an open run', () => {
  test('offers no pay action', async () => {
    const { hr, report } = await createTeamWithReport();
    await createRun(hr);
    expect(await getReport(hr, report)).toMatchObject({
      status: 'approved',
      pendingParty: 'payout_run',
      actions: [],
    });
  });

  test.each([
    ['report', createApprovedReport, reimburseReport],
    ['loan', createApprovedAdvance, payAdvance],
  ])('cannot be paid by hand: %s', async (_name, createItem, payItem) => {
    const team = await createPayoutTeam(server);
    const item = await createItem(team);
    await createRun(team.hr);
    await expect(payItem(team.hr, item)).rejects.toMatchObject({ status: 422, code: 'payout_item_reserved' });
  });

  test('leaves the queue of reports to pay', async () => {
    const { hr } = await createTeamWithReport();
    await createRun(hr);
    expect(await listQueueIds(hr, 'to_pay')).toEqual([]);
  });

  test('enters no second run', async () => {
    const { hr } = await createTeamWithReport();
    await createRun(hr);
    await expect(createRun(hr)).rejects.toMatchObject({ code: 'payout_run_empty' });
  });
});

describe('confirmation', () => {
  test('marks a report reimbursed', async () => {
    const { hr, report } = await createTeamWithReport();
    await createConfirmedRun(hr);
    expect((await getReport(hr, report)).status).toBe('reimbursed');
  });

  test('marks a loan paid and starts its schedule', async () => {
    const team = await createPayoutTeam(server);
    const loan = await createApprovedAdvance(team);
    await createConfirmedRun(team.hr);
    expect(await getAdvance(team.hr, loan)).toMatchObject({ status: 'paid', outstandingCents: 130_00 });
  });

  test('tells each person how they are paid', async () => {
    const { hr, employee, colleague, colleagueTeam } = await createTeamWithReport();
    await createApprovedReport(colleagueTeam);
    await createConfirmedRun(hr);
    const inboxes = await Promise.all([employee, colleague].map((user) => user.call('GET /notifications')));
    expect(inboxes.map(({ items }) => items[0].kind)).toEqual([
      'expense_report_paid',
      'payout_report_added_to_pay',
    ]);
  });

  test.each([
    ['another confirmation', confirmRun],
    ['a cancellation', cancelRun],
  ])('excludes %s at the same time', async (_name, closeRun) => {
    const { hr } = await createTeamWithReport();
    const run = await createRun(hr);
    expect(await countSuccesses([confirmRun(hr, run), closeRun(hr, run)])).toBe(1);
  });
});

describe('cancellation', () => {
  test('frees the items', async () => {
    const { hr, report } = await createTeamWithReport();
    await cancelRun(hr, await createRun(hr));
    expect((await getReport(hr, report)).actions).toEqual(['pay']);
  });

  test('makes the files unavailable', async () => {
    const { hr } = await createTeamWithReport();
    const run = await cancelRun(hr, await createRun(hr));
    await expect(downloadRunFile(hr, run, 'sepa')).rejects.toMatchObject({ code: 'payout_run_cancelled' });
  });

  test.each(['sepa', 'payroll'])('needs a declaration once the %s file was downloaded', async (kind) => {
    const { hr, colleagueTeam } = await createTeamWithReport();
    await createApprovedReport(colleagueTeam);
    const run = await createRun(hr);
    await downloadRunFile(hr, run, kind);
    await expect(cancelRun(hr, run)).rejects.toMatchObject({ code: 'payout_declaration_required' });
  });

  test('logs who declared that the file was not executed', async () => {
    const { hr } = await createTeamWithReport();
    const run = await createRun(hr);
    await downloadRunFile(hr, run, 'sepa');
    await cancelRun(hr, run, { notExecuted: true });
    expect(
      await server.runSql(
        hr,
        `select actor_id from audit_entries where action = 'payout_run_declared_unexecuted'`,
      ),
    ).toEqual([{ actorId: hr.id }]);
  });

  test('excludes a first download at the same time', async () => {
    const { hr } = await createTeamWithReport();
    const run = await createRun(hr);
    expect(await countSuccesses([downloadRunFile(hr, run, 'sepa'), cancelRun(hr, run)])).toBe(1);
  });
});
