import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { COLLECTIONS, type Changes } from '@/core/collections';
import { MemoryShop } from '@/dev/stand-ins/memory-shop';
import {
  shopSettings,
  startTestServer,
  write,
  type TestServer,
  type TestUser,
  type TestWrite,
} from '@/test/support/server';
import {
  adjustment,
  cash,
  customer,
  invoice,
  line,
  minutesAgo,
  oneOfEach,
  payment,
  product,
  refusal,
  returnOf,
  sale,
  times,
  voidOf,
} from '@/test/support/server-writes';

let server: TestServer;
// With one connection, any query that leaves its transaction for the pool would wait for ever.
beforeAll(
  async () => void (server = await startTestServer({ settings: { poolSize: 1, logLevel: 'silent' } })),
);
afterAll(() => server.close());

const AWKWARD = `O'Neil "$1" \\n \\u0000 {a,b} NULL %s\t\u0001\u001f\n\u2028 ₦ 😀 عربى`;

function byId(changes: Changes) {
  return COLLECTIONS.map((name) =>
    Object.fromEntries(changes[name]?.map((record) => [record.id, record]) ?? []),
  );
}

/** A Premium shop whose every push is also run through the rules in memory. */
async function shadowedShop() {
  const owner = await server.openShop();
  await server.setPremium(owner.email);
  const manager = await owner.hire({ role: 'manager', canVoid: true });
  const { cursor, ...start } = await owner.pullAll();
  const shadow = new MemoryShop();
  shadow.change(start);
  const deviceId = randomUUID();

  return {
    owner,
    manager,
    async push(user: TestUser, writes: TestWrite[]) {
      const { results } = (await user.push(writes, { deviceId })).body;
      for (const [index, each] of writes.entries()) {
        const made = { writeId: each.id, at: each.at, now: minutesAgo(0), numbering: 'final' } as const;
        expect(results[index]).toEqual(await shadow.apply(each, { ...user.session, deviceId, ...made }));
      }
      return results;
    },
    async expectSameBooks() {
      expect(byId(await owner.pullAll())).toStrictEqual(byId(shadow.books.changes()));
    },
  };
}

test('every kind of record comes back exactly as the rules made it', async () => {
  const { owner, manager, push, expectSameBooks } = await shadowedShop();
  const { groundwork, writes } = oneOfEach(owner.businessId);
  const texts = { name: AWKWARD, address: AWKWARD, phone: 'null', taxId: '', footer: AWKWARD };
  const bank = { bankName: AWKWARD, accountName: null, accountNumber: '007' };
  const settings = shopSettings({
    id: owner.businessId,
    ...texts,
    bank,
    defaultTaxRate: '7.500',
    roundTo: '0.5',
  });
  const ada = customer({ name: AWKWARD, creditLimit: '9999999999999.99' });
  const foreign = { currency: 'EUR', fxRate: '0.0000000010', date: '1900-01-01', dueDate: '2999-12-31' };
  const reminder = { customerId: ada.data.id, remindAt: '2999-12-31T23:59:59.999999-11:30' };

  const results = [
    ...(await push(owner, [...groundwork, ...Object.values(writes), write('business.save', settings)])),
    ...(await push(manager, [
      ada,
      invoice(ada, '0', {
        ...foreign,
        tempNumber: AWKWARD,
        lines: [line('1000.010', '99999999', { name: AWKWARD })],
      }),
    ])),
    ...(await push(owner, [write('reminder.save', reminder), payment(ada, '0.1', { note: AWKWARD })])),
  ];
  expect(results.filter(({ ok }) => !ok)).toEqual([]);
  await expectSameBooks();
});

test('random trading, in batches of many sizes, leaves the same books as the rules do in memory', async () => {
  const { owner, manager, push, expectSameBooks } = await shadowedShop();
  const step = fc.record({
    kind: fc.nat(9),
    pick: fc.nat(1000),
    cents: fc.integer({ min: 1, max: 30_000 }),
    day: fc.integer({ min: 10, max: 14 }),
  });
  const steps = fc.sample(fc.noBias(step), { seed: 20, numRuns: 900 });
  const batches = times(61, (turn) => steps.splice(0, turn === 40 ? 400 : 1 + (turn % 15)));
  const customers = times(4, () => customer());
  const rice = product({ trackStock: true, cost: '3' });
  await push(owner, [...customers, rice]);
  const facts: ReturnType<typeof write>[] = [];

  for (const [turn, batch] of batches.entries()) {
    const writes = batch.map(({ kind, pick, cents, day }) => {
      const [who, earlier] = [customers[pick % 4]!, facts.at(-1 - (pick % Math.min(facts.length, 30)))];
      const [amount, date] = [(cents / 100).toFixed(2), `2026-03-${day}`];
      if (kind === 0 && earlier) return voidOf(earlier);
      if (kind === 1 && earlier) facts.push(returnOf(earlier, { date }));
      else if (kind === 2)
        facts.push(adjustment(who, ['opening', 'write_off', 'refund'][cents % 3]!, amount));
      else if (kind <= 6) facts.push(payment(who, amount, { date }));
      else {
        const lines = [line('1.5', amount, { productId: rice.data.id })];
        facts.push(
          invoice(who, '0', { date, lines, taxRate: '7.5', tenders: cash(pick % 3 ? '0' : amount) }),
        );
      }
      return facts.at(-1)!;
    });
    await push(turn % 2 ? owner : manager, writes);
  }
  expect((await owner.pullAll()).documents.filter(({ voided }) => voided).length).toBeGreaterThan(5);
  await expectSameBooks();
});

test.each([0, 299])(
  'a statement that fails at write %i of a long batch takes the whole batch with it',
  async (place) => {
    const owner = await server.openShop();
    const { cursor } = await owner.pullAll();
    const writes = times(300, (index) => sale({ tempNumber: index === place ? owner.businessId : 'K7QF' }));
    await server.sql(
      `ALTER TABLE documents ADD CONSTRAINT planted CHECK (temp_number <> '${owner.businessId}')`,
    );
    expect(refusal(await owner.push(writes))).toBe('500 server_error');
    expect((await owner.pull(cursor)).body.cursor).toBe(cursor);

    await server.sql('ALTER TABLE documents DROP CONSTRAINT planted');
    expect((await owner.save(...writes)).at(-1)).toMatchObject({ number: 'RCT-0300' });
  },
);

test('deleting a business deletes all of its rows, and no others', async () => {
  const [doomed, kept] = [await shadowedShop(), await shadowedShop()];
  for (const { owner, manager, push } of [doomed, kept]) {
    const { groundwork, writes } = oneOfEach(owner.businessId);
    await push(manager, groundwork);
    await push(owner, Object.values(writes));
  }

  await server.sql('DELETE FROM businesses WHERE id = $1', [doomed.owner.businessId]);
  const tables = await server.sql<{ name: string }>(
    `SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'business_id'`,
  );
  const leftovers = tables.map(({ name }) => `SELECT '${name}' FROM ${name} WHERE business_id = $1`);
  expect(await server.sql(leftovers.join(' UNION '), [doomed.owner.businessId])).toEqual([]);
  await kept.expectSameBooks();
  await doomed.manager.foundShop();
});
