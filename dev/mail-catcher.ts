/** A local SMTP server that keeps the mail it gets, and delivers none. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  at: Date;
}

export interface MailCatcherOptions {
  /** A free one, if left out. */
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}

export interface MailCatcher {
  /** For `SMTP_URL`. */
  url: string;
  /** Oldest first. */
  mails: CaughtMail[];
  close(): Promise<void>;
}

export async function startMailCatcher({ port = 0, onMail }: MailCatcherOptions = {}): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ from, subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, from: from?.text ?? '', subject, text, at: new Date() };
          mails.push(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  // A sender that dies in the middle of a mail is no reason to stop catching.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
