import type { StaffMember, StaffQuery } from '@parvis/core/api/people';
import type { Page } from '@parvis/core/api/schemas';
import type { StaffFilter } from '@parvis/core/rules/people';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { selectUsers, toStaffMember } from './directory';
import { getUserSearchCondition } from './search';

const conditionByFilter: Record<StaffFilter, RawBuilder<boolean>> = {
  active: sql`users.active`,
  not_joined: sql`users.active and not users.joined`,
  left: sql`not users.active`,
};

export async function listStaff(
  context: Context,
  { q, filter, managerId, ...pageQuery }: StaffQuery,
): Promise<Page<StaffMember>> {
  let query = selectUsers(context).where(conditionByFilter[filter]);
  if (managerId) query = query.where('users.managerId', '=', managerId);
  if (q) {
    const matchesSearch = await getUserSearchCondition(context, q);
    query = query.where((eb) =>
      eb.or([matchesSearch, eb('users.employeeNumber', '=', q), eb('users.email', '=', q.toLowerCase())]),
    );
  }
  const page = await fetchPage(query, pageQuery, {
    columns: ['users.searchText', 'users.id'],
    direction: 'asc',
  });
  return mapPage(page, toStaffMember);
}
