import { leaverNote } from '@parvis/core/messages/payoutFiles';
import {
  calculatePayoutTotals,
  hasPayrollAmounts,
  type PayoutItemKind,
  sumAmounts,
} from '@parvis/core/rules/payouts';
import type { RunSnapshot, SnapshotPayee } from '../snapshot';
import { buildTable, type Table } from './table';

function sumItemsOfKind({ items }: SnapshotPayee, kind: PayoutItemKind): number {
  return sumAmounts(items.filter((item) => item.kind === kind));
}

/** One row for each person whose pay changes. What the bank file pays never appears here. */
export function buildPayrollTable({ payees, payMonth, currency, language }: RunSnapshot): Table {
  const rows = payees
    .map((payee) => ({ ...payee, ...calculatePayoutTotals(payee.items) }))
    .filter(hasPayrollAmounts);
  return buildTable(rows, language, [
    ['employeeNumber', (row) => row.employeeNumber],
    ['name', (row) => row.name],
    ['email', (row) => row.email],
    ['payMonth', () => payMonth],
    ['addition', (row) => ({ cents: row.payrollCents, currency })],
    ['advanceDeduction', (row) => ({ cents: sumItemsOfKind(row, 'advance_instalment'), currency })],
    ['loanDeduction', (row) => ({ cents: sumItemsOfKind(row, 'loan_instalment'), currency })],
    ['netChange', (row) => ({ cents: row.payrollCents - row.deductionCents, currency })],
    ['currency', () => currency],
    ['note', (row) => (row.active ? null : leaverNote[language])],
  ]);
}
