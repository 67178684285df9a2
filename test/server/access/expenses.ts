import { issueCard } from '../../support/cards';
import {
  createApprovedReport,
  createDraftReport,
  createLine,
  createSubmittedReport,
  createUnfiledReceipt,
  lineFields,
  uploadPhoto,
} from '../../support/expenses';
import { uploadBlankPhoto } from '../../support/receipts';
import type { Team } from '../../support/testServer';
import type { AccessCases } from './accessCase';

async function createLineCase({ employee }: Team) {
  return { scope: 'privateRecord', caller: employee, params: { id: (await createLine(employee)).id } };
}

async function createSubmittedLineCase({ employee, manager }: Team) {
  const { lines } = await createSubmittedReport(employee, [{ receiptId: await uploadPhoto(employee) }]);
  return { scope: 'privateRecord', caller: manager, params: { id: lines[0].id } };
}

async function createDraftCase({ employee }: Team) {
  return { scope: 'privateRecord', caller: employee, params: { id: (await createDraftReport(employee)).id } };
}

async function createReviewCase({ employee, manager }: Team, decision?: object) {
  const { id, version } = await createSubmittedReport(employee);
  return {
    scope: 'privateRecord',
    caller: manager,
    params: { id },
    body: decision && { version, ...decision },
  };
}

export const expenseCases: AccessCases = {
  'POST /unfiled-receipts': async ({ employee }) => ({
    scope: 'privateRecord',
    caller: employee,
    body: { receiptId: await uploadBlankPhoto(employee) },
  }),
  'GET /unfiled-receipts': async ({ employee }) => ({
    scope: 'privateList',
    caller: employee,
    marker: (await createUnfiledReceipt(employee, await uploadBlankPhoto(employee))).id,
  }),
  'DELETE /unfiled-receipts/:id': async ({ employee }) => ({
    scope: 'privateRecord',
    caller: employee,
    params: await createUnfiledReceipt(employee, await uploadBlankPhoto(employee)),
  }),

  'GET /expense-lines/category': async ({ employee }) => {
    const { merchant, category } = await createLine(employee);
    return { scope: 'privateList', caller: employee, query: { merchant }, marker: category };
  },
  'GET /expense-lines': async ({ employee }) => ({
    scope: 'privateList',
    caller: employee,
    marker: (await createLine(employee)).id,
  }),
  'POST /expense-lines': async ({ employee }) => ({
    scope: 'privateRecord',
    caller: employee,
    body: { ...lineFields, receiptId: await uploadPhoto(employee) },
  }),
  'GET /expense-lines/:id': createSubmittedLineCase,
  'GET /expense-lines/:id/receipt': createSubmittedLineCase,
  'PATCH /expense-lines/:id': async (team) => ({ ...(await createLineCase(team)), body: { note: 'Edited' } }),
  'DELETE /expense-lines/:id': createLineCase,
  'POST /expense-lines/:id/link': async (team, server) => {
    const card = await issueCard(server, team);
    return {
      ...(await createLineCase(team)),
      body: { cardTransactionId: (await card.makeCharge(10_00)).id },
    };
  },
  'POST /expense-lines/:id/submit': createLineCase,

  'GET /expense-reports': async ({ employee }) => ({
    scope: 'privateList',
    caller: employee,
    marker: (await createSubmittedReport(employee)).id,
  }),
  'GET /expense-reports/queue': async ({ employee, manager }) => ({
    scope: 'privateList',
    caller: manager,
    marker: (await createSubmittedReport(employee)).id,
  }),
  'POST /expense-reports': async ({ employee }) => ({
    scope: 'privateRecord',
    caller: employee,
    body: { lineIds: [(await createLine(employee)).id] },
  }),
  'GET /expense-reports/:id': (team) => createReviewCase(team),
  'PATCH /expense-reports/:id': async (team) => ({
    ...(await createDraftCase(team)),
    body: { title: 'Edited' },
  }),
  'DELETE /expense-reports/:id': createDraftCase,
  'POST /expense-reports/:id/submit': createDraftCase,
  'POST /expense-reports/:id/withdraw': async (team) => ({
    ...(await createReviewCase(team)),
    caller: team.employee,
  }),
  'POST /expense-reports/:id/approve': (team) => createReviewCase(team, {}),
  'POST /expense-reports/approve': async ({ employee, manager }) => {
    const { id, version } = await createSubmittedReport(employee);
    return {
      scope: 'privateList',
      caller: manager,
      body: { reports: [{ id, version }] },
      marker: `"approvedIds":["${id}"]`,
    };
  },
  'POST /expense-reports/:id/reject': (team) => createReviewCase(team, { reason: 'Wrong date' }),
  'POST /expense-reports/:id/reimburse': async (team) => ({
    scope: 'privateRecord',
    caller: team.hr,
    params: { id: (await createApprovedReport(team)).id },
  }),
};
