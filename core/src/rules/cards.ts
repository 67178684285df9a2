import type { Violation } from '../messages/errors';
import type { Role } from './people';

export const cardStatuses = ['active', 'frozen'] as const;
export type CardStatus = (typeof cardStatuses)[number];

export const cardParties = ['holder', 'hr'] as const;
export type CardParty = (typeof cardParties)[number];

export const cardActions = ['freeze', 'unfreeze', 'top_up', 'edit'] as const;
export type CardAction = (typeof cardActions)[number];

export const transactionStatuses = ['pending', 'settled', 'declined', 'reversed'] as const;
export type TransactionStatus = (typeof transactionStatuses)[number];

/** The statuses in which a transaction counts toward the balance. */
export const billedStatuses: readonly TransactionStatus[] = ['pending', 'settled'];

export const transactionKinds = ['purchase', 'refund'] as const;
export type TransactionKind = (typeof transactionKinds)[number];

export const transactionSources = ['issuer', 'statement'] as const;
export type TransactionSource = (typeof transactionSources)[number];

export const declineReasons = ['card_frozen', 'insufficient_funds', 'other'] as const;
export type DeclineReason = (typeof declineReasons)[number];

export function validateLast4(text: string): Violation | null {
  return /^\d{4}$/.test(text) ? null : { code: 'card_last4_invalid' };
}

type CardState = { userId: string; frozenBy: CardParty | null; hasIssuer: boolean; holderActive: boolean };

/** The holder or an HR manager: nobody else can see a card. */
type CardActor = { id: string; role: Role };

/** An HR manager acts on their own card as its holder. */
export function getCardParty(card: Pick<CardState, 'userId'>, actor: CardActor): CardParty {
  return card.userId === actor.id ? 'holder' : 'hr';
}

export function validateCardAction(action: CardAction, card: CardState, actor: CardActor): Violation | null {
  if ((action === 'edit' || action === 'top_up') && actor.role !== 'hr') return { code: 'forbidden' };
  if (action !== 'edit' && !card.hasIssuer) return { code: 'card_issuer_missing' };
  if ((action === 'top_up' || action === 'unfreeze') && !card.holderActive)
    return { code: 'card_holder_deactivated' };
  const isLockedByHr = card.frozenBy === 'hr' && getCardParty(card, actor) === 'holder';
  return isLockedByHr && (action === 'freeze' || action === 'unfreeze')
    ? { code: 'card_frozen_by_hr' }
    : null;
}

/** Omits an allowed action that would change nothing. HR can freeze over the holder's freeze. */
export function listCardActions(card: CardState, actor: CardActor): CardAction[] {
  return cardActions.filter((action) => {
    if (action === 'freeze' && card.frozenBy === getCardParty(card, actor)) return false;
    if (action === 'unfreeze' && card.frozenBy === null) return false;
    return validateCardAction(action, card, actor) === null;
  });
}

type BilledTransaction = { kind: TransactionKind; status: TransactionStatus; billedCents: number };

/** Returns the signed amount that `transaction` contributes to its card's balance. */
export function getBalanceEffect({ kind, status, billedCents }: BilledTransaction): number {
  if (!billedStatuses.includes(status)) return 0;
  return kind === 'refund' ? billedCents : -billedCents;
}

type TransactionVersion = { status: TransactionStatus; statusAt: string; billedCents: number };

// A settlement can be reversed and a reversed hold can still settle, so time orders those two.
const stageByStatus: Record<TransactionStatus, number> = { pending: 0, declined: 1, settled: 2, reversed: 2 };

/** A total order on the events of one transaction. The greatest wins, whatever the order of arrival. */
export function compareTransactionVersions(first: TransactionVersion, second: TransactionVersion): number {
  return (
    stageByStatus[first.status] - stageByStatus[second.status] ||
    Date.parse(first.statusAt) - Date.parse(second.statusAt) ||
    transactionStatuses.indexOf(first.status) - transactionStatuses.indexOf(second.status) ||
    first.billedCents - second.billedCents
  );
}

type PricedTransaction = BilledTransaction & { amountCents: number };

/** A charge is a purchase above zero that was neither declined nor reversed. */
export function isCharge(transaction: PricedTransaction): boolean {
  return getBalanceEffect(transaction) < 0 && transaction.amountCents > 0;
}

/** Checks that an expense line can be made from `transaction`, or linked to it. */
export function validateTransactionLink(
  transaction: PricedTransaction & { expenseLineId: string | null },
): Violation | null {
  if (!isCharge(transaction)) return { code: 'card_transaction_not_charge' };
  return transaction.expenseLineId === null ? null : { code: 'card_transaction_linked' };
}
