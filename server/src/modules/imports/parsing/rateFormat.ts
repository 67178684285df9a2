import { isCurrency, validateRate } from '@parvis/core/rules/money';
import type { SheetRow } from '../../../platform/spreadsheets/sheet';
import { isDateCell, isNumberCell } from './cells';
import { type ColumnRules, pickOnlyColumn } from './columnMatching';
import type { FileFormat } from './parseFile';
import type { Table } from './table';
import type { ColumnKey, TableReader } from './TableReader';

export type RateRecord = { row: number; date: string; rateByCurrency: Record<string, string> };

/** Reads `USD`, `EUR/USD` or `US dollar (USD)`. Withdrawn currencies, which the ECB's history keeps, are not found. */
function findQuotedCurrency(text: string): string | undefined {
  const match = /^(?:EUR[ /_-]?)?([A-Z]{3})$|\(([A-Z]{3})\)$/.exec(text.toUpperCase());
  const code = match?.[1] ?? match?.[2] ?? '';
  return isCurrency(code) && code !== 'EUR' ? code : undefined;
}

const columnRules: ColumnRules = {
  date: {
    names: 'date, day, time period, period, jour, datum',
    keywords: /date|datum/,
    isValue: isDateCell,
    pickByValues: pickOnlyColumn,
  },
  currency: {
    names: 'currency, currency code, code, iso code, devise, code devise, monnaie, wahrung',
    isValue: (cell) => findQuotedCurrency(cell) !== undefined,
    hasAmbiguousNames: true,
    pickByValues: pickOnlyColumn,
  },
  rate: {
    names:
      'units per, unites par, rate, exchange rate, taux, taux de change, cours, kurs, wechselkurs, obs value, value, valeur',
    keywords: /\brate\b|taux|cours|kurs/,
    isValue: isNumberCell,
  },
};

/** A file has either a row for each rate or, as the ECB's has, a column for each currency. */
function listRateColumns({ mapping, columns }: Table): ColumnKey[] {
  if ('currency' in mapping && 'rate' in mapping) return ['rate'];
  return columns.filter(({ header }) => findQuotedCurrency(header)).map(({ index }) => index);
}

function readRate(reader: TableReader, row: SheetRow, column: ColumnKey): string | undefined {
  const number = reader.readNumber(row, column, { code: 'rate_invalid' });
  if (!number) return undefined;
  const isValid = number.sign !== '-' && number.unit === '' && !validateRate(number.digits);
  return isValid
    ? number.digits.replace(/(\.\d*?)0+$/, '$1').replace(/\.$/, '')
    : reader.rejectCell(row, column, { code: 'rate_invalid' });
}

export const rateFormat: FileFormat<RateRecord> = {
  columnRules,
  findMissingColumn(table) {
    if (!('date' in table.mapping)) return 'import_date_column_missing';
    return listRateColumns(table).length > 0 ? null : 'import_rate_column_missing';
  },
  listNumberColumns: listRateColumns,
  readRecord(reader, row) {
    const filledColumns = reader.numberColumns.filter((column) => reader.getCell(row, column));
    const isEuroRow = reader.getCell(row, 'currency').toUpperCase() === 'EUR';
    if (filledColumns.length === 0 || isEuroRow) return reader.dropRow(row, 'noValue');
    const date = reader.readDate(row, 'date');
    const rateByCurrency: RateRecord['rateByCurrency'] = {};
    for (const column of filledColumns) {
      const currency = findQuotedCurrency(
        column === 'rate' ? reader.getCell(row, 'currency') : reader.getHeader(column),
      );
      const rate = readRate(reader, row, column);
      if (!currency) reader.rejectCell(row, 'currency', { code: 'currency_invalid' });
      else if (rate) rateByCurrency[currency] = rate;
    }
    return date ? { row: row.row, date, rateByCurrency } : undefined;
  },
};
