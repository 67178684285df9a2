import { listMessageActions, type MessageDeleter } from '@parvis/core/rules/chat';
import type { UserContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { recordAuditEntries } from '../audit/entries';
import { getReadableGroup, listMemberIds } from './groupAccess';
import { type MessageRow, toMessage } from './messageQueries';
import { lockMessage, resolveReports } from './reports';
import { publishEvent } from '../../platform/realtime/rooms';

export function auditModeration(
  context: UserContext,
  action: 'content_removed' | 'content_restored',
  message: MessageRow,
): Promise<void> {
  return recordAuditEntries(context, [
    { action, userId: message.userId, details: { targetType: 'message', targetId: message.id } },
  ]);
}

/** Erases the content of `message`, which must come from `lockMessage`. Does not check access. */
export async function eraseMessage(
  context: UserContext,
  message: MessageRow,
  deletedBy: MessageDeleter,
): Promise<void> {
  const { db } = context;
  const { revision } = await db
    .updateTable('groups')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', message.groupId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  const changes = { revision, deletedBy, body: '', mediaId: null, durationSec: null };
  await db.updateTable('messages').set(changes).where('id', '=', message.id).execute();
  await resolveReports(context, message.id, 'removed');
  if (deletedBy === 'hr') await auditModeration(context, 'content_removed', message);

  publishEvent(context, await listMemberIds(context, message.groupId), [
    'message:deleted',
    toMessage({ ...message, ...changes }),
  ]);
}

export async function deleteMessage(context: UserContext, id: string): Promise<void> {
  const message = await lockMessage(context, id);
  const group = await getReadableGroup(context, message.groupId);
  if (message.deletedBy) return;
  const actions = listMessageActions(message, group.kind, context.actor);
  if (actions.includes('delete')) return eraseMessage(context, message, 'author');
  if (actions.includes('remove')) return eraseMessage(context, message, 'hr');
  throw new ApiError('forbidden');
}
