/** The HTML that a customer sees. Every value is escaped by the `html` tag. */
import type { Instant } from '@/core/dates';
import { signOf, unsigned, type Decimal } from '@/core/decimal';
import { formatterFor, type Formatter } from '@/core/format/formatter';
import { html, type Html } from '@/core/format/html';
import { ledgerWords } from '@/core/format/ledger-wording';
import { normalisePhone } from '@/core/format/phone';
import type { LedgerRow } from '@/core/ledger';
import { LIMITS } from '@/core/limits';
import { fillIn } from '@/core/wording';

import { renderPage } from '../http/page';
import { PAGE_STYLE } from './page-style';
import { getPageText, type PageText } from './page-text';
import { MAX_ROW_COUNT, type LinkedStatement, type PublicShop } from './read-statement';

/** Uncompressed, without the logo. */
export const MAX_PAGE_BYTES = 30_000;
/** A formatted balance of more characters than this gets a smaller font. */
const LONG_AMOUNT_LENGTH = 10;
const STANDINGS = { [-1]: 'credit', 0: 'settled', 1: 'owes' } as const;
const BANK_KEYS = ['bankName', 'accountName', 'accountNumber'] as const;

interface StatementPage extends LinkedStatement {
  logoPath: string | null;
  now: Instant;
}

interface Locale extends PageText {
  format: Formatter;
}

/** Bounds free text of up to `LIMITS.noteLength` characters, which could fill `MAX_PAGE_BYTES` once escaped. */
function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > LIMITS.nameLength ? `${characters.slice(0, LIMITS.nameLength).join('')}…` : text;
}

function formatBalance({ text, format }: Locale, balance: Decimal): string {
  const amount = format.money(unsigned(balance));
  return signOf(balance) < 0 ? fillIn(text.inCredit, { amount }) : amount;
}

function renderHeader({ shop, logoPath }: StatementPage): Html {
  return html`<header>
    ${logoPath && html`<img src="${logoPath}" alt="" width="56" height="56" />`}
    <div>
      <h1><bdi>${shop.name}</bdi></h1>
      ${shop.address && html`<small class="multiline"><bdi>${truncateText(shop.address)}</bdi></small>`}
    </div>
  </header>`;
}

function renderBalance({ text, format }: Locale, { customer, now }: StatementPage): Html {
  const amount = format.money(unsigned(customer.balance));
  return html`<section class="balance">
    <h2>${fillIn(text.customer, { name: customer.name })}</h2>
    <p>${text.standing[STANDINGS[signOf(customer.balance)]]}</p>
    <strong class="${amount.length > LONG_AMOUNT_LENGTH && 'long'}">${amount}</strong>
    <small>${fillIn(text.asOf, { when: format.dateTime(now) })}</small>
  </section>`;
}

function renderPhone({ text, format }: Locale, { phone, country }: PublicShop): Html | null {
  if (!phone) return null;
  const label = fillIn(text.call, { phone: format.leftToRight(phone) });
  const number = normalisePhone(phone, country);
  return number ? html`<a href="tel:${number}">${label}</a>` : html`<p>${label}</p>`;
}

/** Includes the receipt footer, where shops put mobile money numbers and payment terms. */
function renderPaymentDetails(locale: Locale, shop: PublicShop): Html {
  const { text } = locale;
  const bankRows = BANK_KEYS.filter((key) => shop.bank?.[key]).map(
    (key) =>
      html`<div>
        <dt>${text[key]}</dt>
        <dd dir="auto">${shop.bank?.[key]}</dd>
      </div>`,
  );
  return html`<section>
    <h2>${text.howToPay}</h2>
    ${bankRows.length > 0 ? html`<dl>${bankRows}</dl>` : html`<p>${text.payAtShop}</p>`}
    ${shop.footer && html`<small class="multiline"><bdi>${truncateText(shop.footer)}</bdi></small>`}
    ${renderPhone(locale, shop)}
  </section>`;
}

function renderRow(locale: Locale, row: LedgerRow): Html {
  const { format, translateLedger } = locale;
  const { title, detail } = ledgerWords(row, translateLedger, format);
  const subtitle = html`${format.day(row.date)}${detail && html` · <span>${detail}</span>`}`;
  const amount = html`<b class="${signOf(row.amount) < 0 && 'credit'}">${format.signedMoney(row.amount)}</b>`;
  return html`<tr>
    <td><b>${title}</b> <small>${subtitle}</small></td>
    <td>${amount} <small>${formatBalance(locale, row.balance)}</small></td>
  </tr>`;
}

function renderBroughtForward(locale: Locale, balance: Decimal): Html {
  const { text } = locale;
  return html`<tr>
    <td><b>${text.broughtForward}</b> <small>${text.olderEntries}</small></td>
    <td>${formatBalance(locale, balance)}</td>
  </tr>`;
}

function renderLedger(locale: Locale, rows: readonly LedgerRow[], rowCount: number): Html {
  const { text } = locale;
  if (rows.length === 0) return html`<p>${text.noEntries}</p>`;

  const visibleRows = rows.slice(0, rowCount);
  // Cutting between a sale and what was paid with it would bring forward a debt that never existed.
  if (visibleRows.at(-1)?.part === 'atCounter') visibleRows.pop();
  const firstHiddenRow = rows[visibleRows.length];
  return html`<table>
    <tr>
      <th>${text.details}</th>
      <th>${text.amountAndBalance}</th>
    </tr>
    ${visibleRows.map((row) => renderRow(locale, row))}
    ${firstHiddenRow && renderBroughtForward(locale, firstHiddenRow.balance)}
  </table>`;
}

function renderWithRowCount(statement: StatementPage, rowCount: number): string {
  const { shop, rows } = statement;
  const format = formatterFor(shop);
  const locale = { ...getPageText(format.language), format };
  const { text } = locale;
  const body = html`${renderHeader(statement)} ${renderBalance(locale, statement)}
    ${renderPaymentDetails(locale, shop)}
    <section>
      <h2>${text.entries}</h2>
      ${renderLedger(locale, rows, rowCount)}
    </section>
    <footer><small>${text.delay}</small> <small>${text.privacy}</small></footer>`;
  // Messaging apps show the title in a link preview, so it holds neither the customer nor the balance.
  const title = fillIn(text.title, { shop: shop.name });
  return renderPage({ language: format.language, title, style: PAGE_STYLE, body });
}

/** Shows as many of the newest rows as fit under `MAX_PAGE_BYTES`. */
export function renderStatementPage(statement: StatementPage): string {
  for (let rowCount = MAX_ROW_COUNT; rowCount > 0; rowCount -= 1) {
    const page = renderWithRowCount(statement, rowCount);
    if (Buffer.byteLength(page) < MAX_PAGE_BYTES) return page;
  }
  return renderWithRowCount(statement, 0);
}

export function renderErrorPage(error: 'notFound' | 'unavailable', language: string): string {
  const { title, message } = getPageText(language).text[error];
  const body = html`<section class="error">
    <h1>${title}</h1>
    <p>${message}</p>
  </section>`;
  return renderPage({ language, title, style: PAGE_STYLE, body });
}
