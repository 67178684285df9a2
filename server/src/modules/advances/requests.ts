import { randomUUID } from 'node:crypto';
import type { NewAdvanceRequest } from '@parvis/core/api/advances';
import { validateAdvanceAmount, validateAdvanceMonths } from '@parvis/core/rules/advances';
import type { UserContext } from '../../platform/context';
import { acquireLock, isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import { createSubmittedApproval } from '../approvals/submissions';
import { getEligibility } from './eligibility';
import { advanceSubject } from './subject';

/** Returns the request's id. */
export async function submitAdvance(
  context: UserContext,
  { id = randomUUID(), ...request }: NewAdvanceRequest,
): Promise<string> {
  const { db, actor } = context;
  await acquireLock(context, `advances:${actor.id}`);
  if (await isRepeatedCreate(context, 'approvals', 'userId', id)) return id;

  const eligibility = await getEligibility(context, actor.id);
  if (eligibility.openRequestId)
    throw new ApiError('advance_already_open', {}, { ids: [eligibility.openRequestId] });
  assertValid(validateAdvanceMonths(request.type, request.months), { field: 'months' });
  assertValid(validateAdvanceAmount(request, eligibility), { field: 'amountCents' });

  await createSubmittedApproval(context, advanceSubject, id);
  await db
    .insertInto('advanceRequests')
    .values({ id, ...request })
    .execute();
  return id;
}
