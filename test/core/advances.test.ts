import { getDeferredMonth, planInstalments } from '@parvis/core/rules/advances';
import { limits } from '@parvis/core/rules/limits';
import { sumCents } from '@parvis/core/rules/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const loanArbitrary = fc.record({
  type: fc.constant('loan'),
  amountCents: fc.integer({ min: 24, max: limits.amountCents }),
  months: fc.integer({ min: 1, max: 24 }),
});

function listAmounts(loan) {
  return planInstalments(loan, '2027-01-31').map(({ amountCents }) => amountCents);
}

test('instalments sum exactly to the loan', () => {
  fc.assert(
    fc.property(loanArbitrary, (loan) => sumCents(listAmounts(loan)) === loan.amountCents),
    { numRuns: 2000 },
  );
});

test('every instalment is a positive integer', () => {
  fc.assert(
    fc.property(loanArbitrary, (loan) =>
      listAmounts(loan).every((cents) => Number.isInteger(cents) && cents > 0),
    ),
  );
});

test('a loan is due in consecutive months, from the month after its payout', () => {
  const instalments = planInstalments({ type: 'loan', amountCents: 300_00, months: 3 }, '2027-10-31');
  expect(instalments.map(({ dueMonth }) => dueMonth)).toEqual(['2027-11', '2027-12', '2028-01']);
});

test('an advance is due in the month of its payout', () => {
  expect(planInstalments({ type: 'advance', amountCents: 300_00, months: 1 }, '2027-10-15')).toEqual([
    { dueMonth: '2027-10', amountCents: 300_00 },
  ]);
});

test('an instalment of a schedule that has ended is deferred to next month', () => {
  expect(getDeferredMonth('2027-01', '2027-06-15')).toBe('2027-07');
});
