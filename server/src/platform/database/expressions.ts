import { foldText } from '@parvis/core/rules/text';
import { type Expression, type RawBuilder, sql } from 'kysely';

const maxCount = 100;
const maxSearchWords = 8;

/** Unlike `in`, this accepts an empty list and its statement text does not grow with the list. */
export function isAnyOf(column: string, values: readonly (string | number)[]): RawBuilder<boolean> {
  // PostgreSQL would plan `any` again on each call with a single value.
  if (values.length === 1) return sql<boolean>`${sql.ref(column)} = ${values[0]}`;
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}

/** Inlines constants, since the planner cannot match a partial index against a parameter. */
export function isOneOfLiterals(column: string, literals: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} in (${sql.join(literals.map((literal) => sql.lit(literal)))})`;
}

export function splitSearchWords(search: string): string[] {
  return foldText(search).split(' ', maxSearchWords);
}

/** True when `foldedColumn`, written with `foldText`, contains every word of `search`. */
export function containsWords(foldedColumn: string, search: string): RawBuilder<boolean> {
  // The planner expects LIKE to match almost nothing, and would sort every row instead of stopping at a page.
  const conditions = splitSearchWords(search).map(
    (word) => sql`strpos(${sql.ref(foldedColumn)}, ${word}) > 0`,
  );
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}

/** Counts the rows of `query` up to 100, so the cost does not grow with the company. */
export function countBounded(query: Expression<unknown>): RawBuilder<number> {
  return sql<number>`(select count(*) from (select from ${query} as matches limit ${sql.lit(maxCount)}) as bounded)`;
}
