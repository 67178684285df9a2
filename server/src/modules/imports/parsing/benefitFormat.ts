import type { BenefitKind } from '@parvis/core/rules/benefits';
import { limits } from '@parvis/core/rules/limits';
import { validateLength } from '@parvis/core/rules/text';
import { findKeyword, isDateCell, isNumberCell } from './cells';
import type { ColumnRules } from './columnMatching';
import { type Identity, identityColumnRules, readIdentity } from './identity';
import type { FileFormat } from './parseFile';

export type BalanceRecord = Identity & {
  row: number;
  kind?: BenefitKind;
  title?: string;
  balanceCents: number;
  validUntil?: string;
};

const patternByKind: Record<BenefitKind, RegExp> = {
  meal_voucher: /meal|lunch|restaurant|\bresto\b|repas|dejeuner|essen|maaltijd/,
  gift_voucher: /gift|cadeau|geschenk/,
  bonus: /bonus|\bprimes?\b|pramie/,
  subsidy: /subsid|subvention|zuschuss/,
  agreement: /agreement|\baccords?\b|\bconventions?\b|vereinbarung/,
  partner_deal: /partner|partenaire/,
};

const columnRules: ColumnRules = {
  ...identityColumnRules,
  benefitKind: {
    names:
      'kind, benefit kind, benefit type, type, type d avantage, category, categorie, nature, art, typ, benefit, avantage, leistung',
  },
  title: { names: 'title, benefit name, label, intitule, libelle, titre, titel, bezeichnung, description' },
  balance: {
    names:
      'balance, new balance, remaining, solde, solde restant, saldo, guthaben, amount, montant, betrag, value, valeur, wert',
    keywords: new RegExp(
      [
        'balance|solde|saldo|guthaben|amount|montant|betrag',
        ...Object.values(patternByKind).map(({ source }) => source),
      ].join('|'),
    ),
    excludedKeywords: /previous|opening|ancien|cents|count$|number|nombre|anzahl/,
    isValue: isNumberCell,
  },
  currency: { names: 'currency, devise, monnaie, wahrung' },
  validUntil: {
    names:
      'valid until, expiry, expiry date, expires, valable jusqu au, date d expiration, fin de validite, gultig bis',
    keywords: /valid|expir|valable|echeance|gultig|ablauf|end date|date de fin/,
    excludedKeywords: /\b(from|start|debut|du|ab|von)\b/,
    isValue: isDateCell,
  },
};

export const benefitFormat: FileFormat<BalanceRecord> = {
  columnRules,
  findMissingColumn({ mapping }) {
    if (!Object.keys(identityColumnRules).some((field) => field in mapping))
      return 'import_person_column_missing';
    return 'balance' in mapping ? null : 'import_amount_column_missing';
  },
  listNumberColumns: () => ['balance'],
  readRecord(reader, row) {
    if (!reader.getCell(row, 'balance')) return reader.dropRow(row, 'noValue');
    const identity = readIdentity(reader, row);
    const title = reader.readText(row, 'title', (text) => validateLength(text, limits.nameLength));
    const kind =
      reader.readKeyword(row, 'benefitKind', patternByKind, { code: 'import_benefit_kind_unknown' }) ??
      reader.options.benefitKind ??
      findKeyword(patternByKind, reader.getHeader('balance')) ??
      findKeyword(patternByKind, title ?? '');
    const validUntil = reader.getCell(row, 'validUntil') ? reader.readDate(row, 'validUntil') : undefined;
    const balanceCents = reader.readCompanyCents(row, 'balance');
    return balanceCents === undefined
      ? undefined
      : { ...identity, row: row.row, kind, title, balanceCents, validUntil };
  },
};
