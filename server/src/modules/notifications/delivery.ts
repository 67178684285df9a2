import { needsAction, type NotificationKind } from '@parvis/core/messages/notifications';
import type { Language } from '@parvis/core/rules/language';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { enqueueJob } from '../../platform/jobs';
import { publishChange, publishEvent } from '../../platform/realtime/rooms';
import type { NewNotification } from '../../schema/foundation';
import { isUnreadRow, type NotificationRow, readState, toNotification } from './inbox';
import { notificationMailJob } from './mail';

/** Stores the notifications in one statement and emits them after the commit. Skips deactivated users. */
export async function createNotifications(
  context: Context,
  notifications: (NewNotification & { userId: string })[],
): Promise<void> {
  if (notifications.length === 0) return;
  const items = notifications.map((notification) => ({
    ...notification,
    mailed: needsAction(notification.kind),
  }));
  const { rows } = await sql<NotificationRow & { language: Language }>`
    insert into notifications (user_id, kind, params, target_type, target_id, created_at, mail_due_at)
    select item."userId", item.kind, coalesce(item.params, '{}'), item."targetType", item."targetId", ${context.now},
      case when item.mailed and recipient.email_enabled then ${context.now}::timestamptz end
    from jsonb_to_recordset(${JSON.stringify(items)})
        as item("userId" uuid, kind text, params jsonb, "targetType" text, "targetId" uuid, mailed boolean),
      lateral (select email_enabled from users where id = item."userId" and active limit 1) as recipient
    returning *, (select language from users where id = user_id)`.execute(context.db);

  for (const row of rows)
    publishEvent(context, [row.userId], ['notification:new', toNotification(row, row.language)]);
  if (rows.some(({ mailDueAt }) => mailDueAt)) enqueueJob(context, notificationMailJob);
}

export function notifyUsers(
  context: Context,
  userIds: readonly string[],
  notification: NewNotification,
): Promise<void> {
  return createNotifications(
    context,
    [...new Set(userIds)].map((userId) => ({ ...notification, userId })),
  );
}

/** Marks read, for everyone, the calls to action on `targetId` that no longer apply. */
export async function dismissNotifications(
  context: Context,
  targetId: string,
  kinds: NotificationKind[],
): Promise<void> {
  const rows = await context.db
    .updateTable('notifications')
    .set(readState)
    .where('targetId', '=', targetId)
    .where(isAnyOf('kind', kinds))
    .where(isUnreadRow)
    .returning('userId')
    .execute();
  publishChange(
    context,
    rows.map(({ userId }) => userId),
    ['notifications'],
  );
}
