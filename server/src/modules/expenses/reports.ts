import { randomUUID } from 'node:crypto';
import type { ExpenseReportChanges, NewExpenseReport } from '@parvis/core/api/expenses';
import { validateLineSubmission } from '@parvis/core/rules/expenses';
import type { UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid, createNotFoundError } from '../../platform/errors';
import { rejectRequest } from '../approvals/decisions';
import { getApprovalRow } from '../approvals/records';
import {
  beginApprovalEdit,
  createApprovalDraft,
  deleteApprovalDraft,
  submitApproval,
  withdrawApproval,
} from '../approvals/submissions';
import { lockForAction } from '../approvals/transitions';
import { syncReportLines } from './cardLines';
import { assertReportSize, beginDraftChange, lockDrafts, refreshDraftReport } from './drafts';
import { listLineFlags, listReportLineRows } from './lineQueries';
import { toTrip } from './mileage';
import { reportSubject } from './subject';

async function detachLines({ db }: UserContext, reportId: string): Promise<void> {
  await db.updateTable('expenseLines').set({ reportId: null }).where('reportId', '=', reportId).execute();
}

async function attachLines(
  context: UserContext,
  reportId: string,
  requestedLineIds: string[],
): Promise<void> {
  const { db, actor } = context;
  const lineIds = [...new Set(requestedLineIds)];
  assertReportSize(lineIds.length);

  const lines = await db
    .selectFrom('expenseLines')
    .select(['id', 'userId', 'reportId'])
    .where(isAnyOf('id', lineIds))
    .execute();
  if (lines.filter(({ userId }) => userId === actor.id).length < lineIds.length) throw createNotFoundError();
  const reportedLineIds = lines.filter((line) => line.reportId).map(({ id }) => id);
  if (reportedLineIds.length > 0) throw new ApiError('line_in_other_report', {}, { ids: reportedLineIds });

  await db.updateTable('expenseLines').set({ reportId }).where(isAnyOf('id', lineIds)).execute();
  await refreshDraftReport(context, reportId);
}

/** Returns the report's id. */
export async function createReport(
  context: UserContext,
  { id = randomUUID(), title = '', lineIds }: NewExpenseReport,
): Promise<string> {
  await beginDraftChange(context);
  if (await isRepeatedCreate(context, 'approvals', 'userId', id)) return id;
  await createApprovalDraft(context, reportSubject, id);
  await context.db.insertInto('expenseReports').values({ id, title }).execute();
  await attachLines(context, id, lineIds);
  return id;
}

export async function updateReport(
  context: UserContext,
  id: string,
  { title, lineIds }: ExpenseReportChanges,
): Promise<void> {
  await beginDraftChange(context);
  await beginApprovalEdit(context, reportSubject, id);
  if (title !== undefined)
    await context.db.updateTable('expenseReports').set({ title }).where('id', '=', id).execute();
  if (lineIds) {
    await detachLines(context, id);
    await attachLines(context, id, lineIds);
  }
}

export async function deleteReport(context: UserContext, id: string): Promise<void> {
  await beginDraftChange(context);
  await lockForAction(context, reportSubject, id, 'delete');
  await detachLines(context, id);
  await deleteApprovalDraft(context, reportSubject, id);
}

/** Throws the first violation, with the ids of all the lines that share it. */
async function assertLinesSubmittable(context: UserContext, reportId: string): Promise<void> {
  const lines = await listReportLineRows(context, reportId);
  const failures = lines.flatMap((line) => {
    const { id, convertedCents, receiptId } = line;
    const violation = validateLineSubmission(
      { convertedCents, hasReceipt: receiptId !== null, flags: listLineFlags(line), trip: toTrip(line) },
      context.company,
    );
    return violation ? [{ id, violation }] : [];
  });
  const firstViolation = failures[0]?.violation ?? null;
  const ids = failures.filter(({ violation }) => violation.code === firstViolation?.code).map(({ id }) => id);
  assertValid(firstViolation, { ids });
}

export async function submitReport(context: UserContext, id: string): Promise<void> {
  await beginDraftChange(context);
  const approval = await lockForAction(context, reportSubject, id, 'submit');
  await assertLinesSubmittable(context, id);
  await submitApproval(context, reportSubject, approval);
}

export async function withdrawReport(context: UserContext, id: string): Promise<void> {
  await beginDraftChange(context);
  await withdrawApproval(context, reportSubject, id);
  await syncReportLines(context, id);
}

export async function rejectReport(
  context: UserContext,
  id: string,
  rejection: { version: number; reason: string },
): Promise<void> {
  const { userId } = await getApprovalRow(context, reportSubject.type, id);
  await lockDrafts(context, userId);
  await rejectRequest(context, reportSubject, id, rejection);
  await syncReportLines(context, id);
}

/** Returns the id of the report that wraps the line. */
export async function submitLine(context: UserContext, lineId: string): Promise<string> {
  const reportId = await createReport(context, { lineIds: [lineId] });
  await submitReport(context, reportId);
  return reportId;
}
