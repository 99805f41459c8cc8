import { expect, test } from 'vitest';

import { buildDeliveryIntents, getDeliveryTotal, upsertLine } from './delivery';

const RICE_LINE = { productId: 'rice', qty: '1.2', unitCost: '8.37' };
const OIL_LINE = { productId: 'oil', qty: '1.2', unitCost: '16.72' };
const DELIVERY = { id: 'delivery', supplierId: null, lines: [RICE_LINE, OIL_LINE] };
const TABLES = {
  products: new Map([
    ['rice', { id: 'rice', name: 'Rice', price: '10.00', trackStock: true }],
    ['oil', { id: 'oil', name: 'Oil', price: '20.00', trackStock: false }],
  ]),
  suppliers: new Map([['deleted', { id: 'deleted', deleted: true }]]),
};

test('the total sums lines that are rounded individually', () => {
  expect(getDeliveryTotal(DELIVERY)).toBe('30.10');
});

test('a second line for a product replaces the first', () => {
  const replacement = { ...OIL_LINE, qty: '5' };
  expect(upsertLine(DELIVERY, replacement).lines).toEqual([RICE_LINE, replacement]);
});

test('tracking is enabled only for the untracked products, before the stock is received', () => {
  expect(buildDeliveryIntents(DELIVERY, TABLES)).toEqual([
    { type: 'product.save', data: { id: 'oil', name: 'Oil', price: '20.00', trackStock: true } },
    { type: 'stock.receive', data: DELIVERY },
  ]);
});

test.each(['deleted', 'unknown'])('a supplier that is %s is dropped', (supplierId) => {
  const [intent] = buildDeliveryIntents({ ...DELIVERY, supplierId, lines: [RICE_LINE] }, TABLES);
  expect(intent.data.supplierId).toBeNull();
});
