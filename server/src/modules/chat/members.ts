import { validateGroupAction, validateMemberCount } from '@parvis/core/rules/chat';
import { type Selectable, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { assertValid, createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import type { Tables } from '../../schema/tables';
import { notifyUsers } from '../notifications/delivery';
import { beginGroupAction, getVisibleGroup, listMemberIds, lockGroup } from './groupAccess';

type LockedGroup = Selectable<Tables['groups']>;

export async function publishGroupChange(context: Context, groupId: string): Promise<void> {
  publishChange(context, await listMemberIds(context, groupId), ['chat']);
}

async function assertActiveUsers({ db }: Context, userIds: string[]): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', userIds))
    .where('active', 'is', true)
    .execute();
  if (users.length < new Set(userIds).size) throw createNotFoundError();
}

/** Returns the ids that were not members yet. A new member can read the history, and has nothing unread. */
export async function insertMembers(
  context: Context,
  group: LockedGroup,
  userIds: string[],
): Promise<string[]> {
  await assertActiveUsers(context, userIds);
  const { rows } = await sql<{ userId: string }>`
    insert into group_members (group_id, user_id, read_sequence)
    select ${group.id}, unnest(${userIds}::uuid[]), ${group.lastSequence}
    on conflict do nothing returning user_id`.execute(context.db);

  const memberCount = group.memberCount + rows.length;
  assertValid(validateMemberCount(memberCount));
  await context.db.updateTable('groups').set({ memberCount }).where('id', '=', group.id).execute();
  return rows.map(({ userId }) => userId);
}

export async function addMembers(context: UserContext, group: LockedGroup, userIds: string[]): Promise<void> {
  const { actor } = context;
  const addedIds = await insertMembers(context, group, userIds);
  await notifyUsers(
    context,
    addedIds.filter((id) => id !== actor.id),
    {
      kind: 'group_member_added',
      params: { name: actor.name, groupName: group.name },
      targetType: 'group',
      targetId: group.id,
    },
  );
  await publishGroupChange(context, group.id);
}

export async function joinGroup(context: UserContext, groupId: string): Promise<void> {
  await lockGroup(context, groupId);
  const group = await getVisibleGroup(context, groupId);
  if (group.isMember) return;
  assertValid(validateGroupAction('join', group, context.actor));
  await addMembers(context, group, [context.actor.id]);
}

export async function removeMember(context: UserContext, groupId: string, userId: string): Promise<void> {
  const { db, actor } = context;
  const group = await beginGroupAction(context, groupId, userId === actor.id ? 'leave' : 'manage');
  // Before the delete, so the audience includes the removed member.
  await publishGroupChange(context, groupId);
  await db
    .deleteFrom('groupMembers')
    .where((eb) => eb.and({ groupId, userId }))
    .returning('userId')
    .executeTakeFirstOrThrow(createNotFoundError);
  await db
    .updateTable('groups')
    .set({ memberCount: group.memberCount - 1 })
    .where('id', '=', groupId)
    .execute();
}
