import { randomUUID } from 'node:crypto';
import type { NewOrgUnit, OrgUnit, OrgUnitChanges } from '@parvis/core/api/company';
import { foldText } from '@parvis/core/rules/text';
import { sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, createNotFoundError } from '../../platform/errors';
import { getUserRow } from '../people/directory';
import { lockUnits, publishCompanyChange } from './changes';
import { getUnit } from './unitQueries';

async function assertNameAvailable({ db }: Context, id: string, name: string): Promise<void> {
  const otherUnit = await db
    .selectFrom('orgUnits')
    .select('id')
    .where('foldedName', '=', foldText(name))
    .where('id', '<>', id)
    .executeTakeFirst();
  if (otherUnit) throw new ApiError('unit_name_taken', {}, { field: 'name' });
}

async function assertValidParent({ db }: Context, id: string, parentId: string): Promise<void> {
  const { rows: ancestors } = await sql<{ id: string }>`
    with recursive ancestors as (
      select id, parent_id from org_units where id = ${parentId}
      union
      select org_units.id, org_units.parent_id from ancestors join org_units on org_units.id = ancestors.parent_id)
    select id from ancestors`.execute(db);
  if (ancestors.length === 0) throw createNotFoundError();
  if (ancestors.some((ancestor) => ancestor.id === id))
    throw new ApiError('unit_cycle', {}, { field: 'parentId' });
}

async function assertValidFields(
  context: Context,
  id: string,
  { name, parentId, headUserId }: OrgUnitChanges,
): Promise<void> {
  if (name) await assertNameAvailable(context, id, name);
  if (parentId) await assertValidParent(context, id, parentId);
  if (headUserId && !(await getUserRow(context, headUserId)).active)
    throw new ApiError('unit_head_inactive', {}, { field: 'headUserId' });
}

/** Maps `department` to the unit, unless it already maps to one. */
async function mapDepartment({ db }: Context, department: string, unitId: string): Promise<void> {
  await db
    .insertInto('departmentUnits')
    .values({ department, unitId })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'department'])
        .doUpdateSet({ unitId })
        .where('departmentUnits.unitId', 'is', null),
    )
    .execute();
}

export async function createUnit(
  context: UserContext,
  { id = randomUUID(), ...fields }: NewOrgUnit,
): Promise<OrgUnit> {
  await lockUnits(context);
  if (await isRepeatedCreate(context, 'orgUnits', 'createdBy', id)) return getUnit(context, id);
  await assertValidFields(context, id, fields);
  await context.db
    .insertInto('orgUnits')
    .values({ ...fields, id, foldedName: foldText(fields.name), createdBy: context.actor.id })
    .execute();
  await mapDepartment(context, fields.name, id);
  await publishCompanyChange(context);
  return getUnit(context, id);
}

export async function updateUnit(context: Context, id: string, changes: OrgUnitChanges): Promise<OrgUnit> {
  await lockUnits(context);
  const unit = await getUnit(context, id);
  await assertValidFields(context, id, changes);
  const name = changes.name ?? unit.name;
  await context.db
    .updateTable('orgUnits')
    .set({ ...changes, foldedName: foldText(name) })
    .where('id', '=', id)
    .execute();
  await mapDepartment(context, name, id);
  await publishCompanyChange(context);
  return getUnit(context, id);
}

export async function deleteUnit(context: Context, id: string): Promise<void> {
  const { db } = context;
  await lockUnits(context);
  const { parentId } = await getUnit(context, id);
  await db.updateTable('orgUnits').set({ parentId }).where('parentId', '=', id).execute();
  await db.updateTable('departmentUnits').set({ unitId: null }).where('unitId', '=', id).execute();
  await db.deleteFrom('orgUnits').where('id', '=', id).execute();
  await publishCompanyChange(context);
}
