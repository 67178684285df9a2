import type { ErrorCatalog } from './format';

export const commonErrors = {
  malformed_request: { status: 400, en: 'The request could not be read', fr: 'La requête est illisible' },
  unauthenticated: { status: 401, en: 'Please sign in again', fr: 'Veuillez vous reconnecter' },
  forbidden: {
    status: 403,
    en: 'You are not allowed to do this',
    fr: 'Vous n’avez pas le droit de faire cela',
  },
  https_required: {
    status: 403,
    en: 'Use the HTTPS address of this server',
    fr: 'Utilisez l’adresse HTTPS de ce serveur',
  },
  not_found: { status: 404, en: 'No longer available', fr: 'N’est plus disponible' },
  id_conflict: { status: 409, en: 'This id is already in use', fr: 'Cet identifiant est déjà utilisé' },
  body_too_large: {
    status: 413,
    en: 'A request can be {{kilobytes}} kB at most',
    fr: 'Une requête ne peut pas dépasser {{kilobytes}} ko',
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Try again in {{minutes}} min',
    fr: 'Trop de tentatives. Réessayez dans {{minutes}} min',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Please try again',
    fr: 'Une erreur est survenue de notre côté. Veuillez réessayer',
  },
  unavailable: {
    status: 503,
    en: 'The server is busy. Please try again shortly',
    fr: 'Le serveur est occupé. Veuillez réessayer dans un instant',
  },
  invalid_input: { en: '{{field}}: {{cause}}', fr: '{{field}} : {{cause}}' },
  cursor_invalid: {
    en: 'cursor is not a nextCursor of this list',
    fr: 'cursor n’est pas un nextCursor de cette liste',
  },
  value_required: { en: 'This is required', fr: 'Ce champ est obligatoire' },
  text_too_long: { en: 'Use {{maxLength}} characters at most', fr: '{{maxLength}} caractères au maximum' },
  text_invalid: {
    en: 'This text holds a character that cannot be stored',
    fr: 'Ce texte contient un caractère impossible à enregistrer',
  },
  date_invalid: { en: 'Enter a date between 1990 and 2100', fr: 'Saisissez une date entre 1990 et 2100' },
  time_required: { en: 'Enter a time', fr: 'Saisissez une heure' },
  email_invalid: { en: 'Enter a valid e-mail address', fr: 'Saisissez une adresse e-mail valide' },
  currency_invalid: { en: 'Use a currency code such as EUR', fr: 'Utilisez un code de devise tel que EUR' },
  time_zone_invalid: {
    en: 'Use a time zone such as Europe/Paris',
    fr: 'Utilisez un fuseau horaire tel que Europe/Paris',
  },
  rate_invalid: {
    en: 'Enter a rate above zero, such as 0.87058',
    fr: 'Saisissez un taux supérieur à zéro, par exemple 0.87058',
  },
  amount_invalid: { en: 'Enter an amount such as 12.50', fr: 'Saisissez un montant tel que 12,50' },
  amount_ambiguous: {
    en: '“{{text}}” can be read two ways. Type {{digits}}, or check the decimals',
    fr: '« {{text}} » peut se lire de deux façons. Saisissez {{digits}} ou vérifiez les décimales',
  },
  amount_too_precise: {
    en: '{{currency}} amounts have {{decimalCount}} decimals',
    fr: 'Les montants en {{currency}} ont {{decimalCount}} décimale(s)',
  },
  amount_not_positive: { en: 'The amount must be above zero', fr: 'Le montant doit être supérieur à zéro' },
} satisfies ErrorCatalog;
