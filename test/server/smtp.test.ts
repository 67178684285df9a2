import { isLoopbackHost } from '@parvis/server/platform/settings';
import { createSmtpMailer } from '@parvis/server/platform/smtp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Inbox } from '../../dev/server/fakes/inbox';

// Lets a test present its own loopback server, which has no STARTTLS, as a remote host.
vi.mock('@parvis/server/platform/settings', () => ({ isLoopbackHost: vi.fn() }));

const mail = { to: 'emma@acme.example', subject: 'Your code', text: '123456' };

async function createMailer({ isLoopback, queryString = '' }) {
  vi.mocked(isLoopbackHost).mockReturnValue(isLoopback);
  const inbox = new Inbox();
  const smtpUrl = (await inbox.startSmtp()) + queryString;
  const mailer = createSmtpMailer({ smtpUrl, mailFrom: 'parvis@acme.example' });
  onTestFinished(() => {
    mailer.close();
    return inbox.stopSmtp();
  });
  return { mailer, inbox };
}

test('mail to a loopback host needs no STARTTLS', async () => {
  const { mailer, inbox } = await createMailer({ isLoopback: true });
  await mailer.send(mail);
  expect(inbox.messages).toHaveLength(1);
});

test.each(['', '?requireTLS=false', '?ignoreTLS=true', '?opportunisticTLS=true'])(
  'mail to a remote host without STARTTLS is not sent, with the query string "%s"',
  async (queryString) => {
    const { mailer, inbox } = await createMailer({ isLoopback: false, queryString });
    await expect(mailer.send(mail)).rejects.toMatchObject({ code: 'ETLS' });
    expect(inbox.messages).toEqual([]);
  },
);
