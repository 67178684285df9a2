import type { CardTransaction } from '@parvis/core/api/cards';
import { formatAmountInput, parseAmount } from '@parvis/core/rules/amounts';
import {
  defaultCategory,
  type ExpenseCategory,
  type PaymentMethod,
  type ReadableField,
} from '@parvis/core/rules/expenses';
import type { Language } from '@parvis/core/rules/language';
import type { LocalFile } from '../../../lib/localFile';
import { getUnsentReceipt, type LinePayload, type LocalLine } from '../../../services/expenseLines';
import type { LocalReceipt } from '../../../services/receiptFiling';
import type { ReadValueName } from './readValues';

/** A stored file has a `fileId` while it is not attached to the line yet. */
export type ReceiptValue = { file: LocalFile } | { url: string; pageCount: number; fileId?: string } | null;

export type PrefillName = ReadValueName | 'category';

/** Prefilling never changes a value whose source is `user`. A default value has no source. */
type ValueSource = 'user' | 'receipt' | 'history';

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
  sourceByField: Partial<Record<PrefillName, ValueSource>>;
};

export function createEmptyValues(currency: string, date: string): LineValues {
  return {
    receipt: null,
    merchant: '',
    amount: '',
    currency,
    charged: '',
    date,
    category: defaultCategory,
    vat: '',
    note: '',
    paidWith: 'own',
    cardTransactionId: null,
    sourceByField: {},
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
    sourceByField: { merchant: 'user', date: 'user' },
  };
}

export function toUnfiledReceiptValue({
  entry,
  receiptId,
  receiptUrl,
  receiptPageCount,
}: LocalReceipt): ReceiptValue {
  if (entry?.file && entry.state !== 'sent') return { file: entry.file };
  return { url: receiptUrl, pageCount: receiptPageCount, fileId: receiptId };
}

function getValueSource(line: LocalLine, field: ReadableField): ValueSource | undefined {
  if (line[field] === null) return undefined;
  return line.readFields.includes(field) ? 'receipt' : 'user';
}

export function getReceiptValue(line: LocalLine): ReceiptValue {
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
    sourceByField: {
      merchant: getValueSource(line, 'merchant'),
      amount: getValueSource(line, 'amountCents'),
      currency: getValueSource(line, 'currency'),
      date: getValueSource(line, 'date'),
      vat: getValueSource(line, 'vatCents'),
      category: 'user',
    },
    amount: formatAmountInput(line.amountCents, currency, language),
    charged: chargedCents === null ? '' : formatAmountInput(chargedCents, companyCurrency, language),
    vat: vatCents === null ? '' : formatAmountInput(vatCents, currency, language),
  };
}

export function getReceiptFile(receipt: ReceiptValue): LocalFile | null {
  return receipt && 'file' in receipt ? receipt.file : null;
}

/** Returns the id of a receipt that is not attached to the line yet. */
export function getReceiptId(receipt: ReceiptValue): string | undefined {
  return receipt && 'file' in receipt ? receipt.file.id : receipt?.fileId;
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
    receiptId: receipt && getReceiptId(receipt),
  };
}
