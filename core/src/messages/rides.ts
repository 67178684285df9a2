import type { ErrorCatalog, NotificationCatalog } from './format';

export const rideErrors = {
  ride_full: { en: 'This ride is full', fr: 'Ce trajet est complet' },
  ride_cancelled: { en: 'This ride was cancelled', fr: 'Ce trajet a été annulé' },
  ride_departed: { en: 'This ride has already left', fr: 'Ce trajet est déjà parti' },
  ride_own: {
    en: 'You cannot request a seat on your own ride',
    fr: 'Vous ne pouvez pas demander une place sur votre propre trajet',
  },
  ride_already_requested: { en: 'You have already requested a seat', fr: 'Vous avez déjà demandé une place' },
  ride_request_declined: { en: 'The driver declined your request', fr: 'Votre demande a été refusée' },
  ride_request_not_pending: {
    en: 'This request is no longer waiting for an answer',
    fr: 'Cette demande n’attend plus de réponse',
  },
  ride_departure_in_past: { en: 'Choose a time in the future', fr: 'Choisissez un horaire à venir' },
  ride_point_required: { en: 'Pick this point on the map', fr: 'Placez ce point sur la carte' },
  ride_seats_below_accepted: {
    en: 'You have already accepted {{acceptedCount}} passengers',
    fr: 'Vous avez déjà accepté {{acceptedCount}} passagers',
  },
} satisfies ErrorCatalog;

export const rideNotifications = {
  ride_seat_requested: {
    needsAction: true,
    en: '{{actorName}} asks for a seat on your ride to {{destination}} on {{date}}',
    fr: '{{actorName}} demande une place sur votre trajet vers {{destination}} le {{date}}',
  },
  ride_request_accepted: {
    en: '{{actorName}} confirmed your seat to {{destination}} on {{date}}',
    fr: '{{actorName}} a confirmé votre place vers {{destination}} le {{date}}',
  },
  ride_request_declined: {
    needsAction: true,
    en: '{{actorName}} cannot take you to {{destination}} on {{date}}',
    fr: '{{actorName}} ne peut pas vous emmener vers {{destination}} le {{date}}',
  },
  ride_seat_released: {
    en: '{{actorName}} gave up their seat to {{destination}} on {{date}}',
    fr: '{{actorName}} a libéré sa place vers {{destination}} le {{date}}',
  },
  ride_changed: {
    needsAction: true,
    en: '{{actorName}} changed the ride to {{destination}} on {{date}}. Check the details',
    fr: '{{actorName}} a modifié le trajet vers {{destination}} du {{date}}. Vérifiez les détails',
  },
  ride_cancelled: {
    needsAction: true,
    en: '{{actorName}} cancelled the ride to {{destination}} on {{date}}',
    fr: '{{actorName}} a annulé le trajet vers {{destination}} du {{date}}',
  },
} satisfies NotificationCatalog;
