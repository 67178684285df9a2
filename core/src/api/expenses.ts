import { z } from 'zod';
import {
  expenseCategories,
  lineFlags,
  paymentMethods,
  rateSources,
  readableFields,
  reportStages,
} from '../rules/expenses';
import { limits } from '../rules/limits';
import { maxTripLabelLength, validateDistance } from '../rules/mileage';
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
  applyRule,
  centsSchema,
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  plainDateSchema,
} from './schemas';
import { unfiledReceiptEndpoints } from './unfiledReceipts';

const tripSchema = z.object({
  origin: createRequiredTextSchema(maxTripLabelLength),
  destination: createRequiredTextSchema(maxTripLabelLength),
  distanceKm: z.string().superRefine(applyRule(validateDistance)).describe('A decimal string, such as 42.5'),
});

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
  trip: tripSchema.optional().describe('For mileage. It sets the merchant, amounts, currency and category'),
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
  trip: tripSchema
    .extend({ rate: z.string().describe('Per kilometre, as of the line’s creation') })
    .nullable(),
  readFields: z
    .array(z.enum(readableFields))
    .describe('Read from the receipt, and not saved by the owner since'),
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
  lineFlags: z.array(z.enum(lineFlags)).describe('The distinct flags of the report’s lines'),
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

const reportVersionSchema = approveBodySchema.extend({ id: idSchema });
export type ReportVersion = z.output<typeof reportVersionSchema>;

const batchApprovalResultSchema = z.object({
  approvedIds: z.array(idSchema),
  skipped: z.array(z.object({ id: idSchema, code: z.string(), message: z.string() })),
});
export type BatchApprovalResult = z.output<typeof batchApprovalResultSchema>;

export const expenseEndpoints = {
  ...unfiledReceiptEndpoints,
  'GET /expense-lines/category': {
    summary: 'Get the category last chosen for a merchant, ignoring colleagues’ drafts',
    access: 'member',
    query: z.object({ merchant: nameSchema }),
    response: z.object({ category: z.enum(expenseCategories).nullable() }),
  },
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
  'POST /expense-reports/approve': {
    summary: 'Approve each report’s current step, skipping those that are flagged or have changed',
    access: 'reviewer',
    body: z.object({ reports: z.array(reportVersionSchema).min(1).max(limits.pageSize) }),
    response: batchApprovalResultSchema,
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
