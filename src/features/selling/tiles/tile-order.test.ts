import { expect, it, vi } from 'vitest';

import { applyTileOrder, bestSellers, createTileOrder, rankProducts } from './tile-order';

const sale = (ids, more = {}) => ({
  type: 'receipt',
  voided: null,
  lines: ids.map((productId) => ({ productId })),
  ...more,
});
const product = (id, more = {}) => ({ id, name: id, deleted: false, ...more });
const tableOf = (...all) => ({ all: () => all, get: (id) => all.find((each) => each.id === id) });

it('ranks by the sales that a product was on, without voids, returns or manual lines', () => {
  const documents = [
    sale(['rice', 'rice', 'rice', 'yam', null]),
    sale(['yam']),
    sale(['oil'], { voided: {} }),
    sale(['salt'], { type: 'credit_note' }),
  ];
  expect(rankProducts(documents)).toEqual(['yam', 'rice']);
});

it("opens on yesterday's ranking without waiting for history, and reads none for today's", async () => {
  const latest = vi.fn(() => new Promise(() => undefined));
  const booksOn = (today) => ({
    today: () => today,
    history: { latest },
    drafts: { read: async () => ({ productIds: ['yam'], settledOn: '2027-03-10' }) },
  });
  expect(await bestSellers(booksOn('2027-03-10'))).toEqual(['yam']);
  expect(latest).not.toHaveBeenCalled();
  expect(await bestSellers(booksOn('2027-03-11'))).toEqual(['yam']);
  expect(latest).toHaveBeenCalledOnce();
});

it('puts best sellers first and the rest by name, without deleted products', () => {
  const table = tableOf(
    product('fish'),
    product('Éclair'),
    product('yam'),
    product('gone', { deleted: true }),
  );
  const { tiles } = createTileOrder(table, ['gone', 'yam']);
  expect(tiles.map(({ id }) => id)).toEqual(['yam', 'Éclair', 'fish']);
});

it('moves no tile when products are added or deleted meanwhile', () => {
  const order = createTileOrder(tableOf(product('rice'), product('yam')), []);
  const table = tableOf(product('apple'), product('rice', { deleted: true }), product('yam'));
  expect(applyTileOrder(table, order).map(({ id }) => id)).toEqual(['rice', 'yam', 'apple']);
});

it('shows a renamed product at its original index', () => {
  const yam = product('yam');
  const order = createTileOrder(tableOf(product('rice'), yam), []);
  const table = tableOf(product('rice', { name: 'zobo' }), yam);
  expect(applyTileOrder(table, order).map(({ name }) => name)).toEqual(['zobo', 'yam']);
});
