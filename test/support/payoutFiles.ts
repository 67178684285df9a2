import Papa from 'papaparse';
import type { UserClient } from '../../dev/server/httpClient';

export function downloadRunFile(hr: UserClient, { id }: { id: string }, kind: string, format?: string) {
  return hr.call(`GET /payout-runs/:id/${kind}`, { params: { id }, query: { format } });
}

export function parseCents(decimal: string) {
  return Number(decimal.replace('.', ''));
}

/** Returns the content of each `tagName` element. No element of a bank file is nested in one of its own name. */
export function listElements(xml: string, tagName: string) {
  return [...xml.matchAll(new RegExp(`<${tagName}(?: [^>]*)?>(.*?)</${tagName}>`, 'gs'))].map(
    ([, content]) => content,
  );
}

export async function readBankFile(hr: UserClient, run: { id: string }) {
  const xml = String(await downloadRunFile(hr, run, 'sepa'));
  const transfers = listElements(xml, 'CdtTrfTxInf').map((transfer) => ({
    name: listElements(transfer, 'Nm')[0],
    iban: listElements(transfer, 'IBAN')[0],
    amount: listElements(transfer, 'InstdAmt')[0],
  }));
  return { xml, transfers };
}

/** Returns the rows of an English CSV sheet, keyed by column title. */
export async function readSheet(hr: UserClient, run: { id: string }, kind: 'payroll' | 'journal') {
  return Papa.parse(String(await downloadRunFile(hr, run, kind)), { header: true, skipEmptyLines: true })
    .data;
}

/** Sums `[key, cents]` pairs by key, and omits the keys whose sum is zero. */
export function sumByKey(pairs: [string, number][]) {
  const centsByKey = new Map<string, number>();
  for (const [key, cents] of pairs) centsByKey.set(key, (centsByKey.get(key) ?? 0) + cents);
  return Object.fromEntries([...centsByKey].filter(([, cents]) => cents !== 0));
}

/** Debits are positive and credits negative. */
export function calculateBalances(journalRows, column = 'Account name') {
  return sumByKey(journalRows.map((row) => [row[column], parseCents(row.Debit) - parseCents(row.Credit)]));
}

export async function readBalances(hr: UserClient, run: { id: string }) {
  return calculateBalances(await readSheet(hr, run, 'journal'));
}
