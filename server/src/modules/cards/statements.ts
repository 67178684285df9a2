import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { createNotFoundError } from '../../platform/errors';
import { createNotifications } from '../notifications/delivery';
import { publishCardChange } from './changes';

export type StatementRow = {
  cardId: string;
  /** Identifies the row on its card across imports. Two identical purchases need two ids. */
  externalId: string;
  date: string;
  merchant: string;
  /** In the company's currency: negative for a purchase, positive for a refund. */
  amountCents: number;
  /** Its sign is ignored. Used only together with `originalCurrency`. */
  originalAmountCents?: number | null;
  originalCurrency?: string | null;
};

type StatementRowKey = Pick<StatementRow, 'cardId' | 'externalId'>;

function serializeRowKey({ cardId, externalId }: StatementRowKey): string {
  return `${cardId}:${externalId}`;
}

/** Returns, for each of `rows` in order, whether its card already has a transaction with its `externalId`. */
export async function checkStatementRowsExist(
  { db }: Context,
  rows: readonly StatementRowKey[],
): Promise<boolean[]> {
  const cardIds = rows.map((row) => row.cardId);
  // Unlike a join, `intersect` never becomes a nested loop when the table's statistics are stale.
  const result = await sql<StatementRowKey>`
    select card_id, external_id from card_transactions
    where ${isAnyOf('cardId', [...new Set(cardIds)])}
    intersect
    select * from unnest(${cardIds}::uuid[], ${rows.map((row) => row.externalId)}::text[])`.execute(db);
  const existingKeys = new Set(result.rows.map(serializeRowKey));
  return rows.map((row) => existingKeys.has(serializeRowKey(row)));
}

type CardImportCounts = { cardId: string; rowCount: number; purchaseCount: number };

/** Inserts the transactions that are new, with their ledger entries. A statement has no times, so each is at noon. */
async function insertTransactions(
  { db, company, now }: Context,
  rows: readonly StatementRow[],
): Promise<CardImportCounts[]> {
  const items = rows.map(
    ({ cardId, externalId, date, merchant, amountCents, originalAmountCents, originalCurrency }) => {
      const original =
        originalAmountCents && originalCurrency
          ? { cents: originalAmountCents, currency: originalCurrency }
          : { cents: amountCents, currency: company.currency };
      return { cardId, externalId, date, merchant, signedCents: amountCents, ...original };
    },
  );
  const result = await sql<CardImportCounts>`
    with inserted as (
      insert into card_transactions (
        card_id, external_id, source, kind, status, merchant, amount_cents, currency, billed_cents, date, at, status_at)
      select "cardId", "externalId", 'statement', case when "signedCents" > 0 then 'refund' else 'purchase' end,
        'settled', merchant, abs(cents), currency, abs("signedCents"), date, noon, noon
      from json_to_recordset(${JSON.stringify(items)}) as item(
          "cardId" uuid, "externalId" text, date date, merchant text, "signedCents" bigint, cents bigint, currency text),
        timezone(${company.timeZone}::text, date + time '12:00') as noon
      on conflict do nothing
      returning id, card_id, kind, billed_cents
    ), entries as (
      insert into card_ledger_entries (card_id, transaction_id, amount_cents, created_at)
      select card_id, id, case kind when 'refund' then billed_cents else -billed_cents end, ${now}
      from inserted where billed_cents > 0
    )
    select card_id, count(*) as row_count, count(*) filter (where kind = 'purchase') as purchase_count
    from inserted group by card_id`.execute(db);
  return result.rows;
}

function getLatestDateByCardId(rows: readonly StatementRow[]): Map<string, string> {
  const latestDateByCardId = new Map<string, string>();
  for (const { cardId, date } of rows) {
    if (date > (latestDateByCardId.get(cardId) ?? '')) latestDateByCardId.set(cardId, date);
  }
  return latestDateByCardId;
}

/**
 * Records the `rows` that do not exist yet as settled transactions, and returns how many there were.
 * Advances each card's `statementDate` to its latest row, and notifies each holder of new purchases once.
 */
export async function recordStatementRows(context: Context, rows: readonly StatementRow[]): Promise<number> {
  const latestDateByCardId = getLatestDateByCardId(rows);
  const cardIds = [...latestDateByCardId.keys()];
  const cards = await context.db
    .selectFrom('cards')
    .select(['id', 'userId'])
    .where(isAnyOf('id', cardIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (cards.length < cardIds.length) throw createNotFoundError();

  const rowExists = await checkStatementRowsExist(context, rows);
  const counts = await insertTransactions(
    context,
    rows.filter((_row, index) => !rowExists[index]),
  );
  await sql`
    update cards set statement_date = greatest(statement_date, item.date)
    from unnest(${cardIds}::uuid[], ${[...latestDateByCardId.values()]}::date[]) as item(card_id, date)
    where id = item.card_id`.execute(context.db);

  const chargedCardIds = new Set(
    counts.filter(({ purchaseCount }) => purchaseCount > 0).map(({ cardId }) => cardId),
  );
  await createNotifications(
    context,
    cards
      .filter(({ id }) => chargedCardIds.has(id))
      .map(({ id, userId }) => ({
        userId,
        kind: 'card_statement_imported',
        targetType: 'card',
        targetId: id,
      })),
  );
  await publishCardChange(
    context,
    cards.map(({ userId }) => userId),
  );
  return counts.reduce((total, { rowCount }) => total + rowCount, 0);
}
