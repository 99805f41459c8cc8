import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { shiftDay } from '@/core/dates';
import { startPhone } from '@/dev/headless-phone';
import { memoryStorage } from '@/dev/stand-ins/memory-storage';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { SHOP, TODAY, cash, line, saleData } from '@/test/support/test-shop';

const PRODUCT_ID = randomUUID();
const PAGE_SIZE = 20;

function buildSale(date) {
  const lines = [line('1', '5', { productId: PRODUCT_ID })];
  return { type: 'sale.create', data: saleData(lines, { date, tenders: cash('5') }) };
}

function listRecentDays(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => shiftDay(TODAY, -index));
}

/** Returns a second device that has downloaded one sale for each of `dates`, uploaded in that order. */
async function restoreShop(dates) {
  const server = new SyncServer(randomUUID, Date.now);
  const network = { adapter: server.adapter, pause: async () => undefined };
  const first = await startPhone({ ...network, session: server.signIn('owner@example.com'), shop: SHOP });
  server.setPremium('owner@example.com', '2999-01-01T00:00:00.000Z');
  await first.books.sync();
  await first.books.save([
    { type: 'product.save', data: { id: PRODUCT_ID, name: 'Rice', price: '5', trackStock: true } },
    ...dates.map(buildSale),
  ]);
  await first.books.sync();

  const storage = memoryStorage();
  const { books } = await startPhone({ ...network, storage, session: server.signIn('owner@example.com') });
  await books.sync();
  return { books, storage };
}

async function countKeysReadForFirstPage(dayCount) {
  const { books, storage } = await restoreShop(listRecentDays(dayCount));
  const multiGet = vi.spyOn(storage, 'multiGet');
  await books.history.listMovements(PRODUCT_ID, PAGE_SIZE);
  return multiGet.mock.calls.flatMap(([keys]) => keys).length;
}

test('the first page has the newest movements, even if older ones were uploaded later', async () => {
  const { books } = await restoreShop(listRecentDays(100));
  const { items, more } = await books.history.listMovements(PRODUCT_ID, PAGE_SIZE);
  expect(items.map(({ date }) => date)).toEqual(listRecentDays(PAGE_SIZE));
  expect(more).toBe(true);
});

test('a pending movement is listed with the stored ones', async () => {
  const { books } = await restoreShop(listRecentDays(2));
  await books.save([buildSale(TODAY)]);
  const { items } = await books.history.listMovements(PRODUCT_ID, PAGE_SIZE);
  expect(items).toHaveLength(3);
});

test('the first page reads no more storage keys as the history grows', async () => {
  const expected = await countKeysReadForFirstPage(60);
  expect(expected).toBeGreaterThan(0);
  expect(await countKeysReadForFirstPage(400)).toBe(expected);
});
