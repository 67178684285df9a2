import { type DecimalSeparator, decimalSeparators } from '@parvis/core/rules/imports';

/** `digits` still has its separators. `unit` is the symbol or word beside the number, or empty. */
export type NumberCell = { sign: '' | '+' | '-'; digits: string; unit: string };

const numberPattern =
  /^([+-]?) ?([\p{L}\p{Sc}]*)(?:(?<=\p{L})\.)? ?([+-]?) ?([.,]?\d(?:[\d '.,]*\d)?) ?([+-]?) ?([\p{L}\p{Sc}]*)\.?$/u;
const exponentPattern = /^[+-]?\d+([.,]\d+)?e[+-]?\d{1,2}$/i;
const maxCellLength = 40;

const patternBySeparator: Record<DecimalSeparator, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[ ',]\d{3})+)(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[ '.]\d{3})+)(?:,(\d+))?$/,
};

/** Keeps the 15 digits that a spreadsheet shows, and pads three decimals so they cannot be read as thousands. */
export function formatNumberCell(value: number): string {
  const text = String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));
  return /\.\d{3}$/.test(text) ? `${text}0` : text;
}

/** Splits a cell such as `-110.7 €`, `(12.50)`, `12,50-` or `CHF 1'200.–`. */
export function splitNumberCell(cell: string): NumberCell | null {
  if (cell.length > maxCellLength) return null;
  const text = cell
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .replace(/[.,]-+(?=$| )/, '')
    .replace(/^\((.*)\)$/, '-$1');
  const match = numberPattern.exec(
    exponentPattern.test(text) ? formatNumberCell(Number(text.replace(',', '.'))) : text,
  );
  if (!match) return null;
  const [, outerSign = '', prefix = '', innerSign = '', digits = '', trailingSign = '', suffix = ''] = match;
  const sign = outerSign + innerSign + trailingSign;
  return sign === '' || sign === '+' || sign === '-' ? { sign, digits, unit: suffix || prefix } : null;
}

/** Returns `digits` with a point and no grouping, or null when they do not fit `separator`. */
export function parseDecimal(digits: string, separator: DecimalSeparator): string | null {
  const [match, integer = '', fraction] = patternBySeparator[separator].exec(digits) ?? [];
  if (!match) return null;
  return (integer.replace(/\D/g, '') || '0') + (fraction ? `.${fraction}` : '');
}

/** `12,5` fits one separator. Both fit `1,234`, which is ambiguous, and `12`, which is not. */
export function listFittingSeparators(digits: string): DecimalSeparator[] {
  return decimalSeparators.filter((separator) => patternBySeparator[separator].test(digits));
}

/** Returns the separator that `cells` prove, or undefined when they prove none or both. */
export function inferDecimalSeparator(cells: string[]): DecimalSeparator | undefined {
  const provenSeparators = new Set<DecimalSeparator | undefined>();
  for (const cell of cells) {
    const separators = listFittingSeparators(splitNumberCell(cell)?.digits ?? '');
    if (separators.length === 1) provenSeparators.add(separators[0]);
  }
  return provenSeparators.size === 1 ? [...provenSeparators][0] : undefined;
}
