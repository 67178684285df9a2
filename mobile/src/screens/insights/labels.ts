import { type ApprovalSpeed, getFirstMonth, type Period } from '@parvis/core/rules/insights';
import { formatDecimal } from '@parvis/core/rules/money';
import { useTranslation } from 'react-i18next';
import type { TranslationKey } from '../../i18n';
import { useFormatters } from '../../lib/formatters';

export const labelBySpeed: Record<ApprovalSpeed, TranslationKey> = {
  one_day: 'Under a day',
  three_days: '1 to 3 days',
  one_week: '3 to 7 days',
  longer: 'A week or more',
};

type InsightFormatters = {
  formatPeriod: (period: Period) => string;
  formatDuration: (seconds: number) => string;
  /** At most three digits and no currency, such as `12.3k`. */
  formatShortAmount: (cents: number, currency: string) => string;
  formatDepartment: (department: string) => string;
};

export function useInsightFormatters(): InsightFormatters {
  const { t } = useTranslation();
  const { formatMonth, formatNumber } = useFormatters();

  function formatPeriod(period: Period): string {
    if (period.monthCount === 1) return formatMonth(period.lastMonth);
    return [getFirstMonth(period), period.lastMonth]
      .map((month) => formatMonth(month, 'MMM yyyy'))
      .join(' – ');
  }

  function formatDuration(seconds: number): string {
    const hours = seconds / 3600;
    if (hours < 1) return t('Under 1 h');
    if (hours < 48) return t('{{hours}} h', { hours: Math.floor(hours) });
    return t('{{days}} days', { days: formatNumber(Math.floor((hours * 10) / 24) / 10) });
  }

  // Hermes lacks Intl's compact notation on iOS.
  function formatShortAmount(cents: number, currency: string): string {
    const units = Number(Number(formatDecimal(cents, currency)).toPrecision(3));
    if (units >= 1e6) return t('{{millions}}M', { millions: formatNumber(units / 1e6) });
    if (units >= 1e3) return t('{{thousands}}k', { thousands: formatNumber(units / 1e3) });
    return formatNumber(Math.round(units));
  }

  return {
    formatPeriod,
    formatDuration,
    formatShortAmount,
    formatDepartment: (department) => department || t('No department'),
  };
}
