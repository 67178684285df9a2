import { sql } from 'kysely';
import type { Context } from '../../platform/context';

/** Reserves those of `ids` that are approved and in no payout run, and returns their count. */
export async function reserveRequests({ db }: Context, payoutRunId: string, ids: string[]): Promise<number> {
  // A fixed lock order prevents a deadlock between overlapping batches.
  const { numAffectedRows } = await sql`
    update approvals set payout_run_id = ${payoutRunId}
    where id = any(array(
      select id from approvals where id = any(${ids}) and status = 'approved' and payout_run_id is null
      order by id for no key update))`.execute(db);
  return Number(numAffectedRows);
}

export async function releaseRequests({ db }: Context, payoutRunId: string): Promise<void> {
  await db
    .updateTable('approvals')
    .set({ payoutRunId: null })
    .where('payoutRunId', '=', payoutRunId)
    .execute();
}
