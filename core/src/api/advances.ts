import { z } from 'zod';
import { advanceTypes, instalmentActions } from '../rules/advances';
import { limits } from '../rules/limits';
import {
  approvalSchema,
  approvalStepSchema,
  approveBodySchema,
  queueQuerySchema,
  rejectBodySchema,
} from './approvals';
import type { Endpoints } from './endpoint';
import {
  centsSchema,
  createPageSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './schemas';

const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const newAdvanceSchema = z.object({
  id: idSchema.optional(),
  type: z.enum(advanceTypes),
  amountCents: centsSchema,
  reason: createRequiredTextSchema(limits.noteLength),
  months: z.int32(),
});
export type NewAdvanceRequest = z.output<typeof newAdvanceSchema>;

const advanceSummarySchema = approvalSchema.extend({
  type: z.enum(advanceTypes),
  amountCents: z.int(),
  currency: z.string(),
  reason: z.string(),
  months: z.int(),
  outstandingCents: z.int().nullable().describe('What is still owed after payment, for the owner and HR'),
});
export type AdvanceRequestSummary = z.output<typeof advanceSummarySchema>;

const instalmentSchema = z.object({
  id: idSchema,
  amountCents: z.int(),
  dueMonth: monthSchema,
  originalDueMonth: monthSchema.describe('Differs from dueMonth once the instalment is deferred'),
  recoveredAt: instantSchema.nullable(),
  payoutRunId: idSchema.nullable().describe('The open payout run that deducts it'),
  actions: z.array(z.enum(instalmentActions)),
});
export type Instalment = z.output<typeof instalmentSchema>;

const advanceSchema = advanceSummarySchema.extend({
  instalments: z.array(instalmentSchema).describe('The schedule after payment, for the owner and HR'),
  history: z.array(approvalStepSchema),
});
export type AdvanceRequest = z.output<typeof advanceSchema>;

const advanceQueueQuerySchema = queueQuerySchema.extend({
  outstanding: z.stringbool().optional().describe('For HR: only requests that are still being repaid'),
});
export type AdvanceQueueQuery = z.output<typeof advanceQueueQuerySchema>;

const eligibilitySchema = z.object({
  currency: z.string(),
  advanceLimitCents: z.int().nullable().describe('Null when no salary is set'),
  loanCeilingCents: z.int(),
  outstandingAdvanceCents: z.int(),
  outstandingLoanCents: z.int(),
  openRequestId: idSchema.nullable(),
});
export type AdvanceEligibility = z.output<typeof eligibilitySchema>;

export const advanceEndpoints = {
  'GET /advance-requests': {
    summary: 'List the caller’s loans and advances, last changed first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(advanceSummarySchema),
  },
  'GET /advance-requests/eligibility': {
    summary: 'Get what the caller may request and what they still owe',
    access: 'member',
    response: eligibilitySchema,
  },
  'GET /advance-requests/queue': {
    summary: 'List the loans and advances in one of the caller’s review queues',
    access: 'reviewer',
    query: advanceQueueQuerySchema,
    response: createPageSchema(advanceSummarySchema),
  },
  'POST /advance-requests': {
    summary: 'Submit a request for a loan or an advance',
    access: 'member',
    body: newAdvanceSchema,
    response: advanceSchema,
  },
  'GET /advance-requests/:id': {
    summary: 'Get a request with its schedule and history',
    access: 'member',
    response: advanceSchema,
  },
  'POST /advance-requests/:id/withdraw': {
    summary: 'Withdraw a request before its first decision',
    access: 'member',
    response: advanceSchema,
  },
  'POST /advance-requests/:id/approve': {
    summary: 'Approve a request’s current step',
    access: 'reviewer',
    body: approveBodySchema,
    response: advanceSchema,
  },
  'POST /advance-requests/:id/reject': {
    summary: 'Reject a request with a reason',
    access: 'reviewer',
    body: rejectBodySchema,
    response: advanceSchema,
  },
  'POST /advance-requests/:id/pay': {
    summary: 'Mark an approved request paid out, which starts its schedule',
    access: 'hr',
    response: advanceSchema,
  },
  'POST /instalments/:id/repay': {
    summary: 'Mark an instalment repaid',
    access: 'hr',
    response: advanceSchema,
  },
  'POST /instalments/:id/defer': {
    summary: 'Move an instalment to the month after the end of its schedule',
    access: 'hr',
    body: z.object({
      dueMonth: monthSchema.describe('Its current month, so a repeat cannot defer it twice'),
    }),
    response: advanceSchema,
  },
} as const satisfies Endpoints;
