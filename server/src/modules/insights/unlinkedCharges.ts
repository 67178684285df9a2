import type { ChargeTotal, InsightRecordQuery, UnlinkedCharge } from '@parvis/core/api/insights';
import type { Page } from '@parvis/core/api/schemas';
import { billedStatuses } from '@parvis/core/rules/cards';
import type { Period } from '@parvis/core/rules/insights';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';
import { getDateRange, isInRange, resolvePeriod } from './filters';

/** The SQL form of `validateTransactionLink`. */
function selectUnlinkedCharges(
  { db }: Context,
  period: Period,
): SelectQueryBuilder<Tables, 'cardTransactions', object> {
  return db
    .selectFrom('cardTransactions')
    .where(isInRange('date', getDateRange(period)))
    .where(isOneOfLiterals('cardTransactions.status', billedStatuses))
    .where(sql<boolean>`kind = 'purchase' and amount_cents > 0 and billed_cents > 0`)
    .where(sql<boolean>`not exists (
      select from expense_lines
      where card_transaction_id = card_transactions.id and card_transaction_id is not null)`);
}

export function getUnlinkedChargeTotal(context: Context, period: Period): Promise<ChargeTotal> {
  return selectUnlinkedCharges(context, period)
    .select([
      sql<number>`coalesce(sum(billed_cents), 0)::bigint`.as('totalCents'),
      sql<number>`count(*)`.as('chargeCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function listUnlinkedCharges(
  context: Context,
  query: InsightRecordQuery,
): Promise<Page<UnlinkedCharge>> {
  const charges = selectUnlinkedCharges(context, resolvePeriod(context, query))
    .innerJoin('cards', 'cards.id', 'cardTransactions.cardId')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select(['cardTransactions.id', 'cardId', 'date', 'merchant', 'billedCents'])
    .select(['cards.userId', 'users.name', 'users.photoId']);
  const page = await fetchPage(charges, query, {
    columns: ['date', 'cardTransactions.id'],
    direction: 'desc',
  });
  return mapPage(page, (row) => ({ ...row, owner: toPerson(row.userId, row.name, row.photoId) }));
}
