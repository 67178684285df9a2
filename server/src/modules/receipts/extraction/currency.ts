import { isCurrency } from '@parvis/core/rules/money';
import { classifyText } from './labels';
import { createWordPattern, type Line } from './lines';
import { tallyVotes, type Vote } from './votes';

/** Codes, symbols and local abbreviations. Those that OCR finds in noise must be beside a number. */
const signPatternByCurrency: Record<string, RegExp> = {
  EUR: /\beuros?\b|\beur\b|\d ?€|€ ?\d/,
  GBP: /\bgbp\b|£ ?\d+[.,]\d\d|: £\d+$|total £\d+$/,
  USD: /\busd\b|\bus ?\$/,
  CHF: /\bchf\b|\bs?fr\. ?\d+\.(\d\d|-)/,
  JPY: /\bjpy\b|\d ?yen\b| ¥ ?\d+(,\d{3})*$/,
  CNY: /\b(cny|rmb)\b/,
  CAD: /\bca?\$ ?\d/,
  AUD: /\bau?\$ ?\d/,
  SGD: /\bsgd\b|\bs\$ ?\d/,
  BRL: /\br\$ ?\d/,
  CZK: /\bczk\b|\d ?kc\b|\bkc \d/,
  PLN: /\bpln\b|\d ?z[lł]\b/,
  HUF: /\bhuf\b|\d{3} ?ft$/,
  MYR: /\bmyr\b|\brm ?\d+[.,] ?\d\d|[({]rm[)}]/,
  MAD: /[.,]\d\d ?dhs?\b/,
  IDR: /\bidr\b|\brp\.? ?\d{1,3}[.,]\d{3}/,
  INR: /\binr\b|₹/,
};

/** Tax numbers, tax names, legal forms, dialling codes, domains and postcodes of each currency's countries. */
const regionPatternByCurrency: Record<string, RegExp> = {
  EUR: createWordPattern(
    /de ?\d{9}|atu ?\d{8}|fr ?\d\d ?\d{3} ?\d{3} ?\d{3}|nl ?\d{9}b|be ?0\d{3}[. ]*\d{3}/,
    /sire[nt]|rcs|btw|kvk|cif|p\.? ?iva|ust[. -]*id(nr)?|st(euer)?[. -]*n(umme)?r|tse/,
    /\+ ?(3[01349]|32|35[1238]|4[39])[ (]|(?<=[a-z]{3} ?)\. ?(de|fr|nl|at|be|es|it|pt|ie|fi)$/,
  ),
  CHF: createWordPattern(/che[ -]?\d{3}|\+ ?41 \d|(?<=[a-z]{3})\.ch/),
  GBP: createWordPattern(/\+ ?44 \d|co\.uk|gb ?\d{3} ?\d{4} ?\d\d/),
  USD: createWordPattern(/(ca|ny|tx|fl|il|wa|ma|nj|pa|ga|nc|va|az|co|or|nv|oh|mi|mn|tn|dc) \d{5}(-\d{4})?$/),
  CAD: createWordPattern(/tps|tvq|(on|qc|bc|ab|mb|sk|ns|nb),? [a-z]\d[a-z] ?\d[a-z]\d/),
  AUD: createWordPattern(/abn:? \d\d|pty|com\.au/),
  NZD: createWordPattern(/co\.nz|new zealand/),
  SGD: createWordPattern(/pte\.? ltd|singapore \d{6}|com\.sg/),
  MYR: createWordPattern(/sdn|bhd|jalan|malaysia|kuala lumpur|selangor|johor|com\.my/),
  SEK: createWordPattern(/kvitto/),
  CZK: createWordPattern(/dph|cz\d{8}/),
  PLN: createWordPattern(/paragon fiskalny/),
};

/** The currencies that cash registers print as `$`. */
const dollarCurrencies = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'MYR'];

function listMatchingCurrencies(patternByCurrency: Record<string, RegExp>, { foldedText }: Line): string[] {
  return Object.entries(patternByCurrency).flatMap(([currency, pattern]) =>
    pattern.test(foldedText) ? currency : [],
  );
}

function voteBySign(line: Line): Vote<string>[] {
  const currencies = listMatchingCurrencies(signPatternByCurrency, line);
  const label = classifyText(line.foldedText);
  if (label !== 'total' && label !== 'finalTotal') return currencies.map((value) => ({ value, weight: 1 }));
  // Many ISO codes are also words, such as CUP and PEN, so they count only beside a total.
  const codes = line.text.match(/(?<=\d ?)[A-Z]{3}\b|\b[A-Z]{3}(?=:? ?\d)/g)?.filter(isCurrency) ?? [];
  return [...new Set([...currencies, ...codes])].map((value) => ({ value, weight: 4 }));
}

function voteByRegion(line: Line): Vote<string>[] {
  return listMatchingCurrencies(regionPatternByCurrency, line).map((value) => ({ value, weight: 1 }));
}

/** A bare `$` is the dollar of the receipt's country, or else the company's own dollar, or else the US dollar. */
export function findCurrency(lines: Line[], companyCurrency: string): string | null {
  const hasDollarSign = lines.some(({ foldedText }) => /\$ ?\d/.test(foldedText) && classifyText(foldedText));
  const regionVotes = lines
    .flatMap(voteByRegion)
    .filter(({ value }) => !hasDollarSign || dollarCurrencies.includes(value));
  const [best, runnerUp] = tallyVotes([...lines.flatMap(voteBySign), ...regionVotes]);
  if (best) return best.weight > (runnerUp?.weight ?? 0) ? best.value : null;
  if (!hasDollarSign) return null;
  return dollarCurrencies.includes(companyCurrency) ? companyCurrency : 'USD';
}
