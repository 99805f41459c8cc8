import { afterAll, beforeAll, expect, test } from 'vitest';

import { startPhone } from '@/dev/headless-phone';

import { dumpDatabase } from '../support/database-dump';
import { checkByRecount } from '../support/recount';
import { startTestServer } from '../support/server';
import { SHOP, line, saleData } from '../support/test-shop';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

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
  const restore = dumpDatabase(server);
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
