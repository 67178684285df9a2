import { formatPlainDate } from '../rules/dates';
import { type Language, localeByLanguage } from '../rules/language';
import { formatMoney } from '../rules/money';
import type { Translations } from './format';
import { labelByValue } from './valueLabels';

/** `money` is in the company's currency; `original_money` is in the record's, when it has one. */
type FieldType = 'money' | 'original_money' | 'number' | 'date' | 'month' | 'instant' | 'enum';

/** The wording of record fields, in the audit log and in a person's export. A field without `type` is text. */
export const fieldCatalog: Record<string, Translations & { type?: FieldType }> = {
  account: { type: 'enum', en: 'Journal account', fr: 'Compte comptable' },
  amountCents: { type: 'original_money', en: 'Amount', fr: 'Montant' },
  anonymous: { type: 'enum', en: 'Anonymous', fr: 'Anonyme' },
  answer: { en: 'Answer', fr: 'Réponse' },
  balanceCents: { type: 'money', en: 'Balance', fr: 'Solde' },
  billedCents: { type: 'money', en: 'Amount billed', fr: 'Montant débité' },
  cancelled: { type: 'enum', en: 'Cancelled', fr: 'Annulé' },
  category: { type: 'enum', en: 'Category', fr: 'Catégorie' },
  changed: { type: 'number', en: 'Rows changed', fr: 'Lignes modifiées' },
  convertedCents: { type: 'money', en: 'Converted amount', fr: 'Montant converti' },
  count: { type: 'number', en: 'Number of rates', fr: 'Nombre de taux' },
  created: { type: 'number', en: 'Rows created', fr: 'Lignes créées' },
  createdAt: { type: 'instant', en: 'Date', fr: 'Date' },
  currency: { en: 'Currency', fr: 'Devise' },
  date: { type: 'date', en: 'Date', fr: 'Date' },
  deadline: { type: 'date', en: 'Deadline', fr: 'Date limite' },
  deductionCents: { type: 'money', en: 'Deducted from pay', fr: 'Retenu sur la paie' },
  departAt: { type: 'instant', en: 'Departure', fr: 'Départ' },
  department: { en: 'Department', fr: 'Service' },
  description: { en: 'Description', fr: 'Description' },
  destLabel: { en: 'Destination', fr: 'Destination' },
  destPosition: { en: 'Destination coordinates', fr: 'Coordonnées de la destination' },
  details: { en: 'Details', fr: 'Détails' },
  distanceKm: { type: 'number', en: 'Distance in km', fr: 'Distance en km' },
  dueMonth: { type: 'month', en: 'Due month', fr: 'Mois d’échéance' },
  email: { en: 'Work e-mail', fr: 'E-mail professionnel' },
  emailEnabled: { type: 'enum', en: 'E-mail alerts', fr: 'Alertes par e-mail' },
  employeeNumber: { en: 'Employee number', fr: 'Matricule' },
  expiresAt: { type: 'instant', en: 'Expiry', fr: 'Expiration' },
  file: { en: 'File', fr: 'Fichier' },
  goalCents: { type: 'money', en: 'Goal', fr: 'Objectif' },
  groupName: { en: 'Group', fr: 'Groupe' },
  iban: { en: 'IBAN', fr: 'IBAN' },
  invitedAt: { type: 'instant', en: 'Last invitation', fr: 'Dernière invitation' },
  journalAccount: { en: 'Account number', fr: 'Numéro de compte' },
  kind: { type: 'enum', en: 'Type', fr: 'Type' },
  language: { type: 'enum', en: 'Language', fr: 'Langue' },
  last4: { en: 'Last four digits', fr: 'Quatre derniers chiffres' },
  loanCeilingCents: { type: 'money', en: 'Largest loan', fr: 'Prêt maximal' },
  managerId: { en: 'Manager', fr: 'Manager' },
  managerName: { en: 'Manager', fr: 'Manager' },
  maxContributionCents: { type: 'money', en: 'Largest contribution', fr: 'Participation maximale' },
  maxLineCents: { type: 'money', en: 'Largest expense', fr: 'Dépense maximale' },
  merchant: { en: 'Merchant', fr: 'Commerçant' },
  mileageRate: { type: 'number', en: 'Rate per kilometre', fr: 'Indemnité par kilomètre' },
  minContributionCents: { type: 'money', en: 'Smallest contribution', fr: 'Participation minimale' },
  monthlyNetSalaryCents: { type: 'money', en: 'Monthly net salary', fr: 'Salaire net mensuel' },
  months: { type: 'number', en: 'Months', fr: 'Mois' },
  name: { en: 'Name', fr: 'Nom' },
  note: { en: 'Note', fr: 'Note' },
  originLabel: { en: 'Origin', fr: 'Origine' },
  originPosition: { en: 'Origin coordinates', fr: 'Coordonnées de l’origine' },
  part: { type: 'number', en: 'Archive part', fr: 'Partie de l’archive' },
  paidWith: { type: 'enum', en: 'Paid with', fr: 'Moyen de paiement' },
  paymentInstructions: { en: 'How to pay', fr: 'Comment payer' },
  payrollCents: { type: 'money', en: 'Paid with salary', fr: 'Versé avec la paie' },
  phone: { en: 'Phone', fr: 'Téléphone' },
  pushEnabled: { type: 'enum', en: 'Push alerts', fr: 'Alertes push' },
  question: { en: 'Question', fr: 'Question' },
  rate: { type: 'number', en: 'Exchange rate', fr: 'Taux de change' },
  rating: { type: 'number', en: 'Rating', fr: 'Note' },
  read: { type: 'enum', en: 'Read', fr: 'Lu' },
  reason: { en: 'Reason', fr: 'Motif' },
  recipientCount: { type: 'number', en: 'Recipients', fr: 'Bénéficiaires' },
  recoveredAt: { type: 'instant', en: 'Repaid on', fr: 'Remboursé le' },
  reimbursableCents: { type: 'money', en: 'To reimburse', fr: 'À rembourser' },
  receiptThresholdCents: {
    type: 'money',
    en: 'Receipt required above',
    fr: 'Justificatif requis au-delà de',
  },
  reference: { en: 'Reference', fr: 'Référence' },
  role: { type: 'enum', en: 'Role', fr: 'Rôle' },
  runNumber: { en: 'Run number', fr: 'Numéro du lot' },
  seats: { type: 'number', en: 'Seats', fr: 'Places' },
  status: { type: 'enum', en: 'Status', fr: 'Statut' },
  submittedAt: { type: 'instant', en: 'Submitted on', fr: 'Soumis le' },
  supportPhone: { en: 'Bank’s phone number', fr: 'Téléphone de la banque' },
  targetType: { type: 'enum', en: 'Subject', fr: 'Objet' },
  text: { en: 'Text', fr: 'Texte' },
  timeZone: { en: 'Time zone', fr: 'Fuseau horaire' },
  title: { en: 'Title', fr: 'Titre' },
  totalCents: { type: 'money', en: 'Total', fr: 'Total' },
  transferCents: { type: 'money', en: 'Paid by transfer', fr: 'Versé par virement' },
  validUntil: { type: 'date', en: 'Valid until', fr: 'Valable jusqu’au' },
  valueCents: { type: 'money', en: 'Value', fr: 'Valeur' },
  vatCents: { type: 'original_money', en: 'VAT', fr: 'TVA' },
};

export type FieldValue = string | number | boolean | (string | number)[];
export type FormatOptions = {
  language: Language;
  currency: string;
  timeZone: string;
  recordCurrency?: string;
};

// Constructing a format costs far more than using it, and an export formats thousands of instants.
const instantFormats = new Map<string, Intl.DateTimeFormat>();

function formatInstant(instant: string, { language, timeZone }: FormatOptions): string {
  const key = `${language} ${timeZone}`;
  const format =
    instantFormats.get(key) ??
    new Intl.DateTimeFormat(localeByLanguage[language], {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    });
  instantFormats.set(key, format);
  return format.format(new Date(instant));
}

export function getFieldLabel(field: string, language: Language): string {
  return fieldCatalog[field]?.[language] ?? field;
}

export function formatFieldValue(field: string, value: FieldValue, options: FormatOptions): string {
  const { language, currency, recordCurrency = currency } = options;
  const locale = localeByLanguage[language];
  const text = Array.isArray(value) ? value.join(', ') : String(value);
  switch (fieldCatalog[field]?.type) {
    case 'money':
      return formatMoney(Number(value), currency, language);
    case 'original_money':
      return formatMoney(Number(value), recordCurrency, language);
    case 'number':
      return Number(value).toLocaleString(locale, { maximumFractionDigits: 8 });
    case 'date':
      return formatPlainDate(text, language);
    case 'month':
      return new Date(`${text}-01`).toLocaleDateString(locale, {
        month: 'long',
        year: 'numeric',
        timeZone: 'UTC',
      });
    case 'instant':
      return formatInstant(text, options);
    case 'enum':
      return labelByValue[text]?.[language] ?? text;
    case undefined:
      return text;
  }
}
