import { randomUUID } from 'node:crypto';

import { afterEach, describe, expect, test, vi } from 'vitest';

import { DAY_MS, shiftDay } from '@/core/dates';
import { problem } from '@/core/errors';
import { startPhone } from '@/dev/headless-phone';
import { memoryStorage } from '@/dev/stand-ins/memory-storage';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { SHOP, TODAY, line, refusalOf, saleData } from '@/test/support/test-shop';

import { scheduleSync } from './sync/schedule';

const OWNER = 'owner@example.com';

async function openShop() {
  const clock = { ahead: 0 };
  const server = new SyncServer(randomUUID, () => Date.now() + clock.ahead);
  const phoneOf = async (session, more = {}) => {
    const values = new Map();
    const parts = {
      adapter: server.adapter,
      pause: async () => undefined,
      storage: memoryStorage(values),
      ...more,
    };
    return { values, ...(await startPhone({ ...parts, session, shop: SHOP })) };
  };
  const phone = await phoneOf(server.signIn(OWNER));
  const customerId = randomUUID();
  await phone.books.save([{ type: 'customer.save', data: { id: customerId, name: 'Ada' } }]);
  await phone.books.sync();

  const sale = (price = '10', more = {}) => ({
    type: 'sale.create',
    data: saleData([line('1', price)], { id: phone.books.newId(), customerId, ...more }),
  });
  return {
    ...{ ...phone, server, clock, phoneOf, sale, customerId },
    owed: (books) => books.store.getState().customers.get(customerId)?.balance,
    restart: async () => (await startPhone(phone.parts)).books,
    history: (days) =>
      Array.from({ length: days * 10 }, (_, index) =>
        sale('1', { date: shiftDay(TODAY, Math.floor(index / 10) - days) }),
      ),
  };
}

afterEach(() => void vi.useRealTimers());

describe('saving', () => {
  test('needs no network, survives a restart, and gets its final number later', async () => {
    const { server, books, sale, restart, owed } = await openShop();
    const { data } = sale();
    server.failing = 'request';
    const { tempNumber } = (await books.save([{ type: 'sale.create', data }])).documents[0];
    await books.sync();
    expect(books.store.getState()).toMatchObject({ waiting: 1, sync: { trouble: { code: 'unreachable' } } });

    const again = await restart();
    expect([owed(again), again.store.getState().markOf(data.id), tempNumber]).toEqual([
      '10.00',
      'pending',
      expect.stringMatching(/^\w{4}-0001$/),
    ]);
    server.failing = null;
    await again.sync();
    expect(await again.history.fact(data.id)).toMatchObject({ number: 'INV-0001', tempNumber });
    expect(again.store.getState().markOf(data.id)).toBeUndefined();
  });

  test('does not wait for a sync that hangs', async () => {
    const { phoneOf, server, sale, owed } = await openShop();
    let adapter = server.adapter;
    const { books } = await phoneOf(server.signIn(OWNER), { adapter: (config) => adapter(config) });
    await books.sync();
    adapter = () => new Promise(() => undefined);
    void books.sync();
    await books.save([sale()]);
    expect(owed(books)).toBe('10.00');
  });

  test('makes one sale of a double tap, and never swallows a different one under the same id', async () => {
    const { books, sale, owed } = await openShop();
    const intent = sale();
    await Promise.all([books.save([intent]), books.save([intent])]);
    await books.sync();
    await books.save([intent]);
    expect(owed(books)).toBe('10.00');
    expect(await refusalOf(books.save([sale('99', { id: intent.data.id })]))).toBe('id_taken');
  });

  test('says "not saved" when the storage fails, shows nothing, and works on the next try', async () => {
    const { books, parts, sale, owed } = await openShop();
    const intent = sale();
    vi.spyOn(parts.storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
    expect([await refusalOf(books.save([intent])), owed(books)]).toEqual(['not_saved', '0.00']);
    await books.save([intent]);
    expect(owed(books)).toBe('10.00');
  });

  test('uses up its draft, even if the app dies first', async () => {
    const { books, parts, sale, restart } = await openShop();
    const intent = sale();
    await books.drafts.write('cart', { id: intent.data.id });
    vi.spyOn(parts.storage, 'multiRemove').mockRejectedValueOnce(new Error('killed'));
    await books.save([intent], { draft: 'cart' });
    const again = await restart();
    expect(await again.drafts.read('cart')).toBeNull();

    await again.drafts.write('cart', { id: 'next' });
    expect(await (await restart()).drafts.read('cart')).toEqual({ id: 'next' });
  });

  test('keeps the longest document in values that Android can read', async () => {
    const { books, values, sale, restart } = await openShop();
    const intent = sale('1', {
      lines: Array(2_000).fill(line('1', '1', { name: '🍚'.repeat(100) + 'क'.repeat(99) })),
    });
    await books.save([intent]);
    const sizes = () =>
      [...values.values()].map((text) => (text.isWellFormed() ? Buffer.byteLength(text) : Infinity));
    expect(Math.max(...sizes())).toBeLessThan(500_000);
    await (await restart()).sync();
    expect(Math.max(...sizes())).toBeLessThan(500_000);
    expect(await (await restart()).history.fact(intent.data.id)).toMatchObject({
      number: 'INV-0001',
      total: '2000.00',
    });
  });
});

describe('a refused write', () => {
  async function refusedSale() {
    const shop = await openShop();
    const intent = shop.sale('500');
    shop.server.refusing = ({ data }) =>
      data.id === intent.data.id ? problem('discount_limit', { limit: 5 }) : null;
    await shop.books.save([intent]);
    await shop.books.save(shop.history(10));
    await shop.books.sync();
    shop.server.refusing = () => null;
    const books = await shop.restart();
    return { ...shop, books, id: intent.data.id, writeId: books.store.getState().refused[0].write.id };
  }

  test('holds up nothing, drops out of the figures and stays on show', async () => {
    const { books, id, owed } = await refusedSale();
    expect([owed(books), (await books.history.getDaySales(TODAY)).sold]).toEqual(['100.00', '0.00']);
    expect(books.store.getState().markOf(id).refusal.message).toBe('Your discount limit is 5%.');
    expect((await books.history.documentList({ limit: 1 })).items).toMatchObject([
      { id, total: '500.00', customerName: 'Ada' },
    ]);
  });

  test.each([
    ['retried', ({ books, writeId }) => books.retry(writeId), '600.00'],
    ['discarded', ({ books, writeId }) => books.discard(writeId), '100.00'],
    ['corrected', ({ books, id, sale }) => books.save([sale('50', { id })]), '150.00'],
  ])('can be %s', async (_, act, balance) => {
    const shop = await refusedSale();
    await act(shop);
    const books = await shop.restart();
    await books.sync();
    expect([shop.owed(books), books.store.getState().refused]).toEqual([balance, []]);
  });
});

describe('starting', () => {
  test('reads no history', async () => {
    const { books, parts, history, restart } = await openShop();
    await books.save(history(30));
    await books.sync();
    const reads = vi.spyOn(parts.storage, 'multiGet');
    const again = await restart();
    expect(reads.mock.calls.flat(2).filter((key) => /documents|list|live|older|kept/.test(key))).toEqual([]);
    await again.history.documentList({ limit: 5 });
    expect(reads.mock.calls.flat(2).filter((key) => /\/list\/[\d-]+$/.test(key))).toHaveLength(1);
  });

  test('a new phone sells before old history has arrived, and an interrupted restore resumes', async () => {
    const { books, server, phoneOf, history, sale, owed } = await openShop();
    await books.save(history(700));
    await books.sync();

    let [pulled, pagesLeft] = [0, 6];
    const adapter = async (config) => {
      if ((pagesLeft -= 1) < 0) throw new Error('Network Error');
      const reply = await server.adapter(config);
      pulled += reply.data.split('"lines"').length - 1;
      return reply;
    };
    const phone = await phoneOf(server.signIn(OWNER), { adapter });
    await phone.books.sync();
    const { books: restarted } = await startPhone(phone.parts);
    expect(restarted.store.getState().sync.progress).toBeCloseTo(5 / 7, 1);
    expect((await restarted.history.documentList({ limit: 1 })).items[0].number).toBe('INV-7000');
    await restarted.save([sale()]);
    expect(owed(restarted)).toBe('7010.00');

    [pulled, pagesLeft] = [0, Infinity];
    await restarted.sync();
    expect([pulled, restarted.store.getState().sync.progress]).toEqual([
      expect.toSatisfy((count) => count < 2_100),
      null,
    ]);
    expect((await restarted.history.latest('list', { limit: Infinity })).items).toHaveLength(7_001);
  });

  test('refuses books of a newer format, and leaves them as they are', async () => {
    const { values, restart } = await openShop();
    const key = [...values.keys()].find((each) => each.endsWith('/head'));
    values.set(key, JSON.stringify({ format: 99 }));
    expect([await refusalOf(restart()), values.get(key)]).toEqual(['newer_format', '{"format":99}']);
  });
});

describe('sessions', () => {
  test('an ended session keeps unsent work for its user, and shows the next user none of it', async () => {
    const { books, api, parts, server, sale, owed } = await openShop();
    await books.save([sale()]);
    server.endSessions();
    await books.sync();
    expect(api.session.getState()).toMatchObject({ account: null, ended: { code: 'signed_out' } });

    const next = await startPhone({ ...parts, session: server.signIn('next@example.com'), shop: SHOP });
    expect([owed(next.books), next.books.store.getState().waiting]).toEqual([undefined, 0]);
    await api.begin(server.signIn('next@example.com'));
    await books.sync();
    expect(books.store.getState()).toMatchObject({ waiting: 1, sync: { trouble: { code: 'signed_out' } } });

    await (await startPhone({ ...parts, session: server.signIn(OWNER) })).books.sync();
    expect(server.shopOf(OWNER).books.changed('documents').size).toBe(1);
  });

  test.each([
    [200, 1],
    [401, 1],
    [502, 3],
  ])("a proxy's %i page is taken for no connection, after %i tries", async (status, tries) => {
    const { parts, sale } = await openShop();
    const adapter = vi.fn(async (config) => ({
      status,
      headers: {},
      config,
      data: '<h1>Log in to the Wi-Fi</h1>',
    }));
    const { books, api } = await startPhone({ ...parts, adapter });
    await books.save([sale()]);
    await books.sync();
    expect(books.store.getState()).toMatchObject({ waiting: 1, sync: { trouble: { code: 'unreachable' } } });
    expect([adapter.mock.calls.length, api.session.getState().account.email]).toEqual([tries, OWNER]);
  });

  test("a disabled member's writes wait, and arrive once they are enabled again", async () => {
    const { books, server, phoneOf, sale, owed } = await openShop();
    const member = {
      id: randomUUID(),
      email: 'cashier@example.com',
      role: 'cashier',
      maxDiscountPct: '0',
      canVoid: false,
    };
    const setDisabled = (disabled) =>
      books.save([{ type: 'member.save', data: { ...member, disabled } }]).then(books.sync);
    server.setPremium(OWNER, '2099-01-01T00:00:00.000Z');
    await books.sync();
    await setDisabled(false);
    const cashier = await phoneOf(server.join(member.email));
    await cashier.books.sync();

    await setDisabled(true);
    await cashier.books.save([sale()]).then(cashier.books.sync);
    const { books: restarted } = await startPhone(cashier.parts);
    expect(restarted.store.getState()).toMatchObject({
      waiting: 1,
      sync: { lockout: { code: 'member_disabled' } },
    });
    await setDisabled(false);
    await restarted.sync().then(books.sync);
    expect([owed(books), restarted.store.getState().sync.lockout]).toEqual(['10.00', null]);
  });
});

test('confirmed writes are kept for thirty days, then let go', async () => {
  const { books, values, clock, history } = await openShop();
  const [first] = history(1);
  const isKeptAfter = async (days, intents = []) => {
    clock.ahead = days * DAY_MS;
    await books.save([...intents, ...history(8)]).then(books.sync);
    return [...values].some(([key, text]) => key.includes('/kept/') && text.includes(first.data.id));
  };
  expect([await isKeptAfter(0, [first]), await isKeptAfter(30), await isKeptAfter(31)]).toEqual([
    true,
    true,
    false,
  ]);
});

test('the schedule syncs after a write, polls ever more slowly, and rests in the background', async () => {
  const { books, sale } = await openShop();
  vi.useFakeTimers();
  const sync = vi.fn(books.sync);
  const schedule = scheduleSync({ store: books.store, sync });
  const syncsIn = async (ms) => {
    sync.mockClear();
    await vi.advanceTimersByTimeAsync(ms);
    return sync.mock.calls.length;
  };

  expect([await syncsIn(60_000), await syncsIn(540_000)]).toEqual([5, 10]);
  await books.save([sale()]);
  expect([await syncsIn(1), books.store.getState().waiting]).toEqual([1, 0]);
  schedule.pause();
  expect(await syncsIn(600_000)).toBe(0);
  schedule.resume();
  expect(await syncsIn(1)).toBe(1);
  schedule.stop();
});
