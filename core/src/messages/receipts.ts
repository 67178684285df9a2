import type { ErrorCatalog } from './format';

export const receiptErrors = {
  receipt_too_many_pending: {
    en: '{{count}} of your receipts are still being read. Try again in a moment',
    fr: '{{count}} de vos justificatifs sont en cours de lecture. Réessayez dans un instant',
  },
} satisfies ErrorCatalog;
