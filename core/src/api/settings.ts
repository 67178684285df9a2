import { z } from 'zod';
import { isTimeZone } from '../rules/dates';
import { validateMileageRate, validatePositiveLimit } from '../rules/settings';
import type { Endpoints } from './endpoint';
import { ibanSchema } from './myMoney';
import { applyRule, centsSchema, idSchema, nameSchema } from './schemas';

const positiveLimitSchema = centsSchema.superRefine(applyRule(validatePositiveLimit));

const mileageRateSchema = z
  .string()
  .superRefine(applyRule(validateMileageRate))
  .nullable()
  .describe('Units of the company’s currency per kilometre, with up to 3 decimals');

const companyLimitsSchema = z.object({
  maxLineCents: positiveLimitSchema,
  receiptThresholdCents: centsSchema,
  loanCeilingCents: centsSchema,
  minContributionCents: positiveLimitSchema,
  maxContributionCents: positiveLimitSchema,
  mileageRate: mileageRateSchema,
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
  .extend({
    name: nameSchema,
    timeZone: timeZoneSchema,
    iban: ibanSchema.nullable().describe('Read with GET /payout-settings, since only HR may see it'),
  })
  .partial();
export type CompanyChanges = z.output<typeof companyChangesSchema>;

export const settingsEndpoints = {
  'PATCH /company': {
    summary: 'Change the company’s name, time zone, limits, mileage rate or IBAN',
    access: 'hr',
    body: companyChangesSchema,
    response: companySchema,
  },
  'GET /time-zones': {
    summary: 'List the time zones that a company can choose',
    access: 'hr',
    response: z.object({ timeZones: z.array(z.string()) }),
  },
} as const satisfies Endpoints;
