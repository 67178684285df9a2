import type { Violation } from '../messages/errors';
import { addDays } from './dates';

export const benefitKinds = [
  'agreement',
  'meal_voucher',
  'gift_voucher',
  'bonus',
  'subsidy',
  'partner_deal',
] as const;
export type BenefitKind = (typeof benefitKinds)[number];

export const grantAudiences = ['person', 'department', 'company'] as const;
export type GrantAudience = (typeof grantAudiences)[number];

export type BenefitValidity = 'valid' | 'expiring' | 'expired';

const expiryWarningDays = 30;

/** `validUntil` is the last valid day. The app computes this itself, so it stays correct offline. */
export function getBenefitValidity(validUntil: string | null, today: string): BenefitValidity {
  if (validUntil === null || validUntil > addDays(today, expiryWarningDays)) return 'valid';
  return validUntil < today ? 'expired' : 'expiring';
}

export function validateBenefitBalance(kind: BenefitKind, balanceCents: number | null): Violation | null {
  return kind === 'meal_voucher' && balanceCents === null ? { code: 'benefit_balance_required' } : null;
}

export function validateGrantValidity(validUntil: string | null, today: string): Violation | null {
  return getBenefitValidity(validUntil, today) === 'expired' ? { code: 'benefit_already_expired' } : null;
}
