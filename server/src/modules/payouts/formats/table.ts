import { sheetColumnTitles } from '@parvis/core/messages/payoutFiles';
import type { Language } from '@parvis/core/rules/language';
import type { OutputCell, OutputTable } from '../../../platform/spreadsheets/writer';

export type Table = Omit<OutputTable, 'name'>;

export type Column<Row> = [
  title: keyof typeof sheetColumnTitles,
  getCell: (row: Row) => OutputCell | undefined,
];

export function buildTable<Row>(rows: Row[], language: Language, columns: Column<Row>[]): Table {
  return {
    header: columns.map(([title]) => sheetColumnTitles[title][language]),
    rows: rows.map((row) => columns.map(([, getCell]) => getCell(row) ?? null)),
  };
}
