import { z } from 'zod';
import { validatePlainDate } from '../rules/dates';
import { expenseCategories } from '../rules/expenses';
import { approvalSpeeds, defaultInsightMonths, maxInsightMonths } from '../rules/insights';
import { limits } from '../rules/limits';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import {
  applyRule,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './schemas';

const periodQuerySchema = z.object({
  lastMonth: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
    .superRefine(applyRule(validatePlainDate))
    .optional()
    .describe('YYYY-MM. The company’s current month by default'),
  monthCount: z.coerce.number<number>().int().min(1).max(maxInsightMonths).default(defaultInsightMonths),
});
export type PeriodQuery = z.output<typeof periodQuerySchema>;

const recordQuerySchema = periodQuerySchema.extend(pageQuerySchema.shape);
export type InsightRecordQuery = z.output<typeof recordQuerySchema>;

const lineQuerySchema = recordQuerySchema.extend({
  category: z.enum(expenseCategories).optional(),
  department: createTextSchema(limits.nameLength).optional().describe('Empty for people with no department'),
});
export type SpendingLineQuery = z.output<typeof lineQuerySchema>;

const reportQuerySchema = recordQuerySchema.extend({ speed: z.enum(approvalSpeeds).optional() });
export type ApprovedReportQuery = z.output<typeof reportQuerySchema>;

const totalSchema = z.object({ totalCents: z.int(), lineCount: z.int() });
export type SpendingTotal = z.output<typeof totalSchema>;

const spendingSchema = totalSchema.extend({
  byMonth: z.array(totalSchema.extend({ month: z.string() })).describe('Every month, oldest first'),
  byCategory: z.array(totalSchema.extend({ category: z.enum(expenseCategories) })).describe('Largest first'),
  byDepartment: z.array(totalSchema.extend({ department: z.string() })).describe('Largest first'),
});
export type Spending = z.output<typeof spendingSchema>;

const approvalTimeSchema = z.object({
  reportCount: z.int(),
  averageSeconds: z.int().nullable().describe('From the last submission to final approval'),
  bySpeed: z.array(z.object({ speed: z.enum(approvalSpeeds), reportCount: z.int() })),
});
export type ApprovalTime = z.output<typeof approvalTimeSchema>;

const chargeTotalSchema = z.object({ totalCents: z.int(), chargeCount: z.int() });
export type ChargeTotal = z.output<typeof chargeTotalSchema>;

const insightsSchema = z.object({
  lastMonth: z.string(),
  monthCount: z.int(),
  currency: z.string(),
  spending: spendingSchema,
  approvalTime: approvalTimeSchema,
  unlinkedCharges: chargeTotalSchema.nullable().describe('Card charges with no expense. Only for HR'),
});
export type Insights = z.output<typeof insightsSchema>;

const purchaseSchema = z.object({
  id: idSchema,
  owner: personSchema,
  date: z.iso.date(),
  merchant: z.string(),
});

const spendingLineSchema = purchaseSchema.extend({
  reportId: idSchema,
  category: z.enum(expenseCategories),
  department: z.string(),
  convertedCents: z.int(),
});
export type SpendingLine = z.output<typeof spendingLineSchema>;

const unlinkedChargeSchema = purchaseSchema.extend({ cardId: idSchema, billedCents: z.int() });
export type UnlinkedCharge = z.output<typeof unlinkedChargeSchema>;

const approvedReportSchema = z.object({
  id: idSchema,
  owner: personSchema,
  title: z.string(),
  totalCents: z.int(),
  approvedAt: instantSchema,
  approvalSeconds: z.int(),
});
export type ApprovedReport = z.output<typeof approvedReportSchema>;

export const insightEndpoints = {
  'GET /insights': {
    summary: 'Get a period’s figures for the reports that the caller may see',
    access: 'reviewer',
    query: periodQuerySchema,
    response: insightsSchema,
  },
  'GET /insights/expense-lines': {
    summary: 'List the lines behind a spending figure, newest first',
    access: 'reviewer',
    query: lineQuerySchema,
    response: createPageSchema(spendingLineSchema),
  },
  'GET /insights/approved-reports': {
    summary: 'List the reports behind the time to approval, last approved first',
    access: 'reviewer',
    query: reportQuerySchema,
    response: createPageSchema(approvedReportSchema),
  },
  'GET /insights/unlinked-charges': {
    summary: 'List the card charges that have no expense, newest first',
    access: 'hr',
    query: recordQuerySchema,
    response: createPageSchema(unlinkedChargeSchema),
  },
  'GET /expense-reports/:id/pdf': {
    summary: 'Download a report as a PDF, with its lines, decisions and receipts',
    access: 'member',
    response: 'file',
  },
} as const satisfies Endpoints;
