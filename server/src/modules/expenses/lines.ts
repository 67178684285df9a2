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
import { getCompanyToday, type UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import { beginApprovalEdit } from '../approvals/submissions';
import { assertAttachable } from '../files/uploads';
import { findReferenceRate } from '../rates/rates';
import { claimCharge } from './cardLines';
import { beginDraftChange, refreshDraftReport } from './drafts';
import { getLine, getLineRow, type LineRow } from './lineQueries';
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

export async function createLine(
  context: UserContext,
  { id = randomUUID(), ...fields }: NewExpenseLine,
): Promise<ExpenseLine> {
  await beginDraftChange(context);
  if (await isRepeatedCreate(context, 'expenseLines', 'userId', id)) return getLine(context, id);

  const chargeFields = fields.cardTransactionId ? await claimCharge(context, fields.cardTransactionId) : null;
  const line = { ...lineDefaults, ...fields, ...chargeFields };
  const pricing = await priceLine(context, line);
  if (line.receiptId) await assertReceiptAttachable(context, line.receiptId);
  if (line.reportId) await beginApprovalEdit(context, reportSubject, line.reportId);

  await context.db
    .insertInto('expenseLines')
    .values({ ...line, ...pricing, id, userId: context.actor.id })
    .execute();
  if (line.reportId) await refreshDraftReport(context, line.reportId);
  return getLine(context, id);
}

/** Overrides instead of rejecting, since an edit made offline may carry the amount from before a settlement. */
function keepChargeFields(savedLine: LineRow, changes: ExpenseLineChanges): ExpenseLineChanges {
  const { cardTransactionId, amountCents, currency, chargedCents, paidWith } = savedLine;
  return cardTransactionId ? { ...changes, amountCents, currency, chargedCents, paidWith } : changes;
}

export async function updateLine(
  context: UserContext,
  id: string,
  requestedChanges: ExpenseLineChanges,
): Promise<ExpenseLine> {
  const savedLine = await beginLineEdit(context, id);
  const changes = keepChargeFields(savedLine, requestedChanges);
  const { amountCents, currency } = { ...savedLine, ...changes };
  // A charged amount describes one amount in one currency, so it does not outlive them.
  const isSameAmount = amountCents === savedLine.amountCents && currency === savedLine.currency;
  const line = { ...savedLine, chargedCents: isSameAmount ? savedLine.chargedCents : null, ...changes };
  const pricing = await priceLine(context, line, savedLine);
  if (changes.receiptId) await assertReceiptAttachable(context, changes.receiptId);

  await context.db
    .updateTable('expenseLines')
    .set({ ...changes, ...pricing })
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
