import type { ExpenseLine } from '@parvis/core/api/expenses';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { type ApprovalStatus, isEditableStatus } from '@parvis/core/rules/approvals';
import { isCharge } from '@parvis/core/rules/cards';
import type { LineFlag } from '@parvis/core/rules/expenses';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Actor, Context, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { getApprovalRow } from '../approvals/records';
import { type MatchingCharge, matchingCharge } from '../cards/matching';
import { getFileUrl } from '../files/downloads';
import { toTrip } from './mileage';
import { duplicateFlag } from './similarLines';

export type LinkedCharge = Pick<
  Tables['cardTransactions'],
  'kind' | 'status' | 'amountCents' | 'currency' | 'billedCents'
>;

export type LineRow = Selectable<Tables['expenseLines']> & {
  receiptPageCount: number | null;
  reportStatus: ApprovalStatus | null;
  charge: LinkedCharge | null;
  matchingCharge: MatchingCharge | null;
  duplicateFlag: LineFlag | null;
};

function selectLines({ db }: Context): SelectQueryBuilder<Tables, 'expenseLines', LineRow> {
  return db
    .selectFrom('expenseLines')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('files')
        .select('pageCount')
        .whereRef('files.id', '=', 'expenseLines.receiptId')
        .as('receiptPageCount'),
      eb
        .selectFrom('approvals')
        .select('status')
        .whereRef('approvals.id', '=', 'expenseLines.reportId')
        .as('reportStatus'),
      jsonObjectFrom(
        eb
          .selectFrom('cardTransactions as charge')
          .select(['kind', 'status', 'charge.amountCents', 'charge.currency', 'billedCents'])
          .whereRef('charge.id', '=', 'expenseLines.cardTransactionId'),
      ).as('charge'),
      eb.case().when('mileageRate', 'is', null).then(matchingCharge).end().as('matchingCharge'),
      duplicateFlag.as('duplicateFlag'),
    ]);
}

export function getReceiptUrl(line: { id: string; receiptId: string | null }): string | null {
  return getFileUrl(`/expense-lines/${line.id}/receipt`, line.receiptId);
}

export function isDraftLine({ reportStatus }: LineRow): boolean {
  return isEditableStatus(reportStatus ?? 'draft');
}

function getCardFlag(row: LineRow): LineFlag | null {
  if (!row.charge) return row.paidWith === 'own' && row.matchingCharge ? 'matches_card_charge' : null;
  if (!isCharge(row.charge)) return 'charge_reversed';
  return row.charge.billedCents === row.convertedCents ? null : 'charge_differs';
}

export function listLineFlags(row: LineRow): LineFlag[] {
  return [row.duplicateFlag, row.rateFlag, getCardFlag(row)].filter((flag) => flag !== null);
}

export function toLine(actor: Actor, row: LineRow): ExpenseLine {
  const isOwner = row.userId === actor.id;
  const canLink = isOwner && (isDraftLine(row) || row.paidWith === 'card');
  return {
    ...row,
    receiptUrl: getReceiptUrl(row),
    receiptPageCount: row.receiptPageCount ?? 0,
    billedCents: row.charge && (isCharge(row.charge) ? row.charge.billedCents : 0),
    matchingCharge: canLink && !row.matchingCharge?.isLinked ? row.matchingCharge : null,
    trip: toTrip(row),
    flags: listLineFlags(row),
    editable: isOwner && isDraftLine(row),
  };
}

/** A line is visible to its owner, and to whoever may see its report. */
export async function getLineRow(context: UserContext, id: string): Promise<LineRow> {
  const row = await selectLines(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
  if (row.userId === context.actor.id) return row;
  if (!row.reportId) throw createNotFoundError();
  await getApprovalRow(context, 'expense_report', row.reportId);
  return row;
}

export async function getLine(context: UserContext, id: string): Promise<ExpenseLine> {
  return toLine(context.actor, await getLineRow(context, id));
}

export async function listOwnLines(
  context: UserContext,
  { unreported, ...pageQuery }: PageQuery & { unreported?: boolean },
): Promise<Page<ExpenseLine>> {
  const query = selectLines(context)
    .where('userId', '=', context.actor.id)
    .$if(unreported === true, (builder) => builder.where('reportId', 'is', null));
  const page = await fetchPage(query, pageQuery, { columns: ['date', 'sequence'], direction: 'desc' });
  return mapPage(page, (row) => toLine(context.actor, row));
}

export function findLinkedLineRow(context: Context, cardTransactionId: string): Promise<LineRow | undefined> {
  return selectLines(context).where('cardTransactionId', '=', cardTransactionId).executeTakeFirst();
}

export async function getLineFlagsByReportId(
  context: Context,
  reportIds: string[],
): Promise<Map<string, LineFlag[]>> {
  // `offset 0` keeps PostgreSQL from evaluating each subquery twice, for the filter and for the output.
  const lines = selectLines(context).where(isAnyOf('reportId', reportIds)).offset(sql.lit(0));
  const rows = await context.db
    .selectFrom(lines.as('line'))
    .selectAll()
    .where(sql<boolean>`num_nonnulls(duplicate_flag, rate_flag, charge, matching_charge) > 0`)
    .execute();
  return new Map(
    reportIds.map((id) => {
      const flags = rows.filter(({ reportId }) => reportId === id).flatMap(listLineFlags);
      return [id, [...new Set(flags)]];
    }),
  );
}

export function listReportLineRows(context: Context, reportId: string): Promise<LineRow[]> {
  return selectLines(context).where('reportId', '=', reportId).orderBy('date').orderBy('sequence').execute();
}
