import { expect, test } from 'vitest';

import { estimateMinWidth, getMaxFontScale } from './text-width';

const LONG_AMOUNT = '₦1,234,567,890.12';

test('a sentence needs the width of its longest word', () => {
  expect(estimateMinWidth(`2 × ${LONG_AMOUNT} each`, 'small')).toBe(estimateMinWidth(LONG_AMOUNT, 'small'));
});

test('an amount grouped with no-break spaces is one word', () => {
  expect(estimateMinWidth('1\u202f234\u202f567,50\u00a0€', 'small')).toBe(
    estimateMinWidth('1.234.567,50_€', 'small'),
  );
});

test('bidi controls take no width', () => {
  expect(estimateMinWidth(`\u2066${LONG_AMOUNT}\u2069`, 'small')).toBe(
    estimateMinWidth(LONG_AMOUNT, 'small'),
  );
});

test('an ordinary subtitle can double in size', () => {
  expect(getMaxFontScale('Last paid ₦47,800 on 10 Dec', 'small')).toBe(2);
});

test('a subtitle with a twelve-digit amount stops growing before it doubles', () => {
  expect(getMaxFontScale(LONG_AMOUNT, 'small')).toBeLessThan(2);
});

test('the maximum font scale is never below 1', () => {
  expect(getMaxFontScale('a'.repeat(80), 'small')).toBe(1);
});
