import type { ErrorCatalog, NotificationCatalog } from './format';

export const surveyErrors = {
  survey_not_open: { en: 'This survey is not open yet', fr: 'Ce sondage n’est pas encore ouvert' },
  survey_closed: { en: 'This survey is closed', fr: 'Ce sondage est clôturé' },
  survey_already_opened: { en: 'This survey has already been opened', fr: 'Ce sondage a déjà été ouvert' },
  survey_field_locked: {
    en: 'This cannot change once the survey has been opened',
    fr: 'Cet élément ne peut plus changer une fois le sondage ouvert',
  },
  survey_closes_before_opening: {
    en: 'The survey must close after it opens',
    fr: 'La clôture doit être postérieure à l’ouverture',
  },
  survey_closes_in_past: {
    en: 'The closing date must be in the future',
    fr: 'La date de clôture doit être dans le futur',
  },
  survey_empty: { en: 'Add at least one question', fr: 'Ajoutez au moins une question' },
  survey_option_count: {
    en: 'Give between {{minOptionCount}} and {{maxOptionCount}} choices',
    fr: 'Proposez entre {{minOptionCount}} et {{maxOptionCount}} choix',
  },
  survey_options_repeated: { en: 'Two choices are the same', fr: 'Deux choix sont identiques' },
  survey_options_unexpected: {
    en: 'This kind of question takes no choices',
    fr: 'Ce type de question n’accepte pas de choix',
  },
  survey_already_answered: {
    en: 'You have already answered this survey',
    fr: 'Vous avez déjà répondu à ce sondage',
  },
  survey_answer_required: {
    en: 'Answer all the required questions',
    fr: 'Répondez à toutes les questions obligatoires',
  },
  survey_answer_invalid: {
    en: 'An answer does not match its question',
    fr: 'Une réponse ne correspond pas à sa question',
  },
} satisfies ErrorCatalog;

export const surveyNotifications = {
  survey_opened: {
    en: 'New survey, open until {{date}}: {{title}}',
    fr: 'Nouveau sondage, ouvert jusqu’au {{date}} : {{title}}',
  },
} satisfies NotificationCatalog;
