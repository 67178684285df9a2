import type { BatchApprovalResult, ReportVersion } from '@parvis/core/api/expenses';
import { isFlaggedReport } from '@parvis/core/rules/expenses';
import type { UserContext, UserScope } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { approveRequest } from '../approvals/decisions';
import { lockForAction } from '../approvals/transitions';
import { listLineFlags, listReportLineRows } from './lineQueries';
import { reportSubject } from './subject';

async function approveUnflaggedReport(context: UserContext, { id, version }: ReportVersion): Promise<void> {
  const { flags } = await lockForAction(context, reportSubject, id, 'approve', version);
  const lineFlags = (await listReportLineRows(context, id)).flatMap(listLineFlags);
  if (isFlaggedReport({ flags, lineFlags })) throw new ApiError('report_flagged');
  await approveRequest(context, reportSubject, id, version);
}

/** Each decision has its own transaction, so a stale or flagged report does not affect the others. */
export async function approveUnflaggedReports(
  scope: UserScope,
  reports: ReportVersion[],
): Promise<BatchApprovalResult> {
  // This first transaction also fails the whole request for a caller who lacks access.
  const language = await scope.transact((context) => Promise.resolve(context.language));
  const result: BatchApprovalResult = { approvedIds: [], skipped: [] };
  for (const report of reports) {
    try {
      await scope.transact((context) => approveUnflaggedReport(context, report));
      result.approvedIds.push(report.id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      result.skipped.push({ id: report.id, ...error.toBody(language) });
    }
  }
  return result;
}
