import type { Violation } from '@parvis/core/messages/errors';
import type { ImportSkipReason } from '@parvis/core/messages/imports';
import { parseAmount } from '@parvis/core/rules/amounts';
import type { DateOrder, DecimalSeparator, ImportField } from '@parvis/core/rules/imports';
import { inferDateOrder, listDateReadings, parseDateCell } from '../../../platform/spreadsheets/dates';
import {
  inferDecimalSeparator,
  listFittingSeparators,
  type NumberCell,
  parseDecimal,
  splitNumberCell,
} from '../../../platform/spreadsheets/numbers';
import type { SheetRow } from '../../../platform/spreadsheets/sheet';
import type { Findings, ParseOptions } from '../types';
import { findCurrency, findKeyword, isBlankCell, maskCardNumbers, splitHeaderUnit } from './cells';
import type { Table } from './table';

/** A mapped field, or a column's index. */
export type ColumnKey = ImportField | number;

/** `cents` is unsigned. `currency` is the one that the cell or its header names. */
export type CellAmount = { cents: number; sign: NumberCell['sign']; currency: string | undefined };

const maxExcerptLength = 100;
const formulaErrorPattern = /^#(N\/A|NV|[A-Z/0]+[!?]|#+)$/;

/** Shortens text from the file for a response. */
export function toExcerpt(text: string): string {
  return maskCardNumbers(text.slice(0, 2 * maxExcerptLength)).slice(0, maxExcerptLength);
}

/** Reads typed values from a table. A blank or invalid cell reads as undefined; the latter also adds an error. */
export class TableReader {
  readonly findings: Findings = { rows: [], errors: [], questions: {} };
  private dateOrder: DateOrder | undefined;
  private decimalSeparator: DecimalSeparator | undefined;

  /** `numberColumns` share one decimal separator. */
  constructor(
    readonly table: Table,
    readonly options: ParseOptions,
    readonly numberColumns: ColumnKey[],
  ) {
    this.dateOrder = options.dateOrder;
    this.decimalSeparator = options.decimalSeparator;
  }

  getHeader(column: ColumnKey): string {
    return this.table.columns[this.getIndex(column)]?.header ?? '';
  }

  getCell({ cells }: SheetRow, column: ColumnKey): string {
    const cell = cells[this.getIndex(column)] ?? '';
    return isBlankCell(cell) ? '' : cell;
  }

  rejectCell(row: SheetRow, column: ColumnKey, violation: Violation): undefined {
    this.findings.errors.push({
      row: row.row,
      column,
      value: toExcerpt(this.getCell(row, column)),
      violation,
    });
  }

  /** Without a `skipReason`, the row is listed as refused. */
  dropRow({ row, cells }: SheetRow, skipReason?: ImportSkipReason): undefined {
    const label = toExcerpt(cells.filter(Boolean).join(' · '));
    this.findings.rows.push({ row, label, skipReason, outcome: skipReason ? 'skipped' : 'refused' });
  }

  readText(
    row: SheetRow,
    column: ColumnKey,
    validateText?: (text: string) => Violation | null,
  ): string | undefined {
    const cell = this.getCell(row, column);
    if (!cell) return undefined;
    if (formulaErrorPattern.test(cell)) return this.rejectCell(row, column, { code: 'import_formula_error' });
    const violation = validateText?.(cell);
    return violation ? this.rejectCell(row, column, violation) : cell;
  }

  readKeyword<Key extends string>(
    row: SheetRow,
    column: ColumnKey,
    patternByKey: Record<Key, RegExp>,
    violation: Violation,
  ): Key | undefined {
    const cell = this.getCell(row, column);
    return cell ? (findKeyword(patternByKey, cell) ?? this.rejectCell(row, column, violation)) : undefined;
  }

  /** A blank cell is an error here. */
  readDate(row: SheetRow, column: ColumnKey): string | undefined {
    const cell = this.getCell(row, column);
    const readings = listDateReadings(cell);
    const date = readings.length > 1 ? parseDateCell(cell, this.resolveDateOrder(row, column)) : readings[0];
    return date ?? this.rejectCell(row, column, { code: 'import_date_invalid' });
  }

  /** `digits` is returned with a point and no grouping. `text` replaces the cell's own. */
  readNumber(
    row: SheetRow,
    column: ColumnKey,
    violation: Violation,
    text = this.getCell(row, column),
  ): NumberCell | undefined {
    if (!text) return undefined;
    const number = splitNumberCell(text);
    if (!number) return this.rejectCell(row, column, violation);
    const [separator = 'point', otherSeparator] = listFittingSeparators(number.digits);
    const isAmbiguous = otherSeparator !== undefined && /[.,]/.test(number.digits);
    const digits = parseDecimal(
      number.digits,
      isAmbiguous ? this.resolveDecimalSeparator(row, column) : separator,
    );
    return digits ? { ...number, digits } : this.rejectCell(row, column, violation);
  }

  /** `currencyColumn` applies when neither the cell nor its header names a currency. */
  readAmount(
    row: SheetRow,
    column: ColumnKey,
    currencyColumn: ColumnKey,
    text?: string,
  ): CellAmount | undefined {
    const number = this.readNumber(row, column, { code: 'amount_invalid' }, text);
    if (!number) return undefined;
    const ownUnit = number.unit || splitHeaderUnit(this.getHeader(column)).unit;
    const columnUnit = this.getCell(row, currencyColumn);
    const currency = findCurrency(
      ownUnit || columnUnit,
      findCurrency(columnUnit, this.options.currency) ?? this.options.currency,
    );
    if (ownUnit && !currency) return this.rejectCell(row, column, { code: 'amount_invalid' });
    if (columnUnit && !currency) return this.rejectCell(row, currencyColumn, { code: 'currency_invalid' });

    // The padding keeps `parseAmount` from finding three decimals ambiguous again.
    const decimal = number.digits.includes('.') ? `${number.digits}000` : number.digits;
    const { cents, violation } = parseAmount(decimal, currency ?? this.options.currency);
    return violation ? this.rejectCell(row, column, violation) : { cents, sign: number.sign, currency };
  }

  /** Reads an amount that must be in the company's currency and not negative. */
  readCompanyCents(row: SheetRow, column: ColumnKey): number | undefined {
    const amount = this.readAmount(row, column, 'currency');
    if (!amount) return undefined;
    const companyCurrency = this.options.currency;
    const { cents, sign, currency = companyCurrency } = amount;
    if (currency !== companyCurrency)
      return this.rejectCell(row, column, {
        code: 'import_currency_mismatch',
        params: { currency, companyCurrency },
      });
    return sign === '-' && cents > 0
      ? this.rejectCell(row, column, { code: 'import_amount_negative' })
      : cents;
  }

  private getIndex(column: ColumnKey): number {
    return typeof column === 'number' ? column : (this.table.mapping[column] ?? Infinity);
  }

  private listCells(columns: ColumnKey[]): string[] {
    return this.table.dataRows.flatMap((row) => columns.map((column) => this.getCell(row, column)));
  }

  /** When the file does not tell, this asks, and the preview continues with the first answer. */
  private resolveDateOrder(row: SheetRow, column: ColumnKey): DateOrder {
    this.dateOrder ??= inferDateOrder(this.listCells([column]));
    if (!this.dateOrder) {
      const params = { row: String(row.row), value: this.getCell(row, column) };
      this.findings.questions.dateOrder = { code: 'import_date_order_ambiguous', params };
      this.dateOrder = 'day_first';
    }
    return this.dateOrder;
  }

  private resolveDecimalSeparator(row: SheetRow, column: ColumnKey): DecimalSeparator {
    this.decimalSeparator ??= inferDecimalSeparator(this.listCells(this.numberColumns));
    if (!this.decimalSeparator) {
      const value = this.getCell(row, column);
      this.findings.questions.decimalSeparator = {
        code: 'import_decimal_separator_ambiguous',
        params: { row: String(row.row), value },
      };
      // Until it is answered, the preview reads the separator as grouping, which no amount's precision refuses.
      this.decimalSeparator = value.includes(',') ? 'point' : 'comma';
    }
    return this.decimalSeparator;
  }
}
