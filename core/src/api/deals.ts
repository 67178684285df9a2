import { z } from 'zod';
import { dealActions, dealStatuses, maxDealDescriptionLength } from '../rules/deals';
import type { Endpoints } from './endpoint';
import { imageQuerySchema } from './files';
import { personSchema } from './people';
import {
  centsSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
  plainDateSchema,
  searchSchema,
} from './schemas';

const dealFieldsSchema = z.object({
  title: nameSchema,
  description: createTextSchema(maxDealDescriptionLength),
  priceCents: centsSchema.nullish(),
  photoId: idSchema.nullish(),
  expiresAt: plainDateSchema,
});

const newDealSchema = dealFieldsSchema.extend({ id: idSchema.optional() });
export type NewDeal = z.output<typeof newDealSchema>;

const dealChangesSchema = dealFieldsSchema.partial();
export type DealChanges = z.output<typeof dealChangesSchema>;

const dealSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: personSchema,
  title: z.string(),
  description: z.string(),
  priceCents: z.int().nullable(),
  photoUrl: z.string().nullable(),
  expiresAt: z.iso.date(),
  createdAt: instantSchema,
  reports: z.int(),
  reportedByMe: z.boolean(),
  status: z.enum(dealStatuses),
  actions: z.array(z.enum(dealActions)),
});
export type Deal = z.output<typeof dealSchema>;

const dealQuerySchema = pageQuerySchema.extend({ q: searchSchema, mine: z.stringbool().optional() });
export type DealQuery = z.output<typeof dealQuerySchema>;

export const dealEndpoints = {
  'GET /deals': {
    summary: 'List the active deals, or all of the caller’s own, newest first',
    access: 'member',
    query: dealQuerySchema,
    response: createPageSchema(dealSchema),
  },
  'POST /deals': { summary: 'Post a deal', access: 'member', body: newDealSchema, response: dealSchema },
  'GET /deals/:id': { summary: 'Get a deal', access: 'member', response: dealSchema },
  'PATCH /deals/:id': {
    summary: 'Change one’s own deal',
    access: 'member',
    body: dealChangesSchema,
    response: dealSchema,
  },
  'DELETE /deals/:id': { summary: 'Delete a deal, as its author or as HR', access: 'member' },
  'GET /deals/:id/photo': {
    summary: 'Download a deal’s photo',
    access: 'member',
    query: imageQuerySchema,
    response: 'file',
  },
  'POST /deals/:id/report': {
    summary: 'Report a deal. Each person counts once, ever',
    access: 'member',
    response: dealSchema,
  },
  'POST /deals/:id/restore': {
    summary: 'Dismiss a deal’s reports, which shows it again',
    access: 'hr',
    response: dealSchema,
  },
} as const satisfies Endpoints;
