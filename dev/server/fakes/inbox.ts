import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { SmsSender } from '@parvis/server/ports/smsSender';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type InboxMessage = { channel: 'email' | 'sms'; to: string; subject: string; text: string };

export function extractCode(message: InboxMessage): string | undefined {
  return /^\d{6}\b/.exec(message.text)?.[0];
}

/** Collects what the server sends: mail over a real SMTP connection, and text messages. */
export class Inbox extends EventEmitter<{ message: [InboxMessage] }> {
  readonly messages: InboxMessage[] = [];

  readonly smsSender: SmsSender = {
    send: (to, text) => Promise.resolve(this.addMessage({ channel: 'sms', to, subject: '', text })),
  };

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo)
          this.addMessage({ channel: 'email', to: address, subject, text });
        callback();
      }, callback);
    },
  });

  /** Returns the value for `SMTP_URL`. */
  async startSmtp(): Promise<string> {
    // A client that drops its connection is reported as an `error` event.
    this.smtpServer.on('error', () => undefined);
    const listener = this.smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stopSmtp(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }

  /** Resolves with the next message to `recipient` that holds a one-time code. */
  waitForCode(recipient: string): Promise<string> {
    return new Promise((resolve) => {
      const handleMessage = (message: InboxMessage): void => {
        const code = message.to === recipient && extractCode(message);
        if (!code) return;
        this.off('message', handleMessage);
        resolve(code);
      };
      this.on('message', handleMessage);
    });
  }

  private addMessage(message: InboxMessage): void {
    this.messages.push(message);
    this.emit('message', message);
  }
}
