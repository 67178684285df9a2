import type { Contribution } from '@parvis/core/api/pools';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { contributionActions, validateContributionAction } from '@parvis/core/rules/pools';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';
import { getPoolRow } from './poolQueries';

export type ContributionRow = Selectable<Tables['contributions']> & {
  ownerId: string;
  userName: string;
  userPhotoId: string | null;
};

/** A paid contribution is public. Any other is visible to its contributor, and to an organiser who must confirm it. */
function selectVisibleContributions(
  { db }: Context,
  userId: string,
): SelectQueryBuilder<Tables, 'contributions' | 'pools' | 'users', ContributionRow> {
  return db
    .selectFrom('contributions')
    .innerJoin('pools', 'pools.id', 'contributions.poolId')
    .innerJoin('users', 'users.id', 'contributions.userId')
    .selectAll('contributions')
    .select(['pools.ownerId', 'users.name as userName', 'users.photoId as userPhotoId'])
    .where(sql<boolean>`(contributions.status = 'paid' or contributions.user_id = ${userId}
      or (contributions.status = 'pending' and contributions.method = 'direct' and pools.owner_id = ${userId}))`);
}

export function toContribution(row: ContributionRow, userId: string): Contribution {
  const canSeeAmount = userId === row.userId || userId === row.ownerId;
  return {
    ...row,
    contributor: toPerson(row.userId, row.userName, row.userPhotoId),
    amountCents: canSeeAmount ? row.amountCents : null,
    paymentRef: canSeeAmount ? row.paymentRef : null,
    actions: contributionActions.filter((action) => !validateContributionAction(action, row, userId)),
  };
}

export function getContributionRow(context: Context, id: string, userId: string): Promise<ContributionRow> {
  return selectVisibleContributions(context, userId)
    .where('contributions.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function listContributions(
  context: UserContext,
  poolId: string,
  pageQuery: PageQuery,
): Promise<Page<Contribution>> {
  const userId = context.actor.id;
  const pool = await getPoolRow(context, poolId, userId);
  const query = selectVisibleContributions(context, userId).where('contributions.poolId', '=', pool.id);
  const page = await fetchPage(query, pageQuery, { columns: ['contributions.sequence'], direction: 'desc' });
  return mapPage(page, (row) => toContribution(row, userId));
}
