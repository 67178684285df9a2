import type { MoneyItem } from '@parvis/core/api/myMoney';
import type { ApprovalStatus } from '@parvis/core/rules/approvals';
import { type RawBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { getReportTitle } from '../expenses/reportQueries';

export type OwnedItem = MoneyItem & { userId: string };

/** Lists the reports, then the loans and advances, whose row of `approvals` meets `condition`. */
export async function listRequestItems(
  { db, language }: UserContext,
  condition: RawBuilder<boolean>,
): Promise<(OwnedItem & { status: ApprovalStatus })[]> {
  const requests = db
    .selectFrom('approvals')
    .select(['approvals.id', 'approvals.id as requestId', 'approvals.userId', 'approvals.status'])
    .where(condition)
    .orderBy('approvals.submittedAt')
    .orderBy('approvals.id');
  const reports = await requests
    .innerJoin('expenseReports', 'expenseReports.id', 'approvals.id')
    .select(['title', 'firstDate', 'lastDate', 'reimbursableCents as amountCents'])
    .where('subjectType', '=', sql.lit('expense_report'))
    .execute();
  const advances = await requests
    .innerJoin('advanceRequests', 'advanceRequests.id', 'approvals.id')
    .select(['type as kind', 'amountCents'])
    .where('subjectType', '=', sql.lit('advance_request'))
    .execute();
  return [
    ...reports.map((report) => ({
      ...report,
      kind: 'expense_report' as const,
      title: getReportTitle(report, language),
      dueMonth: null,
    })),
    ...advances.map((advance) => ({ ...advance, title: null, dueMonth: null })),
  ];
}

/** `reservedMonth` is the pay month of the open run that deducts the instalment. */
type InstalmentItem = OwnedItem & { dueMonth: string; reservedMonth: string | null };

/** Lists the unrecovered instalments that meet `condition`, which may also name `approvals`. */
export async function listInstalmentItems(
  { db }: Context,
  condition: RawBuilder<boolean>,
): Promise<InstalmentItem[]> {
  const rows = await db
    .selectFrom('instalments')
    .innerJoin('advanceRequests', 'advanceRequests.id', 'instalments.requestId')
    .innerJoin('approvals', 'approvals.id', 'instalments.requestId')
    .leftJoin('payoutRuns', 'payoutRuns.id', 'instalments.payoutRunId')
    .select([
      'instalments.id',
      'requestId',
      'userId',
      'type',
      'instalments.amountCents',
      'dueMonth',
      'payMonth as reservedMonth',
    ])
    .where('subjectType', '=', sql.lit('advance_request'))
    .where('recoveredAt', 'is', null)
    .where(condition)
    .orderBy('dueMonth')
    .orderBy('instalments.id')
    .execute();
  return rows.map(({ type, ...row }) => ({ ...row, kind: `${type}_instalment`, title: null }));
}
