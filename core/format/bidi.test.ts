import { expect, test } from 'vitest';

import { fillIn } from '../wording';
import { embedValue, isolateText, setBaseDirection } from './bidi';

test.each([
  ['Ada Obi', 'ltr'],
  ['أحمد', 'rtl'],
  ['1,500', 'rtl'],
] as const)('%s is unchanged in a %s sentence', (value, direction) => {
  expect(embedValue(value, direction)).toBe(value);
});

test('a Latin name is isolated in a right-to-left sentence', () => {
  expect(embedValue('7Up (1 L)', 'rtl')).toBe('\u200f\u20687Up (1 L)\u2069');
});

test('an Arabic name is isolated in a left-to-right sentence', () => {
  expect(embedValue('أحمد', 'ltr')).toBe('\u200e\u2068أحمد\u2069');
});

test.each(['https://shop.example.com/s/abc', 'ada@example.com', '{name}'])(
  '%s gets no control characters',
  (value) => {
    expect(embedValue(value, 'rtl')).toBe(value);
  },
);

test('an Arabic sentence that starts with a Latin name starts with a right-to-left mark', () => {
  expect(fillIn('{{name}} مدين لك', { name: 'Ada' })).toBe('\u200f\u2068Ada\u2069 مدين لك');
});

test('text with no letter outside an isolate is not isolated again', () => {
  expect(isolateText('2 × \u2066E£750\u2069')).toBe('2 × \u2066E£750\u2069');
});

test('text with an isolate gets the mark of the base direction', () => {
  expect(setBaseDirection('2 × \u2066E£750\u2069', 'rtl')).toBe('\u200f2 × \u2066E£750\u2069');
});

test('text with no isolate keeps the direction of its first letter', () => {
  expect(setBaseDirection('7Up (1 L)', 'rtl')).toBe('7Up (1 L)');
});
