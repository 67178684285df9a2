import { z } from 'zod';
import { expenseCategories, lineFlags, paymentMethods, rateSources, reportStages } from '../rules/expenses';
import { limits } from '../rules/limits';
import {
  approvalSchema,
  approvalStepSchema,
  approveBodySchema,
  queueQuerySchema,
  rejectBodySchema,
} from './approvals';
import { cardMatchSchema } from './cards';
import type { Endpoints } from './endpoint';
import { fileQuerySchema } from './files';
import { crossRateSchema } from './rates';
import {
  centsSchema,
  createPageSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  plainDateSchema,
} from './schemas';

const lineFieldsSchema = z.object({
  date: plainDateSchema,
  merchant: nameSchema,
  amountCents: centsSchema,
  currency: currencySchema,
  category: z.enum(expenseCategories),
  receiptId: idSchema.nullish(),
  note: noteSchema.optional(),
  vatCents: centsSchema.nullish(),
  chargedCents: centsSchema.min(1).nullish().describe('What a foreign line cost in the company’s currency'),
  paidWith: z.enum(paymentMethods).optional(),
});

const newLineSchema = lineFieldsSchema.extend({
  id: idSchema.optional(),
  reportId: idSchema.optional().describe('A draft report to add the line to'),
  cardTransactionId: idSchema
    .nullish()
    .describe('A charge on the caller’s card, which then sets the amounts, the currency and paidWith'),
});
export type NewExpenseLine = z.output<typeof newLineSchema>;

const lineChangesSchema = lineFieldsSchema.partial();
export type ExpenseLineChanges = z.output<typeof lineChangesSchema>;

const lineSchema = z.object({
  id: idSchema,
  reportId: idSchema.nullable(),
  date: z.iso.date(),
  merchant: z.string(),
  amountCents: z.int(),
  currency: z.string(),
  category: z.enum(expenseCategories),
  receiptUrl: z.string().nullable(),
  receiptPageCount: z.int(),
  note: z.string(),
  vatCents: z.int().nullable(),
  paidWith: z.enum(paymentMethods),
  chargedCents: z.int().nullable(),
  convertedCents: z.int().nullable(),
  rate: z.string().nullable(),
  rateSource: z.enum(rateSources).nullable(),
  referenceRate: crossRateSchema.nullable(),
  cardTransactionId: idSchema.nullable(),
  billedCents: z.int().nullable().describe('What the linked card transaction costs the company now'),
  matchingCharge: cardMatchSchema
    .nullable()
    .describe('For the owner, a card transaction that this line can be linked to'),
  flags: z.array(z.enum(lineFlags)),
  editable: z.boolean(),
});
export type ExpenseLine = z.output<typeof lineSchema>;

const reportSummarySchema = approvalSchema.extend({
  title: z.string(),
  currency: z.string(),
  totalCents: z.int(),
  reimbursableCents: z.int(),
  lineCount: z.int(),
});
export type ExpenseReportSummary = z.output<typeof reportSummarySchema>;

const queuedReportSchema = reportSummarySchema.extend({
  receiptUrls: z.array(z.string()).describe('The first four receipts'),
});
export type QueuedExpenseReport = z.output<typeof queuedReportSchema>;

const reportSchema = reportSummarySchema.extend({
  lines: z.array(lineSchema),
  history: z.array(approvalStepSchema),
});
export type ExpenseReport = z.output<typeof reportSchema>;

const reportFieldsSchema = z.object({
  title: createTextSchema(limits.nameLength).optional(),
  lineIds: z.array(idSchema),
});
const newReportSchema = reportFieldsSchema.extend({ id: idSchema.optional() });
export type NewExpenseReport = z.output<typeof newReportSchema>;

const reportChangesSchema = reportFieldsSchema.partial();
export type ExpenseReportChanges = z.output<typeof reportChangesSchema>;

export const expenseEndpoints = {
  'GET /expense-lines': {
    summary: 'List the caller’s lines, newest first',
    access: 'member',
    query: pageQuerySchema.extend({ unreported: z.stringbool().optional() }),
    response: createPageSchema(lineSchema),
  },
  'POST /expense-lines': {
    summary: 'Create a line',
    access: 'member',
    body: newLineSchema,
    response: lineSchema,
  },
  'GET /expense-lines/:id': { summary: 'Get a line', access: 'member', response: lineSchema },
  'PATCH /expense-lines/:id': {
    summary: 'Change a draft line',
    access: 'member',
    body: lineChangesSchema,
    response: lineSchema,
  },
  'DELETE /expense-lines/:id': {
    summary: 'Delete a draft line, and its report if that has no other line',
    access: 'member',
  },
  'GET /expense-lines/:id/receipt': {
    summary: 'Download a line’s receipt, or one of its pages as a JPEG',
    access: 'member',
    query: fileQuerySchema,
    response: 'file',
  },
  'POST /expense-lines/:id/link': {
    summary: 'Link a hand-entered line to a charge on the caller’s card',
    access: 'member',
    body: z.object({ cardTransactionId: idSchema }),
    response: lineSchema,
  },
  'POST /expense-lines/:id/submit': {
    summary: 'Wrap a line in a report and submit it',
    access: 'member',
    response: reportSchema,
  },
  'GET /expense-reports': {
    summary: 'List the caller’s reports, last changed first',
    access: 'member',
    query: pageQuerySchema.extend({ stage: z.enum(reportStages).optional() }),
    response: createPageSchema(reportSummarySchema),
  },
  'GET /expense-reports/queue': {
    summary: 'List the reports in one of the caller’s review queues',
    access: 'reviewer',
    query: queueQuerySchema,
    response: createPageSchema(queuedReportSchema),
  },
  'POST /expense-reports': {
    summary: 'Group lines into a draft report',
    access: 'member',
    body: newReportSchema,
    response: reportSchema,
  },
  'GET /expense-reports/:id': {
    summary: 'Get a report with its lines and history',
    access: 'member',
    response: reportSchema,
  },
  'PATCH /expense-reports/:id': {
    summary: 'Change a draft report’s title or set of lines',
    access: 'member',
    body: reportChangesSchema,
    response: reportSchema,
  },
  'DELETE /expense-reports/:id': { summary: 'Delete a draft report and keep its lines', access: 'member' },
  'POST /expense-reports/:id/submit': {
    summary: 'Submit a report',
    access: 'member',
    response: reportSchema,
  },
  'POST /expense-reports/:id/withdraw': {
    summary: 'Return a report to draft before its first decision',
    access: 'member',
    response: reportSchema,
  },
  'POST /expense-reports/:id/approve': {
    summary: 'Approve a report’s current step',
    access: 'reviewer',
    body: approveBodySchema,
    response: reportSchema,
  },
  'POST /expense-reports/:id/reject': {
    summary: 'Reject a report with a reason',
    access: 'reviewer',
    body: rejectBodySchema,
    response: reportSchema,
  },
  'POST /expense-reports/:id/reimburse': {
    summary: 'Mark an approved report reimbursed',
    access: 'hr',
    response: reportSchema,
  },
} as const satisfies Endpoints;
