import { issueCard } from '../../support/cards';
import { createApprovedReport, createSubmittedReport, lineFields } from '../../support/expenses';
import type { AccessCases } from './accessCase';

const query = { lastMonth: lineFields.date.slice(0, 7) };

export const insightCases: AccessCases = {
  'GET /insights': async ({ employee, manager }) => {
    await createSubmittedReport(employee);
    return { scope: 'privateList', caller: manager, query, marker: 'Sales' };
  },
  'GET /insights/expense-lines': async ({ employee, manager }) => ({
    scope: 'privateList',
    caller: manager,
    query,
    marker: (await createSubmittedReport(employee)).id,
  }),
  'GET /insights/approved-reports': async (team) => ({
    scope: 'privateList',
    caller: team.manager,
    marker: (await createApprovedReport(team)).id,
  }),
  'GET /insights/unlinked-charges': async (team, server) => {
    const card = await issueCard(server, team);
    return { scope: 'privateList', caller: team.hr, query, marker: (await card.makeCharge(10_00)).id };
  },
  'GET /expense-reports/:id/pdf': async ({ employee, manager }) => ({
    scope: 'privateRecord',
    caller: manager,
    params: { id: (await createSubmittedReport(employee)).id },
  }),
};
