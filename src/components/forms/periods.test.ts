import { expect, test } from 'vitest';

import { periodOf } from './periods';

test.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-07', '2027-01-01', '2027-01-07'],
  ['lastMonth', '2027-01-07', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['thisYear', '2027-06-15', '2027-01-01', '2027-06-15'],
] as const)('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(periodOf(preset, today).range).toEqual({ from, to });
});
