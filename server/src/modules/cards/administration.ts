import { randomUUID } from 'node:crypto';
import type { CardChanges, CardTopUp, NewCard } from '@parvis/core/api/cards';
import { validateCardAction } from '@parvis/core/rules/cards';
import { limits } from '@parvis/core/rules/limits';
import type { UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import { listFieldChanges, recordAuditEntries } from '../audit/entries';
import { notifyUsers } from '../notifications/delivery';
import { getUserRow } from '../people/directory';
import { lockCard } from './cardQueries';
import { publishCardChange } from './changes';

export async function topUpCard(
  context: UserContext,
  cardId: string,
  { id = randomUUID(), amountCents }: CardTopUp,
): Promise<void> {
  const { db, actor, now } = context;
  const { currency } = context.company;
  const card = await lockCard(context, cardId);
  if (await isRepeatedCreate(context, 'cardLedgerEntries', 'createdBy', id)) return;
  assertValid(validateCardAction('top_up', card, actor));
  if (card.balanceCents + amountCents > limits.amountCents)
    throw new ApiError(
      'card_balance_too_high',
      { limit: { cents: limits.amountCents, currency } },
      { field: 'amountCents' },
    );

  await db
    .insertInto('cardLedgerEntries')
    .values({ id, cardId, amountCents, createdBy: actor.id, createdAt: now })
    .execute();
  await recordAuditEntries(context, [
    { action: 'card_topped_up', userId: card.userId, details: { last4: card.last4, amountCents } },
  ]);
  await notifyUsers(context, [card.userId], {
    kind: 'card_topped_up',
    params: { amount: { cents: amountCents, currency } },
    targetType: 'card',
    targetId: cardId,
  });
  await publishCardChange(context, [card.userId]);
}

/** Returns the card's id. */
export async function createCard(
  context: UserContext,
  { id = randomUUID(), balanceCents, ...fields }: NewCard,
): Promise<string> {
  if (await isRepeatedCreate(context, 'cards', 'createdBy', id)) return id;
  const { userId, last4 } = fields;
  const holder = await getUserRow(context, userId);
  if (!holder.active) throw new ApiError('card_holder_deactivated', {}, { field: 'userId' });

  const insertedRow = await context.db
    .insertInto('cards')
    .values({ ...fields, id, createdBy: context.actor.id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) throw new ApiError('card_already_issued', {}, { field: 'userId' });

  await recordAuditEntries(context, [{ action: 'card_issued', userId, details: { last4 } }]);
  await notifyUsers(context, [userId], {
    kind: 'card_issued',
    params: { last4 },
    targetType: 'card',
    targetId: id,
  });
  await publishCardChange(context, [userId]);
  if (balanceCents) await topUpCard(context, id, { amountCents: balanceCents });
  return id;
}

export async function updateCard(context: UserContext, id: string, changes: CardChanges): Promise<void> {
  const card = await lockCard(context, id);
  const fieldChanges = listFieldChanges(card, changes);
  if (fieldChanges.length === 0) return;
  await context.db.updateTable('cards').set(changes).where('id', '=', id).execute();
  await recordAuditEntries(
    context,
    fieldChanges.map((details) => ({ action: 'card_changed', userId: card.userId, details })),
  );
  await publishCardChange(context, [card.userId]);
}
