import { millisecondsPerDay, millisecondsPerHour, millisecondsPerMinute } from '@parvis/core/rules/dates';
import { describe, expect, test } from 'vitest';
import { HttpClient } from '../../dev/server/httpClient';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();

function requestCode(email: string, channel = 'email') {
  return server.anonymous.call('POST /auth/code', { body: { email, channel } });
}

async function receiveCode(email: string) {
  const [code] = await Promise.all([server.inbox.waitForCode(email), requestCode(email)]);
  return code;
}

function verifyCode(email: string, code: string) {
  return server.anonymous.call('POST /auth/verify', { body: { email, code } });
}

function guessWrongCodes(email: string, guessCount: number) {
  return Promise.allSettled(Array.from({ length: guessCount }, () => verifyCode(email, 'wrong')));
}

describe('sign-in codes', () => {
  test('a mailed code gives a working token and the profile', async () => {
    const { manager } = await server.seedTeam();
    const { token, user } = await verifyCode(manager.email, await receiveCode(manager.email));
    expect(user).toMatchObject({ name: 'Max Keller', role: 'manager' });
    expect(await new HttpClient(server.url, token).call('GET /me')).toEqual(user);
  });

  test('an address is trimmed and compared without case', async () => {
    const { employee } = await server.seedTeam();
    const { user } = await verifyCode(` ${employee.email.toUpperCase()} `, await receiveCode(employee.email));
    expect(user.id).toBe(employee.id);
  });

  test('an unregistered domain gets a 404', async () => {
    await expect(requestCode('a@unknown.example')).rejects.toMatchObject({
      status: 404,
      message: 'Your company is not registered',
    });
  });

  test('an unknown or deactivated address gets a member’s answer and no mail', async () => {
    const { hr, employee, domain } = await server.seedTeam();
    await hr.call('POST /users/:id/deactivate', { params: { id: employee.id } });
    const answers = [await requestCode(`nobody@${domain}`), await requestCode(employee.email)];
    const [, memberAnswer] = await Promise.all([server.inbox.waitForCode(hr.email), requestCode(hr.email)]);
    expect(answers).toEqual([memberAnswer, memberAnswer]);
    expect(server.inbox.messages.filter(({ to }) => to.endsWith(domain))).toHaveLength(1);
  });

  test('a code goes by SMS to a person who has a phone number', async () => {
    const user = await (await server.seedTeam()).addUser('Pia Berg', { phone: '+33 6 39 98 00 01' });
    const [code] = await Promise.all([
      server.inbox.waitForCode('+33 6 39 98 00 01'),
      requestCode(user.email, 'sms'),
    ]);
    expect((await verifyCode(user.email, code)).user.id).toBe(user.id);
  });

  test('a code works once, also when presented concurrently', async () => {
    const { employee } = await server.seedTeam();
    const code = await receiveCode(employee.email);
    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => verifyCode(employee.email, code)),
    );
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a code expires after ten minutes', async () => {
    const { employee } = await server.seedTeam();
    const code = await receiveCode(employee.email);
    server.clock.advanceTime(10 * millisecondsPerMinute);
    await expect(verifyCode(employee.email, code)).rejects.toMatchObject({
      status: 401,
      code: 'code_invalid',
    });
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (guessCount, expectedStatus) => {
    const { employee } = await server.seedTeam();
    const code = await receiveCode(employee.email);
    await guessWrongCodes(employee.email, guessCount);
    expect(
      (await server.anonymous.sendRequest('POST /auth/verify', { body: { email: employee.email, code } }))
        .status,
    ).toBe(expectedStatus);
  });

  test('the eleventh code in an hour gets a 429 that gives the wait', async () => {
    const { employee } = await server.seedTeam();
    await Promise.all(Array.from({ length: 10 }, () => requestCode(employee.email)));
    await expect(requestCode(employee.email)).rejects.toMatchObject({
      status: 429,
      message: 'Too many attempts. Try again in 60 min',
    });
  });

  test('twenty failures block the address for an hour', async () => {
    const { employee } = await server.seedTeam();
    await guessWrongCodes(employee.email, 20);
    await expect(verifyCode(employee.email, '123456')).rejects.toMatchObject({ status: 429 });
    server.clock.advanceTime(millisecondsPerHour);
    await expect(verifyCode(employee.email, await receiveCode(employee.email))).resolves.toHaveProperty(
      'token',
    );
  });

  test('fifty failures block the address for a day', async () => {
    const { employee } = await server.seedTeam();
    for (const guessCount of [20, 20, 10]) {
      await guessWrongCodes(employee.email, guessCount);
      server.clock.advanceTime(2 * millisecondsPerHour);
    }
    await server.runJobs(employee);
    await expect(requestCode(employee.email)).rejects.toMatchObject({ status: 429 });
  });

  test('signing in clears the failure count', async () => {
    const { employee } = await server.seedTeam();
    await guessWrongCodes(employee.email, 19);
    await verifyCode(employee.email, await receiveCode(employee.email));
    await guessWrongCodes(employee.email, 2);
    await expect(verifyCode(employee.email, 'wrong')).rejects.toMatchObject({ status: 401 });
  });
});

describe('sessions', () => {
  test('a token is stored only as a hash', async () => {
    const { employee } = await server.seedTeam();
    const rows = await server.runSql(employee, 'select * from sessions where user_id = $1', [employee.id]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(employee.token);
  });

  test('a token expires after thirty days', async () => {
    const { employee } = await server.seedTeam();
    server.clock.advanceTime(30 * millisecondsPerDay);
    await expect(employee.call('GET /me')).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ['sign-out', ({ employee }) => employee.call('POST /auth/sign-out')],
    [
      'deactivation',
      ({ employee, hr }) => hr.call('POST /users/:id/deactivate', { params: { id: employee.id } }),
    ],
  ])('%s ends the token and closes its socket', async (_name, endSession) => {
    const team = await server.seedTeam();
    const socket = await openTestSocket(team.employee);
    await endSession(team);
    await expect.poll(() => socket.connected).toBe(false);
    await expect(team.employee.call('GET /me')).rejects.toMatchObject({ status: 401 });
  });

  test('a change of address ends the user’s sessions', async () => {
    const { hr, employee, domain } = await server.seedTeam();
    await hr.call('PATCH /users/:id', { params: { id: employee.id }, body: { email: `new@${domain}` } });
    await expect(employee.call('GET /me')).rejects.toMatchObject({ status: 401 });
  });

  test('a socket without a valid token is rejected', async () => {
    await expect(openTestSocket(new HttpClient(server.url, 'invalid'))).rejects.toThrow('unauthenticated');
  });

  test('a change of role applies to an existing session', async () => {
    const { hr, addUser } = await server.seedTeam();
    const formerHr = await addUser('Pia Berg', { role: 'hr' });
    await hr.call('PATCH /users/:id', { params: { id: formerHr.id }, body: { role: 'employee' } });
    await expect(formerHr.call('PATCH /company', { body: { name: 'Renamed' } })).rejects.toMatchObject({
      status: 403,
    });
  });
});
