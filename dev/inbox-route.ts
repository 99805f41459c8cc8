import { Router } from 'express';

import { html } from '@/core/format/html';

import type { CaughtMail } from './mail-catcher';

export const INBOX_PATH = '/dev/mail';

function inboxPage(mails: readonly CaughtMail[]): string {
  const articles = [...mails].reverse().map(
    ({ subject, to, at, text }) =>
      html`<article>
        <h2>${subject}</h2>
        <p>To ${to} at ${at.toLocaleTimeString()}</p>
        <pre dir="auto">${text}</pre>
      </article>`,
  );
  return String(
    html`<!doctype html>
      <html lang="en">
        <meta name="viewport" content="width=device-width" />
        <link rel="icon" href="data:," />
        <title>Caught mail</title>
        <style>
          body {
            max-width: 40rem;
            margin: auto;
            padding: 1rem;
            font-family: system-ui;
          }
          article {
            border-top: 1px solid;
          }
          pre {
            white-space: pre-wrap;
          }
        </style>
        <h1>Caught mail (${mails.length})</h1>
        <p>Newest first. None of it was delivered. <a href="${INBOX_PATH}">Check again</a></p>
        ${articles}
      </html>`,
  );
}

/** The mail holds sign-in codes, so it is shown on this machine only. */
export function inboxRoute(mails: readonly CaughtMail[]): Router {
  return Router().get(INBOX_PATH, ({ socket }, response, next) => {
    if (socket.remoteAddress === socket.localAddress) response.send(inboxPage(mails));
    else next();
  });
}
