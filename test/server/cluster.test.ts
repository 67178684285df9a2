import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { disconnectEndedSessions } from '@parvis/server/platform/realtime/sessionCheck';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabaseProxy } from '../../dev/server/fakes/tcpProxy';
import { HttpClient } from '../../dev/server/httpClient';
import { startLocalServer } from '../../dev/server/localServer';
import { createSubmittedReport } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const firstNode = await startSuiteServer();

/** Starts a second node on the same database, and returns `user`'s session on it. */
async function startSecondNode(user) {
  const { proxy, url } = await createDatabaseProxy(firstNode.services.settings.databaseUrl);
  const node = await startLocalServer(url, { settings: { logLevel: 'silent' } });
  onTestFinished(() => {
    proxy.setAvailable(true);
    return node.stop();
  });
  return { client: new HttpClient(node.url, user.token), databaseProxy: proxy };
}

test('a notification reaches a socket on another node', async () => {
  const { employee, manager } = await firstNode.seedTeam();
  const socket = await openTestSocket((await startSecondNode(manager)).client);
  const { id } = await createSubmittedReport(employee);
  await expect
    .poll(() => socket.events)
    .toContainEqual(['notification:new', expect.objectContaining({ targetId: id })]);
});

test('a sign-out closes the socket on another node', async () => {
  const { employee } = await firstNode.seedTeam();
  const socket = await openTestSocket((await startSecondNode(employee)).client);
  await employee.call('POST /auth/sign-out');
  await expect.poll(() => socket.connected, { timeout: 8000 }).toBe(false);
});

test('a node without its database stays alive and answers 503', async () => {
  const { client, databaseProxy } = await startSecondNode((await firstNode.seedTeam()).employee);
  databaseProxy.setAvailable(false);
  const responses = await Promise.all(['/health', '/ready', '/me'].map((path) => client.fetchPath(path)));
  expect(responses.map(({ status }) => status)).toEqual([200, 503, 503]);
});

test('after each database outage, a node makes its clients reconnect and relays events again', async () => {
  const { employee, manager } = await firstNode.seedTeam();
  const { client, databaseProxy } = await startSecondNode(manager);
  // Twice, because a leaked pool slot would only block the second recovery.
  for (let outageCount = 0; outageCount < 2; outageCount += 1) {
    const staleSocket = await openTestSocket(client);
    databaseProxy.setAvailable(false);
    databaseProxy.setAvailable(true);
    await expect.poll(() => staleSocket.connected).toBe(false);
  }
  const socket = await openTestSocket(client);
  await createSubmittedReport(employee);
  await expect.poll(() => socket.events.map(([name]) => name)).toContain('notification:new');
});

test('the periodic check closes the socket of an expired session', async () => {
  const socket = await openTestSocket((await firstNode.seedTeam()).employee);
  firstNode.clock.advanceTime(30 * millisecondsPerDay);
  await disconnectEndedSessions(firstNode.services);
  await expect.poll(() => socket.connected).toBe(false);
});
