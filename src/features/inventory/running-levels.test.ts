import { expect, test } from 'vitest';

import { addRunningLevels } from './running-levels';

test('derives the level after each movement backwards from the current level', () => {
  const movements = [{ qtyDelta: '-0.3' }, { qtyDelta: '10' }, { qtyDelta: '-2' }, { qtyDelta: '-1' }];
  const levels = addRunningLevels(movements, '7.7').map(({ levelAfter }) => levelAfter);
  expect(levels).toEqual(['7.7', '8', '-2', '0']);
});
