import { expect, test } from 'vitest';
import { createSubmittedReport, getReport, submitReport } from '../support/expenses';
import { countQueries } from '../support/queryCount';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
await server.services.jobQueue.stop();

function approveReports(reviewer, reports) {
  return reviewer.call('POST /expense-reports/approve', {
    body: { reports: reports.map(({ id, version }) => ({ id, version })) },
  });
}

async function createDistinctReports(owner, merchants = ['Bakery', 'Kiosk']) {
  const reports = [];
  for (const merchant of merchants) reports.push(await createSubmittedReport(owner, [{ merchant }]));
  return reports;
}

test('the queue says which reports are flagged', async () => {
  const { employee, manager } = await server.seedTeam();
  await createSubmittedReport(employee, [{ merchant: 'Kiosk' }]);
  await createSubmittedReport(employee, [{}, {}]);
  expect((await manager.call('GET /expense-reports/queue')).items).toMatchObject([
    { lineFlags: [] },
    { lineFlags: ['duplicate_expense'] },
  ]);
});

test('the queue’s query count does not grow with its reports', async () => {
  const { employee, manager } = await server.seedTeam();
  await createSubmittedReport(employee);
  const initialCount = await countQueries(() => manager.call('GET /expense-reports/queue'));
  await createDistinctReports(employee, ['A', 'B', 'C', 'D', 'E']);

  expect(await countQueries(() => manager.call('GET /expense-reports/queue'))).toBeLessThanOrEqual(
    initialCount,
  );
});

test('each report of a batch gets its own recorded decision', async () => {
  const { employee, manager } = await server.seedTeam();
  const reports = await createDistinctReports(employee);
  await approveReports(manager, reports);
  for (const report of reports)
    expect((await getReport(employee, report)).history.at(-1)).toMatchObject({
      kind: 'manager_approved',
      actorName: manager.name,
    });
});

test('a stale report is skipped and the others are approved', async () => {
  const { employee, manager } = await server.seedTeam();
  const [staleReport, currentReport] = await createDistinctReports(employee);
  await employee.call('POST /expense-reports/:id/withdraw', { params: { id: staleReport.id } });
  await submitReport(employee, staleReport);
  expect(await approveReports(manager, [staleReport, currentReport])).toMatchObject({
    approvedIds: [currentReport.id],
    skipped: [{ id: staleReport.id, code: 'stale_version' }],
  });
});

test('a report that became flagged after the reviewer saw it is skipped', async () => {
  const { employee, colleague, manager } = await server.seedTeam();
  const report = await createSubmittedReport(employee);
  await createSubmittedReport(colleague);
  expect(await approveReports(manager, [report])).toMatchObject({
    approvedIds: [],
    skipped: [{ code: 'report_flagged' }],
  });
});

test('a repeated batch does not take the next step', async () => {
  const { employee, hr } = await server.seedTeam();
  const report = await createSubmittedReport(employee);
  await Promise.all([approveReports(hr, [report]), approveReports(hr, [report])]);
  expect((await getReport(hr, report)).status).toBe('manager_approved');
});

test('a batch skips the reviewer’s own report', async () => {
  const { hr } = await server.seedTeam();
  expect((await approveReports(hr, [await createSubmittedReport(hr)])).skipped).toMatchObject([
    { code: 'own_request' },
  ]);
});
