import { addDays, validatePlainDate } from '@parvis/core/rules/dates';
import { type DateOrder, dateOrders } from '@parvis/core/rules/imports';
import { foldText } from '@parvis/core/rules/text';

const monthLocales = ['en', 'fr', 'de', 'nl', 'es', 'it', 'pt'];
const spreadsheetEpoch = '1899-12-30';
const maxCellLength = 60;

const timePattern = /(t|,? (at |a |um )?)\d{1,2}[:h]\d{2}.*$/;
const numericPattern = /^(\d{1,2})([./ -]) ?(\d{1,2})\2 ?(\d{4}|\d{2})\.?$/;
const unambiguousPatterns = [
  /^(?<year>\d{4})[./-](?<month>\d{1,2}|[a-z]+)[./-](?<day>\d{1,2})\.?$/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  /^([a-z]+[.,]? )?(?<day>\d{1,2})(st|nd|rd|th|er)?[./ -]*(?<month>[a-z]{3,})[.,/ -]*(?<year>\d{4}|\d{2})$/,
  /^([a-z]+[.,]? )?(?<month>[a-z]{3,})[./ -]+(?<day>\d{1,2})(st|nd|rd|th)?[,/ -]+(?<year>\d{4}|\d{2})$/,
];

const monthNames = monthLocales.flatMap((locale) =>
  (['long', 'short'] as const).flatMap((month) => {
    const formatter = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_item, index) => ({
      name: foldText(formatter.format(Date.UTC(2000, index))),
      month: String(index + 1),
    }));
  }),
);

/** `month` is a number, or the start of a month's name. */
function buildPlainDate(year = '', month = '', day = ''): string | null {
  const monthNumber = /\d/.test(month)
    ? month
    : (monthNames.find(({ name }) => name.startsWith(month))?.month ?? '');
  const fullYear = year.padStart(4, year >= '90' ? '19' : '20');
  const plainDate = `${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // `Date` rolls 30 February over into March.
  const exists = !Number.isNaN(Date.parse(plainDate)) && addDays(plainDate, 0) === plainDate;
  return exists && !validatePlainDate(plainDate) ? plainDate : null;
}

/** Returns `YYYY-MM-DD`, or null. `order` applies only to a numeric date that ends in its year. */
export function parseDateCell(cell: string, order: DateOrder): string | null {
  if (cell.length > maxCellLength) return null;
  const text = foldText(cell).replace(timePattern, '');
  const isSerialNumber = /^\d{5}([.,]\d+)?$/.test(text);
  if (isSerialNumber) return buildPlainDate(...addDays(spreadsheetEpoch, parseInt(text, 10)).split('-'));

  const [numericMatch, first, , second, year] = numericPattern.exec(text) ?? [];
  if (numericMatch)
    return order === 'day_first' ? buildPlainDate(year, second, first) : buildPlainDate(year, first, second);

  const parts = unambiguousPatterns.find((pattern) => pattern.test(text))?.exec(text)?.groups;
  return parts ? buildPlainDate(parts.year, parts.month, parts.day) : null;
}

/** Returns no date for an invalid cell, and two for an ambiguous one such as `01/02/2026`. */
export function listDateReadings(cell: string): string[] {
  return [...new Set(dateOrders.flatMap((order) => parseDateCell(cell, order) ?? []))];
}

/** Returns the order that `cells` prove, or undefined when they prove none or both. */
export function inferDateOrder(cells: string[]): DateOrder | undefined {
  const provenOrders = new Set<DateOrder | undefined>();
  for (const cell of new Set(cells)) {
    const orders = dateOrders.filter((order) => parseDateCell(cell, order));
    if (orders.length === 1) provenOrders.add(orders[0]);
  }
  // Every locale that separates with points puts the day before the month.
  if (provenOrders.size === 0 && cells.some((cell) => /^\d{1,2}\. ?\d{1,2}\./.test(cell))) return 'day_first';
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}
