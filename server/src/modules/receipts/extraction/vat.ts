import { type Amount, filterByLabel } from './amounts';
import { taxPattern } from './labels';
import type { Line } from './lines';
import { sumNumbers, tallyVotes, type Vote } from './votes';

/** One pass over a receipt, with its amounts parsed. */
export type Transcript = { lines: Line[]; amounts: Amount[] };

/** `rates` has one percentage for each VAT rate that the sums cover. */
type TaxBreakdown = { rates: number[]; vatCents: number; grossCents: number };

const commonRates = [5, 5.5, 6, 7, 7.7, 8.1, 9, 10, 12, 19, 20, 21, 22, 23, 24, 25];
const confirmedWeight = 3;
const minWeight = 0.85;
const maxRate = 27;
const maxRateCount = 3;
const maxLineDistance = 4;
// Bounds the combinations on a long invoice, whose summary is at its end.
const maxRowCount = 40;

function listPrintedRates(lines: Line[]): number[] {
  return lines
    .flatMap(({ text }) => [...text.matchAll(/(?<![\d.,])(\d{1,2})(?:[.,] ?(\d{1,3}))? ?%/g)])
    .map(([, integer, fraction = '0']) => Number(`${integer}.${fraction}`))
    .filter((rate) => rate > 0 && rate <= maxRate);
}

function matchesRate(vatCents: number, grossCents: number, rate: number): boolean {
  return vatCents > 0 && Math.abs(vatCents - (grossCents * rate) / (100 + rate)) <= 1;
}

/** Returns each amount near a mention of tax that is the VAT on a net or gross amount near it. */
function listTaxRows({ lines, amounts }: Transcript): TaxBreakdown[] {
  const printedRates = listPrintedRates(lines);
  const rowByKey = new Map<string, TaxBreakdown>();
  for (const { cents: vatCents, lineIndex } of amounts) {
    const precedingLines = lines.slice(Math.max(0, lineIndex - maxLineDistance), lineIndex + 1);
    if (!precedingLines.some(({ foldedText }) => taxPattern.test(foldedText) || foldedText.includes('%')))
      continue;
    const bases = amounts
      .filter((base) => Math.abs(base.lineIndex - lineIndex) <= maxLineDistance)
      .map(({ cents }) => cents);
    for (const grossCents of bases.flatMap((cents) => [cents, cents + vatCents])) {
      // Some common rate fits by chance too often, so it needs both the net and the gross amount in print.
      const isSumPrinted =
        bases.includes(grossCents - vatCents) && amounts.some(({ cents }) => cents === grossCents);
      const rates = isSumPrinted ? [...printedRates, ...commonRates] : printedRates;
      const rate = rates.find((candidate) => matchesRate(vatCents, grossCents, candidate));
      if (rate) rowByKey.set(`${vatCents}/${grossCents}`, { rates: [rate], vatCents, grossCents });
    }
  }
  return [...rowByKey.values()].slice(-maxRowCount);
}

function addHigherRates(breakdown: TaxBreakdown, rows: TaxBreakdown[]): TaxBreakdown[] {
  if (breakdown.rates.length === maxRateCount) return [breakdown];
  const extendedBreakdowns = rows
    .filter((row) => Math.min(...row.rates) > Math.max(...breakdown.rates))
    .map((row) => ({
      rates: [...breakdown.rates, ...row.rates],
      vatCents: breakdown.vatCents + row.vatCents,
      grossCents: breakdown.grossCents + row.grossCents,
    }));
  return [breakdown, ...extendedBreakdowns.flatMap((extended) => addHigherRates(extended, rows))];
}

/** Returns every total that the printed VAT amounts can add up to, those with fewer rates first. */
export function listTaxBreakdowns(transcript: Transcript): TaxBreakdown[] {
  const excludedAmounts = filterByLabel(
    transcript.amounts,
    'discount',
    'surcharge',
    'change',
    'rounding',
    'unrelated',
  );
  const rows = listTaxRows({
    ...transcript,
    amounts: transcript.amounts.filter((amount) => !excludedAmounts.includes(amount)),
  });
  return rows
    .flatMap((row) => addHigherRates(row, rows))
    .sort((first, second) => first.rates.length - second.rates.length);
}

function voteForVat(transcript: Transcript, totalCents: number): Vote<number>[] {
  const { lines, amounts } = transcript;
  const breakdown = listTaxBreakdowns(transcript).find(({ grossCents }) => grossCents === totalCents);
  if (breakdown) return [{ value: breakdown.vatCents, weight: confirmedWeight }];

  const maxVatCents = Math.ceil((totalCents * maxRate) / (100 + maxRate));
  const taxes = filterByLabel(amounts, 'tax').filter(({ cents }) => cents > 0 && cents <= maxVatCents);
  const taxValues = [...new Set(taxes.map(({ cents }) => cents))];
  const [firstTax] = taxes;
  if (!firstTax) return [];

  const printedRates = listPrintedRates(lines);
  const confirmedValue = [sumNumbers(taxValues), ...taxValues].find(
    (vatCents) =>
      amounts.some(({ cents }) => cents + vatCents === totalCents) ||
      printedRates.some((rate) => matchesRate(vatCents, totalCents, rate)),
  );
  if (confirmedValue) return [{ value: confirmedValue, weight: confirmedWeight }];

  if (taxValues.length > 1 || new Set(printedRates).size > 1) return [];
  const hasCommonRate = commonRates.some((rate) => matchesRate(firstTax.cents, totalCents, rate));
  return [{ value: firstTax.cents, weight: hasCommonRate ? 1 : firstTax.confidence }];
}

/** Returns the VAT over all rates, when it agrees with `totalCents` or is legible and the only tax. */
export function findVat(transcripts: Transcript[], totalCents: number): number | null {
  const [best] = tallyVotes(transcripts.flatMap((transcript) => voteForVat(transcript, totalCents)));
  return best && best.weight >= minWeight && best.value < totalCents ? best.value : null;
}
