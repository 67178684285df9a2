import type { AuditEntry, AuditQuery } from '@parvis/core/api/audit';
import { idSchema, type Page } from '@parvis/core/api/schemas';
import { type AuditDetails, hasProfileDetails, listAuditActions } from '@parvis/core/rules/audit';
import { isErased } from '@parvis/core/rules/privacy';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';

/** The details of an `audit_entries` row, with names instead of the ids in a change of manager. */
export const readableDetails = sql<AuditDetails>`
  case when action = 'manager_changed' then details || jsonb_build_object(
    'from', (select name from users where id = (details ->> 'from')::uuid),
    'to', (select name from users where id = (details ->> 'to')::uuid))
  else details end`;

/** Returns the exclusive upper bound of `(created_at, sequence)`. A cursor is the id of the previous page's last entry. */
async function getUpperBound(
  { db, company }: Context,
  { cursor, to = 'infinity' }: AuditQuery,
): Promise<RawBuilder<unknown>> {
  if (!cursor) return sql`((${to}::date + 1)::timestamp at time zone ${company.timeZone}, 0::bigint)`;
  if (!idSchema.safeParse(cursor).success) throw new ApiError('cursor_invalid');
  const { sequence } = await db
    .selectFrom('auditEntries')
    .select('sequence')
    .where('id', '=', cursor)
    .executeTakeFirstOrThrow(() => new ApiError('cursor_invalid'));
  return sql`((select created_at from audit_entries where id = ${cursor}), ${sequence}::bigint)`;
}

/**
 * Merges the newest entries of one index range for each action, and for each side of the person filter.
 * `fetchPage` reads a single range, which would scan the log for a rare combination of filters.
 */
function selectPageSequences(
  { company }: Context,
  { kind, userId, from = '-infinity', limit }: AuditQuery,
  upperBound: RawBuilder<unknown>,
): RawBuilder<number[]> {
  const newestFirst = sql`order by created_at desc, sequence desc limit ${sql.lit(limit + 1)}`;
  const personConditions = userId ? [sql`user_id = ${userId}`, sql`actor_id = ${userId}`] : [sql`true`];
  const ranges = personConditions.map(
    (personCondition) => sql`(
      select created_at, sequence from audit_entries
      where action = selected.action and ${personCondition} and (created_at, sequence) < ${upperBound}
        and created_at >= (select ${from}::date::timestamp at time zone ${company.timeZone})
      ${newestFirst})`,
  );
  return sql`array(
    select sequence from unnest(${listAuditActions(kind)}::text[]) as selected(action),
      lateral (${sql.join(ranges, sql` union `)}) as entry
    ${newestFirst})`;
}

export async function listAuditEntries(context: Context, query: AuditQuery): Promise<Page<AuditEntry>> {
  const sequences = selectPageSequences(context, query, await getUpperBound(context, query));
  const rows = await context.db
    .selectFrom('auditEntries')
    .innerJoin('users as actor', 'actor.id', 'actorId')
    .leftJoin('users as person', 'person.id', 'userId')
    .select(['auditEntries.id', 'action', 'actorId', 'userId', 'createdAt', readableDetails.as('details')])
    .select(['actor.name as actorName', 'person.name as userName', 'person.email'])
    .where(sql<boolean>`sequence = any(${sequences})`)
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .execute();

  const items = rows.slice(0, query.limit).map(({ email, details, ...entry }) => {
    const redacted = email !== null && isErased({ email }) && hasProfileDetails(entry.action);
    return { ...entry, redacted, details: redacted ? {} : details };
  });
  const lastItem = rows.length > query.limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.id ?? null };
}
