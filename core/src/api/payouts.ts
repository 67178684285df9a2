import { z } from 'zod';
import { spreadsheetFormats } from '../rules/imports';
import { journalAccounts, validateAccountNumber } from '../rules/journal';
import {
  maxExcludedItems,
  payeeFlags,
  payoutMethods,
  payoutRunActions,
  payoutRunStatuses,
} from '../rules/payouts';
import type { Endpoints } from './endpoint';
import { moneyItemSchema, myMoneyEndpoints, payoutTotalsSchema } from './myMoney';
import { personSchema } from './people';
import {
  applyRule,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  plainDateSchema,
} from './schemas';

const payMonthSchema = z
  .string()
  .regex(/^\d{4}-\d{2}$/)
  .describe('The pay month that the run closes, as YYYY-MM. Only such a run deducts instalments');

const payoutItemSchema = moneyItemSchema.extend({
  method: z.enum(payoutMethods),
  matchesCardCharge: z
    .boolean()
    .describe('An own-money line of the report matches a charge on the company card'),
});
export type PayoutItem = z.output<typeof payoutItemSchema>;

const payeeSchema = payoutTotalsSchema.extend({
  ...personSchema.shape,
  maskedIban: z.string().nullable(),
  holderName: z.string().nullable(),
  flags: z.array(z.enum(payeeFlags)),
  items: z.array(payoutItemSchema),
});
export type Payee = z.output<typeof payeeSchema>;

const flagCountSchema = z.object({ flag: z.enum(payeeFlags), payeeCount: z.int() });
export type FlagCount = z.output<typeof flagCountSchema>;

const previewQuerySchema = pageQuerySchema.extend({ payMonth: payMonthSchema.optional() });
export type PayoutPreviewQuery = z.output<typeof previewQuerySchema>;

const previewSchema = createPageSchema(payeeSchema).extend({
  ...payoutTotalsSchema.shape,
  currency: z.string(),
  itemCount: z.int(),
  flagCounts: z.array(flagCountSchema),
  closableMonths: z.array(z.string()),
  dueInstalmentCount: z.int().describe('What closing the latest of closableMonths would deduct'),
  hasCompanyIban: z.boolean(),
  fingerprint: z.string(),
});
export type PayoutPreview = z.output<typeof previewSchema>;

const newRunSchema = z.object({
  id: idSchema.optional(),
  executionDate: plainDateSchema.optional().describe('Tomorrow by default'),
  payMonth: payMonthSchema.nullish(),
  excludedIds: z
    .array(idSchema)
    .max(maxExcludedItems)
    .default([])
    .describe('Reports, loans and advances to leave out'),
  fingerprint: z
    .string()
    .max(64)
    .optional()
    .describe('Of the preview. The answer is a 409 if the preview has changed since'),
});
export type NewPayoutRun = z.output<typeof newRunSchema>;

const runSummarySchema = payoutTotalsSchema.extend({
  id: idSchema,
  number: z.int(),
  status: z.enum(payoutRunStatuses),
  executionDate: z.iso.date(),
  payMonth: z.string().nullable(),
  currency: z.string(),
  itemCount: z.int(),
  payeeCount: z.int(),
  createdAt: instantSchema,
  bankFileDownloadedAt: instantSchema.nullable(),
  payrollSheetDownloadedAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  actions: z.array(z.enum(payoutRunActions)),
});
export type PayoutRunSummary = z.output<typeof runSummarySchema>;

const runSchema = runSummarySchema.extend({
  createdByName: z.string(),
  closedByName: z.string().nullable(),
  flagCounts: z.array(flagCountSchema),
});
export type PayoutRun = z.output<typeof runSchema>;

const runListQuerySchema = pageQuerySchema.extend({ status: z.enum(payoutRunStatuses).optional() });
export type PayoutRunListQuery = z.output<typeof runListQuerySchema>;

const accountNumberSchema = z.string().trim().superRefine(applyRule(validateAccountNumber));

const payoutSettingsSchema = z.object({
  iban: z.string().nullable().describe('Set with PATCH /company'),
  accounts: z.record(z.enum(journalAccounts), z.string()),
});
export type PayoutSettings = z.output<typeof payoutSettingsSchema>;

const sheetQuerySchema = z.object({ format: z.enum(spreadsheetFormats).default('csv') });

export const payoutEndpoints = {
  ...myMoneyEndpoints,
  'GET /payout-settings': {
    summary: 'Get the company’s IBAN and the journal’s account numbers',
    access: 'hr',
    response: payoutSettingsSchema,
  },
  'PATCH /payout-settings': {
    summary: 'Change the account numbers of future journals',
    access: 'hr',
    body: z.object({ accounts: z.partialRecord(z.enum(journalAccounts), accountNumberSchema) }),
    response: payoutSettingsSchema,
  },
  'GET /payout-runs/preview': {
    summary: 'List who would get what in the next run, flagged people first, with its totals',
    access: 'hr',
    query: previewQuerySchema,
    response: previewSchema,
  },
  'GET /payout-runs': {
    summary: 'List the payout runs, newest first',
    access: 'hr',
    query: runListQuerySchema,
    response: createPageSchema(runSummarySchema),
  },
  'POST /payout-runs': {
    summary: 'Create a run from the approved reports, loans and advances',
    access: 'hr',
    body: newRunSchema,
    response: runSchema,
  },
  'GET /payout-runs/:id': { summary: 'Get a run', access: 'hr', response: runSchema },
  'GET /payout-runs/:id/payees': {
    summary: 'List who gets what in a run, flagged people first',
    access: 'hr',
    query: pageQuerySchema,
    response: createPageSchema(payeeSchema),
  },
  'POST /payout-runs/:id/confirm': {
    summary: 'Mark a run’s items paid and its instalments recovered',
    access: 'hr',
    response: runSchema,
  },
  'POST /payout-runs/:id/cancel': {
    summary: 'Cancel a run and free its items',
    access: 'hr',
    body: z.object({
      notExecuted: z
        .boolean()
        .default(false)
        .describe('Required once the bank file or the payroll sheet was downloaded, and logged'),
    }),
    response: runSchema,
  },
  'GET /payout-runs/:id/sepa': {
    summary: 'Download a run’s SEPA credit transfer, pain.001.001.09',
    access: 'hr',
    response: 'file',
  },
  'GET /payout-runs/:id/payroll': {
    summary: 'Download a run’s payroll sheet',
    access: 'hr',
    query: sheetQuerySchema,
    response: 'file',
  },
  'GET /payout-runs/:id/journal': {
    summary: 'Download a run’s journal',
    access: 'hr',
    query: sheetQuerySchema,
    response: 'file',
  },
} as const satisfies Endpoints;
