import {
  convertLine,
  defaultCategory,
  readableFields,
  validateExpenseDate,
  validateLineLimit,
  validateVat,
} from '@parvis/core/rules/expenses';
import { foldText } from '@parvis/core/rules/text';
import { type Insertable, type Selectable, sql } from 'kysely';
import { type Context, getCompanyToday, type Scope } from '../../platform/context';
import { enqueueJob, type Job } from '../../platform/jobs';
import { publishChange } from '../../platform/realtime/rooms';
import type { Tables } from '../../schema/tables';
import { findReferenceRate } from '../rates/rates';
import { lockDrafts } from './drafts';
import { findMerchantCategory } from './similarLines';

type ReceiptRow = Pick<Selectable<Tables['unfiledReceipts']>, 'id' | 'userId' | 'receiptId'>;

/** Returns null when the receipt's reading lacks a required field or breaks a rule. */
async function buildLine(
  context: Context,
  { id, userId, receiptId }: ReceiptRow,
): Promise<Insertable<Tables['expenseLines']> | null> {
  const { db, company } = context;
  const reading = await db
    .selectFrom('receiptReadings')
    .select(readableFields)
    .where('fileId', '=', receiptId)
    .executeTakeFirst();
  if (!reading?.merchant || !reading.amountCents || !reading.date) return null;

  const { merchant, amountCents, date } = reading;
  const currency = reading.currency ?? company.currency;
  const referenceRate = await findReferenceRate(context, currency, date);
  const conversion = convertLine(
    { amountCents, currency, referenceRate, chargedCents: null },
    company.currency,
  );
  if (
    validateExpenseDate(date, getCompanyToday(context)) ??
    validateLineLimit(conversion.convertedCents, company)
  )
    return null;

  const vatCents = validateVat(reading.vatCents, amountCents) ? null : reading.vatCents;
  const acceptedReading = { ...reading, vatCents };
  return {
    ...conversion,
    id,
    userId,
    receiptId,
    merchant,
    amountCents,
    currency,
    date,
    vatCents,
    referenceRate,
    merchantKey: foldText(merchant),
    category: (await findMerchantCategory(context, userId, merchant)) ?? defaultCategory,
    readFields: readableFields.filter((name) => acceptedReading[name] !== null),
    note: '',
    paidWith: 'own',
  };
}

/** Replaces the receipt with a draft line, or marks it for its owner to complete. */
async function fileReceipt(context: Context, receipt: ReceiptRow): Promise<void> {
  const { db } = context;
  await lockDrafts(context, receipt.userId);
  const current = await db
    .selectFrom('unfiledReceipts')
    .select('status')
    .where('id', '=', receipt.id)
    .executeTakeFirst();
  // The owner or another node may have handled it before the lock was acquired.
  if (current?.status !== 'reading') return;

  const line = await buildLine(context, receipt);
  if (line) {
    await db.insertInto('expenseLines').values(line).execute();
    await db.deleteFrom('unfiledReceipts').where('id', '=', receipt.id).execute();
  } else {
    await db
      .updateTable('unfiledReceipts')
      .set({ status: 'incomplete' })
      .where('id', '=', receipt.id)
      .execute();
  }
  publishChange(context, [receipt.userId], ['expenses']);
}

/** Returns the receipts whose reading has ended, and enqueues another run while any is pending. */
async function pollReadings(context: Context): Promise<ReceiptRow[]> {
  const receipts = await context.db
    .selectFrom('unfiledReceipts as receipt')
    .leftJoin('receiptReadings as reading', 'reading.fileId', 'receipt.receiptId')
    .select(['receipt.id', 'receipt.userId', 'receipt.receiptId', 'reading.status as readingStatus'])
    .where('receipt.status', '=', sql.lit('reading'))
    .orderBy('receipt.sequence')
    .execute();
  const readReceipts = receipts.filter(({ readingStatus }) => readingStatus !== 'pending');
  if (readReceipts.length < receipts.length) enqueueJob(context, receiptFilingJob);
  return readReceipts;
}

async function fileReadReceipts(scope: Scope): Promise<void> {
  for (const receipt of await scope.transact(pollReadings))
    await scope.transact((context) => fileReceipt(context, receipt));
}

export const receiptFilingJob: Job = { name: 'file_receipts', delayMs: 500, run: fileReadReceipts };
