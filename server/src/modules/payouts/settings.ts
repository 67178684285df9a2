import type { PayoutSettings } from '@parvis/core/api/payouts';
import { type AccountNumbers, defaultAccountNumbers } from '@parvis/core/rules/journal';
import type { Context, UserContext } from '../../platform/context';
import { listFieldChanges, recordAuditEntries } from '../audit/entries';
import { publishPayoutChange } from './changes';

export async function findCompanyIban({ db }: Context): Promise<string | null> {
  return (await db.selectFrom('companies').select('iban').executeTakeFirstOrThrow()).iban;
}

export async function getAccountNumbers({ db }: Context): Promise<AccountNumbers> {
  const rows = await db.selectFrom('journalAccounts').select(['account', 'number']).execute();
  return {
    ...defaultAccountNumbers,
    ...Object.fromEntries(rows.map(({ account, number }) => [account, number])),
  };
}

export async function getPayoutSettings(context: Context): Promise<PayoutSettings> {
  return { iban: await findCompanyIban(context), accounts: await getAccountNumbers(context) };
}

export async function updateAccountNumbers(
  context: UserContext,
  accounts: Partial<AccountNumbers>,
): Promise<void> {
  const changes = listFieldChanges(await getAccountNumbers(context), accounts);
  if (changes.length === 0) return;
  await context.db
    .insertInto('journalAccounts')
    .values(changes.map(({ field, to }) => ({ account: field, number: String(to) })))
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'account']).doUpdateSet((eb) => ({ number: eb.ref('excluded.number') })),
    )
    .execute();
  await recordAuditEntries(
    context,
    changes.map(({ field, from, to }) => ({
      action: 'settings_changed',
      details: { field: 'journalAccount', account: field, from, to },
    })),
  );
  await publishPayoutChange(context);
}
