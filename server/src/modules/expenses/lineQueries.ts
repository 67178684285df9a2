import type { ExpenseLine } from '@parvis/core/api/expenses';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { type ApprovalStatus, isEditableStatus } from '@parvis/core/rules/approvals';
import { isCharge } from '@parvis/core/rules/cards';
import type { LineFlag } from '@parvis/core/rules/expenses';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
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

type FlagSource = Pick<
  LineRow,
  'paidWith' | 'convertedCents' | 'rateFlag' | 'charge' | 'matchingCharge' | 'duplicateFlag'
>;

const flagColumns = [
  sql<LinkedCharge | null>`case when card_transaction_id is not null then (
    select to_json(charge) from (
      select kind, status, amount_cents, currency, billed_cents
      from card_transactions where id = card_transaction_id) as charge) end`.as('charge'),
  matchingCharge.as('matchingCharge'),
  duplicateFlag.as('duplicateFlag'),
] as const;

function selectLines({ db }: Context): SelectQueryBuilder<Tables, 'expenseLines', LineRow> {
  return db
    .selectFrom('expenseLines')
    .selectAll()
    .select([
      sql<number | null>`(select page_count from files where id = receipt_id)`.as('receiptPageCount'),
      sql<ApprovalStatus | null>`(select status from approvals where id = report_id)`.as('reportStatus'),
      ...flagColumns,
    ]);
}

function getReceiptUrl(line: { id: string; receiptId: string | null }): string | null {
  return getFileUrl(`/expense-lines/${line.id}/receipt`, line.receiptId);
}

export function isDraftLine({ reportStatus }: LineRow): boolean {
  return isEditableStatus(reportStatus ?? 'draft');
}

function getCardFlag(row: FlagSource): LineFlag | null {
  if (!row.charge) return row.paidWith === 'own' && row.matchingCharge ? 'matches_card_charge' : null;
  if (!isCharge(row.charge)) return 'charge_reversed';
  return row.charge.billedCents === row.convertedCents ? null : 'charge_differs';
}

export function listLineFlags(row: FlagSource): LineFlag[] {
  return [row.duplicateFlag, row.rateFlag, getCardFlag(row)].filter((flag) => flag !== null);
}

export function toLine(actor: Actor, row: LineRow): ExpenseLine {
  const isOwner = row.userId === actor.id;
  const canLink = isOwner && (isDraftLine(row) || row.paidWith === 'card');
  return {
    // V8 is ten times slower on a literal that starts with a spread and then adds keys.
    receiptUrl: getReceiptUrl(row),
    ...row,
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

type LineDigest = { flags: LineFlag[]; receiptUrls: string[] };
type DigestRow = {
  reportId: string;
  flaggedLines: FlagSource[] | null;
  receiptLines: [string, string][] | null;
};

const maxDigestReceipts = 4;

/** Returns what a queue shows of each report's lines, by report id. */
export async function getLineDigests({ db }: Context, reportIds: string[]): Promise<Map<string, LineDigest>> {
  // `offset 0` keeps PostgreSQL from evaluating each flag twice, for the filter and for the output.
  const { rows } = await sql<DigestRow>`
    select report_id,
      json_agg(line) filter (where num_nonnulls(duplicate_flag, rate_flag, charge, matching_charge) > 0) as flagged_lines,
      json_agg(array[id, receipt_id] order by date, sequence) filter (where receipt_id is not null) as receipt_lines
    from (
      select report_id, id, receipt_id, date, sequence, paid_with, converted_cents, rate_flag, ${sql.join(flagColumns)}
      from expense_lines where ${isAnyOf('reportId', reportIds)} offset 0) as line
    group by report_id`.execute(db);

  return new Map(
    rows.map(({ reportId, flaggedLines, receiptLines }) => {
      const flags = [...new Set(flaggedLines?.flatMap(listLineFlags))];
      const receiptUrls = (receiptLines ?? [])
        .slice(0, maxDigestReceipts)
        .flatMap(([id, receiptId]) => getReceiptUrl({ id, receiptId }) ?? []);
      return [reportId, { flags, receiptUrls }];
    }),
  );
}

export function listReportLineRows(context: Context, reportId: string): Promise<LineRow[]> {
  return selectLines(context).where('reportId', '=', reportId).orderBy('date').orderBy('sequence').execute();
}
