import { expect, test } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

const rates = [
  { currency: 'USD', date: '2026-01-05', rate: '1.1' },
  { currency: 'USD', date: '2026-01-06', rate: '1.2' },
  { currency: 'GBP', date: '2026-01-02', rate: '0.87' },
];

async function createHrWithRates() {
  const { hr } = await server.seedTeam();
  await hr.call('PUT /rates', { body: { rates } });
  return hr;
}

test('the mileage rate is null until HR sets it', async () => {
  const { employee } = await server.seedTeam();
  expect((await employee.call('GET /me')).company.mileageRate).toBeNull();
});

test('the mileage rate reaches each profile as a decimal string', async () => {
  const { hr, employee } = await server.seedTeam();
  await hr.call('PATCH /company', { body: { mileageRate: '0.529' } });
  expect((await employee.call('GET /me')).company.mileageRate).toBe('0.529');
});

test.each(['0', '0.5291', '-1', ''])('the mileage rate "%s" is rejected', async (mileageRate) => {
  const { hr } = await server.seedTeam();
  await expect(hr.call('PATCH /company', { body: { mileageRate } })).rejects.toMatchObject({
    code: 'settings_mileage_rate_invalid',
  });
});

test('the minimum contribution cannot exceed the maximum', async () => {
  const { hr } = await server.seedTeam();
  await expect(hr.call('PATCH /company', { body: { minContributionCents: 600_00 } })).rejects.toMatchObject({
    code: 'settings_contribution_range',
  });
});

test('the rate list pages through the latest rate of each currency', async () => {
  const hr = await createHrWithRates();
  const firstPage = await hr.call('GET /rates', { query: { limit: 1 } });
  const secondPage = await hr.call('GET /rates', { query: { cursor: firstPage.nextCursor } });
  expect([...firstPage.items, ...secondPage.items]).toEqual([rates[2], rates[1]]);
});

test('one currency’s rates are listed newest first', async () => {
  const hr = await createHrWithRates();
  expect((await hr.call('GET /rates', { query: { currency: 'USD' } })).items).toEqual([rates[1], rates[0]]);
});

test('deleting a rate makes the previous one the latest', async () => {
  const hr = await createHrWithRates();
  await hr.call('DELETE /rates/:currency/:date', { params: rates[1] });
  expect((await hr.call('GET /rates')).items).toEqual([rates[2], rates[0]]);
});
