import type { OrgUnit, OrgUnitQuery } from '@parvis/core/api/company';
import type { Page } from '@parvis/core/api/schemas';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../platform/context';
import { containsWords, countBounded } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';

type UnitRow = Omit<OrgUnit, 'head' | 'headUserId'> & {
  head: { id: string; name: string; photoId: string | null } | null;
};

const children = sql`(select from org_units as child where child.parent_id = org_units.id)`;
const members = sql`(
  select from users
  where active and department = any(array(select department from department_units where unit_id = org_units.id)))`;

function selectUnits({ db }: Context): SelectQueryBuilder<Tables, 'orgUnits', UnitRow> {
  return db
    .selectFrom('orgUnits')
    .select(['id', 'companyId', 'name', 'parentId'])
    .select((eb) => [
      eb
        .selectFrom('orgUnits as parent')
        .select('parent.name')
        .whereRef('parent.id', '=', 'orgUnits.parentId')
        .as('parentName'),
      jsonObjectFrom(
        eb
          .selectFrom('users')
          .select(['users.id', 'users.name', 'photoId'])
          .whereRef('users.id', '=', 'headUserId')
          .where('active', 'is', true),
      ).as('head'),
      countBounded(children).as('childCount'),
      countBounded(members).as('memberCount'),
    ]);
}

function toUnit({
  id,
  companyId,
  name,
  parentId,
  parentName,
  head,
  childCount,
  memberCount,
}: UnitRow): OrgUnit {
  return {
    id,
    companyId,
    name,
    parentId,
    parentName,
    headUserId: head?.id ?? null,
    head: head && toPerson(head.id, head.name, head.photoId),
    childCount,
    memberCount,
  };
}

export async function getUnit(context: Context, id: string): Promise<OrgUnit> {
  return toUnit(await selectUnits(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError));
}

export async function listUnits(
  context: Context,
  { parentId, topLevel, q, ...pageQuery }: OrgUnitQuery,
): Promise<Page<OrgUnit>> {
  let query = selectUnits(context);
  if (parentId) query = query.where('parentId', '=', parentId);
  if (topLevel) query = query.where('parentId', 'is', null);
  if (q) query = query.where(containsWords('foldedName', q));
  return mapPage(await fetchPage(query, pageQuery, { columns: ['foldedName'], direction: 'asc' }), toUnit);
}
