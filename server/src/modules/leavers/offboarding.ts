import type { Deactivation } from '@parvis/core/api/leavers';
import type { Context, UserContext, UserScope } from '../../platform/context';
import { createCompanyScope } from '../../platform/scopes';
import { withdrawUnpaidAdvance } from '../advances/offboarding';
import { advanceSubject } from '../advances/subject';
import { listWaitingReviews, notifyNewReviewers } from '../approvals/handover';
import { endUserSessions } from '../auth/sessions';
import { syncCardStatus } from '../cards/freezing';
import { requestLeaverCardFreeze } from '../cards/offboarding';
import { cancelUpcomingRegistrations } from '../events/registrations';
import { reportSubject } from '../expenses/subject';
import { getUserRow, listHrUserIds } from '../people/directory';
import { lockPeople } from '../people/hierarchy';
import { reassignDirectReports } from '../people/offboarding';
import { deactivateUser } from '../people/users';
import { closeLeaverPools } from '../pools/offboarding';
import { leaveUpcomingRides } from '../rides/offboarding';

const subjects = [reportSubject, advanceSubject];

/** Includes HR managers, because the last one's requests go to their manager. */
async function listAffectedOwnerIds(context: Context, leaverId: string): Promise<string[]> {
  const directReports = await context.db
    .selectFrom('users')
    .select('id')
    .where('managerId', '=', leaverId)
    .execute();
  return [...directReports.map(({ id }) => id), ...(await listHrUserIds(context))];
}

async function deactivateAndMoveReviews(
  context: UserContext,
  userId: string,
  { newManagerId }: Deactivation,
): Promise<void> {
  await lockPeople(context);
  const leaver = await getUserRow(context, userId);
  const ownerIds = await listAffectedOwnerIds(context, userId);
  const previousReviews = await listWaitingReviews(context, subjects, ownerIds);
  await deactivateUser(context, userId);
  if (newManagerId) await reassignDirectReports(context, leaver, newManagerId);
  await notifyNewReviewers(context, previousReviews, await listWaitingReviews(context, subjects, ownerIds));
}

/** Idempotent, so HR can repeat it later to name a new manager. */
export async function offboardUser(
  scope: UserScope,
  userId: string,
  deactivation: Deactivation,
): Promise<void> {
  const { companyId, cardId } = await scope.transact(async (context) => {
    await deactivateAndMoveReviews(context, userId, deactivation);
    await endUserSessions(context, userId);
    await withdrawUnpaidAdvance(context, userId);
    await cancelUpcomingRegistrations(context, userId);
    await leaveUpcomingRides(context, userId);
    await closeLeaverPools(context, userId);
    return { companyId: context.company.id, cardId: await requestLeaverCardFreeze(context, userId) };
  });
  // The actor may be the leaver, whose session has ended. If the issuer fails, `cardStatusJob` retries.
  if (cardId) await syncCardStatus(createCompanyScope(scope.services, companyId), cardId);
}
