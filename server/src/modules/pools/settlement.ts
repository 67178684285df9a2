import type { Context } from '../../platform/context';
import { publishChange } from '../../platform/realtime/rooms';
import { type ContributionRow, getContributionRow } from './contributionQueries';
import { notifyAboutPool, publishPoolChange } from './events';
import { lockPool, type PoolRow } from './poolQueries';

type Settlement = { status: 'paid' | 'failed'; paymentRef: string | null };

/** `contribution` must still be pending, and `pool` locked. */
async function addToPoolTotals({ db }: Context, pool: PoolRow, contribution: ContributionRow): Promise<void> {
  const earlierPayment = await db
    .selectFrom('contributions')
    .select('id')
    .where('userId', '=', contribution.userId)
    .where('poolId', '=', pool.id)
    .where('status', '=', 'paid')
    .limit(1)
    .executeTakeFirst();
  await db
    .updateTable('pools')
    .set({
      collectedCents: pool.collectedCents + contribution.amountCents,
      contributorCount: pool.contributorCount + (earlierPayment ? 0 : 1),
    })
    .where('id', '=', pool.id)
    .execute();
}

/** Applies `settlement` if the contribution is still pending. `actorId` sees the result, and is not notified. */
export async function settleContribution(
  context: Context,
  { id, poolId, userId }: Pick<ContributionRow, 'id' | 'poolId' | 'userId'>,
  { status, paymentRef }: Settlement,
  actorId: string | null,
): Promise<ContributionRow> {
  const pool = await lockPool(context, poolId, userId);
  const row = await getContributionRow(context, id, userId);
  if (row.status !== 'pending') return row;

  if (status === 'paid') {
    await addToPoolTotals(context, pool, row);
    publishPoolChange(context, pool);
    if (pool.ownerId !== actorId && pool.ownerId !== userId)
      await notifyAboutPool(context, pool, pool.ownerId, 'pool_contribution_received', row.userName);
  } else {
    publishChange(context, [userId, pool.ownerId], ['pools']);
  }
  await context.db
    .updateTable('contributions')
    .set({ status, paymentRef, retryAt: null })
    .where('id', '=', id)
    .execute();
  if (userId !== actorId)
    await notifyAboutPool(context, pool, userId, `pool_contribution_${status}`, row.userName);
  return { ...row, status, paymentRef };
}
