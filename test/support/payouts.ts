import type { UserClient } from '../../dev/server/httpClient';
import { extendSessions } from '../../dev/server/localServer';
import type { TestServer } from './testServer';

export const ibans = {
  company: 'FR1420041010050500013M02606',
  french: 'FR7630006000011234567890189',
  german: 'DE89370400440532013000',
  british: 'GB82WEST12345698765432',
};

export function setCompanyIban(hr: UserClient, iban = ibans.company) {
  return hr.call('PATCH /company', { body: { iban } });
}

export async function requestBankCode(server: TestServer, user: UserClient) {
  const [code] = await Promise.all([
    server.inbox.waitForCode(user.email),
    user.call('POST /me/bank-details/code'),
  ]);
  return code;
}

export function putBankDetails(user: UserClient, code: string, overrides = {}) {
  return user.call('PUT /me/bank-details', {
    body: { iban: ibans.french, holderName: user.name, code, ...overrides },
  });
}

export async function setBankDetails(server: TestServer, user: UserClient, overrides = {}) {
  return putBankDetails(user, await requestBankCode(server, user), overrides);
}

/** The company and `employee` have an IBAN, and `colleague` has none. Sessions outlive moves of the clock. */
export async function createPayoutTeam(server: TestServer, companyOverrides = {}) {
  const team = await server.seedTeam(companyOverrides);
  await extendSessions(server, team.companyId);
  await setCompanyIban(team.hr);
  await setBankDetails(server, team.employee);
  return { ...team, colleagueTeam: { ...team, employee: team.colleague, manager: team.otherManager } };
}

export function previewRun(hr: UserClient, query = {}) {
  return hr.call('GET /payout-runs/preview', { query });
}

export function createRun(hr: UserClient, body = {}) {
  return hr.call('POST /payout-runs', { body });
}

export function confirmRun(hr: UserClient, { id }: { id: string }) {
  return hr.call('POST /payout-runs/:id/confirm', { params: { id } });
}

export function cancelRun(hr: UserClient, { id }: { id: string }, body = {}) {
  return hr.call('POST /payout-runs/:id/cancel', { params: { id }, body });
}

export async function createConfirmedRun(hr: UserClient, body = {}) {
  return confirmRun(hr, await createRun(hr, body));
}

export async function listPayees(hr: UserClient, { id }: { id: string }) {
  return (await hr.call('GET /payout-runs/:id/payees', { params: { id } })).items;
}
