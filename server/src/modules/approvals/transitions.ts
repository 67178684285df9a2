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
import type { Actor, UserContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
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
};

type ApprovalChanges = Pick<ApprovalRow, 'status'> &
  Partial<Pick<ApprovalRow, 'flags' | 'reviewerId' | 'decidedBy' | 'rejectReason' | 'submittedAt'>>;

function getActionErrorCode(actor: Actor, row: ApprovalRow, action: ApprovalAction): ErrorCode {
  const isOwner = actor.id === row.userId;
  if (action === 'pay') return 'request_not_payable';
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
  action: ApprovalAction,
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

export function listPendingReviewerIds(row: ApprovalRow, hrUserIds: string[]): string[] {
  const pendingParty = getPendingParty(row);
  if (pendingParty === 'hr') return hrUserIds.filter((id) => id !== row.userId);
  return pendingParty === 'manager' && row.activeManagerId ? [row.activeManagerId] : [];
}

async function announceTransition(
  context: UserContext,
  subject: ApprovalSubject,
  row: ApprovalRow,
): Promise<void> {
  const hrUserIds = await listHrUserIds(context);
  const recipients = listPendingReviewerIds(row, hrUserIds).map((userId) => ({
    userId,
    kind: subject.reviewNotification,
  }));
  const ownerKind = subject.ownerNotificationByStatus[row.status];
  if (ownerKind) recipients.push({ userId: row.userId, kind: ownerKind });

  const params = { ownerName: row.ownerName, actorName: context.actor.name };
  await createNotifications(
    context,
    recipients.map((recipient) => ({ ...recipient, params, targetType: subject.type, targetId: row.id })),
  );
  const audience = [row.userId, row.activeManagerId, row.reviewerId, ...hrUserIds].filter(
    (id) => id !== null,
  );
  publishChange(context, audience, ['approvals']);
}

/** Writes the new state and its history steps, then tells the people concerned. */
export async function applyTransition(
  context: UserContext,
  subject: ApprovalSubject,
  row: ApprovalRow,
  changes: ApprovalChanges,
  stepKinds: ApprovalStepKind[],
): Promise<void> {
  const { db, actor, now } = context;
  await db
    .updateTable('approvals')
    .set({ ...changes, version: row.version + 1, updatedAt: now })
    .where('id', '=', row.id)
    .execute();
  const step = {
    approvalId: row.id,
    actorId: actor.id,
    reason: changes.rejectReason ?? null,
    createdAt: now,
  };
  await db
    .insertInto('approvalSteps')
    .values(stepKinds.map((kind) => ({ ...step, kind })))
    .execute();

  if (isInReview(row.status)) await dismissNotifications(context, row.id, [subject.reviewNotification]);
  await announceTransition(context, subject, { ...row, ...changes });
}
