import type { Company } from '@parvis/core/api/settings';
import type { Context, Scope } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { type ChargeableRow, getRetryTime, requestCharge, toCharge } from './charges';
import { settleContribution } from './settlement';

const batchSize = 10;

/** Postpones the rows that it returns, so a concurrent run takes others and a crash is retried. */
async function claimDueContributions({
  db,
  now,
  company,
}: Context): Promise<{ company: Company; rows: ChargeableRow[] }> {
  const dueIds = db
    .selectFrom('contributions')
    .select('id')
    .where('retryAt', '<=', now.toISOString())
    .orderBy('retryAt')
    .limit(batchSize)
    .forUpdate()
    .skipLocked();
  const rows = await db
    .updateTable('contributions')
    .set({ retryAt: getRetryTime(now) })
    .where('id', 'in', dueIds)
    .returning(['id', 'poolId', 'userId', 'amountCents'])
    .execute();
  return { company, rows };
}

/** Returns whether the provider answered. */
async function retryCharge(
  { services, transact }: Scope,
  company: Company,
  row: ChargeableRow,
): Promise<boolean> {
  const result = await requestCharge(services, toCharge(company, row));
  if (result) await transact((context) => settleContribution(context, row, result, null));
  return result !== null;
}

async function resolvePendingContributions(scope: Scope): Promise<void> {
  let hasProgress = scope.services.providers.paymentProvider !== undefined;
  // An outage of the provider ends the run after one batch.
  while (hasProgress) {
    const { company, rows } = await scope.transact(claimDueContributions);
    hasProgress = (await Promise.all(rows.map((row) => retryCharge(scope, company, row)))).includes(true);
  }
}

export const poolJobs: Job[] = [{ name: 'resolve_pending_contributions', run: resolvePendingContributions }];
