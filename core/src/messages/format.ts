import { formatPlainDate } from '../rules/dates';
import { type Language, localeByLanguage } from '../rules/language';
import { formatMoney } from '../rules/money';

type MessageParam = string | number | { cents: number; currency: string } | { date: string };
export type MessageParams = Record<string, MessageParam>;

export type Translations = Record<Language, string>;

/** `status` is the HTTP status, 422 when omitted. */
export type ErrorCatalog = Record<string, Translations & { status?: number }>;

/** A notification with `needsAction` is also sent by e-mail. No text may hold a salary, reason or IBAN. */
export type NotificationCatalog = Record<string, Translations & { needsAction?: true }>;

function formatParam(param: MessageParam, language: Language): string {
  if (typeof param === 'string') return param;
  if (typeof param === 'number') return param.toLocaleString(localeByLanguage[language]);
  if ('date' in param) return formatPlainDate(param.date, language);
  return formatMoney(param.cents, param.currency, language);
}

export function formatMessage(
  translations: Translations,
  language: Language,
  params: MessageParams = {},
): string {
  return translations[language].replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) =>
    formatParam(params[name] ?? placeholder, language),
  );
}
