import type { PayoutItem } from '@parvis/core/api/payouts';
import { accountNames, entryTypeNames, paymentSourceNames } from '@parvis/core/messages/payoutFiles';
import type { JournalAccount } from '@parvis/core/rules/journal';
import type { JournalEntry, RunSnapshot, SnapshotPayee } from '../snapshot';
import { buildTable, type Table } from './table';

function getPaymentAccounts({ kind, method }: PayoutItem): { debit: JournalAccount; credit: JournalAccount } {
  switch (kind) {
    case 'expense_report':
      return { debit: 'staff', credit: method === 'transfer' ? 'bank' : 'payroll' };
    case 'advance':
    case 'loan':
      return { debit: kind, credit: 'bank' };
    case 'advance_instalment':
      return { debit: 'payroll', credit: 'advance' };
    case 'loan_instalment':
      return { debit: 'payroll', credit: 'loan' };
  }
}

function toPaymentEntry(
  date: string,
  { name, employeeNumber }: SnapshotPayee,
  item: PayoutItem,
): JournalEntry {
  const { debit, credit } = getPaymentAccounts(item);
  return {
    type: item.kind,
    date,
    documentId: item.requestId,
    name,
    employeeNumber,
    description: item.title ?? item.dueMonth,
    postings: [
      { account: debit, amountCents: item.amountCents },
      { account: credit, amountCents: -item.amountCents },
    ],
  };
}

function listEntries({ expenseEntries, payees, executionDate }: RunSnapshot): JournalEntry[] {
  const paymentEntries = payees.flatMap((payee) =>
    payee.items.map((item) => toPaymentEntry(executionDate, payee, item)),
  );
  return [...expenseEntries, ...paymentEntries]
    .map((entry) => ({ ...entry, postings: entry.postings.filter(({ amountCents }) => amountCents !== 0) }))
    .filter(({ postings }) => postings.length > 0);
}

/** One row for each posting. The rows of an entry share its number, which is unique across runs. */
export function buildJournalTable(snapshot: RunSnapshot): Table {
  const { number, currency, language, accountNumbers } = snapshot;
  const rows = listEntries(snapshot).flatMap((entry, index) =>
    entry.postings.map((posting) => ({ ...entry, ...posting, entryNumber: `P${number}-${index + 1}` })),
  );
  return buildTable(rows, language, [
    ['entry', (row) => row.entryNumber],
    ['date', ({ date }) => ({ date })],
    ['type', ({ type }) => entryTypeNames[type][language]],
    ['account', ({ account }) => accountNumbers[account]],
    ['accountName', ({ account }) => accountNames[account][language]],
    ['debit', ({ amountCents }) => ({ cents: Math.max(amountCents, 0), currency })],
    ['credit', ({ amountCents }) => ({ cents: Math.max(-amountCents, 0), currency })],
    ['currency', () => currency],
    ['description', (row) => row.description],
    ['name', (row) => row.name],
    ['employeeNumber', (row) => row.employeeNumber],
    ['paidWith', ({ purchase }) => purchase && paymentSourceNames[purchase.source][language]],
    [
      'originalAmount',
      ({ purchase }) => purchase && { cents: purchase.amountCents, currency: purchase.currency },
    ],
    ['originalCurrency', ({ purchase }) => purchase?.currency],
    ['rate', ({ purchase }) => (purchase?.rate ? Number(purchase.rate) : null)],
    ['document', (row) => row.documentId],
  ]);
}
