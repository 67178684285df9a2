import { type Context, getCompanyToday } from '../../platform/context';
import { notifyUsers } from '../notifications/delivery';
import { publishPoolChange } from './events';

/**
 * Closes the open pools of `ownerId` and tells their contributors. A contribution that the owner has not
 * confirmed stays pending, since nobody else knows whether the money arrived.
 */
export async function closeLeaverPools(context: Context, ownerId: string): Promise<void> {
  const { db } = context;
  const today = getCompanyToday(context);
  const pools = await db
    .updateTable('pools')
    .set({ closedOn: today })
    .where('ownerId', '=', ownerId)
    .where('closedOn', 'is', null)
    .where('deadline', '>=', today)
    .returning(['id', 'title', 'hidden', 'recipientId'])
    .execute();
  for (const pool of pools) {
    const contributions = await db
      .selectFrom('contributions')
      .select('userId')
      .where('poolId', '=', pool.id)
      .where('status', '<>', 'failed')
      .execute();
    await notifyUsers(
      context,
      contributions.map(({ userId }) => userId),
      { kind: 'leaver_pool_closed', params: { title: pool.title }, targetType: 'pool', targetId: pool.id },
    );
    publishPoolChange(context, pool);
  }
}
