import { millisecondsPerDay } from '@parvis/core/rules/dates';
import { expect, test } from 'vitest';
import { createLine, uploadPhoto } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

test('only files that stayed unattached for a day are deleted', async () => {
  const { employee } = await server.seedTeam();
  const attachedId = await uploadPhoto(employee);
  await createLine(employee, { receiptId: attachedId });
  await uploadPhoto(employee);
  server.clock.advanceTime(millisecondsPerDay + 1);
  const recentId = await uploadPhoto(employee);
  await server.runJobs(employee);
  expect(await server.runSql(employee, 'select id from files order by created_at')).toEqual([
    { id: attachedId },
    { id: recentId },
  ]);
});

test.each([
  [0, { sessionCount: 5, codeCount: 1 }],
  [31, { sessionCount: 0, codeCount: 0 }],
])('after %i days the cleanup leaves %j', async (dayCount, expectedCounts) => {
  const team = await server.seedTeam();
  await server.anonymous.call('POST /auth/code', { body: { email: team.employee.email } });
  server.clock.advanceTime(dayCount * millisecondsPerDay);
  await server.runJobs(team);
  const counts = await server.runSql(
    team,
    'select (select count(*) from sessions) as session_count, (select count(*) from sign_in_codes) as code_count',
  );
  expect(counts).toEqual([expectedCounts]);
});
