import type {
  ExpenseReport,
  ExpenseReportChanges,
  ExpenseReportSummary,
  NewExpenseReport,
  QueuedExpenseReport,
} from '@parvis/core/api/expenses';
import type { Topic } from '@parvis/core/api/socket';
import type { QueueName } from '@parvis/core/rules/approvals';
import type { ReportStage } from '@parvis/core/rules/expenses';
import { useQueries } from '@tanstack/react-query';
import { useSession } from '../lib/session';
import {
  getQueryKey,
  type ItemQuery,
  type ListQuery,
  useApiList,
  useApiQuery,
  useApiWriter,
} from './apiHooks';
import { useUnreportedLines } from './expenseLines';

const topics: Topic[] = ['expenses', 'approvals'];
const maxPrefetchedDrafts = 10;

export function useOwnReports(stage: ReportStage): ListQuery<ExpenseReportSummary> {
  return useApiList('GET /expense-reports', { query: { stage } }, { topics, offline: true });
}

export function useReportQueue(queue: QueueName): ListQuery<QueuedExpenseReport> {
  return useApiList('GET /expense-reports/queue', { query: { queue } }, { topics });
}

export function useReport(id: string | null): ItemQuery<ExpenseReport> {
  const isOwnDraft = useOwnReports('drafts').data?.some((draft) => draft.id === id);
  return useApiQuery('GET /expense-reports/:id', id ? { params: { id } } : null, {
    topics,
    offline: isOwnDraft,
  });
}

/** Keeps the user's drafts on the device, even if they never open them while online. */
export function useDraftPrefetch(): void {
  const { api } = useSession();
  useUnreportedLines();
  const drafts = useOwnReports('drafts').data ?? [];
  useQueries({
    queries: drafts.slice(0, maxPrefetchedDrafts).map(({ id }) => ({
      queryKey: getQueryKey('GET /expense-reports/:id', { params: { id } }),
      queryFn: () => api.call('GET /expense-reports/:id', { params: { id } }),
      meta: { topics, offline: true },
    })),
  });
}

type ReportCommands = {
  createReport: (report: NewExpenseReport) => Promise<ExpenseReport>;
  updateReport: (id: string, changes: ExpenseReportChanges) => Promise<unknown>;
  deleteReport: (id: string) => Promise<unknown>;
  submitReport: (id: string) => Promise<unknown>;
  withdrawReport: (id: string) => Promise<unknown>;
  approveReport: (id: string, version: number) => Promise<unknown>;
  rejectReport: (id: string, version: number, reason: string) => Promise<unknown>;
  reimburseReport: (id: string) => Promise<unknown>;
};

export function useReportCommands(): ReportCommands {
  const write = useApiWriter(topics);
  return {
    createReport: (body) => write('POST /expense-reports', { body }),
    updateReport: (id, body) => write('PATCH /expense-reports/:id', { params: { id }, body }),
    deleteReport: (id) => write('DELETE /expense-reports/:id', { params: { id } }),
    submitReport: (id) => write('POST /expense-reports/:id/submit', { params: { id } }),
    withdrawReport: (id) => write('POST /expense-reports/:id/withdraw', { params: { id } }),
    approveReport: (id, version) =>
      write('POST /expense-reports/:id/approve', { params: { id }, body: { version } }),
    rejectReport: (id, version, reason) =>
      write('POST /expense-reports/:id/reject', { params: { id }, body: { version, reason } }),
    reimburseReport: (id) => write('POST /expense-reports/:id/reimburse', { params: { id } }),
  };
}
