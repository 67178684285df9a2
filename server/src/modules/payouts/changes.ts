import type { AuditAction } from '@parvis/core/rules/audit';
import type { Context, UserContext } from '../../platform/context';
import { publishChange } from '../../platform/realtime/rooms';
import { recordAuditEntries } from '../audit/entries';
import { listHrUserIds } from '../people/directory';

/** Tells `userIds` and HR to refetch. A run also changes the actions of its requests and instalments. */
export async function publishPayoutChange(context: Context, userIds: string[] = []): Promise<void> {
  publishChange(
    context,
    [...userIds, ...(await listHrUserIds(context))],
    ['payouts', 'approvals', 'advances'],
  );
}

export function auditRun(
  context: UserContext,
  action: AuditAction,
  run: { id: string; number: number },
): Promise<void> {
  return recordAuditEntries(context, [{ action, details: { runId: run.id, runNumber: run.number } }]);
}
