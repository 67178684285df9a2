import { expect, test } from 'vitest';
import { issueCard } from '../support/cards';
import { createLine, createSubmittedReport, updateLine } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const trip = { origin: 'Lyon', destination: 'Grenoble', distanceKm: '112.5' };

async function createTeamWithRate(mileageRate = '0.529') {
  const team = await server.seedTeam();
  await team.hr.call('PATCH /company', { body: { mileageRate } });
  return team;
}

test('mileage is refused until HR sets a rate', async () => {
  const { employee } = await server.seedTeam();
  await expect(createLine(employee, { trip })).rejects.toMatchObject({ code: 'mileage_rate_not_set' });
});

test('the server computes a travel line from the trip, whatever the client sent', async () => {
  const { employee } = await createTeamWithRate();
  expect(
    await createLine(employee, { trip, amountCents: 999_00, currency: 'GBP', paidWith: 'card' }),
  ).toMatchObject({
    merchant: 'Lyon – Grenoble',
    amountCents: 59_51,
    currency: 'EUR',
    category: 'travel',
    paidWith: 'own',
    trip: { ...trip, rate: '0.529' },
  });
});

test('the trip stands as the receipt', async () => {
  const { employee } = await createTeamWithRate();
  expect(await createSubmittedReport(employee, [{ trip }])).toMatchObject({
    status: 'submitted',
    reimbursableCents: 59_51,
  });
});

test('an edited trip keeps the rate of its creation', async () => {
  const { employee, hr } = await createTeamWithRate('0.5');
  const line = await createLine(employee, { trip });
  await hr.call('PATCH /company', { body: { mileageRate: '0.9' } });
  expect((await updateLine(employee, line, { trip: { ...trip, distanceKm: '10' } })).amountCents).toBe(5_00);
});

test('the amount of a mileage line cannot be edited', async () => {
  const { employee } = await createTeamWithRate();
  const line = await createLine(employee, { trip });
  expect((await updateLine(employee, line, { amountCents: 500_00 })).amountCents).toBe(line.amountCents);
});

test('a purchase cannot gain a trip in place of its receipt', async () => {
  const { employee } = await createTeamWithRate();
  await expect(updateLine(employee, await createLine(employee), { trip })).rejects.toMatchObject({
    code: 'line_not_mileage',
  });
});

test.each(['0', '-4', '1.25', '10000', '1e3', ''])('the distance %j is refused', async (distanceKm) => {
  const { employee } = await createTeamWithRate();
  await expect(createLine(employee, { trip: { ...trip, distanceKm } })).rejects.toMatchObject({
    code: 'mileage_distance_invalid',
  });
});

test('mileage never matches a card charge', async () => {
  const team = await createTeamWithRate();
  await (await issueCard(server, team)).makeCharge(59_51);
  expect(await createLine(team.employee, { trip })).toMatchObject({ matchingCharge: null, flags: [] });
});
