import { millisecondsPerDay, millisecondsPerHour } from '@parvis/core/rules/dates';
import { afterEach, expect, test, vi } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
afterEach(() => vi.restoreAllMocks());

function addPerson({ hr, domain }, localPart) {
  return hr.call('POST /users', { body: { name: 'Pia Berg', email: `${localPart}@${domain}` } });
}

function listRecipients({ domain }) {
  return server.inbox.messages
    .filter(({ to, subject }) => to.endsWith(domain) && subject === 'Acme invites you to Parvis')
    .map(({ to }) => to.split('@')[0])
    .sort();
}

async function inviteDuringOutage(team) {
  const { id } = await addPerson(team, 'pia');
  const sendMail = vi.spyOn(server.services.mailer, 'send').mockRejectedValue(new Error('SMTP is down'));
  await team.hr.call('POST /users/:id/invite', { params: { id } });
  await vi.waitFor(() => expect(sendMail).toHaveBeenCalled(), 10_000);
  sendMail.mockRestore();
}

test('one call invites everyone who has never signed in', async () => {
  const team = await server.seedTeam();
  await addPerson(team, 'pia');
  await addPerson(team, 'tom');
  expect(await team.hr.call('POST /invitations')).toEqual({ count: 2 });
  await expect.poll(() => listRecipients(team), { timeout: 10_000 }).toEqual(['pia', 'tom']);
});

test('inviting everyone again invites nobody twice', async () => {
  const team = await server.seedTeam();
  await addPerson(team, 'pia');
  await team.hr.call('POST /invitations');
  expect(await team.hr.call('POST /invitations')).toEqual({ count: 0 });
  await expect.poll(() => listRecipients(team), { timeout: 10_000 }).toEqual(['pia']);
});

test('an invitation is sent after an SMTP outage', async () => {
  const team = await server.seedTeam();
  await inviteDuringOutage(team);
  server.clock.setTime(new Date(Date.now() + millisecondsPerHour));
  await server.runJobs(team);
  await expect.poll(() => listRecipients(team)).toEqual(['pia']);
});

test('a person whose invitation stays undelivered for two days counts as uninvited', async () => {
  const team = await server.seedTeam();
  await inviteDuringOutage(team);
  server.clock.setTime(new Date(Date.now() + 3 * millisecondsPerDay));
  await server.runJobs(team);
  expect(await team.hr.call('GET /invitations/uninvited')).toEqual({ count: 1 });
});

test('a corrected address needs a new invitation', async () => {
  const team = await server.seedTeam();
  const params = { id: (await addPerson(team, 'pai')).id };
  await team.hr.call('POST /users/:id/invite', { params });
  const user = await team.hr.call('PATCH /users/:id', { params, body: { email: `pia@${team.domain}` } });
  expect(user.invitedAt).toBeNull();
});

test('a deactivated person cannot be invited', async () => {
  const team = await server.seedTeam();
  const params = { id: (await addPerson(team, 'pia')).id };
  await team.hr.call('POST /users/:id/deactivate', { params });
  await expect(team.hr.call('POST /users/:id/invite', { params })).rejects.toMatchObject({
    code: 'person_inactive',
  });
});
