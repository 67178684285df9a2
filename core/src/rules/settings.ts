import type { Violation } from '../messages/errors';

/** A reference rate converts the expenses dated up to this many days after it. */
export const maxRateAgeDays = 35;

export function validatePositiveLimit(cents: number): Violation | null {
  return cents > 0 ? null : { code: 'amount_not_positive' };
}

/** `rate` is a decimal string, in units of the company's currency per kilometre. */
export function validateMileageRate(rate: string): Violation | null {
  return /^\d{1,6}(\.\d{1,3})?$/.test(rate) && /[1-9]/.test(rate)
    ? null
    : { code: 'settings_mileage_rate_invalid' };
}

export function validateContributionRange(minCents: number, maxCents: number): Violation | null {
  return minCents <= maxCents ? null : { code: 'settings_contribution_range' };
}

/** Converts a typed rate such as `0,529` to the decimal string that the API takes. */
export function normalizeDecimalInput(input: string): string {
  return input.replace(/\s/g, '').replace(',', '.');
}
