import type { Pool } from '@parvis/core/api/pools';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { poolActions, type PoolStatus, validatePoolAction } from '@parvis/core/rules/pools';
import { type Nullable, type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { countBounded } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';

export type PoolRow = Selectable<Tables['pools']> & {
  status: PoolStatus;
  ownerName: string;
  ownerPhotoId: string | null;
  recipientName: string | null;
  toConfirmCount: number;
};

type PoolQuery = SelectQueryBuilder<
  Tables & { recipient: Nullable<Tables['users']> },
  'pools' | 'users' | 'recipient',
  PoolRow
>;

const toConfirmCount = countBounded(
  sql`(select from contributions where pool_id = pools.id and status = 'pending' and method = 'direct')`,
);

function buildStatusExpression(context: Context): RawBuilder<PoolStatus> {
  return sql`case when closed_on is null and deadline >= ${getCompanyToday(context)} then 'open' else 'closed' end`;
}

/** Every read of a pool starts here, so a hidden pool does not exist for its recipient. */
function selectVisiblePools(context: Context, userId: string): PoolQuery {
  return context.db
    .selectFrom('pools')
    .innerJoin('users', 'users.id', 'pools.ownerId')
    .leftJoin('users as recipient', 'recipient.id', 'pools.recipientId')
    .selectAll('pools')
    .select([
      'users.name as ownerName',
      'users.photoId as ownerPhotoId',
      'recipient.name as recipientName',
      buildStatusExpression(context).as('status'),
      sql<number>`case when owner_id = ${userId} then ${toConfirmCount} else 0 end`.as('toConfirmCount'),
    ])
    .where(sql<boolean>`not (pools.hidden and pools.recipient_id = ${userId})`);
}

function toPool({ actor, company }: UserContext, row: PoolRow): Pool {
  return {
    ...row,
    currency: company.currency,
    owner: toPerson(row.ownerId, row.ownerName, row.ownerPhotoId),
    actions: poolActions.filter((action) => !validatePoolAction(action, row, actor.id)),
  };
}

export function getPoolRow(context: Context, id: string, userId: string): Promise<PoolRow> {
  return selectVisiblePools(context, userId)
    .where('pools.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Every change to a pool or to its contributions holds this lock. */
export async function lockPool(context: Context, id: string, userId: string): Promise<PoolRow> {
  await context.db.selectFrom('pools').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return getPoolRow(context, id, userId);
}

export async function getPool(context: UserContext, id: string): Promise<Pool> {
  return toPool(context, await getPoolRow(context, id, context.actor.id));
}

export async function listPools(
  context: UserContext,
  { status, ...pageQuery }: PageQuery & { status: PoolStatus },
): Promise<Page<Pool>> {
  const isOpen = status === 'open';
  const query = selectVisiblePools(context, context.actor.id)
    .where(buildStatusExpression(context), '=', status)
    // Follows from the status, and bounds the index scan.
    .where('pools.endDate', isOpen ? '>=' : '<=', getCompanyToday(context));
  const page = await fetchPage(query, pageQuery, {
    columns: ['pools.endDate', 'pools.id'],
    direction: isOpen ? 'asc' : 'desc',
  });
  return mapPage(page, (row) => toPool(context, row));
}
