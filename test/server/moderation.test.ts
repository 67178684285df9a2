import { expect, test } from 'vitest';
import { createDeal, reportDeal } from '../support/deals';
import { createReportedMessage } from '../support/moderation';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();

test('the queue holds reported deals and messages, and nothing else of a private group', async () => {
  const team = await server.seedTeam();
  await createReportedMessage(team);
  await createDeal(team.employee, { title: 'Not reported' });
  await reportDeal([team.colleague], await createDeal(team.employee));
  expect((await team.hr.call('GET /moderation')).items).toMatchObject([
    { type: 'message', body: 'A rude remark', reasons: ['Insulting'] },
    { type: 'deal', title: 'City bike', reportCount: 1 },
  ]);
});

test.each([
  ['dismiss', { body: 'A rude remark', deletedBy: null }],
  ['remove', { body: '', deletedBy: 'hr' }],
])('%s empties the queue and leaves the message as %j', async (decision, expectedMessage) => {
  const team = await server.seedTeam();
  const { id, groupId } = await createReportedMessage(team);
  await team.hr.call(`POST /moderation/messages/:id/${decision}`, { params: { id } });
  expect((await team.hr.call('GET /moderation')).items).toEqual([]);
  expect(
    (await team.manager.call('GET /groups/:id/messages', { params: { id: groupId } })).items[0],
  ).toMatchObject(expectedMessage);
});
