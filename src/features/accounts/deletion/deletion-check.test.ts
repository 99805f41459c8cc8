import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';
import { expect, test } from 'vitest';

import { memoryFiles, memorySecrets, memoryStorage } from '@/dev/stand-ins/memory-storage';
import { Api } from '@/src/api/api';
import { scopeOf } from '@/src/data/storage/stored-books';
import { BooksKeeper } from '@/src/stores/books-keeper';

import { eraseDeletedBooks } from './deletion-check';

/** A signed-in phone with an unsent sale. Every request gets `status` and `body`. */
async function createPhone(status: number, body: unknown) {
  const adapter: AxiosAdapter = async (config) => ({
    status,
    statusText: '',
    headers: {},
    config,
    data: body,
  });
  const storage = memoryStorage();
  const api = await Api.open({
    storage,
    secrets: memorySecrets(),
    serverUrl: '',
    adapter,
    pause: async () => undefined,
  });
  const keeper = new BooksKeeper(api, { storage, files: memoryFiles(), newId: randomUUID });
  const owner = { uid: randomUUID(), businessId: randomUUID() };
  await api.begin({
    ...owner,
    token: 'access',
    refreshToken: 'refresh',
    email: 'ada@example.com',
    role: 'cashier',
    invitations: [],
  });
  const books = scopeOf(storage, owner);
  await books.write('sale', 'unsent');
  const runCheck = () => eraseDeletedBooks(keeper, storage);
  await runCheck();
  return { api, runCheck, readSale: () => books.read('sale') };
}

test.each([
  ['account', { accountDeleted: true, businessDeleted: false }],
  ['business', { accountDeleted: false, businessDeleted: true }],
])('closed books are erased once their %s is deleted', async (_subject, body) => {
  const { api, runCheck, readSale } = await createPhone(200, body);
  await api.signOut();
  await runCheck();
  expect(await readSale()).toBeNull();
});

test.each([
  ['nothing was deleted', { accountDeleted: false, businessDeleted: false }],
  ['a captive portal responds', '<html>Log in to Wi-Fi</html>'],
])('closed books are kept when %s', async (_description, body) => {
  const { api, runCheck, readSale } = await createPhone(200, body);
  await api.signOut();
  await runCheck();
  expect(await readSale()).toBe('unsent');
});

test('closed books are kept when the server is unreachable', async () => {
  const { api, runCheck, readSale } = await createPhone(502, 'Bad Gateway');
  await api.signOut();
  await expect(runCheck()).rejects.toThrow('Cannot reach the server');
  expect(await readSale()).toBe('unsent');
});
