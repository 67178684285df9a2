import { foldText } from '@parvis/core/rules/text';
import { type Expression, type RawBuilder, sql } from 'kysely';

const maxCount = 100;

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
  const patterns = foldText(search)
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql<boolean>`${sql.ref(foldedColumn)} like all(${patterns})`;
}

/** Counts the rows of `query` up to 100, so the cost does not grow with the company. */
export function countBounded(query: Expression<unknown>): RawBuilder<number> {
  return sql<number>`(select count(*) from (select from ${query} as matches limit ${sql.lit(maxCount)}) as bounded)`;
}
