import type { Violation } from '../messages/errors';
import { addDays } from './dates';
import { sumCents } from './money';

export const payoutItemKinds = [
  'expense_report',
  'advance',
  'loan',
  'advance_instalment',
  'loan_instalment',
] as const;
export type PayoutItemKind = (typeof payoutItemKinds)[number];

/** `none` closes a report with nothing to repay. `manual` is left to HR, and never enters a run. */
export const payoutMethods = ['transfer', 'payroll', 'deduction', 'none', 'manual'] as const;
export type PayoutMethod = (typeof payoutMethods)[number];

/** In order of urgency. `bank_details_outdated` means that they changed after the run was created. */
export const payeeFlags = [
  'bank_details_outdated',
  'bank_details_changed',
  'matches_card_charge',
  'left_company',
  'deduction_over_salary',
  'no_bank_details',
  'bank_outside_eea',
] as const;
export type PayeeFlag = (typeof payeeFlags)[number];

export const payoutRunStatuses = ['open', 'confirmed', 'cancelled'] as const;
export type PayoutRunStatus = (typeof payoutRunStatuses)[number];

export const payoutRunActions = ['download', 'confirm', 'cancel'] as const;
export type PayoutRunAction = (typeof payoutRunActions)[number];

export const maxExcludedItems = 5000;
const maxExecutionDays = 90;
// The SEPA limit for one transfer, applied to the whole file.
const maxTransferCents = 999_999_999_99;

export type PayoutTotals = { transferCents: number; payrollCents: number; deductionCents: number };

type RoutedAmount = { method: PayoutMethod; amountCents: number };

export function isInstalment(kind: PayoutItemKind): boolean {
  return kind === 'advance_instalment' || kind === 'loan_instalment';
}

/** Someone who has left has no pay to deduct from, so a run neither lends to them nor records a repayment. */
export function getPayoutMethod(
  { kind, amountCents }: { kind: PayoutItemKind; amountCents: number },
  payee: { active: boolean; canReceiveTransfer: boolean },
): PayoutMethod {
  if (kind === 'expense_report') {
    if (amountCents === 0) return 'none';
    return payee.canReceiveTransfer ? 'transfer' : 'payroll';
  }
  if (!payee.active) return 'manual';
  if (isInstalment(kind)) return 'deduction';
  return payee.canReceiveTransfer ? 'transfer' : 'manual';
}

export function sumAmounts(items: { amountCents: number }[]): number {
  return sumCents(items.map(({ amountCents }) => amountCents));
}

export function calculatePayoutTotals(items: RoutedAmount[]): PayoutTotals {
  return {
    transferCents: sumAmounts(items.filter(({ method }) => method === 'transfer')),
    payrollCents: sumAmounts(items.filter(({ method }) => method === 'payroll')),
    deductionCents: sumAmounts(items.filter(({ method }) => method === 'deduction')),
  };
}

export function hasPayrollAmounts({ payrollCents, deductionCents }: PayoutTotals): boolean {
  return payrollCents > 0 || deductionCents > 0;
}

export function validateExecutionDate(date: string, today: string): Violation | null {
  const isValid = date >= today && date <= addDays(today, maxExecutionDays);
  return isValid ? null : { code: 'payout_date_invalid', params: { dayCount: maxExecutionDays } };
}

export function validateTransferTotal(transferCents: number, hasCompanyIban: boolean): Violation | null {
  if (transferCents > 0 && !hasCompanyIban) return { code: 'payout_company_iban_required' };
  if (transferCents <= maxTransferCents) return null;
  return { code: 'payout_over_limit', params: { limit: { cents: maxTransferCents, currency: 'EUR' } } };
}

/** The previous month and the current one, as `YYYY-MM`, unless that month or a later one is closed. */
export function listClosableMonths(today: string, lastClosedMonth: string | null): string[] {
  const currentMonth = today.slice(0, 7);
  const previousMonth = addDays(`${currentMonth}-01`, -1).slice(0, 7);
  return [previousMonth, currentMonth].filter((month) => lastClosedMonth === null || month > lastClosedMonth);
}

/** The current month, or the next one once the current month is closed. */
export function getNextPayMonth(today: string, lastClosedMonth: string | null): string {
  const nextMonth = addDays(`${today.slice(0, 7)}-01`, 31).slice(0, 7);
  return listClosableMonths(today, lastClosedMonth).at(-1) ?? nextMonth;
}

/** Guards each action on the server and selects the buttons that the app shows. */
export function listPayoutRunActions(status: PayoutRunStatus): PayoutRunAction[] {
  if (status === 'open') return ['download', 'confirm', 'cancel'];
  return status === 'confirmed' ? ['download'] : [];
}

/** Whether the bank or payroll may have acted on the run, so that cancelling it could pay its items twice. */
export function mayBeExecuted(run: {
  bankFileDownloadedAt: string | null;
  payrollSheetDownloadedAt: string | null;
}): boolean {
  return run.bankFileDownloadedAt !== null || run.payrollSheetDownloadedAt !== null;
}
