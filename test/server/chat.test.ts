import { randomUUID } from 'node:crypto';
import { millisecondsPerHour } from '@parvis/core/rules/dates';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSilentWav } from '../support/audio';
import {
  buildMessage,
  createGroup,
  deleteMessage,
  emitEvents,
  getGroup,
  listMessages,
  listNumbers,
  removeMember,
  sendMessage,
  sendNumberedMessages,
} from '../support/chat';
import { uploadPhoto } from '../support/expenses';
import { startSuiteServer } from '../support/suiteServer';
import { openTestSocket } from '../support/testServer';

const server = await startSuiteServer();
const { employee, colleague, manager: nonMember, hr, addUser } = await server.seedTeam();
let group;

beforeEach(async () => {
  group = await createGroup(employee, [colleague]);
});

/** The round trip of `join` ensures that every event emitted earlier has arrived. */
async function listDeliveredMessages(socket) {
  await socket.emitWithAck('join', group.id);
  socket.close();
  return socket.events.filter(([name]) => name === 'message:new').map(([, message]) => message);
}

function markRead(reader, { id }, sequence: number) {
  return reader.call('POST /groups/:id/read', { params: { id }, body: { sequence } });
}

async function listNotifications(user, { id }) {
  return (await user.call('GET /notifications')).items.filter(({ targetId }) => targetId === id);
}

function openDirectConversation(user, peer) {
  return user.call('PUT /direct-messages/:userId', { params: { userId: peer.id } });
}

function deactivateUser({ id }) {
  return hr.call('POST /users/:id/deactivate', { params: { id } });
}

describe('sending', () => {
  test('the acknowledgement is the stored record', async () => {
    const message = await sendMessage(employee, group);
    expect(await listMessages(colleague, group)).toEqual([message]);
  });

  test('a member receives a message without joining', async () => {
    const socket = await openTestSocket(colleague);
    const message = await sendMessage(employee, group);
    expect(await listDeliveredMessages(socket)).toEqual([message]);
  });

  test('concurrent retries of one clientId store one row', async () => {
    const clientId = randomUUID();
    const results = await Promise.all([1, 2, 3].map(() => sendMessage(employee, group, { clientId })));
    const [message, ...duplicates] = await listMessages(employee, group);
    expect(duplicates).toEqual([]);
    expect(results).toEqual([message, message, message]);
  });

  test('another user’s clientId is a conflict', async () => {
    const { clientId } = await sendMessage(employee, group);
    expect(await sendMessage(colleague, group, { clientId })).toEqual({
      code: 'id_conflict',
      message: expect.any(String),
    });
  });

  test('messages emitted without waiting keep their order', async () => {
    const messages = await sendNumberedMessages(employee, group, 1, 30);
    expect(messages.map(({ sequence }) => sequence)).toEqual(listNumbers(1, 30));
  });

  test('concurrent senders get a sequence without gaps', async () => {
    await Promise.all([employee, colleague].map((sender) => sendNumberedMessages(sender, group, 1, 15)));
    expect((await listMessages(employee, group)).map(({ sequence }) => sequence).reverse()).toEqual(
      listNumbers(1, 30),
    );
  });

  test.each([
    ['a blank text', { body: '  ' }, 'value_required'],
    ['4,001 characters', { body: 'a'.repeat(4001) }, 'text_too_long'],
    ['a NUL', { body: 'a\0' }, 'text_invalid'],
    ['an image without mediaId', { kind: 'image' }, 'message_media_required'],
    ['an unknown mediaId', { kind: 'image', mediaId: randomUUID() }, 'not_found'],
    ['an unknown groupId', { groupId: randomUUID() }, 'not_found'],
  ])('%s is rejected', async (_name, overrides, code) => {
    expect(await sendMessage(employee, group, overrides)).toMatchObject({ code });
  });

  test.each(['join', 'message:send'])('%s rejects malformed payloads', async (event) => {
    const results = await emitEvents(employee, event, [null, 7, 'text', [], {}, Buffer.from('bytes')]);
    expect(new Set(results.map(({ code }) => code))).toEqual(new Set(['invalid_input']));
  });

  test('events without a callback are handled', async () => {
    const socket = await openTestSocket(employee);
    socket.emit('join').emit('message:send').emit('message:send', buildMessage(group), 'not a function');
    expect(await listDeliveredMessages(socket)).toHaveLength(1);
  });
});

describe('media', () => {
  async function sendVoiceNote() {
    return sendMessage(employee, group, {
      kind: 'audio',
      body: '',
      durationSec: 50,
      mediaId: await employee.uploadFile(createSilentWav(3)),
    });
  }

  test('a voice note takes its duration from its bytes', async () => {
    expect(await sendVoiceNote()).toMatchObject({ durationSec: 3 });
  });

  test('Range: bytes=0-1 on a voice note returns 206 and two bytes', async () => {
    const response = await colleague.fetchPath((await sendVoiceNote()).mediaUrl, {
      headers: { range: 'bytes=0-1' },
    });
    expect([response.status, await response.text()]).toEqual([206, 'RI']);
  });

  test('the media of a deleted message is not served', async () => {
    const message = await sendVoiceNote();
    await deleteMessage(employee, message);
    expect((await colleague.fetchPath(message.mediaUrl)).status).toBe(404);
  });

  test('a photo cannot be sent as a voice note', async () => {
    expect(
      await sendMessage(employee, group, { kind: 'audio', mediaId: await uploadPhoto(employee) }),
    ).toMatchObject({ code: 'file_kind_mismatch' });
  });
});

describe('membership', () => {
  test.each(['private', 'open'])(
    'a non-member of a group that is %s is rejected on join, send and history',
    async (kind) => {
      const otherGroup = await createGroup(employee, [], { kind });
      expect(await emitEvents(nonMember, 'join', [otherGroup.id])).toMatchObject([{ code: 'not_found' }]);
      expect(await sendMessage(nonMember, otherGroup)).toMatchObject({ code: 'not_found' });
      await expect(listMessages(nonMember, otherGroup)).rejects.toMatchObject({ status: 404 });
    },
  );

  test('a search finds an open group without its last message', async () => {
    const openGroup = await createGroup(employee, [], { kind: 'open', name: 'Vélo' });
    await createGroup(employee, [], { name: 'Vélo privé' });
    await sendMessage(employee, openGroup);
    expect((await nonMember.call('GET /groups/open', { query: { q: 'velo' } })).items).toMatchObject([
      { id: openGroup.id, lastMessage: null, actions: ['join'] },
    ]);
  });

  test('joining an open group gives its history', async () => {
    const openGroup = await createGroup(employee, [], { kind: 'open' });
    const message = await sendMessage(employee, openGroup);
    await nonMember.call('POST /groups/:id/join', { params: { id: openGroup.id } });
    expect(await listMessages(nonMember, openGroup)).toEqual([message]);
  });

  test('a removed member’s joined socket receives nothing', async () => {
    const socket = await openTestSocket(colleague);
    await socket.emitWithAck('join', group.id);
    await removeMember(employee, group, colleague);
    await sendMessage(employee, group);
    expect(await listDeliveredMessages(socket)).toEqual([]);
  });

  test('only the admin removes a member', async () => {
    await expect(removeMember(colleague, group, employee)).rejects.toMatchObject({ status: 403 });
  });

  test('the next member becomes admin when the admin leaves', async () => {
    await employee.call('POST /groups/:id/leave', { params: { id: group.id } });
    expect(await getGroup(colleague, group)).toMatchObject({
      adminId: colleague.id,
      memberIds: [colleague.id],
      memberCount: 1,
    });
  });

  test('the next member becomes admin when the admin is deactivated', async () => {
    const leaver = await addUser('Lena Fischer');
    const leaverGroup = await createGroup(leaver, [colleague]);
    await deactivateUser(leaver);
    expect(await getGroup(colleague, leaverGroup)).toMatchObject({ adminId: colleague.id });
  });

  test('a member is notified of being added, and not of messages', async () => {
    await sendMessage(employee, group);
    expect(await listNotifications(colleague, group)).toMatchObject([
      { text: 'Emma Laurent added you to “Lunch club”' },
    ]);
  });
});

describe('unread counts', () => {
  test('deleting an unread message lowers the count', async () => {
    const [message] = await sendNumberedMessages(employee, group, 1, 3);
    await deleteMessage(employee, message);
    expect(await getGroup(colleague, group)).toMatchObject({ unreadCount: 2 });
  });

  test('sending leaves earlier messages unread', async () => {
    await sendMessage(employee, group);
    await sendMessage(colleague, group);
    expect(await getGroup(colleague, group)).toMatchObject({ unreadCount: 1 });
  });

  test('the read marker never moves back', async () => {
    await sendNumberedMessages(employee, group, 1, 3);
    await markRead(colleague, group, 2);
    await markRead(colleague, group, 1);
    expect(await getGroup(colleague, group)).toMatchObject({ unreadCount: 1 });
  });

  test('the read marker never passes the last message', async () => {
    await markRead(colleague, group, 1000);
    await sendMessage(employee, group);
    expect(await getGroup(colleague, group)).toMatchObject({ unreadCount: 1 });
  });
});

describe('direct conversations', () => {
  let peer;

  beforeEach(async () => {
    peer = await addUser('Paul Girard');
  });

  test('two people who open one concurrently get the same conversation', async () => {
    const [first, second] = await Promise.all([
      openDirectConversation(employee, peer),
      openDirectConversation(peer, employee),
    ]);
    expect(second.id).toBe(first.id);
  });

  test('one is listed, under the sender’s name, from its first message', async () => {
    const conversation = await openDirectConversation(employee, peer);
    expect((await peer.call('GET /groups')).items).toEqual([]);
    await sendMessage(employee, conversation);
    expect((await peer.call('GET /groups')).items).toMatchObject([{ name: 'Emma Laurent' }]);
  });

  test.each([
    { idleHours: 0, isRead: true, notificationCount: 1 },
    { idleHours: 2, isRead: false, notificationCount: 1 },
    { idleHours: 2, isRead: true, notificationCount: 2 },
  ])(
    'a second message after $idleHours h (first read: $isRead) leaves $notificationCount notification(s)',
    async ({ idleHours, isRead, notificationCount }) => {
      const conversation = await openDirectConversation(employee, peer);
      await sendMessage(employee, conversation);
      if (isRead) await markRead(peer, conversation, 1);
      server.clock.setTime(new Date(Date.now() + idleHours * millisecondsPerHour));
      await sendMessage(employee, conversation);
      expect(await listNotifications(peer, conversation)).toHaveLength(notificationCount);
    },
  );

  test('a third member cannot be added', async () => {
    const { id } = await openDirectConversation(employee, peer);
    await expect(
      employee.call('POST /groups/:id/members', { params: { id }, body: { memberIds: [hr.id] } }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('a message to a deactivated colleague is rejected', async () => {
    const conversation = await openDirectConversation(employee, peer);
    await deactivateUser(peer);
    expect(await sendMessage(employee, conversation)).toMatchObject({ code: 'group_peer_deactivated' });
  });
});
