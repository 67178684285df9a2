import { centsSchema, currencySchema } from '@parvis/core/api/schemas';
import { declineReasons } from '@parvis/core/rules/cards';
import { limits } from '@parvis/core/rules/limits';
import { z } from 'zod';
import type { Services } from '../../platform/context';
import { createCompanyScope } from '../../platform/scopes';
import { getCardRow } from './cardQueries';
import { recordCardEvent, type TransactionListener } from './ledger';

/** Money has already moved, so an unusual merchant name is cleaned instead of rejected. */
function sanitizeMerchant(merchant: string): string {
  return [...merchant.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim()].slice(0, limits.nameLength).join('');
}

const eventSchema = z.object({
  type: z.enum(['authorization', 'decline', 'settlement', 'reversal', 'refund']),
  externalId: z.string().min(1).max(255),
  merchant: z.string().overwrite(sanitizeMerchant),
  amountCents: centsSchema,
  currency: currencySchema,
  billedCents: centsSchema,
  at: z.date(),
  declineReason: z.enum(declineReasons).optional(),
});

/** Hands the ledger to the card issuer, if there is one. */
export function connectCardIssuer(services: Services, onTransactionChange: TransactionListener): void {
  services.providers.cardIssuer?.connect({
    reportEvent: ({ companyId, cardId }, event) =>
      createCompanyScope(services, companyId).transact((context) =>
        recordCardEvent(context, cardId, eventSchema.parse(event), onTransactionChange),
      ),
    async getCardState({ companyId, cardId }) {
      const { last4, holderEmail, status, balanceCents } = await createCompanyScope(
        services,
        companyId,
      ).transact((context) => getCardRow(context, cardId));
      return { last4, holderEmail, status, balanceCents };
    },
  });
}
