import fc from 'fast-check';
import { expect, test } from 'vitest';

import { money, quantity } from '../decimal';
import { listCountries, currencyOfCountry } from './countries';
import { formatterFor } from './formatter';
import { LANGUAGE_CODES } from './languages';
import { parseAmount } from './parse-amount';

test.each([
  ['1,5', '1.50'],
  ['1.5', '1.50'],
  ['.5', '0.50'],
  ['5.', '5.00'],
  ['1,500', '1500.00'],
  ['1.500', '1500.00'],
  ['0,500', '0.50'],
  ['1.234,50', '1234.50'],
  ['12,34,567.50', '1234567.50'],
  ['1 234 567,5', '1234567.50'],
  ['١٬٥٠٠٫٢٥', '1500.25'],
  ['۱۲۳', '123.00'],
  ['१२३.५', '123.50'],
  ['₦ 1,500', '1500.00'],
  ['N500', '500.00'],
  ['1500 ngn', '1500.00'],
  ['Rs.50', '50.00'],
  ['$.50', '0.50'],
  ['500/=', '500.00'],
  ['500/-', '500.00'],
  ['$-142.85', '-142.85'],
  ['(12.00)', '-12.00'],
  ['+7', '7.00'],
  ['-0', '0.00'],
  ['9999999999999.99', '9999999999999.99'],
])('money %s is %s', (text, value) => {
  expect(parseAmount(text, 'money')).toBe(value);
});

test.each([
  'abc',
  '5k',
  '1e5',
  '12 eggs',
  '1,2,3',
  '1.2.3',
  '12 50',
  '1,23.4',
  '--5',
  '(5',
  '1-2',
  '.',
  '5%',
])('%s is not money', (text) => {
  expect(parseAmount(text, 'money')).toMatchObject({ code: 'bad_number' });
});

test('limits are named', () => {
  expect(parseAmount('1.2345', 'money')).toMatchObject({ code: 'too_many_decimals', params: { limit: 2 } });
  expect(parseAmount('0,1234', 'quantity')).toMatchObject({ params: { limit: 3 } });
  expect(parseAmount('10000000000000', 'money')).toMatchObject({ code: 'too_large' });
});

test('three digits after the usual decimal mark are never guessed at for money', () => {
  expect(parseAmount('1,500', 'money', { usualMark: ',' })).toMatchObject({ code: 'too_many_decimals' });
  expect(parseAmount('1,500', 'money', { usualMark: '.' })).toBe('1500.00');
});

test('a quantity that reads two ways needs a mark to settle it', () => {
  expect(parseAmount('1,500', 'quantity')).toMatchObject({ code: 'ambiguous_number' });
  expect(parseAmount('1,500', 'quantity', { usualMark: ',' })).toBe('1.5');
  expect(parseAmount('0,500', 'quantity', { usualMark: '.' })).toBe('0.5');
  expect(parseAmount('١٫٥٠٠', 'quantity')).toBe('1.5');
});

test.each([
  ['1.250', 'quantity', ','],
  ['1,250', 'quantity', '.'],
  ['1.085', 'rate', ','],
])('%s is ambiguous as a %s when the decimal separator is "%s"', (text, kind, usualMark) => {
  expect(parseAmount(text, kind, { usualMark })).toMatchObject({ code: 'ambiguous_number' });
});

test('with a known decimal mark the other can only group', () => {
  expect(parseAmount('12.500', 'money', { decimalMark: '.' })).toBe('12.50');
  expect(parseAmount('12.500', 'money', { decimalMark: ',' })).toBe('12500.00');
  expect(parseAmount('12.5', 'money', { decimalMark: ',' })).toMatchObject({ code: 'bad_number' });
});

test('whatever the formatter writes reads back, in every language and country', () => {
  const countries = listCountries('en').map(({ code }) => code);
  const amounts = fc.oneof(
    fc.bigInt(-(10n ** 15n) + 1n, 10n ** 15n - 1n),
    fc.bigInt(0n, 99_999n).map((whole) => whole * 100n),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...LANGUAGE_CODES),
      fc.constantFrom(...countries),
      amounts,
      (language, country, units) => {
        const format = formatterFor({ language, country, currency: currencyOfCountry(country) });
        const options = { usualMark: format.decimalMark };
        expect(parseAmount(format.money(money(units)), 'money', options)).toBe(money(units));
        expect(parseAmount(format.editable(quantity(units), 'quantity'), 'quantity', options)).toBe(
          quantity(units),
        );
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test.each(['Rp1.450.000,-', '1,450,000.-', '1.450.000,--'])('the dash in %s is not a minus sign', (text) => {
  expect(parseAmount(text, 'money')).toBe('1450000.00');
});

test.each(['٢٥٫٥ ج.م', '25.5 ر.س.', '25,50 DH'])(
  'the local currency abbreviation in %s is ignored',
  (text) => {
    expect(parseAmount(text, 'money')).toBe('25.50');
  },
);
