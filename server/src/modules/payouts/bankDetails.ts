import type { BankDetails, NewBankDetails } from '@parvis/core/api/myMoney';
import { formatMessage } from '@parvis/core/messages/format';
import { bankCodeMail } from '@parvis/core/messages/payouts';
import { isEeaIban, maskIban } from '@parvis/core/rules/bankDetails';
import { type Selectable, sql } from 'kysely';
import type { Context, UserContext, UserScope } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { enqueueJob } from '../../platform/jobs';
import type { Tables } from '../../schema/tables';
import { recordAuditEntries } from '../audit/entries';
import { codeLifetimeMinutes, consumeCode, issueCode } from '../auth/codes';
import { notifyUsers } from '../notifications/delivery';
import { publishPayoutChange } from './changes';
import { bankChangeMailJob } from './jobs';

type BankDetailsRow = Selectable<Tables['bankDetails']>;

function findBankDetailsRow({ db }: Context, userId: string): Promise<BankDetailsRow | undefined> {
  return db.selectFrom('bankDetails').selectAll().where('userId', '=', userId).executeTakeFirst();
}

function toBankDetails({ iban, holderName, changedAt }: BankDetailsRow): BankDetails {
  return { maskedIban: maskIban(iban), holderName, isInEea: isEeaIban(iban), changedAt };
}

export async function findBankDetails(context: Context, userId: string): Promise<BankDetails | null> {
  const row = await findBankDetailsRow(context, userId);
  return row ? toBankDetails(row) : null;
}

/** Clears the flag of the bank details that the run transferred money to, but not of a later change. */
export async function markBankDetailsPaid({ db }: Context, runId: string): Promise<void> {
  await sql`
    update bank_details set paid_version = payee.bank_details_version from payout_payees as payee
    where payee.run_id = ${runId} and payee.user_id = bank_details.user_id
      and payee.transfer_cents > 0 and payee.bank_details_version > paid_version`.execute(db);
}

export async function requestBankDetailsCode(context: UserContext): Promise<void> {
  const { actor, language, services } = context;
  const code = await issueCode(context, actor.email);
  const text = formatMessage(bankCodeMail.text, language, { code, minutes: codeLifetimeMinutes });
  context.afterCommit(() =>
    services.mailer.send({ to: actor.email, subject: bankCodeMail.subject[language], text }),
  );
}

async function saveBankDetails(
  context: UserContext,
  iban: string,
  holderName: string,
): Promise<BankDetailsRow> {
  const { db, actor, now } = context;
  const currentRow = await findBankDetailsRow(context, actor.id);
  if (currentRow?.iban === iban && currentRow.holderName === holderName) return currentRow;

  const fields = { iban, holderName, changedAt: now, mailDueAt: now };
  const row = await db
    .insertInto('bankDetails')
    .values({ userId: actor.id, ...fields })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'userId'])
        .doUpdateSet((eb) => ({ ...fields, version: eb('bankDetails.version', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordAuditEntries(context, [{ action: 'bank_details_changed', userId: actor.id }]);
  await notifyUsers(context, [actor.id], {
    kind: 'payout_bank_details_changed',
    targetType: 'my_money',
    targetId: actor.id,
  });
  enqueueJob(context, bankChangeMailJob);
  await publishPayoutChange(context, [actor.id]);
  return row;
}

/** Throws for a wrong `code` only after the transaction has committed, so that the failure is counted. */
export async function changeBankDetails(
  scope: UserScope,
  { iban, holderName, code }: NewBankDetails,
): Promise<BankDetails> {
  const row = await scope.transact(async (context) => {
    const isCodeValid = await consumeCode(context, context.actor.email, code);
    return isCodeValid ? saveBankDetails(context, iban, holderName) : null;
  });
  if (!row) throw new ApiError('bank_code_invalid', {}, { field: 'code' });
  return toBankDetails(row);
}
