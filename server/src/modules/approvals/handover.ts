import type { Context } from '../../platform/context';
import { isAnyOf, isOneOfLiterals } from '../../platform/database/expressions';
import { publishChange } from '../../platform/realtime/rooms';
import { createNotifications } from '../notifications/delivery';
import { listHrUserIds } from '../people/directory';
import { selectApprovals } from './records';
import { type ApprovalSubject, listPendingReviewerIds } from './transitions';

export type WaitingReview = {
  subject: ApprovalSubject;
  requestId: string;
  ownerId: string;
  ownerName: string;
  reviewerId: string;
};

/** Returns one item for each reviewer of each request of `ownerIds` that waits for a decision. */
export async function listWaitingReviews(
  context: Context,
  subjects: ApprovalSubject[],
  ownerIds: string[],
): Promise<WaitingReview[]> {
  const hrUserIds = await listHrUserIds(context);
  const reviews: WaitingReview[] = [];
  for (const subject of subjects) {
    const rows = await selectApprovals(context, subject.type)
      .where(isAnyOf('approvals.userId', ownerIds))
      .where(isOneOfLiterals('approvals.status', ['submitted', 'manager_approved']))
      .execute();
    for (const row of rows) {
      for (const reviewerId of listPendingReviewerIds(row, hrUserIds))
        reviews.push({
          subject,
          requestId: row.id,
          ownerId: row.userId,
          ownerName: row.ownerName,
          reviewerId,
        });
    }
  }
  return reviews;
}

function getReviewKey({ requestId, reviewerId }: WaitingReview): string {
  return `${requestId} ${reviewerId}`;
}

export async function notifyNewReviewers(
  context: Context,
  previousReviews: WaitingReview[],
  currentReviews: WaitingReview[],
): Promise<void> {
  const previousKeys = new Set(previousReviews.map(getReviewKey));
  const newReviews = currentReviews.filter((review) => !previousKeys.has(getReviewKey(review)));
  await createNotifications(
    context,
    newReviews.map(({ subject, requestId, ownerName, reviewerId }) => ({
      userId: reviewerId,
      kind: subject.reviewNotification,
      params: { ownerName },
      targetType: subject.type,
      targetId: requestId,
    })),
  );
  publishChange(
    context,
    newReviews.flatMap(({ ownerId, reviewerId }) => [ownerId, reviewerId]),
    ['approvals'],
  );
}
