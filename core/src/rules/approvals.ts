import type { Violation } from '../messages/errors';
import { limits } from './limits';
import type { Role } from './people';
import { validateLength } from './text';

export const approvalStatuses = [
  'draft',
  'submitted',
  'manager_approved',
  'approved',
  'rejected',
  'reimbursed',
  'paid',
  'withdrawn',
] as const;
export type ApprovalStatus = (typeof approvalStatuses)[number];

/** Submitted, and neither paid, rejected nor withdrawn yet. */
export const openStatuses = ['submitted', 'manager_approved', 'approved'] as const;

export const approvalStepKinds = [
  'submitted',
  'withdrawn',
  'manager_skipped',
  'manager_approved',
  'manager_approved_by_hr',
  'approved',
  'rejected',
  'paid',
] as const;
export type ApprovalStepKind = (typeof approvalStepKinds)[number];

export const approvalActions = ['edit', 'delete', 'submit', 'withdraw', 'approve', 'reject', 'pay'] as const;
export type ApprovalAction = (typeof approvalActions)[number];

export const approvalFlags = ['own_manager_changed', 'own_salary_changed'] as const;
export type ApprovalFlag = (typeof approvalFlags)[number];

/** `nobody` means that the owner has neither an active manager nor another HR manager. */
export const pendingParties = ['manager', 'hr', 'payment', 'payout_run', 'nobody'] as const;
export type PendingParty = (typeof pendingParties)[number];

export const queueNames = ['to_review', 'to_pay', 'with_managers', 'history'] as const;
export type QueueName = (typeof queueNames)[number];

export type ApprovalSubjectType = 'expense_report' | 'advance_request';

export type ApprovalState = {
  subjectType: ApprovalSubjectType;
  status: ApprovalStatus;
  userId: string;
  /** The owner's current manager, or `null` when they have none or the manager is deactivated. */
  activeManagerId: string | null;
  /** Whether an active HR manager other than the owner exists. */
  hasOtherHr: boolean;
  /** The open payout run that has reserved the request, and alone can pay it. */
  payoutRunId: string | null;
};

type Viewer = { id: string; role: Role };

/** Without drafts, a request is submitted when it is created, and a rejection or a withdrawal is final. */
export function hasDrafts(subjectType: ApprovalSubjectType): boolean {
  return subjectType === 'expense_report';
}

export function isEditableStatus(status: ApprovalStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

export function isInReview(status: ApprovalStatus): boolean {
  return status === 'submitted' || status === 'manager_approved';
}

export function getPendingParty(state: ApprovalState): PendingParty | null {
  if (state.status === 'approved') return state.payoutRunId ? 'payout_run' : 'payment';
  if (!isInReview(state.status)) return null;
  if (state.status === 'submitted' && state.activeManagerId) return 'manager';
  if (state.hasOtherHr) return 'hr';
  return state.activeManagerId ? 'manager' : 'nobody';
}

function canDecide(state: ApprovalState, viewer: Viewer): boolean {
  if (viewer.id === state.userId || !isInReview(state.status)) return false;
  if (viewer.role === 'hr') return true;
  return viewer.id === state.activeManagerId && getPendingParty(state) === 'manager';
}

/** Guards each action on the server and selects the buttons that the app shows. */
export function listApprovalActions(state: ApprovalState, viewer: Viewer): ApprovalAction[] {
  const isOwner = viewer.id === state.userId;
  const actions: ApprovalAction[] = [];
  if (isOwner && hasDrafts(state.subjectType) && isEditableStatus(state.status))
    actions.push('edit', 'delete', 'submit');
  if (isOwner && state.status === 'submitted') actions.push('withdraw');
  if (canDecide(state, viewer)) actions.push('approve', 'reject');
  if (viewer.role === 'hr' && getPendingParty(state) === 'payment') actions.push('pay');
  return actions;
}

export type Transition = { status: ApprovalStatus; stepKinds: ApprovalStepKind[] };

export function getApproveTransition(state: ApprovalState, reviewerId: string): Transition {
  if (state.status !== 'submitted') return { status: 'approved', stepKinds: ['approved'] };
  if (!state.activeManagerId) return { status: 'approved', stepKinds: ['manager_skipped', 'approved'] };
  const stepKind = reviewerId === state.activeManagerId ? 'manager_approved' : 'manager_approved_by_hr';
  return { status: 'manager_approved', stepKinds: [stepKind] };
}

export function validateRejectReason(reason: string): Violation | null {
  return reason.trim() === '' ? { code: 'reason_required' } : validateLength(reason, limits.noteLength);
}
