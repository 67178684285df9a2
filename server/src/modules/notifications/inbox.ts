import type { Notification } from '@parvis/core/api/notifications';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { formatNotification } from '@parvis/core/messages/notifications';
import type { Language } from '@parvis/core/rules/language';
import { type Selectable, sql } from 'kysely';
import type { UserContext } from '../../platform/context';
import { countBounded } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import type { Tables } from '../../schema/tables';

export type NotificationRow = Selectable<Tables['notifications']>;

export const isUnreadRow = sql<boolean>`not read`;

/** A notification that was read in the app is not mailed. */
export const readState = { read: true, mailDueAt: null };

export function toNotification(row: NotificationRow, language: Language): Notification {
  const { id, userId, kind, targetType, targetId, read, createdAt } = row;
  return {
    id,
    userId,
    kind,
    targetType,
    targetId,
    read,
    createdAt,
    text: formatNotification(kind, language, row.params),
  };
}

export async function listNotifications(
  { db, actor, language }: UserContext,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const query = db.selectFrom('notifications').selectAll().where('userId', '=', actor.id);
  const page = await fetchPage(query, pageQuery, { columns: ['createdAt', 'sequence'], direction: 'desc' });
  return mapPage(page, (row) => toNotification(row, language));
}

export function countUnreadNotifications({ db, actor }: UserContext): Promise<{ count: number }> {
  const query = db.selectFrom('notifications').select('id').where('userId', '=', actor.id).where(isUnreadRow);
  return db.selectNoFrom(countBounded(query).as('count')).executeTakeFirstOrThrow();
}

export async function markNotificationRead(context: UserContext, id: string): Promise<void> {
  await context.db
    .updateTable('notifications')
    .set(readState)
    .where('id', '=', id)
    .where('userId', '=', context.actor.id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
  publishChange(context, [context.actor.id], ['notifications']);
}

export async function markInboxRead(context: UserContext): Promise<void> {
  const { db, actor } = context;
  await db
    .updateTable('notifications')
    .set(readState)
    .where('userId', '=', actor.id)
    .where(isUnreadRow)
    .execute();
  publishChange(context, [actor.id], ['notifications']);
}
