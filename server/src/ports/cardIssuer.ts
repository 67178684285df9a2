import type { CardStatus, DeclineReason } from '@parvis/core/rules/cards';

export type CardReference = { companyId: string; cardId: string };

export type CardAmount = {
  /** In minor units of `currency`, the merchant's currency. Never negative. */
  amountCents: number;
  currency: string;
  /** In minor units of the company's currency. Never negative. */
  billedCents: number;
};

export type CardEvent = CardAmount & {
  type: 'authorization' | 'decline' | 'settlement' | 'reversal' | 'refund';
  /** The issuer's id, shared by all the events of one purchase. Each refund has its own. */
  externalId: string;
  merchant: string;
  /** When the event happened at the issuer. A redelivery carries the same time. */
  at: Date;
  declineReason?: DeclineReason;
};

export type CardState = { last4: string; holderEmail: string; status: CardStatus; balanceCents: number };

/** What Parvis hands to the issuer. */
export type CardLedger = {
  /** Resolves once `event` is committed. Events may be repeated, and may arrive in any order. */
  reportEvent(card: CardReference, event: CardEvent): Promise<void>;
  getCardState(card: CardReference): Promise<CardState>;
};

export type Authorization = { externalId: string; approved: boolean; declineReason?: DeclineReason };

export type CardIssuer = {
  /** Called once, before the server listens. */
  connect(ledger: CardLedger): void;
  /** Resolves once the card no longer pays. Must be idempotent, as must `unfreeze`. */
  freeze(card: CardReference): Promise<void>;
  unfreeze(card: CardReference): Promise<void>;
  /** Decides a charge, one at a time for each card, and reports the outcome to the ledger. */
  authorize(card: CardReference, amount: CardAmount, merchant: string): Promise<Authorization>;
};
