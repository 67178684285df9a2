import { validateAdvanceAmount } from '@parvis/core/rules/advances';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { ApprovalRow } from '../approvals/records';
import type { ApprovalSubject } from '../approvals/transitions';
import { getEligibility } from './eligibility';
import { createSchedules } from './instalments';

async function assertStillEligible(context: Context, { id, userId }: ApprovalRow): Promise<void> {
  const request = await context.db
    .selectFrom('advanceRequests')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  // The violation names the limit, so the reviewer gets one neutral error whatever its cause.
  if (validateAdvanceAmount(request, await getEligibility(context, userId)))
    throw new ApiError('advance_no_longer_eligible');
}

export const advanceSubject: ApprovalSubject = {
  type: 'advance_request',
  paidStatus: 'paid',
  reviewNotification: 'advance_request_to_review',
  ownerNotificationByStatus: {
    manager_approved: 'advance_request_manager_approved',
    approved: 'advance_request_approved',
    rejected: 'advance_request_rejected',
    paid: 'advance_request_paid',
  },
  assertApprovable: assertStillEligible,
  afterPayment: createSchedules,
};
