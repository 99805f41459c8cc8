import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startPhone } from '@/dev/headless-phone';
import { memoryStorage } from '@/dev/stand-ins/memory-storage';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { SHOP, cash, line, saleData } from '@/test/support/test-shop';

const OWNER_EMAIL = 'owner@example.com';
const UNIT_COST = '6173.29';

/** A manager's phone with `saleCount` confirmed sales, each of which carries `UNIT_COST`. */
async function createFixture(saleCount) {
  const server = new SyncServer(randomUUID);
  const { adapter } = server;
  const { books: owner } = await startPhone({ adapter, session: server.signIn(OWNER_EMAIL), shop: SHOP });
  server.setPremium(OWNER_EMAIL, '2099-01-01T00:00:00.000Z');
  await owner.sync();

  const productId = randomUUID();
  const member = { id: randomUUID(), email: 'bola@example.com', maxDiscountPct: '0', canVoid: false };
  const setRole = (role) => owner.save([{ type: 'member.save', data: { ...member, role } }]).then(owner.sync);
  await owner.save([
    { type: 'product.save', data: { id: productId, name: 'Rice', price: '9000', cost: UNIT_COST } },
  ]);
  await setRole('manager');

  const storedValues = new Map();
  const manager = await startPhone({
    adapter,
    session: server.join(member.email),
    storage: memoryStorage(storedValues),
  });
  await manager.books.sync();
  const restoreServer = server.dump(OWNER_EMAIL);
  const lines = [line('1', '9000', { productId, unitCost: UNIT_COST })];
  for (let index = 0; index < saleCount; index += 1) {
    await manager.books.save([{ type: 'sale.create', data: saleData(lines, { tenders: cash('9000') }) }]);
    await manager.books.sync();
  }

  const getKeysWithCost = () =>
    [...storedValues].flatMap(([key, value]) => (value.includes(UNIT_COST) ? key : []));
  async function getOwnerUnitCosts() {
    await owner.sync();
    const { items } = await owner.history.latest('documents', { limit: Infinity });
    return items.map((document) => document.lines[0].unitCost);
  }
  return { manager, setRole, restoreServer, getKeysWithCost, getOwnerUnitCosts };
}

test("a demoted manager's storage loses the costs on their own sales", async () => {
  const { manager, setRole, getKeysWithCost } = await createFixture(50);
  expect(getKeysWithCost()).toContainEqual(expect.stringContaining('/kept/'));
  await setRole('cashier');
  await manager.books.sync();
  expect(getKeysWithCost()).toEqual([]);
});

test("a demoted manager's sales are still resent to a restored server, which fills in their costs", async () => {
  const { manager, setRole, restoreServer, getOwnerUnitCosts } = await createFixture(50);
  await setRole('cashier');
  await manager.books.sync();
  await restoreServer();
  await manager.books.sync();
  expect(await getOwnerUnitCosts()).toEqual(Array(50).fill(UNIT_COST));
});

/** Rejects every mutation after the first `allowedCount`. */
function createFailingStorage(storage, allowedCount) {
  let mutationCount = 0;
  const limitMutation =
    (mutate) =>
    (...args) =>
      mutationCount++ < allowedCount ? mutate(...args) : Promise.reject(new Error('Storage failure'));
  return {
    ...storage,
    setItem: limitMutation(storage.setItem),
    multiSet: limitMutation(storage.multiSet),
    multiRemove: limitMutation(storage.multiRemove),
  };
}

test('a demotion interrupted at any storage write completes after a restart and loses no sale', async () => {
  for (let allowedCount = 0, wasInterrupted = true; wasInterrupted; allowedCount += 1) {
    const { manager, setRole, restoreServer, getKeysWithCost, getOwnerUnitCosts } = await createFixture(2);
    await setRole('cashier');
    const storage = createFailingStorage(manager.parts.storage, allowedCount);
    const { books: interrupted } = await startPhone({ ...manager.parts, storage });
    await interrupted.sync();
    wasInterrupted = interrupted.store.getState().sync.trouble !== null;

    const { books: restarted } = await startPhone(manager.parts);
    await restarted.sync();
    expect(getKeysWithCost(), `allowedCount=${allowedCount}`).toEqual([]);
    await restoreServer();
    await restarted.sync();
    expect(await getOwnerUnitCosts(), `allowedCount=${allowedCount}`).toEqual([UNIT_COST, UNIT_COST]);
  }
});
