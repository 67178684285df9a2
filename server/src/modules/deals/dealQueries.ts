import type { Deal, DealQuery } from '@parvis/core/api/deals';
import type { Page } from '@parvis/core/api/schemas';
import { getDealStatus, listDealActions, reportsToHideDeal } from '@parvis/core/rules/deals';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { getCompanyToday, type UserContext } from '../../platform/context';
import { containsWords } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { getFileUrl } from '../files/downloads';
import { toPerson } from '../people/directory';

export type DealRow = Selectable<Tables['deals']> & {
  authorName: string;
  authorPhotoId: string | null;
  reportedByMe: boolean;
};

function selectDeals({ db, actor }: UserContext): SelectQueryBuilder<Tables, 'deals' | 'users', DealRow> {
  return db
    .selectFrom('deals')
    .innerJoin('users', 'users.id', 'deals.authorId')
    .selectAll('deals')
    .select(['users.name as authorName', 'users.photoId as authorPhotoId'])
    .select(
      sql<boolean>`exists (select from deal_reports where deal_id = deals.id and user_id = ${actor.id})`.as(
        'reportedByMe',
      ),
    );
}

export function toDeal({ actor }: UserContext, row: DealRow, today: string): Deal {
  return {
    ...row,
    author: toPerson(row.authorId, row.authorName, row.authorPhotoId),
    photoUrl: getFileUrl(`/deals/${row.id}/photo`, row.photoId),
    status: getDealStatus(row, today),
    actions: listDealActions(row, actor),
  };
}

/** A hidden deal is visible only to its author and HR. */
export async function getDealRow(context: UserContext, id: string): Promise<DealRow> {
  const { actor } = context;
  const row = await selectDeals(context)
    .where('deals.id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (row.reports >= reportsToHideDeal && row.authorId !== actor.id && actor.role !== 'hr')
    throw createNotFoundError();
  return row;
}

export async function getDeal(context: UserContext, id: string): Promise<Deal> {
  return toDeal(context, await getDealRow(context, id), getCompanyToday(context));
}

export async function listDeals(
  context: UserContext,
  { q, mine, ...pageQuery }: DealQuery,
): Promise<Page<Deal>> {
  const today = getCompanyToday(context);
  let query = mine
    ? selectDeals(context).where('authorId', '=', context.actor.id)
    : selectDeals(context).where('expiresAt', '>=', today).where('reports', '<', sql.lit(reportsToHideDeal));
  if (q) query = query.where(containsWords('deals.searchText', q));
  const page = await fetchPage(query, pageQuery, { columns: ['deals.sequence'], direction: 'desc' });
  return mapPage(page, (row) => toDeal(context, row, today));
}
