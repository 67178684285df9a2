import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ImportRow } from '@parvis/core/api/imports';
import type { ImportField } from '@parvis/core/rules/imports';
import { foldText } from '@parvis/core/rules/text';
import type { UserContext } from '../../platform/context';
import { syncDepartmentUnits } from '../company/departments';
import {
  type EditPlan,
  planUserEdits,
  type UserEdit,
  type UserFields,
  type UserState,
} from '../people/editPlan';
import { listAllUsers, lockPeople } from '../people/hierarchy';
import { saveUserWrites } from '../people/userWrites';
import { createDuplicateValidator } from './duplicateRows';
import type { PersonRecord } from './parsing/peopleFormat';
import {
  createPersonLookup,
  getNumberKey,
  type KnownPerson,
  listNameWords,
  type PersonLookup,
  validateSingleMatch,
} from './personLookup';
import type { ImportPlan, ParsedFile, PlannedRow, RowError } from './types';

/** `user` is undefined for a new person. */
type RowEdit = UserEdit & { record: PersonRecord; user: UserState | undefined };

type ImportedField = Exclude<keyof UserFields, 'active'>;

const columnByField: Record<ImportedField, ImportField> = {
  name: 'name',
  email: 'email',
  employeeNumber: 'employeeNumber',
  role: 'role',
  department: 'department',
  managerId: 'manager',
  phone: 'phone',
  monthlyNetSalaryCents: 'salary',
};
const importedFields = Object.keys(columnByField) as ImportedField[];

function findUser(
  lookup: PersonLookup<UserState>,
  { employeeNumber, email }: PersonRecord,
): UserState | undefined {
  const [numberMatch, otherNumberMatch] = lookup.findByNumber(employeeNumber);
  if (numberMatch && numberMatch.employeeNumber === employeeNumber) return numberMatch;
  return lookup.findByEmail(email)[0] ?? (otherNumberMatch ? undefined : numberMatch);
}

/** A file of renumbered people must not hand one person's account to another. */
function isOtherPerson(user: UserState, { email, name }: PersonRecord): boolean {
  if (!email || !name || email === user.email) return false;
  const knownWords = listNameWords(user.name);
  return !listNameWords(name).some((word) => knownWords.includes(word));
}

function checkIdentity({ record, user }: RowEdit, hasEmailColumn: boolean): Omit<RowError, 'row'> | null {
  if (user) {
    if (!isOtherPerson(user, record)) return null;
    return {
      column: 'employeeNumber',
      value: record.employeeNumber,
      violation: { code: 'import_number_of_other_person', params: { name: user.name } },
    };
  }
  if (!record.email)
    return {
      column: 'email',
      violation: { code: hasEmailColumn ? 'import_email_required' : 'import_email_column_missing' },
    };
  return record.name ? null : { column: 'name', violation: { code: 'import_name_required' } };
}

/** Maps each spelling in the file to the company's own, or else to the file's most frequent one. */
function mapDepartmentSpellings(
  users: UserState[],
  records: PersonRecord[],
): Map<string | undefined, string | undefined> {
  const countBySpelling = new Map<string, number>();
  for (const { department } of records) {
    if (department) countBySpelling.set(department, (countBySpelling.get(department) ?? 0) + 1);
  }
  const fileSpellings = [...countBySpelling]
    .sort(([, firstCount], [, secondCount]) => firstCount - secondCount)
    .map(([spelling]) => spelling);
  const spellings = [...fileSpellings, ...new Set(users.map(({ department }) => department))];
  const spellingByKey = new Map(spellings.map((spelling) => [foldText(spelling), spelling]));
  return new Map(fileSpellings.map((spelling) => [spelling, spellingByKey.get(foldText(spelling))]));
}

function buildEdits(users: UserState[], records: PersonRecord[]): RowEdit[] {
  const lookup = createPersonLookup(users);
  const departmentBySpelling = mapDepartmentSpellings(users, records);
  return records.map((record) => {
    const { email, role, phone, employeeNumber } = record;
    const user = findUser(lookup, record);
    const hasSameNumber = getNumberKey(user?.employeeNumber ?? '') === getNumberKey(employeeNumber ?? '');
    const changes = {
      email,
      role,
      phone,
      name: user && record.isNamePartial ? undefined : record.name,
      employeeNumber: hasSameNumber ? undefined : employeeNumber,
      department: departmentBySpelling.get(record.department),
      monthlyNetSalaryCents: record.salaryCents,
    };
    return { id: user?.id ?? randomUUID(), record, user, changes };
  });
}

function checkRows(edits: RowEdit[], hasEmailColumn: boolean): RowError[] {
  const validateUniquePerson = createDuplicateValidator();
  const validateUniqueNumber = createDuplicateValidator();
  return edits.flatMap((edit): RowError | [] => {
    const { row, email = '', employeeNumber } = edit.record;
    const identityError = checkIdentity(edit, hasEmailColumn);
    if (identityError) return { row, ...identityError };
    const numberViolation = employeeNumber && validateUniqueNumber(employeeNumber, row);
    if (numberViolation)
      return { row, column: 'employeeNumber', value: employeeNumber, violation: numberViolation };
    const personViolation = validateUniquePerson(edit.user?.id ?? email, row);
    return personViolation ? { row, column: 'email', value: email, violation: personViolation } : [];
  });
}

function findManagers(lookup: PersonLookup<KnownPerson>, reference: string): KnownPerson[] {
  if (reference.includes('@')) return lookup.findByEmail(reference);
  const numberMatches = lookup.findByNumber(reference);
  return numberMatches.length > 0 ? numberMatches : lookup.findByName(reference);
}

/** Sets each edit's `managerId`. A manager may be anywhere in the file, or already in the company. */
function resolveManagers(users: UserState[], edits: RowEdit[]): RowError[] {
  const personById = new Map<string, KnownPerson>(users.map((user) => [user.id, user]));
  for (const { id, user, changes } of edits) {
    const {
      name = user?.name ?? '',
      email = user?.email ?? '',
      employeeNumber = user?.employeeNumber ?? null,
    } = changes;
    personById.set(id, { id, name, email, employeeNumber, active: true });
  }
  const lookup = createPersonLookup([...personById.values()]);
  return edits.flatMap(({ record: { row, manager }, changes }): RowError | [] => {
    if (!manager) return [];
    const matches = findManagers(lookup, manager);
    const violation = validateSingleMatch(matches);
    if (violation) return { row, column: 'manager', value: manager, violation };
    changes.managerId = matches[0]?.id;
    return [];
  });
}

function toRowErrors({ violations }: EditPlan, edits: RowEdit[]): RowError[] {
  const recordByUserId = new Map(edits.map(({ id, record }) => [id, record]));
  return violations.map(({ userId, field, violation }) => {
    const { row = null, email, employeeNumber, manager, role } = recordByUserId.get(userId) ?? {};
    const valueByField: Partial<Record<keyof UserFields, string>> = {
      email,
      employeeNumber,
      role,
      managerId: manager,
    };
    return { row, column: columnByField[field as ImportedField], value: valueByField[field], violation };
  });
}

function describeEdit({ id, record, user }: RowEdit, { userById }: EditPlan): PlannedRow {
  const { row } = record;
  if (user && !user.active)
    return { row, label: user.name, outcome: 'skipped', skipReason: 'inactivePerson' };
  const after = userById.get(id);
  if (!after)
    return { row, label: record.name ?? record.email ?? record.employeeNumber ?? '', outcome: 'refused' };

  function getDisplayValue(state: UserState | undefined, field: ImportedField): string | number | null {
    const value = field === 'managerId' ? userById.get(state?.managerId ?? '')?.name : state?.[field];
    return value === '' ? null : (value ?? null);
  }

  function listChanges(): ImportRow['changes'] {
    return importedFields
      .filter((field) => (user ? user[field] !== after?.[field] : field !== 'name' && field !== 'email'))
      .map((field) => ({
        field: columnByField[field],
        from: getDisplayValue(user, field),
        to: getDisplayValue(after, field),
      }))
      .filter(({ to }) => to !== null);
  }

  const summary = { row, label: after.name, detail: after.email, listChanges };
  if (!user) return { ...summary, outcome: 'created' };
  return {
    ...summary,
    outcome: importedFields.some((field) => user[field] !== after[field]) ? 'changed' : 'unchanged',
  };
}

export async function planPeopleImport(
  context: UserContext,
  { records, layout }: ParsedFile<PersonRecord>,
): Promise<ImportPlan> {
  await lockPeople(context);
  const users = await listAllUsers(context);
  const edits = buildEdits(users, records);
  const rowErrors = checkRows(edits, 'email' in layout.mapping);
  const refusedRows = new Set(rowErrors.map(({ row }) => row));
  const validEdits = edits.filter(
    ({ user, record }) => user?.active !== false && !refusedRows.has(record.row),
  );
  await yieldToEventLoop();
  const managerErrors = resolveManagers(users, validEdits);
  await yieldToEventLoop();
  const plan = planUserEdits(users, validEdits, context.company.domain);
  await yieldToEventLoop();
  return {
    rows: edits.map((edit) => describeEdit(edit, plan)),
    errors: [...rowErrors, ...managerErrors, ...toRowErrors(plan, validEdits)],
    async apply(onProgress) {
      await saveUserWrites(context, plan.writes, onProgress);
      await syncDepartmentUnits(context);
    },
  };
}
