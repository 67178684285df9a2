import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import type { NewUnfiledReceipt, UnfiledReceipt } from '@parvis/core/api/unfiledReceipts';
import type { UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { ApiError, createNotFoundError } from '../../platform/errors';
import { enqueueJob } from '../../platform/jobs';
import { startReading } from '../receipts/readings';
import { beginDraftChange } from './drafts';
import { receiptFilingJob } from './filing';

export async function createUnfiledReceipt(
  context: UserContext,
  { id = randomUUID(), receiptId }: NewUnfiledReceipt,
): Promise<{ id: string }> {
  await beginDraftChange(context);
  if (await isRepeatedCreate(context, 'unfiledReceipts', 'userId', id)) return { id };
  if (await isRepeatedCreate(context, 'expenseLines', 'userId', id)) return { id };

  try {
    await startReading(context, receiptId);
  } catch (error) {
    // The receipt is kept without a reading, for its owner to complete.
    const isQueueFull = error instanceof ApiError && error.code === 'receipt_too_many_pending';
    if (!isQueueFull) throw error;
  }
  await context.db
    .insertInto('unfiledReceipts')
    .values({ id, receiptId, userId: context.actor.id })
    .execute();
  enqueueJob(context, receiptFilingJob);
  return { id };
}

export async function listUnfiledReceipts(
  { db, actor }: UserContext,
  pageQuery: PageQuery,
): Promise<Page<UnfiledReceipt>> {
  const query = db
    .selectFrom('unfiledReceipts as receipt')
    .innerJoin('files', 'files.id', 'receipt.receiptId')
    .leftJoin('receiptReadings as reading', 'reading.fileId', 'receipt.receiptId')
    .select([
      'receipt.id',
      'receipt.receiptId',
      'receipt.status',
      'files.pageCount as receiptPageCount',
      'reading.merchant',
    ])
    .where('receipt.userId', '=', actor.id);
  const page = await fetchPage(query, pageQuery, { columns: ['receipt.sequence'], direction: 'asc' });
  return mapPage(page, (row) => ({ ...row, receiptUrl: `/files/${row.receiptId}` }));
}

export async function deleteUnfiledReceipt(context: UserContext, id: string): Promise<void> {
  await beginDraftChange(context);
  await context.db
    .deleteFrom('unfiledReceipts')
    .where('id', '=', id)
    .where('userId', '=', context.actor.id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
