import type { ExpenseCategory, LineConversion, PaymentMethod } from '@parvis/core/rules/expenses';
import type { CrossRate } from '@parvis/core/rules/money';
import type { Generated } from 'kysely';

export type ExpenseTables = {
  expenseReports: {
    id: string;
    title: string;
    totalCents: Generated<number>;
    reimbursableCents: Generated<number>;
    lineCount: Generated<number>;
    firstDate: Generated<string>;
    lastDate: Generated<string>;
  };
  expenseLines: LineConversion & {
    id: Generated<string>;
    sequence: Generated<number>;
    userId: string;
    reportId: string | null;
    date: string;
    merchant: string;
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
