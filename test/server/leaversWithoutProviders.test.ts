import { expect, test } from 'vitest';
import { createTeamWithCard } from '../support/cards';
import { deactivateUser, getDeparture } from '../support/leavers';
import { createContribution, createPool } from '../support/pools';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer({ providers: { cardIssuer: undefined, paymentProvider: undefined } });

test('a leaver’s card is flagged, and never shown as frozen', async () => {
  const { hr, employee } = await createTeamWithCard(server);
  await deactivateUser(hr, employee);
  expect((await getDeparture(hr, employee)).card.state).toBe('unmanaged');
});

test('a contribution that the leaver had not confirmed stays visible as unconfirmed', async () => {
  const { hr, employee, colleague } = await server.seedTeam();
  await createContribution(colleague, await createPool(employee));
  await deactivateUser(hr, employee);
  expect((await getDeparture(hr, employee)).pools).toMatchObject([
    { isOpen: false, collectedCents: 0, unconfirmedCount: 1 },
  ]);
});
