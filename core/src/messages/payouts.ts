import type { ErrorCatalog, NotificationCatalog, Translations } from './format';

export const payoutErrors = {
  bank_iban_invalid: {
    en: 'This IBAN is not valid. Check each character',
    fr: 'Cet IBAN n’est pas valide. Vérifiez chaque caractère',
  },
  // Not `code_invalid`, whose 401 would sign the user out.
  bank_code_invalid: { en: 'This code is wrong or has expired', fr: 'Ce code est incorrect ou a expiré' },
  payout_account_invalid: {
    en: 'Enter an account number of up to 20 letters and digits',
    fr: 'Saisissez un numéro de compte de 20 lettres et chiffres au maximum',
  },
  payout_date_invalid: {
    en: 'Choose a date from today to {{dayCount}} days ahead',
    fr: 'Choisissez une date entre aujourd’hui et dans {{dayCount}} jours',
  },
  payout_company_iban_required: {
    en: 'Enter the company’s IBAN in the payout settings to pay by bank transfer',
    fr: 'Saisissez l’IBAN de l’entreprise dans les réglages des paiements pour payer par virement',
  },
  payout_over_limit: {
    en: 'A run can transfer {{limit}} at most',
    fr: 'Un lot ne peut pas dépasser {{limit}} de virements',
  },
  payout_month_not_closable: {
    en: 'Only this month or last month can be closed, and each only once',
    fr: 'Seuls le mois en cours et le précédent peuvent être clôturés, une seule fois chacun',
  },
  payout_run_empty: { en: 'There is nothing to pay', fr: 'Il n’y a rien à payer' },
  payout_preview_stale: {
    status: 409,
    en: 'What is waiting for payment has just changed. Check it again',
    fr: 'Les éléments à payer viennent de changer. Vérifiez-les à nouveau',
  },
  payout_instalment_not_excludable: {
    en: 'An instalment cannot be left out. Defer it instead',
    fr: 'Une échéance ne peut pas être exclue. Reportez-la plutôt',
  },
  payout_run_confirmed: { en: 'This run is already confirmed', fr: 'Ce lot est déjà confirmé' },
  payout_run_cancelled: { en: 'This run was cancelled', fr: 'Ce lot a été annulé' },
  payout_declaration_required: {
    en: 'The bank file or the payroll sheet of this run was downloaded. To cancel, declare that it was not executed',
    fr: 'Le fichier bancaire ou l’état de paie de ce lot a été téléchargé. Pour annuler, déclarez qu’il n’a pas été exécuté',
  },
  payout_no_transfers: { en: 'This run has no bank transfer', fr: 'Ce lot ne contient aucun virement' },
  payout_item_reserved: {
    en: 'This is in a payout run. Confirm or cancel that run',
    fr: 'Cet élément figure dans un lot de paiement. Confirmez ou annulez ce lot',
  },
} satisfies ErrorCatalog;

export const payoutNotifications = {
  payout_bank_details_changed: {
    en: 'Your bank details were changed',
    fr: 'Vos coordonnées bancaires ont été modifiées',
  },
  payout_report_added_to_pay: {
    en: 'Your expense report is closed. The amount is added to your pay',
    fr: 'Votre note de frais est clôturée. Son montant est ajouté à votre paie',
  },
  payout_report_settled: {
    en: 'Your expense report is settled, with nothing to repay',
    fr: 'Votre note de frais est soldée, sans montant à rembourser',
  },
  payout_instalments_deducted: {
    en: 'A repayment of your loan or advance is deducted from your pay',
    fr: 'Un remboursement de votre prêt ou acompte est retenu sur votre paie',
  },
} satisfies NotificationCatalog;

export const bankCodeMail = {
  subject: {
    en: 'Your Parvis code to change your bank details',
    fr: 'Votre code Parvis pour modifier vos coordonnées bancaires',
  },
  text: {
    en: '{{code}} is your code to change your bank details in Parvis. It works once, for {{minutes}} minutes. Never share it. If you did not ask for it, tell HR at once.',
    fr: '{{code}} est votre code pour modifier vos coordonnées bancaires dans Parvis. Il est valable une fois, pendant {{minutes}} minutes. Ne le communiquez jamais. Si vous ne l’avez pas demandé, prévenez immédiatement les RH.',
  },
} satisfies Record<string, Translations>;

export const bankChangeMail = {
  subject: {
    en: 'Your bank details were changed in Parvis',
    fr: 'Vos coordonnées bancaires ont été modifiées dans Parvis',
  },
  text: {
    en: 'Your bank details were changed in Parvis on {{date}}. If it was not you, tell HR at once, so that nothing is paid to that account.\n{{url}}',
    fr: 'Vos coordonnées bancaires ont été modifiées dans Parvis le {{date}}. Si ce n’était pas vous, prévenez immédiatement les RH afin que rien ne soit versé sur ce compte.\n{{url}}',
  },
} satisfies Record<string, Translations>;
