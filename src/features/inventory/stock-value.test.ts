import { expect, test } from 'vitest';

import { getStockValue } from './stock-value';

test('rounds each product half-up before summing', () => {
  const product = { stockQty: '0.5', cost: '2.01' };
  expect(getStockValue([product, product]).total).toBe('2.02');
});

test('values a negative level at zero', () => {
  expect(getStockValue([{ stockQty: '-3', cost: '5.00' }]).total).toBe('0.00');
});

test('reports a missing cost only for a product in stock', () => {
  const products = [
    { stockQty: '4', cost: null },
    { stockQty: '0', cost: null },
    { stockQty: '4', cost: '0.00' },
  ];
  expect(getStockValue(products).missingCostCount).toBe(1);
});
