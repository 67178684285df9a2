import { sql } from 'kysely';
import type { Tables } from '../../schema/tables';
import type { Context, UserContext } from '../context';
import { ApiError } from '../errors';

/** Serializes the company's transactions that lock the same `key`, for a rule that no single row guards. */
export async function acquireLock(context: Context, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${context.company.id + key}, 0))`.execute(
    context.db,
  );
}

/**
 * Returns whether the actor already created the row with this client-chosen `id`.
 * Throws a 409 when another user did.
 */
export async function isRepeatedCreate<Table extends keyof Tables>(
  context: UserContext,
  table: Table,
  authorColumn: keyof Tables[Table] & string,
  id: string,
): Promise<boolean> {
  await acquireLock(context, id);
  const { rows } = await sql<{ authorId: string | null }>`
    select ${sql.ref(authorColumn)} as author_id from ${sql.table(table)} where id = ${id}`.execute(
    context.db,
  );
  const [existingRow] = rows;
  if (existingRow && existingRow.authorId !== context.actor.id) throw new ApiError('id_conflict');
  return existingRow !== undefined;
}
