import { limits } from '@parvis/core/rules/limits';
import { sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { acquireLock } from '../../platform/database/locks';
import { ApiError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { deleteApprovalDraft } from '../approvals/submissions';
import { reportSubject } from './subject';

/** One lock covers all of a user's lines and reports, so no two writes to them can deadlock. */
export function lockDrafts(context: Context, userId: string): Promise<void> {
  return acquireLock(context, `expenses:${userId}`);
}

/** Starts every write to the actor's lines and reports. */
export async function beginDraftChange(context: UserContext): Promise<void> {
  await lockDrafts(context, context.actor.id);
  publishChange(context, [context.actor.id], ['expenses']);
}

export function assertReportSize(lineCount: number): void {
  if (lineCount === 0) throw new ApiError('report_empty');
  if (lineCount > limits.reportLines)
    throw new ApiError('report_too_long', { lineCount: limits.reportLines });
}

/** Recomputes a report from its lines and returns their count. */
export async function updateReportTotals(context: Context, reportId: string): Promise<number> {
  const { rows } = await sql<{ lineCount: number }>`
    update expense_reports
    set line_count = totals.line_count, first_date = totals.first_date, last_date = totals.last_date,
      total_cents = totals.total_cents, reimbursable_cents = totals.reimbursable_cents
    from (
      select count(*) as line_count, min(date) as first_date, max(date) as last_date,
        coalesce(sum(converted_cents), 0) as total_cents,
        coalesce(sum(converted_cents) filter (where paid_with = 'own'), 0) as reimbursable_cents
      from expense_lines where report_id = ${reportId}) as totals
    where id = ${reportId} and totals.line_count > 0
    returning totals.line_count`.execute(context.db);
  return rows[0]?.lineCount ?? 0;
}

/** Recomputes a draft report from its lines, and deletes it when none is left. */
export async function refreshDraftReport(context: UserContext, reportId: string): Promise<void> {
  const lineCount = await updateReportTotals(context, reportId);
  if (lineCount === 0) return deleteApprovalDraft(context, reportSubject, reportId);
  assertReportSize(lineCount);
}
