import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { mergeSpendingTotals } from '@parvis/server/modules/insights/spending';
import { createCompanyScope } from '@parvis/server/platform/scopes';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTeamWithCard } from '../support/cards';
import {
  approveReport,
  createApprovedReport,
  createDraftReport,
  createLine,
  createSubmittedReport,
  rejectReport,
  setRate,
  submitReport,
} from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const period = { lastMonth: '2025-10', monthCount: 3 };

function getInsights(viewer, query: object = period) {
  return viewer.call('GET /insights', { query });
}

async function getSpending(viewer) {
  return (await getInsights(viewer)).spending;
}

async function listAllLines(viewer, filter = {}) {
  const lines = [];
  let cursor;
  do {
    const page = await viewer.call('GET /insights/expense-lines', {
      query: { ...period, ...filter, limit: 7, cursor },
    });
    lines.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return lines;
}

function updateUser(hr, { id }, body) {
  return hr.call('PATCH /users/:id', { params: { id }, body });
}

function mergeTotals({ companyId }) {
  return createCompanyScope(server.services, companyId).transact(mergeSpendingTotals);
}

describe('spending', () => {
  test('a line counts in the month of its date, and an empty month is zero', async () => {
    const { employee, hr } = await server.seedTeam();
    await createSubmittedReport(
      employee,
      ['2025-07-31', '2025-08-01', '2025-10-01', '2025-10-31', '2025-11-01'].map((date) => ({ date })),
    );
    expect((await getSpending(hr)).byMonth).toEqual([
      { month: '2025-08', totalCents: 10_00, lineCount: 1 },
      { month: '2025-09', totalCents: 0, lineCount: 0 },
      { month: '2025-10', totalCents: 20_00, lineCount: 2 },
    ]);
  });

  test('a foreign line counts at its converted amount', async () => {
    const { employee, hr } = await server.seedTeam();
    await setRate(hr, 'JPY', '186.75');
    await createSubmittedReport(employee, [{ currency: 'JPY', amountCents: 1500 }]);
    expect((await getSpending(hr)).totalCents).toBe(8_03);
  });

  test.each(['hr', 'manager'])('the drafts of %s do not count, even for their owner', async (role) => {
    const owner = (await server.seedTeam())[role];
    await createLine(owner);
    await createDraftReport(owner);
    expect(await getSpending(owner)).toMatchObject({ totalCents: 0, byCategory: [], byDepartment: [] });
  });

  test('a rejected report counts once, as edited, when it is submitted again', async () => {
    const { employee, manager, hr } = await server.seedTeam();
    const report = await rejectReport(manager, await createSubmittedReport(employee));
    await employee.call('PATCH /expense-lines/:id', {
      params: { id: report.lines[0].id },
      body: { amountCents: 7_00, category: 'fuel' },
    });
    await submitReport(employee, report);
    expect((await getSpending(hr)).byCategory).toEqual([
      { category: 'fuel', totalCents: 7_00, lineCount: 1 },
    ]);
  });

  test('spending stays with the department that the owner had at submission', async () => {
    const { employee, manager, hr } = await server.seedTeam();
    const report = await createSubmittedReport(employee);
    await updateUser(hr, employee, { department: 'Design' });
    await approveReport(manager, report);
    expect((await getSpending(hr)).byDepartment).toMatchObject([{ department: 'Sales' }]);
  });

  test('a waiting report follows a change of manager, and a decided one does not', async () => {
    const team = await server.seedTeam();
    await createApprovedReport(team, [{ amountCents: 1_00 }]);
    await createSubmittedReport(team.employee, [{ amountCents: 2_00 }]);
    await updateUser(team.hr, team.employee, { managerId: team.otherManager.id });
    expect((await getSpending(team.manager)).totalCents).toBe(1_00);
    expect((await getSpending(team.otherManager)).totalCents).toBe(2_00);
  });

  test('the totals follow lines that are changed or deleted in SQL', async () => {
    const team = await server.seedTeam();
    await createSubmittedReport(team.employee, [{}, { category: 'fuel' }]);
    await server.runSql(
      team,
      `update expense_lines set converted_cents = 300, category = 'other' where category = 'meal'`,
    );
    await server.runSql(team, `delete from expense_lines where category = 'fuel'`);
    expect((await getSpending(team.hr)).byCategory).toEqual([
      { category: 'other', totalCents: 3_00, lineCount: 1 },
    ]);
  });

  test('merging leaves one row for each month, category and department', async () => {
    const team = await server.seedTeam();
    await createSubmittedReport(team.employee);
    await createSubmittedReport(team.employee);
    await rejectReport(team.manager, await createSubmittedReport(team.employee, [{ category: 'fuel' }]));
    await mergeTotals(team);
    expect(await server.runSql(team, 'select total_cents from spending_totals')).toEqual([
      { totalCents: 20_00 },
    ]);
  });
});

describe('after random concurrent submissions, decisions and merges', async () => {
  const team = await server.seedTeam();
  const { employee, colleague, manager, hr } = team;
  const approveTwice = async (report) => {
    const approvedReport = await approveReport(hr, report);
    return approvedReport.status === 'approved' ? approvedReport : approveReport(hr, approvedReport);
  };
  const outcomes = [
    (report) => report,
    (report) => rejectReport(hr, report),
    (report) => approveReport(hr, report),
    approveTwice,
    ({ id }, owner) => owner.call('POST /expense-reports/:id/withdraw', { params: { id } }),
    async (report) =>
      hr.call('POST /expense-reports/:id/reimburse', { params: { id: (await approveTwice(report)).id } }),
  ];
  const line = fc.record({
    date: fc.constantFrom('2025-08-01', '2025-09-30', '2025-10-31'),
    category: fc.constantFrom('meal', 'travel', 'other'),
    amountCents: fc.integer({ min: 1, max: 25_00 }),
  });
  const owners = [employee, colleague, manager];
  const reports = await Promise.all(
    fc
      .sample(fc.array(line, { minLength: 1, maxLength: 4 }), owners.length * outcomes.length)
      .map(async (lines, index) => {
        const owner = owners[index % owners.length];
        const report = await createSubmittedReport(owner, lines);
        await mergeTotals(team);
        return outcomes[Math.floor(index / owners.length)](report, owner);
      }),
  );
  const viewers = ['hr', 'manager', 'otherManager'];

  test.each(viewers)('each figure of %s equals the sum of its records', async (viewer) => {
    const spending = await getSpending(team[viewer]);
    const figures = [spending, ...spending.byMonth, ...spending.byCategory, ...spending.byDepartment];
    for (const { month, category, department, totalCents, lineCount } of figures) {
      const filter = month ? { lastMonth: month, monthCount: 1 } : { category, department };
      const lines = await listAllLines(team[viewer], filter);
      expect(lines).toHaveLength(lineCount);
      expect(lines.reduce((sum, { convertedCents }) => sum + convertedCents, 0)).toBe(totalCents);
    }
  });

  test.each(viewers)('the records of %s are the submitted reports that they can open', async (viewer) => {
    const expectedIds = new Set();
    for (const { id, status } of reports) {
      const { ok } = await team[viewer].sendRequest('GET /expense-reports/:id', { params: { id } });
      if (ok && status !== 'draft' && status !== 'rejected') expectedIds.add(id);
    }
    expect(new Set((await listAllLines(team[viewer])).map(({ reportId }) => reportId))).toEqual(expectedIds);
  });
});

describe('time to approval', () => {
  async function approveAfter({ employee, manager, hr }, dayCount: number) {
    const report = await approveReport(manager, await createSubmittedReport(employee));
    server.clock.advanceTime(dayCount * millisecondsPerDay);
    return approveReport(hr, report);
  }

  test('the average runs from submission to final approval, not to payment', async () => {
    const team = await server.seedTeam();
    const { id } = await approveAfter(team, 2);
    await approveAfter(team, 8);
    await team.hr.call('POST /expense-reports/:id/reimburse', { params: { id } });
    const { averageSeconds } = (await getInsights(team.hr, {})).approvalTime;
    expect((averageSeconds * 1000) / millisecondsPerDay).toBeCloseTo(5);
  });

  test('each speed counts and lists its own reports', async () => {
    const team = await server.seedTeam();
    const reports = [];
    for (const dayCount of [0, 1, 3, 7]) reports.push(await approveAfter(team, dayCount));
    const { bySpeed } = (await getInsights(team.manager, {})).approvalTime;
    for (const [index, { speed, reportCount }] of bySpeed.entries()) {
      const { items } = await team.manager.call('GET /insights/approved-reports', { query: { speed } });
      expect({ reportCount, items }).toMatchObject({ reportCount: 1, items: [{ id: reports[index].id }] });
    }
  });

  test('there is no average before a final approval', async () => {
    const { employee, manager, hr } = await server.seedTeam();
    await approveReport(manager, await createSubmittedReport(employee));
    expect((await getInsights(hr, {})).approvalTime).toMatchObject({ reportCount: 0, averageSeconds: null });
  });

  test('an approval belongs to its month in the company’s time zone', async () => {
    server.clock.setTime('2026-03-31T22:30:00Z');
    const team = await server.seedTeam();
    await createApprovedReport(team);
    const { approvalTime } = await getInsights(team.hr, { lastMonth: '2026-04', monthCount: 1 });
    expect(approvalTime.reportCount).toBe(1);
  });
});

describe('card charges with no expense', () => {
  test('linked, reversed and declined charges are left out', async () => {
    const { card, employee, hr } = await createTeamWithCard(server);
    const unlinkedCharge = await card.makeCharge(12_00);
    await createLine(employee, { cardTransactionId: (await card.makeCharge(13_00)).id });
    await card.reverseCharge(await card.makeCharge(14_00));
    await card.makeCharge(900_00);
    expect((await getInsights(hr)).unlinkedCharges).toEqual({ chargeCount: 1, totalCents: 12_00 });
    expect((await hr.call('GET /insights/unlinked-charges', { query: period })).items).toMatchObject([
      { id: unlinkedCharge.id, billedCents: 12_00 },
    ]);
  });

  test('a manager gets no card figure', async () => {
    const { card, manager } = await createTeamWithCard(server);
    await card.makeCharge(12_00);
    expect((await getInsights(manager)).unlinkedCharges).toBeNull();
  });
});
