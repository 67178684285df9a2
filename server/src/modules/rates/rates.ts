import type { Rate } from '@parvis/core/api/rates';
import { addDays } from '@parvis/core/rules/dates';
import type { CrossRate } from '@parvis/core/rules/money';
import { sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { publishChange } from '../../platform/realtime/rooms';
import { recordAuditEntries } from '../audit/entries';

const maxRateAgeDays = 35;

async function findRatePerEuro({ db }: Context, currency: string, date: string): Promise<string | undefined> {
  if (currency === 'EUR') return '1';
  const row = await db
    .selectFrom('rates')
    .select('rate')
    .where('currency', '=', currency)
    .where((eb) => eb.between('date', addDays(date, -maxRateAgeDays), date))
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.rate;
}

/** Returns the rate from `currency` into the company's currency on `date`, crossed through the euro. */
export async function findReferenceRate(
  context: Context,
  currency: string,
  date: string,
): Promise<CrossRate | null> {
  if (currency === context.company.currency) return null;
  const fromPerEuro = await findRatePerEuro(context, currency, date);
  const toPerEuro = await findRatePerEuro(context, context.company.currency, date);
  return fromPerEuro && toPerEuro ? { fromPerEuro, toPerEuro } : null;
}

export async function saveRates(context: UserContext, rates: Rate[]): Promise<void> {
  // An upsert cannot touch a row twice, so the last rate of a currency and date wins.
  const uniqueRates = [...new Map(rates.map((rate) => [rate.currency + rate.date, rate])).values()];
  const { numAffectedRows } = await sql`
    insert into rates (currency, date, rate)
    select * from jsonb_to_recordset(${JSON.stringify(uniqueRates)}) as item(currency text, date date, rate numeric)
    on conflict (company_id, currency, date) do update set rate = excluded.rate where rates.rate <> excluded.rate
  `.execute(context.db);
  if (!numAffectedRows) return;
  await recordAuditEntries(context, [
    { action: 'rates_changed', details: { count: Number(numAffectedRows) } },
  ]);
  publishChange(context, 'company', ['rates']);
}
