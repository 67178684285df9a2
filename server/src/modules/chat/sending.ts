import type { Message, NewMessage } from '@parvis/core/api/chat';
import { type GroupKind, validateGroupAction, validateMessageBody } from '@parvis/core/rules/chat';
import { sql } from 'kysely';
import type { UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid, createNotFoundError } from '../../platform/errors';
import { getOwnFile } from '../files/uploads';
import { getVisibleGroup, lockGroup } from './groupAccess';
import { getMessageRow, type MessageRow, senderColumn, toMessage } from './messageQueries';
import { notifyPeer } from './unread';
import { publishEvent } from '../../platform/realtime/rooms';

type InsertedRow = MessageRow & {
  memberIds: string[];
  groupKind: GroupKind;
  closed: boolean;
  previousActivityAt: string;
  peerId: string | null;
  isPeerActive: boolean | null;
};
type Media = { id: string; durationSec: number | null };

async function getAttachedMedia(context: UserContext, { kind, mediaId }: NewMessage): Promise<Media | null> {
  if (!mediaId && kind === 'text') return null;
  if (!mediaId) throw new ApiError('message_media_required');
  const file = await getOwnFile(context, mediaId);
  if (file.kind !== kind) throw new ApiError('file_kind_mismatch');
  return file;
}

/**
 * One statement, since it runs under the group's lock.
 * Writes and returns nothing when the actor is not a member or `clientId` exists.
 */
async function insertMessage(
  { db, actor, now }: UserContext,
  { clientId, groupId, kind, body }: NewMessage,
  media: Media | null,
): Promise<InsertedRow | undefined> {
  const { rows } = await sql<InsertedRow>`
    with member_group as (
      select *, case when recipient_id = ${actor.id} then created_by else recipient_id end as peer_id
      from groups
      where id = ${groupId} and exists (select from group_members where group_id = ${groupId} and user_id = ${actor.id})
    ), inserted as (
      insert into messages (id, group_id, user_id, sequence, revision, kind, body, media_id, duration_sec, sent_at)
      select ${clientId}, id, ${actor.id}, last_sequence + 1, revision + 1,
        ${kind}, ${body}, ${media?.id ?? null}, ${media?.durationSec ?? null}, ${now}
      from member_group
      on conflict (company_id, id) do nothing returning *
    ), group_update as (
      update groups set last_sequence = inserted.sequence, revision = inserted.revision,
        last_message_id = inserted.id, last_activity_at = inserted.sent_at
      from inserted where groups.id = ${groupId}
    ), read_marker_update as (
      update group_members as member set read_sequence = inserted.sequence
      from inserted
      where member.group_id = ${groupId} and member.user_id = ${actor.id} and read_sequence = inserted.sequence - 1
    )
    select messages.*, ${senderColumn} as sender,
      array(select user_id from group_members where group_id = ${groupId}) as member_ids,
      member_group.kind as group_kind, closed, last_activity_at as previous_activity_at,
      peer_id, (select active from users where users.id = peer_id) as is_peer_active
    from inserted as messages, member_group`.execute(db);
  return rows[0];
}

/** A member's retry succeeds even if the group was closed after the first attempt. */
async function getRepeatedMessage(context: UserContext, { clientId, groupId }: NewMessage): Promise<Message> {
  const { isMember } = await getVisibleGroup(context, groupId);
  const isRepeated = isMember && (await isRepeatedCreate(context, 'messages', 'userId', clientId));
  if (!isRepeated) throw createNotFoundError();
  return toMessage(await getMessageRow(context, clientId));
}

/** Stores and delivers a message. Repeating a `clientId` returns the stored message and delivers nothing. */
export async function sendMessage(context: UserContext, newMessage: NewMessage): Promise<Message> {
  const { actor } = context;
  assertValid(validateMessageBody(newMessage.body, newMessage.kind), { field: 'body' });
  const media = await getAttachedMedia(context, newMessage);

  await lockGroup(context, newMessage.groupId);
  const row = await insertMessage(context, newMessage, media);
  if (!row) return getRepeatedMessage(context, newMessage);

  // Checked after the insert, which saves a statement. A violation rolls the insert back.
  const { groupKind, closed, isPeerActive } = row;
  assertValid(validateGroupAction('send', { kind: groupKind, closed, isPeerActive, isMember: true }, actor));

  const message = toMessage(row);
  publishEvent(context, row.memberIds, ['message:new', message]);
  if (row.peerId) await notifyPeer(context, row.peerId, message, row.previousActivityAt);
  return message;
}
