import type { ErrorCode } from '@parvis/core/messages/errors';
import { ApiError } from '../../../platform/errors';
import { readSpreadsheet } from '../../../platform/spreadsheets/reader';
import { getColumnLetters, type SheetRow } from '../../../platform/spreadsheets/sheet';
import type { ParsedFile, ParseOptions } from '../types';
import type { ColumnRules } from './columnMatching';
import { buildTable, type Table } from './table';
import { type ColumnKey, TableReader, toExcerpt } from './TableReader';

/** What differs between the kinds of file. */
export type FileFormat<Item> = {
  columnRules: ColumnRules;
  findMissingColumn: (table: Table) => ErrorCode | null;
  listNumberColumns: (table: Table) => ColumnKey[];
  /** Returns undefined after it has dropped the row or rejected one of its cells. */
  readRecord: (reader: TableReader, row: SheetRow) => Item | undefined;
};

function readRecords<Item>(format: FileFormat<Item>, reader: TableReader): Item[] {
  const { table, options, findings } = reader;
  const excludedRows = new Set(options.excludedRows);
  for (const row of table.summaryRows) reader.dropRow(row, 'summary');

  function readRow(row: SheetRow): Item | undefined {
    if (excludedRows.has(row.row)) return reader.dropRow(row, 'excluded');
    if (row.cells.slice(table.columns.length).some(Boolean)) {
      findings.errors.push({ row: row.row, violation: { code: 'import_extra_cells' } });
      return reader.dropRow(row);
    }
    const errorCount = findings.errors.length;
    const record = format.readRecord(reader, row);
    return findings.errors.length > errorCount ? reader.dropRow(row) : record;
  }
  return table.dataRows.map(readRow).filter((record) => record !== undefined);
}

export async function parseFile<Item>(
  format: FileFormat<Item>,
  bytes: Buffer,
  options: ParseOptions,
): Promise<ParsedFile<Item>> {
  const tables = (await readSpreadsheet(bytes))
    .map((sheet) => buildTable(format.columnRules, sheet, options.mapping))
    .filter(({ dataRows }) => dataRows.length > 0);
  const usableTables = tables.filter((candidate) => !format.findMissingColumn(candidate));
  const chosenTable = tables.find(({ sheetName }) => sheetName === options.sheet);
  const table = chosenTable ?? usableTables[0] ?? tables[0];
  if (!table) throw new ApiError('import_empty');

  const reader = new TableReader(table, options, format.listNumberColumns(table));
  if (!chosenTable && usableTables.length > 1) {
    const names = usableTables.map(({ sheetName }) => sheetName).join(', ');
    reader.findings.questions.sheet = { code: 'import_sheet_ambiguous', params: { names } };
  }
  const missingColumnCode = format.findMissingColumn(table);
  if (missingColumnCode) reader.findings.errors.push({ row: null, violation: { code: missingColumnCode } });

  const usedColumns = [...Object.values(table.mapping), ...reader.numberColumns];
  const columns = table.columns.map(({ index, header, values }) => ({
    used: usedColumns.includes(index),
    name: toExcerpt(header) || getColumnLetters(index),
    sample: toExcerpt(values[0] ?? ''),
  }));
  return {
    layout: {
      sheets: tables.map(({ sheetName }) => sheetName),
      sheet: table.sheetName,
      columns,
      mapping: table.mapping,
    },
    records: missingColumnCode ? [] : readRecords(format, reader),
    findings: reader.findings,
  };
}
