import type { ErrorCatalog, NotificationCatalog } from './format';

export const eventErrors = {
  event_cancelled: { en: 'This event has been cancelled', fr: 'Cet événement a été annulé' },
  event_past: { en: 'This event is over', fr: 'Cet événement est terminé' },
  event_ends_before_start: {
    en: 'The end must be after the start',
    fr: 'La fin doit être postérieure au début',
  },
  event_ends_in_past: { en: 'The end must be in the future', fr: 'La fin doit être dans le futur' },
  event_capacity_invalid: {
    en: 'Enter a number of seats between 1 and {{maxCapacity}}',
    fr: 'Saisissez un nombre de places entre 1 et {{maxCapacity}}',
  },
  event_capacity_too_low: {
    en: '{{registeredCount}} people are already registered. Keep at least that many seats',
    fr: '{{registeredCount}} personnes sont déjà inscrites. Gardez au moins autant de places',
  },
} satisfies ErrorCatalog;

export const eventNotifications = {
  event_published: { en: 'New event on {{date}}: {{title}}', fr: 'Nouvel événement le {{date}} : {{title}}' },
  event_promoted: {
    needsAction: true,
    en: 'A seat became free: you are now registered for “{{title}}”',
    fr: 'Une place s’est libérée : votre inscription à « {{title}} » est confirmée',
  },
  event_changed: {
    needsAction: true,
    en: 'The time or place of “{{title}}” has changed',
    fr: 'L’horaire ou le lieu de « {{title}} » a changé',
  },
  event_cancelled: {
    needsAction: true,
    en: '“{{title}}” on {{date}} is cancelled',
    fr: 'L’événement « {{title}} » du {{date}} est annulé',
  },
} satisfies NotificationCatalog;
