/** The page on which an account is deleted without the app, as Google Play requires. It needs no script. */
import type { ErrorCode } from '@/core/errors';
import { html, type Html } from '@/core/format/html';
import { fillIn } from '@/core/wording';

import { renderPage } from '../http/page';
import { getMessages, type Messages } from '../messages';

export interface DeletionStep {
  name: 'address' | 'code' | 'deleted' | 'noAccount';
  email: string;
  error?: ErrorCode;
}

type Words = Messages['deletion'];

export const STYLE = `
h1 { font-size: 1.5rem; line-height: 1.25 }
ul { padding-inline-start: 1.25rem }
li { margin-block: .5rem }
form { display: grid; gap: 1rem; margin-block: 1.5rem }
label { display: grid; gap: .25rem; font-weight: 600 }
input, button { min-width: 0; min-height: 3.25rem; padding: 0 1rem; border: 1px solid; border-radius: 1.125rem; font: inherit }
button { border: 0; background: var(--brand); color: var(--page); font-weight: 600 }
a { color: var(--brand) }
.sure { grid-template-columns: 1.5rem 1fr; gap: .75rem; align-items: center; accent-color: var(--bad) }
.sure input { margin: 0 }
.final { background: var(--bad) }
[role=alert] { margin: 0; color: var(--bad); font-weight: 600 }`;

function addressForm(words: Words, email: string, alert: Html | undefined): Html {
  return html`<form method="post">
    <label>${words.email}<input name="email" type="email" value="${email}" dir="ltr" required /></label>
    ${alert}
    <button>${words.send}</button>
  </form>`;
}

function codeForm(words: Words, email: string, alert: Html | undefined): Html {
  return html`<form method="post">
      <strong>${fillIn(words.sent, { email })}</strong>
      <input name="email" type="hidden" value="${email}" />
      <label
        >${words.code}<input name="code" inputmode="numeric" autocomplete="one-time-code" required
      /></label>
      ${alert}
      <label class="sure"><input name="sure" type="checkbox" required />${words.sure}</label>
      <button class="final">${words.delete}</button>
    </form>
    <a href="">${words.again}</a>`;
}

export function renderDeletionPage({ name, email, error }: DeletionStep, language: string): string {
  const { deletion: words, errors: sentences } = getMessages(language);
  const alert = error && html`<p role="alert">${sentences[error]}</p>`;
  const body =
    name === 'deleted' || name === 'noAccount'
      ? html`<p role="status">${fillIn(words[name], { email })}</p>`
      : html`<ul>
            ${[words.owner, words.staff, words.unsent, words.subscription, words.export].map((line) => html`<li>${line}</li>`)}
          </ul>
          ${(name === 'code' ? codeForm : addressForm)(words, email, alert)}`;

  return renderPage({
    language,
    title: words.title,
    style: STYLE,
    body: html`<h1>${words.title}</h1>
      ${body}`,
  });
}
