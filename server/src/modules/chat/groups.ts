import { randomUUID } from 'node:crypto';
import type { NewGroup } from '@parvis/core/api/chat';
import { foldText } from '@parvis/core/rules/text';
import type { UserContext } from '../../platform/context';
import { acquireLock, isRepeatedCreate } from '../../platform/database/locks';
import { ApiError } from '../../platform/errors';
import { getUserRow } from '../people/directory';
import { beginGroupAction } from './groupAccess';
import { addMembers, insertMembers, publishGroupChange } from './members';

/** Returns the group's id. */
export async function createGroup(
  context: UserContext,
  { id = randomUUID(), name, kind, memberIds }: NewGroup,
): Promise<string> {
  const { db, actor, now } = context;
  if (await isRepeatedCreate(context, 'groups', 'createdBy', id)) return id;
  const group = await db
    .insertInto('groups')
    .values({ id, kind, name, searchText: foldText(name), createdBy: actor.id, lastActivityAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addMembers(context, group, [actor.id, ...memberIds]);
  return id;
}

/** Returns the id of the only direct conversation between the actor and `recipientId`. */
export async function openDirectConversation(context: UserContext, recipientId: string): Promise<string> {
  const { db, actor, now } = context;
  if (recipientId === actor.id) throw new ApiError('group_peer_is_self');
  const recipient = await getUserRow(context, recipientId);
  const memberIds = [actor.id, recipient.id];
  const directKey = memberIds.toSorted().join();

  await acquireLock(context, directKey);
  const existingGroup = await db
    .selectFrom('groups')
    .select('id')
    .where('directKey', '=', directKey)
    .executeTakeFirst();
  if (existingGroup) return existingGroup.id;

  const group = await db
    .insertInto('groups')
    .values({
      kind: 'direct',
      name: '',
      searchText: '',
      createdBy: actor.id,
      recipientId,
      directKey,
      lastActivityAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertMembers(context, group, memberIds);
  return group.id;
}

export async function renameGroup(context: UserContext, id: string, name: string): Promise<void> {
  await beginGroupAction(context, id, 'manage');
  await context.db
    .updateTable('groups')
    .set({ name, searchText: foldText(name) })
    .where('id', '=', id)
    .execute();
  await publishGroupChange(context, id);
}
