import { randomUUID } from 'node:crypto';
import type { NewPayoutRun, PayoutItem } from '@parvis/core/api/payouts';
import { addDays } from '@parvis/core/rules/dates';
import {
  calculatePayoutTotals,
  isInstalment,
  listClosableMonths,
  validateExecutionDate,
  validateTransferTotal,
} from '@parvis/core/rules/payouts';
import { sql } from 'kysely';
import { type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import { reserveInstalments } from '../advances/reservations';
import { reserveRequests } from '../approvals/reservations';
import { auditRun, publishPayoutChange } from './changes';
import { type CostRow, listUnpostedCosts, recordCardPostings, toExpenseEntry } from './expenseEntries';
import {
  calculateFingerprint,
  listPlannedPayees,
  type PayoutPlan,
  type PlannedPayee,
  planPayout,
} from './plan';
import { findLastClosedMonth, lockPayouts, type RunRow } from './runQueries';
import { getAccountNumbers } from './settings';
import type { RunSnapshot } from './snapshot';

async function assertMonthClosable(context: Context, payMonth: string): Promise<void> {
  const closableMonths = listClosableMonths(getCompanyToday(context), await findLastClosedMonth(context));
  if (!closableMonths.includes(payMonth))
    throw new ApiError('payout_month_not_closable', {}, { field: 'payMonth' });
}

/** Leaving out an instalment would defer it without the checks, audit entry and notification of a deferral. */
function selectPayees(plan: PayoutPlan, excludedIds: Set<string>): PlannedPayee[] {
  const excludedItems = plan.people.flatMap(({ items }) => items).filter(({ id }) => excludedIds.has(id));
  if (excludedItems.some(({ kind }) => isInstalment(kind)))
    throw new ApiError('payout_instalment_not_excludable', {}, { field: 'excludedIds' });
  return listPlannedPayees(plan, ({ id, method }) => method !== 'manual' && !excludedIds.has(id));
}

/** Throws when an item was paid, repaid or deferred by hand after the plan read it. */
async function reserveItems(context: Context, run: RunRow, items: PayoutItem[]): Promise<void> {
  const requestIds = items.filter(({ kind }) => !isInstalment(kind)).map(({ id }) => id);
  const instalmentIds = items.filter(({ kind }) => isInstalment(kind)).map(({ id }) => id);
  const requestCount = await reserveRequests(context, run.id, requestIds);
  const instalmentCount = run.payMonth
    ? await reserveInstalments(context, run.id, instalmentIds, run.payMonth)
    : 0;
  if (requestCount + instalmentCount !== items.length) throw new ApiError('payout_preview_stale');
}

async function insertPayees({ db }: Context, runId: string, payees: PlannedPayee[]): Promise<void> {
  await sql`
    insert into payout_payees (run_id, user_id, masked_iban, holder_name, bank_details_version,
      transfer_cents, payroll_cents, deduction_cents, flags, items, sequence)
    select ${runId}, * from rows from (jsonb_to_recordset(${JSON.stringify(payees)}) as (
      id uuid, "maskedIban" text, "holderName" text, "bankDetailsVersion" integer,
      "transferCents" bigint, "payrollCents" bigint, "deductionCents" bigint, flags text[], items jsonb)) with ordinality`.execute(
    db,
  );
}

type RunContent = { companyIban: string | null; payees: PlannedPayee[]; costs: CostRow[] };

async function insertSnapshot(
  context: UserContext,
  run: RunRow,
  { companyIban, payees, costs }: RunContent,
): Promise<void> {
  const { id, number, createdAt, executionDate, payMonth } = run;
  const snapshot: RunSnapshot = {
    id,
    number,
    createdAt,
    executionDate,
    payMonth,
    language: context.language,
    currency: context.company.currency,
    companyName: context.company.name,
    companyIban,
    accountNumbers: await getAccountNumbers(context),
    payees: [...payees]
      .sort((first, second) => (first.searchText < second.searchText ? -1 : 1))
      .map(({ name, email, employeeNumber, active, iban, holderName, items }) => ({
        name,
        email,
        employeeNumber,
        active,
        iban,
        holderName,
        items,
      })),
    expenseEntries: costs.map((cost) => toExpenseEntry(context, cost)),
  };
  await context.db
    .insertInto('payoutSnapshots')
    .values({ runId: id, content: JSON.stringify(snapshot) })
    .execute();
}

/** Returns the run's id. */
export async function createRun(
  context: UserContext,
  { id = randomUUID(), payMonth = null, ...request }: NewPayoutRun,
): Promise<string> {
  await lockPayouts(context);
  if (await isRepeatedCreate(context, 'payoutRuns', 'createdBy', id)) return id;

  const today = getCompanyToday(context);
  const executionDate = request.executionDate ?? addDays(today, 1);
  assertValid(validateExecutionDate(executionDate, today), { field: 'executionDate' });
  if (payMonth) await assertMonthClosable(context, payMonth);

  const plan = await planPayout(context, payMonth);
  if (request.fingerprint && request.fingerprint !== calculateFingerprint(plan))
    throw new ApiError('payout_preview_stale');
  const payees = selectPayees(plan, new Set(request.excludedIds));
  const items = payees.flatMap((payee) => payee.items);
  const totals = calculatePayoutTotals(items);
  assertValid(validateTransferTotal(totals.transferCents, plan.companyIban !== null));
  const reportIds = items.filter(({ kind }) => kind === 'expense_report').map((item) => item.id);
  const costs = await listUnpostedCosts(context, reportIds);
  if (items.length === 0 && costs.length === 0 && !payMonth) throw new ApiError('payout_run_empty');

  const run = await context.db
    .insertInto('payoutRuns')
    .values({
      ...totals,
      id,
      number: sql`(select coalesce(max(number), 0) + 1 from payout_runs)`,
      executionDate,
      payMonth,
      itemCount: items.length,
      payeeCount: payees.length,
      createdBy: context.actor.id,
      createdAt: context.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await reserveItems(context, run, items);
  await insertPayees(context, id, payees);
  await recordCardPostings(context, id, costs);
  await insertSnapshot(context, run, { companyIban: plan.companyIban, payees, costs });
  await auditRun(context, 'payout_run_created', run);
  await publishPayoutChange(
    context,
    payees.map((payee) => payee.id),
  );
  return id;
}
