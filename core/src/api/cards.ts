import { z } from 'zod';
import {
  cardActions,
  cardParties,
  cardStatuses,
  declineReasons,
  transactionKinds,
  transactionSources,
  transactionStatuses,
  validateLast4,
} from '../rules/cards';
import { validatePositiveAmount } from '../rules/expenses';
import { validatePhone } from '../rules/people';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import { applyRule, centsSchema, createPageSchema, idSchema, pageQuerySchema, searchSchema } from './schemas';

export const cardSummarySchema = z.object({
  id: idSchema,
  last4: z.string(),
  status: z.enum(cardStatuses).describe('What the issuer last confirmed'),
  currency: z.string(),
  balanceCents: z.int().nullable().describe('What is left to spend. Null without a card issuer'),
  monthSpentCents: z
    .int()
    .describe('Purchases less refunds this month; without a card issuer, in the month of statementDate'),
  statementDate: z.iso.date().nullable().describe('The date of the latest imported statement row'),
});
export type CardSummary = z.output<typeof cardSummarySchema>;

const cardSchema = cardSummarySchema.extend({
  userId: idSchema,
  holder: personSchema,
  holderActive: z.boolean(),
  supportPhone: z.string().nullable(),
  frozenBy: z.enum(cardParties).nullable(),
  pendingStatus: z
    .enum(cardStatuses)
    .nullable()
    .describe('A requested status that the issuer has yet to confirm'),
  actions: z.array(z.enum(cardActions)),
});
export type Card = z.output<typeof cardSchema>;

const cardFieldsSchema = z.object({
  last4: z.string().superRefine(applyRule(validateLast4)),
  supportPhone: z
    .string()
    .trim()
    .superRefine(applyRule(validatePhone))
    .nullish()
    .describe('The bank’s number for a lost card'),
});

const newCardSchema = cardFieldsSchema.extend({
  id: idSchema.optional(),
  userId: idSchema,
  balanceCents: centsSchema.optional().describe('A first top-up'),
});
export type NewCard = z.output<typeof newCardSchema>;

const cardChangesSchema = cardFieldsSchema.partial();
export type CardChanges = z.output<typeof cardChangesSchema>;

const topUpSchema = z.object({
  id: idSchema.optional(),
  amountCents: centsSchema.superRefine(applyRule(validatePositiveAmount)),
});
export type CardTopUp = z.output<typeof topUpSchema>;

/** The line that matches a transaction, or the transaction that matches a line. */
export const cardMatchSchema = z.object({
  id: idSchema,
  date: z.iso.date(),
  merchant: z.string(),
  amountCents: z.int(),
  currency: z.string(),
});
export type CardMatch = z.output<typeof cardMatchSchema>;

const transactionSchema = cardMatchSchema.extend({
  cardId: idSchema,
  userId: idSchema,
  externalId: z.string().describe('The issuer’s id, or that of the statement row'),
  source: z.enum(transactionSources),
  kind: z.enum(transactionKinds),
  status: z.enum(transactionStatuses),
  declineReason: z.enum(declineReasons).nullable(),
  billedCents: z.int().describe('In the company’s currency'),
  at: z.iso.datetime(),
  expenseLineId: idSchema.nullable(),
  needsExpense: z.boolean(),
  matchingLine: cardMatchSchema
    .nullable()
    .describe('For the holder, a line that this transaction can be linked to'),
});
export type CardTransaction = z.output<typeof transactionSchema>;

export const cardEndpoints = {
  'GET /me/card': {
    summary: 'Get the caller’s card, if they have one',
    access: 'member',
    response: z.object({ card: cardSchema.nullable() }),
  },
  'GET /cards': {
    summary: 'List the company’s cards by holder, or search by holder or last four digits',
    access: 'hr',
    query: pageQuerySchema.extend({ q: searchSchema }),
    response: createPageSchema(cardSchema),
  },
  'POST /cards': { summary: 'Give a person a card', access: 'hr', body: newCardSchema, response: cardSchema },
  'GET /cards/:id': { summary: 'Get a card', access: 'member', response: cardSchema },
  'PATCH /cards/:id': {
    summary: 'Change a card’s digits or its bank’s phone number',
    access: 'hr',
    body: cardChangesSchema,
    response: cardSchema,
  },
  'POST /cards/:id/top-up': {
    summary: 'Add to a card’s balance',
    access: 'hr',
    body: topUpSchema,
    response: cardSchema,
  },
  'POST /cards/:id/freeze': {
    summary: 'Ask the issuer to freeze a card',
    access: 'member',
    response: cardSchema,
  },
  'POST /cards/:id/unfreeze': {
    summary: 'Ask the issuer to unfreeze a card',
    access: 'member',
    response: cardSchema,
  },
  'GET /cards/:id/transactions': {
    summary: 'List a card’s transactions, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(transactionSchema),
  },
  'GET /card-transactions': {
    summary: 'List the transactions of the caller’s card, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(transactionSchema),
  },
  'GET /card-transactions/:id': {
    summary: 'Get a card transaction',
    access: 'member',
    response: transactionSchema,
  },
} as const satisfies Endpoints;
