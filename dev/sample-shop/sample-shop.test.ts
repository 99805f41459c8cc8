import { afterAll, beforeAll, expect, test } from 'vitest';

import { dayIn, daysBetween } from '@/core/dates';
import { compareDecimals, signOf } from '@/core/decimal';
import { startTestServer, type Books, type TestServer } from '@/test/support/server';

import { seedSampleShops } from '.';
import { purchaseVerifier } from '../stand-ins/purchase-verifier';
import { SAMPLE_LOGINS } from './logins';
import { sampleStory } from './story';

let server: TestServer;
let books: Books;

const signIn = (who: keyof typeof SAMPLE_LOGINS) =>
  server.signIn(SAMPLE_LOGINS[who].email, SAMPLE_LOGINS[who].password);

beforeAll(async () => {
  server = await startTestServer({ purchases: purchaseVerifier });
  await seedSampleShops(server);
  books = await (await signIn('owner')).pullAll();
});
afterAll(() => server.close());

test('every login works, in its role and on its plan', async () => {
  const seen = [];
  for (const who of ['owner', 'manager', 'cashier', 'free'] as const) {
    const user = await signIn(who);
    seen.push([user.session.role, (await user.pullAll()).businesses[0]?.premium]);
  }
  expect(seen).toEqual([
    ['owner', true],
    ['manager', true],
    ['cashier', true],
    ['owner', false],
  ]);
});

test('there are debts of every age, and one customer in credit', () => {
  const today = dayIn('Africa/Lagos', Date.now());
  const bands = [...books.documents, ...books.adjustments]
    .filter(({ due }) => signOf(due) > 0)
    .map((debt) => daysBetween(('dueDate' in debt && debt.dueDate) || debt.date, today))
    .map((late) => Math.min(4, Math.max(0, Math.ceil(late / 30))));
  expect(new Set(bands)).toEqual(new Set([0, 1, 2, 3, 4]));
  expect(books.customers.filter(({ balance }) => signOf(balance) < 0)).toHaveLength(1);
});

test('a few products are low, and none is below zero', () => {
  const counted = books.products.filter(({ trackStock }) => trackStock);
  expect(
    counted.filter(({ stockQty, reorderLevel }) => compareDecimals(stockQty, reorderLevel!) <= 0),
  ).toHaveLength(4);
  expect(counted.filter(({ stockQty }) => signOf(stockQty) < 0)).toEqual([]);
});

test('documents are numbered in order of time, with a return and a void among them', () => {
  const inOrder = books.documents.sort(
    (a, b) => a.createdAt.localeCompare(b.createdAt) || a.number.slice(-4).localeCompare(b.number.slice(-4)),
  );
  expect(inOrder.map(({ number }) => Number(number.slice(-4)))).toEqual(inOrder.map((_, index) => index + 1));
  expect(inOrder.filter(({ type, voided }) => type === 'credit_note' || voided)).toHaveLength(2);
});

test.each(['2027-03-01T23:00:01Z', '2027-03-02T11:00:00Z', '2027-03-02T22:59:00Z'])(
  'made at %s, nothing in it lies in the future',
  (instant) => {
    const now = Date.parse(instant);
    expect(sampleStory(books.businesses[0]!, now).at(-1)!.at).toBeLessThanOrEqual(now);
  },
);
