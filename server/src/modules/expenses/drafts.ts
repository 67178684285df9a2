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
  const totals = await context.db
    .selectFrom('expenseLines')
    .select((eb) => [
      eb.fn.countAll<number>().as('lineCount'),
      eb.fn.min('date').as('firstDate'),
      eb.fn.max('date').as('lastDate'),
      sql<number>`coalesce(sum(converted_cents), 0)::bigint`.as('totalCents'),
      sql<number>`coalesce(sum(converted_cents) filter (where paid_with = 'own'), 0)::bigint`.as(
        'reimbursableCents',
      ),
    ])
    .where('reportId', '=', reportId)
    .executeTakeFirstOrThrow();
  if (totals.lineCount > 0)
    await context.db.updateTable('expenseReports').set(totals).where('id', '=', reportId).execute();
  return totals.lineCount;
}

/** Recomputes a draft report from its lines, and deletes it when none is left. */
export async function refreshDraftReport(context: UserContext, reportId: string): Promise<void> {
  const lineCount = await updateReportTotals(context, reportId);
  if (lineCount === 0) return deleteApprovalDraft(context, reportSubject, reportId);
  assertReportSize(lineCount);
}
