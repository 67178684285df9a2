import { type ApprovalFlag, hasDrafts } from '@parvis/core/rules/approvals';
import { sql } from 'kysely';
import type { UserContext } from '../../platform/context';
import { publishChange } from '../../platform/realtime/rooms';
import { type ApprovalRow, getApprovalRow } from './records';
import { applyTransition, type ApprovalChanges, type ApprovalSubject, lockForAction } from './transitions';

export async function createApprovalDraft(
  { db, actor, now }: UserContext,
  subject: ApprovalSubject,
  id: string,
): Promise<void> {
  await db
    .insertInto('approvals')
    .values({ id, subjectType: subject.type, userId: actor.id, updatedAt: now })
    .execute();
}

/** Call before changing a request's content. A rejected request becomes a draft and keeps its reason. */
export async function beginApprovalEdit(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
): Promise<void> {
  const { version } = await lockForAction(context, subject, id, 'edit');
  await context.db
    .updateTable('approvals')
    .set({ status: 'draft', version: version + 1, updatedAt: context.now })
    .where('id', '=', id)
    .execute();
  publishChange(context, [context.actor.id], ['approvals']);
}

/** Also deletes the subject's row, through its foreign key. */
export async function deleteApprovalDraft(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
): Promise<void> {
  await lockForAction(context, subject, id, 'delete');
  await context.db.deleteFrom('approvals').where('id', '=', id).execute();
  publishChange(context, [context.actor.id], ['approvals']);
}

/**
 * Finds the actor's changes to their own salary or manager. A change stays flagged until a request
 * submitted after it is approved, so a throwaway request cannot clear the flag.
 */
async function listSelfChangeFlags({ db, actor }: UserContext): Promise<ApprovalFlag[]> {
  const { rows } = await sql<{ flag: ApprovalFlag }>`
    select distinct 'own_' || action as flag from audit_entries as entry
    where user_id = ${actor.id} and actor_id = user_id and action in ('manager_changed', 'salary_changed')
      and not exists (
        select from approvals
        where user_id = entry.user_id and submitted_at >= entry.created_at
          and 'own_' || entry.action = any(flags) and status in ('approved', 'reimbursed', 'paid'))`.execute(
    db,
  );
  return rows.map(({ flag }) => flag);
}

/** `row` comes from `lockForAction`, so the area can validate its content under the lock. */
export async function submitApproval(
  context: UserContext,
  subject: ApprovalSubject,
  row: ApprovalRow,
): Promise<void> {
  const changes = {
    status: 'submitted',
    submittedAt: context.now.toISOString(),
    flags: await listSelfChangeFlags(context),
    reviewerId: null,
    decidedBy: null,
    rejectReason: null,
  } as const;
  await applyTransition(context, subject, [row], changes, ['submitted']);
}

/** For a subject without drafts: the draft row exists only inside this transaction. */
export async function createSubmittedApproval(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
): Promise<void> {
  await createApprovalDraft(context, subject, id);
  await submitApproval(context, subject, await getApprovalRow(context, subject.type, id));
}

export async function withdrawApproval(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
): Promise<void> {
  const row = await lockForAction(context, subject, id, 'withdraw');
  const changes: ApprovalChanges = hasDrafts(subject.type)
    ? { status: 'draft', submittedAt: null }
    : { status: 'withdrawn' };
  await applyTransition(context, subject, [row], changes, ['withdrawn']);
}
