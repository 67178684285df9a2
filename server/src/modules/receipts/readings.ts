import type { ReceiptReading } from '@parvis/core/api/receipts';
import type { UserContext } from '../../platform/context';
import { acquireLock } from '../../platform/database/locks';
import { ApiError, createNotFoundError } from '../../platform/errors';
import { enqueueJob } from '../../platform/jobs';
import { assertAttachable } from '../files/uploads';
import { readReceiptJob } from './jobs';

export const maxPendingReadingsPerUser = 30;

function findReading({ db, actor }: UserContext, fileId: string): Promise<ReceiptReading | undefined> {
  return db
    .selectFrom('receiptReadings')
    .select(['status', 'amountCents', 'currency', 'date', 'merchant', 'vatCents'])
    .where('fileId', '=', fileId)
    .where('userId', '=', actor.id)
    .executeTakeFirst();
}

export async function getReading(context: UserContext, fileId: string): Promise<ReceiptReading> {
  const reading = await findReading(context, fileId);
  if (!reading) throw createNotFoundError();
  return reading;
}

async function assertBelowPendingLimit({ db, actor }: UserContext): Promise<void> {
  const { count } = await db
    .selectFrom('receiptReadings')
    .select(db.fn.countAll<number>().as('count'))
    .where('userId', '=', actor.id)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  if (count >= maxPendingReadingsPerUser) throw new ApiError('receipt_too_many_pending', { count });
}

export async function startReading(context: UserContext, fileId: string): Promise<ReceiptReading> {
  const { db, actor, now } = context;
  await assertAttachable(context, fileId, ['image', 'pdf']);
  await acquireLock(context, `receipt-readings:${actor.id}`);
  const existingReading = await findReading(context, fileId);
  if (existingReading) return existingReading;

  await assertBelowPendingLimit(context);
  await db.insertInto('receiptReadings').values({ fileId, userId: actor.id, createdAt: now }).execute();
  enqueueJob(context, readReceiptJob);
  return getReading(context, fileId);
}
