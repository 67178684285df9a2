import Big from 'big.js';
import currencyCodes from 'currency-codes';
import type { Violation } from '../messages/errors';
import { type Language, localeByLanguage } from './language';

const decimalCountByCurrency = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const currencies = currencyCodes.data.map(({ code, currency }) => ({ code, name: currency }));

export function isCurrency(code: string): boolean {
  return decimalCountByCurrency.has(code);
}

/** Returns the ISO 4217 minor-unit count, which `Intl` reports differently for some currencies. */
export function getDecimalCount(currency: string): number {
  const decimalCount = decimalCountByCurrency.get(currency);
  if (decimalCount === undefined) throw new RangeError(`currency "${currency}" is not in ISO 4217`);
  return decimalCount;
}

/** Returns `cents` as a decimal string with a point and no grouping, such as `1234.50`. */
export function formatDecimal(cents: number, currency: string): `${number}` {
  const decimalCount = getDecimalCount(currency);
  return new Big(cents).div(10 ** decimalCount).toFixed(decimalCount) as `${number}`;
}

const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(cents: number, currency: string, language: Language): string {
  const decimalCount = getDecimalCount(currency);
  const formatter =
    formatters.get(language + currency) ??
    new Intl.NumberFormat(localeByLanguage[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  formatters.set(language + currency, formatter);
  return formatter.format(formatDecimal(cents, currency));
}

export type CurrencyPair = { from: string; to: string };

/** Decimal strings, in units of each currency per euro. */
export type CrossRate = { fromPerEuro: string; toPerEuro: string };

export function validateRate(rate: string): Violation | null {
  return /^\d{1,9}(\.\d{1,12})?$/.test(rate) && /[1-9]/.test(rate) ? null : { code: 'rate_invalid' };
}

// A separate constructor whose division rounds half up to an integer, so a conversion rounds once.
const IntegerBig = Big();
IntegerBig.DP = 0;

export function convertCents(cents: number, pair: CurrencyPair, rate: CrossRate): number {
  const numerator = new IntegerBig(cents).times(rate.toPerEuro).times(10 ** getDecimalCount(pair.to));
  const denominator = new IntegerBig(rate.fromPerEuro).times(10 ** getDecimalCount(pair.from));
  return numerator.div(denominator).toNumber();
}

/** Divides two decimal strings and keeps seven significant digits. For display only. */
export function calculateDisplayRate(dividend: string, divisor: string): string {
  return new Big(dividend).div(divisor).prec(7).toFixed();
}

export function sumCents(amounts: number[]): number {
  return amounts.reduce((total, cents) => total + cents, 0);
}
