import type { Card } from '@parvis/core/api/cards';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { billedStatuses, type CardStatus, listCardActions, validateLast4 } from '@parvis/core/rules/cards';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { type Actor, type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';
import { getUserSearchCondition } from '../people/search';

export type CardRow = Selectable<Tables['cards']> & {
  holderName: string;
  holderEmail: string;
  holderPhotoId: string | null;
  holderActive: boolean;
  hasIssuer: boolean;
  monthSpentCents: number;
};

function selectCards(context: Context): SelectQueryBuilder<Tables, 'cards' | 'users', CardRow> {
  const hasIssuer = context.services.providers.cardIssuer !== undefined;
  const asOfDate = hasIssuer ? sql`${getCompanyToday(context)}::date` : sql`cards.statement_date`;
  const monthSpentCents = sql<number>`(
    select coalesce(sum(case kind when 'refund' then -billed_cents else billed_cents end), 0)::bigint
    from card_transactions
    where card_id = cards.id and ${isOneOfLiterals('cardTransactions.status', billedStatuses)}
      and date between (select date_trunc('month', ${asOfDate})::date) and ${asOfDate})`;
  return context.db
    .selectFrom('cards')
    .innerJoin('users', 'users.id', 'cards.userId')
    .selectAll('cards')
    .select([
      'users.name as holderName',
      'users.email as holderEmail',
      'users.photoId as holderPhotoId',
      'users.active as holderActive',
    ])
    .select([sql.lit(hasIssuer).as('hasIssuer'), monthSpentCents.as('monthSpentCents')]);
}

export function getRequestedStatus({ frozenBy }: Pick<CardRow, 'frozenBy'>): CardStatus {
  return frozenBy ? 'frozen' : 'active';
}

/** Without an issuer the balance and any freeze are unknown, even if an earlier issuer left values. */
function toCard({ actor, company }: UserContext, row: CardRow): Card {
  const card = {
    ...row,
    currency: company.currency,
    holder: toPerson(row.userId, row.holderName, row.holderPhotoId),
    pendingStatus: row.syncDueAt ? getRequestedStatus(row) : null,
    actions: listCardActions(row, actor),
  };
  return row.hasIssuer
    ? card
    : { ...card, status: 'active', balanceCents: null, frozenBy: null, pendingStatus: null };
}

export function assertCardVisible(actor: Actor, card: { userId: string }): void {
  if (card.userId !== actor.id && actor.role !== 'hr') throw createNotFoundError();
}

export function getCardRow(context: Context, id: string): Promise<CardRow> {
  return selectCards(context).where('cards.id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

/** Starts every write to a card, its transactions or its ledger. */
export function lockCard(context: Context, id: string): Promise<CardRow> {
  return selectCards(context)
    .where('cards.id', '=', id)
    .forNoKeyUpdate('cards')
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getCard(context: UserContext, id: string): Promise<Card> {
  const row = await getCardRow(context, id);
  assertCardVisible(context.actor, row);
  return toCard(context, row);
}

export async function findOwnCard(context: UserContext): Promise<Card | null> {
  const row = await selectCards(context).where('cards.userId', '=', context.actor.id).executeTakeFirst();
  return row ? toCard(context, row) : null;
}

export async function listCards(
  context: UserContext,
  { q = '', ...pageQuery }: PageQuery & { q?: string },
): Promise<Page<Card>> {
  let query = selectCards(context);
  if (validateLast4(q) === null) query = query.where('cards.last4', '=', q);
  else if (q) query = query.where(await getUserSearchCondition(context, q));
  const page = await fetchPage(query, pageQuery, {
    columns: ['users.searchText', 'users.id'],
    direction: 'asc',
  });
  return mapPage(page, (row) => toCard(context, row));
}
