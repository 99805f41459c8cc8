import { describe, expect, test } from 'vitest';

import { line, saleData } from '@/test/support/test-shop';

import { dayIn } from './dates';
import { problemOf } from './errors';
import { correctedTime } from './protocol';
import { parseCommand } from './writes';

const parseSale = (lines, more = {}) =>
  parseCommand({ type: 'sale.create', data: saleData(lines, { tempNumber: 'K7QF-0001', ...more }) });

function faultOf(parse) {
  try {
    parse();
  } catch (error) {
    return problemOf(error);
  }
}

describe('parsing a write', () => {
  test('tidies what it accepts, and drops derived fields', () => {
    const id = 'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA';
    const { data } = parseSale([line('02.500', '7.5', { name: '  Rice 🍚 ' })], { id, total: '1.00' });
    expect(data.id).toBe(id.toLowerCase());
    expect(data.lines).toEqual([{ name: 'Rice 🍚', qty: '2.5', unitPrice: '7.50', discountPct: '0' }]);
    expect(data).not.toHaveProperty('total');
  });

  test.each([
    [line('1', '1.005'), 'lines.0.unitPrice: Use at most 2 decimals.'],
    [line('1.0005', '1'), 'lines.0.qty: Use at most 3 decimals.'],
    [line('0', '1'), 'lines.0.qty: This must be more than zero.'],
    [line('1', '-1'), 'lines.0.unitPrice: This cannot be below zero.'],
    [line('1', '1e3'), 'lines.0.unitPrice: Enter a number.'],
    [line('1', 5), 'lines.0.unitPrice: This value is not valid.'],
    [line('1', '10000000000000'), 'lines.0.unitPrice: Amounts and totals must be below 10^13.'],
    [line('1', '1', { discountPct: '100.001' }), 'lines.0.discountPct: Enter a number from 0 to 100.'],
    [line('1', '1', { name: ' ' }), 'lines.0.name: This is needed.'],
    [line('1', '1', { name: 'x'.repeat(201) }), 'lines.0.name: Use at most 200 characters.'],
    [line('1', '1', { name: 'a\0b' }), 'lines.0.name: This text has a character that cannot be saved.'],
    [
      line('1', '1', { name: '🍚'.slice(1) }),
      'lines.0.name: This text has a character that cannot be saved.',
    ],
  ])('names the field and the limit: %j', (bad, message) => {
    expect(faultOf(() => parseSale([bad])).message).toBe(message);
  });

  test.each([
    [[], {}, 'no_lines'],
    [Array(2001).fill({}), {}, 'too_many_lines'],
    [[line('1', '1')], { date: '2027-02-29' }, 'bad_date'],
    [[line('1', '1')], { fxRate: '0' }, 'not_positive'],
    [[line('1', '1')], { fxRate: '1.00000000001' }, 'too_many_decimals'],
  ])('refuses a bad sale, case %#', (lines, more, code) => {
    expect(faultOf(() => parseSale(lines, more)).code).toBe(code);
  });

  test.each(['sale.edit', 'constructor', 7])('refuses the unknown type %s', (type) => {
    expect(faultOf(() => parseCommand({ type, data: {} })).code).toBe('unknown_write');
  });
});

describe('time', () => {
  const now = Date.parse('2027-03-10T12:00:00Z');

  test.each([
    [
      'a right clock is believed',
      '2027-03-09T10:00:00.000Z',
      '2027-03-10T11:58:30.000Z',
      '2027-03-09T10:00:00.000Z',
    ],
    [
      'a wrong clock is shifted',
      '2027-03-13T11:00:00.000Z',
      '2027-03-13T12:00:00.000Z',
      '2027-03-10T11:00:00.000Z',
    ],
    [
      'nothing is in the future',
      '2027-03-10T12:01:00.000Z',
      '2027-03-10T12:01:00.000Z',
      '2027-03-10T12:00:00.000Z',
    ],
  ])('%s', (_, at, sentAt, expected) => {
    expect(correctedTime(at, sentAt, now)).toBe(expected);
  });

  test("a day is the business's, not Greenwich's", () => {
    expect(dayIn('Pacific/Auckland', now)).toBe('2027-03-11');
    expect(dayIn('America/Sao_Paulo', Date.parse('2027-01-01T02:00:00Z'))).toBe('2026-12-31');
  });
});
