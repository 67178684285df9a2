import { formatAmountInput, parseAmount } from '@parvis/core/rules/amounts';
import { convertLine } from '@parvis/core/rules/expenses';
import { convertCents, formatDecimal, formatMoney, getDecimalCount } from '@parvis/core/rules/money';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const centsArbitrary = fc.integer({ min: 0, max: 999_999_999 });
const currencyArbitrary = fc.constantFrom('EUR', 'JPY', 'KWD', 'HUF');
const microRateArbitrary = fc.integer({ min: 100_000, max: 500_000_000 });

describe('parseAmount', () => {
  test.each([
    ['1,23', 'EUR', 123],
    ['12,5', 'EUR', 1250],
    ['12.50', 'EUR', 1250],
    ['1 234,50', 'EUR', 123450],
    ['1\u202f234,50 €', 'EUR', 123450],
    ["1'234.50", 'CHF', 123450],
    ['1.234,50', 'EUR', 123450],
    ['1,234,567', 'EUR', 123456700],
    [',5', 'EUR', 50],
    ['40.', 'EUR', 4000],
    ['1,500', 'JPY', 1500],
    ['1500.00', 'JPY', 1500],
    ['0.125', 'KWD', 125],
  ])('reads %s %s as %i', (text, currency, expectedCents) => {
    expect(parseAmount(text, currency).cents).toBe(expectedCents);
  });

  test.each([
    ['1,234', 'EUR', 'amount_ambiguous'],
    ['1.234', 'KWD', 'amount_ambiguous'],
    ['12.3456', 'EUR', 'amount_too_precise'],
    ['12.5', 'JPY', 'amount_too_precise'],
    ['12 50', 'EUR', 'amount_invalid'],
    ['1,234,50', 'EUR', 'amount_invalid'],
    ['-5', 'EUR', 'amount_invalid'],
    ['1e3', 'EUR', 'amount_invalid'],
    ['', 'EUR', 'amount_invalid'],
    ['9'.repeat(30), 'EUR', 'amount_invalid'],
  ])('rejects "%s" %s as %s', (text, currency, expectedCode) => {
    expect(parseAmount(text, currency).violation?.code).toBe(expectedCode);
  });

  test('inverts formatAmountInput', () => {
    fc.assert(
      fc.property(
        centsArbitrary,
        currencyArbitrary,
        fc.constantFrom('en', 'fr'),
        (cents, currency, language) => {
          expect(parseAmount(formatAmountInput(cents, currency, language), currency).cents).toBe(cents);
        },
      ),
    );
  });

  test('reads an amount as each locale writes it', () => {
    fc.assert(
      fc.property(
        centsArbitrary,
        fc.constantFrom('en-GB', 'fr-FR', 'de-DE', 'de-CH', 'sv-SE'),
        (cents, locale) => {
          const text = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }).format(
            formatDecimal(cents, 'EUR'),
          );
          expect(parseAmount(text, 'EUR').cents).toBe(cents);
        },
      ),
    );
  });

  test('returns an integer or a violation for any text', () => {
    const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,' €-]{0,20}$/));
    fc.assert(
      fc.property(textArbitrary, currencyArbitrary, (text, currency) => {
        const { cents, violation } = parseAmount(text, currency);
        expect(Number.isSafeInteger(cents)).toBe(violation === null);
      }),
      { numRuns: 2000 },
    );
  });
});

test('convertCents equals the exact quotient rounded half up', () => {
  fc.assert(
    fc.property(
      centsArbitrary,
      currencyArbitrary,
      currencyArbitrary,
      microRateArbitrary,
      microRateArbitrary,
      (cents, from, to, fromMicros, toMicros) => {
        const numerator = BigInt(cents) * BigInt(toMicros) * 10n ** BigInt(getDecimalCount(to));
        const denominator = BigInt(fromMicros) * 10n ** BigInt(getDecimalCount(from));
        const expectedCents = Number((2n * numerator + denominator) / (2n * denominator));
        expect(
          convertCents(cents, { from, to }, { fromPerEuro: `${fromMicros}e-6`, toPerEuro: `${toMicros}e-6` }),
        ).toBe(expectedCents);
      },
    ),
    { numRuns: 1000 },
  );
});

test('formatMoney uses the ISO 4217 decimal count', () => {
  expect(formatMoney(123456, 'HUF', 'en')).toContain('1,234.56');
});

test.each([
  [105_00, null],
  [105_01, 'unusual_rate'],
  [94_99, 'unusual_rate'],
])('a charged amount of %i against a reference of 10000 has flag %s', (chargedCents, expectedFlag) => {
  const line = {
    amountCents: 200_00,
    currency: 'USD',
    chargedCents,
    referenceRate: { fromPerEuro: '2', toPerEuro: '1' },
  };
  expect(convertLine(line, 'EUR').rateFlag).toBe(expectedFlag);
});
