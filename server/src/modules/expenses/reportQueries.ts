import type { ExpenseReport, ExpenseReportSummary, QueuedExpenseReport } from '@parvis/core/api/expenses';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { defaultReportTitle } from '@parvis/core/messages/expenses';
import { formatMessage } from '@parvis/core/messages/format';
import type { ApprovalStatus, QueueName } from '@parvis/core/rules/approvals';
import { formatPlainDateRange } from '@parvis/core/rules/dates';
import type { ReportStage } from '@parvis/core/rules/expenses';
import type { Language } from '@parvis/core/rules/language';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Actor, Context, UserContext } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import type { Tables } from '../../schema/tables';
import { getQueueCondition, getQueueOrder, lastChangedFirst } from '../approvals/queues';
import {
  type ApprovalQuery,
  type ApprovalRow,
  assertApprovalVisible,
  historyColumn,
  selectApprovals,
  toApproval,
} from '../approvals/records';
import { getLineDigests, listReportLineRows, toLine } from './lineQueries';

type ReportRow = ApprovalRow & Selectable<Tables['expenseReports']>;

const statusesByStage: Record<ReportStage, ApprovalStatus[]> = {
  drafts: ['draft', 'rejected'],
  in_progress: ['submitted', 'manager_approved', 'approved'],
  closed: ['reimbursed'],
};

function selectReports(context: Context): ApprovalQuery<'expenseReports', ReportRow> {
  return selectApprovals(context, 'expense_report')
    .innerJoin('expenseReports', 'expenseReports.id', 'approvals.id')
    .select(['title', 'totalCents', 'reimbursableCents', 'lineCount', 'firstDate', 'lastDate']);
}

export function getReportTitle(
  report: Pick<ReportRow, 'title' | 'firstDate' | 'lastDate'>,
  language: Language,
): string {
  if (report.title) return report.title;
  return formatMessage(defaultReportTitle, language, {
    dates: formatPlainDateRange(report.firstDate, report.lastDate, language),
  });
}

function toReportSummary({ actor, company, language }: UserContext, row: ReportRow): ExpenseReportSummary {
  const { totalCents, reimbursableCents, lineCount } = row;
  const title = getReportTitle(row, language);
  return {
    title,
    currency: company.currency,
    totalCents,
    reimbursableCents,
    lineCount,
    ...toApproval(actor, row),
  };
}

export async function getReport(context: UserContext, id: string): Promise<ExpenseReport> {
  const row = await selectReports(context)
    .select(historyColumn)
    .where('approvals.id', '=', id)
    .executeTakeFirst();
  assertApprovalVisible(context.actor, row);
  const lineRows = await listReportLineRows(context, id);
  return {
    ...toReportSummary(context, row),
    lines: lineRows.map((lineRow) => toLine(context.actor, lineRow)),
    history: row.history,
  };
}

export function getOwnStageCondition(actor: Actor, stage: ReportStage | undefined): RawBuilder<boolean> {
  const isOwn = sql<boolean>`approvals.user_id = ${actor.id}`;
  return stage ? sql`${isOwn} and ${isOneOfLiterals('approvals.status', statusesByStage[stage])}` : isOwn;
}

export async function listOwnReports(
  context: UserContext,
  { stage, ...pageQuery }: PageQuery & { stage?: ReportStage },
): Promise<Page<ExpenseReportSummary>> {
  const query = selectReports(context).where(getOwnStageCondition(context.actor, stage));
  return mapPage(await fetchPage(query, pageQuery, lastChangedFirst), (row) => toReportSummary(context, row));
}

export async function listQueuedReports(
  context: UserContext,
  { queue, ...pageQuery }: PageQuery & { queue: QueueName },
): Promise<Page<QueuedExpenseReport>> {
  const query = selectReports(context).where(getQueueCondition(context.actor, queue));
  const page = await fetchPage(query, pageQuery, getQueueOrder(queue));
  const digestByReportId = await getLineDigests(
    context,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (row) => ({
    lineFlags: digestByReportId.get(row.id)?.flags ?? [],
    receiptUrls: digestByReportId.get(row.id)?.receiptUrls ?? [],
    ...toReportSummary(context, row),
  }));
}
