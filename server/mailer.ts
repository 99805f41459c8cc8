import { createTransport } from 'nodemailer';

import { fillIn, type Params } from '@/core/wording';

import { getMessages, type Messages } from './messages';
import type { Settings } from './settings';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export interface Mail {
  kind: keyof Messages['mail'];
  to: string;
  language?: string | null;
  params: Params;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** Mail is plain text, so a shop's name is never markup. */
export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS });

  return {
    async send({ kind, to, language, params }) {
      const { subject, body } = getMessages(language).mail[kind];
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: to },
        subject: fillIn(subject, params),
        text: fillIn(body, params),
        textEncoding: 'quoted-printable',
      });
    },
    close: () => transport.close(),
  };
}

/** Whether the mail server turned the recipient down for good, so that trying again cannot help. */
export function isRefusedAddress(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
