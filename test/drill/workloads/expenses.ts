import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { lineFields } from '../../support/expenses';
import type { Round, Workload } from '../round';

export async function submitNewReport({ callApi, drawInteger }: Round, owner) {
  const line = { ...lineFields, id: randomUUID(), amountCents: 1 + drawInteger(25_00) };
  const { id: lineId } = await callApi(owner, 'POST /expense-lines', { body: line });
  const { id, version } = await callApi(owner, 'POST /expense-reports', {
    body: { id: randomUUID(), lineIds: [lineId] },
  });
  await callApi(owner, 'POST /expense-reports/:id/submit', { params: { id } }, ['request_locked']);
  return { id, version: version + 1, amountCents: line.amountCents };
}

export async function createExpenseWorkload(round: Round): Promise<Workload> {
  const manager = await round.addUser('manager');
  const employee = await round.addUser('employee', { managerId: manager.id });
  const acknowledgedReports = [];

  return {
    async runStep() {
      const { id, version, amountCents } = await submitNewReport(round, employee);
      for (const [stepIndex, reviewer] of [manager, round.hr].entries()) {
        await round.callApi(
          reviewer,
          'POST /expense-reports/:id/approve',
          { params: { id }, body: { version: version + stepIndex } },
          ['stale_version'],
        );
      }
      acknowledgedReports.push({
        id,
        amountCents,
        totalCents: amountCents,
        steps: 'submitted,manager_approved,approved',
      });
    },
    async verify() {
      const storedReports = await round.runSql(`
        select report_id as id, amount_cents, total_cents, (
          select string_agg(kind, ',' order by sequence) from approval_steps
          where approval_id = report_id and kind <> 'paid') as steps
        from expense_lines left join expense_reports on expense_reports.id = report_id
        where user_id = '${employee.id}' order by sequence`);
      assert.deepEqual(storedReports, acknowledgedReports);
    },
  };
}
