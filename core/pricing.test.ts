import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { line } from '@/test/support/test-shop';

import { cents, compareDecimals, money, quantity, thousandths } from './decimal';
import { exceedsDiscount, lineTotal, priceSale } from './pricing';

const terms = (more = {}) => ({ taxRate: '0', taxIncluded: false, roundTo: null, fxRate: '1', ...more });

describe('amounts', () => {
  test('a line rounds half up', () => {
    expect(lineTotal(line('0.5', '2.01'))).toBe('1.01');
    expect(lineTotal(line('1', '4.45', { discountPct: '10' }))).toBe('4.01');
    expect(lineTotal(line('3', '9999999999.99', { discountPct: '33.333' }))).toBe('20000099999.98');
  });

  test.each([
    ['added tax', [line('1', '2.90')], { taxRate: '5' }, { taxAmount: '0.15', total: '3.05' }],
    [
      'tax on the sum of rounded lines',
      Array(3).fill(line('1', '4.45', { discountPct: '10' })),
      { taxRate: '5' },
      { subtotal: '12.03', taxAmount: '0.60', total: '12.63' },
    ],
    [
      'included tax',
      [line('1', '240')],
      { taxRate: '20', taxIncluded: true },
      { taxAmount: '40.00', subtotal: '200.00', total: '240.00' },
    ],
    [
      'rounding up',
      [line('1', '1010')],
      { taxRate: '18', roundTo: '1' },
      { taxAmount: '181.80', rounding: '0.20', total: '1192.00' },
    ],
    ['rounding down', [line('1', '10.02')], { roundTo: '0.05' }, { rounding: '-0.02', total: '10.00' }],
    ['a half step', [line('1', '125')], { roundTo: '50' }, { rounding: '25.00', total: '150.00' }],
    ['an exchange rate', [line('1', '10')], { fxRate: '129.37' }, { total: '10.00', baseTotal: '1293.70' }],
  ])('%s', (_, lines, more, expected) => {
    expect(priceSale(lines, terms(more))).toMatchObject(expected);
  });

  test('spelling a number and reading it back loses nothing, and keeps its order', () => {
    const units = fc.bigInt({ min: -(10n ** 18n), max: 10n ** 18n });
    const property = fc.property(units, (value) => {
      expect(cents(money(value))).toBe(value);
      expect(thousandths(quantity(value))).toBe(value);
      expect(compareDecimals(money(value), money(value + 1n))).toBeLessThan(0);
    });
    fc.assert(property, { seed: 1 });
    expect([0n, 100_000n, -500n].map(quantity)).toEqual(['0', '100', '-0.5']);
  });

  test('a price under the catalog price counts toward the discount limit', () => {
    expect(exceedsDiscount(line('1', '90'), '100', '10')).toBe(false);
    expect(exceedsDiscount(line('1', '89.99'), '100', '10')).toBe(true);
    expect(exceedsDiscount(line('1', '95', { discountPct: '6' }), '100', '10')).toBe(true);
    expect(exceedsDiscount(line('1', '200', { discountPct: '11' }), '100', '10')).toBe(true);
  });
});
