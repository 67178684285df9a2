import { z } from 'zod';
import { validateRate } from '../rules/money';
import type { Endpoints } from './endpoint';
import { applyRule, createPageSchema, currencySchema, pageQuerySchema, plainDateSchema } from './schemas';

export const rateValueSchema = z
  .union([z.string(), z.number().transform(String)])
  .superRefine(applyRule(validateRate))
  .describe('Units of the currency per euro');

const newRateSchema = z.object({ date: plainDateSchema, currency: currencySchema, rate: rateValueSchema });
export type Rate = z.output<typeof newRateSchema>;

export const crossRateSchema = z.object({ fromPerEuro: z.string(), toPerEuro: z.string() });

export const rateEndpoints = {
  'GET /rates': {
    summary: 'List the latest rate of each currency, or one currency’s rates, newest first',
    access: 'hr',
    query: pageQuerySchema.extend({ currency: currencySchema.optional() }),
    response: createPageSchema(z.object({ date: z.iso.date(), currency: z.string(), rate: z.string() })),
  },
  'DELETE /rates/:currency/:date': {
    summary: 'Delete a reference rate',
    access: 'hr',
    params: newRateSchema.omit({ rate: true }),
  },
  'PUT /rates': {
    summary: 'Add reference rates, replacing any of the same currency and date',
    access: 'hr',
    body: z.object({ rates: z.array(newRateSchema).min(1) }),
  },
  'GET /rates/reference': {
    summary: 'Get the rate that would convert an expense into the company’s currency',
    access: 'member',
    query: z.object({ currency: currencySchema, date: plainDateSchema }),
    response: z.object({ referenceRate: crossRateSchema.nullable() }),
  },
} as const satisfies Endpoints;
