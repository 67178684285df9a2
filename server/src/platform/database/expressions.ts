import { foldText } from '@parvis/core/rules/text';
import { type Expression, type RawBuilder, sql } from 'kysely';

const maxCount = 100;
const maxSearchWords = 8;

/** Unlike `in`, this accepts an empty list and has one statement text for every length. */
export function isAnyOf(column: string, values: readonly (string | number)[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}

/** Inlines constants, since the planner cannot match a partial index against a parameter. */
export function isOneOfLiterals(column: string, literals: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} in (${sql.join(literals.map((literal) => sql.lit(literal)))})`;
}

/** True when `foldedColumn`, written with `foldText`, contains every word of `search`. */
export function containsWords(foldedColumn: string, search: string): RawBuilder<boolean> {
  // The planner expects LIKE to match almost nothing, and would sort every row instead of stopping at a page.
  const conditions = foldText(search)
    .split(' ', maxSearchWords)
    .map((word) => sql`strpos(${sql.ref(foldedColumn)}, ${word}) > 0`);
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}

/** Counts the rows of `query` up to 100, so the cost does not grow with the company. */
export function countBounded(query: Expression<unknown>): RawBuilder<number> {
  return sql<number>`(select count(*) from (select from ${query} as matches limit ${sql.lit(maxCount)}) as bounded)`;
}
