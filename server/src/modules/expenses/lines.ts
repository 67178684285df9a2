import { randomUUID } from 'node:crypto';
import type { ExpenseLine, ExpenseLineChanges, NewExpenseLine } from '@parvis/core/api/expenses';
import {
  convertLine,
  type LineConversion,
  validateExpenseDate,
  validateLineLimit,
  validatePositiveAmount,
  validateVat,
} from '@parvis/core/rules/expenses';
import { foldText } from '@parvis/core/rules/text';
import { getCompanyToday, type UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import type { TripColumns } from '../../schema/expenses';
import { beginApprovalEdit } from '../approvals/submissions';
import { assertAttachable } from '../files/uploads';
import { findReferenceRate } from '../rates/rates';
import { claimCharge } from './cardLines';
import { beginDraftChange, refreshDraftReport } from './drafts';
import { getLine, getLineRow, type LineRow } from './lineQueries';
import { toMileageColumns, toTrip } from './mileage';
import { reportSubject } from './subject';

type PricedFields = Pick<
  LineRow,
  'date' | 'amountCents' | 'currency' | 'vatCents' | 'chargedCents' | 'cardTransactionId'
>;
type Pricing = LineConversion & Pick<LineRow, 'chargedCents' | 'referenceRate'>;

const lineDefaults = {
  note: '',
  paidWith: 'own',
  receiptId: null,
  vatCents: null,
  chargedCents: null,
  reportId: null,
  cardTransactionId: null,
} as const;

/** Validates the line's amounts and converts them. The rate of `savedLine` is kept while it applies. */
async function priceLine(context: UserContext, line: PricedFields, savedLine?: LineRow): Promise<Pricing> {
  const { company } = context;
  assertValid(validateExpenseDate(line.date, getCompanyToday(context)), { field: 'date' });
  assertValid(validatePositiveAmount(line.amountCents), { field: 'amountCents' });
  assertValid(validateVat(line.vatCents, line.amountCents), { field: 'vatCents' });

  const savedRate =
    savedLine?.currency === line.currency && savedLine.date === line.date ? savedLine.referenceRate : null;
  const referenceRate = savedRate ?? (await findReferenceRate(context, line.currency, line.date));
  const chargedCents = line.currency === company.currency ? null : line.chargedCents;
  const conversion = convertLine({ ...line, chargedCents, referenceRate }, company.currency);
  assertValid(validateLineLimit(conversion.convertedCents, company), { field: 'amountCents' });
  return { ...conversion, chargedCents, referenceRate };
}

function assertReceiptAttachable(context: UserContext, receiptId: string): Promise<void> {
  return assertAttachable(context, receiptId, ['image', 'pdf']);
}

async function beginLineEdit(context: UserContext, id: string): Promise<LineRow> {
  await beginDraftChange(context);
  const line = await getLineRow(context, id);
  if (line.userId !== context.actor.id) throw new ApiError('forbidden');
  if (line.reportId) await beginApprovalEdit(context, reportSubject, line.reportId);
  return line;
}

/** A line replaces the unfiled receipt that has its id. */
async function deleteReplacedReceipt({ db, actor }: UserContext, id: string): Promise<void> {
  const receipt = await db
    .deleteFrom('unfiledReceipts')
    .where('id', '=', id)
    .returning('userId')
    .executeTakeFirst();
  if (receipt && receipt.userId !== actor.id) throw new ApiError('id_conflict');
}

export async function createLine(
  context: UserContext,
  { id = randomUUID(), trip, ...fields }: NewExpenseLine,
): Promise<ExpenseLine> {
  await beginDraftChange(context);
  if (await isRepeatedCreate(context, 'expenseLines', 'userId', id)) return getLine(context, id);

  if (trip && fields.cardTransactionId) throw new ApiError('mileage_not_linkable');
  const mileageColumns = trip ? toMileageColumns(context, trip, context.company.mileageRate) : null;
  const chargeFields = fields.cardTransactionId ? await claimCharge(context, fields.cardTransactionId) : null;
  const line = { ...lineDefaults, ...fields, ...chargeFields, ...mileageColumns };
  const pricing = await priceLine(context, line);
  if (line.receiptId) await assertReceiptAttachable(context, line.receiptId);
  if (line.reportId) await beginApprovalEdit(context, reportSubject, line.reportId);

  await deleteReplacedReceipt(context, id);
  await context.db
    .insertInto('expenseLines')
    .values({ ...line, ...pricing, id, userId: context.actor.id, merchantKey: foldText(line.merchant) })
    .execute();
  if (line.reportId) await refreshDraftReport(context, line.reportId);
  return getLine(context, id);
}

/**
 * Sets the fields that follow from the line's trip or card charge. Overrides instead of rejecting,
 * since an edit made offline may carry the amount from before a settlement.
 */
function applyDerivedFields(
  context: UserContext,
  savedLine: LineRow,
  { trip, ...changes }: ExpenseLineChanges,
): Omit<ExpenseLineChanges, 'trip'> & Partial<TripColumns> {
  const savedTrip = toTrip(savedLine);
  if (savedTrip) return { ...changes, ...toMileageColumns(context, trip ?? savedTrip, savedTrip.rate) };
  if (trip) throw new ApiError('line_not_mileage');
  const { cardTransactionId, amountCents, currency, chargedCents, paidWith } = savedLine;
  return cardTransactionId ? { ...changes, amountCents, currency, chargedCents, paidWith } : changes;
}

export async function updateLine(
  context: UserContext,
  id: string,
  requestedChanges: ExpenseLineChanges,
): Promise<ExpenseLine> {
  const savedLine = await beginLineEdit(context, id);
  const changes = applyDerivedFields(context, savedLine, requestedChanges);
  const { amountCents, currency } = { ...savedLine, ...changes };
  // A charged amount describes one amount in one currency, so it does not outlive them.
  const isSameAmount = amountCents === savedLine.amountCents && currency === savedLine.currency;
  const line = { ...savedLine, chargedCents: isSameAmount ? savedLine.chargedCents : null, ...changes };
  const pricing = await priceLine(context, line, savedLine);
  if (changes.receiptId) await assertReceiptAttachable(context, changes.receiptId);

  await context.db
    .updateTable('expenseLines')
    .set({ ...changes, ...pricing, merchantKey: foldText(line.merchant), readFields: [] })
    .where('id', '=', id)
    .execute();
  if (line.reportId) await refreshDraftReport(context, line.reportId);
  return getLine(context, id);
}

export async function deleteLine(context: UserContext, id: string): Promise<void> {
  const { reportId } = await beginLineEdit(context, id);
  await context.db.deleteFrom('expenseLines').where('id', '=', id).execute();
  if (reportId) await refreshDraftReport(context, reportId);
}
