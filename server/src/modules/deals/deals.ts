import { randomUUID } from 'node:crypto';
import type { Deal, DealChanges, NewDeal } from '@parvis/core/api/deals';
import type { NotificationKind } from '@parvis/core/messages/notifications';
import {
  type DealAction,
  listDealActions,
  reportsToHideDeal,
  validateDealExpiry,
} from '@parvis/core/rules/deals';
import { foldText } from '@parvis/core/rules/text';
import { getCompanyToday, type UserContext } from '../../platform/context';
import { acquireLock, isRepeatedCreate } from '../../platform/database/locks';
import { ApiError, assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { recordAuditEntries } from '../audit/entries';
import { assertAttachable } from '../files/uploads';
import { dismissNotifications, notifyUsers } from '../notifications/delivery';
import { listHrUserIds } from '../people/directory';
import { type DealRow, getDeal, getDealRow, toDeal } from './dealQueries';

function buildDealSearchText({ title, description }: Pick<DealRow, 'title' | 'description'>): string {
  return foldText(`${title} ${description}`);
}

async function assertFieldsValid(context: UserContext, { expiresAt, photoId }: DealChanges): Promise<void> {
  if (expiresAt) assertValid(validateDealExpiry(expiresAt, getCompanyToday(context)), { field: 'expiresAt' });
  if (photoId) await assertAttachable(context, photoId, ['image']);
}

async function lockDeal(context: UserContext, id: string): Promise<DealRow> {
  await acquireLock(context, id);
  return getDealRow(context, id);
}

function assertDealAction({ actor }: UserContext, deal: DealRow, action: DealAction): void {
  if (!listDealActions(deal, actor).includes(action)) throw new ApiError('forbidden');
}

function notifyAbout(
  context: UserContext,
  deal: DealRow,
  userIds: string[],
  kind: NotificationKind,
): Promise<void> {
  return notifyUsers(context, userIds, {
    kind,
    params: { title: deal.title },
    targetType: 'deal',
    targetId: deal.id,
  });
}

async function publishModerationChange(context: UserContext, deal: DealRow): Promise<void> {
  publishChange(context, [deal.authorId, ...(await listHrUserIds(context))], ['deals', 'moderation']);
}

function auditModeration(
  context: UserContext,
  deal: DealRow,
  action: 'content_removed' | 'content_restored',
): Promise<void> {
  return recordAuditEntries(context, [
    { action, userId: deal.authorId, details: { targetType: 'deal', targetId: deal.id } },
  ]);
}

export async function createDeal(
  context: UserContext,
  { id = randomUUID(), ...fields }: NewDeal,
): Promise<Deal> {
  const { db, actor, now } = context;
  if (await isRepeatedCreate(context, 'deals', 'authorId', id)) return getDeal(context, id);
  await assertFieldsValid(context, fields);
  await db
    .insertInto('deals')
    .values({ ...fields, id, authorId: actor.id, searchText: buildDealSearchText(fields), createdAt: now })
    .execute();
  publishChange(context, [actor.id], ['deals']);
  return getDeal(context, id);
}

export async function updateDeal(context: UserContext, id: string, changes: DealChanges): Promise<Deal> {
  const deal = await lockDeal(context, id);
  assertDealAction(context, deal, 'edit');
  await assertFieldsValid(context, changes);
  await context.db
    .updateTable('deals')
    .set({ ...changes, searchText: buildDealSearchText({ ...deal, ...changes }) })
    .where('id', '=', id)
    .execute();
  await publishModerationChange(context, deal);
  return getDeal(context, id);
}

export async function deleteDeal(context: UserContext, id: string): Promise<void> {
  const deal = await lockDeal(context, id);
  assertDealAction(context, deal, 'delete');
  await context.db.deleteFrom('deals').where('id', '=', id).execute();
  await dismissNotifications(context, id, ['deal_to_moderate']);
  await publishModerationChange(context, deal);
  if (deal.authorId === context.actor.id) return;
  await auditModeration(context, deal, 'content_removed');
  await notifyAbout(context, deal, [deal.authorId], 'deal_removed');
}

export async function reportDeal(context: UserContext, id: string): Promise<Deal> {
  const deal = await lockDeal(context, id);
  const today = getCompanyToday(context);
  if (deal.reportedByMe) return toDeal(context, deal, today);
  assertDealAction(context, deal, 'report');

  const changes = { reports: deal.reports + 1, reportedAt: deal.reportedAt ?? context.now.toISOString() };
  await context.db.insertInto('dealReports').values({ dealId: id, userId: context.actor.id }).execute();
  await context.db.updateTable('deals').set(changes).where('id', '=', id).execute();
  if (changes.reports === reportsToHideDeal) {
    await notifyAbout(context, deal, [deal.authorId], 'deal_hidden');
    await notifyAbout(context, deal, await listHrUserIds(context), 'deal_to_moderate');
  }
  await publishModerationChange(context, deal);
  // Not read again, because the deal may now be hidden from the actor.
  return toDeal(context, { ...deal, ...changes, reportedByMe: true }, today);
}

export async function restoreDeal(context: UserContext, id: string): Promise<Deal> {
  const deal = await lockDeal(context, id);
  if (deal.reports === 0) return getDeal(context, id);
  await context.db.updateTable('deals').set({ reports: 0, reportedAt: null }).where('id', '=', id).execute();
  await dismissNotifications(context, id, ['deal_to_moderate']);
  await auditModeration(context, deal, 'content_restored');
  if (deal.reports >= reportsToHideDeal) await notifyAbout(context, deal, [deal.authorId], 'deal_restored');
  await publishModerationChange(context, deal);
  return getDeal(context, id);
}
