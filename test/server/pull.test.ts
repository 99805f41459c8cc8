import { randomUUID } from 'node:crypto';
import { request } from 'node:http';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { HISTORY_COLLECTIONS, STANDING_COLLECTIONS, countChanges } from '@/core/collections';
import type { PullPage } from '@/core/protocol';
import { booksFrom, startTestServer, write, type TestServer, type TestUser } from '@/test/support/server';
import {
  customer,
  invoice,
  line,
  payment,
  product,
  recordOf,
  refusal,
  sale,
  times,
  voidOf,
} from '@/test/support/server-writes';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    settings: { publicUrl: 'https://books.example.com' },
  });
});
afterAll(() => server.close());

const historyOn = (page: PullPage) => countChanges(page.changes, HISTORY_COLLECTIONS);

test('a user with no business gets an empty page, and everything once they have one', async () => {
  const user = await server.signUp();
  const { body } = await user.pull();
  expect(body).toEqual({
    changes: {},
    cursor: expect.any(String),
    more: false,
    current: true,
    now: expect.any(String),
  });
  await user.foundShop();
  expect((await user.pullAll(body.cursor)).businesses).toHaveLength(1);
});

test('a small shop arrives in one page, and after it only what changes', async () => {
  const owner = await server.openShop();
  const ada = customer();
  const bill = invoice(ada, '70');
  await owner.save(ada, customer(), bill, sale());
  const [page, ...rest] = await owner.pages();
  expect(rest).toEqual([]);
  expect(page).not.toHaveProperty('progress');
  expect((await owner.pull(page!.cursor)).body.changes).toEqual({});

  await owner.save(payment(ada, '70'));
  const { changes } = (await owner.pull(page!.cursor)).body;
  expect(Object.keys(changes)).toEqual(['customers', 'documents', 'payments']);
  expect(changes).toMatchObject({
    customers: [{ balance: '0.00' }],
    documents: [{ status: 'paid', amountPaid: '70.00', due: '0.00' }],
    payments: [{ allocations: [{ docId: bill.data.id, amount: '70.00' }] }],
  });
});

describe('a first pull', () => {
  let owner: TestUser;
  const customers = times(12, () => customer());
  const bills = times(30, (index) => invoice(customers[index % 12]!, '10'));
  const newPhone = { limit: '5', device: randomUUID() };
  beforeAll(async () => {
    owner = await server.openShop();
    await owner.save(...customers);
    for (const bill of bills) await owner.save(bill);
    await owner.save(...times(6, () => product()));
  });

  test('brings what selling needs, then the history from newest to oldest', async () => {
    const pages = await owner.pages(undefined, newPhone);
    const ready = pages.findIndex(({ current }) => current);
    expect(pages[0]!.changes.businesses).toHaveLength(1);
    expect(pages.slice(0, ready).map(historyOn)).toEqual(times(ready, () => 0));
    for (const page of pages.slice(ready + 1)) {
      expect(page).toMatchObject({ current: true, older: true });
      expect(countChanges(page.changes, STANDING_COLLECTIONS)).toBe(0);
      expect(historyOn(page)).toBeLessThanOrEqual(5);
    }
    const sent = pages.flatMap(({ changes }) => changes.documents ?? []).map(({ id }) => id);
    expect(sent).toEqual(bills.map(({ data }) => data.id).reverse());

    const progress = pages.slice(0, -1).map((page) => page.progress!);
    expect(progress).toEqual([...progress].sort((first, second) => first - second));
    expect(progress.at(-1)).toBeGreaterThan(0.5);
    expect(pages.at(-1)).not.toHaveProperty('progress');
  });

  test('misses nothing that changes between its pages, and never mixes the lanes', async () => {
    const pages: PullPage[] = [];
    const touched = new Set<string>();
    for (let turn = 0; turn === 0 || pages.at(-1)!.more; turn++) {
      if (turn % 2 === 1 && turn < 16) {
        const writes = [voidOf(bills[turn]!), sale()];
        await owner.save(...writes);
        for (const { data } of writes) touched.add(data.id);
      }
      const page = (await owner.pull(pages.at(-1)?.cursor, newPhone)).body;
      for (const { id } of page.changes.documents ?? []) expect(touched.has(id)).toBe(!page.older);
      pages.push(page);
    }
    const { cursor, ...whole } = await owner.pullAll();
    for (const [collection, records] of Object.entries(booksFrom(pages))) {
      expect(new Set<object>(records)).toEqual(new Set<object>(whole[collection as keyof typeof whole]));
    }
  });
});

test('pages are bounded by count and by bytes', async () => {
  const owner = await server.openShop();
  const { cursor } = await owner.pullAll();
  await owner.save(...times(1100, () => sale()));
  const lines = times(2000, () => line('1', '0', { name: 'n'.repeat(200) }));
  await owner.save(...times(7, () => sale({ lines, tenders: [] })));

  for (const pages of [await owner.pages(), await owner.pages(cursor)]) {
    expect(booksFrom(pages).documents).toHaveLength(1107);
    expect(Math.max(...pages.map(historyOn))).toBeLessThanOrEqual(1000);
    expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(3_000_000);
  }
});

test('a phone learns which of its own writes are included, never later than their effects', async () => {
  const owner = await server.openShop();
  const device = randomUUID();
  const ada = customer();
  await owner.save(ada);
  const { cursor } = await owner.pullAll();
  const accepted = times(3, () => invoice(ada, '1'));
  await owner.push([...accepted, sale({ tenders: [] })], { deviceId: device });
  await owner.save(sale());

  const pages = await owner.pages(cursor, { device, limit: '1' });
  const firstEffect = pages.findIndex(({ changes }) => countChanges(changes) > 0);
  const included = (some: PullPage[]) => some.flatMap((page) => page.included ?? []);
  expect(included(pages)).toEqual(accepted.map(({ id }) => id));
  expect(included(pages.slice(0, firstEffect))).toEqual(included(pages));
  expect(included(await owner.pages(cursor, { device: randomUUID() }))).toEqual([]);
});

describe('a push that asks for its page', () => {
  test.each([
    ['owner', 'caught up'],
    ['owner', 'behind'],
    ['cashier', 'caught up'],
    ['cashier', 'behind'],
  ])('gets what a pull would: %s, %s', async (role, state) => {
    const owner = await server.openShop();
    await server.setPremium(owner.email);
    const [ada, rice] = [customer(), product({ cost: '60', trackStock: true })];
    await owner.save(ada, rice);
    const pusher = role === 'owner' ? owner : await owner.hire();
    const { cursor } = await pusher.pullAll();
    if (state === 'behind') await owner.save(sale());

    const sold = invoice(ada, '100', { lines: [line('2', '100', { productId: rice.data.id })] });
    const { status, body } = await pusher.push([sold, sale({ tenders: [] })], { cursor, pull: true });
    expect(status).toBe(422);
    expect(recordOf(body.page?.changes.documents, sold).total).toBe('200.00');
    expect(body.page).toEqual({ ...(await pusher.pull(cursor)).body, now: expect.any(String) });
  });
});

test('a change of role starts the reader from nothing', async () => {
  const owner = await server.openShop();
  await server.setPremium(owner.email);
  await owner.save(product({ cost: '60' }));
  const staff = await owner.hire();
  const { cursor } = await staff.pullAll();
  await owner.save(write('member.save', { ...staff.member, maxDiscountPct: '50' }));
  expect((await staff.pull(cursor)).body).not.toHaveProperty('reset');

  await owner.save(write('member.save', { ...staff.member, role: 'manager' }));
  const page = (await staff.pull(cursor)).body;
  expect(page).toMatchObject({ reset: true, changes: { products: [{ cost: '60.00' }] } });
  expect((await staff.pull(page.cursor)).body).not.toHaveProperty('reset');
});

test('a polling reader is told once when Premium runs out', async () => {
  const owner = await server.openShop();
  await server.setPremium(owner.email);
  const { cursor, businesses } = await owner.pullAll();
  expect(businesses).toMatchObject([{ premium: true }]);

  // Like the passing of time, this gives the record no new version.
  await server.sql(`UPDATE businesses SET premium_until = now() - interval '1 s' WHERE id = $1`, [
    owner.businessId,
  ]);
  const page = (await owner.pull(cursor)).body;
  expect(page.changes).toMatchObject({ businesses: [{ premium: false }] });
  expect((await owner.pull(page.cursor)).body.changes).toEqual({});
});

test('a malformed cursor or query is a 400', async () => {
  const owner = await server.openShop();
  const { cursor } = await owner.pullAll();
  for (const since of ['0', cursor.slice(1), `${cursor}A`, '_'.repeat(64), 'A'.repeat(64)]) {
    expect(refusal(await owner.pull(since))).toBe('400 bad_cursor');
  }
  for (const query of ['since=a&since=b', 'limit=0', 'limit=many', 'device=mine']) {
    expect(refusal(await owner.call('GET', `/sync?${query}`))).toBe('400 invalid');
  }
});

test('with headers both ways, an idle pull is under 1 KB and a three-line sale under 4 KB', async () => {
  const owner = await server.openShop();
  const [ada, products] = [customer(), times(3, () => product())];
  await owner.save(ada, ...products);
  const { cursor } = await owner.pullAll();
  const deviceId = randomUUID();

  const bytesFor = (path: string, body?: object) =>
    new Promise<number>((resolve, reject) => {
      const headers = {
        accept: 'application/json, text/plain, */*',
        'accept-encoding': 'gzip',
        'user-agent': 'okhttp/4.12.0',
        authorization: `Bearer ${owner.session.token}`,
        ...(body && { 'content-type': 'application/json' }),
      };
      request(server.url + path, { method: body ? 'POST' : 'GET', headers, agent: false }, (response) => {
        const { socket, statusCode } = response;
        if (statusCode !== 200) reject(new Error(`Answered ${statusCode}`));
        response.resume().on('end', () => resolve(socket.bytesRead + socket.bytesWritten));
      }).end(JSON.stringify(body));
    });

  expect(await bytesFor(`/sync?since=${cursor}&device=${deviceId}`)).toBeLessThan(1000);
  const lines = products.map(({ data }) =>
    line('2', '100', { productId: data.id, name: 'Long grain rice 5 kg' }),
  );
  const envelope = { businessId: owner.businessId, deviceId, cursor, pull: true, sentAt: new Date() };
  expect(await bytesFor('/sync', { ...envelope, writes: [invoice(ada, '0', { lines })] })).toBeLessThan(4000);
});
