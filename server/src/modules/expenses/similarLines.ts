import { defaultCategory, type ExpenseCategory, type LineFlag } from '@parvis/core/rules/expenses';
import { foldText } from '@parvis/core/rules/text';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';

/** True for a line in a report that is in review, approved or reimbursed. Any other line is a private draft. */
function isClaimed(tableAlias: string): RawBuilder<boolean> {
  return sql`coalesce((select status not in ('draft', 'rejected') from approvals where id = ${sql.ref(`${tableAlias}.reportId`)}), false)`;
}

// A draft is compared only with its owner's other drafts, so a flag reveals it to nobody else.
const isComparable = sql<boolean>`other.id <> expense_lines.id and (
  (other.user_id = expense_lines.user_id and not ${isClaimed('expenseLines')}) or ${isClaimed('other')})`;

/** In a query on `expense_lines`: the stronger of the duplicate flags that apply. Each is an index lookup. */
export const duplicateFlag = sql<LineFlag | null>`case
  when expense_lines.receipt_hash is not null and exists (
    select from expense_lines as other where other.receipt_hash = expense_lines.receipt_hash and ${isComparable})
  then 'duplicate_receipt'
  when exists (
    select from expense_lines as other
    where other.merchant_key = expense_lines.merchant_key and other.date = expense_lines.date
      and other.amount_cents = expense_lines.amount_cents and other.currency = expense_lines.currency
      and (other.card_transaction_id is null or expense_lines.card_transaction_id is null) and ${isComparable})
  then 'duplicate_expense' end`;

/** Returns the category of the latest line at `merchant`, among claimed lines and the drafts of `userId`. */
export async function findMerchantCategory(
  { db }: Context,
  userId: string,
  merchant: string,
): Promise<ExpenseCategory | null> {
  // A draft that still has the default category records no choice.
  const isOwnChoice = sql<boolean>`(user_id = ${userId} and category <> ${defaultCategory})`;
  const line = await db
    .selectFrom('expenseLines')
    .select('category')
    .where('merchantKey', '=', foldText(merchant))
    .where((eb) => eb.or([isOwnChoice, isClaimed('expenseLines')]))
    .orderBy('sequence', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return line?.category ?? null;
}
