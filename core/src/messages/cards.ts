import type { ErrorCatalog, NotificationCatalog } from './format';

export const cardErrors = {
  card_last4_invalid: {
    en: 'Enter only the last four digits',
    fr: 'Saisissez uniquement les quatre derniers chiffres',
  },
  card_already_issued: { en: 'This person already has a card', fr: 'Cette personne a déjà une carte' },
  card_holder_deactivated: {
    en: 'This person has left the company',
    fr: 'Cette personne a quitté l’entreprise',
  },
  card_balance_too_high: {
    en: 'A card can hold {{limit}} at most',
    fr: 'Le solde d’une carte ne peut pas dépasser {{limit}}',
  },
  card_issuer_missing: {
    en: 'Only the bank can do this for this card',
    fr: 'Seule la banque peut faire cela pour cette carte',
  },
  card_issuer_unavailable: {
    status: 503,
    en: 'The card issuer has not confirmed yet. We will keep trying',
    fr: 'L’émetteur de la carte n’a pas encore confirmé. Nous continuons d’essayer',
  },
  card_frozen_by_hr: {
    status: 403,
    en: 'HR froze this card, and only HR can unfreeze it',
    fr: 'Les RH ont bloqué cette carte et sont seules à pouvoir la débloquer',
  },
  card_transaction_not_charge: {
    en: 'Only a purchase that went through can become an expense',
    fr: 'Seul un achat abouti peut devenir une dépense',
  },
  card_transaction_linked: {
    en: 'This card payment already has an expense',
    fr: 'Ce paiement par carte a déjà une dépense',
  },
} satisfies ErrorCatalog;

export const cardNotifications = {
  card_issued: {
    en: 'Your company card ending in {{last4}} is now in Parvis',
    fr: 'Votre carte d’entreprise se terminant par {{last4}} est dans Parvis',
  },
  card_topped_up: {
    en: '{{amount}} was added to your card',
    fr: 'Votre carte a été rechargée de {{amount}}',
  },
  card_frozen: { en: 'HR froze your card', fr: 'Les RH ont bloqué votre carte' },
  card_payment: {
    en: 'You paid {{amount}} at {{merchant}}. Create the expense',
    fr: 'Vous avez payé {{amount}} chez {{merchant}}. Créez la dépense',
  },
  card_payment_declined: {
    en: 'A payment of {{amount}} at {{merchant}} was declined',
    fr: 'Un paiement de {{amount}} chez {{merchant}} a été refusé',
  },
  card_payment_reversed: {
    en: 'The payment of {{amount}} at {{merchant}} was reversed',
    fr: 'Le paiement de {{amount}} chez {{merchant}} a été annulé',
  },
  card_refund: {
    en: '{{merchant}} refunded {{amount}} to your card',
    fr: '{{merchant}} a remboursé {{amount}} sur votre carte',
  },
  card_statement_imported: {
    needsAction: true,
    en: 'New payments on your card statement need an expense',
    fr: 'De nouveaux paiements de votre relevé de carte attendent une dépense',
  },
} satisfies NotificationCatalog;
