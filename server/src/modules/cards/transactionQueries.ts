import type { CardMatch, CardTransaction } from '@parvis/core/api/cards';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { validateTransactionLink } from '@parvis/core/rules/cards';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Actor, Context, UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { assertCardVisible, getCardRow } from './cardQueries';
import { matchingLine } from './matching';

export type TransactionRow = Selectable<Tables['cardTransactions']> & {
  userId: string;
  expenseLineId: string | null;
  matchingLine: CardMatch | null;
};

function selectTransactions({
  db,
}: Context): SelectQueryBuilder<Tables, 'cardTransactions' | 'cards', TransactionRow> {
  return db
    .selectFrom('cardTransactions')
    .innerJoin('cards', 'cards.id', 'cardTransactions.cardId')
    .selectAll('cardTransactions')
    .select((eb) => [
      'cards.userId',
      matchingLine.as('matchingLine'),
      eb
        .selectFrom('expenseLines')
        .select('expenseLines.id')
        .whereRef('cardTransactionId', '=', 'cardTransactions.id')
        .as('expenseLineId'),
    ]);
}

function toTransaction(actor: Actor, row: TransactionRow): CardTransaction {
  const needsExpense = validateTransactionLink(row) === null;
  return {
    ...row,
    needsExpense,
    matchingLine: needsExpense && row.userId === actor.id ? row.matchingLine : null,
  };
}

export function getTransactionRow(context: Context, id: string): Promise<TransactionRow> {
  return selectTransactions(context)
    .where('cardTransactions.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getTransaction(context: UserContext, id: string): Promise<CardTransaction> {
  const row = await getTransactionRow(context, id);
  assertCardVisible(context.actor, row);
  return toTransaction(context.actor, row);
}

export async function listUserTransactions(
  context: UserContext,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<CardTransaction>> {
  // Unlike a condition on the joined card, a subquery lets the index provide the order.
  const cardId = context.db.selectFrom('cards').select('id').where('userId', '=', userId);
  const page = await fetchPage(selectTransactions(context).where('cardId', '=', cardId), pageQuery, {
    columns: ['cardTransactions.date', 'cardTransactions.at', 'cardTransactions.id'],
    direction: 'desc',
  });
  return mapPage(page, (row) => toTransaction(context.actor, row));
}

export async function listCardTransactions(
  context: UserContext,
  cardId: string,
  pageQuery: PageQuery,
): Promise<Page<CardTransaction>> {
  const card = await getCardRow(context, cardId);
  assertCardVisible(context.actor, card);
  return listUserTransactions(context, card.userId, pageQuery);
}
