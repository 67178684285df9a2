import type { ApprovalStatus, ApprovalStepKind } from '../rules/approvals';
import type { ExpenseCategory, PaymentMethod, RateSource } from '../rules/expenses';
import type { Translations } from './format';

export const pdfTexts = {
  documentType: { en: 'Expense report', fr: 'Note de frais' },
  employee: { en: 'Employee', fr: 'Salarié' },
  status: { en: 'Status', fr: 'Statut' },
  submittedOn: { en: 'Submitted on', fr: 'Soumise le' },
  date: { en: 'Date', fr: 'Date' },
  expense: { en: 'Expense', fr: 'Dépense' },
  paidWith: { en: 'Paid with', fr: 'Payé avec' },
  vat: { en: 'VAT', fr: 'TVA' },
  amount: { en: 'Amount', fr: 'Montant' },
  noReceipt: { en: 'No receipt', fr: 'Sans justificatif' },
  mileage: {
    en: 'Mileage: {{distance}} km at {{rate}} {{currency}}/km',
    fr: 'Frais kilométriques : {{distance}} km à {{rate}} {{currency}}/km',
  },
  noRate: { en: 'No rate yet', fr: 'Taux inconnu' },
  total: { en: 'Total', fr: 'Total' },
  paidByCard: { en: 'Paid by company card', fr: 'Payé par carte d’entreprise' },
  toReimburse: { en: 'To reimburse', fr: 'À rembourser' },
  reimbursed: { en: 'Reimbursed', fr: 'Remboursé' },
  decisions: { en: 'Decisions', fr: 'Décisions' },
  reason: { en: 'Reason: {{reason}}', fr: 'Motif : {{reason}}' },
  receiptTitle: { en: 'Receipt for expense {{number}}', fr: 'Justificatif de la dépense {{number}}' },
  receiptPage: { en: 'page {{page}} of {{pageCount}}', fr: 'page {{page}} sur {{pageCount}}' },
  unreadablePage: {
    en: 'This page could not be shown. Download the receipt from its expense.',
    fr: 'Cette page n’a pas pu être affichée. Téléchargez le justificatif depuis sa dépense.',
  },
  createdOn: { en: 'Created on {{time}}', fr: 'Édité le {{time}}' },
} satisfies Record<string, Translations>;

export const textByStatus: Record<ApprovalStatus | 'settled', Translations> = {
  draft: { en: 'Draft', fr: 'Brouillon' },
  submitted: { en: 'Submitted', fr: 'Soumise' },
  manager_approved: { en: 'Approved by manager', fr: 'Validée par le manager' },
  approved: { en: 'Approved', fr: 'Validée' },
  rejected: { en: 'Rejected', fr: 'Refusée' },
  reimbursed: { en: 'Reimbursed', fr: 'Remboursée' },
  settled: { en: 'Settled', fr: 'Soldée' },
  paid: { en: 'Paid out', fr: 'Versée' },
  withdrawn: { en: 'Withdrawn', fr: 'Retirée' },
};

export const textByStepKind: Record<ApprovalStepKind, Translations> = {
  submitted: { en: 'Submitted by {{name}}', fr: 'Soumise par {{name}}' },
  withdrawn: { en: 'Withdrawn by {{name}}', fr: 'Retirée par {{name}}' },
  manager_skipped: {
    en: 'The manager’s step was skipped: no active manager',
    fr: 'Étape du manager ignorée : aucun manager actif',
  },
  manager_approved: { en: 'Approved by {{name}} as manager', fr: 'Validée par {{name}} en tant que manager' },
  manager_approved_by_hr: {
    en: 'Approved by {{name}} (HR) in the manager’s place',
    fr: 'Validée par {{name}} (RH) à la place du manager',
  },
  approved: { en: 'Final approval by {{name}}', fr: 'Validation finale par {{name}}' },
  rejected: { en: 'Rejected by {{name}}', fr: 'Refusée par {{name}}' },
  paid: { en: 'Marked paid by {{name}}', fr: 'Marquée comme réglée par {{name}}' },
};

export const textByCategory: Record<ExpenseCategory, Translations> = {
  travel: { en: 'Travel', fr: 'Transport' },
  meal: { en: 'Meal', fr: 'Repas' },
  lodging: { en: 'Lodging', fr: 'Hébergement' },
  fuel: { en: 'Fuel', fr: 'Carburant' },
  other: { en: 'Other', fr: 'Autre' },
};

export const textByPaymentMethod: Record<PaymentMethod, Translations> = {
  own: { en: 'Own money', fr: 'Argent personnel' },
  card: { en: 'Company card', fr: 'Carte d’entreprise' },
};

export const textByRateSource: Record<RateSource, Translations> = {
  card: { en: 'Card rate: {{rate}}', fr: 'Taux de la carte : {{rate}}' },
  charged: { en: 'Rate charged: {{rate}}', fr: 'Taux appliqué : {{rate}}' },
  reference: { en: 'Reference rate: {{rate}}', fr: 'Taux de référence : {{rate}}' },
};
