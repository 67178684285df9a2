import { formatMessage } from '@parvis/core/messages/format';
import { invitationMail } from '@parvis/core/messages/people';
import { millisecondsPerDay, millisecondsPerMinute } from '@parvis/core/rules/dates';
import { validateInvitation } from '@parvis/core/rules/people';
import type { Context, Scope } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import type { Mail } from '../../ports/mailer';

const retryDelayMs = 15 * millisecondsPerMinute;
const retryPeriodMs = 2 * millisecondsPerDay;
// Ends a run during an SMTP outage. The next run starts with the invitations that were not tried.
const maxFailuresPerRun = 5;

/** `mail` is null when the invitation is no longer to be sent. */
type Invitation = { userId: string; mail: Mail | null };

/** Takes one due invitation and postpones it, so a failed send or a crash is retried. */
async function claimInvitation({ db, now, company, services }: Context): Promise<Invitation | null> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('invitationDueAt', '<=', now.toISOString())
    .orderBy('invitationDueAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!user) return null;
  await db
    .updateTable('users')
    .set({ invitationDueAt: new Date(now.getTime() + retryDelayMs) })
    .where('id', '=', user.id)
    .execute();

  const isRecent = user.invitedAt !== null && now.getTime() - Date.parse(user.invitedAt) < retryPeriodMs;
  if (!isRecent || validateInvitation(user)) return { userId: user.id, mail: null };
  const params = {
    name: user.name,
    email: user.email,
    company: company.name,
    url: `${services.settings.publicUrl}/app/`,
  };
  const subject = formatMessage(invitationMail.subject, user.language, params);
  const text = formatMessage(invitationMail.text, user.language, params);
  return { userId: user.id, mail: { to: user.email, subject, text } };
}

async function sendInvitation({ services, transact }: Scope, { userId, mail }: Invitation): Promise<void> {
  if (mail) await services.mailer.send(mail);
  // An invitation that was never delivered shows as "Not invited" again.
  const changes = mail ? { invitationDueAt: null } : { invitationDueAt: null, invitedAt: null };
  await transact(({ db }) => db.updateTable('users').set(changes).where('id', '=', userId).execute());
}

async function sendDueInvitations(scope: Scope): Promise<void> {
  let failureCount = 0;
  while (failureCount < maxFailuresPerRun) {
    const invitation = await scope.transact(claimInvitation);
    if (!invitation) return;
    await sendInvitation(scope, invitation).catch((error: unknown) => {
      failureCount += 1;
      scope.services.logger.warn({ err: error }, 'invitation mail failed and will be retried');
    });
  }
}

export const invitationMailJob: Job = { name: 'send_invitation_mail', run: sendDueInvitations };
