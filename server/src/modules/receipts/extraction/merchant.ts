import { limits } from '@parvis/core/rules/limits';
import { createWordPattern, getMeanConfidence, type Line, toLine, type Word } from './lines';
import { tallyVotes, type Vote } from './votes';

const headerLineCount = 10;
const minConfidence = 0.45;
const weights = { firstLine: 3, legalForm: 4, domain: 2.5, repetition: 1 };
const minWeight = 1;

const legalFormPattern =
  /(?<!\S)(g[mn]bh( & co\.? kg)?|ltd|limited|llc|inc|plc|sarl|sasu?|eurl|sdn\.? ?bhd|s\/b|b\.v|s\.[al]|e\.k|ohg|(kg|ag|sa|se|bv)$)\b\.?/i;
const introductionPattern =
  /^(welcome to|thank you for (shopping|dining) at|bienvenue (chez|[aà]u?)|(herzlich )?willkommen (bei|im|in)|sold by|(name|nom|seller|vendeur) ?:) /i;
const boilerplatePattern = createWordPattern(
  /invoice|receipt|bill(ed)? to|order|copy|customer|guest check|welcome|thanks?|^date|^page|^sale|cash (sale|bill)s?|cashier|number|tel|phone|fax|www|vat|gst|reg/,
  /facture|^ticket|^vente|recu|clients?|bienvenue|merci|caisse|duplicata|telephone|carte bancaire|siret|tva|^table/,
  /[a-z]*rechnung[a-z]*|quittung|[a-z]*beleg|kassenbon|willkommen|danke?|^tisch|datum|seite|telefon|[a-z]*nummer|nr|(ver)?kaufer/,
  /factuur[a-z]*|factura|kopie|^tafel/,
);
const streetPattern = createWordPattern(
  /street|st|road|rd|avenue|ave?|lane/,
  /rue|boulevard|bd|place|quai|route|chemin/,
  /[a-z]*(str|stra(ss|ß|b)e|platz|weg|allee|gasse)/,
  /[a-z]*straat|calle|via|jalan/,
);
const domainPattern = /(?:www ?\. ?|@)([a-z0-9-]{3,})|([a-z0-9-]{3,})\.(?:com|de|fr|nl|ch|at|be|co)\b/g;

function isNameWord({ text, confidence }: Word): boolean {
  return /[\p{L}\d]/u.test(text) && (text.length > 2 || confidence >= 75);
}

/** Drops the marks that OCR reads from logos and from the edges of the paper. */
function trimNoise({ words }: Line): Line {
  return toLine({ words: words.slice(words.findIndex(isNameWord), words.findLastIndex(isNameWord) + 1) });
}

/** Returns `lines` with each legal form that wrapped onto a line of its own joined to the name above it. */
function joinWrappedLegalForms(lines: Line[]): Line[] {
  const isContinuation = lines.map(({ text }) => legalFormPattern.exec(text)?.index === 0);
  return lines
    .map((line, index) =>
      isContinuation[index + 1]
        ? toLine({ words: lines.slice(index, index + 2).flatMap(({ words }) => words) })
        : line,
    )
    .filter((_line, index) => !isContinuation[index]);
}

function isLegible(line: Line): boolean {
  const confidence = getMeanConfidence([line]);
  return /\p{L}{4}/u.test(line.text)
    ? confidence >= minConfidence
    : /\p{L}./u.test(line.text) && confidence >= 0.85;
}

/** The name comes before the address and the prices. */
function endsHeader({ foldedText }: Line): boolean {
  const hasPostcodeOrPrice = /(?<!\d)\d{5} [a-z]{3}|^\d{4} [a-z]|\d[.,]\d\d(?![.\d])/.test(foldedText);
  return hasPostcodeOrPrice || (streetPattern.test(foldedText) && /\d/.test(foldedText));
}

function canBeName(line: Line): boolean {
  if (legalFormPattern.test(line.text) || introductionPattern.test(line.text)) return true;
  const isSentence = / \p{Ll}+ \p{Ll}+[.!]$/u.test(line.text);
  return (
    !isSentence &&
    !endsHeader(line) &&
    !boilerplatePattern.test(line.foldedText) &&
    !/:|\d{5}|\d[ ./-]\d/.test(line.text)
  );
}

function extractName({ text }: Line): string {
  const legalForm = legalFormPattern.exec(text);
  return text
    .slice(0, legalForm ? legalForm.index + legalForm[0].length : undefined)
    .replace(introductionPattern, '')
    .replace(/(?<=\p{Ll}!?)!(?=.)/gu, 'l') // A common OCR error.
    .slice(0, limits.nameLength)
    .replace(/\p{C}|^[^\p{L}\d]+|[^\p{L}\d.)]+$/gu, '');
}

function isInDomain({ foldedText }: Line, domains: string[]): boolean {
  const letters = foldedText.replace(/[^a-z0-9]/g, '');
  return domains.some((domain) => letters.startsWith(domain) || domain.startsWith(letters));
}

function isRepeated({ foldedText }: Line, lines: Line[]): boolean {
  const firstWord = /^[a-z]{4,}/.exec(foldedText)?.[0];
  return (
    firstWord !== undefined &&
    lines.filter((line) => line.foldedText.includes(firstWord) && !endsHeader(line)).length > 1
  );
}

function voteForNames(lines: Line[]): Vote<string>[] {
  const domains = lines
    .flatMap(({ foldedText }) => [...foldedText.matchAll(domainPattern)])
    .map((match) => (match[1] ?? match[2] ?? '').replaceAll('-', ''));
  const topLines = joinWrappedLegalForms(lines.map(trimNoise).filter(isLegible)).slice(0, headerLineCount);
  return topLines.filter(canBeName).map((line, rank) => {
    const isInHeader = !topLines.slice(0, topLines.indexOf(line)).some(endsHeader);
    const weight =
      (isInHeader ? weights.firstLine / 2.5 ** rank : 0) +
      (legalFormPattern.test(line.text) ? weights.legalForm : 0) +
      (isInDomain(line, domains) ? weights.domain : 0) +
      (isInHeader && isRepeated(line, lines) ? weights.repetition : 0);
    // A company below the address may be the customer.
    return { value: extractName(line), weight: weight * getMeanConfidence([line]) * (isInHeader ? 1 : 0.5) };
  });
}

/** Returns the line that most resembles a name: at the top, with a legal form, or repeated in the web address. */
export function findMerchant(linesByPass: Line[][]): string | null {
  const [best] = tallyVotes(linesByPass.flatMap(voteForNames));
  return best && best.weight / linesByPass.length >= minWeight ? best.value : null;
}
