/** Every write type and every synced collection, for each kind of caller on each plan. */
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { COLLECTIONS, type Collection } from '@/core/collections';
import type { WriteType } from '@/core/writes';
import {
  startTestServer,
  write,
  type TestServer,
  type TestStaff,
  type TestUser,
} from '@/test/support/server';
import {
  cash,
  line,
  oneOfEach,
  outcomes,
  product,
  recordOf,
  refusal,
  sale,
} from '@/test/support/server-writes';

/** A `voider` is a cashier with the right to void. */
const CALLERS = ['owner', 'manager', 'cashier', 'voider', 'disabled', 'stranger'] as const;
type Caller = (typeof CALLERS)[number];
type Plan = 'free' | 'premium' | 'lapsed';

const OWNER: Caller[] = ['owner'];
const CATALOG: Caller[] = ['owner', 'manager'];
const VOIDERS: Caller[] = ['owner', 'voider'];
const ALL: Caller[] = ['owner', 'manager', 'cashier', 'voider'];

const WRITERS: Record<WriteType, [Caller[], needsPremium?: true]> = {
  'business.save': [OWNER],
  'member.save': [OWNER, true],
  'reminder.save': [OWNER],
  'customer.save': [ALL],
  'customer.remind': [ALL],
  'product.save': [CATALOG],
  'category.save': [CATALOG, true],
  'supplier.save': [CATALOG, true],
  'stock.receive': [CATALOG, true],
  'stock.adjust': [CATALOG, true],
  'sale.create': [ALL],
  'payment.create': [ALL],
  'return.create': [['owner', 'manager', 'voider']],
  'adjustment.create': [VOIDERS],
  'document.void': [VOIDERS],
  'payment.void': [VOIDERS],
  'adjustment.void': [VOIDERS],
};

const READERS: Record<Collection, Caller[]> = {
  businesses: ALL,
  members: ALL,
  categories: ALL,
  products: ALL,
  customers: ALL,
  documents: ALL,
  payments: ALL,
  adjustments: ALL,
  suppliers: CATALOG,
  stockMovements: CATALOG,
  reminders: OWNER,
  activity: OWNER,
};

function readRefusal(caller: Caller, plan: Plan): string | null {
  if (caller === 'disabled') return '403 member_disabled';
  return caller === 'owner' || caller === 'stranger' || plan === 'premium' ? null : '403 premium_lapsed';
}

function expectedOutcome(type: WriteType, caller: Caller, plan: Plan): string {
  const [writers, needsPremium] = WRITERS[type];
  if (caller === 'stranger') return type === 'business.save' ? 'id_taken' : 'no_business';
  if (caller === 'disabled') return '403 member_disabled';
  if (caller !== 'owner' && plan === 'free') return '403 premium_lapsed';
  if (caller !== 'owner' && plan === 'lapsed') return 'premium_lapsed';
  if (!writers.includes(caller)) return 'not_allowed';
  return needsPremium && plan !== 'premium' ? 'premium_required' : 'ok';
}

let server: TestServer;
let users: Record<Caller, TestUser> & { cashier: TestStaff };

beforeAll(async () => {
  server = await startTestServer();
  const owner = await server.openShop();
  await server.setPremium(owner.email);
  const [manager, cashier, voider, disabled, stranger] = await Promise.all([
    owner.hire({ role: 'manager' }),
    owner.hire(),
    owner.hire({ canVoid: true }),
    owner.hire({ role: 'manager', canVoid: true }),
    server.signUp(),
  ]);
  users = { owner, manager, cashier, voider, disabled, stranger };
  const { groundwork, writes } = oneOfEach(owner.businessId);
  await owner.save(
    write('member.save', { ...disabled.member, disabled: true }),
    ...groundwork,
    ...Object.values(writes),
  );
  await cashier.save(sale());
});
afterAll(() => server.close());

describe.each<Plan>(['free', 'premium', 'lapsed'])('on %s', (plan) => {
  beforeAll(async () => {
    await server.setPremium(users.owner.email);
    if (plan === 'lapsed') await server.setPremium(users.owner.email, '2020-01-01');
    // No call can give staff to a shop that never had Premium.
    if (plan === 'free') await server.sql('UPDATE businesses SET premium_until = NULL');
  });

  test.each(CALLERS)('what the %s may write', async (caller) => {
    const { groundwork, writes } = oneOfEach(users.owner.businessId);
    await users.owner.save(...groundwork);
    let { cursor } = await users.owner.pullAll();

    for (const type of Object.keys(WRITERS) as WriteType[]) {
      const reply = await users[caller].push([writes[type]]);
      const outcome = reply.body.error ? refusal(reply) : outcomes(reply)[0];
      expect(outcome, type).toBe(expectedOutcome(type, caller, plan));

      const after = await users.owner.pullAll(cursor);
      expect(after.cursor !== cursor, `${type} changed the books`).toBe(outcome === 'ok');
      expect(after.activity, `${type} was logged`).toHaveLength(
        outcome === 'ok' && caller !== 'owner' ? 1 : 0,
      );
      cursor = after.cursor;
    }
  });

  test.each(CALLERS)('what the %s may read', async (caller) => {
    const user = users[caller];
    if (readRefusal(caller, plan)) return expect(refusal(await user.pull())).toBe(readRefusal(caller, plan));

    const books = await user.pullAll();
    const received = COLLECTIONS.filter((collection) => books[collection].length > 0);
    expect(received).toEqual(COLLECTIONS.filter((collection) => READERS[collection].includes(caller)));
    expect(/"61\.37"|"cost"|"unitCost"/.test(JSON.stringify(books))).toBe(CATALOG.includes(caller));
    const colleagues = books.members.filter(({ uid }) => uid !== user.session.uid);
    expect(colleagues.length > 0).toBe(CATALOG.includes(caller));
    expect(colleagues.some(({ email, canVoid }) => email !== '' || canVoid)).toBe(caller === 'owner');
  });
});

describe('a cashier', () => {
  beforeAll(() => server.setPremium(users.owner.email));

  test('is held to the discount limit by name, and nothing is logged', async () => {
    const { cursor } = await users.owner.pullAll();
    const reply = await users.cashier.push([
      sale({ lines: [line('1', '100', { discountPct: '15' })], tenders: cash('85') }),
    ]);
    expect(reply.body.results).toMatchObject([{ error: { message: 'Your discount limit is 10%.' } }]);
    expect((await users.owner.pull(cursor)).body.changes).toEqual({});
  });

  test('has costs filled in and kept from them, whatever a line is called', async () => {
    const name = 'Rice ,"unitCost":"1"},';
    const rice = product({ cost: '60' });
    const sold = sale({ lines: [line('1', '10', { productId: rice.data.id, name, unitCost: '1' })] });
    await users.owner.save(rice);
    await users.cashier.save(sold);

    const books = await users.owner.pullAll();
    const { unitCost, ...rest } = recordOf(books.documents, sold).lines[0]!;
    expect([unitCost, rest.name]).toEqual(['60.00', name]);
    expect(recordOf((await users.cashier.pullAll()).documents, sold).lines).toEqual([rest]);
    expect(books.activity.find(({ targetId }) => targetId === sold.data.id)?.detail).toContain(
      `${name} (USD 10.00)`,
    );
  });

  test('can be disabled without Premium', async () => {
    await server.setPremium(users.owner.email, '2020-01-01');
    await users.owner.save(write('member.save', { ...users.cashier.member, disabled: true }));
    expect(refusal(await users.cashier.push([]))).toBe('403 member_disabled');
  });
});
