import type { Language } from '@parvis/core/rules/language';
import { currencies } from '@parvis/core/rules/money';

export const rateCurrencyOptions = currencies
  .filter(({ code }) => code !== 'EUR')
  .map(({ code, name }) => ({ value: code, label: code, description: name }));

/** Formats a decimal string with the language's separator; `normalizeDecimalInput` is its inverse. */
export function formatRate(rate: string, language: Language): string {
  return language === 'fr' ? rate.replace('.', ',') : rate;
}
