import type { Message, NewMessage } from '@parvis/core/api/chat';
import { validateGroupAction, validateMessageBody } from '@parvis/core/rules/chat';
import { sql } from 'kysely';
import type { UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid, createNotFoundError } from '../../platform/errors';
import { getOwnFile } from '../files/uploads';
import { type GroupRow, listMemberRooms, selectGroups } from './groupAccess';
import { getMessageRow, type MessageRow, senderColumn, toMessage } from './messageQueries';
import { notifyPeer } from './unread';

type InsertedRow = MessageRow & { memberIds: string[] };
type Media = { id: string; durationSec: number | null };

async function getAttachedMedia(context: UserContext, { kind, mediaId }: NewMessage): Promise<Media | null> {
  if (!mediaId && kind === 'text') return null;
  if (!mediaId) throw new ApiError('message_media_required');
  const file = await getOwnFile(context, mediaId);
  if (file.kind !== kind) throw new ApiError('file_kind_mismatch');
  return file;
}

/** One statement, since it runs under the group's lock. Writes and returns nothing when `clientId` exists. */
async function insertMessage(
  context: UserContext,
  group: GroupRow,
  { clientId, kind, body }: NewMessage,
  media: Media | null,
): Promise<InsertedRow | undefined> {
  const { db, actor, now } = context;
  const { rows } = await sql<InsertedRow>`
    with inserted as (
      insert into messages (id, group_id, user_id, sequence, revision, kind, body, media_id, duration_sec, sent_at)
      values (${clientId}, ${group.id}, ${actor.id}, ${group.lastSequence + 1}, ${group.revision + 1},
        ${kind}, ${body}, ${media?.id ?? null}, ${media?.durationSec ?? null}, ${now})
      on conflict (company_id, id) do nothing returning *
    ), group_update as (
      update groups set last_sequence = inserted.sequence, revision = inserted.revision,
        last_message_id = inserted.id, last_activity_at = inserted.sent_at
      from inserted where groups.id = ${group.id}
    ), read_marker_update as (
      update group_members as member set read_sequence = inserted.sequence
      from inserted
      where member.group_id = ${group.id} and member.user_id = ${actor.id} and read_sequence = ${group.lastSequence}
    )
    select *, ${senderColumn} as sender,
      array(select user_id from group_members where group_id = ${group.id}) as member_ids
    from inserted as messages`.execute(db);
  return rows[0];
}

/** Stores and delivers a message. Repeating a `clientId` returns the stored message and delivers nothing. */
export async function sendMessage(context: UserContext, newMessage: NewMessage): Promise<Message> {
  const { actor, services } = context;
  const { clientId, groupId, kind, body } = newMessage;
  assertValid(validateMessageBody(body, kind), { field: 'body' });
  const media = await getAttachedMedia(context, newMessage);

  const group = await selectGroups(context)
    .where('groups.id', '=', groupId)
    .where('membership.userId', '=', actor.id)
    .forNoKeyUpdate('groups')
    .executeTakeFirstOrThrow(createNotFoundError);
  const violation = validateGroupAction('send', group, actor);
  const row = violation ? undefined : await insertMessage(context, group, newMessage, media);
  if (!row) {
    // A retry succeeds even if the group was closed after the first attempt.
    if (!(await isRepeatedCreate(context, 'messages', 'userId', clientId))) assertValid(violation);
    return toMessage(await getMessageRow(context, clientId));
  }
  // `group` was read from a snapshot taken before the lock was granted, so it can miss a removal.
  if (!row.memberIds.includes(actor.id)) throw createNotFoundError();

  const message = toMessage(row);
  context.afterCommit(() =>
    services.sockets.to(listMemberRooms(context, row.memberIds)).emit('message:new', message),
  );
  await notifyPeer(context, group);
  return message;
}
