import type { ExpenseCategory } from '@parvis/core/rules/expenses';

export type InsightTables = {
  /** A view of the lines whose report is in review, approved or reimbursed. */
  spendingLines: {
    id: string;
    sequence: number;
    userId: string;
    reportId: string;
    date: string;
    merchant: string;
    category: ExpenseCategory;
    department: string;
    convertedCents: number;
  };
  /** A view of the reports with final approval. `approvalSeconds` counts from their last submission. */
  approvedReports: { id: string; userId: string; approvedAt: string; approvalSeconds: number };
  spendingTotals: {
    month: string;
    category: ExpenseCategory;
    department: string;
    totalCents: number;
    lineCount: number;
  };
};
