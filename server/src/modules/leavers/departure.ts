import type { Departure } from '@parvis/core/api/leavers';
import { openStatuses } from '@parvis/core/rules/approvals';
import type { AuditAction } from '@parvis/core/rules/audit';
import { billedStatuses } from '@parvis/core/rules/cards';
import { getPlainDate } from '@parvis/core/rules/dates';
import { type LeaverCardState, listLeaverActions } from '@parvis/core/rules/leavers';
import { limits } from '@parvis/core/rules/limits';
import { type Selectable, sql } from 'kysely';
import { type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { isOneOfLiterals } from '../../platform/database/expressions';
import type { Tables } from '../../schema/tables';
import { getBalances } from '../approvals/balances';
import { getReportTitle } from '../expenses/reportQueries';
import { getUserRow, toPerson } from '../people/directory';
import { listUpcomingRides } from '../rides/offboarding';

const isOpenRequest = isOneOfLiterals('approvals.status', openStatuses);

async function findLastActionTime(
  { db }: Context,
  userId: string,
  action: AuditAction,
): Promise<string | null> {
  const entry = await db
    .selectFrom('auditEntries')
    .select('createdAt')
    .where((eb) => eb.and({ userId, action }))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return entry?.createdAt ?? null;
}

async function listOpenReports({ db, language }: UserContext, userId: string): Promise<Departure['reports']> {
  const rows = await db
    .selectFrom('approvals')
    .innerJoin('expenseReports', 'expenseReports.id', 'approvals.id')
    .select(['approvals.id', 'title', 'firstDate', 'lastDate', 'status', 'reimbursableCents'])
    .where('userId', '=', userId)
    .where(isOpenRequest)
    .orderBy('submittedAt')
    .limit(limits.pageSize)
    .execute();
  return rows.map((row) => ({ ...row, title: getReportTitle(row, language) }));
}

function listOpenAdvances({ db }: Context, userId: string): Promise<Departure['advances']> {
  const outstandingCents = sql<number>`(
    select coalesce(sum(amount_cents), 0)::bigint from instalments
    where request_id = approvals.id and recovered_at is null)`;
  return db
    .selectFrom('approvals')
    .innerJoin('advanceRequests', 'advanceRequests.id', 'approvals.id')
    .select([
      'approvals.id',
      'type',
      'status',
      'amountCents',
      'payoutRunId',
      outstandingCents.as('outstandingCents'),
    ])
    .where('userId', '=', userId)
    .where('subjectType', '=', 'advance_request')
    .where((eb) => eb.or([isOpenRequest, eb(outstandingCents, '>', 0)]))
    .orderBy('submittedAt')
    .limit(limits.pageSize)
    .execute();
}

function getCardState({ services }: Context, card: Selectable<Tables['cards']>): LeaverCardState {
  if (!services.providers.cardIssuer) return 'unmanaged';
  return card.status === 'active' && card.frozenBy ? 'freeze_pending' : card.status;
}

async function findCard(context: Context, userId: string): Promise<Departure['card']> {
  const unreportedCents = sql<number>`(
    select coalesce(sum(billed_cents), 0)::bigint from card_transactions as charge
    where card_id = cards.id and kind = 'purchase' and ${isOneOfLiterals('charge.status', billedStatuses)}
      and not exists (
        select from expense_lines join approvals on approvals.id = report_id
        where card_transaction_id = charge.id and approvals.status not in ('draft', 'rejected')))`;
  const card = await context.db
    .selectFrom('cards')
    .selectAll()
    .select(unreportedCents.as('unreportedCents'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  return card ? { ...card, state: getCardState(context, card) } : null;
}

function countManagerDuties(
  { db }: Context,
  userId: string,
): Promise<Pick<Departure, 'directReportCount' | 'waitingReviewCount'>> {
  const directReportCount = sql<number>`(select count(*) from users where manager_id = ${userId} and active)`;
  const waitingReviewCount = sql<number>`(
    select count(*) from users join approvals on user_id = users.id
    where manager_id = ${userId} and status = 'submitted' and (select active from users where id = ${userId}))`;
  return db
    .selectNoFrom([directReportCount.as('directReportCount'), waitingReviewCount.as('waitingReviewCount')])
    .executeTakeFirstOrThrow();
}

/** Lists the pools that were still running on `date`, except one that is hidden from the actor. */
function listOwnedPools(context: UserContext, userId: string, date: string): Promise<Departure['pools']> {
  const isOpen = sql<boolean>`closed_on is null and deadline >= ${getCompanyToday(context)}`;
  const unconfirmedCount = sql<number>`(
    select count(*) from contributions where pool_id = pools.id and status = 'pending' and method = 'direct')`;
  return context.db
    .selectFrom('pools')
    .select(['id', 'title', 'collectedCents', isOpen.as('isOpen'), unconfirmedCount.as('unconfirmedCount')])
    .where('ownerId', '=', userId)
    .where('endDate', '>=', date)
    .where(sql<boolean>`not (hidden and recipient_id = ${context.actor.id})`)
    .orderBy('endDate')
    .limit(limits.pageSize)
    .execute();
}

function listUpcomingEvents({ db, now }: Context, userId: string): Promise<Departure['events']> {
  return db
    .selectFrom('eventRegistrations')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['events.id', 'title', 'startAt'])
    .where('userId', '=', userId)
    .where('status', '<>', 'cancelled')
    .where('cancelled', 'is', false)
    .where('endAt', '>', now.toISOString())
    .orderBy('startAt')
    .limit(limits.pageSize)
    .execute();
}

export async function getDeparture(context: UserContext, userId: string): Promise<Departure> {
  const { company, now } = context;
  const user = await getUserRow(context, userId);
  const balances = await getBalances(context, userId);
  const leftAt = user.active ? null : await findLastActionTime(context, userId, 'user_deactivated');
  const departureDate = getPlainDate(new Date(leftAt ?? now), company.timeZone);
  return {
    ...balances,
    ...(await countManagerDuties(context, userId)),
    person: toPerson(user.id, user.name, user.photoId),
    active: user.active,
    leftAt,
    erasedAt: await findLastActionTime(context, userId, 'user_erased'),
    currency: company.currency,
    reports: await listOpenReports(context, userId),
    advances: await listOpenAdvances(context, userId),
    card: await findCard(context, userId),
    rides: (await listUpcomingRides(context, userId)).slice(0, limits.pageSize),
    pools: await listOwnedPools(context, userId, departureDate),
    events: await listUpcomingEvents(context, userId),
    actions: listLeaverActions(user, balances),
  };
}
