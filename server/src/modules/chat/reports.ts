import { listMessageActions } from '@parvis/core/rules/chat';
import type { Context, UserContext } from '../../platform/context';
import { ApiError, createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import type { MessageReportStatus } from '../../schema/chat';
import { dismissNotifications, notifyUsers } from '../notifications/delivery';
import { listHrUserIds } from '../people/directory';
import { getReadableGroup, lockGroup } from './groupAccess';
import { getMessageRow, type MessageRow } from './messageQueries';

/** Locks the message's group, then returns the message's current state. Does not check access. */
export async function lockMessage(context: Context, id: string): Promise<MessageRow> {
  await lockGroup(context, (await getMessageRow(context, id)).groupId);
  return getMessageRow(context, id);
}

export async function hasOpenReport({ db }: Context, messageId: string): Promise<boolean> {
  const report = await db
    .selectFrom('messageReports')
    .select('userId')
    .where('messageId', '=', messageId)
    .where('status', '=', 'open')
    .limit(1)
    .executeTakeFirst();
  return report !== undefined;
}

/** A person reports a message once, and HR is notified of its first open report. */
export async function reportMessage(context: UserContext, messageId: string, reason: string): Promise<void> {
  const { db, actor, now } = context;
  const message = await lockMessage(context, messageId);
  const group = await getReadableGroup(context, message.groupId);
  if (message.deletedBy) throw createNotFoundError();
  if (!listMessageActions(message, group.kind, actor).includes('report')) throw new ApiError('forbidden');

  const wasInQueue = await hasOpenReport(context, messageId);
  const report = await db
    .insertInto('messageReports')
    .values({ messageId, userId: actor.id, reason, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (!report) return;

  const hrUserIds = await listHrUserIds(context);
  publishChange(context, hrUserIds, ['moderation']);
  if (!wasInQueue)
    await notifyUsers(context, hrUserIds, {
      kind: 'message_reported',
      targetType: 'moderation',
      targetId: messageId,
    });
}

export async function resolveReports(
  context: Context,
  messageId: string,
  status: Exclude<MessageReportStatus, 'open'>,
): Promise<void> {
  const reports = await context.db
    .updateTable('messageReports')
    .set({ status })
    .where('messageId', '=', messageId)
    .where('status', '=', 'open')
    .returning('userId')
    .execute();
  if (reports.length === 0) return;
  await dismissNotifications(context, messageId, ['message_reported']);
  publishChange(context, await listHrUserIds(context), ['moderation']);
}

/** Outside the groups that they can read, HR gets the media of a message while it has an open report. */
export async function getVisibleMediaId(context: UserContext, messageId: string): Promise<string | null> {
  const message = await getMessageRow(context, messageId);
  const isUnderReview = context.actor.role === 'hr' && (await hasOpenReport(context, messageId));
  if (!isUnderReview) await getReadableGroup(context, message.groupId);
  return message.mediaId;
}
