import type { Violation } from '@parvis/core/messages/errors';
import { foldText, normalizeEmail } from '@parvis/core/rules/text';

export type KnownPerson = {
  id: string;
  name: string;
  email: string;
  employeeNumber: string | null;
  active: boolean;
};

type KeyFunction = (text: string) => string;

/** Each function lists the people who match. Someone who left matches only when nobody active does. */
export type PersonLookup<Person> = Record<
  'findByEmail' | 'findByNumber' | 'findByName',
  (text?: string) => Person[]
>;

export function listNameWords(name: string): string[] {
  return foldText(name)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** `DUPONT, Jean` and `Jean Dupont` have the same key. */
function getNameKey(name: string): string {
  return listNameWords(name).sort().join(' ');
}

/** Ignores case, and the leading zeros that a spreadsheet drops. */
export function getNumberKey(employeeNumber: string): string {
  return employeeNumber.toLowerCase().replace(/^0+(?=.)/, '');
}

/** Builds its index on first use. */
function createFinder<Person extends KnownPerson>(
  people: Person[],
  field: 'name' | 'email' | 'employeeNumber',
  getKey: KeyFunction,
): (text?: string) => Person[] {
  let peopleByKey: Map<string, Person[]> | undefined;

  function buildIndex(): Map<string, Person[]> {
    const index = new Map<string, Person[]>();
    for (const person of people) {
      const key = getKey(person[field] ?? '');
      const matches = index.get(key);
      if (!matches || (person.active && !matches[0]?.active)) index.set(key, [person]);
      else if (person.active) matches.push(person);
    }
    index.delete('');
    return index;
  }

  return (text) => {
    if (!text) return [];
    peopleByKey ??= buildIndex();
    return peopleByKey.get(getKey(text)) ?? [];
  };
}

export function createPersonLookup<Person extends KnownPerson>(people: Person[]): PersonLookup<Person> {
  const findByExactNumber = createFinder(people, 'employeeNumber', String);
  const findBySimilarNumber = createFinder(people, 'employeeNumber', getNumberKey);
  return {
    findByEmail: createFinder(people, 'email', normalizeEmail),
    findByName: createFinder(people, 'name', getNameKey),
    findByNumber(text) {
      const exactMatches = findByExactNumber(text);
      return exactMatches.length > 0 ? exactMatches : findBySimilarNumber(text);
    },
  };
}

export function validateSingleMatch(matches: unknown[]): Violation | null {
  if (matches.length === 1) return null;
  return { code: matches.length === 0 ? 'import_person_unknown' : 'import_person_ambiguous' };
}
