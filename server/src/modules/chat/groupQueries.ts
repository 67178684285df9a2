import type { Group, GroupMember, GroupQuery, GroupSummary, Message } from '@parvis/core/api/chat';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { listGroupActions } from '@parvis/core/rules/chat';
import { sql } from 'kysely';
import type { UserContext } from '../../platform/context';
import { containsWords, countBounded, isAnyOf } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { toPerson } from '../people/directory';
import { canReadMessages, getVisibleGroup, type GroupRow, listMemberIds, selectGroups } from './groupAccess';
import { selectMessages, toMessage } from './messageQueries';

type GroupActivity = { lastMessage: Message | null; unreadCount: number };

const noActivity: GroupActivity = { lastMessage: null, unreadCount: 0 };

/** Returns the activity of the `groups` that the actor may read, by group id. */
async function loadActivity(context: UserContext, groups: GroupRow[]): Promise<Map<string, GroupActivity>> {
  const messageIds = groups
    .filter((group) => canReadMessages(context, group))
    .flatMap(({ lastMessageId }) => lastMessageId ?? []);
  if (messageIds.length === 0) return new Map();

  // The `order by` keeps the planner on the sequence index.
  const unreadMessages = sql`(
    select from messages as unread
    where unread.group_id = messages.group_id and unread.user_id <> ${context.actor.id} and unread.deleted_by is null
      and unread.sequence > (
        select read_sequence from group_members where group_id = messages.group_id and user_id = ${context.actor.id})
    order by unread.sequence)`;
  const rows = await selectMessages(context)
    .select(countBounded(unreadMessages).as('unreadCount'))
    .where(isAnyOf('id', messageIds))
    .execute();
  return new Map(
    rows.map((row) => [row.groupId, { lastMessage: toMessage(row), unreadCount: row.unreadCount }]),
  );
}

function toGroupSummary({ actor }: UserContext, row: GroupRow, activity = noActivity): GroupSummary {
  const { id, kind, createdBy, adminId, closed, memberCount, revision, readSequence, lastActivityAt } = row;
  const name = row.peerName ?? row.name;
  return {
    id,
    kind,
    name,
    peer: row.peerId ? toPerson(row.peerId, name, row.peerPhotoId) : null,
    createdBy,
    adminId,
    closed,
    memberCount,
    revision,
    readSequence,
    lastActivityAt,
    ...activity,
    actions: listGroupActions(row, actor),
  };
}

async function toSummaryPage(context: UserContext, page: Page<GroupRow>): Promise<Page<GroupSummary>> {
  const activityByGroupId = await loadActivity(context, page.items);
  return mapPage(page, (row) => toGroupSummary(context, row, activityByGroupId.get(row.id)));
}

export async function getGroup(context: UserContext, id: string): Promise<Group> {
  const row = await getVisibleGroup(context, id);
  const activityByGroupId = await loadActivity(context, [row]);
  return {
    ...toGroupSummary(context, row, activityByGroupId.get(id)),
    memberIds: await listMemberIds(context, id),
  };
}

/** Leaves out a direct conversation until it has a message. */
export async function listOwnGroups(
  context: UserContext,
  { q = '', ...pageQuery }: GroupQuery,
): Promise<Page<GroupSummary>> {
  let query = selectGroups(context)
    .where('membership.userId', '=', context.actor.id)
    .where(sql<boolean>`(groups.kind <> 'direct' or groups.last_sequence > 0)`);
  if (q !== '')
    query = query.where((eb) =>
      eb.or([containsWords('groups.searchText', q), containsWords('peer.searchText', q)]),
    );
  return toSummaryPage(
    context,
    await fetchPage(query, pageQuery, { columns: ['groups.lastActivityAt', 'groups.id'], direction: 'desc' }),
  );
}

export async function listOpenGroups(
  context: UserContext,
  { q = '', ...pageQuery }: GroupQuery,
): Promise<Page<GroupSummary>> {
  let query = selectGroups(context).where(sql<boolean>`groups.kind = 'open' and not groups.closed`);
  if (q !== '') query = query.where(containsWords('groups.searchText', q));
  return toSummaryPage(
    context,
    await fetchPage(query, pageQuery, { columns: ['groups.searchText', 'groups.id'], direction: 'asc' }),
  );
}

export async function listMembers(
  context: UserContext,
  groupId: string,
  pageQuery: PageQuery,
): Promise<Page<GroupMember>> {
  await getVisibleGroup(context, groupId);
  const query = context.db
    .selectFrom('groupMembers')
    .innerJoin('users', 'users.id', 'groupMembers.userId')
    .select(['id', 'name', 'photoId', 'department', 'active'])
    .where('groupId', '=', groupId);
  const page = await fetchPage(query, pageQuery, { columns: ['joinOrder'], direction: 'asc' });
  return mapPage(page, ({ id, name, photoId, department, active }) => ({
    ...toPerson(id, name, photoId),
    department,
    active,
  }));
}
