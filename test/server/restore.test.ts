import { afterAll, beforeAll, expect, test } from 'vitest';

import { dumpDatabase } from '@/test/support/database-dump';
import { shopSettings, startTestServer, write, type TestServer } from '@/test/support/server';
import { customer, invoice, refusal, sale, times } from '@/test/support/server-writes';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a cursor from after the dump is reset, however far the restored books have moved on', async () => {
  const phone = await server.openShop();
  const otherPhone = await server.signIn(phone.email);
  const ada = customer();
  const [dumped, lost, unsent] = [invoice(ada, '1'), invoice(ada, '20'), invoice(ada, '300')];
  await phone.save(ada, dumped);
  const early = (await phone.pullAll()).cursor;
  const restore = dumpDatabase(server);
  await phone.save(lost);
  const { cursor } = await phone.pullAll();
  await restore();

  // Behind the cursor, at its very version, and well past it.
  for (const count of [0, 1, 30]) {
    await otherPhone.save(...times(count, () => invoice(ada, '0')));
    expect((await phone.pull(cursor)).body).toMatchObject({
      reset: true,
      changes: { customers: [{ balance: '1.00' }] },
    });
    expect(refusal(await phone.push([unsent], { cursor }))).toBe('409 history_lost');
  }
  expect((await phone.pull(early)).body).not.toHaveProperty('reset');

  await phone.save(ada, dumped, lost, unsent);
  const books = await phone.pullAll();
  expect(books.customers).toMatchObject([{ balance: '321.00' }]);
  expect(books.documents).toHaveLength(34);
});

test('an owner whose whole business came after the dump can found it again', async () => {
  const phone = await server.signUp();
  const restore = dumpDatabase(server);
  const founding = write('business.save', shopSettings());
  const kept = [founding, sale()];
  await phone.save(...kept);
  const { cursor } = await phone.pullAll();
  await restore();

  const businessId = founding.data.id;
  expect((await phone.pull(cursor)).body.reset).toBe(true);
  expect(refusal(await phone.push([sale()], { businessId, cursor }))).toBe('409 history_lost');
  expect((await phone.push(kept, { businessId })).status).toBe(200);
  expect((await phone.pullAll()).documents).toMatchObject([{ number: 'RCT-0001' }]);
});
