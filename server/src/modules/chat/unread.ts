import type { Message } from '@parvis/core/api/chat';
import { millisecondsPerHour } from '@parvis/core/rules/dates';
import type { UserContext } from '../../platform/context';
import { publishEvent } from '../../platform/realtime/rooms';
import { notifyUsers } from '../notifications/delivery';
import { isUnreadRow, markNotificationRead } from '../notifications/inbox';
import { getReadableGroup } from './groupAccess';

function listUnreadNotifications(
  { db }: UserContext,
  groupId: string,
  userId: string,
): Promise<{ id: string }[]> {
  return db
    .selectFrom('notifications')
    .select('id')
    .where((eb) => eb.and({ targetId: groupId, userId }))
    .where(isUnreadRow)
    .execute();
}

/** Notifies only of a message that starts a direct conversation, or resumes it after an hour. */
export async function notifyPeer(
  context: UserContext,
  peerId: string,
  { groupId, sequence }: Message,
  previousActivityAt: string,
): Promise<void> {
  const idleMs = context.now.getTime() - Date.parse(previousActivityAt);
  if (sequence > 1 && idleMs < millisecondsPerHour) return;
  if ((await listUnreadNotifications(context, groupId, peerId)).length > 0) return;
  await notifyUsers(context, [peerId], {
    kind: 'message_received',
    params: { name: context.actor.name },
    targetType: 'group',
    targetId: groupId,
  });
}

export async function markGroupRead(
  context: UserContext,
  groupId: string,
  requestedSequence: number,
): Promise<void> {
  const { db, actor } = context;
  const group = await getReadableGroup(context, groupId);
  const sequence = Math.min(requestedSequence, group.lastSequence);
  await db
    .updateTable('groupMembers')
    .set({ readSequence: sequence })
    .where((eb) => eb.and({ groupId, userId: actor.id }))
    .where('readSequence', '<', sequence)
    .execute();
  for (const { id } of await listUnreadNotifications(context, groupId, actor.id))
    await markNotificationRead(context, id);
  publishEvent(context, [actor.id], ['group:read', { groupId, sequence }]);
}
