import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { problem } from '@/core/errors';
import { startPhone } from '@/dev/headless-phone';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { SHOP, TODAY, line, saleData } from '@/test/support/test-shop';

/** Opens a shop whose one customer owes 40. `sale` is a second invoice, of 5, that is not saved yet. */
async function openShop() {
  const server = new SyncServer(randomUUID, Date.now);
  // A minute behind, so that the server never clamps a write's `at` to its own clock.
  const now = () => Date.now() - 60_000;
  const session = server.signIn('owner@example.com');
  const { books } = await startPhone({ adapter: server.adapter, now, session, shop: SHOP });
  const customerId = randomUUID();
  await books.save([
    { type: 'customer.save', data: { id: customerId, name: 'Ada' } },
    { type: 'sale.create', data: saleData([line('1', '40')], { customerId }) },
  ]);
  await books.sync();

  async function saveRefused(intents): Promise<void> {
    server.refusing = () => problem('not_allowed');
    await books.save(intents);
    await books.sync();
    server.refusing = () => null;
  }

  const sale = { type: 'sale.create', data: saleData([line('1', '5')], { customerId }) };
  return { books, customerId, sale, saveRefused };
}

test('a refused fact that is saved again unchanged, with a double tap, is queued once', async () => {
  const { books, sale, saveRefused } = await openShop();
  await saveRefused([sale]);

  await Promise.all([books.save([sale]), books.save([sale])]);

  expect(books.store.getState()).toMatchObject({ waiting: 1, refused: [] });
});

test('a corrected sale keeps its temporary number', async () => {
  const { books, sale, saveRefused } = await openShop();
  await saveRefused([sale]);
  const { tempNumber } = await books.history.fact(sale.data.id);

  await books.save([{ ...sale, data: { ...sale.data, lines: [line('1', '6')] } }]);
  await books.sync();

  expect(await books.history.fact(sale.data.id)).toMatchObject({
    number: 'INV-0002',
    total: '6.00',
    tempNumber,
  });
});

test('a payment settles the invoice that it names after that invoice is corrected', async () => {
  const { books, customerId, sale, saveRefused } = await openShop();
  const docId = sale.data.id;
  const payment = { id: randomUUID(), customerId, docId, amount: '5', method: 'cash', date: TODAY };
  await saveRefused([sale, { type: 'payment.create', data: payment }]);

  await books.save([sale]);
  await books.sync();
  await books.retry(books.store.getState().refused.map(({ write }) => write.id));
  await books.sync();

  expect(await books.history.fact(docId)).toMatchObject({ status: 'paid' });
});

test('a discarded fact that is saved again unchanged is queued again', async () => {
  const { books, sale, saveRefused } = await openShop();
  await saveRefused([sale]);
  await books.discard(books.store.getState().refused.map(({ write }) => write.id));

  await books.save([sale]);

  expect(books.store.getState().waiting).toBe(1);
});
