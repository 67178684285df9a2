import type { ReceiptFields } from '@parvis/core/api/receipts';
import { type Context, getCompanyToday, type Scope } from '../../platform/context';
import { enqueueJob, type Job } from '../../platform/jobs';
import { publishChange } from '../../platform/realtime/rooms';
import { readOriginalFile } from '../files/downloads';
import { readingTimeoutMs, runReceiptTask } from './workerClient';

// Longer than a reading that waits for the worker behind those of the node's three other job slots.
export const leaseDurationMs = 5 * readingTimeoutMs;
export const maxAttemptCount = 3;

type Claim = { fileId: string; userId: string; attemptCount: number };

/** Leases the oldest pending reading. When its node stops, the lease expires and any node claims it again. */
async function claimReading({ db, now }: Context): Promise<Claim | undefined> {
  const reading = await db
    .selectFrom('receiptReadings')
    .select(['fileId', 'attemptCount'])
    .where('status', '=', 'pending')
    .where((eb) => eb('leaseExpiresAt', 'is', null).or('leaseExpiresAt', '<=', now.toISOString()))
    .orderBy('createdAt')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!reading) return undefined;
  return db
    .updateTable('receiptReadings')
    .set({
      attemptCount: reading.attemptCount + 1,
      leaseExpiresAt: new Date(now.getTime() + leaseDurationMs),
    })
    .where('fileId', '=', reading.fileId)
    .returning(['fileId', 'userId', 'attemptCount'])
    .executeTakeFirst();
}

/** Returns null when the worker rejects the file, crashes or times out. */
async function readFields({ services, transact }: Scope, fileId: string): Promise<ReceiptFields | null> {
  const input = await transact(async (context) => ({
    file: await readOriginalFile(context, fileId),
    hints: { today: getCompanyToday(context), companyCurrency: context.company.currency },
  }));
  try {
    return await runReceiptTask('readReceipt', input);
  } catch (error) {
    services.logger.warn({ err: error, fileId }, 'receipt reading failed');
    return null;
  }
}

async function finishReading(context: Context, claim: Claim, fields: ReceiptFields | null): Promise<void> {
  await context.db
    .updateTable('receiptReadings')
    .set({ ...fields, status: fields ? 'done' : 'failed', leaseExpiresAt: null })
    .where('fileId', '=', claim.fileId)
    .where('status', '=', 'pending')
    .execute();
  publishChange(context, [claim.userId], ['expenses']);
  enqueueJob(context, readReceiptJob);
}

/** Reads one receipt and enqueues the next run, so other jobs and other companies run in between. */
async function readNextReceipt(scope: Scope): Promise<void> {
  const claim = await scope.transact(claimReading);
  if (!claim) return;
  const fields = claim.attemptCount <= maxAttemptCount ? await readFields(scope, claim.fileId) : null;
  await scope.transact((context) => finishReading(context, claim, fields));
}

export const readReceiptJob: Job = { name: 'read_receipt', run: readNextReceipt };

export const receiptJobs: Job[] = [readReceiptJob];
