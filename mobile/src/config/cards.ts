import type { DeclineReason, TransactionStatus } from '@parvis/core/rules/cards';
import type { TranslationKey } from '../i18n';
import type { Tone } from '../theme';

export const appearanceByTransactionStatus: Record<TransactionStatus, { label: TranslationKey; tone: Tone }> =
  {
    pending: { label: 'Pending', tone: 'neutral' },
    settled: { label: 'Booked', tone: 'success' },
    declined: { label: 'Declined', tone: 'danger' },
    reversed: { label: 'Reversed', tone: 'neutral' },
  };

export const labelByDeclineReason: Record<DeclineReason, TranslationKey> = {
  card_frozen: 'The card was frozen',
  insufficient_funds: 'The balance was too low',
  other: 'Refused by the card issuer',
};

export function formatCardNumber(last4: string): string {
  return `•••• ${last4}`;
}
