import type { Person, StaffMember, User, UserDetail } from '@parvis/core/api/people';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { type Nullable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { getFileUrl } from '../files/downloads';
import { getUserSearchCondition } from './search';

export type UserRow = Selectable<Tables['users']> & { managerName: string | null };

type UserQuery = SelectQueryBuilder<
  Tables & { manager: Nullable<Tables['users']> },
  'users' | 'manager',
  UserRow
>;

export function toPerson(id: string, name: string, photoId: string | null): Person {
  return { id, name, photoUrl: getFileUrl(`/users/${id}/photo`, photoId) };
}

export function toUser(row: UserRow): User {
  const { companyId, email, role, department, managerId, managerName } = row;
  return {
    ...toPerson(row.id, row.name, row.photoId),
    companyId,
    email,
    role,
    department,
    managerId,
    managerName,
  };
}

export function toStaffMember(row: UserRow): StaffMember {
  const { phone, monthlyNetSalaryCents, active, employeeNumber, invitedAt, joined } = row;
  return { ...toUser(row), phone, monthlyNetSalaryCents, active, employeeNumber, invitedAt, joined };
}

export function selectUsers({ db }: Context): UserQuery {
  return db
    .selectFrom('users')
    .leftJoin('users as manager', (join) =>
      join.onRef('manager.id', '=', 'users.managerId').on('manager.active', 'is', true),
    )
    .selectAll('users')
    .select('manager.name as managerName');
}

export function getUserRow(context: Context, id: string): Promise<UserRow> {
  return selectUsers(context).where('users.id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

export async function getUser(context: UserContext, id: string): Promise<UserDetail> {
  const row = await getUserRow(context, id);
  if (context.actor.id === id || context.actor.role === 'hr') return toStaffMember(row);
  if (!row.active) throw createNotFoundError();
  return toUser(row);
}

export async function listUsers(
  context: Context,
  { q = '', ...pageQuery }: PageQuery & { q?: string },
): Promise<Page<User>> {
  let query = selectUsers(context).where('users.active', 'is', true);
  if (q) query = query.where(await getUserSearchCondition(context, q));
  return mapPage(
    await fetchPage(query, pageQuery, { columns: ['users.searchText', 'users.id'], direction: 'asc' }),
    toUser,
  );
}

export async function listHrUserIds({ db }: Context): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`role = 'hr' and active`)
    .execute();
  return rows.map(({ id }) => id);
}
