import type { UserClient } from '../../dev/server/httpClient';

export const pageFields = { kind: 'strategy', title: 'Our plan', body: '## Goals\n\nGrow.' } as const;

export function createUnit(hr: UserClient, name: string, overrides = {}) {
  return hr.call('POST /org-units', { body: { name, ...overrides } });
}

export function createCompanyPage(hr: UserClient, overrides = {}) {
  return hr.call('POST /pages', { body: { ...pageFields, ...overrides } });
}
