import { randomUUID } from 'node:crypto';
import { foldText } from '@parvis/core/rules/text';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { lockUnits, publishCompanyChange } from './changes';

type Member = { id: string; managerId: string | null; department: string };

/** `parentDepartment` is the department of the nearest manager who has one, or empty. */
type RankedMember = Member & { parentDepartment: string };

type NewUnit = { id: string; name: string; foldedName: string; parentId: string | null; headUserId: string };

/** Returns the managers in breadth-first order from the top, then everyone else. */
function sortBySeniority(members: Member[]): RankedMember[] {
  const reportsById = new Map<string | null, Member[]>(members.map(({ id }) => [id, []]));
  const queue: RankedMember[] = [];
  for (const member of members) {
    const managerReports = reportsById.get(member.managerId);
    if (managerReports) managerReports.push(member);
    else queue.push({ ...member, parentDepartment: '' });
  }

  const managers: RankedMember[] = [];
  const otherMembers: RankedMember[] = [];
  for (const member of queue) {
    const reports = reportsById.get(member.id) ?? [];
    const parentDepartment = member.department || member.parentDepartment;
    for (const report of reports) queue.push({ ...report, parentDepartment });
    if (reports.length > 0) managers.push(member);
    else otherMembers.push(member);
  }
  return [...managers, ...otherMembers];
}

/**
 * Creates a unit for each department that has never had one, in a fixed number of statements.
 * Names that differ only in case or accents share a unit. Existing units are not changed, and a
 * parent always precedes its child, so no cycle can form. Returns the number of units created.
 */
export async function syncDepartmentUnits(context: Context): Promise<number> {
  const { db } = context;
  await lockUnits(context);
  const members = await db
    .selectFrom('users')
    .select(['id', 'managerId', 'department'])
    .where('active', 'is', true)
    .orderBy('searchText')
    .execute();
  const mappings = await db.selectFrom('departmentUnits').select(['department', 'unitId']).execute();
  const units = await db.selectFrom('orgUnits').select(['id', 'foldedName']).execute();
  const unitIdByDepartment = new Map(mappings.map(({ department, unitId }) => [department, unitId]));
  const unitIdByFoldedName = new Map(units.map(({ foldedName, id }) => [foldedName, id]));

  const newUnits: NewUnit[] = [];
  const newMappings: typeof mappings = [];
  for (const { id: headUserId, department, parentDepartment } of sortBySeniority(members)) {
    if (department === '' || unitIdByDepartment.has(department)) continue;
    const foldedName = foldText(department);
    let unitId = unitIdByFoldedName.get(foldedName);
    if (!unitId) {
      unitId = randomUUID();
      const parentId = unitIdByDepartment.get(parentDepartment) ?? null;
      newUnits.push({ id: unitId, name: department, foldedName, parentId, headUserId });
      unitIdByFoldedName.set(foldedName, unitId);
    }
    newMappings.push({ department, unitId });
    unitIdByDepartment.set(department, unitId);
  }
  if (newMappings.length === 0) return 0;

  await sql`
    insert into org_units (id, name, folded_name, parent_id, head_user_id)
    select * from jsonb_to_recordset(${JSON.stringify(newUnits)})
      as unit(id uuid, name text, "foldedName" text, "parentId" uuid, "headUserId" uuid)`.execute(db);
  await sql`
    insert into department_units (department, unit_id)
    select * from jsonb_to_recordset(${JSON.stringify(newMappings)}) as mapping(department text, "unitId" uuid)`.execute(
    db,
  );
  await publishCompanyChange(context);
  return newUnits.length;
}
