import { drawReceiptPhoto } from '../../dev/server/demo/receipts';
import type { UserClient } from '../../dev/server/httpClient';
import type { Team } from './testServer';

export const lineFields = {
  date: '2025-10-17',
  merchant: 'Café Central',
  amountCents: 10_00,
  currency: 'EUR',
  category: 'meal',
} as const;

export function createLine(owner: UserClient, overrides = {}) {
  return owner.call('POST /expense-lines', { body: { ...lineFields, ...overrides } });
}

export async function uploadPhoto(owner: UserClient, overrides = {}) {
  return owner.uploadFile(await drawReceiptPhoto({ ...lineFields, ...overrides }));
}

export function createUnfiledReceipt(owner: UserClient, receiptId: string, id?: string) {
  return owner.call('POST /unfiled-receipts', { body: { id, receiptId } });
}

export function updateLine(owner: UserClient, { id }: { id: string }, body: object) {
  return owner.call('PATCH /expense-lines/:id', { params: { id }, body });
}

export async function listLines(owner: UserClient) {
  return (await owner.call('GET /expense-lines')).items;
}

export async function createDraftReport(owner: UserClient, lineOverrides = [{}]) {
  const lineIds = [];
  for (const overrides of lineOverrides) lineIds.push((await createLine(owner, overrides)).id);
  return owner.call('POST /expense-reports', { body: { lineIds } });
}

export function submitReport(owner: UserClient, { id }: { id: string }) {
  return owner.call('POST /expense-reports/:id/submit', { params: { id } });
}

export async function createSubmittedReport(owner: UserClient, lineOverrides = [{}]) {
  return submitReport(owner, await createDraftReport(owner, lineOverrides));
}

export function getReport(viewer: UserClient, { id }: { id: string }) {
  return viewer.call('GET /expense-reports/:id', { params: { id } });
}

export function approveReport(reviewer: UserClient, { id, version }: { id: string; version: number }) {
  return reviewer.call('POST /expense-reports/:id/approve', { params: { id }, body: { version } });
}

export function rejectReport(
  reviewer: UserClient,
  { id, version }: { id: string; version: number },
  reason = 'Wrong date',
) {
  return reviewer.call('POST /expense-reports/:id/reject', { params: { id }, body: { version, reason } });
}

export async function createApprovedReport({ employee, manager, hr }: Team, lineOverrides = [{}]) {
  return approveReport(
    hr,
    await approveReport(manager, await createSubmittedReport(employee, lineOverrides)),
  );
}

export async function listQueueIds(reviewer: UserClient, queue = 'to_review') {
  const { items } = await reviewer.call('GET /expense-reports/queue', { query: { queue } });
  return items.map(({ id }) => id);
}

export function setRate(hr: UserClient, currency: string, rate: string, date: string = lineFields.date) {
  return hr.call('PUT /rates', { body: { rates: [{ currency, rate, date }] } });
}
