import { expect, test } from 'vitest';

import { field } from '@/core/fields';
import { formatterFor } from '@/core/format/formatter';

import { rule } from './rules';

const brazil = formatterFor({ language: 'pt', country: 'BR', currency: 'BRL' });

test('money is shown and read in the local way, then judged by its schema', () => {
  const price = rule.decimal('money', field.positiveMoney);
  expect(price.draftOf('1234.50', brazil)).toBe('1234,50');
  expect(price.read('R$ 1.234,5', brazil)).toEqual({ value: '1234.50' });
  expect(['', '0', 'dez'].map((draft) => price.read(draft, brazil).problem?.code)).toEqual([
    'required',
    'not_positive',
    'bad_number',
  ]);
});

test('text is stored as its schema tidies it, and a blank is called missing', () => {
  expect(rule.text(field.email).read(' Ada@Example.com ', brazil)).toEqual({ value: 'ada@example.com' });
  expect(rule.text(field.email).read(' ', brazil).problem?.code).toBe('required');
});

test('an optional field may be blank, but not wrong', () => {
  const days = rule.optional(rule.whole(field.termDays));
  expect([days.read(' ', brazil), days.read('٣٠', brazil)]).toEqual([{ value: null }, { value: 30 }]);
  expect(days.read('1,5', brazil).problem?.code).toBe('out_of_range');
});
