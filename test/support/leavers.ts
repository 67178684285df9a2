import { strFromU8, unzipSync } from 'fflate';
import type { UserClient } from '../../dev/server/httpClient';

type PersonReference = { id: string };

export function getDeparture(hr: UserClient, { id }: PersonReference) {
  return hr.call('GET /users/:id/departure', { params: { id } });
}

export function deactivateUser(hr: UserClient, { id }: PersonReference, newManager?: PersonReference) {
  return hr.call('POST /users/:id/deactivate', {
    params: { id },
    body: newManager && { newManagerId: newManager.id },
  });
}

export function reactivateUser(hr: UserClient, { id }: PersonReference) {
  return hr.call('POST /users/:id/reactivate', { params: { id } });
}

export function eraseUser(hr: UserClient, { id }: PersonReference) {
  return hr.call('POST /users/:id/erase', { params: { id } });
}

export async function deactivateAndErase(hr: UserClient, person: PersonReference) {
  await deactivateUser(hr, person);
  await eraseUser(hr, person);
}

export function getStaffMember(hr: UserClient, { id }: PersonReference) {
  return hr.call('GET /staff/:id', { params: { id } });
}

export function updateUser(hr: UserClient, { id }: PersonReference, body: object) {
  return hr.call('PATCH /users/:id', { params: { id }, body });
}

export async function listNotifications(user: UserClient, kind: string) {
  return (await user.call('GET /notifications')).items.filter((item) => item.kind === kind);
}

export async function listAuditEntries(hr: UserClient, query = {}) {
  return (await hr.call('GET /audit-entries', { query })).items;
}

export async function downloadExport(user: UserClient, language = 'en') {
  const response = await user.fetchPath('/me/export', { headers: { 'accept-language': language } });
  const entries = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const json = strFromU8(entries['data.json']);
  return { entries, json, data: JSON.parse(json), html: strFromU8(entries['index.html']) };
}
