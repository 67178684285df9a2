import { randomUUID } from 'node:crypto';
import type { NewPool, Pool, PoolChanges } from '@parvis/core/api/pools';
import {
  type PoolAction,
  validatePaymentInstructions,
  validatePoolAction,
  validatePoolDeadline,
  validatePoolRecipient,
} from '@parvis/core/rules/pools';
import { type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { assertValid } from '../../platform/errors';
import { getUserRow } from '../people/directory';
import { notifyAboutPool, publishPoolChange } from './events';
import { getPool, lockPool, type PoolRow } from './poolQueries';

function assertValidFields(
  context: Context,
  { deadline, paymentInstructions }: Pick<PoolRow, 'deadline' | 'paymentInstructions'>,
): void {
  const hasProvider = context.services.providers.paymentProvider !== undefined;
  assertValid(validatePoolDeadline(deadline, getCompanyToday(context)), { field: 'deadline' });
  assertValid(validatePaymentInstructions(paymentInstructions, hasProvider), {
    field: 'paymentInstructions',
  });
}

export async function beginPoolAction(
  context: Context,
  action: PoolAction,
  id: string,
  userId: string,
): Promise<PoolRow> {
  const pool = await lockPool(context, id, userId);
  assertValid(validatePoolAction(action, pool, userId));
  return pool;
}

export async function createPool(
  context: UserContext,
  { id = randomUUID(), ...fields }: NewPool,
): Promise<Pool> {
  if (await isRepeatedCreate(context, 'pools', 'ownerId', id)) return getPool(context, id);

  const pool = {
    recipientId: null,
    hidden: false,
    paymentInstructions: '',
    ...fields,
    id,
    ownerId: context.actor.id,
  };
  assertValidFields(context, pool);
  assertValid(validatePoolRecipient(pool), { field: 'recipientId' });
  if (pool.recipientId) await getUserRow(context, pool.recipientId);

  await context.db.insertInto('pools').values(pool).execute();
  publishPoolChange(context, pool);
  return getPool(context, id);
}

export async function updatePool(context: UserContext, id: string, changes: PoolChanges): Promise<Pool> {
  const pool = { ...(await beginPoolAction(context, 'edit', id, context.actor.id)), ...changes };
  assertValidFields(context, pool);
  const { title, description, goalCents, deadline, paymentInstructions } = pool;
  await context.db
    .updateTable('pools')
    .set({ title, description, goalCents, deadline, paymentInstructions })
    .where('id', '=', id)
    .execute();
  publishPoolChange(context, pool);
  return getPool(context, id);
}

export async function closePool(context: Context, id: string, userId: string): Promise<void> {
  const pool = await beginPoolAction(context, 'close', id, userId);
  await context.db
    .updateTable('pools')
    .set({ closedOn: getCompanyToday(context) })
    .where('id', '=', id)
    .execute();
  publishPoolChange(context, pool);
}

export async function revealPool(context: UserContext, id: string): Promise<Pool> {
  const pool = await beginPoolAction(context, 'reveal', id, context.actor.id);
  await context.db.updateTable('pools').set({ hidden: false }).where('id', '=', id).execute();
  if (pool.recipientId)
    await notifyAboutPool(context, pool, pool.recipientId, 'pool_revealed', context.actor.name);
  publishPoolChange(context, { ...pool, hidden: false });
  return getPool(context, id);
}
