import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startPhone } from '@/dev/headless-phone';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { SHOP } from '@/test/support/test-shop';

import { withOpenDrafts } from './open-draft';

const blank = () => ({ id: randomUUID() as string, name: '' });

async function setUp() {
  const server = new SyncServer(randomUUID);
  const phone = await startPhone({
    adapter: server.adapter,
    session: server.signIn('a@example.com'),
    shop: SHOP,
  });
  const books = withOpenDrafts(phone.books);

  async function openForm() {
    const draft = books.draftNamed<ReturnType<typeof blank>>('customer');
    const close = draft.open();
    await draft.load(blank);
    const value = () => draft.store.getState().value!;
    const type = (name: string) => draft.set({ ...value(), name }, draft.store.getState().round);
    const save = () => books.save([{ type: 'customer.save', data: value() }], { draft: 'customer' });
    return { draft, close, value, type, save };
  }
  return { openForm, stored: () => books.drafts.read('customer') };
}

test('a draft is stored from its first change, and found again', async () => {
  const { openForm, stored } = await setUp();
  const form = await openForm();
  expect(await stored()).toBeNull();
  form.type('Ada');
  form.close();
  expect((await openForm()).value()).toEqual(form.value());
});

test('no change made during or after its save brings a draft back', async () => {
  const { openForm, stored } = await setUp();
  const form = await openForm();
  form.type('Ada');
  const saving = form.save();
  form.type('Ada O');
  await saving;
  form.type('Ada Ob');
  expect(await stored()).toBeNull();

  const used = form.value();
  form.draft.clear(blank());
  form.draft.set(used, 0);
  expect([await stored(), form.value().name]).toEqual([null, '']);

  form.type('Bola');
  expect(await stored()).toMatchObject({ name: 'Bola' });
});

test('a refused save keeps the draft, with what was typed meanwhile', async () => {
  const { openForm, stored } = await setUp();
  const form = await openForm();
  const saving = form.save();
  form.type('Ada');
  await expect(saving).rejects.toThrow('This is needed');
  expect(await stored()).toEqual(form.value());
});

test('a screen underneath lets go of a draft that the screen above it saved', async () => {
  const { openForm, stored } = await setUp();
  const under = await openForm();
  under.type('Ada');
  const above = await openForm();
  await above.save();
  under.type('Ada again');
  expect(await stored()).toBeNull();

  await under.draft.load(blank);
  expect(under.value().id).not.toBe(above.value().id);
});
