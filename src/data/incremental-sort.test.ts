import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { createIncrementalSort } from './incremental-sort';

const RECORDS = Array.from({ length: 8 }, (_, rank) => ({ rank }));
const getRank = ({ rank }) => rank;
const compareNumbers = (first, second) => first - second;

test('equals a full sort after any additions, removals and moves', () => {
  fc.assert(
    fc.property(fc.array(fc.shuffledSubarray(RECORDS)), (tables) => {
      const sortRecords = createIncrementalSort(getRank, compareNumbers);
      for (const table of tables) {
        expect(sortRecords(table).map(getRank)).toEqual(table.map(getRank).sort(compareNumbers));
      }
    }),
    { seed: 1 },
  );
});

test('computes a key only for the record that was replaced', () => {
  const getKey = vi.fn(getRank);
  const sortRecords = createIncrementalSort(getKey, compareNumbers);
  const replacement = { rank: 20 };
  sortRecords(RECORDS);
  getKey.mockClear();

  sortRecords([replacement, ...RECORDS.slice(1)]);

  expect(getKey).toHaveBeenCalledExactlyOnceWith(replacement);
});
