import { sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { acquireLock } from '../../platform/database/locks';
import { ApiError } from '../../platform/errors';
import { recordAuditEntries } from '../audit/entries';
import { getUserRow, listHrUserIds } from './directory';

/** The rules on loops, unique addresses and the last HR manager span rows, so such writes run one at a time. */
export function lockPeople(context: Context): Promise<void> {
  return acquireLock(context, 'people');
}

async function assertNoManagerCycle({ db }: Context, userId: string, managerId: string): Promise<void> {
  const { rows: chain } = await sql<{ id: string; name: string }>`
    with recursive chain as (
      select id, name, manager_id from users where id = ${managerId}
      union all
      select users.id, users.name, users.manager_id
      from chain join users on users.id = chain.manager_id where chain.id <> ${userId})
    select id, name from chain`.execute(db);
  const user = chain.find(({ id }) => id === userId);
  if (!user) return;
  const names = [user, ...chain].map(({ name }) => name).join(' → ');
  throw new ApiError('manager_cycle', { names }, { field: 'managerId' });
}

/** Checks that `managerId` can manage `userId`, and promotes them if they are an employee. */
export async function prepareManager(context: UserContext, userId: string, managerId: string): Promise<void> {
  const manager = await getUserRow(context, managerId);
  if (!manager.active) throw new ApiError('manager_inactive', {}, { field: 'managerId' });
  await assertNoManagerCycle(context, userId, managerId);
  if (manager.role !== 'employee') return;

  await context.db.updateTable('users').set({ role: 'manager' }).where('id', '=', managerId).execute();
  const details = { field: 'role', from: 'employee', to: 'manager' };
  await recordAuditEntries(context, [{ action: 'role_changed', userId: managerId, details }]);
}

export async function assertNotLastHrManager(context: Context, userId: string): Promise<void> {
  const hrUserIds = await listHrUserIds(context);
  if (hrUserIds.every((id) => id === userId)) throw new ApiError('last_hr_manager', {}, { field: 'role' });
}

export async function assertNoDirectReports({ db }: Context, userId: string): Promise<void> {
  const query = db
    .selectFrom('users')
    .select('id')
    .where('managerId', '=', userId)
    .where('active', 'is', true);
  if (await query.limit(1).executeTakeFirst())
    throw new ApiError('manager_has_reports', {}, { field: 'role' });
}
