import { sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { resolveReports } from './reports';

/** Each message keeps its sequence and takes a new revision, from which devices learn of its deletion. */
async function deleteMessageContents({ db }: Context, userId: string): Promise<void> {
  await sql`
    with erased as (
      select id, group_id, row_number() over (partition by group_id order by sequence) as revision_offset
      from messages where user_id = ${userId} and deleted_by is null),
    revised as (
      update groups set revision = revision + erased_count
      from (select group_id, count(*) as erased_count from erased group by group_id) as totals
      where groups.id = totals.group_id
      returning group_id, revision - erased_count as previous_revision)
    update messages
    set revision = previous_revision + revision_offset, deleted_by = 'author', body = '', media_id = null,
      duration_sec = null
    from erased join revised using (group_id) where messages.id = erased.id`.execute(db);
}

async function leaveGroups({ db }: Context, userId: string): Promise<void> {
  await sql`
    with deleted as (
      delete from group_members using groups
      where user_id = ${userId} and groups.id = group_id and kind <> 'direct' returning group_id)
    update groups set member_count = member_count - 1 from deleted where groups.id = group_id`.execute(db);
}

export async function eraseChatContent(context: UserContext, userId: string): Promise<void> {
  const { db } = context;
  await sql`
    select from groups where id = any(array(
      select group_id from group_members where user_id = ${userId}
      union select group_id from messages where user_id = ${userId}))
    order by id for no key update`.execute(db);
  await deleteMessageContents(context, userId);
  await leaveGroups(context, userId);
  await db.updateTable('messageReports').set({ reason: '' }).where('userId', '=', userId).execute();

  const reportedMessages = await db
    .selectFrom('messageReports')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select('messageId')
    .distinct()
    .where('status', '=', sql.lit('open'))
    .where('messages.userId', '=', userId)
    .execute();
  for (const { messageId } of reportedMessages) await resolveReports(context, messageId, 'removed');
}
