import type { PayoutItem } from '@parvis/core/api/payouts';
import type { entryTypeNames, paymentSourceNames } from '@parvis/core/messages/payoutFiles';
import type { SpreadsheetFormat } from '@parvis/core/rules/imports';
import type { AccountNumbers, JournalAccount } from '@parvis/core/rules/journal';
import type { Language } from '@parvis/core/rules/language';

/** `amountCents` is positive for a debit and negative for a credit. */
export type Posting = { account: JournalAccount; amountCents: number };

/** Its `postings` sum to zero. */
export type JournalEntry = {
  type: keyof typeof entryTypeNames;
  date: string;
  /** The id of the report, loan, advance or card transaction. */
  documentId: string;
  name: string;
  employeeNumber: string | null;
  description: string | null;
  purchase?: {
    source: keyof typeof paymentSourceNames;
    amountCents: number;
    currency: string;
    rate: string | null;
  };
  postings: Posting[];
};

export type SnapshotPayee = {
  name: string;
  email: string;
  employeeNumber: string | null;
  active: boolean;
  iban: string | null;
  holderName: string | null;
  items: PayoutItem[];
};

/** The only input of a run's files, stored when the run is created. */
export type RunSnapshot = {
  id: string;
  number: number;
  createdAt: string;
  executionDate: string;
  payMonth: string | null;
  language: Language;
  currency: string;
  companyName: string;
  companyIban: string | null;
  accountNumbers: AccountNumbers;
  payees: SnapshotPayee[];
  /** Expenses, card corrections and card refunds. The entries of the payments follow from `payees`. */
  expenseEntries: JournalEntry[];
};

export type RunFileKey =
  { kind: 'sepa'; format: 'xml' } | { kind: 'payroll' | 'journal'; format: SpreadsheetFormat };
