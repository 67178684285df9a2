import type { ImportField } from '@parvis/core/rules/imports';
import type { ColumnMapping } from '../types';
import { splitHeaderUnit, toWords } from './cells';

/** How to recognize a field's column. The patterns are tested on the header after `toWords`. */
export type ColumnRule = {
  /** Comma-separated headers, best first. Case, accents, spaces and a trailing currency are ignored. */
  names: string;
  /** Matches other headers, which rank below `names`. */
  keywords?: RegExp;
  excludedKeywords?: RegExp;
  /** Most values must pass, unless the header is one of `names`. */
  isValue?: (cell: string) => boolean;
  /** Also applies `isValue` to `names`, for a header such as `Type` that has other meanings. */
  hasAmbiguousNames?: boolean;
  /** Chooses among the unused columns that pass `isValue` when no header matches. */
  pickByValues?: (columns: Column[]) => Column | undefined;
  /** A field that serves the same purpose. Once it is mapped, `pickByValues` is not used. */
  alternative?: ImportField;
  /** Breaks a tie between equal headers in favour of the column after this field's. */
  follows?: ImportField;
};

/** An earlier field wins a column that two fields match equally. */
export type ColumnRules = Partial<Record<ImportField, ColumnRule>>;

/** `values` is a sample of the cells that are not blank. */
export type Column = { index: number; header: string; values: string[] };

const keywordRank = 1000;

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

/** A lower rank is a better match. Returns undefined when `header` does not match. */
export function rankHeader(rule: ColumnRule, header: string): number | undefined {
  const { name, unit } = splitHeaderUnit(header);
  const words = toWords(name);
  // `Amount in EUR` beside `Amount` is the billed one.
  const unitBonus = unit ? 0.5 : 0;
  const nameIndex = removeSpaces(rule.names).split(',').indexOf(removeSpaces(words));
  if (nameIndex >= 0) return nameIndex - unitBonus;
  return rule.keywords?.test(words) && !rule.excludedKeywords?.test(words)
    ? keywordRank + 1 - unitBonus
    : undefined;
}

function hasValuesOf({ isValue }: ColumnRule, { values }: Column): boolean {
  return !isValue || values.filter(isValue).length * 2 > values.length;
}

function findColumnByHeader(
  rule: ColumnRule,
  columns: Column[],
  mapping: ColumnMapping,
  maxRank: number,
): Column | undefined {
  const preferredIndex = ((rule.follows && mapping[rule.follows]) ?? -1) + 1;
  const candidates = columns
    .map((column) => ({ column, rank: rankHeader(rule, column.header) ?? Infinity }))
    .filter(({ rank }) => rank < maxRank)
    .filter(
      ({ column, rank }) => (rank < keywordRank && !rule.hasAmbiguousNames) || hasValuesOf(rule, column),
    )
    .sort(
      (first, second) =>
        Math.sign(second.column.values.length) - Math.sign(first.column.values.length) ||
        first.rank - second.rank ||
        Math.abs(first.column.index - preferredIndex) - Math.abs(second.column.index - preferredIndex),
    );
  return candidates[0]?.column;
}

function findColumnByValues(rule: ColumnRule, columns: Column[], mapping: ColumnMapping): Column | undefined {
  if (rule.alternative && rule.alternative in mapping) return undefined;
  return rule.pickByValues?.(
    columns.filter(
      (column) => hasValuesOf(rule, column) && !rule.excludedKeywords?.test(toWords(column.header)),
    ),
  );
}

/** For `pickByValues`, where a choice between two columns would be a guess. */
export function pickOnlyColumn(columns: Column[]): Column | undefined {
  return columns.length === 1 ? columns[0] : undefined;
}

/** Assigns columns in three passes: by exact name, by keyword, then by their values. */
export function proposeMapping(rules: ColumnRules, columns: Column[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const passes: ((rule: ColumnRule, unusedColumns: Column[]) => Column | undefined)[] = [
    (rule, unusedColumns) => findColumnByHeader(rule, unusedColumns, mapping, keywordRank),
    (rule, unusedColumns) => findColumnByHeader(rule, unusedColumns, mapping, Infinity),
    (rule, unusedColumns) => findColumnByValues(rule, unusedColumns, mapping),
  ];
  for (const findColumn of passes) {
    for (const [field, rule] of Object.entries(rules) as [ImportField, ColumnRule][]) {
      if (field in mapping) continue;
      const column = findColumn(
        rule,
        columns.filter(({ index }) => !Object.values(mapping).includes(index)),
      );
      if (column) mapping[field] = column.index;
    }
  }
  return mapping;
}
