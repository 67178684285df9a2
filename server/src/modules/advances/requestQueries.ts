import type {
  AdvanceQueueQuery,
  AdvanceRequest,
  AdvanceRequestSummary,
  Instalment,
} from '@parvis/core/api/advances';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { listInstalmentActions } from '@parvis/core/rules/advances';
import { type Selectable, sql } from 'kysely';
import type { Actor, Context, UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { ApiError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { getQueueCondition, getQueueOrder, lastChangedFirst } from '../approvals/queues';
import {
  type ApprovalQuery,
  type ApprovalRow,
  assertApprovalVisible,
  historyColumn,
  selectApprovals,
  toApproval,
} from '../approvals/records';

type AdvanceRow = ApprovalRow & Selectable<Tables['advanceRequests']> & { outstandingCents: number };

const outstandingCents = sql<number>`(
  select coalesce(sum(instalments.amount_cents), 0)::bigint from instalments
  where request_id = approvals.id and recovered_at is null)`;

function selectAdvances(context: Context): ApprovalQuery<'advanceRequests', AdvanceRow> {
  // With a plain join the planner expects one row, and sorts the whole queue instead of stopping at a page.
  const request = sql<
    Tables['advanceRequests']
  >`(select * from advance_requests where id = approvals.id limit 1)`;
  return selectApprovals(context, 'advance_request')
    .crossJoinLateral(request.as('advanceRequests'))
    .select(['type', 'amountCents', 'reason', 'months', outstandingCents.as('outstandingCents')]);
}

/** A manager sees what was submitted to them, but not how it is being repaid. */
function hasVisibleSchedule(actor: Actor, row: AdvanceRow): boolean {
  return row.status === 'paid' && (actor.id === row.userId || actor.role === 'hr');
}

function toAdvanceSummary({ actor, company }: UserContext, row: AdvanceRow): AdvanceRequestSummary {
  const { type, amountCents, reason, months } = row;
  return {
    type,
    amountCents,
    currency: company.currency,
    reason,
    months,
    outstandingCents: hasVisibleSchedule(actor, row) ? row.outstandingCents : null,
    ...toApproval(actor, row),
  };
}

async function listInstalments({ db, actor }: UserContext, request: AdvanceRow): Promise<Instalment[]> {
  const instalments = await db
    .selectFrom('instalments')
    .select(['id', 'amountCents', 'dueMonth', 'originalDueMonth', 'recoveredAt', 'payoutRunId'])
    .where('requestId', '=', request.id)
    .orderBy('dueMonth')
    .execute();
  return instalments.map((instalment) => ({
    ...instalment,
    actions: listInstalmentActions({ ...request, ...instalment }, actor),
  }));
}

export async function getAdvance(context: UserContext, id: string): Promise<AdvanceRequest> {
  const row = await selectAdvances(context)
    .select(historyColumn)
    .where('approvals.id', '=', id)
    .executeTakeFirst();
  assertApprovalVisible(context.actor, row);
  return {
    ...toAdvanceSummary(context, row),
    instalments: hasVisibleSchedule(context.actor, row) ? await listInstalments(context, row) : [],
    history: row.history,
  };
}

export async function listUserAdvances(
  context: UserContext,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<AdvanceRequestSummary>> {
  const query = selectAdvances(context).where('approvals.userId', '=', userId);
  return mapPage(await fetchPage(query, pageQuery, lastChangedFirst), (row) =>
    toAdvanceSummary(context, row),
  );
}

export async function listQueuedAdvances(
  context: UserContext,
  { queue, outstanding, ...pageQuery }: AdvanceQueueQuery,
): Promise<Page<AdvanceRequestSummary>> {
  let query = selectAdvances(context).where(getQueueCondition(context.actor, queue));
  if (outstanding) {
    if (context.actor.role !== 'hr') throw new ApiError('forbidden');
    query = query.where(sql<boolean>`approvals.status = 'paid'`).where(outstandingCents, '>', 0);
  }
  return mapPage(await fetchPage(query, pageQuery, getQueueOrder(queue)), (row) =>
    toAdvanceSummary(context, row),
  );
}
