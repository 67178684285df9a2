import { formatViolation, type Violation } from '@parvis/core/messages/errors';
import { formatPlainDate } from '@parvis/core/rules/dates';
import { type Language, localeByLanguage, resolveLanguage } from '@parvis/core/rules/language';
import { formatMoney } from '@parvis/core/rules/money';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { useTranslation } from 'react-i18next';
import { i18n } from '../i18n';

/** An `instant` is an ISO 8601 timestamp, shown in the device's time zone. */
export type Formatters = {
  language: Language;
  formatMoney: (cents: number, currency: string) => string;
  formatNumber: (value: number) => string;
  formatPlainDate: (plainDate: string) => string;
  /** `month` starts with `YYYY-MM`. */
  formatMonth: (month: string, pattern?: string) => string;
  formatDate: (instant: string) => string;
  formatDateTime: (instant: string) => string;
  /** `pattern` is a date-fns pattern. */
  formatInstant: (instant: string, pattern: string) => string;
  formatAge: (instant: string) => string;
  formatViolation: (violation: Violation) => string;
};

function createFormatters(language: Language): Formatters {
  const locale = language === 'fr' ? fr : enGB;
  return {
    language,
    formatMoney: (cents, currency) => formatMoney(cents, currency, language),
    formatNumber: (value) => value.toLocaleString(localeByLanguage[language], { maximumFractionDigits: 8 }),
    formatPlainDate: (plainDate) => formatPlainDate(plainDate, language),
    // The 15th falls in the same month in every time zone.
    formatMonth: (month, pattern = 'MMMM yyyy') =>
      format(`${month.slice(0, 7)}-15T12:00:00Z`, pattern, { locale }),
    formatDate: (instant) => format(instant, 'd MMM yyyy', { locale }),
    formatDateTime: (instant) => format(instant, 'd MMM yyyy, HH:mm', { locale }),
    formatInstant: (instant, pattern) => format(instant, pattern, { locale }),
    formatAge: (instant) =>
      Date.now() - Date.parse(instant) < 60_000
        ? i18n.t('Just now')
        : formatDistanceStrict(instant, Date.now(), { locale, addSuffix: true }),
    formatViolation: (violation) => formatViolation(violation, language),
  };
}

const formattersByLanguage = { en: createFormatters('en'), fr: createFormatters('fr') };

export function useFormatters(): Formatters {
  return formattersByLanguage[resolveLanguage(useTranslation().i18n.language)];
}

/** The API stops counting at 100. */
export function formatCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}
