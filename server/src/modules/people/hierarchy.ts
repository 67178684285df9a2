import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { acquireLock } from '../../platform/database/locks';
import type { UserEdit, UserState } from './editPlan';

const stateColumns = [
  'id',
  'name',
  'email',
  'role',
  'department',
  'managerId',
  'employeeNumber',
  'phone',
  'monthlyNetSalaryCents',
  'active',
] as const;

/** The rules on loops, unique addresses and the last HR manager span rows, so such writes run one at a time. */
export function lockPeople(context: Context): Promise<void> {
  return acquireLock(context, 'people');
}

export function listAllUsers({ db }: Context): Promise<UserState[]> {
  return db.selectFrom('users').select(stateColumns).execute();
}

/**
 * Returns the users that the rules need for one edit: its subject, the chain above the new manager, the
 * holders of the new address and number, two HR managers and one direct report.
 */
export function listRelatedUsers({ db }: Context, { id, changes }: UserEdit): Promise<UserState[]> {
  const { managerId = null, email = null, employeeNumber = null } = changes;
  const isRelated = sql<boolean>`id = any(array(
    with recursive chain as (
      select id, manager_id from users where id = ${managerId}
      union select users.id, users.manager_id from chain join users on users.id = chain.manager_id)
    select id from chain
    union all select ${id}::uuid
    union all select id from users where email = ${email}
    union all select id from users where employee_number = ${employeeNumber}
    union all (select id from users where role = 'hr' and active limit 2)
    union all (select id from users where manager_id = ${id} and active limit 1)))`;
  return db.selectFrom('users').select(stateColumns).where(isRelated).execute();
}
