import type { expenseEndpoints } from '@parvis/core/api/expenses';
import type { Routes } from '../../platform/http/routeTypes';
import { approveRequest, markRequestPaid } from '../approvals/decisions';
import { downloadFile } from '../files/downloads';
import { approveUnflaggedReports } from './batchApproval';
import { linkLine } from './cardLines';
import { getLine, getLineRow, listOwnLines } from './lineQueries';
import { createLine, deleteLine, updateLine } from './lines';
import { getReport, listOwnReports, listQueuedReports } from './reportQueries';
import {
  createReport,
  deleteReport,
  rejectReport,
  submitLine,
  submitReport,
  updateReport,
  withdrawReport,
} from './reports';
import { findMerchantCategory } from './similarLines';
import { reportSubject } from './subject';
import { createUnfiledReceipt, deleteUnfiledReceipt, listUnfiledReceipts } from './unfiledReceipts';

export const expenseRoutes: Routes<typeof expenseEndpoints> = {
  'POST /unfiled-receipts': (context, { body }) => createUnfiledReceipt(context, body),
  'GET /unfiled-receipts': (context, { query }) => listUnfiledReceipts(context, query),
  'DELETE /unfiled-receipts/:id': (context, { params }) => deleteUnfiledReceipt(context, params.id),

  'GET /expense-lines/category': async (context, { query }) => ({
    category: await findMerchantCategory(context, context.actor.id, query.merchant),
  }),
  'GET /expense-lines': (context, { query }) => listOwnLines(context, query),
  'POST /expense-lines': (context, { body }) => createLine(context, body),
  'GET /expense-lines/:id': (context, { params }) => getLine(context, params.id),
  'PATCH /expense-lines/:id': (context, { params, body }) => updateLine(context, params.id, body),
  'DELETE /expense-lines/:id': (context, { params }) => deleteLine(context, params.id),
  'GET /expense-lines/:id/receipt': {
    withScope: (scope, { params, query }) =>
      downloadFile(scope, query, async (context) => (await getLineRow(context, params.id)).receiptId),
  },
  'POST /expense-lines/:id/link': async (context, { params, body }) => {
    await linkLine(context, params.id, body.cardTransactionId);
    return getLine(context, params.id);
  },
  'POST /expense-lines/:id/submit': async (context, { params }) =>
    getReport(context, await submitLine(context, params.id)),

  'GET /expense-reports': (context, { query }) => listOwnReports(context, query),
  'GET /expense-reports/queue': (context, { query }) => listQueuedReports(context, query),
  'GET /expense-reports/:id': (context, { params }) => getReport(context, params.id),
  'POST /expense-reports': async (context, { body }) => getReport(context, await createReport(context, body)),
  'DELETE /expense-reports/:id': (context, { params }) => deleteReport(context, params.id),
  'PATCH /expense-reports/:id': async (context, { params, body }) => {
    await updateReport(context, params.id, body);
    return getReport(context, params.id);
  },
  'POST /expense-reports/:id/submit': async (context, { params }) => {
    await submitReport(context, params.id);
    return getReport(context, params.id);
  },
  'POST /expense-reports/:id/withdraw': async (context, { params }) => {
    await withdrawReport(context, params.id);
    return getReport(context, params.id);
  },
  'POST /expense-reports/:id/approve': async (context, { params, body }) => {
    await approveRequest(context, reportSubject, params.id, body.version);
    return getReport(context, params.id);
  },
  'POST /expense-reports/approve': {
    withScope: (scope, { body }) => approveUnflaggedReports(scope, body.reports),
  },
  'POST /expense-reports/:id/reject': async (context, { params, body }) => {
    await rejectReport(context, params.id, body);
    return getReport(context, params.id);
  },
  'POST /expense-reports/:id/reimburse': async (context, { params }) => {
    await markRequestPaid(context, reportSubject, params.id);
    return getReport(context, params.id);
  },
};
