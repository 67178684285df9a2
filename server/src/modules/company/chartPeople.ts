import type { ChartPerson } from '@parvis/core/api/company';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { countBounded, isAnyOf } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { toPerson } from '../people/directory';
import { getUnit } from './unitQueries';

// The planner matches the partial indexes against `active`, but not against `active is true`.
const isActive = sql<boolean>`active`;
const directReports = sql`(select from users as report where report.manager_id = users.id and report.active)`;
const hasNoActiveManager = sql<boolean>`(manager_id is null or manager_id = any(array(select id from users where not active)))`;

async function listChartPeople(
  { db }: Context,
  condition: RawBuilder<boolean>,
  pageQuery: PageQuery,
): Promise<Page<ChartPerson>> {
  const query = db
    .selectFrom('users')
    .select(['id', 'name', 'photoId', 'department', countBounded(directReports).as('reportCount')])
    .where(isActive)
    .where(condition);
  const page = await fetchPage(query, pageQuery, { columns: ['searchText', 'id'], direction: 'asc' });
  return mapPage(page, ({ id, name, photoId, department, reportCount }) => ({
    ...toPerson(id, name, photoId),
    department,
    reportCount,
  }));
}

export function listReportingLines(
  context: Context,
  { managerId, ...pageQuery }: PageQuery & { managerId?: string },
): Promise<Page<ChartPerson>> {
  return listChartPeople(context, managerId ? sql`manager_id = ${managerId}` : hasNoActiveManager, pageQuery);
}

export async function listUnitMembers(
  context: Context,
  unitId: string,
  pageQuery: PageQuery,
): Promise<Page<ChartPerson>> {
  await getUnit(context, unitId);
  const mappings = await context.db
    .selectFrom('departmentUnits')
    .select('department')
    .where('unitId', '=', unitId)
    .execute();
  const departments = mappings.map(({ department }) => department);
  // With `=`, the index returns the rows in page order; `any` needs a sort.
  const isMember =
    departments.length === 1
      ? sql<boolean>`department = ${departments[0]}`
      : isAnyOf('department', departments);
  return listChartPeople(context, isMember, pageQuery);
}
