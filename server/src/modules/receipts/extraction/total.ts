import { type Amount, filterByLabel } from './amounts';
import { classifyText, type Label } from './labels';
import { listTaxBreakdowns, type Transcript } from './vat';
import { type Finding, sumNumbers, tallyVotes, type Vote } from './votes';

const weightByLabel: Partial<Record<Label, number>> = {
  finalTotal: 4,
  total: 3,
  card: 2.5,
  cash: 1.5,
  subtotal: 1,
};
const weights = { changeCheck: 3, taxCheck: 2, sumCheck: 1.5, largestAmount: 1, repetition: 0.5 };

const minWeight = 3;
const certainWeight = 4;
const minLeadRatio = 1.4;
const certainLeadRatio = 2.5;

/** Returns the amounts handed over, which exceed the total by the change that follows them. */
function listTenders(amounts: Amount[]): { tender: Amount; paidCents: number }[] {
  return filterByLabel(amounts, 'change').flatMap((change) => {
    const tender = amounts[amounts.indexOf(change) - 1];
    if (!tender || tender.cents <= change.cents || change.lineIndex - tender.lineIndex > 2) return [];
    const isPayment = tender.label === 'cash' || tender.label === 'card';
    const paidCents = tender.cents - change.cents;
    const isPrinted = amounts.some(
      (amount) => amount !== tender && amount !== change && amount.cents === paidCents,
    );
    return isPrinted || (isPayment && change.cents > 0) ? { tender, paidCents } : [];
  });
}

/** Returns whether `amounts[index]` is the sum of two or more of the lines directly above it. */
function isRunningSum(amounts: Amount[], index: number): boolean {
  const addends = amounts
    .slice(0, index)
    .filter(
      (amount, addendIndex) => amount.cents > 0 && amounts[addendIndex + 1]?.lineIndex !== amount.lineIndex,
    );
  let sum = 0;
  for (const [addendIndex, { cents, isNegative, label }] of addends.reverse().entries()) {
    sum += isNegative || label === 'discount' ? -cents : cents;
    if (addendIndex > 0 && sum === amounts[index]?.cents) return true;
  }
  return false;
}

function isAdjustedTo(earlier: Amount, later: Amount, amounts: Amount[]): boolean {
  const difference = later.cents - earlier.cents;
  const between = amounts.filter(
    ({ lineIndex }) => lineIndex > earlier.lineIndex && lineIndex < later.lineIndex,
  );
  const adjustments =
    difference > 0
      ? filterByLabel(between, 'tax', 'surcharge', 'rounding')
      : filterByLabel(between, 'discount', 'rounding');
  const adjustmentValues = adjustments.map(({ cents }) => cents);
  return (
    difference !== 0 && [...adjustmentValues, sumNumbers(adjustmentValues)].includes(Math.abs(difference))
  );
}

/** Follows a total through the tax, tip, discount or rounding printed under it, to what was paid. */
function applyAdjustments(cents: number, amounts: Amount[]): number {
  const totals = filterByLabel(amounts, 'subtotal', 'total', 'finalTotal', 'card', 'cash');
  let current = totals.find((total) => total.cents === cents);
  if (!current) return cents;
  for (const total of totals) if (isAdjustedTo(current, total, amounts)) current = total;
  return current.cents;
}

/** Where cash is rounded to five cents, evidence for the exact total counts for the rounded one that was paid. */
function applyCashRounding(votes: Vote<number>[], { lines }: Transcript): Vote<number>[] {
  if (!lines.some(({ foldedText }) => classifyText(foldedText) === 'rounding')) return votes;
  return votes.map((vote) => {
    const roundedCents = Math.round(vote.value / 5) * 5;
    const wasPaid = votes.some(({ value, weight }) => value === roundedCents && weight > 0);
    return wasPaid ? { ...vote, value: roundedCents } : vote;
  });
}

/** The first time that an amount has a label counts fully, and each further time counts a third. */
function voteByLabel(amounts: Amount[]): Vote<number>[] {
  return amounts.map((amount) => {
    const { cents, label, confidence } = amount;
    const isFirst = amounts.find((other) => other.cents === cents && other.label === label) === amount;
    const labelWeight = (label && weightByLabel[label]) ?? 0;
    return { value: cents, weight: (labelWeight * (0.4 + 0.6 * confidence)) / (isFirst ? 1 : 3) };
  });
}

/** The last column of a tax summary's total row is the tax. */
function followsLargerAmount(amount: Amount, amounts: Amount[]): boolean {
  return amounts.some(({ lineIndex, cents }) => lineIndex === amount.lineIndex && cents > amount.cents);
}

function createVotes(values: number[], weight: number): Vote<number>[] {
  return [...new Set(values)].map((value) => ({ value, weight }));
}

function voteForTotal(transcript: Transcript): Vote<number>[] {
  const { amounts } = transcript;
  const tenders = listTenders(amounts);
  const totals = filterByLabel(amounts, 'total', 'finalTotal');
  const refunds = totals.every(({ isNegative }) => isNegative) ? totals : [];
  const excludedAmounts = [
    ...tenders.filter(({ tender, paidCents }) => tender.cents > paidCents).map(({ tender }) => tender),
    ...filterByLabel(amounts, 'change', 'unrelated'),
    ...totals.filter((total) => followsLargerAmount(total, amounts)),
    ...amounts.filter(({ cents }) => refunds.some((refund) => refund.cents === cents)),
  ];
  const candidates = amounts.filter((amount) => amount.cents > 0 && !excludedAmounts.includes(amount));
  const values = candidates.map(({ cents }) => cents);
  const grossValues = listTaxBreakdowns(transcript).map(({ grossCents }) => grossCents);
  const largestGross = Math.max(...values.filter((cents) => grossValues.includes(cents)));
  const runningSums = candidates.filter(
    (amount) => amount.label !== 'net' && isRunningSum(amounts, amounts.indexOf(amount)),
  );

  return [
    ...voteByLabel(candidates),
    ...createVotes(
      tenders.map(({ paidCents }) => paidCents),
      weights.changeCheck,
    ),
    ...createVotes(
      values.filter((cents) => cents === largestGross),
      weights.taxCheck,
    ),
    ...createVotes(
      runningSums.map(({ cents }) => cents),
      weights.sumCheck,
    ),
    ...createVotes(
      values.filter((cents) => cents === Math.max(...values)),
      weights.largestAmount,
    ),
    ...createVotes(
      values.filter((cents, index) => values.indexOf(cents) < index),
      weights.repetition,
    ),
  ].map(({ value, weight }) => ({ value: applyAdjustments(value, candidates), weight }));
}

/** Returns the amount paid, or null when the evidence is weak or another amount has nearly as much. */
export function findTotal(transcripts: Transcript[]): Finding<number> | null {
  const [best, runnerUp] = tallyVotes(
    transcripts.flatMap((transcript) => applyCashRounding(voteForTotal(transcript), transcript)),
  );
  if (!best) return null;
  const leadRatio = best.weight / (runnerUp?.weight ?? 0);
  const requiredWeight = minWeight * Math.sqrt(transcripts.length);
  if (best.weight < requiredWeight || leadRatio < minLeadRatio) return null;
  const readCount = transcripts
    .flatMap(({ amounts }) => amounts)
    .filter(({ cents }) => cents === best.value).length;
  return {
    value: best.value,
    isCertain: readCount > 1 && best.weight >= certainWeight && leadRatio >= certainLeadRatio,
  };
}
