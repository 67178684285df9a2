import type { AuditAction, AuditDetails, AuditValue } from '@parvis/core/rules/audit';
import { sql } from 'kysely';
import type { UserContext } from '../../platform/context';

/** `userId` is the person whom the entry concerns. */
export type NewAuditEntry = { action: AuditAction; userId?: string; details?: AuditDetails };

export async function recordAuditEntries(context: UserContext, entries: NewAuditEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await sql`
    insert into audit_entries (actor_id, created_at, action, user_id, details)
    select ${context.actor.id}, ${context.now}, action, "userId", coalesce(details, '{}')
    from jsonb_to_recordset(${JSON.stringify(entries)}) as entry(action text, "userId" uuid, details jsonb)
  `.execute(context.db);
}

type FieldChange<Field> = { field: Field; from: AuditValue; to: AuditValue };

/** Lists the fields of `changes` whose value differs from `current`. */
export function listFieldChanges<Field extends string>(
  current: Partial<Record<NoInfer<Field>, AuditValue>>,
  changes: Partial<Record<Field, AuditValue>>,
): FieldChange<Field>[] {
  return (Object.keys(changes) as Field[])
    .filter((field) => changes[field] !== undefined)
    .map((field) => ({ field, from: current[field] ?? null, to: changes[field] ?? null }))
    .filter(({ from, to }) => from !== to);
}
