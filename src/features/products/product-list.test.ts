import { expect, test } from 'vitest';

import { listProductsByName } from './product-list';

function listNames(products) {
  const records = products.map((product) => ({ deleted: false, ...product }));
  const table = { all: () => records, get: (id) => records.find((record) => record.id === id) };
  return listProductsByName(table).map(({ name }) => name);
}

const ECLAIR = { id: '1', name: 'Éclair' };
const FISH = { id: '2', name: 'fish' };
const YAM = { id: '3', name: 'Yam' };

test('sorts by name without regard to case or accents', () => {
  expect(listNames([YAM, FISH, ECLAIR])).toEqual(['Éclair', 'fish', 'Yam']);
});

test('omits deleted products', () => {
  expect(listNames([YAM, { ...FISH, deleted: true }])).toEqual(['Yam']);
});

test('merges added products into the cached order', () => {
  listNames([FISH]);
  expect(listNames([FISH, YAM, ECLAIR])).toEqual(['Éclair', 'fish', 'Yam']);
});

test('moves a renamed product in the cached order', () => {
  listNames([ECLAIR, FISH, YAM]);
  expect(listNames([ECLAIR, FISH, { ...YAM, name: 'Cassava' }])).toEqual(['Cassava', 'Éclair', 'fish']);
});
