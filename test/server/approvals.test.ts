import { describe, expect, test } from 'vitest';
import {
  approveReport,
  createApprovedReport,
  createDraftReport,
  createSubmittedReport,
  getReport,
  listQueueIds,
  rejectReport,
  submitReport,
} from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

function listStepKinds(report) {
  return report.history.map(({ kind }) => kind);
}

function setManager(hr, user, manager) {
  return hr.call('PATCH /users/:id', { params: { id: user.id }, body: { managerId: manager.id } });
}

function withdrawReport(owner, { id }) {
  return owner.call('POST /expense-reports/:id/withdraw', { params: { id } });
}

function reimburseReport(hr, { id }) {
  return hr.call('POST /expense-reports/:id/reimburse', { params: { id } });
}

describe('decisions', () => {
  test('each step is recorded with its author', async () => {
    const team = await server.seedTeam();
    expect(await reimburseReport(team.hr, await createApprovedReport(team))).toMatchObject({
      status: 'reimbursed',
      history: [
        { kind: 'submitted', actorName: 'Emma Laurent' },
        { kind: 'manager_approved', actorName: 'Max Keller' },
        { kind: 'approved', actorName: 'Hanna Reyes' },
        { kind: 'paid', actorName: 'Hanna Reyes' },
      ],
    });
  });

  test('twenty simultaneous approvals make one decision', async () => {
    const { employee, manager, hr } = await server.seedTeam();
    const report = await createSubmittedReport(employee);
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, (_value, index) => approveReport(index % 2 ? manager : hr, report)),
    );
    expect(results.filter(({ reason }) => reason?.status === 409)).toHaveLength(19);
    expect((await getReport(employee, report)).history).toHaveLength(2);
  });

  test('simultaneous reimbursements pay once', async () => {
    const team = await server.seedTeam();
    const report = await createApprovedReport(team);
    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => reimburseReport(team.hr, report)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a manager cannot give final approval', async () => {
    const { employee, manager } = await server.seedTeam();
    const report = await approveReport(manager, await createSubmittedReport(employee));
    await expect(approveReport(manager, report)).rejects.toMatchObject({ status: 403 });
  });

  test('a report cannot be reimbursed before final approval', async () => {
    const { employee, hr } = await server.seedTeam();
    await expect(reimburseReport(hr, await createSubmittedReport(employee))).rejects.toMatchObject({
      code: 'request_not_payable',
    });
  });

  test('HR cannot approve their own report at either step', async () => {
    const { manager, addUser } = await server.seedTeam();
    const owner = await addUser('Pia Berg', { role: 'hr', managerId: manager.id });
    const report = await createSubmittedReport(owner);
    await expect(approveReport(owner, report)).rejects.toMatchObject({ status: 403, code: 'own_request' });
    await expect(approveReport(owner, await approveReport(manager, report))).rejects.toMatchObject({
      status: 403,
      code: 'own_request',
    });
  });

  test('a decision on a resubmitted report with the old version gets a 409', async () => {
    const { employee, manager } = await server.seedTeam();
    const seenReport = await createSubmittedReport(employee);
    await submitReport(employee, await withdrawReport(employee, seenReport));
    await expect(approveReport(manager, seenReport)).rejects.toMatchObject({ status: 409 });
  });

  test('a report cannot be withdrawn after the first decision', async () => {
    const { employee, manager } = await server.seedTeam();
    const report = await approveReport(manager, await createSubmittedReport(employee));
    await expect(withdrawReport(employee, report)).rejects.toMatchObject({
      code: 'request_not_withdrawable',
    });
  });
});

describe('rejection', () => {
  test('needs a reason that is not blank', async () => {
    const { employee, manager } = await server.seedTeam();
    await expect(rejectReport(manager, await createSubmittedReport(employee), '   ')).rejects.toMatchObject({
      status: 422,
      code: 'reason_required',
    });
  });

  test('the first edit turns a rejected report into a draft', async () => {
    const { employee, manager } = await server.seedTeam();
    const report = await rejectReport(manager, await createSubmittedReport(employee));
    await employee.call('PATCH /expense-lines/:id', {
      params: { id: report.lines[0].id },
      body: { note: 'Fixed' },
    });
    expect(await getReport(employee, report)).toMatchObject({ status: 'draft', rejectReason: 'Wrong date' });
  });

  test('submitting again restarts both reviews', async () => {
    const { employee, manager, hr } = await server.seedTeam();
    const report = await rejectReport(
      hr,
      await approveReport(manager, await createSubmittedReport(employee)),
    );
    expect(await submitReport(employee, report)).toMatchObject({
      status: 'submitted',
      pendingParty: 'manager',
      rejectReason: null,
    });
  });
});

describe('reviewers', () => {
  test('a report moves through the queues of its pending parties', async () => {
    const { employee, manager, hr } = await server.seedTeam();
    const queues = [
      [manager, 'to_review'],
      [hr, 'with_managers'],
      [hr, 'to_review'],
      [hr, 'to_pay'],
      [manager, 'history'],
    ];
    const countQueues = () =>
      Promise.all(queues.map(async ([reviewer, queue]) => (await listQueueIds(reviewer, queue)).length));

    const submitted = await createSubmittedReport(employee);
    expect([submitted.pendingParty, await countQueues()]).toEqual(['manager', [1, 1, 0, 0, 0]]);
    const managerApproved = await approveReport(manager, submitted);
    expect([managerApproved.pendingParty, await countQueues()]).toEqual(['hr', [0, 0, 1, 0, 1]]);
    const approved = await approveReport(hr, managerApproved);
    expect([approved.pendingParty, await countQueues()]).toEqual(['payment', [0, 0, 0, 1, 1]]);
  });

  test.each(['manager', 'hr'])('a draft is hidden from %s', async (role) => {
    const team = await server.seedTeam();
    await expect(getReport(team[role], await createDraftReport(team.employee))).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a waiting report reaches HR’s queue when the manager is deactivated', async () => {
    const { employee, manager, hr } = await server.seedTeam();
    const report = await createSubmittedReport(employee);
    await hr.call('POST /users/:id/deactivate', { params: { id: manager.id } });
    expect(await listQueueIds(hr)).toEqual([report.id]);
  });

  test('with no manager, the history records the skipped step', async () => {
    const { manager: owner, hr } = await server.seedTeam();
    expect(listStepKinds(await approveReport(hr, await createSubmittedReport(owner)))).toEqual([
      'submitted',
      'manager_skipped',
      'approved',
    ]);
  });

  test('a waiting report follows a change of manager', async () => {
    const { employee, manager, otherManager, hr } = await server.seedTeam();
    const report = await createSubmittedReport(employee);
    await setManager(hr, employee, otherManager);
    expect(await listQueueIds(otherManager)).toEqual([report.id]);
    await expect(getReport(manager, report)).rejects.toMatchObject({ status: 404 });
  });

  test('a new manager cannot read reports that were decided before', async () => {
    const team = await server.seedTeam();
    const report = await createApprovedReport(team);
    await setManager(team.hr, team.employee, team.otherManager);
    await expect(getReport(team.otherManager, report)).rejects.toMatchObject({ status: 404 });
  });

  test('HR taking the manager’s step is recorded as such', async () => {
    const { employee, hr } = await server.seedTeam();
    expect(listStepKinds(await approveReport(hr, await createSubmittedReport(employee)))).toEqual([
      'submitted',
      'manager_approved_by_hr',
    ]);
  });

  test('someone who is both manager and HR decides twice', async () => {
    const { employee, hr } = await server.seedTeam();
    await setManager(hr, employee, hr);
    const report = await approveReport(hr, await approveReport(hr, await createSubmittedReport(employee)));
    expect(listStepKinds(report)).toEqual(['submitted', 'manager_approved', 'approved']);
  });

  test('the only HR manager’s report gets its final decision from their manager', async () => {
    const { hr, manager } = await server.seedTeam();
    await setManager(hr, hr, manager);
    const report = await approveReport(manager, await createSubmittedReport(hr));
    expect(await listQueueIds(manager)).toEqual([report.id]);
    expect((await approveReport(manager, report)).status).toBe('approved');
  });

  test('a report that nobody can decide says so', async () => {
    const { hr } = await server.seedTeam();
    expect((await createSubmittedReport(hr)).pendingParty).toBe('nobody');
  });

  test('a change to one’s own manager is flagged until a flagged request is approved', async () => {
    const { hr, manager } = await server.seedTeam();
    await setManager(hr, hr, manager);
    const flaggedReport = await createSubmittedReport(hr);
    await approveReport(manager, await approveReport(manager, flaggedReport));
    expect([flaggedReport.flags, (await createSubmittedReport(hr)).flags]).toEqual([
      ['own_manager_changed'],
      [],
    ]);
  });
});
