import type { Violation } from '../messages/errors';
import type { Role } from './people';

export const advanceTypes = ['advance', 'loan'] as const;
export type AdvanceType = (typeof advanceTypes)[number];

export const instalmentActions = ['repay', 'defer'] as const;
export type InstalmentAction = (typeof instalmentActions)[number];

export const maxLoanMonths = 24;

export type BorrowingLimits = {
  currency: string;
  /** `null` when no salary is set. It reveals the salary, so only its owner may receive it. */
  advanceLimitCents: number | null;
  loanCeilingCents: number;
};

export type AdvanceTerms = { type: AdvanceType; amountCents: number; months: number };

/** `dueMonth` has the form `YYYY-MM`. */
export type PlannedInstalment = { dueMonth: string; amountCents: number };

export function calculateAdvanceLimit(salaryCents: number | null, unrecoveredCents: number): number | null {
  return salaryCents === null ? null : Math.max(Math.floor(salaryCents / 2) - unrecoveredCents, 0);
}

export function validateAdvanceMonths(type: AdvanceType, months: number): Violation | null {
  if (type === 'advance') return months === 1 ? null : { code: 'advance_months_invalid' };
  const isValid = Number.isInteger(months) && months >= 1 && months <= maxLoanMonths;
  return isValid ? null : { code: 'loan_months_invalid', params: { maxLoanMonths } };
}

/** The violation names the limit, so it must not be shown to a reviewer. */
export function validateAdvanceAmount(
  { type, amountCents, months }: AdvanceTerms,
  limits: BorrowingLimits,
): Violation | null {
  const limitCents = type === 'advance' ? limits.advanceLimitCents : limits.loanCeilingCents;
  if (limitCents === null) return { code: 'advance_salary_not_set' };
  if (amountCents <= 0) return { code: 'amount_not_positive' };
  if (amountCents > limitCents)
    return {
      code: `${type}_over_limit`,
      params: { limit: { cents: limitCents, currency: limits.currency } },
    };
  return amountCents < months ? { code: 'loan_amount_too_small' } : null;
}

/** `month` and the result have the form `YYYY-MM`. */
function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/**
 * An advance is due in the month of `payoutDate`; a loan starts the month after.
 * Instalments are rounded down, and the last one takes the remainder.
 */
export function planInstalments(
  { type, amountCents, months }: AdvanceTerms,
  payoutDate: string,
): PlannedInstalment[] {
  const firstMonth = addMonths(payoutDate.slice(0, 7), type === 'advance' ? 0 : 1);
  const remainderCents = amountCents % months;
  const regularCents = (amountCents - remainderCents) / months;
  return Array.from({ length: months }, (_value, index) => ({
    dueMonth: addMonths(firstMonth, index),
    amountCents: index === months - 1 ? regularCents + remainderCents : regularCents,
  }));
}

/** A deferred instalment moves past the end of its schedule, and never to a month that is already due. */
export function getDeferredMonth(lastDueMonth: string, today: string): string {
  const currentMonth = today.slice(0, 7);
  return addMonths(lastDueMonth > currentMonth ? lastDueMonth : currentMonth, 1);
}

type InstalmentState = {
  userId: string;
  hasOtherHr: boolean;
  recoveredAt: string | null;
  payoutRunId: string | null;
};

/** An HR manager may act on their own debt only when no other HR manager could. */
export function listInstalmentActions(
  instalment: InstalmentState,
  viewer: { id: string; role: Role },
): InstalmentAction[] {
  if (viewer.role !== 'hr' || instalment.recoveredAt !== null || instalment.payoutRunId) return [];
  return viewer.id === instalment.userId && instalment.hasOtherHr ? [] : ['repay', 'defer'];
}
