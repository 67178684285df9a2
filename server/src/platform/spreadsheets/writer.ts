import type { SpreadsheetFormat } from '@parvis/core/rules/imports';
import type { Language } from '@parvis/core/rules/language';
import { formatDecimal, getDecimalCount } from '@parvis/core/rules/money';
import type { Cell } from 'write-excel-file/node';
import type { Download } from '../http/fileTransfer';

/** A string is always written as text, even when it starts like a formula. `date` is `YYYY-MM-DD`. */
export type OutputCell = string | number | { cents: number; currency: string } | { date: string } | null;

/** `name` is the file's name without its extension. */
export type OutputTable = { name: string; header: string[]; rows: OutputCell[][] };

const byteOrderMark = '\ufeff';
const minColumnWidth = 20;

function toCsvCell(cell: OutputCell, language: Language): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return /^(\s*[=+@-]|[\t\r])/.test(cell) ? `'${cell}` : cell;
  if (typeof cell === 'object' && 'date' in cell) return cell.date;
  const decimal = typeof cell === 'number' ? String(cell) : formatDecimal(cell.cents, cell.currency);
  return language === 'fr' ? decimal.replace('.', ',') : decimal;
}

async function writeCsv({ name, header, rows }: OutputTable, language: Language): Promise<Download> {
  const { default: Papa } = await import('papaparse');
  const textRows = [header, ...rows].map((cells) => cells.map((cell) => toCsvCell(cell, language)));
  const text = Papa.unparse(textRows, { delimiter: language === 'fr' ? ';' : ',' });
  // Without the mark, Excel reads UTF-8 as Windows-1252.
  return {
    fileName: `${name}.csv`,
    contentType: 'text/csv; charset=utf-8',
    bytes: Buffer.from(`${byteOrderMark}${text}\r\n`),
  };
}

function toXlsxCell(cell: OutputCell): Cell {
  if (cell === null || typeof cell === 'number') return cell;
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  if ('date' in cell) return { type: Date, value: new Date(cell.date), format: 'yyyy-mm-dd' };
  const format = `#,##${(0).toFixed(getDecimalCount(cell.currency))}`;
  return { type: Number, value: Number(formatDecimal(cell.cents, cell.currency)), format };
}

async function writeXlsx({ name, header, rows }: OutputTable): Promise<Download> {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const headerCells = header.map((value): Cell => ({ type: String, value, fontWeight: 'bold' }));
  const columns = header.map((title) => ({ width: Math.max(minColumnWidth, title.length + 2) }));
  const workbook = writeExcelFile([headerCells, ...rows.map((cells) => cells.map(toXlsxCell))], {
    columns,
    stickyRowsCount: 1,
  });
  return {
    fileName: `${name}.xlsx`,
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    bytes: await workbook.toBuffer(),
  };
}

/** A French CSV file has semicolons and decimal commas, as Excel expects there. Each library loads on first use. */
export function writeSpreadsheet(
  table: OutputTable,
  format: SpreadsheetFormat,
  language: Language,
): Promise<Download> {
  return format === 'csv' ? writeCsv(table, language) : writeXlsx(table);
}
