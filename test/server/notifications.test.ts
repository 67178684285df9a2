import { millisecondsPerMinute } from '@parvis/core/rules/dates';
import { expect, test, vi } from 'vitest';
import { approveReport, createSubmittedReport, rejectReport } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();
// These tests run the jobs themselves.
await server.services.jobQueue.stop();

function listMail({ email }) {
  return server.inbox.messages.filter(({ to }) => to === email);
}

test('a submission reaches the manager’s socket in their language', async () => {
  const { employee, manager } = await server.seedTeam();
  await manager.call('PATCH /me', { body: { language: 'fr' } });
  const socket = await openTestSocket(manager);
  const { id } = await createSubmittedReport(employee);
  const expected = {
    targetType: 'expense_report',
    targetId: id,
    text: 'Une note de frais de Emma Laurent attend votre validation',
  };
  await expect
    .poll(() => socket.events)
    .toContainEqual(['notification:new', expect.objectContaining(expected)]);
});

test('a submission sends nothing to an unrelated colleague', async () => {
  const { employee, colleague } = await server.seedTeam();
  const socket = await openTestSocket(colleague);
  await createSubmittedReport(employee);
  // Events arrive in order, so this one shows that any earlier one has arrived.
  await colleague.call('POST /notifications/read');
  await expect.poll(() => socket.events).toEqual([['data:changed', ['notifications']]]);
});

test('a decision marks the review notification read', async () => {
  const { employee, manager } = await server.seedTeam();
  await approveReport(manager, await createSubmittedReport(employee));
  expect((await manager.call('GET /notifications')).items).toMatchObject([{ read: true }]);
});

test('what needs action is mailed once, with a link to its target', async () => {
  const team = await server.seedTeam();
  const { id } = await createSubmittedReport(team.employee);
  await Promise.all([server.runJobs(team), server.runJobs(team)]);
  expect(listMail(team.manager)).toMatchObject([
    { text: expect.stringContaining(`/app/expense-reports/${id}`) },
  ]);
});

test('a rejection’s mail leaves out the reason', async () => {
  const team = await server.seedTeam();
  await rejectReport(team.manager, await createSubmittedReport(team.employee), 'Confidential reason');
  await server.runJobs(team);
  expect(listMail(team.employee)).toMatchObject([{ text: expect.not.stringContaining('Confidential') }]);
});

test('a user who turned mail off gets none', async () => {
  const team = await server.seedTeam();
  await team.manager.call('PATCH /me', { body: { emailEnabled: false } });
  await createSubmittedReport(team.employee);
  await server.runJobs(team);
  expect(listMail(team.manager)).toEqual([]);
});

test('a failed mail is sent by a later run', async () => {
  const team = await server.seedTeam();
  await createSubmittedReport(team.employee);
  vi.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error('SMTP is unavailable'));
  await server.runJobs(team);
  expect(listMail(team.manager)).toHaveLength(0);
  server.clock.advanceTime(5 * millisecondsPerMinute);
  await server.runJobs(team);
  expect(listMail(team.manager)).toHaveLength(1);
});
