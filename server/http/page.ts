/** The document shell and content security policy of the server's HTML pages. None of them runs a script. */
import { createHash } from 'node:crypto';

import type { RequestHandler } from 'express';
import helmet from 'helmet';

import { html, trustedHtml, type Html } from '@/core/format/html';
import { directionOf } from '@/core/format/languages';

interface Page {
  language: string;
  title: string;
  /** The page's own CSS. Pass the same string to `createPagePolicy`, which allows it by its hash. */
  style: string;
  body: Html;
}

const BASE_STYLE = `
:root { color-scheme: light dark; --page: #faf8f5; --ink: #2e251b; --brand: #80583a; --bad: #c02626 }
@media (prefers-color-scheme: dark) { :root { --page: #17130f; --ink: #f6efe6; --brand: #e0b487; --bad: #ff968c } }
body { max-width: 30rem; margin: auto; padding: 1.25rem; background: var(--page); color: var(--ink);
  font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }`;

export function createPagePolicy(style: string): RequestHandler {
  const styleHash = createHash('sha256').update(BASE_STYLE).update(style).digest('base64');
  return helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: "'none'",
      styleSrc: `'sha256-${styleHash}'`,
      imgSrc: "'self'",
      formAction: "'self'",
      frameAncestors: "'none'",
    },
  });
}

export function renderPage({ language, title, style, body }: Page): string {
  return String(
    html`<!doctype html>
      <html lang="${language}" dir="${directionOf(language)}">
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        ${trustedHtml(`<style>${BASE_STYLE}${style}</style>`)}
        <main>${body}</main>
      </html>`,
  );
}
