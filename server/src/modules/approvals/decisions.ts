import { getApproveTransition, validateRejectReason } from '@parvis/core/rules/approvals';
import type { AuditAction } from '@parvis/core/rules/audit';
import type { UserContext } from '../../platform/context';
import { assertValid } from '../../platform/errors';
import { recordAuditEntries } from '../audit/entries';
import type { ApprovalRow } from './records';
import { applyTransition, type ApprovalSubject, lockForAction, lockForPayment } from './transitions';

function auditDecision(context: UserContext, rows: ApprovalRow[], action: AuditAction): Promise<void> {
  return recordAuditEntries(
    context,
    rows.map(({ id, userId, subjectType }) => ({
      action,
      userId,
      details: { targetType: subjectType, targetId: id },
    })),
  );
}

export async function approveRequest(
  context: UserContext,
  subject: ApprovalSubject,
  id: string,
  version: number,
): Promise<void> {
  const row = await lockForAction(context, subject, id, 'approve', version);
  const { status, stepKinds } = getApproveTransition(row, context.actor.id);
  if (status === 'approved') await subject.assertApprovable?.(context, row);
  const reviewerId = row.reviewerId ?? row.activeManagerId;
  await applyTransition(
    context,
    subject,
    [row],
    { status, reviewerId, decidedBy: context.actor.id },
    stepKinds,
  );
  await auditDecision(context, [row], 'request_approved');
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
  await applyTransition(context, subject, [row], changes, ['rejected']);
  await auditDecision(context, [row], 'request_rejected');
}

/** Marks all of `ids` paid, or throws and changes none. */
export async function markRequestsPaid(
  context: UserContext,
  subject: ApprovalSubject,
  ids: string[],
): Promise<void> {
  const rows = await lockForPayment(context, subject, ids);
  await applyTransition(context, subject, rows, { status: subject.paidStatus }, ['paid']);
  await subject.afterPayment?.(context, ids);
  await auditDecision(context, rows, 'request_paid');
}

export function markRequestPaid(context: UserContext, subject: ApprovalSubject, id: string): Promise<void> {
  return markRequestsPaid(context, subject, [id]);
}
