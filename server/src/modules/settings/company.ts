import type { Company, CompanyChanges } from '@parvis/core/api/settings';
import type { AuditDetails } from '@parvis/core/rules/audit';
import { maskIban } from '@parvis/core/rules/bankDetails';
import { validateContributionRange } from '@parvis/core/rules/settings';
import type { Insertable } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import type { Tables } from '../../schema/tables';
import { listFieldChanges, recordAuditEntries } from '../audit/entries';

export async function createCompanySettings(
  db: Context['db'],
  settings: Insertable<Tables['companies']>,
): Promise<void> {
  await db.insertInto('companies').values(settings).execute();
}

function maskIbanChange(change: AuditDetails): AuditDetails {
  if (change.field !== 'iban') return change;
  const { from, to } = change;
  return { field: 'iban', from: from ? maskIban(String(from)) : null, to: to ? maskIban(String(to)) : null };
}

export async function updateCompany(context: UserContext, changes: CompanyChanges): Promise<Company> {
  const current = await context.db
    .selectFrom('companies')
    .selectAll()
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const company = { ...context.company, ...current, ...changes };
  assertValid(validateContributionRange(company.minContributionCents, company.maxContributionCents), {
    field: 'maxContributionCents',
  });
  const fieldChanges = listFieldChanges(current, changes);
  if (fieldChanges.length > 0) {
    await context.db.updateTable('companies').set(changes).execute();
    await recordAuditEntries(
      context,
      fieldChanges.map((change) => ({ action: 'settings_changed', details: maskIbanChange(change) })),
    );
    publishChange(context, 'company', ['settings']);
  }
  return company;
}
