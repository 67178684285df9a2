import type { Message, MessagePage, MessageQuery } from '@parvis/core/api/chat';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { getFileUrl } from '../files/downloads';
import { toPerson } from '../people/directory';
import { getReadableGroup } from './groupAccess';

export type MessageRow = Selectable<Tables['messages']> & {
  sender: { name: string; photoId: string | null };
};

// A subquery, unlike a join, is evaluated only for the rows of the page.
export const senderColumn = sql<MessageRow['sender']>`(
  select json_build_object('name', name, 'photoId', photo_id) from users where users.id = messages.user_id)`;

export function selectMessages({ db }: Context): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return db.selectFrom('messages').selectAll('messages').select(senderColumn.as('sender'));
}

export function toMessage(row: MessageRow): Message {
  const { id, groupId, userId, sequence, revision, kind, body, durationSec, deletedBy, sentAt } = row;
  return {
    id,
    clientId: id,
    groupId,
    userId,
    sender: toPerson(userId, row.sender.name, row.sender.photoId),
    sequence,
    revision,
    kind,
    body,
    mediaUrl: getFileUrl(`/messages/${id}/media`, row.mediaId),
    durationSec,
    deletedBy,
    sentAt,
  };
}

/** Does not check access. */
export function getMessageRow(context: Context, id: string): Promise<MessageRow> {
  return selectMessages(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

export async function listMessages(
  context: UserContext,
  groupId: string,
  { beforeSequence, afterRevision, ...pageQuery }: MessageQuery,
): Promise<MessagePage> {
  // Read before the messages, so they include every change up to this revision.
  const { revision } = await getReadableGroup(context, groupId);
  let query = selectMessages(context).where('groupId', '=', groupId);
  if (beforeSequence !== undefined) query = query.where('sequence', '<', beforeSequence);
  const page =
    afterRevision === undefined
      ? await fetchPage(query, pageQuery, { columns: ['sequence'], direction: 'desc' })
      : await fetchPage(query.where('revision', '>', afterRevision), pageQuery, {
          columns: ['revision'],
          direction: 'asc',
        });
  return { ...mapPage(page, toMessage), revision };
}
