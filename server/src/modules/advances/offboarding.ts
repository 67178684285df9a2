import { openStatuses } from '@parvis/core/rules/approvals';
import type { UserContext } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';
import { selectApprovals } from '../approvals/records';
import { applyTransition } from '../approvals/transitions';
import { advanceSubject } from './subject';

/** A leaver has no salary left to recover a new loan or advance from. */
export async function withdrawUnpaidAdvance(context: UserContext, userId: string): Promise<void> {
  const request = await selectApprovals(context, advanceSubject.type)
    .where('approvals.userId', '=', userId)
    .where(isOneOfLiterals('approvals.status', openStatuses))
    .forNoKeyUpdate('approvals')
    .executeTakeFirst();
  // The bank may already have executed the run that holds the request.
  if (!request || request.payoutRunId) return;
  await applyTransition(context, advanceSubject, [request], { status: 'withdrawn' }, ['withdrawn']);
}
