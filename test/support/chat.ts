import { randomUUID } from 'node:crypto';
import type { UserClient } from '../../dev/server/httpClient';
import { openTestSocket } from './testServer';

type RecordWithId = { id: string };

export function createGroup(creator: UserClient, members: UserClient[], overrides = {}) {
  return creator.call('POST /groups', {
    body: { name: 'Lunch club', memberIds: members.map(({ id }) => id), ...overrides },
  });
}

export function buildMessage(group: RecordWithId, overrides = {}) {
  return { clientId: randomUUID(), groupId: group.id, kind: 'text', body: 'Hello', ...overrides };
}

/** Emits `event` once for each payload, on a socket of its own, and returns the acknowledgements. */
export async function emitEvents(sender: UserClient, event: string, payloads: unknown[]) {
  const socket = await openTestSocket(sender);
  const results = await Promise.all(payloads.map((payload) => socket.emitWithAck(event, payload)));
  socket.close();
  return results;
}

/** Returns the acknowledgement: the stored message or an error body. */
export async function sendMessage(sender: UserClient, group: RecordWithId, overrides = {}) {
  const [result] = await emitEvents(sender, 'message:send', [buildMessage(group, overrides)]);
  return result;
}

export function listNumbers(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_value, index) => first + index);
}

export function sendNumberedMessages(sender: UserClient, group: RecordWithId, first: number, last: number) {
  return emitEvents(
    sender,
    'message:send',
    listNumbers(first, last).map((number) => buildMessage(group, { body: `Message ${number}` })),
  );
}

export function getGroup(viewer: UserClient, { id }: RecordWithId) {
  return viewer.call('GET /groups/:id', { params: { id } });
}

/** Returns the whole history, newest first. */
export async function listMessages(viewer: UserClient, { id }: RecordWithId) {
  const messages = [];
  let cursor;
  do {
    const page = await viewer.call('GET /groups/:id/messages', { params: { id }, query: { cursor } });
    messages.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return messages;
}

export function deleteMessage(caller: UserClient, { id }: RecordWithId) {
  return caller.call('DELETE /messages/:id', { params: { id } });
}

export function reportMessage(reporter: UserClient, { id }: RecordWithId, reason = 'Insulting') {
  return reporter.call('POST /messages/:id/report', { params: { id }, body: { reason } });
}

export function removeMember(caller: UserClient, { id }: RecordWithId, member: UserClient) {
  return caller.call('DELETE /groups/:id/members/:userId', { params: { id, userId: member.id } });
}

export function closeGroup(hr: UserClient, { id }: RecordWithId) {
  return hr.call('POST /groups/:id/close', { params: { id } });
}
