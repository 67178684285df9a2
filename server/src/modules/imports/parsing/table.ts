import type { ImportOptions } from '@parvis/core/api/imports';
import type { ImportField } from '@parvis/core/rules/imports';
import {
  assertDataRowCount,
  maxPreambleRows,
  type Sheet,
  type SheetRow,
} from '../../../platform/spreadsheets/sheet';
import type { ColumnMapping } from '../types';
import { isBlankCell, isDateCell, isEmailCell, isNumberCell, toWords } from './cells';
import { type Column, type ColumnRules, proposeMapping, rankHeader } from './columnMatching';

export type Table = {
  sheetName: string;
  columns: Column[];
  mapping: ColumnMapping;
  dataRows: SheetRow[];
  summaryRows: SheetRow[];
};

const sampleSize = 100;
const totalPattern =
  /^((grand|sub|sous) ?)?(totals?|totaux|totaal|totale|sum|summe|gesamt|gesamtsumme)\b|^(solde|saldo|balance|kontostand)\b/;
const balancePattern =
  /^((opening|closing|previous|new) balance|balance (brought|carried) forward|(ancien|nouveau) solde|(anfangs|end)saldo)$/i;

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

function hasDateOrEmail(cells: string[]): boolean {
  return cells.some((cell) => isEmailCell(cell) || isDateCell(cell));
}

function countKnownHeaders(rules: ColumnRules, { cells }: SheetRow): number {
  return cells.filter(
    (cell) => cell && Object.values(rules).some((rule) => rankHeader(rule, cell) !== undefined),
  ).length;
}

/** Returns the row of labels that names the most fields, or undefined for a file without a header. */
function findHeaderRow(rules: ColumnRules, rows: SheetRow[]): SheetRow | undefined {
  const firstRows = rows.slice(0, maxPreambleRows);
  const filledWidth = Math.max(0, ...firstRows.map(countFilledCells));
  const wideRows = firstRows.filter((row) => countFilledCells(row) * 2 > filledWidth);
  const firstDataRow =
    wideRows.find(({ cells }) => hasDateOrEmail(cells) || cells.some(isNumberCell))?.row ?? Infinity;
  const [best] = wideRows
    .filter(({ cells }) => !hasDateOrEmail(cells))
    .map((row) => ({ ...row, knownCount: countKnownHeaders(rules, row) }))
    // Export details can look like data, so a row that names several fields may also follow them.
    .filter(({ row, knownCount }) => knownCount > 1 || row < firstDataRow)
    .sort(
      (first, second) =>
        second.knownCount - first.knownCount || countFilledCells(second) - countFilledCells(first),
    );
  return best;
}

/** A merchant or a person named Total is told from a totals row by its date or address. */
function isSummaryRow({ cells }: SheetRow, header: SheetRow | undefined): boolean {
  if (header?.cells.every((name, index) => name === cells[index])) return true;
  if (cells.some((cell) => balancePattern.test(cell))) return true;
  const label = cells.find((cell) => /\p{L}/u.test(cell)) ?? '';
  return totalPattern.test(label.toLowerCase()) && !hasDateOrEmail(cells);
}

/** `Nom` and `Name` mean the last name when the first name has its own column. */
function resolveLastNameColumn({ name, ...mapping }: ColumnMapping, columns: Column[]): ColumnMapping {
  if (name === undefined) return mapping;
  const isSingleWord = !toWords(columns[name]?.header ?? '').includes(' ');
  return isSingleWord && 'firstName' in mapping && !('lastName' in mapping)
    ? { ...mapping, lastName: name }
    : { ...mapping, name };
}

function buildMapping(
  rules: ColumnRules,
  columns: Column[],
  overrides: ImportOptions['mapping'] = {},
): ColumnMapping {
  const proposal = resolveLastNameColumn(proposeMapping(rules, columns), columns);
  const mapping: ColumnMapping = {};
  for (const field of Object.keys(rules) as ImportField[]) {
    const isReassigned = Object.values(overrides).includes(proposal[field] ?? -1);
    const index = field in overrides || isReassigned ? overrides[field] : proposal[field];
    if (typeof index === 'number' && index < columns.length) mapping[field] = index;
  }
  return mapping;
}

function sampleValues(rows: SheetRow[], columnIndex: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell && !isBlankCell(cell)) values.push(cell);
    if (values.length === sampleSize) break;
  }
  return values;
}

export function buildTable(
  rules: ColumnRules,
  { name, rows }: Sheet,
  overrides: ImportOptions['mapping'],
): Table {
  const header = findHeaderRow(rules, rows);
  const dataRows: SheetRow[] = [];
  const summaryRows: SheetRow[] = [];
  for (const row of rows) {
    if (row.row > (header?.row ?? 0)) (isSummaryRow(row, header) ? summaryRows : dataRows).push(row);
  }
  assertDataRowCount(dataRows.length);

  const sampleRows = dataRows.slice(0, sampleSize);
  const columnCount = header?.cells.length ?? Math.max(0, ...sampleRows.map(({ cells }) => cells.length));
  const columns = Array.from({ length: columnCount }, (_item, index) => ({
    index,
    header: header?.cells[index] ?? '',
    values: sampleValues(dataRows, index),
  }));
  return {
    sheetName: name,
    columns,
    mapping: buildMapping(rules, columns, overrides),
    dataRows,
    summaryRows,
  };
}
