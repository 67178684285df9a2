import type { JournalAccount } from '../rules/journal';
import type { Translations } from './format';

export const accountNames: Record<JournalAccount, Translations> = {
  travel: { en: 'Travel', fr: 'Déplacements' },
  meal: { en: 'Meals', fr: 'Repas' },
  lodging: { en: 'Lodging', fr: 'Hébergement' },
  fuel: { en: 'Fuel', fr: 'Carburant' },
  other: { en: 'Other expenses', fr: 'Autres dépenses' },
  vat: { en: 'VAT', fr: 'TVA' },
  staff: { en: 'Owed to staff', fr: 'Frais dus au personnel' },
  card: { en: 'Company cards', fr: 'Cartes d’entreprise' },
  cardRefunds: { en: 'Card refunds to assign', fr: 'Avoirs carte à affecter' },
  bank: { en: 'Bank', fr: 'Banque' },
  payroll: { en: 'Net pay', fr: 'Rémunérations dues' },
  advance: { en: 'Salary advances', fr: 'Acomptes' },
  loan: { en: 'Staff loans', fr: 'Prêts au personnel' },
};

export const sheetColumnTitles = {
  employeeNumber: { en: 'Employee number', fr: 'Matricule' },
  name: { en: 'Name', fr: 'Nom' },
  email: { en: 'E-mail', fr: 'E-mail' },
  payMonth: { en: 'Pay month', fr: 'Mois de paie' },
  addition: { en: 'Expenses to add', fr: 'Frais à ajouter' },
  advanceDeduction: { en: 'Advances to deduct', fr: 'Acomptes à retenir' },
  loanDeduction: { en: 'Loan instalments to deduct', fr: 'Échéances de prêt à retenir' },
  netChange: { en: 'Net change', fr: 'Variation nette' },
  currency: { en: 'Currency', fr: 'Devise' },
  note: { en: 'Note', fr: 'Remarque' },
  entry: { en: 'Entry', fr: 'Écriture' },
  date: { en: 'Date', fr: 'Date' },
  type: { en: 'Type', fr: 'Type' },
  account: { en: 'Account', fr: 'Compte' },
  accountName: { en: 'Account name', fr: 'Intitulé du compte' },
  debit: { en: 'Debit', fr: 'Débit' },
  credit: { en: 'Credit', fr: 'Crédit' },
  description: { en: 'Description', fr: 'Libellé' },
  paidWith: { en: 'Paid with', fr: 'Moyen de paiement' },
  originalAmount: { en: 'Original amount', fr: 'Montant d’origine' },
  originalCurrency: { en: 'Original currency', fr: 'Devise d’origine' },
  rate: { en: 'Rate', fr: 'Taux' },
  document: { en: 'Document', fr: 'Pièce' },
} satisfies Record<string, Translations>;

export const entryTypeNames = {
  expense: { en: 'Expense', fr: 'Dépense' },
  card_correction: { en: 'Card correction', fr: 'Correction carte' },
  card_refund: { en: 'Card refund', fr: 'Avoir carte' },
  expense_report: { en: 'Expense reimbursement', fr: 'Remboursement de frais' },
  advance: { en: 'Salary advance', fr: 'Acompte' },
  loan: { en: 'Loan', fr: 'Prêt' },
  advance_instalment: { en: 'Advance repayment', fr: 'Retenue d’acompte' },
  loan_instalment: { en: 'Loan instalment', fr: 'Échéance de prêt' },
} satisfies Record<string, Translations>;

export const paymentSourceNames = {
  own: { en: 'Own money', fr: 'Argent personnel' },
  card: { en: 'Company card', fr: 'Carte d’entreprise' },
  unlinked_card: { en: 'Company card, no linked charge', fr: 'Carte d’entreprise, sans paiement associé' },
} satisfies Record<string, Translations>;

export const leaverNote: Translations = { en: 'Has left the company', fr: 'A quitté l’entreprise' };

export const payoutFileNames = {
  sepa: { en: 'run-{{number}}-transfers', fr: 'lot-{{number}}-virements' },
  payroll: { en: 'run-{{number}}-payroll', fr: 'lot-{{number}}-paie' },
  journal: { en: 'run-{{number}}-journal', fr: 'lot-{{number}}-journal' },
} satisfies Record<string, Translations>;
