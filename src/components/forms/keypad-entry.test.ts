import fc from 'fast-check';
import { expect, test } from 'vitest';

import { field, findProblem } from '@/core/fields';

import { keypadEntryOf, keypadTotal, pressKey, type KeypadKey } from './keypad-entry';

const typed = (keys: string) => (keys.split(' ') as KeypadKey[]).reduce(pressKey, '');

test.each([
  ['1 5 00', '1500', '1500.00'],
  ['. 1 + . 2', '0.1+0.2', '0.30'],
  ['00 7', '7', '7.00'],
  ['1 . 2 . 3 4', '1.23', '1.23'],
  ['+ 5 . + +', '5+', '5.00'],
  ['5 + 2 erase erase 0', '50', '50.00'],
  ['5 + 2 clear', '', '0.00'],
])('%s reads %s and totals %s', (keys, entry, total) => {
  expect([typed(keys), keypadTotal(typed(keys))]).toEqual([entry, total]);
});

test('an amount can be put on the keypad and typed on from', () => {
  expect(['1500.00', '12.50', '0.00'].map(keypadEntryOf)).toEqual(['1500', '12.5', '']);
});

test('no run of keys makes an amount that the books would refuse', () => {
  const key = fc.constantFrom<KeypadKey>('9', '9', '9', '00', '00', '00', '0', '.', '+', 'erase');
  fc.assert(
    fc.property(fc.array(key, { maxLength: 60, size: 'max' }), (keys) => {
      expect(findProblem(field.money, keypadTotal(keys.reduce(pressKey, '')))).toBeNull();
    }),
    { seed: 1, numRuns: 300 },
  );
});
