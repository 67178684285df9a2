import { sql } from 'kysely';
import type { Context } from '../../platform/context';

/** Reserves those of `ids` that are due by `payMonth`, unrecovered and in no payout run, and returns their count. */
export async function reserveInstalments(
  { db }: Context,
  payoutRunId: string,
  ids: string[],
  payMonth: string,
): Promise<number> {
  const { numAffectedRows } = await sql`
    update instalments set payout_run_id = ${payoutRunId}
    where id = any(array(
      select id from instalments
      where id = any(${ids}) and due_month <= ${payMonth} and recovered_at is null and payout_run_id is null
      order by id for no key update))`.execute(db);
  return Number(numAffectedRows);
}

export async function releaseInstalments({ db }: Context, payoutRunId: string): Promise<void> {
  await db
    .updateTable('instalments')
    .set({ payoutRunId: null })
    .where('payoutRunId', '=', payoutRunId)
    .execute();
}
