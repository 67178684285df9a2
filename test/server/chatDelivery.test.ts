import fc from 'fast-check';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  createGroup,
  deleteMessage,
  listMessages,
  removeMember,
  sendMessage,
  sendNumberedMessages,
} from '../support/chat';
import { openChatDevice } from '../support/chatDevice';
import { startSuiteServer } from '../support/suiteServer';

// These two modules import React Native.
vi.mock('../../mobile/src/i18n', () => ({ i18n: { t: String }, getLanguage: () => 'en' }));
vi.mock('../../mobile/src/config/api', () => ({ requestTimeoutMs: 15_000 }));

const server = await startSuiteServer();
const { employee, colleague, manager } = await server.seedTeam();
let group;

beforeEach(async () => {
  group = await createGroup(employee, [colleague, manager]);
});

async function openDevice(user) {
  const device = await openChatDevice(user, group.id);
  onTestFinished(device.closeDevice);
  return device;
}

test('a retry after a lost acknowledgement leaves one row and one local message', async () => {
  const device = await openDevice(employee);
  device.faults.droppedAcknowledgements = 1;
  await device.sendText('Hello');
  await device.outbox.flushEntries();
  const [entry] = device.outbox.getEntries();
  expect(entry.state).toBe('pending');

  device.socket.disconnect();
  await device.openChatSocket();
  await device.outbox.enqueueEntry(entry);
  await device.outbox.waitUntilSent(entry.id);
  expect(await listMessages(employee, group)).toHaveLength(1);
  expect(device.listMessages()).toHaveLength(1);
});

test('a member who has 5 messages, misses 120 and receives a live one reaches all of them in order', async () => {
  await sendNumberedMessages(employee, group, 1, 5);
  const device = await openDevice(colleague);
  device.socket.disconnect();
  await sendNumberedMessages(employee, group, 6, 125);
  await device.openChatSocket();
  await sendMessage(employee, group);
  await expect.poll(device.loadAllMessages).toEqual(await listMessages(employee, group));
});

test('a message deleted during a disconnection is erased by the next sync', async () => {
  const [message] = await sendNumberedMessages(employee, group, 1, 2);
  const device = await openDevice(colleague);
  device.socket.disconnect();
  await deleteMessage(employee, message);
  await device.syncHistory();
  expect(device.listMessages()).toMatchObject([{ body: 'Message 2' }, { body: '', deletedBy: 'author' }]);
});

test('join reveals a dropped event that no other event follows', async () => {
  const device = await openDevice(colleague);
  device.faults.droppedEvents = 1;
  const message = await sendMessage(employee, group);
  device.checkRevision();
  await expect.poll(device.listMessages).toEqual([message]);
});

test('a removed member’s device erases its copy of the history', async () => {
  await sendMessage(employee, group);
  const device = await openDevice(colleague);
  await removeMember(employee, group, colleague);
  await device.syncHistory();
  expect(device.listMessages()).toBeUndefined();
});

test('a device drops the messages that a database restore removed', async () => {
  const [firstMessage, secondMessage] = await sendNumberedMessages(employee, group, 1, 2);
  const device = await openDevice(colleague);
  await server.runSql(employee, 'delete from messages where id = $1', [secondMessage.id]);
  await server.runSql(employee, 'update groups set last_sequence = 1, revision = 1 where id = $1', [
    group.id,
  ]);
  await device.syncHistory();
  expect(device.listMessages()).toEqual([firstMessage]);
});

const actionByName = {
  async sendText(device, sentIds) {
    sentIds.push(crypto.randomUUID());
    await device.sendText(`Message ${sentIds.length}`, sentIds.at(-1));
  },
  async deleteOwnMessage(device) {
    const message = device
      .listMessages()
      .findLast(({ userId, deletedBy }) => userId === device.user.id && !deletedBy);
    if (message) await deleteMessage(device.user, message);
  },
  async reconnectSocket(device) {
    await device.openChatSocket();
    await device.outbox.flushEntries();
  },
  startSync: (device) => void device.syncHistory(),
  dropSocket: (device) => device.socket.disconnect(),
  dropAcknowledgement: (device) => (device.faults.droppedAcknowledgements = 1),
  dropEvents: (device) => (device.faults.droppedEvents = 2),
  reorderEvents: (device) => (device.faults.delayedEvents = 2),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  actionName: fc.oneof(
    fc.constantFrom('sendText', 'sendText', 'reconnectSocket'),
    fc.constantFrom(...Object.keys(actionByName)),
  ),
});
const scenarios = fc.sample(
  fc.record({ steps: fc.array(stepArbitrary, { minLength: 300, maxLength: 300 }) }),
  3,
);

test.each(scenarios)(
  'random socket faults leave every member with the same complete history (scenario %#)',
  async ({ steps }) => {
    const devices = await Promise.all([employee, colleague, manager].map(openDevice));
    const sentIdsByDevice = devices.map(() => []);
    for (const { deviceIndex, actionName } of steps)
      await actionByName[actionName](devices[deviceIndex], sentIdsByDevice[deviceIndex]);
    for (const device of devices) {
      while (device.outbox.getEntries().some(({ state }) => state === 'pending'))
        await actionByName.reconnectSocket(device);
    }

    const storedMessages = await listMessages(employee, group);
    for (const [index, device] of devices.entries()) {
      const storedIds = storedMessages.filter(({ userId }) => userId === device.user.id).map(({ id }) => id);
      expect(storedIds.reverse()).toEqual(sentIdsByDevice[index]);
      await device.openChatSocket();
      await expect
        .poll(() => {
          device.checkRevision();
          return device.loadAllMessages();
        })
        .toEqual(storedMessages);
    }
  },
);
