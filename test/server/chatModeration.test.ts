import { dismissMessageReports, removeReportedMessage } from '@parvis/server/modules/chat/moderation';
import { createUserScope } from '@parvis/server/platform/scopes';
import { beforeEach, expect, test } from 'vitest';
import {
  closeGroup,
  createGroup,
  deleteMessage,
  getGroup,
  listMessages,
  reportMessage,
  sendMessage,
} from '../support/chat';
import { uploadPhoto } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';

const server = await startSuiteServer();
const { employee, colleague, manager, hr } = await server.seedTeam();
const hrScope = createUserScope(server.services, hr.token, 'en');
const mediaId = await uploadPhoto(employee);
let privateGroup;
let openGroup;
let message;

beforeEach(async () => {
  privateGroup = await createGroup(employee, [colleague, manager]);
  openGroup = await createGroup(employee, [colleague], { kind: 'open' });
  message = await sendMessage(employee, privateGroup, { kind: 'image', mediaId });
});

async function getMediaStatusForHr() {
  return (await hr.fetchPath(message.mediaUrl)).status;
}

test('a member cannot delete another member’s message', async () => {
  await expect(deleteMessage(colleague, message)).rejects.toMatchObject({ status: 403 });
});

test('HR removes a message of an open group without joining', async () => {
  await deleteMessage(hr, await sendMessage(employee, openGroup));
  expect(await listMessages(hr, openGroup)).toMatchObject([{ body: '', deletedBy: 'hr' }]);
});

test('HR gets the media of a private message only once it is reported', async () => {
  expect(await getMediaStatusForHr()).toBe(404);
  await reportMessage(colleague, message);
  expect(await getMediaStatusForHr()).toBe(200);
});

test('a report does not give HR the history of a private group', async () => {
  await reportMessage(colleague, message);
  await expect(listMessages(hr, privateGroup)).rejects.toMatchObject({ status: 404 });
});

test('two reports of one message notify HR once', async () => {
  await Promise.all([reportMessage(colleague, message), reportMessage(manager, message)]);
  const { items } = await hr.call('GET /notifications');
  expect(items.filter(({ targetId }) => targetId === message.id)).toMatchObject([
    { targetType: 'moderation' },
  ]);
});

test('a dismissed report cannot be reopened by the same person', async () => {
  await reportMessage(colleague, message);
  await hrScope.transact((context) => dismissMessageReports(context, message.id));
  await reportMessage(colleague, message);
  expect(await getMediaStatusForHr()).toBe(404);
});

test('removing a reported message erases its content', async () => {
  await reportMessage(colleague, message);
  await hrScope.transact((context) => removeReportedMessage(context, message.id));
  expect(await listMessages(colleague, privateGroup)).toMatchObject([
    { body: '', mediaUrl: null, deletedBy: 'hr' },
  ]);
});

test('HR cannot remove a private message that nobody reported', async () => {
  await expect(
    hrScope.transact((context) => removeReportedMessage(context, message.id)),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('HR closes a private group only once it has a reported message', async () => {
  await expect(closeGroup(hr, privateGroup)).rejects.toMatchObject({ status: 404 });
  await reportMessage(colleague, message);
  await closeGroup(hr, privateGroup);
  expect(await getGroup(employee, privateGroup)).toMatchObject({ closed: true, actions: ['read', 'leave'] });
});

test('a closed group rejects new messages', async () => {
  await closeGroup(hr, openGroup);
  expect(await sendMessage(employee, openGroup)).toMatchObject({ code: 'group_closed' });
});

test('a closed group acknowledges the retry of a stored message', async () => {
  const storedMessage = await sendMessage(employee, openGroup);
  await closeGroup(hr, openGroup);
  expect(await sendMessage(employee, openGroup, { clientId: storedMessage.clientId })).toEqual(storedMessage);
});

test('closing a group is audited', async () => {
  await closeGroup(hr, openGroup);
  expect(
    await server.runSql(hr, `select action from audit_entries where details->>'targetId' = $1`, [
      openGroup.id,
    ]),
  ).toEqual([{ action: 'group_closed' }]);
});
