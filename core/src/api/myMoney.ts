import { z } from 'zod';
import { normalizeIban, validateIban } from '../rules/bankDetails';
import { payoutItemKinds, payoutRunStatuses } from '../rules/payouts';
import type { Endpoints } from './endpoint';
import {
  applyRule,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
} from './schemas';

export const ibanSchema = createTextSchema(64).overwrite(normalizeIban).superRefine(applyRule(validateIban));

const newBankDetailsSchema = z.object({
  iban: ibanSchema,
  holderName: nameSchema,
  code: createTextSchema(20).describe('From POST /me/bank-details/code or POST /auth/code'),
});
export type NewBankDetails = z.output<typeof newBankDetailsSchema>;

const bankDetailsSchema = z.object({
  maskedIban: z.string(),
  holderName: z.string(),
  isInEea: z.boolean(),
  changedAt: instantSchema,
});
export type BankDetails = z.output<typeof bankDetailsSchema>;

export const payoutTotalsSchema = z.object({
  transferCents: z.int().describe('Paid by bank transfer'),
  payrollCents: z.int().describe('Added to pay'),
  deductionCents: z.int().describe('Deducted from pay'),
});

export const moneyItemSchema = z.object({
  id: idSchema,
  kind: z.enum(payoutItemKinds),
  requestId: idSchema.describe('The report, loan or advance. Differs from id only for an instalment'),
  title: z.string().nullable().describe('Of a report'),
  dueMonth: z.string().nullable().describe('Of an instalment, as YYYY-MM'),
  amountCents: z.int(),
});
export type MoneyItem = z.output<typeof moneyItemSchema>;

const moneySectionSchema = z.object({
  totalCents: z.int(),
  items: z.array(moneyItemSchema).describe('The oldest 100'),
});
export type MoneySection = z.output<typeof moneySectionSchema>;

const myMoneySchema = z.object({
  currency: z.string(),
  canSendTransfers: z.boolean().describe('False when the company pays only through payroll'),
  bankDetails: bankDetailsSchema.nullable(),
  owed: moneySectionSchema,
  underReview: moneySectionSchema,
  nextDeduction: moneySectionSchema.extend({ payMonth: z.string() }),
  outstandingCents: z.int().describe('What is left to repay of all loans and advances'),
});
export type MyMoney = z.output<typeof myMoneySchema>;

const ownPayoutSchema = payoutTotalsSchema.extend({
  id: idSchema,
  status: z.enum(payoutRunStatuses),
  executionDate: z.iso.date(),
  payMonth: z.string().nullable(),
  maskedIban: z.string().nullable(),
});
export type OwnPayout = z.output<typeof ownPayoutSchema>;

export const myMoneyEndpoints = {
  'GET /me/money': {
    summary: 'Get what the caller is owed, what is under review and what the next pay will deduct',
    access: 'member',
    response: myMoneySchema,
  },
  'GET /me/payouts': {
    summary: 'List the caller’s share of each open or confirmed payout run, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(ownPayoutSchema),
  },
  'POST /me/bank-details/code': {
    summary: 'Mail the caller a one-time code for changing their bank details',
    access: 'member',
  },
  'PUT /me/bank-details': {
    summary: 'Set the caller’s bank details, with a fresh one-time code',
    access: 'member',
    body: newBankDetailsSchema,
    response: bankDetailsSchema,
  },
} as const satisfies Endpoints;
