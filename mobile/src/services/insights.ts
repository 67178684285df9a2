import type { ApprovedReport, Insights, SpendingLine, UnlinkedCharge } from '@parvis/core/api/insights';
import type { ExpenseCategory } from '@parvis/core/rules/expenses';
import type { ApprovalSpeed, Period } from '@parvis/core/rules/insights';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery } from './apiHooks';

export type SpendingFilter = { category?: ExpenseCategory; department?: string };

export function useInsights(period: Period): ItemQuery<Insights> {
  return useApiQuery('GET /insights', { query: period }, { topics: ['approvals', 'cards'] });
}

export function useSpendingLines(query: Period & SpendingFilter): ListQuery<SpendingLine> {
  return useApiList('GET /insights/expense-lines', { query }, { topics: ['approvals'] });
}

export function useApprovedReports(query: Period & { speed?: ApprovalSpeed }): ListQuery<ApprovedReport> {
  return useApiList('GET /insights/approved-reports', { query }, { topics: ['approvals'] });
}

export function useUnlinkedCharges(period: Period): ListQuery<UnlinkedCharge> {
  return useApiList('GET /insights/unlinked-charges', { query: period }, { topics: ['approvals', 'cards'] });
}
