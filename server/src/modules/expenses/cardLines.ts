import { isCharge, validateTransactionLink } from '@parvis/core/rules/cards';
import { convertLine, validateVat } from '@parvis/core/rules/expenses';
import type { Context, UserContext } from '../../platform/context';
import { ApiError, assertValid, createNotFoundError } from '../../platform/errors';
import { beginApprovalEdit } from '../approvals/submissions';
import { isMatchingPair } from '../cards/matching';
import { getTransactionRow } from '../cards/transactionQueries';
import { dismissNotifications } from '../notifications/delivery';
import { beginDraftChange, lockDrafts, updateReportTotals } from './drafts';
import {
  findLinkedLineRow,
  getLineRow,
  isDraftLine,
  type LineRow,
  type LinkedCharge,
  listReportLineRows,
} from './lineQueries';
import { reportSubject } from './subject';

type ChargeFields = Pick<LineRow, 'amountCents' | 'currency' | 'chargedCents' | 'paidWith'>;

/** Returns the fields that a linked line takes from its charge, whatever the client sent. */
function toChargeFields(
  { company }: Context,
  { amountCents, currency, billedCents }: LinkedCharge,
): ChargeFields {
  return {
    amountCents,
    currency,
    chargedCents: currency === company.currency ? null : billedCents,
    paidWith: 'card',
  };
}

/** Checks that the actor can link a line to the transaction. The caller holds the actor's draft lock. */
export async function claimCharge(context: UserContext, cardTransactionId: string): Promise<ChargeFields> {
  const transaction = await getTransactionRow(context, cardTransactionId);
  if (transaction.userId !== context.actor.id) throw createNotFoundError();
  assertValid(validateTransactionLink(transaction));
  await dismissNotifications(context, cardTransactionId, ['card_payment', 'card_expense_overdue']);
  return toChargeFields(context, transaction);
}

/** Copies the amounts of a draft line's charge to it. A reversed charge leaves the line as it is, flagged. */
async function copyChargeAmounts(context: Context, line: LineRow): Promise<void> {
  if (!line.charge || !isCharge(line.charge)) return;
  const fields = toChargeFields(context, line.charge);
  const isSameCurrency = fields.currency === line.currency;
  const referenceRate = isSameCurrency ? line.referenceRate : null;
  const vatCents = isSameCurrency && !validateVat(line.vatCents, fields.amountCents) ? line.vatCents : null;
  const conversion = convertLine({ ...line, ...fields, referenceRate }, context.company.currency);
  await context.db
    .updateTable('expenseLines')
    .set({ ...fields, ...conversion, referenceRate, vatCents })
    .where('id', '=', line.id)
    .execute();
}

/** Makes a draft line follow its transaction. A submitted line keeps its amount, and is flagged when read. */
export async function syncLinkedLine(
  context: Context,
  { userId, cardTransactionId }: { userId: string; cardTransactionId: string },
): Promise<void> {
  await lockDrafts(context, userId);
  const line = await findLinkedLineRow(context, cardTransactionId);
  if (!line || !isDraftLine(line)) return;
  await copyChargeAmounts(context, line);
  if (line.reportId) await updateReportTotals(context, line.reportId);
}

/** Applies what settled while a report was in review. The caller holds the owner's draft lock. */
export async function syncReportLines(context: Context, reportId: string): Promise<void> {
  const lines = await listReportLineRows(context, reportId);
  const staleLines = lines.filter(
    ({ charge, convertedCents }) => charge && charge.billedCents !== convertedCents,
  );
  for (const line of staleLines) await copyChargeAmounts(context, line);
  if (staleLines.length > 0) await updateReportTotals(context, reportId);
}

/** A submitted line can be linked too, as statements arrive late, but only if that changes nothing that was reviewed. */
export async function linkLine(context: UserContext, id: string, cardTransactionId: string): Promise<void> {
  await beginDraftChange(context);
  const line = await getLineRow(context, id);
  if (line.userId !== context.actor.id) throw new ApiError('forbidden');
  if (line.cardTransactionId === cardTransactionId) return;
  if (line.cardTransactionId) throw new ApiError('line_already_linked');
  if (line.mileageRate) throw new ApiError('mileage_not_linkable');
  await claimCharge(context, cardTransactionId);

  if (!isDraftLine(line)) {
    if (line.paidWith !== 'card') throw new ApiError('request_locked');
    if (!(await isMatchingPair(context, id, cardTransactionId))) throw new ApiError('line_charge_mismatch');
  } else if (line.reportId) {
    await beginApprovalEdit(context, reportSubject, line.reportId);
  }

  await context.db
    .updateTable('expenseLines')
    .set({ cardTransactionId, paidWith: 'card' })
    .where('id', '=', id)
    .execute();
  await syncLinkedLine(context, { userId: line.userId, cardTransactionId });
}
