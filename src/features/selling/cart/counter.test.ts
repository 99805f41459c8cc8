import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addProduct, emptyCart } from './cart';
import { openCounter, serve } from './counter';

const cartFor = (customerId = null) =>
  addProduct(emptyCart(randomUUID, customerId), { id: 'rice', name: 'Rice', price: '1.00' });

/** A phone that dies once `writesLeft` runs out. */
function phone() {
  const values = new Map();
  const changing = (change) => async (name, value) => {
    if (books.writesLeft-- <= 0) throw new Error('The phone died');
    change(name, value);
  };
  const drafts = {
    read: async (name) => values.get(name) ?? null,
    write: changing((name, value) => values.set(name, value)),
    remove: changing((name) => values.delete(name)),
  };
  const books = { drafts, newId: randomUUID, now: () => 0, writesLeft: Infinity };
  return books;
}

it('holds every unsold cart exactly once, wherever the phone dies', async () => {
  const step = fc.record({
    action: fc.constantFrom('ring', 'sell', 'park', 'resume'),
    writesLeft: fc.nat(2),
    pick: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      const books = phone();
      const unsold = new Set();
      for (const { action, writesLeft, pick } of steps) {
        const { draftName, parked } = await openCounter(books);
        const serving = await books.drafts.read(draftName);
        const held = [serving, ...parked.map(({ cart }) => cart)].flatMap((cart) => cart?.id ?? []);
        expect(held.sort()).toEqual([...unsold].sort());

        const cart = serving ?? cartFor();
        const actions = {
          ring: () => books.drafts.write(draftName, cart).then(() => unsold.add(cart.id)),
          sell: () => books.drafts.remove(draftName).then(() => unsold.delete(cart.id)),
          park: () => serve(books, draftName),
          resume: () => serve(books, draftName, parked[pick % parked.length]?.draftName),
        };
        books.writesLeft = writesLeft;
        await actions[action]().catch((error) => expect(error.message).toBe('The phone died'));
      }
    }),
    { seed: 11, numRuns: 60 },
  );
});

it('loses nothing when a screen parks a sale that another screen has already parked', async () => {
  const books = phone();
  const lower = await openCounter(books);
  await books.drafts.write(lower.draftName, cartFor());
  const upper = await openCounter(books, 'ada');
  await books.drafts.write(upper.draftName, cartFor('ada'));

  const { parked } = await serve(books, lower.draftName);
  expect(parked.map(({ cart }) => cart.customerId)).toEqual([null, 'ada']);
});

it("carries on with a customer's own sale, and forgets one that has no items", async () => {
  const books = phone();
  const counter = await openCounter(books);
  await books.drafts.write(counter.draftName, cartFor('ada'));
  expect(await openCounter(books, 'ada')).toEqual(counter);

  await books.drafts.write(counter.draftName, emptyCart(randomUUID, 'ada'));
  await openCounter(books);
  expect(await books.drafts.read(counter.draftName)).toBeNull();
});
