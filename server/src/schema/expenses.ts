import type { UnfiledReceipt } from '@parvis/core/api/unfiledReceipts';
import type {
  ExpenseCategory,
  LineConversion,
  PaymentMethod,
  ReadableField,
} from '@parvis/core/rules/expenses';
import type { CrossRate } from '@parvis/core/rules/money';
import type { Generated } from 'kysely';

/** All set on a mileage line, and all null on any other. The numbers are decimal strings. */
export type TripColumns = {
  tripOrigin: string | null;
  tripDestination: string | null;
  tripDistanceKm: string | null;
  mileageRate: string | null;
};

export type ExpenseTables = {
  unfiledReceipts: {
    id: string;
    sequence: Generated<number>;
    userId: string;
    receiptId: string;
    status: Generated<UnfiledReceipt['status']>;
  };
  approvalReminders: { approvalId: string; version: number; managerId: string | null };
  chargeReminders: { cardTransactionId: string };
  expenseReports: {
    id: string;
    title: string;
    totalCents: Generated<number>;
    reimbursableCents: Generated<number>;
    lineCount: Generated<number>;
    firstDate: Generated<string>;
    lastDate: Generated<string>;
  };
  expenseLines: LineConversion &
    TripColumns & {
      id: Generated<string>;
      sequence: Generated<number>;
      userId: string;
      reportId: string | null;
      date: string;
      merchant: string;
      merchantKey: string;
      readFields: Generated<ReadableField[]>;
      amountCents: number;
      currency: string;
      category: ExpenseCategory;
      receiptId: string | null;
      note: string;
      vatCents: number | null;
      paidWith: PaymentMethod;
      cardTransactionId: string | null;
      chargedCents: number | null;
      referenceRate: CrossRate | null;
    };
};
