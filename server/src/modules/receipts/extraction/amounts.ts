import { limits } from '@parvis/core/rules/limits';
import { classifyText, type Label } from './labels';
import { getMatchConfidence, type Line } from './lines';

/** `cents` has no sign. Only the last amount of a line has its `label`. */
export type Amount = {
  cents: number;
  isNegative: boolean;
  confidence: number;
  label: Label | null;
  lineIndex: number;
};

/** A receipt may print fewer decimals than its currency has, as in `12 €`. */
export type AmountFormat = { printedDecimalCount: number; currencyDecimalCount: number };

// The boundaries exclude parts of dates, times, references and percentages.
const startBoundary = /(?<!\d|\d[.,:/-])/.source;
const endBoundary = /(?!\d|[.,:/-]\d|[.,] \d{4}| ?%)/.source;
// A space groups digits only without a decimal point, since `2 150.00` is usually a quantity and a price.
const integerPart = /[1-9]\d{0,2}(?:[.,'’]\d{3})+|[1-9]\d{0,2}(?: \d{3})+(?!\.)|0|[1-9]\d{0,6}/.source;
const omittedZero = /(?<=[^\d ] |-)(?=\.\d)/.source;

export function createAmountPattern(decimalCount: number): RegExp {
  const fractionPart =
    decimalCount > 0 ? ` ?[.,] ?(?:(?<fraction>\\d{${decimalCount}})|(?<=\\d[.,])[-–—]+)` : '';
  return new RegExp(
    `${startBoundary}(?<integer>${integerPart}|${omittedZero})${fractionPart}${endBoundary}`,
    'g',
  );
}

/** Undoes common OCR errors in an amount, keeping the length of `text`. */
function repairDigits(text: string, label: Label | null): string {
  const withZeros = text.replace(/(?<!\p{L})[\dO]+[.,] ?[\dO]{2}(?!\p{L})/gu, (amount) =>
    amount.replaceAll('O', '0'),
  );
  // On other lines a colon is more likely part of a time.
  const expectsAmount = label === 'total' || label === 'finalTotal' || label === 'tax';
  return expectsAmount ? withZeros.replace(/(?<=^\D*\d+):(?=\d\d\D*$)/, '.') : withZeros;
}

/** An amount with no words beside it takes the label of the line above, unless that line has an amount. */
function findLabel(line: Line, previousLine: Line | undefined, amountPattern: RegExp): Label | null {
  const label = classifyText(line.foldedText);
  if (label || !previousLine || /[a-z]{4}/.test(line.foldedText)) return label;
  return previousLine.text.match(amountPattern) ? null : classifyText(previousLine.foldedText);
}

export function listAmounts(lines: Line[], format: AmountFormat): Amount[] {
  const amountPattern = createAmountPattern(format.printedDecimalCount);
  const amounts = lines.flatMap((line, lineIndex) => {
    const label = findLabel(line, lines[lineIndex - 1], amountPattern);
    return [...repairDigits(line.text, label).matchAll(amountPattern)].map((match, index, matches) => {
      const { integer = '', fraction = '' } = match.groups ?? {};
      // Three amounts make a row of a table, whose last column may be anything.
      const isLabelled = index === matches.length - 1 && matches.length < 3;
      return {
        cents: Number(integer.replace(/\D/g, '') + fraction.padEnd(format.currencyDecimalCount, '0')),
        isNegative: /(?<!-)[-−][€£$]?$/.test(line.text.slice(0, match.index)),
        confidence: getMatchConfidence(line, match),
        label: isLabelled ? label : null,
        lineIndex,
      };
    });
  });
  return amounts.filter(({ cents }) => cents <= limits.amountCents);
}

export function filterByLabel(amounts: Amount[], ...labels: Label[]): Amount[] {
  return amounts.filter(({ label }) => label && labels.includes(label));
}
