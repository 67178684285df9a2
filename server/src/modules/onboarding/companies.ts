import { randomUUID } from 'node:crypto';
import { rateValueSchema } from '@parvis/core/api/rates';
import { currencySchema, emailSchema, nameSchema } from '@parvis/core/api/schemas';
import { timeZoneSchema } from '@parvis/core/api/settings';
import { type CompanyLimits, defaultLimitsInEuroCents } from '@parvis/core/rules/limits';
import { convertCents } from '@parvis/core/rules/money';
import { validateEmailDomain } from '@parvis/core/rules/people';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../platform/database/queryBuilder';
import { ApiError, assertValid, StartupError } from '../../platform/errors';
import { createFirstHrManager } from '../people/users';
import { createCompanySettings } from '../settings/company';

export const newCompanySchema = z.object({
  name: nameSchema,
  domain: z.string().trim().toLowerCase().pipe(z.hostname()),
  currency: currencySchema,
  timeZone: timeZoneSchema,
  hrName: nameSchema,
  hrEmail: emailSchema,
  euroRate: rateValueSchema.optional(),
});
export type NewCompany = z.output<typeof newCompanySchema>;

function getDefaultLimits({ currency, euroRate }: NewCompany): CompanyLimits {
  if (currency === 'EUR') return defaultLimitsInEuroCents;
  if (!euroRate)
    throw new StartupError(`A company in ${currency} needs --euro-rate: the number of ${currency} per euro.`);
  const convertedLimits = Object.entries(defaultLimitsInEuroCents).map(([name, euroCents]) => [
    name,
    convertCents(euroCents, { from: 'EUR', to: currency }, { fromPerEuro: '1', toPerEuro: euroRate }),
  ]);
  return Object.fromEntries(convertedLimits) as CompanyLimits;
}

export async function addCompany(
  database: Database,
  company: NewCompany,
): Promise<{ companyId: string; hrUserId: string }> {
  const { name, domain, currency, timeZone } = company;
  assertValid(validateEmailDomain(company.hrEmail, domain));
  const settings = { name, currency, timeZone, ...getDefaultLimits(company) };
  const companyId = randomUUID();

  return database.transaction().execute(async (db) => {
    await db
      .insertInto('companyDomains')
      .values({ id: companyId, domain })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('domain_taken', { domain }));
    await sql`select select_company(${companyId})`.execute(db);
    await createCompanySettings(db, settings);
    return { companyId, hrUserId: await createFirstHrManager(db, company.hrName, company.hrEmail) };
  });
}
