import { z } from 'zod';
import { isTimeZone } from '../rules/dates';
import type { Endpoints } from './endpoint';
import { applyRule, centsSchema, idSchema, nameSchema } from './schemas';

const companyLimitsSchema = z.object({
  maxLineCents: centsSchema.min(1),
  receiptThresholdCents: centsSchema,
  loanCeilingCents: centsSchema,
  minContributionCents: centsSchema.min(1),
  maxContributionCents: centsSchema.min(1),
});

export const timeZoneSchema = z
  .string()
  .superRefine(applyRule((name) => (isTimeZone(name) ? null : { code: 'time_zone_invalid' })));

export const companySchema = companyLimitsSchema.extend({
  id: idSchema,
  name: z.string(),
  domain: z.string(),
  currency: z.string(),
  timeZone: z.string(),
});
export type Company = z.output<typeof companySchema>;

const companyChangesSchema = companyLimitsSchema
  .extend({ name: nameSchema, timeZone: timeZoneSchema })
  .partial();
export type CompanyChanges = z.output<typeof companyChangesSchema>;

export const settingsEndpoints = {
  'PATCH /company': {
    summary: 'Change the company’s name, time zone or limits',
    access: 'hr',
    body: companyChangesSchema,
    response: companySchema,
  },
} as const satisfies Endpoints;
