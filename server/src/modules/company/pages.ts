import { randomUUID } from 'node:crypto';
import type {
  CompanyPage,
  CompanyPageChanges,
  CompanyPageSummary,
  NewCompanyPage,
} from '@parvis/core/api/company';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import { foldText } from '@parvis/core/rules/text';
import type { Context, UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { fetchPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import { publishCompanyChange } from './changes';

const summaryColumns = ['id', 'companyId', 'kind', 'title', 'updatedAt'] as const;

export function listCompanyPages({ db }: Context, pageQuery: PageQuery): Promise<Page<CompanyPageSummary>> {
  return fetchPage(db.selectFrom('companyPages').select(summaryColumns), pageQuery, {
    columns: ['foldedTitle', 'id'],
    direction: 'asc',
  });
}

export function getCompanyPage({ db }: Context, id: string): Promise<CompanyPage> {
  return db
    .selectFrom('companyPages')
    .select([...summaryColumns, 'body'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function createCompanyPage(
  context: UserContext,
  { id = randomUUID(), ...fields }: NewCompanyPage,
): Promise<CompanyPage> {
  const { db, actor, now } = context;
  if (await isRepeatedCreate(context, 'companyPages', 'createdBy', id)) return getCompanyPage(context, id);
  await db
    .insertInto('companyPages')
    .values({ ...fields, id, foldedTitle: foldText(fields.title), createdBy: actor.id, updatedAt: now })
    .execute();
  await publishCompanyChange(context);
  return getCompanyPage(context, id);
}

export async function updateCompanyPage(
  context: Context,
  id: string,
  changes: CompanyPageChanges,
): Promise<CompanyPage> {
  const foldedTitle = changes.title && foldText(changes.title);
  await context.db
    .updateTable('companyPages')
    .set({ ...changes, foldedTitle, updatedAt: context.now })
    .where('id', '=', id)
    .execute();
  await publishCompanyChange(context);
  return getCompanyPage(context, id);
}

export async function deleteCompanyPage(context: Context, id: string): Promise<void> {
  await context.db
    .deleteFrom('companyPages')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
  await publishCompanyChange(context);
}
