/** A Premium shop on the in-memory server. The owner's phone counts what is read from its storage. */
import { randomUUID } from 'node:crypto';

import { shiftDay, type Day } from '@/core/dates';
import { startPhone } from '@/dev/headless-phone';
import { syncFully } from '@/dev/sample-shop';
import { memoryStorage } from '@/dev/stand-ins/memory-storage';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import type { Intent } from '@/src/data/saving';

import { SHOP, TODAY, cash, line, saleData } from './test-shop';

const OWNER_EMAIL = 'owner@example.com';
const getTime = () => Date.parse(`${TODAY}T08:00:00Z`);

export function createCashSale(amount: string, date: Day = TODAY) {
  const data = saleData([line('1', amount)], { type: 'receipt', date, tenders: cash(amount) });
  return { type: 'sale.create', data } as Intent;
}

/** Ten sales of 1.00 on each of `dayCount` days, ending on `lastDay`. */
export function createDailySales(lastDay: Day, dayCount: number) {
  return Array.from({ length: dayCount * 10 }, (_, index) =>
    createCashSale('1', shiftDay(lastDay, -Math.floor(index / 10))),
  );
}

export async function openMeteredShop() {
  const server = new SyncServer(randomUUID, getTime);
  const network = { adapter: server.adapter, now: getTime, pause: async () => undefined };
  const storage = memoryStorage();
  const { multiGet } = storage;
  let readSizes: number[] = [];
  storage.multiGet = async (keys) => {
    const pairs = await multiGet(keys);
    readSizes.push(pairs.reduce((size, [, value]) => size + (value?.length ?? 0), 0));
    return pairs;
  };

  const { books, parts } = await startPhone({
    ...network,
    storage,
    session: server.signIn(OWNER_EMAIL),
    shop: SHOP,
  });
  server.setPremium(OWNER_EMAIL, '2028-01-01T00:00:00.000Z');
  await syncFully(books);

  async function saveAndSync(intents: readonly Intent[]) {
    await books.save(intents);
    await syncFully(books);
  }

  /** The number of characters in each batch that `action` reads from the owner's storage. */
  async function measureReads(action: () => Promise<unknown>) {
    readSizes = [];
    await action();
    return [...readSizes];
  }

  async function hireStaff(role: 'manager' | 'cashier', name: string) {
    const email = `${name.toLowerCase()}@example.com`;
    const data = { id: randomUUID(), email, name, role, maxDiscountPct: '100', canVoid: true };
    await saveAndSync([{ type: 'member.save', data }]);
    const phone = await startPhone({ ...network, session: server.join(email) });
    await syncFully(phone.books);
    return phone.books;
  }

  /** A second phone of the owner's, whose connection drops after `pageCount` pages of its first sync. */
  async function openInterruptedPhone(pageCount: number) {
    let requestCount = 0;
    const adapter: typeof server.adapter = async (config) => {
      requestCount += 1;
      if (requestCount > pageCount) throw new Error('Network Error');
      return server.adapter(config);
    };
    const phone = await startPhone({ ...network, adapter, session: server.signIn(OWNER_EMAIL) });
    await phone.books.sync();
    return phone.books;
  }

  return {
    books,
    storage,
    saveAndSync,
    measureReads,
    hireStaff,
    openInterruptedPhone,
    restartPhone: async () => (await startPhone(parts)).books,
    getServerRecords: () => server.shopOf(OWNER_EMAIL).books.changes(),
  };
}
