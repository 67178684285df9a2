import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';

/** The keys of `params` that hold a person's name. */
export const nameParams = ['name', 'actorName', 'ownerName'];

function selectRelatedTargetIds(userId: string): RawBuilder<string> {
  return sql`(
    select approval_id from approval_steps where actor_id = ${userId}
    union select group_id from group_members where user_id = ${userId}
    union select id from pools where owner_id = ${userId}
    union select pool_id from contributions where user_id = ${userId}
    union select id from rides where driver_id = ${userId}
    union select ride_id from ride_requests where user_id = ${userId})`;
}

/**
 * Deletes the inbox of `user` and replaces their name in everyone else's. Notifications hold names, not
 * ids, so when a colleague has the same name only those about records that `user` took part in change.
 */
export async function eraseNotifications(
  { db }: Context,
  user: { id: string; name: string },
  replacementName: string,
): Promise<void> {
  await db.deleteFrom('notifications').where('userId', '=', user.id).execute();
  const namesake = await db
    .selectFrom('users')
    .select('id')
    .where('name', '=', user.name)
    .where('id', '<>', user.id)
    .limit(1)
    .executeTakeFirst();
  await sql`
    update notifications
    set params = params || (
      select jsonb_object_agg(key, ${replacementName}::text)
      from unnest(${nameParams}::text[]) as key where params ->> key = ${user.name})
    where ${user.name} in (${sql.join(nameParams.map((key) => sql`params ->> ${sql.lit(key)}`))})
      and ${namesake ? sql`target_id in ${selectRelatedTargetIds(user.id)}` : sql`true`}`.execute(db);
}

export async function deleteTargetNotifications({ db }: Context, targetIds: string[]): Promise<void> {
  if (targetIds.length > 0)
    await db.deleteFrom('notifications').where(isAnyOf('targetId', targetIds)).execute();
}
