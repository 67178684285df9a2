import { createWordPattern } from './lines';

export type Label =
  | 'finalTotal'
  | 'total'
  | 'subtotal'
  | 'net'
  | 'tax'
  | 'card'
  | 'cash'
  | 'change'
  | 'rounding'
  | 'discount'
  | 'surcharge'
  | 'unrelated';

// Each pattern lists English, French and German, then other European languages.

export const taxPattern = createWordPattern(
  /vat|tax(es)?|[ghpqs]st/,
  /t\.?v\.?a|tps|tvq/,
  /m[wuh]st[a-z]*|ust|[a-z]*steuer(betrag)?|mehrwertst/,
  /btw|i\.?v\.?a|moms|mva|dph|pdv|ptu|alv|afa/,
);
const totalPattern = createWordPattern(
  /total|tot|amount|balance|due/,
  /montant|somme|ttc/,
  /summe|gesamt|betrag|brutto/,
  /totaal|total[et]|importe|importo|bedrag|summ?a|sum|belopp|celkem|ukupno|iznos|razem|kokku|yhteensa|osszesen|i alt/,
);
const finalTotalPattern = createWordPattern(
  /(grand|final|rounded) total|total (amount |amt )?(rounded|after|paid)|(total|amount|balance) due|payable|to pay/,
  /a (payer|regler)|(total|montant|net) t\.?t\.?c|total general/,
  /zu ?zahlen(der)?|(zahl|rechnungs|end|gesamt|brutto)(betrag|summe|preis)/,
  /te betalen|a pagar|da pagare|complessivo|att betala|k uhrade|za platiti|do zap.aty/,
);
const inclusivePattern = createWordPattern(
  /in[ck]l?|in[ck]lu[a-z]+|with|after|ttc|compris(es?)?|apres|mit|nach/,
);
const includedTaxPattern =
  /(included|inclusive) in|total (includes|included|contains)|dont|davon|enth|of which/;

const patternByLabel = {
  unrelated: createWordPattern(
    /points?|saved|savings?|suggested|tip.* total|(card|previous|remaining|gift) balance|exchange rate/,
    /capital|cagnotte|fidelite|economies?|eligibles?|pour information/,
    /punkte|guthaben|gespart|ersparnis|[a-z]*kapital|[a-z]*kurs/,
  ),
  change: createWordPattern(
    /change/,
    /rendu|rendre|monnaie/,
    /r[a-z]{1,2}ckgeld|zur[a-z]{1,2}ck|wechselgeld|restgeld|retour(geld)?/,
    /wisselgeld|terug|cambio|resto|troco|reszta|vaxel|tillbaka|vraceno/,
  ),
  discount: createWordPattern(
    /disc(ounts?)?|coupons?|voucher/,
    /remises?|reductions?/,
    /rabatt|nachlass|skonto|gutschein/,
    /korting|descuento|sconto/,
  ),
  net: createWordPattern(
    /ex[ck]l?|ex[ck]lu[a-z]+|before (tax|vat|gst)|taxable|net(?! (total|a payer|ttc))/,
    /h\.?t|hors (taxes?|tva)/,
    /netto[a-z]*|ohne/,
    /neto|base|imponibile/,
  ),
  subtotal: createWordPattern(/sub[ -]*tota+le?/, /sous[ -]*total|s\/total/, /zwi ?schensumme|zw[.-]+summe/),
  rounding: createWordPattern(
    /round(ing)?|rnd|adj(ustment)?/,
    /arrondi/,
    /rundung/,
    /afronding|[a-z]*avrundning|zaokrouhleni/,
  ),
  surcharge: createWordPattern(
    /tip|gratuity|service|shipping/,
    /pourboire|frais/,
    /trinkgeld|versand[a-z]*/,
    /fooi|propina/,
  ),
  card: createWordPattern(
    /[a-z]*card|visa|master|maestro|amex|debit|credit|contactless|payment/,
    /carte|cb|paiement|reglement/,
    /ec|[a-z]*karte|[a-z]*zahlung|bankomat/,
    /pin|tarjetas?|pago|[ck]arta|kort/,
  ),
  cash: createWordPattern(
    /cash|tender(ed)?|paid|pay|received/,
    /especes?|recu|regle|paye/,
    /bar(geld|zahlung)?|gegeben|geg|bezahlt/,
    /[ck]ontanti?|ontvangen|efectivo|entregado|hotovost|gotowka|gotovina/,
  ),
} satisfies Partial<Record<Label, RegExp>>;

const correctableKeywords = [
  'total',
  'subtotal',
  'rounding',
  'montant',
  'rendre',
  'summe',
  'gesamt',
  'betrag',
  'gegeben',
];

/** Restores a keyword in which OCR replaced one character, such as `tota1`. */
function correctKeyword(word: string): string {
  const keyword = correctableKeywords.find(
    (candidate) =>
      candidate.length === word.length &&
      [...candidate].filter((letter, index) => letter !== word[index]).length === 1,
  );
  return keyword ?? word;
}

function findFirstLabel(text: string, labels: (keyof typeof patternByLabel)[]): Label | null {
  return labels.find((label) => patternByLabel[label].test(text)) ?? null;
}

/** Tells "Total incl. VAT", a total, from "Total VAT" and "Total includes VAT of", which are taxes. */
function isInclusiveTotal(text: string): boolean {
  const namesTotal = totalPattern.test(text) || finalTotalPattern.test(text);
  return namesTotal && inclusivePattern.test(text) && !includedTaxPattern.test(text);
}

/** Returns what the amount on a line stands for. The more specific labels are tried first. */
export function classifyText(foldedText: string): Label | null {
  const text = foldedText.replace(/[a-z0-9]+/g, correctKeyword);
  const qualifier = findFirstLabel(text, ['unrelated', 'change', 'discount', 'net', 'subtotal']);
  if (qualifier === 'discount' && isInclusiveTotal(text)) return 'total';
  if (qualifier) return qualifier;
  if (taxPattern.test(text)) return isInclusiveTotal(text) ? 'total' : 'tax';
  if (finalTotalPattern.test(text)) return 'finalTotal';
  if (patternByLabel.cash.test(text) && !patternByLabel.card.test(text)) return 'cash';
  if (totalPattern.test(text)) return 'total';
  return findFirstLabel(text, ['rounding', 'surcharge', 'card']);
}
