import type { Violation } from '@parvis/core/messages/errors';
import { type Role, validateEmailDomain } from '@parvis/core/rules/people';
import { listFieldChanges } from '../audit/entries';

export type UserFields = {
  name: string;
  email: string;
  role: Role;
  department: string;
  managerId: string | null;
  employeeNumber: string | null;
  phone: string | null;
  monthlyNetSalaryCents: number | null;
  active: boolean;
};
export type UserState = UserFields & { id: string };

/** An `id` that no user has creates one, so `changes` must then hold `name` and `email`. */
export type UserEdit = { id: string; changes: Partial<UserFields> };
export type UserWrite = { before: UserState | undefined; after: UserState };
type EditViolation = { userId: string; field: keyof UserFields; violation: Violation };
export type EditPlan = { writes: UserWrite[]; violations: EditViolation[]; userById: UserById };

type UserById = Map<string, UserState>;

const maxCycleNames = 10;

const newUserDefaults: UserFields = {
  name: '',
  email: '',
  role: 'employee',
  department: '',
  managerId: null,
  employeeNumber: null,
  phone: null,
  monthlyNetSalaryCents: null,
  active: true,
};

function applyEdits(users: UserById, edits: UserEdit[]): UserById {
  const userById = new Map(users);
  for (const { id, changes } of edits) {
    const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
    userById.set(id, { ...(users.get(id) ?? newUserDefaults), ...Object.fromEntries(definedChanges), id });
  }
  return userById;
}

function promoteManagers(userById: UserById): void {
  for (const { active, managerId } of userById.values()) {
    const manager = active && managerId ? userById.get(managerId) : undefined;
    if (manager?.role === 'employee') userById.set(manager.id, { ...manager, role: 'manager' });
  }
}

function listUsersWithNew(field: keyof UserFields, writes: UserWrite[]): UserState[] {
  return writes
    .filter(({ before, after }) => after[field] !== null && after[field] !== before?.[field])
    .map(({ after }) => after);
}

function checkUsers(
  field: keyof UserFields,
  users: UserState[],
  validateUser: (user: UserState) => Violation | null,
): EditViolation[] {
  return users.flatMap((user) => {
    const violation = validateUser(user);
    return violation ? [{ userId: user.id, field, violation }] : [];
  });
}

/** A value that an edit frees stays taken until the next call, as the unique index checks row by row. */
function checkUnique(
  field: 'email' | 'employeeNumber',
  users: UserState[],
  writes: UserWrite[],
): EditViolation[] {
  const takenValues = new Set(users.map((user) => user[field]));
  return checkUsers(field, listUsersWithNew(field, writes), (user) => {
    if (takenValues.has(user[field]))
      return { code: field === 'email' ? 'email_taken' : 'employee_number_taken' };
    takenValues.add(user[field]);
    return null;
  });
}

/** Visits each user once, so the cost is linear however deep the hierarchy is. */
function findManagerCycles(startUsers: UserState[], userById: UserById): UserState[][] {
  const visitedIds = new Set<string>();
  return startUsers.flatMap((startUser) => {
    const chain: UserState[] = [];
    let user: UserState | undefined = startUser;
    while (user && !visitedIds.has(user.id)) {
      visitedIds.add(user.id);
      chain.push(user);
      user = userById.get(user.managerId ?? '');
    }
    return user && chain.includes(user) ? [[...chain.slice(chain.indexOf(user)), user]] : [];
  });
}

function checkManagers(writes: UserWrite[], userById: UserById): EditViolation[] {
  const movedUsers = listUsersWithNew('managerId', writes);
  const cycleNamesByUserId = new Map<string, string>();
  for (const cycle of findManagerCycles(movedUsers, userById)) {
    const names = cycle
      .slice(0, maxCycleNames)
      .map(({ name }) => name)
      .join(' → ');
    for (const { id } of cycle)
      cycleNamesByUserId.set(id, cycle.length > maxCycleNames ? `${names} → …` : names);
  }
  return checkUsers('managerId', movedUsers, ({ id, managerId }) => {
    const manager = userById.get(managerId ?? '');
    if (!manager) return { code: 'not_found' };
    if (!manager.active) return { code: 'manager_inactive' };
    const names = cycleNamesByUserId.get(id);
    return names ? { code: 'manager_cycle', params: { names } } : null;
  });
}

function isActiveHrManager(user: UserState | undefined): boolean {
  return user?.role === 'hr' && user.active;
}

function checkLastHrManager(writes: UserWrite[], userById: UserById): EditViolation[] {
  if ([...userById.values()].some(isActiveHrManager)) return [];
  const removedUsers = writes.filter(({ before }) => isActiveHrManager(before)).map(({ after }) => after);
  return checkUsers('role', removedUsers, () => ({ code: 'last_hr_manager' }));
}

/**
 * Holds every rule that spans people, for the forms and for imports. `users` is the whole company, or at
 * least the users that `listRelatedUsers` returns for each edit. `userById` is the state after the edits.
 */
export function planUserEdits(users: UserState[], edits: UserEdit[], domain: string): EditPlan {
  const currentUserById = new Map(users.map((user) => [user.id, user]));
  const userById = applyEdits(currentUserById, edits);
  promoteManagers(userById);

  const writes = [...userById.values()]
    .map((after) => ({ before: currentUserById.get(after.id), after }))
    .filter(({ before, after }) => !before || listFieldChanges(before, after).length > 0);
  const violations = [
    ...checkUsers('email', listUsersWithNew('email', writes), ({ email }) =>
      validateEmailDomain(email, domain),
    ),
    ...checkUnique('email', users, writes),
    ...checkUnique('employeeNumber', users, writes),
    ...checkManagers(writes, userById),
    ...checkLastHrManager(writes, userById),
  ];
  return { writes, violations, userById };
}
