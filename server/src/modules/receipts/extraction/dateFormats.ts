import { validatePlainDate } from '@parvis/core/rules/dates';
import { createWordPattern, type Line } from './lines';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** `dates` holds each `YYYY-MM-DD` date that the matched text can mean. */
export type DateMatch = { match: RegExpExecArray; dates: string[] };

const monthPatterns = [
  /jan(uary|v|vier|uar|uari|ner)?|ene(ro)?|gen(naio)?/,
  /feb(ruary|ruar|ruari|rero|braio)?|fev(r|rier)?/,
  /mar(ch|s|z|zo)?|mrz|maart|mrt/,
  /apr(il|ile)?|avr(il)?|abr(il)?/,
  /mayo?|mai|mei|mag(gio)?/,
  /jun(e|i|io)?|juin|giu(gno)?/,
  /jul(y|i|io)?|juil(let)?|lug(lio)?/,
  /aug(ust|ustus)?|aout?|ago(sto)?/,
  /sep(t|tember|tembre|tiembre)?|settembre/,
  /o[ck]t(ober|obre|ubre)?|ott(obre)?/,
  /nov(ember|embre|iembre)?/,
  /de[cz](ember|embre)?|dic(iembre|embre)?/,
].map((pattern) => createWordPattern(pattern));

const yearFirstPattern = /(?<!\d)(?<year>20\d\d) ?[./-] ?(?<month>\d\d?) ?[./-] ?(?<day>\d\d?)(?!\d)/g;
const dayAndNamePattern =
  /(?<!\d)(?<day>\d\d?)(?:st|nd|rd|th|er| de)?[ ./-]*(?<month>[a-z]{3,10})(?: de)?[ .,/'’-]*(?<year>(?:20)?\d\d)(?![\d:]|[.,]\d)/g;
const nameAndDayPattern =
  /(?<![a-z])(?<month>[a-z]{3,10})[ .-]*(?<day>\d\d?)(?:st|nd|rd|th)?[ ,.'’-]+(?<year>(?:20)?\d\d)(?![\d:]|[.,]\d)/g;
// OCR confuses separators, so they may differ when a four-digit year shows that the text is a date.
const longNumericPattern =
  /(?<!\d)(?<first>\d\d?) ?(?<separator>[.,/-]) ?(?<second>\d\d?) ?[.,/-] ?(?<third>20\d\d)(?!\d(?!\d?:))/g;
const shortNumericPattern =
  /(?<!\d|\d[./-])(?<first>\d\d?) ?(?<separator>[./-]) ?(?<second>\d\d?) ?\k<separator> ?(?<third>\d\d)(?![\d:]|[./-]\d)/g;

function parseMonth(text: string): number {
  return Number(text) || monthPatterns.findIndex((pattern) => pattern.test(text)) + 1;
}

/** Returns an empty list when the parts are not a date of the calendar. */
function composeDate({ year = '', month = '', day = '' }: Record<string, string | undefined>): string[] {
  const date = [
    year.padStart(4, '20'),
    String(parseMonth(month)).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  const time = Date.parse(date);
  const isInCalendar = !Number.isNaN(time) && new Date(time).toISOString().startsWith(date);
  return isInCalendar && !validatePlainDate(date) ? [date] : [];
}

function interpretNumericDate({ groups }: RegExpExecArray, order: DateOrder | null): string[] {
  const { first, second, third, separator } = groups ?? {};
  if (order === 'yearFirst' && third?.length === 2)
    return composeDate({ year: first, month: second, day: third });
  const dayFirst = composeDate({ day: first, month: second, year: third });
  // No country that writes the month first separates with points.
  if (separator === '.' || separator === ',') return dayFirst;
  const monthFirst = composeDate({ month: first, day: second, year: third });
  const dates = [...new Set([...dayFirst, ...monthFirst])];
  if (dates.length === 2 && order === 'dayFirst') return dayFirst;
  if (dates.length === 2 && order === 'monthFirst') return monthFirst;
  return dates;
}

export function listDateMatches({ foldedText }: Line, order: DateOrder | null): DateMatch[] {
  const explicitMatches = [yearFirstPattern, dayAndNamePattern, nameAndDayPattern]
    .flatMap((pattern) => [...foldedText.matchAll(pattern)])
    .map((match) => ({ match, dates: composeDate(match.groups ?? {}) }));
  const numericMatches = [longNumericPattern, shortNumericPattern]
    .flatMap((pattern) => [...foldedText.matchAll(pattern)])
    .map((match) => ({ match, dates: interpretNumericDate(match, order) }));
  return [...explicitMatches, ...numericMatches]
    .filter(({ dates }) => dates.length > 0)
    .sort((first, second) => first.match.index - second.match.index);
}
