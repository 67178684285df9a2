import { importLimits } from '@parvis/core/rules/imports';
import { ApiError } from '../errors';

/** `row` starts at 1 and counts empty rows, as a spreadsheet does. */
export type SheetRow = { row: number; cells: string[] };

/** `rows` omits the empty ones. A CSV file is one sheet with an empty `name`. */
export type Sheet = { name: string; rows: SheetRow[] };

/** The most rows that can precede the data: titles, export details and the header. */
export const maxPreambleRows = 50;

export function assertDataRowCount(rowCount: number): void {
  if (rowCount > importLimits.rows)
    throw new ApiError('spreadsheet_too_many_rows', { rowCount: importLimits.rows });
}

export function assertSheetSize(rowCount: number, columnCount: number): void {
  assertDataRowCount(rowCount - maxPreambleRows);
  if (columnCount > importLimits.columns)
    throw new ApiError('spreadsheet_too_many_columns', { columnCount: importLimits.columns });
}

/** Removes invisible characters, and the `="…"` or leading apostrophe that keeps a cell as text. */
function normalizeCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/(?!\s)[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e]/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?(?:="(.*)" ?$|'(?=[=+@\d-]))/, '$1')
    .trim();
}

/** Returns null for an empty row. */
export function toSheetRow(texts: string[], row: number): SheetRow | null {
  const cells = texts.map((text) => text && normalizeCell(text));
  return cells.some(Boolean) ? { row, cells } : null;
}

const letterCount = 26;
const firstLetterCode = 'A'.charCodeAt(0);

/** Converts a zero-based `index` to `A`, `B`, … `AA`. */
export function getColumnLetters(index: number): string {
  const lastLetter = String.fromCharCode(firstLetterCode + (index % letterCount));
  return index < letterCount
    ? lastLetter
    : getColumnLetters(Math.floor(index / letterCount) - 1) + lastLetter;
}

/** Converts `A`, `B`, … `AA` to a number that starts at 1. */
export function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (total, letter) => total * letterCount + letter.charCodeAt(0) - firstLetterCode + 1,
    0,
  );
}
