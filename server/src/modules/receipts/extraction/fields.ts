import type { ReceiptFields } from '@parvis/core/api/receipts';
import { getDecimalCount } from '@parvis/core/rules/money';
import { type AmountFormat, createAmountPattern, listAmounts } from './amounts';
import { findCurrency } from './currency';
import { findDate } from './date';
import { taxPattern } from './labels';
import { type Line, type TextLine, toLine } from './lines';
import { findMerchant } from './merchant';
import { findTotal } from './total';
import { findVat } from './vat';

export type ReadingHints = { today: string; companyCurrency: string };

/** `isCertain` is false while another OCR pass could improve `fields`. */
export type Extraction = { fields: ReceiptFields; isCertain: boolean };

const maxLineCount = 400;
const maxWordCount = 50;
const maxWordLength = 100;

/** Bounds the work on a long PDF. Its header is at the start and its totals are at the end. */
function limitLines(lines: TextLine[]): TextLine[] {
  return lines.toSpliced(maxLineCount / 2, Math.max(0, lines.length - maxLineCount)).map(({ words }) => ({
    words: words.slice(-maxWordCount).map((word) => ({ ...word, text: word.text.slice(-maxWordLength) })),
  }));
}

function findAmountFormat(lines: Line[], currency: string | null, companyCurrency: string): AmountFormat {
  const currencyDecimalCount = getDecimalCount(currency ?? companyCurrency);
  const amountPattern = createAmountPattern(currencyDecimalCount);
  const omitsDecimals = currency !== null && !lines.some(({ text }) => text.match(amountPattern));
  return { currencyDecimalCount, printedDecimalCount: omitsDecimals ? 0 : currencyDecimalCount };
}

/** `passes` holds the lines of each pass over the same receipt. Their evidence is added up. */
export function extractFields(passes: TextLine[][], { today, companyCurrency }: ReadingHints): Extraction {
  const linesByPass = passes.map((lines) => limitLines(lines).map(toLine));
  const currency = findCurrency(linesByPass.flat(), companyCurrency);
  const format = findAmountFormat(linesByPass.flat(), currency, companyCurrency);
  const transcripts = linesByPass.map((lines) => ({ lines, amounts: listAmounts(lines, format) }));
  const total = findTotal(transcripts);
  const date = findDate(linesByPass, { today, currency });
  const vatCents = total && findVat(transcripts, total.value);
  const merchant = findMerchant(linesByPass);
  const lacksVat =
    vatCents === null && linesByPass.flat().some(({ foldedText }) => taxPattern.test(foldedText));
  // These two fields are often absent or unreadable, so they justify only one more pass.
  const needsSecondPass = passes.length === 1 && (lacksVat || merchant === null);
  return {
    fields: {
      amountCents: total?.value ?? null,
      currency,
      date: date?.value ?? null,
      merchant,
      vatCents,
    },
    isCertain: Boolean(total?.isCertain && date?.isCertain) && !needsSecondPass,
  };
}
