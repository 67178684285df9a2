import type { AuditAction } from '@parvis/core/rules/audit';
import { foldText } from '@parvis/core/rules/text';
import { type RawBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { batchSize, forEachBatch, type ProgressListener } from '../../platform/database/batches';
import { publishChange } from '../../platform/realtime/rooms';
import { listFieldChanges, type NewAuditEntry, recordAuditEntries } from '../audit/entries';
import { listHrUserIds } from './directory';
import type { UserState, UserWrite } from './editPlan';

const maxTargetedWrites = 50;

// The address and the phone number receive sign-in codes, so changing one hands over the account.
const auditActionByField: Partial<Record<keyof UserState, AuditAction>> = {
  role: 'role_changed',
  managerId: 'manager_changed',
  monthlyNetSalaryCents: 'salary_changed',
  email: 'contact_changed',
  phone: 'contact_changed',
};

export function buildSearchText(user: { name: string; email: string; department?: string }): string {
  const [localPart] = user.email.split('@');
  return foldText([user.name, localPart, user.department].join(' '));
}

function listAuditEntries({ before, after }: UserWrite): NewAuditEntry[] {
  const baseline = before ?? { role: 'employee', email: after.email, phone: after.phone };
  return listFieldChanges(baseline, after).flatMap((details) => {
    const action = auditActionByField[details.field];
    return action ? [{ action, userId: after.id, details }] : [];
  });
}

function toRecordSet(writes: UserWrite[]): RawBuilder<unknown> {
  const records = writes.map(({ after }) => ({ ...after, searchText: buildSearchText(after) }));
  return sql`jsonb_to_recordset(${JSON.stringify(records)}) as item(
    id uuid, name text, email text, role text, department text, "managerId" uuid, "employeeNumber" text,
    phone text, "monthlyNetSalaryCents" bigint, active boolean, "searchText" text)`;
}

async function insertUsers({ db, actor, language }: UserContext, writes: UserWrite[]): Promise<void> {
  await sql`
    insert into users (
      id, name, email, role, department, manager_id, employee_number,
      phone, monthly_net_salary_cents, active, search_text, created_by, language)
    select item.*, ${actor.id}, ${language} from ${toRecordSet(writes)}`.execute(db);
}

async function updateUsers({ db }: Context, writes: UserWrite[]): Promise<void> {
  // An invitation to a previous address no longer counts. The list of ids keeps the plan on the primary key.
  await sql`
    update users set
      name = item.name, email = item.email, role = item.role, department = item.department,
      manager_id = item."managerId", employee_number = item."employeeNumber", phone = item.phone,
      monthly_net_salary_cents = item."monthlyNetSalaryCents", active = item.active,
      search_text = item."searchText", invited_at = case when users.email = item.email then invited_at end
    from ${toRecordSet(writes)}
    where users.id = item.id and users.id = any(${writes.map(({ after }) => after.id)})`.execute(db);
}

async function publishUserWrites(context: Context, writes: UserWrite[]): Promise<void> {
  if (writes.length > maxTargetedWrites) return publishChange(context, 'company', ['people', 'approvals']);
  const userIds = writes.flatMap(({ before, after }) => [after.id, after.managerId, before?.managerId]);
  const audience = [...userIds.filter((id) => typeof id === 'string'), ...(await listHrUserIds(context))];
  publishChange(context, audience, ['people', 'approvals']);
}

/** Stores and audits the `writes` of a plan that has no violation. The caller holds `lockPeople`. */
export async function saveUserWrites(
  context: UserContext,
  writes: UserWrite[],
  onProgress?: ProgressListener,
): Promise<void> {
  if (writes.length === 0) return;
  const inserts = writes.filter(({ before }) => !before);
  await forEachBatch(
    inserts,
    (batch) => insertUsers(context, batch),
    (fraction) => onProgress?.(fraction / 2),
  );
  // With the statistics of a much smaller table, each foreign-key check would scan the whole company.
  if (inserts.length >= batchSize) await sql`analyze users`.execute(context.db);

  async function updateAndAudit(batch: UserWrite[]): Promise<void> {
    const updates = batch.filter(({ before }) => before);
    if (updates.length > 0) await updateUsers(context, updates);
    await recordAuditEntries(context, batch.flatMap(listAuditEntries));
  }
  await forEachBatch(writes, updateAndAudit, (fraction) => onProgress?.((1 + fraction) / 2));
  await publishUserWrites(context, writes);
}
