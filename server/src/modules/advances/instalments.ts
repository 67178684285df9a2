import {
  getDeferredMonth,
  type InstalmentAction,
  listInstalmentActions,
  planInstalments,
} from '@parvis/core/rules/advances';
import type { NotificationTarget } from '@parvis/core/rules/notifications';
import { type Selectable, sql } from 'kysely';
import { type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { acquireLock } from '../../platform/database/locks';
import { ApiError, createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import type { Tables } from '../../schema/tables';
import { getApprovalRow } from '../approvals/records';
import { recordAuditEntries } from '../audit/entries';
import { notifyUsers } from '../notifications/delivery';
import { listHrUserIds } from '../people/directory';

type InstalmentRow = Selectable<Tables['instalments']> & { userId: string };

type RecoveredInstalment = Pick<InstalmentRow, 'id' | 'requestId' | 'userId' | 'amountCents' | 'dueMonth'>;

function getRequestTarget(requestId: string): NotificationTarget {
  return { targetType: 'advance_request', targetId: requestId };
}

async function publishScheduleChange(context: Context, ownerIds: string[]): Promise<void> {
  publishChange(context, [...ownerIds, ...(await listHrUserIds(context))], ['advances']);
}

export async function createSchedules(context: Context, requestIds: string[]): Promise<void> {
  const today = getCompanyToday(context);
  const requests = await context.db
    .selectFrom('advanceRequests')
    .select(['id', 'type', 'amountCents', 'months'])
    .where(isAnyOf('id', requestIds))
    .execute();
  const instalments = requests.flatMap((request) =>
    planInstalments(request, today).map((instalment) => ({ ...instalment, requestId: request.id })),
  );
  await sql`
    insert into instalments (request_id, amount_cents, due_month, original_due_month)
    select "requestId", "amountCents", "dueMonth", "dueMonth"
    from json_to_recordset(${JSON.stringify(instalments)})
      as instalment("requestId" uuid, "amountCents" bigint, "dueMonth" text)`.execute(context.db);
}

/**
 * Marks the instalments recovered and returns them. Those already recovered are skipped and left out of
 * the result, so none is recorded twice. The caller checks that the actor may do this.
 */
export async function recordInstalmentsRecovered(
  context: UserContext,
  ids: string[],
): Promise<RecoveredInstalment[]> {
  // A fixed lock order prevents a deadlock between overlapping batches.
  const { rows } = await sql<RecoveredInstalment>`
    update instalments set recovered_at = ${context.now}
    where id = any(array(
      select id from instalments where id = any(${ids}) and recovered_at is null order by id for no key update))
    returning id, request_id, amount_cents, due_month,
      (select user_id from approvals where approvals.id = request_id)`.execute(context.db);
  await recordAuditEntries(
    context,
    rows.map(({ requestId, userId, amountCents, dueMonth }) => ({
      action: 'instalment_repaid',
      userId,
      details: { ...getRequestTarget(requestId), amountCents, dueMonth },
    })),
  );
  await publishScheduleChange(
    context,
    rows.map(({ userId }) => userId),
  );
  return rows;
}

/** Locks the instalment and checks that the actor, an HR manager, may take `action`. */
async function lockInstalment(
  context: UserContext,
  id: string,
  action: InstalmentAction,
): Promise<InstalmentRow> {
  const instalment = await context.db
    .selectFrom('instalments')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  if (instalment.payoutRunId) throw new ApiError('payout_item_reserved');
  const { userId, hasOtherHr } = await getApprovalRow(context, 'advance_request', instalment.requestId);
  if (!listInstalmentActions({ ...instalment, userId, hasOtherHr }, context.actor).includes(action))
    throw new ApiError(instalment.recoveredAt ? 'instalment_already_repaid' : 'instalment_own');
  return { ...instalment, userId };
}

/** Returns the id of the instalment's request. */
export async function repayInstalment(context: UserContext, id: string): Promise<string> {
  const { requestId } = await lockInstalment(context, id, 'repay');
  await recordInstalmentsRecovered(context, [id]);
  return requestId;
}

/** Returns the id of the instalment's request. */
export async function deferInstalment(
  context: UserContext,
  id: string,
  expectedDueMonth: string,
): Promise<string> {
  const { db, actor } = context;
  const { requestId, userId, amountCents, dueMonth } = await lockInstalment(context, id, 'defer');
  if (dueMonth !== expectedDueMonth) throw new ApiError('stale_version');

  // Simultaneous deferrals within one schedule would otherwise choose the same month.
  await acquireLock(context, `schedule:${requestId}`);
  const { lastDueMonth } = await db
    .selectFrom('instalments')
    .select((eb) => eb.fn.max('dueMonth').as('lastDueMonth'))
    .where('requestId', '=', requestId)
    .executeTakeFirstOrThrow();
  const deferredMonth = getDeferredMonth(lastDueMonth, getCompanyToday(context));
  await db.updateTable('instalments').set({ dueMonth: deferredMonth }).where('id', '=', id).execute();

  const target = getRequestTarget(requestId);
  const details = { ...target, amountCents, field: 'dueMonth', from: dueMonth, to: deferredMonth };
  await recordAuditEntries(context, [{ action: 'instalment_deferred', userId, details }]);
  await notifyUsers(context, [userId], {
    ...target,
    kind: 'advance_instalment_deferred',
    params: { actorName: actor.name },
  });
  await publishScheduleChange(context, [userId]);
  return requestId;
}
