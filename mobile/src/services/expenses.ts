import type {
  BatchApprovalResult,
  ExpenseReport,
  ExpenseReportChanges,
  ExpenseReportSummary,
  NewExpenseReport,
  QueuedExpenseReport,
  ReportVersion,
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
import { useUnfiledReceipts } from './receiptFiling';

const topics: Topic[] = ['expenses', 'approvals'];
const maxPrefetchedDrafts = 10;
const queuePageSize = 50;

export function useOwnReports(stage: ReportStage): ListQuery<ExpenseReportSummary> {
  return useApiList('GET /expense-reports', { query: { stage } }, { topics, offline: true });
}

export function useReportQueue(queue: QueueName): ListQuery<QueuedExpenseReport> {
  return useApiList('GET /expense-reports/queue', { query: { queue, limit: queuePageSize } }, { topics });
}

/** For HR: the report that has waited longest for a manager. */
export function useLongestWaitingReport(): QueuedExpenseReport | undefined {
  return useApiQuery(
    'GET /expense-reports/queue',
    { query: { queue: 'with_managers', limit: 1 } },
    { topics },
  ).data?.items[0];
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
  useUnfiledReceipts();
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
  approveReports: (reports: ReportVersion[]) => Promise<BatchApprovalResult>;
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
    approveReports: (reports) =>
      write('POST /expense-reports/approve', {
        body: { reports: reports.map(({ id, version }) => ({ id, version })) },
      }),
    rejectReport: (id, version, reason) =>
      write('POST /expense-reports/:id/reject', { params: { id }, body: { version, reason } }),
    reimburseReport: (id) => write('POST /expense-reports/:id/reimburse', { params: { id } }),
  };
}
