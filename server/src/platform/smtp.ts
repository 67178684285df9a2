import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';
import { isLoopbackHost, type Settings } from './settings';

export function createSmtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const url = new URL(smtpUrl);
  url.searchParams.set('pool', 'true');
  url.searchParams.set('connectionTimeout', '15000');
  url.searchParams.set('socketTimeout', '60000');
  // A relay on this machine often offers STARTTLS with a self-signed certificate.
  url.searchParams.set(isLoopbackHost(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  const transport = createTransport(url.href, { from: mailFrom });

  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
    close: () => transport.close(),
  };
}
