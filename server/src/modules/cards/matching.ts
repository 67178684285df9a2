import type { CardMatch } from '@parvis/core/api/cards';
import { billedStatuses } from '@parvis/core/rules/cards';
import { maxChargeDayDistance, maxRateDeviationPercent } from '@parvis/core/rules/expenses';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';

const maxDayDistance = sql.lit(maxChargeDayDistance);

/**
 * Relates a row of `card_transactions` to a row of `expense_lines` by amount. A statement may omit the
 * original currency, so a foreign card line also matches a billed amount near its estimate.
 */
const isChargeForLine = sql<boolean>`(
  card_transactions.kind = 'purchase' and ${isOneOfLiterals('cardTransactions.status', billedStatuses)} and (
    (card_transactions.currency, card_transactions.amount_cents) = (expense_lines.currency, expense_lines.amount_cents)
    or billed_cents = converted_cents
    or (paid_with = 'card' and rate_source = 'reference'
      and abs(billed_cents - converted_cents) * 100 <= converted_cents * ${sql.lit(maxRateDeviationPercent)})))`;

const closestFirst = sql`lower(card_transactions.merchant) <> lower(expense_lines.merchant), abs(card_transactions.date - expense_lines.date)`;

/** The bounds are subqueries, since row-level security keeps date arithmetic out of an index condition. */
function isNearDate(column: string, otherColumn: string): RawBuilder<boolean> {
  const otherDate = sql.ref(otherColumn);
  return sql`${sql.ref(column)} between (select ${otherDate} - ${maxDayDistance}) and (select ${otherDate} + ${maxDayDistance})`;
}

export type MatchingCharge = CardMatch & { isLinked: boolean };

/** In a query on `expense_lines`: the owner's charge that best matches an unlinked line, a free one first. */
export const matchingCharge = sql<MatchingCharge | null>`case when card_transaction_id is null and mileage_rate is null then (
  select to_json(charge) from (
    select id, date, merchant, amount_cents, currency, (
      select count(*) > 0 from expense_lines as linked where linked.card_transaction_id = card_transactions.id) as is_linked
    from card_transactions
    where card_id = (select id from cards where user_id = expense_lines.user_id)
      and ${isNearDate('cardTransactions.date', 'expenseLines.date')} and ${isChargeForLine}
    order by is_linked, ${closestFirst}, id limit 1) as charge) end`;

/** In a query on `card_transactions` and `cards`: the holder's unlinked line that best matches a charge. */
export const matchingLine = sql<CardMatch | null>`(
  select to_json(line) from (
    select id, date, merchant, amount_cents, currency from expense_lines
    where user_id = cards.user_id and card_transaction_id is null and mileage_rate is null
      and ${isNearDate('expenseLines.date', 'cardTransactions.date')} and ${isChargeForLine}
      and (paid_with = 'card' or report_id is null
        or (select status from approvals where id = report_id) in ('draft', 'rejected'))
    order by paid_with <> 'card', ${closestFirst}, id limit 1) as line)`;

export async function isMatchingPair(
  { db }: Context,
  lineId: string,
  transactionId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from expense_lines, card_transactions
    where expense_lines.id = ${lineId} and card_transactions.id = ${transactionId}
      and ${isNearDate('expenseLines.date', 'cardTransactions.date')} and ${isChargeForLine}`.execute(db);
  return rows.length > 0;
}
