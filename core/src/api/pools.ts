import { z } from 'zod';
import { validatePositiveAmount } from '../rules/expenses';
import {
  contributionActions,
  contributionMethods,
  contributionStatuses,
  maxContributionMessageLength,
  poolActions,
  poolStatuses,
} from '../rules/pools';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import {
  applyRule,
  centsSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  plainDateSchema,
} from './schemas';

const poolFieldsSchema = z.object({
  title: nameSchema,
  description: noteSchema.optional(),
  goalCents: centsSchema.superRefine(applyRule(validatePositiveAmount)),
  deadline: plainDateSchema,
  paymentInstructions: noteSchema.optional().describe('Required when the server has no payment provider'),
});

const newPoolSchema = poolFieldsSchema.extend({
  id: idSchema.optional(),
  recipientId: idSchema.nullish().describe('The person that the pool is for'),
  hidden: z.boolean().optional().describe('Hides the pool from its recipient'),
});
export type NewPool = z.output<typeof newPoolSchema>;

const poolChangesSchema = poolFieldsSchema.partial();
export type PoolChanges = z.output<typeof poolChangesSchema>;

const poolSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  goalCents: z.int(),
  collectedCents: z.int(),
  currency: z.string(),
  deadline: z.iso.date(),
  status: z.enum(poolStatuses),
  ownerId: idSchema,
  owner: personSchema,
  recipientId: idSchema.nullable(),
  recipientName: z.string().nullable(),
  hidden: z.boolean(),
  paymentInstructions: z.string(),
  contributorCount: z.int(),
  toConfirmCount: z.int().describe('Contributions that wait for the caller’s confirmation'),
  actions: z.array(z.enum(poolActions)),
});
export type Pool = z.output<typeof poolSchema>;

const newContributionSchema = z.object({
  id: idSchema.optional().describe('Also the payment provider’s idempotency key'),
  amountCents: centsSchema,
  message: createTextSchema(maxContributionMessageLength).optional(),
});
export type NewContribution = z.output<typeof newContributionSchema>;

const contributionSchema = z.object({
  id: idSchema,
  poolId: idSchema,
  userId: idSchema,
  contributor: personSchema,
  amountCents: z.int().nullable().describe('Null unless the caller is the contributor or the pool’s owner'),
  paymentRef: z.string().nullable(),
  message: z.string(),
  method: z.enum(contributionMethods),
  status: z.enum(contributionStatuses),
  actions: z.array(z.enum(contributionActions)),
});
export type Contribution = z.output<typeof contributionSchema>;

export const poolEndpoints = {
  'GET /pools': {
    summary: 'List open pools by nearest deadline, or closed pools by latest end',
    access: 'member',
    query: pageQuerySchema.extend({ status: z.enum(poolStatuses).default('open') }),
    response: createPageSchema(poolSchema),
  },
  'POST /pools': { summary: 'Start a pool', access: 'member', body: newPoolSchema, response: poolSchema },
  'GET /pools/:id': { summary: 'Get a pool', access: 'member', response: poolSchema },
  'PATCH /pools/:id': {
    summary: 'Change the caller’s open pool',
    access: 'member',
    body: poolChangesSchema,
    response: poolSchema,
  },
  'POST /pools/:id/close': { summary: 'Close the caller’s pool', access: 'member', response: poolSchema },
  'POST /pools/:id/reveal': {
    summary: 'Show the caller’s hidden pool to its recipient',
    access: 'member',
    response: poolSchema,
  },
  'GET /pools/:id/contributions': {
    summary: 'List a pool’s contributions, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(contributionSchema),
  },
  'POST /pools/:id/contributions': {
    summary: 'Contribute to a pool',
    access: 'member',
    body: newContributionSchema,
    response: contributionSchema,
  },
  'POST /contributions/:id/confirm': {
    summary: 'Confirm, as the organiser, that a direct contribution arrived',
    access: 'member',
    response: contributionSchema,
  },
  'POST /contributions/:id/cancel': {
    summary: 'Mark a pending direct contribution failed, as its contributor or the organiser',
    access: 'member',
    response: contributionSchema,
  },
} as const satisfies Endpoints;
