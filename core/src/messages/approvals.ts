import type { ErrorCatalog } from './format';

export const approvalErrors = {
  reason_required: { en: 'A reason is required', fr: 'Un motif est obligatoire' },
  own_request: {
    status: 403,
    en: 'You cannot decide on your own request',
    fr: 'Vous ne pouvez pas statuer sur votre propre demande',
  },
  stale_version: {
    status: 409,
    en: 'This request has changed since you opened it. Check it again',
    fr: 'Cette demande a changé depuis son ouverture. Vérifiez-la à nouveau',
  },
  request_locked: {
    en: 'This was already submitted and cannot be changed',
    fr: 'Cet élément a déjà été soumis et ne peut plus être modifié',
  },
  request_not_in_review: {
    en: 'This request is not waiting for a decision',
    fr: 'Cette demande n’attend pas de décision',
  },
  request_not_withdrawable: {
    en: 'A request can be withdrawn only before the first decision',
    fr: 'Une demande ne peut être retirée qu’avant la première décision',
  },
  request_not_payable: {
    en: 'This request is not waiting for payment',
    fr: 'Cette demande n’attend pas de paiement',
  },
} satisfies ErrorCatalog;
