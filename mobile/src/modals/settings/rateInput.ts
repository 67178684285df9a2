import type { Language } from '@parvis/core/rules/language';
import { useCurrencyOptions } from '../../components/fields/currencyOptions';
import type { SelectOption } from '../../components/fields/SelectField';

export function useRateCurrencyOptions(): SelectOption<string>[] {
  return useCurrencyOptions().filter(({ value }) => value !== 'EUR');
}

/** Formats a decimal string with the language's separator; `normalizeDecimalInput` is its inverse. */
export function formatRate(rate: string, language: Language): string {
  return language === 'fr' ? rate.replace('.', ',') : rate;
}
