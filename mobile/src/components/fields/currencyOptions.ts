import type { Language } from '@parvis/core/rules/language';
import { currencies } from '@parvis/core/rules/money';
import { useMemo } from 'react';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';
import type { SelectOption } from './SelectField';

const commonCurrencies = ['EUR', 'USD', 'GBP', 'CHF'];

function listCurrencyOptions(companyCurrency: string, language: Language): SelectOption<string>[] {
  // Hermes has no Intl.DisplayNames, so phones show ISO 4217's English names.
  const displayNames =
    'DisplayNames' in Intl ? new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' }) : null;
  const isoNameByCode = new Map(currencies.map(({ code, name }) => [code, name]));
  const codes = new Set([companyCurrency, ...commonCurrencies, ...isoNameByCode.keys()]);
  return [...codes].map((code) => ({
    value: code,
    label: code,
    description: displayNames?.of(code) ?? isoNameByCode.get(code),
  }));
}

/** The company's currency comes first, then the most common ones. */
export function useCurrencyOptions(): SelectOption<string>[] {
  const { currency } = useProfile().company;
  const { language } = useFormatters();
  return useMemo(() => listCurrencyOptions(currency, language), [currency, language]);
}
