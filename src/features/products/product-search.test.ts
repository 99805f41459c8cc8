import { expect, test } from 'vitest';

import { findProductsByBarcode, parseProductQuery } from './product-search';

test.each([
  { stored: '036000291452', scanned: '0036000291452', expectedCount: 1 },
  { stored: '0036000291452', scanned: '036000291452', expectedCount: 1 },
  { stored: '036000291452', scanned: '5036000291452', expectedCount: 0 },
  { stored: '1452', scanned: '036000291452', expectedCount: 0 },
])('scanning $scanned finds $expectedCount stored as $stored', ({ stored, scanned, expectedCount }) => {
  expect(findProductsByBarcode([{ barcode: stored }], scanned)).toHaveLength(expectedCount);
});

test('a deleted product is not found by its barcode', () => {
  expect(findProductsByBarcode([{ barcode: '20000011', deleted: true }], '20000011')).toEqual([]);
});

test.each([
  ['20000011', { barcode: '20000011' }],
  ['7 Up', { name: '7 Up' }],
])('the query %s prefills %o', (query, expected) => {
  expect(parseProductQuery(query)).toEqual(expected);
});
