import { randomUUID } from 'node:crypto';
import type { NewUser, UserChanges, UserDetail } from '@parvis/core/api/people';
import { validateNotErased } from '@parvis/core/rules/leavers';
import type { Context, UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import { recordAuditEntries } from '../audit/entries';
import { getUser, getUserRow } from './directory';
import { planUserEdits, type UserEdit } from './editPlan';
import { listRelatedUsers, lockPeople } from './hierarchy';
import { buildSearchText, saveUserWrites } from './userWrites';

async function applyUserEdit(context: UserContext, edit: UserEdit): Promise<void> {
  const plan = planUserEdits(await listRelatedUsers(context, edit), [edit], context.company.domain);
  for (const { violation, field } of plan.violations) assertValid(violation, { field });
  const isPromotedBack = edit.changes.role === 'employee' && plan.userById.get(edit.id)?.role === 'manager';
  if (isPromotedBack) throw new ApiError('manager_has_reports', {}, { field: 'role' });
  await saveUserWrites(context, plan.writes);
}

export async function createFirstHrManager(db: Context['db'], name: string, email: string): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto('users')
    .values({ id, name, email, role: 'hr', searchText: buildSearchText({ name, email }) })
    .execute();
  return id;
}

export async function createUser(
  context: UserContext,
  { id = randomUUID(), ...changes }: NewUser,
): Promise<UserDetail> {
  await lockPeople(context);
  if (!(await isRepeatedCreate(context, 'users', 'createdBy', id)))
    await applyUserEdit(context, { id, changes });
  return getUser(context, id);
}

export async function updateUser(
  context: UserContext,
  id: string,
  changes: UserChanges,
): Promise<UserDetail> {
  await lockPeople(context);
  const user = await getUserRow(context, id);
  assertValid(validateNotErased(user));
  await applyUserEdit(context, { id: user.id, changes });
  return getUser(context, id);
}

export async function deactivateUser(context: UserContext, id: string): Promise<void> {
  await lockPeople(context);
  const user = await getUserRow(context, id);
  if (!user.active) return;
  await applyUserEdit(context, { id, changes: { active: false } });
  await recordAuditEntries(context, [{ action: 'user_deactivated', userId: id }]);
}

export async function reactivateUser(context: UserContext, id: string): Promise<void> {
  await lockPeople(context);
  const user = await getUserRow(context, id);
  if (user.active) return;
  assertValid(validateNotErased(user));
  // Naming the unchanged manager loads them, so they regain the role that a direct report implies.
  await applyUserEdit(context, { id, changes: { active: true, managerId: user.managerId } });
  await recordAuditEntries(context, [{ action: 'user_reactivated', userId: id }]);
}
