import { applyReading } from '../src/screens/expenses/form/readValues';

const emptyValues = {
  merchant: '',
  amount: '',
  currency: 'EUR',
  date: '2025-10-20',
  vat: '',
  cardTransactionId: null,
  sourceByField: {},
};
const reading = {
  merchant: 'Camden Cabs',
  amountCents: 54_00,
  currency: 'GBP',
  date: '2025-10-17',
  vatCents: 9_00,
};

function applyToValues(valueOverrides, readingOverrides = {}) {
  return applyReading(
    { ...emptyValues, ...valueOverrides },
    { ...reading, ...readingOverrides },
    emptyValues,
    'en',
  );
}

test('a reading fills an untouched form', () => {
  expect(applyToValues({})).toMatchObject({
    merchant: 'Camden Cabs',
    amount: '54.00',
    currency: 'GBP',
    date: '2025-10-17',
    vat: '9.00',
  });
});

test('a default that the user chose is kept', () => {
  expect(applyToValues({ sourceByField: { date: 'user' } }).date).toBe(emptyValues.date);
});

test('a typed amount that differs from the receipt keeps its currency', () => {
  expect(applyToValues({ amount: '62', sourceByField: { amount: 'user' } })).toMatchObject({
    amount: '62',
    currency: 'EUR',
    vat: '',
  });
});

test('a typed amount that equals the receipt gains its currency and VAT', () => {
  expect(applyToValues({ amount: '54', sourceByField: { amount: 'user' } })).toMatchObject({
    amount: '54',
    currency: 'GBP',
    vat: '9.00',
  });
});

test('the amount of a card charge is kept', () => {
  expect(applyToValues({ amount: '60.00', cardTransactionId: 'charge-1' })).toMatchObject({
    amount: '60.00',
    currency: 'EUR',
  });
});

test('a second receipt clears what only the first one provided', () => {
  expect(applyToValues(applyToValues({}), { vatCents: null }).vat).toBe('');
});
