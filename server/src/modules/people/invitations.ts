import { validateInvitation } from '@parvis/core/rules/people';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context } from '../../platform/context';
import { countBounded } from '../../platform/database/expressions';
import { assertValid } from '../../platform/errors';
import { enqueueJob } from '../../platform/jobs';
import { publishChange } from '../../platform/realtime/rooms';
import { getUserRow, listHrUserIds } from './directory';
import { invitationMailJob } from './jobs';

const isUninvited = sql<boolean>`active and not joined and invited_at is null`;

export function countUninvitedUsers({ db }: Context): Promise<{ count: number }> {
  const count = countBounded(db.selectFrom('users').select('id').where(isUninvited));
  return db.selectNoFrom(count.as('count')).executeTakeFirstOrThrow();
}

async function queueInvitations(
  context: Context,
  condition: Expression<SqlBool>,
): Promise<{ count: number }> {
  const { db, now } = context;
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ invitedAt: now, invitationDueAt: now })
    .where(condition)
    .executeTakeFirstOrThrow();
  enqueueJob(context, invitationMailJob);
  publishChange(context, await listHrUserIds(context), ['people']);
  return { count: Number(numUpdatedRows) };
}

export function inviteUninvitedUsers(context: Context): Promise<{ count: number }> {
  return queueInvitations(context, isUninvited);
}

export async function inviteUser(context: Context, id: string): Promise<void> {
  assertValid(validateInvitation(await getUserRow(context, id)));
  await queueInvitations(context, sql<boolean>`id = ${id}`);
}
