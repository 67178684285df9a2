import type { NotificationCatalog } from './format';

export const reminderNotifications = {
  expense_report_overdue: {
    needsAction: true,
    en: 'Reminder: an expense report from {{ownerName}} has been waiting for review since {{date}}',
    fr: 'Rappel : une note de frais de {{ownerName}} attend une validation depuis le {{date}}',
  },
  advance_request_overdue: {
    needsAction: true,
    en: 'Reminder: a loan or advance request from {{ownerName}} has been waiting for review since {{date}}',
    fr: 'Rappel : une demande de prêt ou d’acompte de {{ownerName}} attend une validation depuis le {{date}}',
  },
  card_expense_overdue: {
    needsAction: true,
    en: 'Reminder: your card payment of {{amount}} at {{merchant}} still needs an expense',
    fr: 'Rappel : votre paiement par carte de {{amount}} chez {{merchant}} attend toujours une dépense',
  },
  card_expenses_overdue: {
    needsAction: true,
    en: 'Reminder: {{count}} card payments still need an expense',
    fr: 'Rappel : {{count}} paiements par carte attendent toujours une dépense',
  },
} satisfies NotificationCatalog;
