import { randomUUID } from 'node:crypto';
import type { NewUser, UserChanges, UserDetail } from '@parvis/core/api/people';
import type { AuditAction } from '@parvis/core/rules/audit';
import { validateEmailDomain } from '@parvis/core/rules/people';
import { foldText } from '@parvis/core/rules/text';
import type { Context, UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { listFieldChanges, type NewAuditEntry, recordAuditEntries } from '../audit/entries';
import { getUser, getUserRow, listHrUserIds } from './directory';
import { assertNoDirectReports, assertNotLastHrManager, lockPeople, prepareManager } from './hierarchy';

// The address and the phone number receive sign-in codes, so changing one hands over the account.
const auditActionByField: Partial<Record<keyof UserChanges, AuditAction>> = {
  role: 'role_changed',
  managerId: 'manager_changed',
  monthlyNetSalaryCents: 'salary_changed',
  email: 'contact_changed',
  phone: 'contact_changed',
};

export function buildSearchText(user: { name: string; email: string; department?: string }): string {
  const [localPart] = user.email.split('@');
  return foldText([user.name, localPart, user.department].join(' '));
}

export function listUserAuditEntries(
  userId: string,
  current: UserChanges,
  changes: UserChanges,
): NewAuditEntry[] {
  return listFieldChanges(current, changes).flatMap((details) => {
    const action = auditActionByField[details.field];
    return action ? [{ action, userId, details }] : [];
  });
}

async function assertEmailAvailable({ db, company }: Context, email: string): Promise<void> {
  assertValid(validateEmailDomain(email, company.domain), { field: 'email' });
  const existingUser = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (existingUser) throw new ApiError('email_taken', {}, { field: 'email' });
}

async function publishUserChange(context: Context, userIds: (string | null | undefined)[]): Promise<void> {
  const audience = [...userIds.filter((id) => typeof id === 'string'), ...(await listHrUserIds(context))];
  publishChange(context, audience, ['people', 'approvals']);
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
  { id = randomUUID(), ...user }: NewUser,
): Promise<UserDetail> {
  await lockPeople(context);
  if (await isRepeatedCreate(context, 'users', 'createdBy', id)) return getUser(context, id);
  await assertEmailAvailable(context, user.email);
  if (user.managerId) await prepareManager(context, id, user.managerId);

  const row = {
    ...user,
    id,
    createdBy: context.actor.id,
    language: context.language,
    searchText: buildSearchText(user),
  };
  await context.db.insertInto('users').values(row).execute();
  await recordAuditEntries(
    context,
    listUserAuditEntries(id, { role: 'employee', email: user.email, phone: user.phone }, user),
  );
  await publishUserChange(context, [user.managerId]);
  return getUser(context, id);
}

export async function updateUser(
  context: UserContext,
  id: string,
  changes: UserChanges,
): Promise<UserDetail> {
  await lockPeople(context);
  const user = await getUserRow(context, id);
  if (changes.email && changes.email !== user.email) await assertEmailAvailable(context, changes.email);
  if (changes.role && changes.role !== 'hr') await assertNotLastHrManager(context, id);
  if (changes.role === 'employee') await assertNoDirectReports(context, id);
  if (changes.managerId && changes.managerId !== user.managerId)
    await prepareManager(context, id, changes.managerId);

  const searchText = buildSearchText({ ...user, ...changes });
  await context.db
    .updateTable('users')
    .set({ ...changes, searchText })
    .where('id', '=', id)
    .execute();
  await recordAuditEntries(context, listUserAuditEntries(id, user, changes));
  await publishUserChange(context, [id, user.managerId, changes.managerId]);
  return getUser(context, id);
}

export async function deactivateUser(context: UserContext, id: string): Promise<void> {
  await lockPeople(context);
  const user = await getUserRow(context, id);
  if (!user.active) return;
  await assertNotLastHrManager(context, id);
  await context.db.updateTable('users').set({ active: false }).where('id', '=', id).execute();
  await recordAuditEntries(context, [{ action: 'user_deactivated', userId: id }]);
  await publishUserChange(context, [user.managerId]);
}
