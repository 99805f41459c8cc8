import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { problem } from '@/core/errors';
import { startPhone } from '@/dev/headless-phone';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { SHOP, cash, line, saleData } from '@/test/support/test-shop';

test('a refused fact that is saved again unchanged, with a double tap, is queued once', async () => {
  const server = new SyncServer(randomUUID, Date.now);
  const { books } = await startPhone({
    adapter: server.adapter,
    session: server.signIn('owner@example.com'),
    shop: SHOP,
  });
  const intents = [{ type: 'sale.create', data: saleData([line('1', '5')], { tenders: cash('5') }) }];
  server.refusing = () => problem('not_allowed');
  await books.save(intents);
  await books.sync();

  await Promise.all([books.save(intents), books.save(intents)]);

  expect(books.store.getState()).toMatchObject({ waiting: 1, refused: [] });
});
