import { randomUUID } from 'node:crypto';
import type { DeclineReason } from '@parvis/core/rules/cards';
import type {
  Authorization,
  CardAmount,
  CardEvent,
  CardIssuer,
  CardLedger,
  CardReference,
  CardState,
} from '@parvis/server/ports/cardIssuer';

function getDeclineReason(
  { status, balanceCents }: CardState,
  { billedCents }: CardAmount,
): DeclineReason | undefined {
  if (status === 'frozen') return 'card_frozen';
  return billedCents > balanceCents ? 'insufficient_funds' : undefined;
}

/** Reads each card's status and balance from the ledger, so it has no state to lose in a restart. */
export class FakeCardIssuer implements CardIssuer {
  private ledger: CardLedger | undefined;
  private readonly lastChargeByCardId = new Map<string, Promise<unknown>>();

  connect(ledger: CardLedger): void {
    this.ledger = ledger;
  }

  freeze(): Promise<void> {
    return Promise.resolve();
  }

  unfreeze(): Promise<void> {
    return Promise.resolve();
  }

  /** Queues the charges of one card, so that each sees the balance that the previous one left. */
  authorize(
    card: CardReference,
    amount: CardAmount,
    merchant: string,
    at = new Date(),
  ): Promise<Authorization> {
    const previousCharge = this.lastChargeByCardId.get(card.cardId) ?? Promise.resolve();
    const charge = previousCharge.then(() => this.decideCharge(card, amount, merchant, at));
    this.lastChargeByCardId.set(card.cardId, Promise.allSettled([charge]));
    return charge;
  }

  /** Delivers an event as a real issuer's webhook would. */
  reportEvent(card: CardReference, event: CardEvent): Promise<void> {
    return this.getLedger().reportEvent(card, event);
  }

  private async decideCharge(
    card: CardReference,
    amount: CardAmount,
    merchant: string,
    at: Date,
  ): Promise<Authorization> {
    const declineReason = getDeclineReason(await this.getLedger().getCardState(card), amount);
    const externalId = randomUUID();
    await this.reportEvent(card, {
      ...amount,
      type: declineReason ? 'decline' : 'authorization',
      externalId,
      merchant,
      at,
      declineReason,
    });
    return { externalId, approved: !declineReason, declineReason };
  }

  private getLedger(): CardLedger {
    if (!this.ledger)
      throw new Error('FakeCardIssuer is not connected: pass it to startServer as cardIssuer');
    return this.ledger;
  }
}
