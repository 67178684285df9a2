import type { Violation } from '../messages/errors';
import { type CompanyLimits, limits } from './limits';
import { validateLength } from './text';

export const poolStatuses = ['open', 'closed'] as const;
export type PoolStatus = (typeof poolStatuses)[number];

export const poolActions = ['contribute', 'edit', 'close', 'reveal'] as const;
export type PoolAction = (typeof poolActions)[number];

export const contributionStatuses = ['pending', 'paid', 'failed'] as const;
export type ContributionStatus = (typeof contributionStatuses)[number];

/** A `direct` contribution is paid to the organiser outside the app. */
export const contributionMethods = ['provider', 'direct'] as const;
export type ContributionMethod = (typeof contributionMethods)[number];

export const contributionActions = ['confirm', 'cancel'] as const;
export type ContributionAction = (typeof contributionActions)[number];

export const maxContributionMessageLength = 280;

type PoolState = { ownerId: string; status: PoolStatus; hidden: boolean };

export function validatePoolAction(action: PoolAction, pool: PoolState, userId: string): Violation | null {
  if (action !== 'contribute' && pool.ownerId !== userId) return { code: 'forbidden' };
  if (action === 'reveal') return pool.hidden ? null : { code: 'pool_not_hidden' };
  return pool.status === 'open' ? null : { code: 'pool_closed' };
}

/** `ownerId` is the owner of the contribution's pool. */
type ContributionState = {
  userId: string;
  ownerId: string;
  status: ContributionStatus;
  method: ContributionMethod;
};

export function validateContributionAction(
  action: ContributionAction,
  contribution: ContributionState,
  userId: string,
): Violation | null {
  const isAllowed =
    contribution.ownerId === userId || (action === 'cancel' && contribution.userId === userId);
  if (!isAllowed) return { code: 'forbidden' };
  const awaitsOrganiser = contribution.method === 'direct' && contribution.status === 'pending';
  return awaitsOrganiser ? null : { code: 'pool_contribution_not_confirmable' };
}

export function validateContributionAmount(
  cents: number,
  company: CompanyLimits & { currency: string },
): Violation | null {
  const { minContributionCents, maxContributionCents, currency } = company;
  if (cents > 0 && cents >= minContributionCents && cents <= maxContributionCents) return null;
  return {
    code: 'pool_amount_out_of_range',
    params: {
      min: { cents: minContributionCents, currency },
      max: { cents: maxContributionCents, currency },
    },
  };
}

export function validatePoolDeadline(deadline: string, today: string): Violation | null {
  return deadline < today ? { code: 'pool_deadline_in_past' } : null;
}

export function validatePaymentInstructions(text: string, hasProvider: boolean): Violation | null {
  if (!hasProvider && text.trim() === '') return { code: 'pool_instructions_required' };
  return validateLength(text, limits.noteLength);
}

export function validatePoolRecipient(pool: {
  ownerId: string;
  recipientId: string | null;
  hidden: boolean;
}): Violation | null {
  const isForColleague = pool.recipientId !== null && pool.recipientId !== pool.ownerId;
  return pool.hidden && !isForColleague ? { code: 'pool_recipient_required' } : null;
}
