import { addDays } from '@parvis/core/rules/dates';
import { type DateOrder, listDateMatches } from './dateFormats';
import { createWordPattern, getMatchConfidence, type Line } from './lines';
import { type Finding, tallyVotes, type Vote } from './votes';

type DateHints = { today: string; currency: string | null };
type DateVote = Vote<string> & { confidence: number };

// Other currencies' countries write the day first. Canada and the Philippines use both orders.
const orderByCurrency = new Map<string, DateOrder | null>([
  ['USD', 'monthFirst'],
  ['CAD', null],
  ['PHP', null],
  ['JPY', 'yearFirst'],
  ['CNY', 'yearFirst'],
  ['KRW', 'yearFirst'],
]);

const dayFirstVocabulary = createWordPattern(
  /vat|tax invoice/,
  /tva|ttc|merci|facture|montant/,
  /mwst|summe|datum|danke?|rechnung/,
  /btw|totaal|iva|gracias|grazie/,
);
const issueLabelPattern =
  /(invoice|receipt|issue|bill) date|date (of issue|paid)|issued|date (de (la )?factur|d.emission)|emise? le|(rechnungs|beleg|ausstellungs)datum|rechnung n.* vom|facture n.* du|factuur ?datum/;
const dateLabelPattern = createWordPattern(/dated?|le|datum|dat|vom|fecha|data/);
const otherLabelPattern = createWordPattern(
  /due|until|before|by|valid[a-z]*|exp|expir[a-z]+|deliver[a-z]*|arrival|check.?in|entry|since/,
  /echeance|jusqu.au|avant|valable|limite|livraison|arrivee|entree/,
  /fallig[a-z]*|bis|gultig|(liefer|leistungs|bestell)[a-z]*|anreise|einfahrt|beginn/,
  /vervaldatum|geldig|hasta/,
);
const timePattern = /(?<!\d)[0-2]?\d ?[:h] ?[0-5]\d(?!\d)/;

const maxAgeDays = 20 * 365;
const labelLength = 24;
const confidenceThresholds = {
  single: { accepted: 0.7, certain: 0.9 },
  repeated: { accepted: 0.3, certain: 0.7 },
};
const minLeadRatio = 1.3;
const certainLeadRatio = 2;

function getContextWeight(line: Line, match: RegExpExecArray): number {
  const precedingText = line.foldedText.slice(0, match.index);
  // The label is the text since the previous number.
  const label = /\D*$/.exec(precedingText.slice(-labelLength))?.[0] ?? '';
  const hasTime = timePattern.test(line.foldedText);
  if (otherLabelPattern.test(label)) return hasTime ? 1 : 0;
  if (issueLabelPattern.test(precedingText)) return 8;
  return 1 + (dateLabelPattern.test(label) ? 2 : 0) + (hasTime ? 2 : 0);
}

function voteForDates(lines: Line[], order: DateOrder | null, today: string): DateVote[] {
  const [earliestDate, latestDate] = [addDays(today, -maxAgeDays), addDays(today, 1)];
  const votes = lines.flatMap((line) =>
    listDateMatches(line, order).flatMap(({ match, dates }) => {
      const [value, alternative] = dates.filter((date) => date >= earliestDate && date <= latestDate);
      const confidence = getMatchConfidence(line, match);
      const weight = getContextWeight(line, match) * (0.2 + 0.8 * confidence);
      return value && !alternative && weight > 0 ? { value, weight, confidence } : [];
    }),
  );
  // A document states its own date before those that it refers to.
  return votes.map((vote, index) =>
    index === 0 && vote.confidence >= confidenceThresholds.single.certain
      ? { ...vote, weight: vote.weight * 1.5 }
      : vote,
  );
}

function findDateOrder(lines: Line[], currency: string | null): DateOrder | null {
  if (currency && !orderByCurrency.has(currency)) return 'dayFirst';
  const currencyOrder = orderByCurrency.get(currency ?? '') ?? null;
  if (!lines.some(({ foldedText }) => dayFirstVocabulary.test(foldedText))) return currencyOrder;
  return currencyOrder ? null : 'dayFirst';
}

/** Returns the date of purchase. A date whose day and month could be swapped needs evidence of their order. */
export function findDate(linesByPass: Line[][], { today, currency }: DateHints): Finding<string> | null {
  const order = findDateOrder(linesByPass.flat(), currency);
  const votes = linesByPass.flatMap((lines) => voteForDates(lines, order, today));
  const [best, runnerUp] = tallyVotes(votes);
  if (!best) return null;
  const leadRatio = best.weight / (runnerUp?.weight ?? 0);
  if (leadRatio < minLeadRatio) return null;

  const confidences = votes.filter(({ value }) => value === best.value).map(({ confidence }) => confidence);
  const highestConfidence = Math.max(...confidences);
  const thresholds = confidences.length > 1 ? confidenceThresholds.repeated : confidenceThresholds.single;
  if (highestConfidence < thresholds.accepted) return null;
  return {
    value: best.value,
    isCertain: highestConfidence >= thresholds.certain && leadRatio >= certainLeadRatio,
  };
}
