import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { runSql } from '@/dev/database';
import { startPhone } from '@/dev/headless-phone';

import { checkByRecount } from '../support/recount';
import { startTestServer } from '../support/server';
import { SHOP, line, saleData } from '../support/test-shop';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Copies the database, and answers with a function that puts the copy back. */
async function backUp() {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const admin = (sql) => runSql(server.databaseUrl.replace(name, 'postgres'), sql);
  await server.restart(() => admin(`CREATE DATABASE ${name}_copy TEMPLATE ${name}`));
  onTestFinished(async () => void (await admin(`DROP DATABASE ${name}_copy`)));
  return () =>
    server.restart(async () => {
      await admin(`DROP DATABASE ${name} WITH (FORCE)`);
      await admin(`CREATE DATABASE ${name} TEMPLATE ${name}_copy`);
    });
}

test('phones give a restored server back what it lost, whichever of them comes first', async () => {
  const owner = await server.openShop(SHOP);
  const signIn = async (parts = { serverUrl: server.url }) => {
    const phone = await startPhone({ ...parts, session: (await server.signIn(owner.email)).session });
    await phone.books.sync();
    return phone;
  };
  const save = async ({ books }, type, data) => {
    const id = books.newId();
    await books.save([{ type, data: { date: books.today(), ...data, id } }]);
    await books.sync();
    return id;
  };

  const first = await signIn();
  const restore = await backUp();
  const customerId = await save(first, 'customer.save', { name: 'Ada' });
  for (let count = 0; count < 40; count += 1)
    await save(first, 'sale.create', saleData([line('1', '10')], { customerId }));
  let second = await signIn();
  await save(second, 'payment.create', { customerId, amount: '25', method: 'cash' });
  await restore();

  await second.books.sync();
  expect(second.api.session.getState()).toMatchObject({ account: null, ended: { code: 'signed_out' } });
  second = await signIn(second.parts);
  expect(second.books.store.getState().refused).toMatchObject([{ refusal: { code: 'customer_unknown' } }]);

  await save(first, 'sale.create', saleData([line('1', '1')], { customerId }));
  for (const { books } of [second, first]) await books.sync();
  for (const { books } of [first, second]) {
    expect(books.store.getState().customers.get(customerId).balance).toBe('376.00');
    expect(books.store.getState()).toMatchObject({ waiting: 0, refused: [] });
  }
  const truth = await owner.pullAll();
  expect(truth.documents).toHaveLength(41);
  checkByRecount(truth);
});
