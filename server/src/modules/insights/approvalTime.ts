import type { ApprovalTime, ApprovedReport, ApprovedReportQuery } from '@parvis/core/api/insights';
import type { Page } from '@parvis/core/api/schemas';
import {
  type ApprovalSpeed,
  approvalSpeedBounds,
  approvalSpeeds,
  type Period,
} from '@parvis/core/rules/insights';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import type { Tables } from '../../schema/tables';
import { getReportTitle } from '../expenses/reportQueries';
import { toPerson } from '../people/directory';
import { getInstantRange, isInRange, isVisibleReport, resolvePeriod } from './filters';

function hasSpeed(speed: ApprovalSpeed): RawBuilder<boolean> {
  const index = approvalSpeeds.indexOf(speed);
  const minSeconds = approvalSpeedBounds[index - 1];
  const maxSeconds = approvalSpeedBounds[index];
  const conditions = [];
  if (minSeconds) conditions.push(sql`approval_seconds >= ${minSeconds}`);
  if (maxSeconds) conditions.push(sql`approval_seconds < ${maxSeconds}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

function selectVisibleReports(
  { db, actor, company }: UserContext,
  period: Period,
): SelectQueryBuilder<Tables, 'approvedReports', object> {
  return db
    .selectFrom('approvedReports')
    .where(isInRange('approvedAt', getInstantRange(period, company.timeZone)))
    .where(isVisibleReport('approvedReports.id', actor));
}

export async function getApprovalTime(context: UserContext, period: Period): Promise<ApprovalTime> {
  const speedCounts = approvalSpeeds.map((speed) => sql`count(*) filter (where ${hasSpeed(speed)})`);
  const { reportCounts, ...totals } = await selectVisibleReports(context, period)
    .select([
      sql<number>`count(*)`.as('reportCount'),
      sql<number | null>`avg(approval_seconds)::bigint`.as('averageSeconds'),
      sql<number[]>`array[${sql.join(speedCounts)}]::integer[]`.as('reportCounts'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...totals,
    bySpeed: approvalSpeeds.map((speed, index) => ({ speed, reportCount: reportCounts[index] ?? 0 })),
  };
}

export async function listApprovedReports(
  context: UserContext,
  query: ApprovedReportQuery,
): Promise<Page<ApprovedReport>> {
  let reports = selectVisibleReports(context, resolvePeriod(context, query))
    .innerJoin('expenseReports', 'expenseReports.id', 'approvedReports.id')
    .innerJoin('users', 'users.id', 'approvedReports.userId')
    .select(['approvedReports.id', 'approvedReports.userId', 'approvedAt', 'users.name', 'users.photoId'])
    .select(['expenseReports.title', 'totalCents', 'firstDate', 'lastDate', 'approvalSeconds']);
  if (query.speed) reports = reports.where(hasSpeed(query.speed));

  const page = await fetchPage(reports, query, {
    columns: ['approvedAt', 'approvedReports.id'],
    direction: 'desc',
  });
  return mapPage(page, (row) => ({
    ...row,
    title: getReportTitle(row, context.language),
    owner: toPerson(row.userId, row.name, row.photoId),
  }));
}
