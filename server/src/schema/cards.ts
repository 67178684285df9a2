import type {
  CardParty,
  CardStatus,
  DeclineReason,
  TransactionKind,
  TransactionSource,
  TransactionStatus,
} from '@parvis/core/rules/cards';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type CardTables = {
  cards: {
    id: string;
    userId: string;
    last4: string;
    supportPhone: string | null;
    balanceCents: Generated<number>;
    status: Generated<CardStatus>;
    frozenBy: CardParty | null;
    syncDueAt: Instant | null;
    statementDate: string | null;
    createdBy: string;
  };
  cardTransactions: {
    id: Generated<string>;
    cardId: string;
    externalId: string;
    source: TransactionSource;
    kind: TransactionKind;
    status: TransactionStatus;
    declineReason: DeclineReason | null;
    merchant: string;
    amountCents: number;
    currency: string;
    billedCents: number;
    at: Instant;
    date: string;
    statusAt: Instant;
  };
  cardLedgerEntries: {
    id: Generated<string>;
    cardId: string;
    amountCents: number;
    transactionId: string | null;
    createdBy: string | null;
    createdAt: Instant;
  };
};
