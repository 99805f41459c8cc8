import { describe, expect, test } from 'vitest';

import { buildCountIntent, buildProductIntent } from './product-intents';

describe('buildProductIntent', () => {
  const id = 'rice';
  const original = { name: 'Rice', price: '10.00', barcode: '20000011', cost: '6.00', trackStock: true };

  test('omits unchanged optional fields', () => {
    const { data } = buildProductIntent({
      id,
      original,
      current: original,
      values: { ...original, price: '12.00' },
    });
    expect(data).toEqual({ id, name: 'Rice', price: '12.00' });
  });

  test('keeps a price that another device changed while the form was open', () => {
    const current = { ...original, price: '11.00' };
    const { data } = buildProductIntent({ id, original, current, values: { ...original, name: 'Basmati' } });
    expect(data).toEqual({ id, name: 'Basmati', price: '11.00' });
  });

  test('sends null for a cleared field', () => {
    const { data } = buildProductIntent({
      id,
      original,
      current: original,
      values: { ...original, cost: null },
    });
    expect(data.cost).toBeNull();
  });

  test('converts a barcode typed in Arabic-Indic digits', () => {
    const { data } = buildProductIntent({ id, values: { ...original, barcode: '٢٠٠٠٠٠١١' } });
    expect(data.barcode).toBe('20000011');
  });
});

describe('buildCountIntent', () => {
  const count = { id: 'count', productId: 'rice', note: null };

  test.each([
    ['10', '7', '-3'],
    ['-2', '5', '7'],
    ['0.1', '0.3', '0.2'],
    ['4', '0', '-4'],
  ])('a level of %s counted as %s adjusts by %s', (currentQty, countedQty, expected) => {
    expect(buildCountIntent({ ...count, currentQty, countedQty })?.data.qtyDelta).toBe(expected);
  });

  test('returns null when the count equals the level', () => {
    expect(buildCountIntent({ ...count, currentQty: '5', countedQty: '5' })).toBeNull();
  });
});
