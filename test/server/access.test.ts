import { contract } from '@parvis/core/api/contract';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../support/suiteServer';
import { accessCases } from './access/cases';

const server = await startSuiteServer();
// Only responses matter here, and the jobs would sweep hundreds of companies each minute.
await server.services.jobQueue.stop();
const { hr: otherCompanyHr } = await server.seedTeam();

const publicKeys = ['POST /auth/code', 'POST /auth/verify'];
const statusForUnrelatedUser = { privateRecord: 404, ownedRecord: 403 };

test('every endpoint but sign-in has an access case', () => {
  expect([...Object.keys(accessCases), ...publicKeys].sort()).toEqual(Object.keys(contract).sort());
});

describe.each(Object.keys(accessCases))('%s', (key) => {
  test('serves its caller and nobody who lacks access', async () => {
    const team = await server.seedTeam();
    const { scope, caller, marker, ...input } = await accessCases[key](team, server);
    const unrelatedUsers = [team.colleague, team.otherManager];
    const usersLackingRole = { member: [], reviewer: [team.colleague], hr: unrelatedUsers }[
      contract[key].access
    ];

    async function sendAs(client) {
      const response = await client.sendRequest(key, input);
      return { status: response.status, text: await response.text() };
    }

    expect((await sendAs(server.anonymous)).status, 'signed out').toBe(401);
    if (scope.endsWith('List'))
      expect((await sendAs(otherCompanyHr)).text, 'other company').not.toContain(marker);
    else if (scope !== 'noRecord') expect((await sendAs(otherCompanyHr)).status, 'other company').toBe(404);

    for (const user of unrelatedUsers) {
      if (usersLackingRole.includes(user)) expect((await sendAs(user)).status, user.name).toBe(403);
      else if (scope === 'privateList') expect((await sendAs(user)).text, user.name).not.toContain(marker);
      else if (scope in statusForUnrelatedUser)
        expect((await sendAs(user)).status, user.name).toBe(statusForUnrelatedUser[scope]);
    }

    // Last, and proves that the rejections above were not caused by an invalid request.
    const { status, text } = await sendAs(caller);
    expect(status, text).toBeOneOf([200, 204]);
    if (scope.endsWith('List')) expect(text).toContain(marker);
  });
});
