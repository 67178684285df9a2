import type { ErrorCode } from '@parvis/core/messages/errors';
import type { NotificationKind } from '@parvis/core/messages/notifications';
import {
  type ApprovalAction,
  type ApprovalStatus,
  type ApprovalStepKind,
  type ApprovalSubjectType,
  getPendingParty,
  isInReview,
  listApprovalActions,
} from '@parvis/core/rules/approvals';
import { sql } from 'kysely';
import type { Actor, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { ApiError, createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { createNotifications, dismissNotifications } from '../notifications/delivery';
import { listHrUserIds } from '../people/directory';
import { type ApprovalRow, assertApprovalVisible, selectApprovals } from './records';

/** What an area declares to put its records through approval. */
export type ApprovalSubject = {
  type: ApprovalSubjectType;
  paidStatus: ApprovalStatus;
  reviewNotification: NotificationKind;
  ownerNotificationByStatus: Partial<Record<ApprovalStatus, NotificationKind>>;
  /** Runs under the request's lock before its final approval, and throws to refuse it. */
  assertApprovable?: (context: UserContext, row: ApprovalRow) => Promise<void>;
  /** Runs in the transaction that marks the requests paid. */
  afterPayment?: (context: UserContext, ids: string[]) => Promise<void>;
};

export type ApprovalChanges = Pick<ApprovalRow, 'status'> &
  Partial<Pick<ApprovalRow, 'flags' | 'reviewerId' | 'decidedBy' | 'rejectReason' | 'submittedAt'>>;

type SingleAction = Exclude<ApprovalAction, 'pay'>;

function getActionErrorCode(actor: Actor, row: ApprovalRow, action: SingleAction): ErrorCode {
  const isOwner = actor.id === row.userId;
  if (action === 'approve' || action === 'reject') {
    if (isOwner) return 'own_request';
    return isInReview(row.status) ? 'forbidden' : 'request_not_in_review';
  }
  if (!isOwner) return 'forbidden';
  return action === 'withdraw' ? 'request_not_withdrawable' : 'request_locked';
}

/** Locks the request and checks that the actor may take `action`, on `expectedVersion` if one is given. */
export async function lockForAction(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
  action: SingleAction,
  expectedVersion?: number,
): Promise<ApprovalRow> {
  const { actor } = context;
  const row = await selectApprovals(context, subject.type)
    .where('approvals.id', '=', id)
    .forNoKeyUpdate('approvals')
    .executeTakeFirst();
  assertApprovalVisible(actor, row);
  if (expectedVersion !== undefined && expectedVersion !== row.version) throw new ApiError('stale_version');
  if (!listApprovalActions(row, actor).includes(action))
    throw new ApiError(getActionErrorCode(actor, row, action));
  return row;
}

/** Locks the requests, and throws with the ids of those that the actor cannot pay. */
export async function lockForPayment(
  context: UserContext,
  subject: ApprovalSubject,
  ids: string[],
): Promise<ApprovalRow[]> {
  const { actor } = context;
  // A fixed lock order prevents a deadlock between overlapping batches.
  const rows = await selectApprovals(context, subject.type)
    .where(isAnyOf('approvals.id', ids))
    .orderBy('approvals.id')
    .forNoKeyUpdate('approvals')
    .execute();
  if (rows.length < new Set(ids).size) throw createNotFoundError();
  for (const row of rows) assertApprovalVisible(actor, row);
  const unpayableRows = rows.filter((row) => !listApprovalActions(row, actor).includes('pay'));
  if (unpayableRows.length === 0) return rows;
  const code = unpayableRows.every((row) => row.payoutRunId) ? 'payout_item_reserved' : 'request_not_payable';
  throw new ApiError(code, {}, { ids: unpayableRows.map(({ id }) => id) });
}

export function listPendingReviewerIds(row: ApprovalRow, hrUserIds: string[]): string[] {
  const pendingParty = getPendingParty(row);
  if (pendingParty === 'hr') return hrUserIds.filter((id) => id !== row.userId);
  return pendingParty === 'manager' && row.activeManagerId ? [row.activeManagerId] : [];
}

async function announceTransition(
  context: UserContext,
  subject: ApprovalSubject,
  rows: ApprovalRow[],
): Promise<void> {
  const hrUserIds = await listHrUserIds(context);
  const notifications = rows.flatMap((row) => {
    const recipients = listPendingReviewerIds(row, hrUserIds).map((userId) => ({
      userId,
      kind: subject.reviewNotification,
    }));
    const ownerKind = subject.ownerNotificationByStatus[row.status];
    if (ownerKind) recipients.push({ userId: row.userId, kind: ownerKind });
    const params = { ownerName: row.ownerName, actorName: context.actor.name };
    return recipients.map((recipient) => ({
      ...recipient,
      params,
      targetType: subject.type,
      targetId: row.id,
    }));
  });
  await createNotifications(context, notifications);

  const partyIds = rows
    .flatMap((row) => [row.userId, row.activeManagerId, row.reviewerId])
    .filter((id) => id !== null);
  publishChange(context, [...partyIds, ...hrUserIds], ['approvals']);
}

/**
 * Writes the new state and its history steps for each of the locked `rows`, then tells the people
 * concerned. Paying any number of rows takes the same number of statements.
 */
export async function applyTransition(
  context: UserContext,
  subject: ApprovalSubject,
  rows: ApprovalRow[],
  changes: ApprovalChanges,
  stepKinds: ApprovalStepKind[],
): Promise<void> {
  const { db, actor, now } = context;
  const ids = rows.map(({ id }) => id);
  const update = db
    .updateTable('approvals')
    .set((eb) => ({ ...changes, version: eb('version', '+', 1), updatedAt: now }))
    .where(isAnyOf('id', ids))
    .returning('id');
  await sql`
    with updated as (${update})
    insert into approval_steps (approval_id, kind, actor_id, reason, created_at)
    select id, kind, ${actor.id}, ${changes.rejectReason ?? null}, ${now}
    from updated, unnest(array[${sql.join(stepKinds)}]) with ordinality as step (kind, position)
    order by position`.execute(db);

  for (const row of rows.filter(({ status }) => isInReview(status)))
    await dismissNotifications(context, row.id, [subject.reviewNotification]);
  await announceTransition(
    context,
    subject,
    rows.map((row) => ({ ...row, ...changes })),
  );
}
