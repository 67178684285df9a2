import { formatMessage } from '@parvis/core/messages/format';
import { formatNotification, notificationMail } from '@parvis/core/messages/notifications';
import { millisecondsPerDay, millisecondsPerMinute } from '@parvis/core/rules/dates';
import type { Language } from '@parvis/core/rules/language';
import { getTargetPath } from '@parvis/core/rules/notifications';
import type { Context, Scope } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { acquireLock } from '../../platform/database/locks';
import type { Job } from '../../platform/jobs';
import type { Mail } from '../../ports/mailer';
import type { NotificationRow } from './inbox';

const retryDelayMs = 5 * millisecondsPerMinute;
const retryPeriodMs = 2 * millisecondsPerDay;
const maxListedNotifications = 20;

type Digest = { email: string; language: Language; shouldSend: boolean; notifications: NotificationRow[] };

/** Takes one user's due notifications and postpones them, so a failed send or a crash is retried. */
async function claimDigest(context: Context): Promise<Digest | null> {
  const { db, now } = context;
  await acquireLock(context, 'notification-mail');
  const user = await db
    .selectFrom('users')
    .select(['id', 'email', 'language', 'emailEnabled', 'active'])
    .where(
      'id',
      '=',
      db
        .selectFrom('notifications')
        .select('userId')
        .where('mailDueAt', '<=', now.toISOString())
        .orderBy('mailDueAt')
        .limit(1),
    )
    .executeTakeFirst();
  if (!user) return null;

  const notifications = await db
    .updateTable('notifications')
    .set({ mailDueAt: new Date(now.getTime() + retryDelayMs) })
    .where('userId', '=', user.id)
    .where('mailDueAt', '<=', now.toISOString())
    .returningAll()
    .execute();
  const hasRecentItem = notifications.some(
    ({ createdAt }) => now.getTime() - Date.parse(createdAt) < retryPeriodMs,
  );
  return { ...user, notifications, shouldSend: user.active && user.emailEnabled && hasRecentItem };
}

function composeMail({ email, language, notifications }: Digest, publicUrl: string): Mail {
  const items = notifications.slice(0, maxListedNotifications).map((notification) => ({
    text: formatNotification(notification.kind, language, notification.params),
    url: publicUrl + getTargetPath(notification),
  }));
  const onlyItem = items.length === 1 ? items[0] : undefined;
  return {
    to: email,
    subject:
      onlyItem?.text ??
      formatMessage(notificationMail.digestSubject, language, { count: notifications.length }),
    text: [...items.map(({ text, url }) => `${text}\n${url}`), notificationMail.footer[language]].join(
      '\n\n',
    ),
  };
}

async function sendDigest({ services, transact }: Scope, digest: Digest): Promise<void> {
  if (digest.shouldSend) await services.mailer.send(composeMail(digest, services.settings.publicUrl));
  const ids = digest.notifications.map(({ id }) => id);
  await transact(({ db }) =>
    db.updateTable('notifications').set({ mailDueAt: null }).where(isAnyOf('id', ids)).execute(),
  );
}

async function sendDueMail(scope: Scope): Promise<void> {
  // One refused address must not hold back the others, but an SMTP outage should end the run.
  const maxConsecutiveFailures = 3;
  let failureCount = 0;
  while (failureCount < maxConsecutiveFailures) {
    const digest = await scope.transact(claimDigest);
    if (!digest) return;
    try {
      await sendDigest(scope, digest);
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      scope.services.logger.warn({ err: error }, 'notification mail failed and will be retried');
    }
  }
}

export const notificationMailJob: Job = { name: 'send_notification_mail', delayMs: 5000, run: sendDueMail };
