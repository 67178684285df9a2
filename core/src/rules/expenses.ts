import type { Violation } from '../messages/errors';
import type { ApprovalFlag } from './approvals';
import { addDays, millisecondsPerDay } from './dates';
import type { CompanyLimits } from './limits';
import type { Trip } from './mileage';
import { calculateDisplayRate, convertCents, type CrossRate, formatDecimal } from './money';

export const expenseCategories = ['travel', 'meal', 'lodging', 'fuel', 'other'] as const;
export type ExpenseCategory = (typeof expenseCategories)[number];

export const defaultCategory: ExpenseCategory = 'other';

/** The fields of a line that can be read from its receipt. */
export const readableFields = ['merchant', 'amountCents', 'currency', 'date', 'vatCents'] as const;
export type ReadableField = (typeof readableFields)[number];

export const paymentMethods = ['own', 'card'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const rateSources = ['card', 'charged', 'reference'] as const;
export type RateSource = (typeof rateSources)[number];

export const lineFlags = [
  'duplicate_receipt',
  'duplicate_expense',
  'unusual_rate',
  'unverified_rate',
  'matches_card_charge',
  'charge_differs',
  'charge_reversed',
] as const;
export type LineFlag = (typeof lineFlags)[number];

export const reportStages = ['drafts', 'in_progress', 'closed'] as const;
export type ReportStage = (typeof reportStages)[number];

export const maxRateDeviationPercent = 5;

type ExpensePolicy = CompanyLimits & { currency: string };

type LineAmounts = {
  amountCents: number;
  currency: string;
  /** What the employee was charged, in the company's currency. */
  chargedCents: number | null;
  referenceRate: CrossRate | null;
  /** When set, `chargedCents` is what the card was billed. */
  cardTransactionId?: string | null;
};

export type LineConversion = {
  /** `null` when a foreign line has neither a charged amount nor a reference rate. */
  convertedCents: number | null;
  /** Units of the line's currency per unit of the company's currency. */
  rate: string | null;
  rateSource: RateSource | null;
  rateFlag: LineFlag | null;
};

function getRateFlag(chargedCents: number, referenceCents: number | null): LineFlag | null {
  if (referenceCents === null) return 'unverified_rate';
  const isUnusual = Math.abs(chargedCents - referenceCents) * 100 > referenceCents * maxRateDeviationPercent;
  return isUnusual ? 'unusual_rate' : null;
}

export function convertLine(line: LineAmounts, companyCurrency: string): LineConversion {
  const { amountCents, currency, chargedCents, referenceRate } = line;
  const noRate = { rate: null, rateSource: null, rateFlag: null };
  if (currency === companyCurrency) return { convertedCents: amountCents, ...noRate };

  const pair = { from: currency, to: companyCurrency };
  const referenceCents = referenceRate && convertCents(amountCents, pair, referenceRate);
  if (chargedCents) {
    return {
      convertedCents: chargedCents,
      rate: calculateDisplayRate(
        formatDecimal(amountCents, currency),
        formatDecimal(chargedCents, companyCurrency),
      ),
      rateSource: line.cardTransactionId ? 'card' : 'charged',
      rateFlag: line.cardTransactionId ? null : getRateFlag(chargedCents, referenceCents),
    };
  }
  if (!referenceRate) return { convertedCents: null, ...noRate };
  const rate = calculateDisplayRate(referenceRate.fromPerEuro, referenceRate.toPerEuro);
  return { convertedCents: referenceCents, rate, rateSource: 'reference', rateFlag: null };
}

export function validateExpenseDate(date: string, today: string): Violation | null {
  return date > addDays(today, 1) ? { code: 'expense_date_in_future' } : null;
}

export function validatePositiveAmount(cents: number): Violation | null {
  return cents > 0 ? null : { code: 'amount_not_positive' };
}

export function validateLineLimit(convertedCents: number | null, policy: ExpensePolicy): Violation | null {
  if (convertedCents === null || convertedCents <= policy.maxLineCents) return null;
  return {
    code: 'line_over_limit',
    params: { limit: { cents: policy.maxLineCents, currency: policy.currency } },
  };
}

export function validateVat(vatCents: number | null, amountCents: number): Violation | null {
  return vatCents !== null && vatCents >= amountCents ? { code: 'vat_too_high' } : null;
}

export type Purchase = { date: string; amountCents: number; currency: string };

/** A bank books a purchase a few days after the date on its receipt. */
export const maxChargeDayDistance = 5;

/** Returns the charge with the line's amount and currency whose date is closest, if it is close enough. */
export function findExactCharge<Charge extends Purchase>(
  line: Purchase,
  charges: Charge[],
): Charge | undefined {
  function getDayDistance({ date }: Charge): number {
    return Math.abs(Date.parse(date) - Date.parse(line.date)) / millisecondsPerDay;
  }

  return charges
    .filter(({ amountCents, currency }) => amountCents === line.amountCents && currency === line.currency)
    .filter((charge) => getDayDistance(charge) <= maxChargeDayDistance)
    .sort((first, second) => getDayDistance(first) - getDayDistance(second))[0];
}

/** A flagged report is approved only on its own, never in a batch. */
export function isFlaggedReport(report: { flags: ApprovalFlag[]; lineFlags: LineFlag[] }): boolean {
  return report.flags.length > 0 || report.lineFlags.length > 0;
}

/** The `trip` of a mileage line stands as its receipt. */
type SubmittedLine = {
  convertedCents: number | null;
  hasReceipt: boolean;
  flags?: LineFlag[];
  trip?: Trip | null;
};

export function validateLineSubmission(line: SubmittedLine, policy: ExpensePolicy): Violation | null {
  if (line.flags?.includes('charge_reversed')) return { code: 'line_charge_reversed' };
  if (line.convertedCents === null)
    return { code: 'charged_amount_required', params: { currency: policy.currency } };
  if (!line.hasReceipt && !line.trip && line.convertedCents > policy.receiptThresholdCents)
    return { code: 'receipt_required' };
  return validateLineLimit(line.convertedCents, policy);
}
