import { randomUUID } from 'node:crypto';
import type { Contribution, NewContribution } from '@parvis/core/api/pools';
import {
  type ContributionAction,
  validateContributionAction,
  validateContributionAmount,
} from '@parvis/core/rules/pools';
import type { UserContext, UserScope } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { dismissNotifications } from '../notifications/delivery';
import { getRetryTime, requestCharge, toCharge } from './charges';
import { type ContributionRow, getContributionRow, toContribution } from './contributionQueries';
import { notifyAboutPool } from './events';
import { getPoolRow, lockPool } from './poolQueries';
import { beginPoolAction } from './pools';
import { settleContribution } from './settlement';

async function insertContribution(
  context: UserContext,
  poolId: string,
  { id = randomUUID(), ...fields }: NewContribution,
): Promise<ContributionRow> {
  const { actor, company, db, now, services } = context;
  if (await isRepeatedCreate(context, 'contributions', 'userId', id))
    return getContributionRow(context, id, actor.id);

  const pool = await beginPoolAction(context, 'contribute', poolId, actor.id);
  assertValid(validateContributionAmount(fields.amountCents, company), { field: 'amountCents' });
  const method = services.providers.paymentProvider ? 'provider' : 'direct';
  const retryAt = method === 'provider' ? getRetryTime(now) : null;
  await db
    .insertInto('contributions')
    .values({ ...fields, id, poolId, userId: actor.id, method, retryAt, createdAt: now })
    .execute();

  if (method === 'direct' && pool.ownerId !== actor.id)
    await notifyAboutPool(context, pool, pool.ownerId, 'pool_contribution_to_confirm', actor.name);
  publishChange(context, [actor.id, pool.ownerId], ['pools']);
  return getContributionRow(context, id, actor.id);
}

/** Commits the contribution as pending before calling the provider, so no charge lacks its record. */
export async function createContribution(
  { services, transact }: UserScope,
  poolId: string,
  input: NewContribution,
): Promise<Contribution> {
  const { row, company } = await transact(async (context) => ({
    row: await insertContribution(context, poolId, input),
    company: context.company,
  }));
  const needsCharge = row.method === 'provider' && row.status === 'pending';
  const result = needsCharge ? await requestCharge(services, toCharge(company, row)) : null;
  if (!result) return toContribution(row, row.userId);

  const settledRow = await transact((context) => settleContribution(context, row, result, row.userId));
  return toContribution(settledRow, row.userId);
}

export async function decideContribution(
  context: UserContext,
  id: string,
  action: ContributionAction,
): Promise<Contribution> {
  const userId = context.actor.id;
  const { poolId, ownerId } = await getContributionRow(context, id, userId);
  await lockPool(context, poolId, userId);
  const row = await getContributionRow(context, id, userId);
  assertValid(validateContributionAction(action, row, userId));

  const status = action === 'confirm' ? 'paid' : 'failed';
  const settledRow = await settleContribution(context, row, { status, paymentRef: null }, userId);
  const { toConfirmCount } = await getPoolRow(context, poolId, ownerId);
  if (toConfirmCount === 0) await dismissNotifications(context, poolId, ['pool_contribution_to_confirm']);
  return toContribution(settledRow, userId);
}
