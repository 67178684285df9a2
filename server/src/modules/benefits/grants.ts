import { randomUUID } from 'node:crypto';
import type { AudienceSizes, BenefitGrant, NewBenefitGrant } from '@parvis/core/api/benefits';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { validateBenefitBalance, validateGrantValidity } from '@parvis/core/rules/benefits';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Context, getCompanyToday, type UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { fetchPage } from '../../platform/database/pagination';
import { ApiError, assertValid, createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { recordAuditEntries } from '../audit/entries';
import { notifyCompany } from '../notifications/broadcasts';
import { dismissNotifications, notifyUsers } from '../notifications/delivery';
import { getUserRow } from '../people/directory';
import { publishBenefitChange } from './benefits';

function selectGrants({ db }: Context): SelectQueryBuilder<Tables, 'benefitGrants', BenefitGrant> {
  const audienceName = sql<
    string | null
  >`coalesce(department, (select name from users where users.id = user_id))`;
  return db
    .selectFrom('benefitGrants')
    .select(['id', 'kind', 'title', 'audience', 'recipientCount', 'createdAt', 'withdrawnAt'])
    .select(audienceName.as('audienceName'));
}

function getGrant(context: Context, id: string): Promise<BenefitGrant> {
  return selectGrants(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

export function listGrants(context: Context, pageQuery: PageQuery): Promise<Page<BenefitGrant>> {
  return fetchPage(selectGrants(context), pageQuery, { columns: ['sequence'], direction: 'desc' });
}

export async function getAudienceSizes({ db }: Context): Promise<AudienceSizes> {
  const departments = await db
    .selectFrom('users')
    .select((eb) => ['department as name', eb.fn.countAll<number>().as('staffCount')])
    .where('active', 'is', true)
    .groupBy('department')
    .orderBy('department')
    .execute();
  return {
    staffCount: departments.reduce((total, { staffCount }) => total + staffCount, 0),
    departments: departments.filter(({ name }) => name !== ''),
  };
}

async function listRecipientIds(context: Context, grant: NewBenefitGrant): Promise<string[]> {
  if (grant.audience === 'person') {
    const { id, active } = await getUserRow(context, grant.userId);
    return active ? [id] : [];
  }
  let query = context.db.selectFrom('users').select('id').where('active', 'is', true);
  if (grant.audience === 'department') query = query.where('department', '=', grant.department);
  // Lists read the newest row first, so this insertion order shows a grant's holders by name.
  const users = await query.orderBy('searchText', 'desc').execute();
  return users.map(({ id }) => id);
}

export async function createGrant(context: UserContext, grant: NewBenefitGrant): Promise<BenefitGrant> {
  const { db, actor, now } = context;
  const {
    id = randomUUID(),
    audience,
    kind,
    title,
    valueCents = null,
    balanceCents = null,
    validUntil = null,
    details = '',
  } = grant;
  if (await isRepeatedCreate(context, 'benefitGrants', 'createdBy', id)) return getGrant(context, id);
  assertValid(validateBenefitBalance(kind, balanceCents), { field: 'balanceCents' });
  assertValid(validateGrantValidity(validUntil, getCompanyToday(context)), { field: 'validUntil' });
  const recipientIds = await listRecipientIds(context, grant);
  const recipientCount = recipientIds.length;
  if (recipientCount === 0) throw new ApiError('benefit_no_recipient', {}, { field: 'audience' });

  const userId = grant.audience === 'person' ? grant.userId : undefined;
  const department = grant.audience === 'department' ? grant.department : undefined;
  await db
    .insertInto('benefitGrants')
    .values({
      id,
      kind,
      title,
      audience,
      userId,
      department,
      recipientCount,
      createdBy: actor.id,
      createdAt: now,
    })
    .execute();
  await sql`
    insert into benefits (user_id, grant_id, kind, title, value_cents, balance_cents, valid_until, details, updated_at)
    select user_id, ${id}, ${kind}, ${title}, ${valueCents}, ${balanceCents}, ${validUntil}, ${details}, ${now}
    from unnest(${recipientIds}::uuid[]) as user_id`.execute(db);
  await recordAuditEntries(context, [
    { action: 'benefit_granted', userId, details: { title, recipientCount, valueCents, balanceCents } },
  ]);

  const notification = {
    kind: 'benefit_granted',
    params: { title },
    targetType: 'benefit',
    targetId: id,
  } as const;
  if (audience === 'company') await notifyCompany(context, notification, actor.id);
  else await notifyUsers(context, recipientIds, notification);
  await publishBenefitChange(context, recipientIds);
  return getGrant(context, id);
}

/** Deletes the grant's benefits and keeps the grant as history. A repeated call changes nothing. */
export async function withdrawGrant(context: UserContext, id: string): Promise<BenefitGrant> {
  const { db, now } = context;
  const grant = await db
    .updateTable('benefitGrants')
    .set({ withdrawnAt: now })
    .where('id', '=', id)
    .where('withdrawnAt', 'is', null)
    .returning(['title', 'userId'])
    .executeTakeFirst();
  if (!grant) return getGrant(context, id);

  const benefits = await db.deleteFrom('benefits').where('grantId', '=', id).returning('userId').execute();
  const details = { title: grant.title, recipientCount: benefits.length };
  await recordAuditEntries(context, [
    { action: 'benefit_withdrawn', userId: grant.userId ?? undefined, details },
  ]);
  await dismissNotifications(context, id, ['benefit_granted']);
  await publishBenefitChange(
    context,
    benefits.map(({ userId }) => userId),
  );
  return getGrant(context, id);
}
