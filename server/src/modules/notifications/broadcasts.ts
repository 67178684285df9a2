import type { Context, Scope } from '../../platform/context';
import { enqueueJob, type Job } from '../../platform/jobs';
import type { NewNotification } from '../../schema/foundation';
import { notifyUsers } from './delivery';

const batchSize = 500;

/** Returns `false` when no broadcast is left. */
async function deliverNextBatch(context: Context): Promise<boolean> {
  const { db } = context;
  const broadcast = await db.selectFrom('broadcasts').selectAll().limit(1).forUpdate().executeTakeFirst();
  if (!broadcast) return false;

  const users = await db
    .selectFrom('users')
    .select('id')
    .where('id', '>', broadcast.lastUserId)
    .orderBy('id')
    .limit(batchSize)
    .execute();
  const recipientIds = users.map(({ id }) => id).filter((id) => id !== broadcast.authorId);
  await notifyUsers(context, recipientIds, broadcast.notification);

  const lastUserId = users[batchSize - 1]?.id;
  if (lastUserId)
    await db.updateTable('broadcasts').set({ lastUserId }).where('id', '=', broadcast.id).execute();
  else await db.deleteFrom('broadcasts').where('id', '=', broadcast.id).execute();
  return true;
}

async function deliverBroadcasts(scope: Scope): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await scope.transact(deliverNextBatch);
}

export const broadcastJob: Job = { name: 'deliver_broadcasts', run: deliverBroadcasts };

/** Notifies everyone but `authorId` from a job, so the request's cost does not grow with the company. */
export async function notifyCompany(
  context: Context,
  notification: NewNotification,
  authorId: string,
): Promise<void> {
  await context.db.insertInto('broadcasts').values({ authorId, notification }).execute();
  enqueueJob(context, broadcastJob);
}
