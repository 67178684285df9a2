import type { CardTransaction } from '@parvis/core/api/cards';
import { formatAmountInput, parseAmount } from '@parvis/core/rules/amounts';
import type { ExpenseCategory, PaymentMethod } from '@parvis/core/rules/expenses';
import type { Language } from '@parvis/core/rules/language';
import type { LocalFile } from '../../../lib/localFile';
import { getUnsentReceipt, type LinePayload, type LocalLine } from '../../../services/expenseLines';

export type ReceiptValue = { file: LocalFile } | { url: string; pageCount: number } | null;

/** Amounts are held as typed. */
export type LineValues = {
  receipt: ReceiptValue;
  merchant: string;
  amount: string;
  currency: string;
  charged: string;
  date: string;
  category: ExpenseCategory;
  vat: string;
  note: string;
  paidWith: PaymentMethod;
  cardTransactionId: string | null;
};

export function createEmptyValues(currency: string, date: string): LineValues {
  return {
    receipt: null,
    merchant: '',
    amount: '',
    currency,
    charged: '',
    date,
    category: 'other',
    vat: '',
    note: '',
    paidWith: 'own',
    cardTransactionId: null,
  };
}

export function toTransactionValues(
  transaction: CardTransaction,
  companyCurrency: string,
  language: Language,
): LineValues {
  const { id, merchant, amountCents, currency, billedCents, date } = transaction;
  return {
    ...createEmptyValues(currency, date),
    merchant,
    amount: formatAmountInput(amountCents, currency, language),
    charged: formatAmountInput(billedCents, companyCurrency, language),
    paidWith: 'card',
    cardTransactionId: id,
  };
}

function getReceiptValue(line: LocalLine): ReceiptValue {
  const file = getUnsentReceipt(line);
  if (file) return { file };
  return line.receiptUrl === null ? null : { url: line.receiptUrl, pageCount: line.receiptPageCount };
}

export function toLineValues(line: LocalLine, companyCurrency: string, language: Language): LineValues {
  const { merchant, currency, date, category, note, vatCents, chargedCents, paidWith, cardTransactionId } =
    line;
  return {
    merchant,
    currency,
    date,
    category,
    note,
    paidWith,
    cardTransactionId,
    receipt: getReceiptValue(line),
    amount: formatAmountInput(line.amountCents, currency, language),
    charged: chargedCents === null ? '' : formatAmountInput(chargedCents, companyCurrency, language),
    vat: vatCents === null ? '' : formatAmountInput(vatCents, currency, language),
  };
}

export function getReceiptFile(receipt: ReceiptValue): LocalFile | null {
  return receipt && 'file' in receipt ? receipt.file : null;
}

type LineFields = LinePayload['fields'] & { chargedCents: number | null };

export function toLineFields(values: LineValues, companyCurrency: string): LineFields {
  const { receipt, merchant, currency, date, category, note, paidWith, cardTransactionId } = values;
  return {
    merchant: merchant.trim(),
    currency,
    date,
    category,
    note,
    paidWith,
    cardTransactionId,
    amountCents: parseAmount(values.amount, currency).cents ?? 0,
    vatCents: parseAmount(values.vat, currency).cents,
    chargedCents: currency === companyCurrency ? null : parseAmount(values.charged, companyCurrency).cents,
    // `undefined` keeps the receipt that the server already has.
    receiptId: receipt && getReceiptFile(receipt)?.id,
  };
}
