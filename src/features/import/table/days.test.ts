import { expect, test } from 'vitest';

import { orderShownBy, readDay } from './days';

test.each([
  '2026-08-15',
  '2026/8/15',
  '2026-08-15T09:30:00Z',
  '20260815',
  '15/08/2026',
  '8/15/26 9:30 AM',
  '15.08.26',
  '15-Aug-26',
  'August 15th, 2026',
  '15 de agosto de 2026',
  'samedi 15 août 2026',
  '١٥/٨/٢٠٢٦',
  '46249',
])('%s is read', (text) => {
  expect(readDay(text, 'dayFirst')).toBe('2026-08-15');
  expect(orderShownBy(text)).not.toBe('either');
});

test.each(['last week', '31/02/2026', '15/08', '2026', '15 Foo 2026'])('%s is no date', (text) => {
  expect(readDay(text, 'dayFirst')).toBeNull();
});

test('only a date that changes with the order is in doubt', () => {
  expect(['03/04/2026', '04/04/2026', '13/04/2026', '04/13/2026'].map(orderShownBy)).toEqual([
    'either',
    null,
    'dayFirst',
    'monthFirst',
  ]);
});
