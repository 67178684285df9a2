import { expect, test } from 'vitest';
import { createDeal, reportDeal } from '../support/deals';
import { uploadPhoto } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

function getDeal(viewer, { id }) {
  return viewer.call('GET /deals/:id', { params: { id } });
}

async function createHiddenDeal(overrides = () => ({})) {
  const team = await server.seedTeam();
  const reporters = [team.manager, team.otherManager, team.colleague];
  const deal = await createDeal(team.employee, await overrides(team));
  await reportDeal(reporters, deal);
  return { ...team, reporters, deal };
}

test('three concurrent reports hide a deal from the list', async () => {
  const { employee, colleague, deal } = await createHiddenDeal();
  expect(await getDeal(employee, deal)).toMatchObject({ status: 'hidden', reports: 3 });
  expect((await colleague.call('GET /deals')).items).toEqual([]);
});

test('a hidden deal’s photo is not served to colleagues', async () => {
  const { colleague, deal } = await createHiddenDeal(async ({ employee }) => ({
    photoId: await uploadPhoto(employee),
  }));
  expect((await colleague.fetchPath(deal.photoUrl)).status).toBe(404);
});

test('hiding a deal notifies HR once', async () => {
  const { hr } = await createHiddenDeal();
  expect((await hr.call('GET /notifications')).items).toMatchObject([{ kind: 'deal_to_moderate' }]);
});

test('one person’s reports count once', async () => {
  const { employee, colleague } = await server.seedTeam();
  const deal = await createDeal(employee);
  await reportDeal([colleague, colleague, colleague], deal);
  expect(await getDeal(colleague, deal)).toMatchObject({ status: 'active', reports: 1 });
});

test('the same people cannot hide a restored deal', async () => {
  const { hr, reporters, deal } = await createHiddenDeal();
  await hr.call('POST /deals/:id/restore', { params: { id: deal.id } });
  await reportDeal(reporters, deal);
  expect(await getDeal(hr, deal)).toMatchObject({ status: 'active', reports: 0 });
});

test('an author cannot report their own deal', async () => {
  const { employee } = await server.seedTeam();
  await expect(reportDeal([employee], await createDeal(employee))).rejects.toMatchObject({ status: 403 });
});

test('a deal expires when its last day ends in the company’s time zone', async () => {
  const { employee } = await server.seedTeam();
  server.clock.setTime('2025-10-17T21:30:00Z');
  const deal = await createDeal(employee, { expiresAt: '2025-10-17' });
  server.clock.setTime('2025-10-17T22:00:00Z');
  expect([deal.status, (await getDeal(employee, deal)).status]).toEqual(['active', 'expired']);
  expect((await employee.call('GET /deals')).items).toEqual([]);
});

test('a past expiry date is rejected', async () => {
  const { employee } = await server.seedTeam();
  await expect(createDeal(employee, { expiresAt: '2020-01-01' })).rejects.toMatchObject({
    code: 'deal_expiry_in_past',
  });
});
