import { type GroupAction, validateGroupAction } from '@parvis/core/rules/chat';
import { type Nullable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { acquireLock } from '../../platform/database/locks';
import { assertValid, createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';

/** A group as the actor sees it. */
export type GroupRow = Selectable<Tables['groups']> & {
  isMember: boolean;
  readSequence: number | null;
  adminId: string | null;
  peerId: string | null;
  peerName: string | null;
  peerPhotoId: string | null;
  isPeerActive: boolean | null;
};

export type GroupSelection = SelectQueryBuilder<
  Tables & { membership: Nullable<Tables['groupMembers']>; peer: Nullable<Tables['users']> },
  'groups' | 'membership' | 'peer',
  GroupRow
>;

// Derived when read, so a group keeps an admin when its creator leaves it or is deactivated.
const adminId = sql<string | null>`(
  select user_id from group_members
  where group_id = groups.id and (select active from users where users.id = user_id)
  order by join_order limit 1)`;

export function selectGroups({ db, actor }: UserContext): GroupSelection {
  const peerId = sql<string>`case when groups.recipient_id = ${actor.id} then groups.created_by else groups.recipient_id end`;
  return db
    .selectFrom('groups')
    .leftJoin('groupMembers as membership', (join) =>
      join.onRef('membership.groupId', '=', 'groups.id').on('membership.userId', '=', actor.id),
    )
    .leftJoin('users as peer', (join) => join.on('peer.id', '=', peerId))
    .selectAll('groups')
    .select([
      sql<boolean>`membership.user_id is not null`.as('isMember'),
      'membership.readSequence',
      adminId.as('adminId'),
      'peer.id as peerId',
      'peer.name as peerName',
      'peer.photoId as peerPhotoId',
      'peer.active as isPeerActive',
    ]);
}

/** Anyone sees that an open group exists. Any other group is a 404 outside its members. */
export async function getVisibleGroup(context: UserContext, id: string): Promise<GroupRow> {
  const group = await selectGroups(context)
    .where('groups.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (group.kind !== 'open' && !group.isMember) throw createNotFoundError();
  return group;
}

export function canReadMessages({ actor }: UserContext, group: GroupRow): boolean {
  return validateGroupAction('read', group, actor) === null;
}

export async function getReadableGroup(context: UserContext, id: string): Promise<GroupRow> {
  const group = await getVisibleGroup(context, id);
  if (!canReadMessages(context, group)) throw createNotFoundError();
  return group;
}

/**
 * Serializes every change to the group's members and messages.
 * An advisory lock wakes one waiting sender at each commit, where a row lock would wake them all.
 */
export function lockGroup(context: Context, id: string): Promise<void> {
  return acquireLock(context, `group:${id}`);
}

export async function beginGroupAction(
  context: UserContext,
  id: string,
  action: GroupAction,
): Promise<GroupRow> {
  await lockGroup(context, id);
  const group = await getVisibleGroup(context, id);
  assertValid(validateGroupAction(action, group, context.actor));
  return group;
}

/**
 * A group has no room of its own: each event is addressed to the members read under the group's lock.
 * A removal therefore applies on every node without any event having to arrive.
 */
export async function listMemberIds({ db }: Context, groupId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('groupMembers')
    .select('userId')
    .where('groupId', '=', groupId)
    .orderBy('joinOrder')
    .execute();
  return rows.map(({ userId }) => userId);
}
