import type { Violation } from '../messages/errors';
import { expenseCategories } from './expenses';

export const balanceSheetAccounts = [
  'vat',
  'staff',
  'card',
  'cardRefunds',
  'bank',
  'payroll',
  'advance',
  'loan',
] as const;

export const journalAccounts = [...expenseCategories, ...balanceSheetAccounts] as const;
export type JournalAccount = (typeof journalAccounts)[number];

export type AccountNumbers = Record<JournalAccount, string>;

/** From the French chart of accounts. */
export const defaultAccountNumbers: AccountNumbers = {
  travel: '625100',
  meal: '625700',
  lodging: '625600',
  fuel: '606100',
  other: '628000',
  vat: '445660',
  staff: '467000',
  card: '467100',
  cardRefunds: '471000',
  bank: '512000',
  payroll: '421000',
  advance: '425000',
  loan: '274300',
};

export function validateAccountNumber(text: string): Violation | null {
  return /^[A-Za-z0-9][\w ./-]{0,19}$/.test(text.trim()) ? null : { code: 'payout_account_invalid' };
}
