import type { UserContext } from '../../platform/context';
import { createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { recordAuditEntries } from '../audit/entries';
import { listHrUserIds } from '../people/directory';
import { auditModeration, eraseMessage } from './deletion';
import { lockGroup } from './groupAccess';
import { publishGroupChange } from './members';
import type { MessageRow } from './messageQueries';
import { hasOpenReport, lockMessage, resolveReports } from './reports';

// These use cases do not check the actor's role: call them only from routes with `access: 'hr'`.

async function lockReportedMessage(context: UserContext, messageId: string): Promise<MessageRow> {
  const message = await lockMessage(context, messageId);
  if (!(await hasOpenReport(context, messageId))) throw createNotFoundError();
  return message;
}

/** Keeps the message. Those who reported it cannot report it again. */
export async function dismissMessageReports(context: UserContext, messageId: string): Promise<void> {
  const message = await lockReportedMessage(context, messageId);
  await resolveReports(context, messageId, 'dismissed');
  await auditModeration(context, 'content_restored', message);
}

export async function removeReportedMessage(context: UserContext, messageId: string): Promise<void> {
  await eraseMessage(context, await lockReportedMessage(context, messageId), 'hr');
}

/** Counts a message that was removed after its report, but not one whose reports were dismissed. */
async function hasReportedMessage({ db }: UserContext, groupId: string): Promise<boolean> {
  const report = await db
    .selectFrom('messageReports')
    .innerJoin('messages', 'messages.id', 'messageReports.messageId')
    .select('messageId')
    .where('groupId', '=', groupId)
    .where('status', '<>', 'dismissed')
    .executeTakeFirst();
  return report !== undefined;
}

/** Makes the group read-only and removes it from the list of open groups. */
export async function closeGroup(context: UserContext, groupId: string): Promise<void> {
  await lockGroup(context, groupId);
  const group = await context.db
    .selectFrom('groups')
    .select(['kind', 'name', 'closed'])
    .where('id', '=', groupId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (group.kind !== 'open' && !(await hasReportedMessage(context, groupId))) throw createNotFoundError();
  if (group.closed) return;
  await context.db.updateTable('groups').set({ closed: true }).where('id', '=', groupId).execute();
  await recordAuditEntries(context, [
    { action: 'group_closed', details: { targetType: 'group', targetId: groupId, name: group.name } },
  ]);
  await publishGroupChange(context, groupId);
  publishChange(context, await listHrUserIds(context), ['moderation']);
}
