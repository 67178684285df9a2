import { once } from 'node:events';
import { type CardStatus, getCardParty, validateCardAction } from '@parvis/core/rules/cards';
import type { Context, Scope, UserContext } from '../../platform/context';
import { assertValid } from '../../platform/errors';
import { enqueueJob, type Job } from '../../platform/jobs';
import type { CardIssuer, CardReference } from '../../ports/cardIssuer';
import { recordAuditEntries } from '../audit/entries';
import { notifyUsers } from '../notifications/delivery';
import { assertCardVisible, getRequestedStatus, lockCard } from './cardQueries';
import { publishCardChange } from './changes';

const issuerTimeoutMs = 10_000;
const syncLeaseMs = 3 * issuerTimeoutMs;
const syncBatchSize = 20;

type StatusRequest = { card: CardReference; status: CardStatus };

/** Records the request only. `syncCardStatus`, or else `cardStatusJob`, sends it to the issuer. */
export async function requestCardStatus(
  context: UserContext,
  cardId: string,
  status: CardStatus,
): Promise<void> {
  const { db, actor, now } = context;
  const isFreeze = status === 'frozen';
  const card = await lockCard(context, cardId);
  assertCardVisible(actor, card);
  assertValid(validateCardAction(isFreeze ? 'freeze' : 'unfreeze', card, actor));
  const frozenBy = isFreeze ? getCardParty(card, actor) : null;
  if (frozenBy === card.frozenBy) return;

  await db
    .updateTable('cards')
    .set({ frozenBy, syncDueAt: card.syncDueAt ?? now })
    .where('id', '=', cardId)
    .execute();
  await recordAuditEntries(context, [
    {
      action: isFreeze ? 'card_frozen' : 'card_unfrozen',
      userId: card.userId,
      details: { last4: card.last4 },
    },
  ]);
  await publishCardChange(context, [card.userId]);
}

/** Takes a lease, so that two calls for one card cannot reach the issuer out of order. */
async function claimStatusRequest(
  { db, company, now }: Context,
  cardId: string,
): Promise<StatusRequest | null> {
  const row = await db
    .updateTable('cards')
    .set({ syncDueAt: new Date(now.getTime() + syncLeaseMs) })
    .where('id', '=', cardId)
    .where('syncDueAt', '<=', now.toISOString())
    .returning('frozenBy')
    .executeTakeFirst();
  return row ? { card: { companyId: company.id, cardId }, status: getRequestedStatus(row) } : null;
}

async function sendStatusRequest(issuer: CardIssuer, { card, status }: StatusRequest): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(issuerTimeoutMs);
  await Promise.race([
    status === 'frozen' ? issuer.freeze(card) : issuer.unfreeze(card),
    once(timeoutSignal, 'abort'),
  ]);
  timeoutSignal.throwIfAborted();
}

async function releaseStatusRequest({ db, now }: Context, cardId: string): Promise<void> {
  await db.updateTable('cards').set({ syncDueAt: now }).where('id', '=', cardId).execute();
}

async function confirmCardStatus(context: Context, cardId: string, status: CardStatus): Promise<void> {
  const card = await lockCard(context, cardId);
  const isSuperseded = getRequestedStatus(card) !== status;
  await context.db
    .updateTable('cards')
    .set({ status, syncDueAt: isSuperseded ? context.now : null })
    .where('id', '=', cardId)
    .execute();
  if (isSuperseded) enqueueJob(context, cardStatusJob);
  else if (card.frozenBy === 'hr')
    await notifyUsers(context, [card.userId], { kind: 'card_frozen', targetType: 'card', targetId: cardId });
  await publishCardChange(context, [card.userId]);
}

/** Sends the card's pending request, if any. Returns false when the issuer failed; the request then stays pending. */
export async function syncCardStatus(scope: Scope, cardId: string): Promise<boolean> {
  const { providers, logger } = scope.services;
  if (!providers.cardIssuer) return false;
  const request = await scope.transact((context) => claimStatusRequest(context, cardId));
  if (!request) return true;
  try {
    await sendStatusRequest(providers.cardIssuer, request);
  } catch (error) {
    logger.warn({ err: error, cardId }, 'card issuer did not confirm the requested status');
    await scope.transact((context) => releaseStatusRequest(context, cardId));
    return false;
  }
  await scope.transact((context) => confirmCardStatus(context, cardId, request.status));
  return true;
}

export const cardStatusJob: Job = {
  name: 'syncCardStatuses',
  async run(scope) {
    const cards = await scope.transact(({ db, now }) =>
      db
        .selectFrom('cards')
        .select('id')
        .where('syncDueAt', '<=', now.toISOString())
        .orderBy('syncDueAt')
        .limit(syncBatchSize)
        .execute(),
    );
    await Promise.all(cards.map(({ id }) => syncCardStatus(scope, id)));
  },
};
