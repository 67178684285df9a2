import type { Rate } from '@parvis/core/api/rates';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { addDays } from '@parvis/core/rules/dates';
import { type CrossRate, currencies } from '@parvis/core/rules/money';
import { maxRateAgeDays } from '@parvis/core/rules/settings';
import { type RawBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { forEachBatch, type ProgressListener } from '../../platform/database/batches';
import { fetchPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { recordAuditEntries } from '../audit/entries';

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

/** Probes the index once for each currency, so the cost does not grow with the history. */
export function listLatestRates({ db }: Context, pageQuery: PageQuery): Promise<Page<Rate>> {
  const latestRates = sql<Rate>`(
    select latest.* from unnest(${currencies.map(({ code }) => code)}::text[]) as code,
      lateral (select currency, date, rate from rates where currency = code order by date desc limit 1) as latest)`;
  return fetchPage(db.selectFrom(latestRates.as('latestRates')).selectAll(), pageQuery, {
    columns: ['currency'],
    direction: 'asc',
  });
}

export function listRateHistory(
  { db }: Context,
  currency: string,
  pageQuery: PageQuery,
): Promise<Page<Rate>> {
  const query = db.selectFrom('rates').select(['currency', 'date', 'rate']).where('currency', '=', currency);
  return fetchPage(query, pageQuery, { columns: ['date'], direction: 'desc' });
}

function toRecordSet(rates: Rate[]): RawBuilder<unknown> {
  return sql`jsonb_to_recordset(${JSON.stringify(rates)}) as item(currency text, date date, rate numeric)`;
}

export function getRateKey({ currency, date }: Omit<Rate, 'rate'>): string {
  return currency + date;
}

/** Returns the stored rates that have the currency and date of one of `rates`. */
export async function listStoredRates({ db }: Context, rates: Rate[]): Promise<Rate[]> {
  // `limit 1` keeps the plan on the primary key, whatever the table's statistics.
  const { rows } = await sql<Rate>`
    select stored.* from ${toRecordSet(rates)}, lateral (
      select currency, date, rate from rates where currency = item.currency and date = item.date limit 1) as stored
  `.execute(db);
  return rows;
}

async function recordRateChange(context: UserContext, count: number): Promise<void> {
  await recordAuditEntries(context, [{ action: 'rates_changed', details: { count } }]);
  publishChange(context, 'company', ['rates']);
}

export async function saveRates(
  context: UserContext,
  rates: Rate[],
  onProgress?: ProgressListener,
): Promise<void> {
  let changedCount = 0;
  async function upsertRates(batch: Rate[]): Promise<void> {
    // An upsert cannot touch a row twice, so the last rate of a currency and date wins.
    const uniqueRates = [...new Map(batch.map((rate) => [getRateKey(rate), rate])).values()];
    const { numAffectedRows = 0 } = await sql`
      insert into rates (currency, date, rate) select * from ${toRecordSet(uniqueRates)}
      on conflict (company_id, currency, date) do update set rate = excluded.rate where rates.rate <> excluded.rate
    `.execute(context.db);
    changedCount += Number(numAffectedRows);
  }
  await forEachBatch(rates, upsertRates, onProgress);
  if (changedCount > 0) await recordRateChange(context, changedCount);
}

export async function deleteRate(
  context: UserContext,
  { currency, date }: Omit<Rate, 'rate'>,
): Promise<void> {
  await context.db
    .deleteFrom('rates')
    .where('currency', '=', currency)
    .where('date', '=', date)
    .returning('date')
    .executeTakeFirstOrThrow(createNotFoundError);
  await recordRateChange(context, 1);
}
