import type { Violation } from '../messages/errors';
import type { Language } from './language';
import { limits } from './limits';
import { formatDecimal, getDecimalCount } from './money';

export type ParsedAmount = { cents: number; violation: null } | { cents: null; violation: Violation };

type AmountParts = { integer: string; fraction: string };

const integerPattern = /^(\d*|[1-9]\d{0,2}([ '.,])\d{3}(\2\d{3})*)$/;
// One separator before exactly three digits: `1,234` is either 1234 or 1.234.
const ambiguousPattern = /^[1-9]\d{0,2}[.,]\d{3}$/;

function splitAmount(text: string): AmountParts | null {
  if (integerPattern.test(text)) return { integer: text, fraction: '' };
  const [, integer = '', separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!separator || integer.includes(separator) || !integerPattern.test(integer)) return null;
  return { integer, fraction };
}

function rejectAmount(violation: Violation): ParsedAmount {
  return { cents: null, violation };
}

/** Parses an unsigned amount such as `12,5`, `1 234,50` or `€1'234.50` into minor units. */
export function parseAmount(input: string, currency: string): ParsedAmount {
  const text = input
    .trim()
    .replace(/^[€$£¥]|[€$£¥]$/, '')
    .replace(/\s/g, ' ')
    .replace(/’/g, "'")
    .trim();
  const decimalCount = getDecimalCount(currency);
  if (decimalCount > 0 && ambiguousPattern.test(text)) {
    return rejectAmount({ code: 'amount_ambiguous', params: { text, digits: text.replace(/\D/, '') } });
  }

  const parts = /\d/.test(text) ? splitAmount(text) : null;
  if (!parts) return rejectAmount({ code: 'amount_invalid' });
  if (/[1-9]/.test(parts.fraction.slice(decimalCount))) {
    return rejectAmount({ code: 'amount_too_precise', params: { currency, decimalCount } });
  }

  const fraction = parts.fraction.slice(0, decimalCount).padEnd(decimalCount, '0');
  const cents = Number(parts.integer.replace(/\D/g, '') + fraction);
  return cents > limits.amountCents ? rejectAmount({ code: 'amount_invalid' }) : { cents, violation: null };
}

type CentsRule = (cents: number) => Violation | null;

export function validateAmount(input: string, currency: string, validateCents?: CentsRule): Violation | null {
  const { cents, violation } = parseAmount(input, currency);
  return cents === null ? violation : (validateCents?.(cents) ?? null);
}

export function validateOptionalAmount(
  input: string,
  currency: string,
  validateCents?: CentsRule,
): Violation | null {
  return input.trim() === '' ? null : validateAmount(input, currency, validateCents);
}

/** Formats `cents` as the initial text of an amount input; `parseAmount` is its inverse. */
export function formatAmountInput(cents: number, currency: string, language: Language): string {
  const decimal = formatDecimal(cents, currency);
  const unambiguousDecimal = ambiguousPattern.test(decimal) ? `${decimal}0` : decimal;
  return language === 'fr' ? unambiguousDecimal.replace('.', ',') : unambiguousDecimal;
}
