import { isCurrency } from '@parvis/core/rules/money';
import { findKeyword, isDateCell, isNumberCell, toWords } from './cells';
import { type Column, type ColumnRules, pickOnlyColumn } from './columnMatching';

export type Direction = 'debit' | 'credit';

export const patternByDirection: Record<Direction, RegExp> = {
  debit: /^(d|dr|db|dbit|debit|debet|s|soll|af|out|purchase|sale|charge|achat)$/,
  credit: /^(c|cr|crdt|credit|h|haben|bij|in|refund|return|remboursement|avoir)$/,
};

export const patternByUnbookedStatus = {
  pending:
    /pending|^authori[sz]|processing|on hold|unbilled|en attente|en cours|a venir|vorgemerkt|ausstehend|offen|in behandeling|pendiente/,
  cancelled:
    /declined|denied|failed|rever[st]ed|cancel|rejected|void|refuse|rejete|annule|abgelehnt|storniert|geweigerd/,
};

const bookedStatusPattern = /completed|booked|posted|settled|cleared|comptabilise|execute|termine|gebucht/;
const foreignKeywords = /origin|foreign|local|etranger|fremd|ursprung/;
const otherNumberKeywords = new RegExp(
  `${foreignKeywords.source}|balance|solde|saldo|stand|limit|fee|frais|gebuhr|kosten|commission|\\b(vat|tva|tax|rate|taux|cents)\\b|kurs|koers`,
);

/** Digits alone are more likely an account number or a reference. */
function hasSignsOrDecimals({ values }: Column): boolean {
  return values.some((value) => /[.,+-]/.test(value));
}

function countLetters({ values }: Column): number {
  return [...new Set(values)].join('').replace(/\P{L}/gu, '').length;
}

export const statementColumnRules: ColumnRules = {
  // The day of the purchase comes before the day of booking, since expenses are matched on it.
  date: {
    names: `transaction date, trans date, purchase date, date of transaction, started date, date operation,
      date d operation, date de l operation, date de transaction, date d achat, belegdatum, transaktionsdatum,
      umsatzdatum, kaufdatum, transactiedatum, datum verrichting, date, datum, fecha, data, created, booking date,
      posting date, posted date, date de comptabilisation, date comptable, buchungsdatum, buchungstag, buchung`,
    keywords: /date|datum|fecha|\bdat[ao]\b/,
    excludedKeywords: /statement|releve|due|expir/,
    isValue: isDateCell,
    pickByValues: (columns) => columns[0],
  },
  originalAmount: {
    names:
      'original amount, local amount, foreign amount, amount foreign currency, montant d origine, montant en devise, originalbetrag, fremdwahrungsbetrag',
  },
  originalCurrency: {
    names:
      'original currency, local currency, foreign currency, type foreign currency, devise d origine, originalwahrung, fremdwahrung',
  },
  direction: {
    names:
      'debit credit, credit debit, dr cr, cr dr, d c, direction, sens, soll haben, s h, af bij, type, transaction type',
    excludedKeywords: /card|carte|karte|account|compte|konto|produ|status|statut|clear|country|pays|land/,
    isValue: (cell) => findKeyword(patternByDirection, cell) !== undefined,
    hasAmbiguousNames: true,
    pickByValues: pickOnlyColumn,
  },
  debit: {
    names:
      'debit, debit amount, paid out, money out, out, withdrawal, withdrawals, spent, depense, depenses, soll, belastung, ausgang, debet, af',
    keywords: /deb[ei]t|paid out|money out|withdraw|belastung|cargo|uscite/,
    excludedKeywords: /card|carte|credit/,
    isValue: isNumberCell,
  },
  credit: {
    names:
      'credit, credit amount, paid in, money in, in, deposit, deposits, received, recette, recettes, haben, gutschrift, eingang, bij',
    keywords: /credit|paid in|money in|deposit|gutschrift|abono|entrate/,
    excludedKeywords: /card|carte|debit|limit|available/,
    isValue: isNumberCell,
  },
  amount: {
    names: `billed amount, billing amount, settled amount, montant facture, buchungsbetrag, abrechnungsbetrag, amount,
      montant, betrag, umsatz, bedrag, importe, importo, valor, belopp, belob, kwota, value`,
    keywords: /amount|montant|betrag|bedrag|import[eo]/,
    excludedKeywords: otherNumberKeywords,
    isValue: isNumberCell,
    pickByValues: (columns) => pickOnlyColumn(columns.filter(hasSignsOrDecimals)),
    alternative: 'debit',
  },
  currency: {
    names: `billing currency, billed currency, buchungswahrung, abrechnungswahrung, currency, currency code, ccy, devise,
      monnaie, wahrung, waehrung, munt, moneda, divisa`,
    excludedKeywords: foreignKeywords,
    isValue: isCurrency,
    pickByValues: pickOnlyColumn,
    follows: 'amount',
  },
  status: {
    names: 'status, state, transaction status, statut, etat, buchungsstatus',
    keywords: /status|statut|^info$/,
    isValue: (cell) =>
      bookedStatusPattern.test(toWords(cell)) || findKeyword(patternByUnbookedStatus, cell) !== undefined,
  },
  card: {
    names:
      'card, card number, card no, last 4, last 4 digits, last four digits, carte, numero de carte, karte, kartennummer',
    keywords: /card|carte|karte|kaart|tarjeta|carta/,
    excludedKeywords: /expir|holder|member|\bid\b/,
    isValue: (cell) => /\d{3}/.test(cell),
    hasAmbiguousNames: true,
  },
  merchant: {
    names: `merchant, merchant name, payee, vendor, counterparty, partner name, commercant, marchand, beneficiaire,
      libelle simplifie, handler, empfanger, zahlungsempfanger, auftraggeber empfanger, handelaar, naam omschrijving,
      description 1, name, description, libelle, beschreibung, omschrijving`,
    keywords:
      /merchant|payee|counter ?party|commercant|empfanger|begu?e?nstigter|descri|libelle|beschreibung/,
    excludedKeywords: /categor|code|city|country|\bid\b|holder|member|titulaire|inhaber/,
    isValue: (cell) => /\p{L}{2}/u.test(cell) && !isDateCell(cell) && !isNumberCell(cell),
    pickByValues: (columns) =>
      columns.toSorted((first, second) => countLetters(second) - countLetters(first))[0],
    alternative: 'details',
  },
  details: {
    names: `description, details, transaction details, narrative, memo, libelle operation, libelle, verwendungszweck,
      buchungstext, text, mededelingen, concepto, payment reference`,
  },
};
