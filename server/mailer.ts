import { createInstance } from 'i18next';
import { createTransport } from 'nodemailer';

import en from '@/core/locales/en/mail.json';
import type { Params } from '@/core/wording';

import type { Settings } from './settings';

const WORDINGS: Record<string, typeof en> = { en };
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export interface Mail {
  kind: keyof typeof en;
  to: string;
  language?: string | null;
  params: Params;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** Mail is plain text, so a shop's name is never markup. */
export async function createMailer({ smtpUrl, mailFrom }: Settings): Promise<Mailer> {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS });
  const t = await createInstance().init({
    resources: Object.fromEntries(
      Object.entries(WORDINGS).map(([language, translation]) => [language, { translation }]),
    ),
    interpolation: { escapeValue: false },
  });

  return {
    async send({ kind, to, language, params }) {
      const word = (part: 'subject' | 'body'): string =>
        t(`${kind}.${part}`, { lng: language ?? 'en', replace: params, defaultValue: en[kind][part] });
      await transport.sendMail({
        from: mailFrom,
        to: { name: '', address: to },
        subject: word('subject'),
        text: word('body'),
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
