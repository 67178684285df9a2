import { z } from 'zod';
import { benefitKinds, grantAudiences } from '../rules/benefits';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import {
  centsSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  pageQuerySchema,
  plainDateSchema,
  searchSchema,
} from './schemas';

const benefitSchema = z.object({
  id: idSchema,
  userId: idSchema,
  owner: personSchema,
  grantId: idSchema.nullable().describe('Null for an imported benefit'),
  kind: z.enum(benefitKinds),
  title: z.string(),
  currency: z.string(),
  valueCents: z.int().nullable(),
  balanceCents: z.int().nullable(),
  validUntil: z.iso.date().nullable(),
  details: z.string(),
  updatedAt: instantSchema,
});
export type Benefit = z.output<typeof benefitSchema>;

const benefitChangesSchema = z
  .object({
    title: nameSchema,
    valueCents: centsSchema.nullable(),
    balanceCents: centsSchema.nullable(),
    validUntil: plainDateSchema.nullable(),
    details: noteSchema,
  })
  .partial();
export type BenefitChanges = z.output<typeof benefitChangesSchema>;

const benefitFilterSchema = z.object({
  q: searchSchema.describe('Matches the holder’s name, address or department'),
  kind: z.enum(benefitKinds).optional(),
  userId: idSchema.optional(),
  grantId: idSchema.optional(),
});
export type BenefitFilter = z.output<typeof benefitFilterSchema>;

const grantFieldsSchema = benefitChangesSchema.extend({
  id: idSchema.optional(),
  kind: z.enum(benefitKinds),
  title: nameSchema,
});
const newGrantSchema = z.discriminatedUnion('audience', [
  grantFieldsSchema.extend({ audience: z.literal('person'), userId: idSchema }),
  grantFieldsSchema.extend({ audience: z.literal('department'), department: nameSchema }),
  grantFieldsSchema.extend({ audience: z.literal('company') }),
]);
export type NewBenefitGrant = z.output<typeof newGrantSchema>;

const grantSchema = z.object({
  id: idSchema,
  kind: z.enum(benefitKinds),
  title: z.string(),
  audience: z.enum(grantAudiences),
  audienceName: z.string().nullable().describe('The name of the person or the department'),
  recipientCount: z.int(),
  createdAt: instantSchema,
  withdrawnAt: instantSchema.nullable(),
});
export type BenefitGrant = z.output<typeof grantSchema>;

const audienceSizesSchema = z.object({
  staffCount: z.int(),
  departments: z.array(z.object({ name: z.string(), staffCount: z.int() })),
});
export type AudienceSizes = z.output<typeof audienceSizesSchema>;

export const benefitEndpoints = {
  'GET /benefits': {
    summary: 'List the caller’s benefits, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(benefitSchema),
  },
  'GET /benefits/all': {
    summary: 'List everyone’s benefits, newest first',
    access: 'hr',
    query: pageQuerySchema.extend(benefitFilterSchema.shape),
    response: createPageSchema(benefitSchema),
  },
  'GET /benefits/:id': {
    summary: 'Get a benefit by its id, or the caller’s own by the id of its grant',
    access: 'member',
    response: benefitSchema,
  },
  'PATCH /benefits/:id': {
    summary: 'Change one person’s benefit',
    access: 'hr',
    body: benefitChangesSchema,
    response: benefitSchema,
  },
  'DELETE /benefits/:id': { summary: 'Withdraw one person’s benefit', access: 'hr' },
  'GET /benefit-grants': {
    summary: 'List grants, newest first',
    access: 'hr',
    query: pageQuerySchema,
    response: createPageSchema(grantSchema),
  },
  'GET /benefit-grants/audiences': {
    summary: 'Count the active people in the company and in each department',
    access: 'hr',
    response: audienceSizesSchema,
  },
  'POST /benefit-grants': {
    summary: 'Grant a benefit to a person, a department or everyone',
    access: 'hr',
    body: newGrantSchema,
    response: grantSchema,
  },
  'POST /benefit-grants/:id/withdraw': {
    summary: 'Withdraw a grant from everyone who received it',
    access: 'hr',
    response: grantSchema,
  },
} as const satisfies Endpoints;
