import type { ErrorCatalog, NotificationCatalog } from './format';

export const advanceErrors = {
  advance_salary_not_set: {
    en: 'HR has not set your salary yet, so you cannot request an advance',
    fr: 'Les RH n’ont pas encore renseigné votre salaire : vous ne pouvez pas demander d’acompte',
  },
  advance_over_limit: {
    en: 'Your advance can be {{limit}} at most',
    fr: 'Votre acompte ne peut pas dépasser {{limit}}',
  },
  advance_months_invalid: {
    en: 'An advance is repaid in exactly one month',
    fr: 'Un acompte se rembourse en un seul mois',
  },
  advance_already_open: {
    en: 'You can have only one open request at a time',
    fr: 'Vous ne pouvez avoir qu’une demande en cours à la fois',
  },
  advance_no_longer_eligible: {
    en: 'This request no longer meets the conditions for loans and advances, so it can only be rejected',
    fr: 'Cette demande ne remplit plus les conditions des prêts et acomptes : elle ne peut être que refusée',
  },
  loan_over_limit: { en: 'A loan can be {{limit}} at most', fr: 'Un prêt ne peut pas dépasser {{limit}}' },
  loan_months_invalid: {
    en: 'Choose between 1 and {{maxLoanMonths}} months',
    fr: 'Choisissez entre 1 et {{maxLoanMonths}} mois',
  },
  loan_amount_too_small: {
    en: 'This amount is too small for that many months',
    fr: 'Ce montant est trop faible pour autant de mois',
  },
  instalment_already_repaid: {
    en: 'This instalment is already repaid',
    fr: 'Cette échéance est déjà remboursée',
  },
  instalment_own: {
    status: 403,
    en: 'Another HR manager must record your own instalments',
    fr: 'Un autre responsable RH doit enregistrer vos propres échéances',
  },
} satisfies ErrorCatalog;

export const advanceNotifications = {
  advance_request_to_review: {
    needsAction: true,
    en: 'A loan or advance request from {{ownerName}} is waiting for your review',
    fr: 'Une demande de prêt ou d’acompte de {{ownerName}} attend votre validation',
  },
  advance_request_manager_approved: {
    en: '{{actorName}} approved your loan or advance request. It now waits for final approval',
    fr: '{{actorName}} a validé votre demande de prêt ou d’acompte. Elle attend la validation finale',
  },
  advance_request_approved: {
    en: '{{actorName}} gave your loan or advance request final approval',
    fr: '{{actorName}} a donné la validation finale à votre demande de prêt ou d’acompte',
  },
  advance_request_rejected: {
    needsAction: true,
    en: '{{actorName}} rejected your loan or advance request',
    fr: '{{actorName}} a refusé votre demande de prêt ou d’acompte',
  },
  advance_request_paid: {
    en: 'Your loan or advance has been paid out',
    fr: 'Votre prêt ou acompte a été versé',
  },
  advance_instalment_deferred: {
    en: '{{actorName}} deferred one of your instalments',
    fr: '{{actorName}} a reporté l’une de vos échéances',
  },
} satisfies NotificationCatalog;
