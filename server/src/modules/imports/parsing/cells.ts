import { isCurrency } from '@parvis/core/rules/money';
import { foldText, validateEmail } from '@parvis/core/rules/text';
import { listDateReadings } from '../../../platform/spreadsheets/dates';
import { listFittingSeparators, splitNumberCell } from '../../../platform/spreadsheets/numbers';

/** The first code is assumed unless the company's currency is one of the others. */
const currenciesByUnit = new Map([
  ['€', ['EUR']],
  ['EURO', ['EUR']],
  ['EUROS', ['EUR']],
  ['£', ['GBP']],
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN']],
  ['¥', ['JPY', 'CNY']],
  ['FR', ['CHF']],
  ['KR', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['ZŁ', ['PLN']],
  ['KČ', ['CZK']],
  ['FT', ['HUF']],
]);

/** Reduces a header or a keyword to lower-case words: `Manager's E-Mail` becomes `manager s e mail`. */
export function toWords(text: string): string {
  return foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns the key of the first pattern that matches the words of `cell`. */
export function findKeyword<Key extends string>(
  patternByKey: Record<Key, RegExp>,
  cell: string,
): Key | undefined {
  const words = toWords(cell);
  return (Object.keys(patternByKey) as Key[]).find((key) => patternByKey[key].test(words));
}

/** `unit` is an ISO 4217 code or a symbol. */
export function findCurrency(unit: string, companyCurrency = ''): string | undefined {
  const code = unit.normalize('NFKC').toUpperCase();
  if (isCurrency(code)) return code;
  const codes = currenciesByUnit.get(code);
  return codes?.includes(companyCurrency) ? companyCurrency : codes?.[0];
}

/** Splits a header such as `Amount (EUR)` or `Montant en €`. `unit` is empty when it names no currency. */
export function splitHeaderUnit(header: string): { name: string; unit: string } {
  const [, name = '', unit = ''] =
    /^(.{1,80}?)[ _([]+(?:[ie]n )?([\p{L}\p{Sc}]+)[)\]]?$/iu.exec(header) ?? [];
  return findCurrency(unit) ? { name, unit } : { name: header, unit: '' };
}

export function isBlankCell(cell: string): boolean {
  return /^([-–—]*|n\/a|n\.a\.)$/i.test(cell) || cell === 'NULL';
}

/** Also accepts `Name <address>` and `mailto:address`, as copied from a mail client. */
export function extractEmail(cell: string): string {
  return (/<([^<>]+)>$/.exec(cell)?.[1] ?? cell).replace(/^mailto:/i, '');
}

export function isEmailCell(cell: string): boolean {
  return validateEmail(extractEmail(cell)) === null;
}

/** Excludes serial numbers, which only a header can tell from amounts. */
export function isDateCell(cell: string): boolean {
  return !/^\d{5}([.,]|$)/.test(cell) && listDateReadings(cell).length > 0;
}

export function isNumberCell(cell: string): boolean {
  const number = splitNumberCell(cell);
  if (!number || listFittingSeparators(number.digits).length === 0) return false;
  return number.unit === '' || findCurrency(number.unit) !== undefined;
}

/** Keeps the last four digits of anything as long as a card number. */
export function maskCardNumbers(text: string): string {
  return text.replace(/\d{9,}(\d{4})|(?:\d{4,6}[ -]){2,3}\d*(\d{4})/g, '…$1$2');
}
