import { getApproveTransition, validateRejectReason } from '@parvis/core/rules/approvals';
import type { AuditAction } from '@parvis/core/rules/audit';
import type { UserContext } from '../../platform/context';
import { assertValid } from '../../platform/errors';
import { recordAuditEntries } from '../audit/entries';
import type { ApprovalRow } from './records';
import { applyTransition, type ApprovalSubject, lockForAction } from './transitions';

function auditDecision(context: UserContext, row: ApprovalRow, action: AuditAction): Promise<void> {
  return recordAuditEntries(context, [
    { action, userId: row.userId, details: { targetType: row.subjectType, targetId: row.id } },
  ]);
}

export async function approveRequest(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
  version: number,
): Promise<void> {
  const row = await lockForAction(context, subject, id, 'approve', version);
  const { status, stepKinds } = getApproveTransition(row, context.actor.id);
  const reviewerId = row.reviewerId ?? row.activeManagerId;
  await applyTransition(
    context,
    subject,
    row,
    { status, reviewerId, decidedBy: context.actor.id },
    stepKinds,
  );
  await auditDecision(context, row, 'request_approved');
}

export async function rejectRequest(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
  { version, reason }: { version: number; reason: string },
): Promise<void> {
  const row = await lockForAction(context, subject, id, 'reject', version);
  assertValid(validateRejectReason(reason), { field: 'reason' });
  const reviewerId = row.reviewerId ?? row.activeManagerId;
  const changes = {
    status: 'rejected',
    reviewerId,
    decidedBy: context.actor.id,
    rejectReason: reason,
  } as const;
  await applyTransition(context, subject, row, changes, ['rejected']);
  await auditDecision(context, row, 'request_rejected');
}

export async function markRequestPaid(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
): Promise<void> {
  const row = await lockForAction(context, subject, id, 'pay');
  await applyTransition(context, subject, row, { status: subject.paidStatus }, ['paid']);
  await auditDecision(context, row, 'request_paid');
}
