import { randomUUID } from 'node:crypto';

import { beforeAll, expect, test, vi } from 'vitest';

import { ALL_DAYS, DAY_MS, shiftDay } from '@/core/dates';
import { startPhone } from '@/dev/headless-phone';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { SHOP } from '@/test/support/test-shop';

const OWNER_EMAIL = 'owner@example.com';
const START_DAY = '2027-01-01';
const DAY_COUNT = 60;
const ENTRIES_PER_DAY = 10;

let owner;
/** Has `ENTRIES_PER_DAY` entries on every day. */
let frequentUid;
/** Has one entry, on `START_DAY`. */
let infrequentUid;

beforeAll(async () => {
  let nowMs = Date.parse(`${START_DAY}T12:00:00Z`);
  const server = new SyncServer(randomUUID, () => nowMs);
  const network = { adapter: server.adapter, now: () => nowMs };
  owner = await startPhone({ ...network, session: server.signIn(OWNER_EMAIL), shop: SHOP });
  server.setPremium(OWNER_EMAIL, '2099-01-01T00:00:00.000Z');
  await owner.books.sync();

  async function hireCashier(email) {
    const data = { id: randomUUID(), email, role: 'cashier', maxDiscountPct: '0', canVoid: false };
    await owner.books.save([{ type: 'member.save', data }]);
    await owner.books.sync();
    const { books } = await startPhone({ ...network, session: server.join(email) });
    await books.sync();
    return books;
  }

  async function addCustomers(books, names) {
    await books.save(names.map((name) => ({ type: 'customer.save', data: { id: randomUUID(), name } })));
    nowMs += 1_000;
    await books.sync();
    await owner.books.sync();
  }

  const frequent = await hireCashier('frequent@example.com');
  const infrequent = await hireCashier('infrequent@example.com');
  frequentUid = frequent.store.getState().me.uid;
  infrequentUid = infrequent.store.getState().me.uid;

  await addCustomers(infrequent, ['Only']);
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    await addCustomers(
      frequent,
      Array.from({ length: ENTRIES_PER_DAY }, (_, index) => `${dayIndex}/${index}`),
    );
    nowMs += DAY_MS;
  }
}, 60_000);

const listActivity = (query) => owner.books.history.listActivity({ range: ALL_DAYS, limit: 40, ...query });

async function countDaysRead(query) {
  const multiGet = vi.spyOn(owner.parts.storage, 'multiGet');
  await listActivity(query);
  const keys = multiGet.mock.calls.flat(2);
  multiGet.mockRestore();
  return new Set(keys.filter((key) => key.includes('activity/'))).size;
}

test('returns the newest entries first, up to limit', async () => {
  const { items, more } = await listActivity({ uid: frequentUid, limit: 3 });
  expect(items.map(({ params }) => params.name)).toEqual(['59/9', '59/8', '59/7']);
  expect(more).toBe(true);
});

test("returns each of a member's entries once, archived or not", async () => {
  const { items, more } = await listActivity({ uid: frequentUid, limit: Infinity });
  expect(items).toHaveLength(DAY_COUNT * ENTRIES_PER_DAY);
  expect(more).toBe(false);
});

test('includes both ends of range', async () => {
  const range = { from: shiftDay(START_DAY, 1), to: shiftDay(START_DAY, 2) };
  expect((await listActivity({ uid: frequentUid, range })).items).toHaveLength(2 * ENTRIES_PER_DAY);
});

test('reads one day from storage for a member with one old entry', async () => {
  expect(await countDaysRead({ uid: infrequentUid })).toBe(1);
});

test("reads only the newest days for the first page of everyone's entries", async () => {
  expect(await countDaysRead({ uid: null })).toBeLessThan(10);
});

test('an aborted query stops after its first day', async () => {
  const where = vi.fn(() => false);
  await owner.books.history.latest('activity', { limit: 10, where, signal: AbortSignal.abort() });
  expect(where).toHaveBeenCalledTimes(ENTRIES_PER_DAY);
});
