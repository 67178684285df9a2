import type { UserClient } from '../../dev/server/httpClient';

export const dealFields = {
  title: 'City bike',
  description: 'With a lock',
  priceCents: 120_00,
  expiresAt: '2099-01-01',
};

export function createDeal(author: UserClient, overrides = {}) {
  return author.call('POST /deals', { body: { ...dealFields, ...overrides } });
}

export function reportDeal(reporters: UserClient[], { id }: { id: string }) {
  return Promise.all(
    reporters.map((reporter) => reporter.call('POST /deals/:id/report', { params: { id } })),
  );
}
