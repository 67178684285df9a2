import type { NotificationKind } from '@parvis/core/messages/notifications';
import {
  compareTransactionVersions,
  getBalanceEffect,
  type TransactionStatus,
} from '@parvis/core/rules/cards';
import { getPlainDate } from '@parvis/core/rules/dates';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import type { CardEvent } from '../../ports/cardIssuer';
import type { Tables } from '../../schema/tables';
import { dismissNotifications, notifyUsers } from '../notifications/delivery';
import { lockCard } from './cardQueries';
import { publishCardChange } from './changes';

type StoredTransaction = Selectable<Tables['cardTransactions']>;
type TransactionKey = Pick<StoredTransaction, 'cardId' | 'externalId' | 'kind'>;

/** Lets a higher layer react to a changed card transaction, inside the same database transaction. */
export type TransactionListener = (
  context: Context,
  change: { userId: string; cardTransactionId: string },
) => Promise<void>;

const statusByEventType: Record<CardEvent['type'], TransactionStatus> = {
  authorization: 'pending',
  decline: 'declined',
  settlement: 'settled',
  reversal: 'reversed',
  refund: 'settled',
};

/** Merges `event` into `previous`. The result does not depend on the order of the events. */
function saveTransaction(
  { db, company }: Context,
  key: TransactionKey,
  event: CardEvent,
  previous: StoredTransaction | undefined,
): Promise<StoredTransaction> {
  const { merchant, amountCents, currency, billedCents, declineReason = 'other' } = event;
  const version = {
    merchant,
    amountCents,
    currency,
    billedCents,
    status: statusByEventType[event.type],
    statusAt: event.at.toISOString(),
    declineReason: event.type === 'decline' ? declineReason : null,
  };
  const at = previous && previous.at < version.statusAt ? previous.at : version.statusAt;
  const date = getPlainDate(new Date(at), company.timeZone);
  if (!previous)
    return db
      .insertInto('cardTransactions')
      .values({ ...key, ...version, at, date, source: 'issuer' })
      .returningAll()
      .executeTakeFirstOrThrow();

  const isNewer = compareTransactionVersions(version, previous) > 0;
  return db
    .updateTable('cardTransactions')
    .set({ ...(isNewer && version), at, date })
    .where('id', '=', previous.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function getNotificationKind(
  current: StoredTransaction,
  previous: StoredTransaction | undefined,
): NotificationKind | null {
  if (current.status === previous?.status) return null;
  if (current.kind === 'refund') return 'card_refund';
  if (current.status === 'declined') return 'card_payment_declined';
  const wasCharged = previous !== undefined && getBalanceEffect(previous) < 0;
  if (current.status === 'reversed') return wasCharged ? 'card_payment_reversed' : null;
  return !wasCharged && current.billedCents > 0 ? 'card_payment' : null;
}

async function notifyHolder(
  context: Context,
  userId: string,
  kind: NotificationKind,
  transaction: StoredTransaction,
): Promise<void> {
  const { id, merchant, amountCents, currency } = transaction;
  if (kind === 'card_payment_reversed') await dismissNotifications(context, id, ['card_payment']);
  await notifyUsers(context, [userId], {
    kind,
    params: { merchant, amount: { cents: amountCents, currency } },
    targetType: 'card_transaction',
    targetId: id,
  });
}

/** Records what the issuer reports, whatever the card's status or balance. */
export async function recordCardEvent(
  context: Context,
  cardId: string,
  event: CardEvent,
  onTransactionChange: TransactionListener,
): Promise<void> {
  const { db, now } = context;
  const { userId } = await lockCard(context, cardId);
  const key: TransactionKey = {
    cardId,
    externalId: event.externalId,
    kind: event.type === 'refund' ? 'refund' : 'purchase',
  };
  const previous = await db
    .selectFrom('cardTransactions')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const current = await saveTransaction(context, key, event, previous);

  const amountCents = getBalanceEffect(current) - (previous ? getBalanceEffect(previous) : 0);
  if (amountCents !== 0)
    await db
      .insertInto('cardLedgerEntries')
      .values({ cardId, amountCents, transactionId: current.id, createdAt: now })
      .execute();
  if (previous) await onTransactionChange(context, { userId, cardTransactionId: current.id });

  const notificationKind = getNotificationKind(current, previous);
  if (notificationKind) await notifyHolder(context, userId, notificationKind, current);
  await publishCardChange(context, [userId]);
}
