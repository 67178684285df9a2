import type { PayoutItem } from '@parvis/core/api/payouts';
import type { NotificationKind } from '@parvis/core/messages/notifications';
import { isInstalment, mayBeExecuted, type PayoutMethod } from '@parvis/core/rules/payouts';
import type { UserContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { recordInstalmentsRecovered } from '../advances/instalments';
import { releaseInstalments } from '../advances/reservations';
import { advanceSubject } from '../advances/subject';
import { markRequestsPaid } from '../approvals/decisions';
import { releaseRequests } from '../approvals/reservations';
import { reportSubject } from '../expenses/subject';
import { notifyUsers } from '../notifications/delivery';
import { markBankDetailsPaid } from './bankDetails';
import { auditRun, publishPayoutChange } from './changes';
import { lockPayouts, lockRun, type RunRow } from './runQueries';

type PayeeItems = { userId: string; deductionCents: number; items: PayoutItem[] };

const reportNotifications: { method: PayoutMethod; kind: NotificationKind }[] = [
  { method: 'transfer', kind: 'expense_report_paid' },
  { method: 'payroll', kind: 'payout_report_added_to_pay' },
  { method: 'none', kind: 'payout_report_settled' },
];

/** Ends the run's reservations and returns its payees. The released rows stay locked until the commit. */
async function closeRun(
  context: UserContext,
  run: RunRow,
  status: 'confirmed' | 'cancelled',
): Promise<PayeeItems[]> {
  const { db, actor, now } = context;
  await db
    .updateTable('payoutRuns')
    .set({ status, closedBy: actor.id, closedAt: now })
    .where('id', '=', run.id)
    .execute();
  await releaseRequests(context, run.id);
  await releaseInstalments(context, run.id);
  await auditRun(context, `payout_run_${status}`, run);

  const payees = await db
    .selectFrom('payoutPayees')
    .select(['userId', 'deductionCents', 'items'])
    .where('runId', '=', run.id)
    .execute();
  await publishPayoutChange(
    context,
    payees.map(({ userId }) => userId),
  );
  return payees;
}

function listIds(items: PayoutItem[]): string[] {
  return items.map(({ id }) => id);
}

async function markItemsPaid(context: UserContext, items: PayoutItem[]): Promise<void> {
  for (const { method, kind } of reportNotifications) {
    const reports = items.filter((item) => item.kind === 'expense_report' && item.method === method);
    const subject = { ...reportSubject, ownerNotificationByStatus: { reimbursed: kind } };
    if (reports.length > 0) await markRequestsPaid(context, subject, listIds(reports));
  }
  const advances = items.filter(({ kind }) => kind === 'advance' || kind === 'loan');
  if (advances.length > 0) await markRequestsPaid(context, advanceSubject, listIds(advances));
}

export async function confirmRun(context: UserContext, id: string): Promise<void> {
  await lockPayouts(context);
  const payees = await closeRun(context, await lockRun(context, id, 'confirm'), 'confirmed');
  const items = payees.flatMap((payee) => payee.items);
  await markItemsPaid(context, items);
  await markBankDetailsPaid(context, id);
  await recordInstalmentsRecovered(context, listIds(items.filter(({ kind }) => isInstalment(kind))));
  const borrowerIds = payees.filter(({ deductionCents }) => deductionCents > 0).map(({ userId }) => userId);
  await notifyUsers(context, borrowerIds, {
    kind: 'payout_instalments_deducted',
    targetType: 'my_money',
    targetId: id,
  });
}

export async function cancelRun(
  context: UserContext,
  id: string,
  { notExecuted }: { notExecuted: boolean },
): Promise<void> {
  await lockPayouts(context);
  const run = await lockRun(context, id, 'cancel');
  if (mayBeExecuted(run)) {
    if (!notExecuted) throw new ApiError('payout_declaration_required', {}, { field: 'notExecuted' });
    await auditRun(context, 'payout_run_declared_unexecuted', run);
  }
  await closeRun(context, run, 'cancelled');
}
