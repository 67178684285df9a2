import type { ErrorCatalog, NotificationCatalog } from './format';

export const dealErrors = {
  deal_expiry_in_past: {
    en: 'Choose today or a later date',
    fr: 'Choisissez aujourd’hui ou une date ultérieure',
  },
} satisfies ErrorCatalog;

export const dealNotifications = {
  deal_to_moderate: {
    needsAction: true,
    en: 'A deal was hidden after several reports and needs your review',
    fr: 'Un bon plan a été masqué après plusieurs signalements et attend votre examen',
  },
  deal_hidden: {
    en: 'Your deal “{{title}}” is hidden until HR has reviewed it',
    fr: 'Votre bon plan « {{title}} » est masqué en attendant l’examen des RH',
  },
  deal_restored: {
    en: 'Your deal “{{title}}” is visible again',
    fr: 'Votre bon plan « {{title}} » est de nouveau visible',
  },
  deal_removed: {
    en: 'HR removed your deal “{{title}}”',
    fr: 'Les RH ont retiré votre bon plan « {{title}} »',
  },
} satisfies NotificationCatalog;
