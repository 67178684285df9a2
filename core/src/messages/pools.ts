import type { ErrorCatalog, NotificationCatalog } from './format';

export const poolErrors = {
  pool_closed: { en: 'This pool is closed', fr: 'Cette cagnotte est clôturée' },
  pool_not_hidden: {
    en: 'This pool is already visible to everyone',
    fr: 'Cette cagnotte est déjà visible de tous',
  },
  pool_deadline_in_past: {
    en: 'Choose today or a later date',
    fr: 'Choisissez aujourd’hui ou une date ultérieure',
  },
  pool_amount_out_of_range: { en: 'Give between {{min}} and {{max}}', fr: 'Donnez entre {{min}} et {{max}}' },
  pool_instructions_required: {
    en: 'Say how colleagues can pay you',
    fr: 'Indiquez comment vos collègues peuvent vous payer',
  },
  pool_recipient_required: {
    en: 'Choose the colleague to hide this pool from',
    fr: 'Choisissez la personne à qui cacher cette cagnotte',
  },
  pool_contribution_not_confirmable: {
    en: 'This contribution is not waiting for the organiser',
    fr: 'Cette participation n’attend pas de confirmation',
  },
} satisfies ErrorCatalog;

export const poolNotifications = {
  pool_contribution_to_confirm: {
    needsAction: true,
    en: '{{actorName}} is contributing to “{{title}}”. Confirm when the money arrives',
    fr: '{{actorName}} participe à « {{title}} ». Confirmez à la réception de l’argent',
  },
  pool_contribution_received: {
    en: '{{actorName}} contributed to “{{title}}”',
    fr: '{{actorName}} a participé à « {{title}} »',
  },
  pool_contribution_paid: {
    en: 'Your contribution to “{{title}}” has arrived',
    fr: 'Votre participation à « {{title}} » est bien arrivée',
  },
  pool_contribution_failed: {
    needsAction: true,
    en: 'Your contribution to “{{title}}” did not arrive',
    fr: 'Votre participation à « {{title}} » n’est pas arrivée',
  },
  pool_revealed: {
    en: 'Your colleagues have a surprise for you: “{{title}}”',
    fr: 'Vos collègues ont une surprise pour vous : « {{title}} »',
  },
} satisfies NotificationCatalog;
