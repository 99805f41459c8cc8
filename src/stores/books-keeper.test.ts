import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test, vi } from 'vitest';

import { memoryFiles, memorySecrets, memoryStorage } from '@/dev/stand-ins/memory-storage';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { Api } from '@/src/api/api';
import type { Intent } from '@/src/data/saving';
import { SHOP } from '@/test/support/test-shop';

import { BooksKeeper } from './books-keeper';

const ADA = 'ada@example.com';
const newCustomer = (): Intent[] => [{ type: 'customer.save', data: { id: randomUUID(), name: 'Bola' } }];

async function signedInPhone() {
  const server = new SyncServer(randomUUID);
  const parts = {
    storage: memoryStorage(),
    secrets: memorySecrets(),
    files: memoryFiles(),
    newId: randomUUID,
  };
  const api = await Api.open({
    ...parts,
    serverUrl: '',
    adapter: server.adapter,
    pause: async () => undefined,
  });
  const keeper = new BooksKeeper(api, parts);
  onTestFinished(keeper.start());
  await api.begin(server.signIn(ADA));
  return {
    server,
    api,
    keeper,
    ...parts,
    opened: () => vi.waitUntil(() => keeper.store.getState().books, 30_000),
  };
}

test('signing out closes the books, and their unsent writes go after the next sign-in', async () => {
  const { server, api, keeper, opened } = await signedInPhone();
  await keeper.setUpShop(SHOP);
  const first = await opened();
  server.failing = 'request';
  await first.save(newCustomer());

  void api.signOut();
  expect(keeper.store.getState().books).toBeNull();
  await api.begin(server.signIn(ADA));
  const second = await opened();
  await expect(first.save(newCustomer())).rejects.toThrow();
  expect(second.store.getState().waiting).toBe(1);

  server.failing = null;
  keeper.catchUp();
  await expect.poll(() => second.store.getState().waiting, { timeout: 30_000 }).toBe(0);
});

test('setting up again after a lost reply opens the one shop that was made', async () => {
  const { server, keeper, opened } = await signedInPhone();
  server.failing = 'reply';
  await expect(keeper.setUpShop(SHOP)).rejects.toThrow('Cannot reach the server');
  const { businessId } = server.signIn(ADA);

  server.failing = null;
  await keeper.setUpShop({ ...SHOP, name: 'Second Thoughts' });
  expect((await opened()).store.getState().business).toMatchObject({
    id: businessId,
    name: 'Second Thoughts',
  });
});

test('a deleted account leaves nothing on the phone', async () => {
  const { api, keeper, storage, opened } = await signedInPhone();
  await keeper.setUpShop(SHOP);
  await (await opened()).save(newCustomer());
  await keeper.signOutAndErase(api.session.getState().account!);
  expect(await storage.getAllKeys()).toEqual([]);
});
