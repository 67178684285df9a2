import { addDays } from '@parvis/core/rules/dates';
import { limits } from '@parvis/core/rules/limits';
import type { SheetRow } from '../../../platform/spreadsheets/sheet';
import { findKeyword, maskCardNumbers, toWords } from './cells';
import type { FileFormat } from './parseFile';
import {
  type Direction,
  patternByDirection,
  patternByUnbookedStatus,
  statementColumnRules,
} from './statementColumns';
import { type CellAmount, type TableReader, toExcerpt } from './TableReader';

/** `direction` is set when the row's column or its `marker`, such as `CR`, states it. */
type BilledAmount = CellAmount & { direction?: Direction; marker?: string };

export type StatementRecord = BilledAmount & {
  row: number;
  date: string;
  merchant: string;
  /** Whether the row's text speaks of a refund or of money received. */
  mentionsCredit: boolean;
  original?: CellAmount;
  last4?: string;
};

const creditWordsPattern =
  /refund|payment received|thank you|cashback|top ?up|credit transfer|rembours|\bavoir\b|gutschrift|erstattung|terugbetaling/;
const directionSuffixPattern = /(?<=[\d ])(CR|DR|[CDSH])$/i;
const unknownMerchant = '—';

/** A debit column may be written with or without minus signs; the rarer sign marks a reversal. */
function isReversal({ table }: TableReader, field: Direction, { sign }: CellAmount): boolean {
  const values =
    table.columns[table.mapping[field] ?? -1]?.values.filter((value) => /[1-9]/.test(value)) ?? [];
  const isUsuallyNegative = values.filter((value) => /[-−(]/.test(value)).length * 2 > values.length;
  return values.length > 0 && (sign === '-') !== isUsuallyNegative;
}

/** Returns the credit column less the debit column, or undefined when both are blank. */
function readSplitAmount(reader: TableReader, row: SheetRow): BilledAmount | undefined {
  let signedCents = 0;
  let lastAmount: CellAmount | undefined;
  for (const field of ['debit', 'credit'] as const) {
    const amount = reader.readAmount(row, field, 'currency');
    if (!amount) continue;
    const isCredit = (field === 'credit') !== isReversal(reader, field, amount);
    signedCents += isCredit ? amount.cents : -amount.cents;
    lastAmount = amount;
  }
  return (
    lastAmount && {
      currency: lastAmount.currency,
      cents: Math.abs(signedCents),
      sign: '',
      direction: signedCents > 0 ? 'credit' : 'debit',
    }
  );
}

function readBilledAmount(reader: TableReader, row: SheetRow): BilledAmount | undefined {
  const cell = reader.getCell(row, 'amount');
  if (!cell && !reader.getCell(row, 'debit') && !reader.getCell(row, 'credit')) {
    return reader.rejectCell(row, 'amount' in reader.table.mapping ? 'amount' : 'debit', {
      code: 'amount_invalid',
    });
  }
  const splitAmount = readSplitAmount(reader, row);
  const amount = reader.readAmount(
    row,
    'amount',
    'currency',
    cell.replace(directionSuffixPattern, '').trim(),
  );
  if (!amount) return splitAmount;
  if (splitAmount) return { ...amount, sign: '', direction: splitAmount.direction };
  const marker = directionSuffixPattern.exec(cell)?.[0] ?? reader.getCell(row, 'direction');
  return { ...amount, marker: toExcerpt(marker), direction: findKeyword(patternByDirection, marker) };
}

function readLast4(reader: TableReader, row: SheetRow): string | undefined {
  const cell = reader.getCell(row, 'card');
  if (!cell) return undefined;
  // A spreadsheet drops the leading zeros of `0042`.
  const digits = /^\d+$/.test(cell) ? cell.padStart(4, '0') : cell.replace(/[ -]/g, '');
  return (
    /(\d{4})[^\dXx*•]*$/.exec(digits)?.[1] ?? reader.rejectCell(row, 'card', { code: 'import_card_invalid' })
  );
}

function readMerchant(reader: TableReader, row: SheetRow): string {
  const text = reader.getCell(row, 'merchant') || reader.getCell(row, 'details') || unknownMerchant;
  return [...maskCardNumbers(text.slice(0, limits.noteLength))].slice(0, limits.nameLength).join('').trim();
}

export const statementFormat: FileFormat<StatementRecord> = {
  columnRules: statementColumnRules,
  findMissingColumn({ mapping }) {
    if (!('date' in mapping)) return 'import_date_column_missing';
    if (!('amount' in mapping || 'debit' in mapping || 'credit' in mapping))
      return 'import_amount_column_missing';
    return 'merchant' in mapping || 'details' in mapping ? null : 'import_merchant_column_missing';
  },
  listNumberColumns: () => ['amount', 'debit', 'credit', 'originalAmount'],
  readRecord(reader, row) {
    const unbookedStatus = findKeyword(
      patternByUnbookedStatus,
      `${reader.getCell(row, 'status')} ${reader.getCell(row, 'date')}`,
    );
    if (unbookedStatus) return reader.dropRow(row, unbookedStatus);

    const date = reader.readDate(row, 'date');
    const isDateCertain = !reader.findings.questions.dateOrder;
    if (date && isDateCertain && date > addDays(reader.options.today, 1))
      reader.rejectCell(row, 'date', { code: 'import_date_in_future' });
    const amount = readBilledAmount(reader, row);
    const original = reader.readAmount(row, 'originalAmount', 'originalCurrency');
    const last4 = readLast4(reader, row);
    if (!date || !amount) return undefined;
    const mentionsCredit = creditWordsPattern.test(toWords(row.cells.join(' ')));
    return {
      ...amount,
      row: row.row,
      date,
      merchant: readMerchant(reader, row),
      mentionsCredit,
      original,
      last4,
    };
  },
};
