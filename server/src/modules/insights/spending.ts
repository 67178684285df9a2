import type { Spending, SpendingLine, SpendingLineQuery, SpendingTotal } from '@parvis/core/api/insights';
import type { Page } from '@parvis/core/api/schemas';
import type { ExpenseCategory } from '@parvis/core/rules/expenses';
import { listPeriodMonths, type Period } from '@parvis/core/rules/insights';
import { sumCents } from '@parvis/core/rules/money';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { acquireLock } from '../../platform/database/locks';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';
import { disableGenericPlans, getDateRange, isInRange, isVisibleReport, resolvePeriod } from './filters';

/** Exactly one of `month`, `category` and `department` is not null. */
type GroupRow = SpendingTotal & {
  month: string | null;
  category: ExpenseCategory | null;
  department: string | null;
};

function selectVisibleLines(
  { db, actor }: UserContext,
  period: Period,
): SelectQueryBuilder<Tables, 'spendingLines', object> {
  return db
    .selectFrom('spendingLines')
    .where(isInRange('date', getDateRange(period)))
    .where(isVisibleReport('reportId', actor));
}

/** HR reads the company's summary rows. A manager's few reports are read line by line. */
function selectTotals(context: UserContext, period: Period): Expression<Tables['spendingTotals']> {
  if (context.actor.role === 'hr') {
    return context.db
      .selectFrom('spendingTotals')
      .selectAll()
      .where(isInRange('month', getDateRange(period)));
  }
  return selectVisibleLines(context, period).select([
    sql<string>`date_trunc('month', date::timestamp)`.as('month'),
    'category',
    'department',
    'convertedCents as totalCents',
    sql.lit(1).as('lineCount'),
  ]);
}

export async function getSpending(context: UserContext, period: Period): Promise<Spending> {
  const { rows } = await sql<GroupRow>`
    select to_char(month, 'YYYY-MM') as month, category, department,
      sum(total_cents)::bigint as total_cents, sum(line_count) as line_count
    from ${selectTotals(context, period)} as totals
    group by grouping sets (totals.month, category, department)
    having sum(line_count) > 0
    order by total_cents desc, category, department`.execute(context.db);

  const byMonth = listPeriodMonths(period).map((month) => {
    const { totalCents = 0, lineCount = 0 } = rows.find((row) => row.month === month) ?? {};
    return { month, totalCents, lineCount };
  });
  return {
    totalCents: sumCents(byMonth.map(({ totalCents }) => totalCents)),
    lineCount: byMonth.reduce((sum, { lineCount }) => sum + lineCount, 0),
    byMonth,
    byCategory: rows.flatMap(({ category, totalCents, lineCount }) =>
      category === null ? [] : { category, totalCents, lineCount },
    ),
    byDepartment: rows.flatMap(({ department, totalCents, lineCount }) =>
      department === null ? [] : { department, totalCents, lineCount },
    ),
  };
}

/** True when a department has fewer lines than a scan in date order would read to fill a page with them. */
async function isSmallDepartment({ db }: Context, department: string, pageSize: number): Promise<boolean> {
  const { departmentCount, companyCount } = await db
    .selectFrom('spendingTotals')
    .select([
      sql<number>`coalesce(sum(line_count) filter (where department = ${department}), 0)`.as(
        'departmentCount',
      ),
      sql<number>`coalesce(sum(line_count), 0)`.as('companyCount'),
    ])
    .executeTakeFirstOrThrow();
  return departmentCount ** 2 <= pageSize * companyCount;
}

export async function listSpendingLines(
  context: UserContext,
  query: SpendingLineQuery,
): Promise<Page<SpendingLine>> {
  let lines = selectVisibleLines(context, resolvePeriod(context, query))
    .innerJoin('users', 'users.id', 'spendingLines.userId')
    .selectAll('spendingLines')
    .select(['users.name', 'users.photoId']);
  if (query.category !== undefined) lines = lines.where('category', '=', query.category);
  if (query.department !== undefined) lines = lines.where('spendingLines.department', '=', query.department);

  // Makes the planner start from the department's reports. In date order it may scan most of the company's lines.
  if (query.department !== undefined && (await isSmallDepartment(context, query.department, query.limit))) {
    lines = lines.where(sql<boolean>`report_id = any(array(
      select id from approvals where spending_department = ${query.department}))`);
  }

  await disableGenericPlans(context);
  const page = await fetchPage(lines, query, { columns: ['date', 'sequence'], direction: 'desc' });
  return mapPage(page, (row) => ({ ...row, owner: toPerson(row.userId, row.name, row.photoId) }));
}

/** Replaces the rows of each month, category and department with their sum. No figure changes. */
export async function mergeSpendingTotals(context: Context): Promise<void> {
  await acquireLock(context, 'spending_totals');
  await sql`
    with deleted as (
      delete from spending_totals
      where (month, category, department) in (
        select month, category, department from spending_totals
        group by month, category, department having count(*) > 1)
      returning *)
    insert into spending_totals (month, category, department, total_cents, line_count)
    select month, category, department, sum(total_cents), sum(line_count) from deleted
    group by month, category, department
    having sum(total_cents) <> 0 or sum(line_count) <> 0`.execute(context.db);
}
