import type { ReceiptFields } from '@parvis/core/api/receipts';
import { formatAmountInput, parseAmount } from '@parvis/core/rules/amounts';
import type { Language } from '@parvis/core/rules/language';
import type { LineValues } from './lineValues';

export const readValueNames = ['merchant', 'amount', 'currency', 'date', 'vat'] as const;
export type ReadValueName = (typeof readValueNames)[number];

function isLocked(values: LineValues, name: ReadValueName): boolean {
  const isSetByCard = values.cardTransactionId !== null && (name === 'amount' || name === 'currency');
  return isSetByCard || values.sourceByField[name] === 'user';
}

/**
 * Returns `values` with `reading` applied to the fields that the user has not set. A field that
 * only an earlier receipt provided returns to its value in `emptyValues`.
 */
export function applyReading(
  values: LineValues,
  reading: ReceiptFields,
  emptyValues: LineValues,
  language: Language,
): LineValues {
  const currency = reading.currency ?? emptyValues.currency;

  function formatCents(cents: number | null): string | null {
    return cents === null ? null : formatAmountInput(cents, currency, language);
  }

  // Amount, currency and VAT describe one total, so none is applied when the user's total differs.
  const isOtherTotal =
    (isLocked(values, 'amount') && parseAmount(values.amount, currency).cents !== reading.amountCents) ||
    (isLocked(values, 'currency') && reading.currency !== null && values.currency !== currency);
  const readValues: Partial<Record<ReadValueName, string | null>> = {
    merchant: reading.merchant,
    date: reading.date,
    ...(!isOtherTotal && {
      amount: formatCents(reading.amountCents),
      currency: reading.currency,
      vat: formatCents(reading.vatCents),
    }),
  };

  const result = { ...values, sourceByField: { ...values.sourceByField } };
  for (const name of readValueNames) {
    if (isLocked(values, name)) continue;
    result[name] = readValues[name] ?? emptyValues[name];
    result.sourceByField[name] = readValues[name] ? 'receipt' : undefined;
  }
  return result;
}
