import type {
  FlagCount,
  Payee,
  PayoutRun,
  PayoutRunListQuery,
  PayoutRunSummary,
} from '@parvis/core/api/payouts';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import {
  listPayoutRunActions,
  type PayeeFlag,
  payeeFlags,
  type PayoutRunAction,
} from '@parvis/core/rules/payouts';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { acquireLock } from '../../platform/database/locks';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { ApiError, createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';

export type RunRow = Selectable<Tables['payoutRuns']>;

/** Serializes the creation, confirmation and cancellation of a company's runs. */
export function lockPayouts(context: Context): Promise<void> {
  return acquireLock(context, 'payouts');
}

/** Locks the run and checks that its status allows `action`. */
export async function lockRun({ db }: Context, id: string, action: PayoutRunAction): Promise<RunRow> {
  const run = await db
    .selectFrom('payoutRuns')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  if (!listPayoutRunActions(run.status).includes(action))
    throw new ApiError(run.status === 'cancelled' ? 'payout_run_cancelled' : 'payout_run_confirmed');
  return run;
}

/** An open run counts as having closed its month, until it is cancelled. */
export async function findLastClosedMonth({ db }: Context): Promise<string | null> {
  const { payMonth } = await db
    .selectFrom('payoutRuns')
    .select((eb) => eb.fn.max('payMonth').as('payMonth'))
    .where('status', '<>', sql.lit('cancelled'))
    .executeTakeFirstOrThrow();
  return payMonth;
}

function toRunSummary({ company }: Context, row: RunRow): PayoutRunSummary {
  return { ...row, currency: company.currency, actions: listPayoutRunActions(row.status) };
}

export async function listRuns(
  context: Context,
  { status, ...pageQuery }: PayoutRunListQuery,
): Promise<Page<PayoutRunSummary>> {
  let query = context.db.selectFrom('payoutRuns').selectAll();
  if (status) query = query.where('status', '=', status);
  return mapPage(await fetchPage(query, pageQuery, { columns: ['number'], direction: 'desc' }), (row) =>
    toRunSummary(context, row),
  );
}

/** In a query on `payout_payees`: what has happened to the payee since the run was created, while it is open. */
function getLateFlags({ status }: Pick<RunRow, 'status'>): RawBuilder<PayeeFlag[]> {
  if (status !== 'open') return sql`'{}'::text[]`;
  return sql`array_remove(array[
    (select 'bank_details_outdated' from bank_details
      where user_id = payout_payees.user_id and version <> bank_details_version and transfer_cents > 0),
    (select 'left_company' from users
      where id = payout_payees.user_id and not active and 'left_company' <> all(flags))], null)`;
}

async function countFlags({ db }: Context, run: RunRow): Promise<FlagCount[]> {
  const { rows } = await sql<FlagCount>`
    select flag, count(*) as payee_count from payout_payees, unnest(${getLateFlags(run)} || flags) as flag
    where run_id = ${run.id} group by flag order by array_position(${payeeFlags}::text[], flag)`.execute(db);
  return rows;
}

export async function getRun(context: Context, id: string): Promise<PayoutRun> {
  const { createdByName, closedByName, ...run } = await context.db
    .selectFrom('payoutRuns')
    .innerJoin('users as creator', 'creator.id', 'payoutRuns.createdBy')
    .leftJoin('users as closer', 'closer.id', 'payoutRuns.closedBy')
    .selectAll('payoutRuns')
    .select(['creator.name as createdByName', 'closer.name as closedByName'])
    .where('payoutRuns.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...toRunSummary(context, run),
    createdByName,
    closedByName,
    flagCounts: await countFlags(context, run),
  };
}

export async function listRunPayees(
  { db }: Context,
  runId: string,
  pageQuery: PageQuery,
): Promise<Page<Payee>> {
  const run = await db
    .selectFrom('payoutRuns')
    .select('status')
    .where('id', '=', runId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const lateFlags = getLateFlags(run);
  const payees = db
    .selectFrom('payoutPayees')
    .innerJoin('users', 'users.id', 'payoutPayees.userId')
    .selectAll('payoutPayees')
    .select([
      'name',
      'photoId',
      lateFlags.as('lateFlags'),
      sql`cardinality(${lateFlags}) = 0`.as('isUnchanged'),
    ])
    .where('runId', '=', runId);
  const page = await fetchPage(db.selectFrom(payees.as('payees')).selectAll(), pageQuery, {
    columns: ['isUnchanged', 'sequence'],
    direction: 'asc',
  });
  return mapPage(page, (row) => ({
    ...row,
    ...toPerson(row.userId, row.name, row.photoId),
    flags: [...row.lateFlags, ...row.flags],
  }));
}
