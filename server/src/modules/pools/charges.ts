import { once } from 'node:events';
import type { Company } from '@parvis/core/api/settings';
import type { Services } from '../../platform/context';
import type { Charge, ChargeResult } from '../../ports/paymentProvider';
import type { ContributionRow } from './contributionQueries';

// Well under the app's request timeout of 15 s, so the app always learns that a payment is pending.
const providerTimeoutMs = 6000;
const retryDelayMs = 30_000;

export type ChargeableRow = Pick<ContributionRow, 'id' | 'poolId' | 'userId' | 'amountCents'>;

export function getRetryTime(now: Date): Date {
  return new Date(now.getTime() + retryDelayMs);
}

export function toCharge(company: Company, { id, poolId, userId, amountCents }: ChargeableRow): Charge {
  return {
    idempotencyKey: id,
    companyId: company.id,
    poolId,
    payerId: userId,
    amountCents,
    currency: company.currency,
  };
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw new Error(`createCharge timed out after ${providerTimeoutMs} ms`);
}

/** Returns `null` when the result is unknown. Call it outside any transaction. */
export async function requestCharge(
  { providers, logger }: Services,
  charge: Charge,
): Promise<ChargeResult | null> {
  if (!providers.paymentProvider) return null;
  const signal = AbortSignal.timeout(providerTimeoutMs);
  try {
    return await Promise.race([
      providers.paymentProvider.createCharge(charge, signal),
      rejectOnAbort(signal),
    ]);
  } catch (error) {
    logger.warn(
      { err: error, contributionId: charge.idempotencyKey },
      'charge has no result and will be retried',
    );
    return null;
  }
}
