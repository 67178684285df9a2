import type { ErrorCatalog, NotificationCatalog, Translations } from './format';
import { reminderNotifications } from './reminders';

export const expenseErrors = {
  receipt_required: { en: 'Receipt required', fr: 'Justificatif requis' },
  charged_amount_required: {
    en: 'There is no exchange rate for this date. Enter the amount you were charged in {{currency}}',
    fr: 'Aucun taux de change pour cette date. Saisissez le montant débité en {{currency}}',
  },
  expense_date_in_future: {
    en: 'The date cannot be later than tomorrow',
    fr: 'La date ne peut pas dépasser demain',
  },
  line_over_limit: {
    en: 'An expense can be {{limit}} at most',
    fr: 'Une dépense ne peut pas dépasser {{limit}}',
  },
  vat_too_high: { en: 'VAT must be less than the amount', fr: 'La TVA doit être inférieure au montant' },
  line_in_other_report: {
    en: 'This expense is already in a report',
    fr: 'Cette dépense figure déjà dans une note de frais',
  },
  line_already_linked: {
    en: 'This expense is already linked to a card payment',
    fr: 'Cette dépense est déjà associée à un paiement par carte',
  },
  line_charge_mismatch: {
    en: 'This card payment does not match the expense',
    fr: 'Ce paiement par carte ne correspond pas à la dépense',
  },
  line_charge_reversed: {
    en: 'The card payment was reversed. Delete this expense',
    fr: 'Le paiement par carte a été annulé. Supprimez cette dépense',
  },
  line_not_mileage: {
    en: 'A purchase cannot be changed into mileage',
    fr: 'Un achat ne peut pas devenir une indemnité kilométrique',
  },
  mileage_rate_not_set: {
    en: 'HR has not set a mileage rate yet',
    fr: 'Les RH n’ont pas encore défini de taux kilométrique',
  },
  mileage_distance_invalid: {
    en: 'Enter 0.1 to 9999.9 km, with one decimal at most',
    fr: 'Saisissez de 0,1 à 9999,9 km, avec une décimale au plus',
  },
  mileage_not_linkable: {
    en: 'Mileage cannot be linked to a card payment',
    fr: 'Une indemnité kilométrique ne peut pas être associée à un paiement par carte',
  },
  report_flagged: {
    en: 'This report is flagged. Review it on its own',
    fr: 'Cette note de frais est signalée. Examinez-la séparément',
  },
  report_empty: {
    en: 'A report needs at least one expense',
    fr: 'Une note de frais doit contenir au moins une dépense',
  },
  report_too_long: {
    en: 'A report can hold {{lineCount}} expenses at most',
    fr: 'Une note de frais ne peut pas dépasser {{lineCount}} dépenses',
  },
} satisfies ErrorCatalog;

export const expenseNotifications = {
  ...reminderNotifications,
  expense_report_to_review: {
    needsAction: true,
    en: 'An expense report from {{ownerName}} is waiting for your review',
    fr: 'Une note de frais de {{ownerName}} attend votre validation',
  },
  expense_report_manager_approved: {
    en: '{{actorName}} approved your expense report. It now waits for final approval',
    fr: '{{actorName}} a validé votre note de frais. Elle attend la validation finale',
  },
  expense_report_approved: {
    en: '{{actorName}} gave your expense report final approval',
    fr: '{{actorName}} a donné la validation finale à votre note de frais',
  },
  expense_report_rejected: {
    needsAction: true,
    en: '{{actorName}} rejected your expense report. It is back in your drafts',
    fr: '{{actorName}} a refusé votre note de frais. Elle est de retour dans vos brouillons',
  },
  expense_report_paid: {
    en: 'Your expense report has been paid and closed',
    fr: 'Votre note de frais a été réglée et clôturée',
  },
} satisfies NotificationCatalog;

export const defaultReportTitle: Translations = { en: 'Expenses, {{dates}}', fr: 'Frais, {{dates}}' };
