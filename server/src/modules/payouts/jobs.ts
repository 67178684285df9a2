import { formatMessage } from '@parvis/core/messages/format';
import { bankChangeMail } from '@parvis/core/messages/payouts';
import { getPlainDate, millisecondsPerMinute } from '@parvis/core/rules/dates';
import { getTargetPath } from '@parvis/core/rules/notifications';
import type { Context, Scope } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import type { Mail } from '../../ports/mailer';

const retryDelayMs = 5 * millisecondsPerMinute;

type ChangeNotice = { userId: string; version: number; mail: Mail };

/** Takes one due notice and postpones it, so a failed send or a crash is retried. */
async function claimChangeNotice({ db, now, company, services }: Context): Promise<ChangeNotice | null> {
  const row = await db
    .selectFrom('bankDetails')
    .innerJoin('users', 'users.id', 'bankDetails.userId')
    .select(['userId', 'version', 'changedAt', 'email', 'language'])
    .where('mailDueAt', '<=', now.toISOString())
    .orderBy('mailDueAt')
    .limit(1)
    .forNoKeyUpdate('bankDetails')
    .skipLocked()
    .executeTakeFirst();
  if (!row) return null;
  const { userId, version, language } = row;
  await db
    .updateTable('bankDetails')
    .set({ mailDueAt: new Date(now.getTime() + retryDelayMs) })
    .where('userId', '=', userId)
    .execute();

  const text = formatMessage(bankChangeMail.text, language, {
    date: { date: getPlainDate(new Date(row.changedAt), company.timeZone) },
    url: services.settings.publicUrl + getTargetPath({ targetType: 'my_money', targetId: userId }),
  });
  return { userId, version, mail: { to: row.email, subject: bankChangeMail.subject[language], text } };
}

/** Unlike notification mail, this cannot be turned off or dismissed, since whoever made the change could do both. */
async function sendChangeNotices({ services, transact }: Scope): Promise<void> {
  for (;;) {
    const notice = await transact(claimChangeNotice);
    if (!notice) return;
    await services.mailer.send(notice.mail);
    await transact(({ db }) =>
      db
        .updateTable('bankDetails')
        .set({ mailDueAt: null })
        .where('userId', '=', notice.userId)
        .where('version', '=', notice.version)
        .execute(),
    );
  }
}

export const bankChangeMailJob: Job = { name: 'send_bank_change_mail', run: sendChangeNotices };

export const payoutJobs: Job[] = [bankChangeMailJob];
