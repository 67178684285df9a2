import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Round, Workload } from '../round';
import { submitNewReport } from './expenses';

export async function createPayoutWorkload(round: Round): Promise<Workload> {
  const { hr, callApi } = round;
  // Has no manager, so HR's approval is final.
  const payee = await round.addUser('payee');
  const acknowledgedPayments = [];

  return {
    async runStep() {
      const { id, version, amountCents } = await submitNewReport(round, payee);
      await callApi(hr, 'POST /expense-reports/:id/approve', { params: { id }, body: { version } }, [
        'stale_version',
      ]);
      const run = await callApi(hr, 'POST /payout-runs', { body: { id: randomUUID() } });
      await callApi(hr, 'POST /payout-runs/:id/confirm', { params: { id: run.id } }, [
        'payout_run_confirmed',
      ]);
      acknowledgedPayments.push({ id, amountCents, runId: run.id, runStatus: 'confirmed', paidStepCount: 1 });
    },
    async verify() {
      const storedPayments = await round.runSql(`
        select item.id, item."amountCents" as amount_cents, run_id, payout_runs.status as run_status,
          (select count(*) from approval_steps where approval_id = item.id and kind = 'paid') as paid_step_count
        from payout_payees
          join payout_runs on payout_runs.id = run_id,
          jsonb_to_recordset(items) as item(id uuid, "amountCents" bigint)
        where user_id = '${payee.id}' order by number`);
      assert.deepEqual(storedPayments, acknowledgedPayments);
    },
  };
}
