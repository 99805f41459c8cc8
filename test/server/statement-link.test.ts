import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import request from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { factsIn } from '@/core/collections';
import { shiftDay } from '@/core/dates';
import { entryOf } from '@/core/entries';
import { formatterFor } from '@/core/format/formatter';
import { ledgerRows } from '@/core/ledger';
import { openDatabase } from '@/server/db/database';
import { MAX_PAGE_BYTES } from '@/server/statement-link/page';
import { MAX_ROW_COUNT, STATEMENT_QUERY } from '@/server/statement-link/read-statement';
import { dice } from '@/test/support/dice';
import { shopSettings, startTestServer, write, type TestServer, type TestUser } from '@/test/support/server';
import {
  DAY,
  adjustment,
  cash,
  customer,
  invoice,
  line,
  payment,
  recordOf,
  refusal,
  returnOf,
  times,
  voidOf,
} from '@/test/support/server-writes';

const PUBLIC_URL = 'https://books.example.com';
const BANK = { bankName: 'First Bank', accountName: 'Corner Shop Ltd', accountNumber: '0123456789' };

let server: TestServer;
let owner: TestUser;
beforeAll(async () => {
  server = await startTestServer({ settings: { publicUrl: PUBLIC_URL } });
  owner = await server.openShop({ bank: BANK, phone: '202 555 0141', country: 'US' });
  await server.setPremium(owner.email);
});
afterAll(() => server.close());

function callLink(method: string, user: TestUser, customerId: string) {
  return user.call<{ url: string }>(method, `/customers/${customerId}/link`);
}

async function createLinkedCustomer(user = owner, data: object = {}) {
  const ada = customer(data);
  await user.save(ada);
  const { url } = (await callLink('POST', user, ada.data.id)).body;
  return { ada, id: ada.data.id, url };
}

/** Requests a URL under `PUBLIC_URL` from the test server, with no credentials. */
function getPage(url: string) {
  return request(server.url).get(url.replace(PUBLIC_URL, ''));
}

function extractText(markup: string): string {
  return markup
    .replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The text of each table row after the header. */
async function getRows(url: string): Promise<string[]> {
  const { text } = await getPage(url);
  return (text.match(/<tr>[^]*?<\/tr>/g) ?? []).slice(1).map(extractText);
}

describe('creating and revoking', () => {
  test('the URL is under PUBLIC_URL and has a 128-bit token', async () => {
    const { url } = await createLinkedCustomer();
    expect(url).toMatch(/^https:\/\/books\.example\.com\/s\/[0-9a-f]{32}$/);
  });

  test('concurrent and repeated requests return the same URL', async () => {
    const ada = customer();
    await owner.save(ada);
    const replies = await Promise.all(times(4, () => callLink('POST', owner, ada.data.id)));
    const expected = { status: 200, body: (await callLink('POST', owner, ada.data.id)).body };
    expect(replies).toMatchObject(times(4, () => expected));
  });

  test('a revoked URL stays 404 after a new link is created', async () => {
    const { id, url } = await createLinkedCustomer();
    expect((await callLink('DELETE', owner, id)).status).toBe(204);
    const replacement = await callLink('POST', owner, id);
    expect((await getPage(url)).status).toBe(404);
    expect((await getPage(replacement.body.url)).status).toBe(200);
  });

  test('revoking is idempotent', async () => {
    const { id } = await createLinkedCustomer();
    await callLink('DELETE', owner, id);
    expect((await callLink('DELETE', owner, id)).status).toBe(204);
  });

  test('a pull delivers the URL, and then its removal', async () => {
    const { ada, id, url } = await createLinkedCustomer();
    const { customers, cursor } = await owner.pullAll();
    expect(recordOf(customers, ada).statementUrl).toBe(url);
    await callLink('DELETE', owner, id);
    expect((await owner.pullAll(cursor)).customers).toMatchObject([{ id, statementUrl: null }]);
  });

  test('customer.save cannot change the URL', async () => {
    const { ada, id, url } = await createLinkedCustomer();
    await owner.save(customer({ id, name: 'Renamed', statementUrl: null }));
    expect(recordOf((await owner.pullAll()).customers, ada)).toMatchObject({
      name: 'Renamed',
      statementUrl: url,
    });
  });

  test("a cashier's create and revoke are accepted and logged", async () => {
    const cashier = await owner.hire();
    const { id } = await createLinkedCustomer(cashier);
    await callLink('DELETE', cashier, id);
    const { activity } = await owner.pullAll();
    const actions = activity.filter(({ targetId }) => targetId === id).map(({ action }) => action);
    expect(actions.sort()).toEqual(['customer.create', 'customer.link', 'customer.unlink']);
  });

  test('deleting a settled customer disables the link', async () => {
    const { id, url } = await createLinkedCustomer();
    await owner.save(customer({ id, deleted: true }));
    expect((await getPage(url)).status).toBe(404);
  });

  test('deleting the business disables its links', async () => {
    const otherOwner = await server.openShop();
    const { url } = await createLinkedCustomer(otherOwner);
    await server.sql('DELETE FROM businesses WHERE id = $1', [otherOwner.businessId]);
    expect((await getPage(url)).status).toBe(404);
  });
});

describe.each(['POST', 'DELETE'])('%s is refused', (method) => {
  test("for another business's customer, whose link keeps working", async () => {
    const { id, url } = await createLinkedCustomer();
    expect(refusal(await callLink(method, await server.openShop(), id))).toBe('404 not_found');
    expect((await getPage(url)).status).toBe(200);
  });

  test('for a disabled member', async () => {
    const { id } = await createLinkedCustomer();
    const cashier = await owner.hire();
    await owner.save(write('member.save', { ...cashier.member, disabled: true }));
    expect(refusal(await callLink(method, cashier, id))).toBe('403 member_disabled');
  });

  test('for a user with no business', async () => {
    expect(refusal(await callLink(method, await server.signUp(), randomUUID()))).toBe('403 no_business');
  });

  test('without a session', async () => {
    expect(refusal(await server.call(method, `/customers/${randomUUID()}/link`))).toBe('401 signed_out');
  });

  test.each(['1', '%00', '%E0%A4%A'])('for the malformed id %s', async (id) => {
    expect((await callLink(method, owner, id)).status).toBe(400);
  });
});

describe('the page', () => {
  test('shows the shop, the customer, the balance and how to pay', async () => {
    const { ada, url } = await createLinkedCustomer();
    await owner.save(invoice(ada, '70.50'));
    const text = extractText((await getPage(url)).text);
    expect(text).toContain('Corner Shop Statement for Ada Obi You owe $70.50');
    expect(text).toContain(
      'Bank First Bank Account name Corner Shop Ltd Account number 0123456789 Call 202 555 0141',
    );
  });

  test('lists rows newest first, each with its running balance', async () => {
    const newOwner = await server.openShop({ country: 'US' });
    const { ada, url } = await createLinkedCustomer(newOwner);
    await newOwner.save(
      invoice(ada, '220', { tenders: cash('150') }),
      payment(ada, '100', { date: shiftDay(DAY, 1) }),
    );
    expect(await getRows(url)).toEqual([
      'Payment Mar 11, 2026 · Cash -$100 $30 in credit',
      'Paid at sale INV-0001 Mar 10, 2026 · Cash -$150 $70',
      'Invoice INV-0001 Mar 10, 2026 · Due Mar 10, 2026 +$220 $220',
    ]);
  });

  test('omits the rows of another business that uses the same customer id', async () => {
    const { ada, url } = await createLinkedCustomer();
    const otherOwner = await server.openShop();
    await otherOwner.save(ada, invoice(ada, '500'));
    expect(await getRows(url)).toEqual([]);
  });

  test('omits notes, void reasons, costs and the credit limit', async () => {
    const { ada, id, url } = await createLinkedCustomer(owner, { creditLimit: '987.65' });
    const sale = invoice(ada, '0', { lines: [line('1', '100', { unitCost: '61.37' })] });
    await owner.save(
      sale,
      payment(ada, '5', { note: 'SECRET' }),
      write('adjustment.create', {
        customerId: id,
        kind: 'write_off',
        amount: '1',
        date: DAY,
        note: 'SECRET',
      }),
      write('document.void', { id: sale.data.id, date: DAY, reason: 'SECRET' }),
    );
    const { text } = await getPage(url);
    expect(text).toContain('Void: Invoice');
    expect(text).not.toMatch(/SECRET|61\.37|987\.65/);
  });

  test('forbids caching, indexing, referrers and scripts', async () => {
    const { url } = await createLinkedCustomer();
    expect((await getPage(url)).headers).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow, noarchive',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(/^default-src 'none';(?!.*script-src)/),
    });
  });

  test("escapes users' text", async () => {
    const markup = '"><script>';
    const bank = { bankName: markup, accountName: markup, accountNumber: markup };
    const otherOwner = await server.openShop({
      name: markup,
      address: markup,
      phone: markup,
      footer: markup,
      bank,
    });
    const { url } = await createLinkedCustomer(otherOwner, { name: markup });
    const { text } = await getPage(url);
    expect(text).toContain('&quot;&gt;&lt;script&gt;');
    expect(text).not.toContain('<script');
  });

  test('is right to left for an Arabic business', async () => {
    const { url } = await createLinkedCustomer(await server.openShop({ language: 'ar' }));
    expect((await getPage(url)).text).toContain('<html lang="ar" dir="rtl">');
  });

  test.each(['0'.repeat(32), 'abc', '%00', '%E0%A4%A', 'abc/logo', 'a/b/c', ''])(
    'is an HTML 404 for the token "%s"',
    async (token) => {
      const { status, text } = await getPage(`/s/${token}`);
      expect(status).toBe(404);
      expect(text).toContain('Ask the shop for a new one.');
    },
  );
});

describe('the logo', () => {
  const logo = readFileSync('assets/icon.png');

  async function createShopWithLogo() {
    const logoUrl = `/pictures/${randomUUID()}`;
    const user = await server.openShop();
    await request(server.url)
      .put(logoUrl)
      .auth(user.session.token, { type: 'bearer' })
      .type('png')
      .send(logo);
    await user.save(write('business.save', shopSettings({ id: user.businessId, logoUrl })));
    return { user, logoUrl };
  }

  test("loads from the page's img without a session", async () => {
    const { url } = await createLinkedCustomer((await createShopWithLogo()).user);
    const source = /<img src="([^"]+)"/.exec((await getPage(url)).text)![1]!;
    expect(logo.equals((await getPage(new URL(source, url).href)).body)).toBe(true);
  });

  test('is revoked with the link', async () => {
    const { user } = await createShopWithLogo();
    const { id, url } = await createLinkedCustomer(user);
    await callLink('DELETE', user, id);
    expect((await getPage(`${url}/logo`)).status).toBe(404);
  });

  test("is never another business's picture", async () => {
    const { logoUrl } = await createShopWithLogo();
    const { url } = await createLinkedCustomer(await server.openShop({ logoUrl }));
    expect((await getPage(`${url}/logo`)).status).toBe(404);
  });

  test('is omitted when logoUrl is not an uploaded picture', async () => {
    const { url } = await createLinkedCustomer(await server.openShop({ logoUrl: '/pictures/logo.png' }));
    expect((await getPage(url)).text).not.toContain('<img');
  });
});

describe('a long ledger', () => {
  interface PlanNode {
    'Actual Rows': number;
    'Rows Removed by Filter'?: number;
    Plans?: PlanNode[];
  }

  function getMaxRowsRead(node: PlanNode): number {
    const rowCount = node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0);
    return Math.max(rowCount, ...(node.Plans ?? []).map(getMaxRowsRead));
  }

  test('brings the older rows forward as one balance', async () => {
    const { ada, url } = await createLinkedCustomer();
    await owner.save(...times(MAX_ROW_COUNT + 7, () => invoice(ada, '10')));
    const rows = await getRows(url);
    expect(rows).toHaveLength(MAX_ROW_COUNT + 1);
    expect(rows.at(-1)).toMatch(/^Earlier balance .* \$70$/);
  });

  test('is never cut between a sale and what was paid with it', async () => {
    const { ada, url } = await createLinkedCustomer();
    await owner.save(
      ...times(MAX_ROW_COUNT, () => invoice(ada, '10', { tenders: cash('10') })),
      invoice(ada, '5', { date: shiftDay(DAY, 1) }),
    );
    expect((await getRows(url)).at(-1)).toMatch(/^Earlier balance .* \$0$/);
  });

  test.each([1, 2, 3])('matches the newest rows of the whole ledger, seed %i', async (seed) => {
    const random = dice(seed);
    const pickDay = () => shiftDay(DAY, random.between(1, 20));
    const { ada, id, url } = await createLinkedCustomer();
    const sales = times(120, () =>
      invoice(ada, '50', {
        date: pickDay(),
        currency: 'EUR',
        fxRate: '1.0937',
        tenders: random.chance(0.5) ? cash(random.money(40)) : [],
      }),
    );
    const payments = times(70, () => payment(ada, random.money(20), { date: pickDay() }));
    const returns = sales
      .slice(0, 20)
      .map((sale) => returnOf(sale, { date: pickDay(), refundMethod: random.pick(['cash', null]) }));
    const voids = [...sales.slice(60), ...payments.slice(60)].map((fact) => voidOf(fact, pickDay()));
    await owner.save(adjustment(ada, 'opening', '5000'), ...sales, ...payments, ...returns, ...voids);

    const format = formatterFor({ language: 'en', currency: 'USD', country: 'US' });
    const facts = factsIn(await owner.pullAll()).filter(({ customerId }) => customerId === id);
    const expected = ledgerRows(facts.map(entryOf))
      .reverse()
      .map(({ amount, balance }) => [format.signedMoney(amount), format.money(balance)]);
    const actual = (await getRows(url)).map((row) => row.split(' ').slice(-2));
    expect(actual.slice(0, MAX_ROW_COUNT - 1)).toEqual(expected.slice(0, MAX_ROW_COUNT - 1));
  });

  test('stays under 30 KB with every text at its limit', async () => {
    const [name, note] = ['"'.repeat(200), '"'.repeat(2000)];
    const bank = { bankName: name, accountName: name, accountNumber: name };
    const otherOwner = await server.openShop({
      name,
      phone: name,
      address: note,
      footer: note,
      bank,
      language: 'ar',
    });
    const { ada, url } = await createLinkedCustomer(otherOwner, { name });
    await otherOwner.save(...times(100, () => invoice(ada, '9999999999999.99')));
    const { status, text } = await getPage(url);
    expect(status).toBe(200);
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_PAGE_BYTES);
  });

  test('of 5,000 entries on one day is read only as far as the page shows', async () => {
    const otherOwner = await server.openShop();
    const { ada, url } = await createLinkedCustomer(otherOwner);
    await otherOwner.save(
      ...times(5000, (index) => ({
        ...invoice(ada, '10'),
        at: new Date(Date.parse(DAY) + index).toISOString(),
      })),
    );
    const db = await openDatabase(server.databaseUrl, 1);
    onTestFinished(() => db.close());
    const [result] = await db.query<{ 'QUERY PLAN': [{ Plan: PlanNode }] }>(
      `EXPLAIN (ANALYZE, FORMAT JSON) ${STATEMENT_QUERY.text}`,
      [url.split('/').at(-1)],
    );
    expect(getMaxRowsRead(result!['QUERY PLAN'][0].Plan)).toBe(MAX_ROW_COUNT + 1);
  });
});
