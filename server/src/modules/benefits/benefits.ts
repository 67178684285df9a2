import type { Benefit, BenefitChanges, BenefitFilter } from '@parvis/core/api/benefits';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { validateBenefitBalance } from '@parvis/core/rules/benefits';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { assertValid, createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import type { Tables } from '../../schema/tables';
import { listFieldChanges, recordAuditEntries } from '../audit/entries';
import { listHrUserIds, toPerson } from '../people/directory';
import { getUserSearchCondition } from '../people/search';

type BenefitRow = Selectable<Tables['benefits']> & { ownerName: string; ownerPhotoId: string | null };

function selectBenefits({ db }: Context): SelectQueryBuilder<Tables, 'benefits' | 'users', BenefitRow> {
  return db
    .selectFrom('benefits')
    .innerJoin('users', 'users.id', 'benefits.userId')
    .selectAll('benefits')
    .select(['users.name as ownerName', 'users.photoId as ownerPhotoId']);
}

function toBenefit({ company }: Context, row: BenefitRow): Benefit {
  const { id, userId, grantId, kind, title, valueCents, balanceCents, validUntil, details, updatedAt } = row;
  const owner = toPerson(userId, row.ownerName, row.ownerPhotoId);
  return {
    id,
    userId,
    owner,
    grantId,
    kind,
    title,
    currency: company.currency,
    valueCents,
    balanceCents,
    validUntil,
    details,
    updatedAt,
  };
}

export async function publishBenefitChange(context: Context, holderIds: string[]): Promise<void> {
  publishChange(context, [...holderIds, ...(await listHrUserIds(context))], ['benefits']);
}

export async function listBenefits(
  context: Context,
  { q = '', kind, userId, grantId, ...pageQuery }: PageQuery & BenefitFilter,
): Promise<Page<Benefit>> {
  let query = selectBenefits(context);
  // A name matches few people, so finding them first is cheaper than scanning the benefits in order.
  if (q)
    query = query.where(
      sql<boolean>`benefits.user_id = any(array(select id from users where ${await getUserSearchCondition(context, q)}))`,
    );
  if (kind) query = query.where('kind', '=', kind);
  if (userId) query = query.where('userId', '=', userId);
  if (grantId) query = query.where('grantId', '=', grantId);
  const page = await fetchPage(query, pageQuery, { columns: ['benefits.sequence'], direction: 'desc' });
  return mapPage(page, (row) => toBenefit(context, row));
}

/** `id` may also be a grant's id, because all its recipients get the same notification. */
export async function getBenefit(context: UserContext, id: string): Promise<Benefit> {
  const { actor } = context;
  const row = await selectBenefits(context)
    .where((eb) => eb.or([eb('benefits.id', '=', id), eb.and({ grantId: id, userId: actor.id })]))
    .executeTakeFirstOrThrow(createNotFoundError);
  if (row.userId !== actor.id && actor.role !== 'hr') throw createNotFoundError();
  return toBenefit(context, row);
}

export async function updateBenefit(
  context: UserContext,
  id: string,
  changes: BenefitChanges,
): Promise<Benefit> {
  const { db, now } = context;
  const current = await db
    .selectFrom('benefits')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  const { userId, kind, title, balanceCents } = { ...current, ...changes };
  assertValid(validateBenefitBalance(kind, balanceCents), { field: 'balanceCents' });

  const fieldChanges = listFieldChanges(current, changes);
  if (fieldChanges.length > 0) {
    await db
      .updateTable('benefits')
      .set({ ...changes, updatedAt: now })
      .where('id', '=', id)
      .execute();
    await recordAuditEntries(
      context,
      fieldChanges.map((change) => ({ action: 'benefit_changed', userId, details: { title, ...change } })),
    );
    await publishBenefitChange(context, [userId]);
  }
  return getBenefit(context, id);
}

export async function withdrawBenefit(context: UserContext, id: string): Promise<void> {
  const { userId, ...details } = await context.db
    .deleteFrom('benefits')
    .where('id', '=', id)
    .returning(['userId', 'title', 'valueCents', 'balanceCents'])
    .executeTakeFirstOrThrow(createNotFoundError);
  await recordAuditEntries(context, [{ action: 'benefit_withdrawn', userId, details }]);
  await publishBenefitChange(context, [userId]);
}
