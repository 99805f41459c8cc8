import { expect, test } from 'vitest';

import { currencyOfCountry, listCountries } from './countries';
import { CURRENCY_CODES, currencyOf, isCurrency, listCurrencies } from './currencies';
import { formatterFor } from './formatter';
import { LANGUAGE_CODES, matchLanguage } from './languages';
import { parseAmount } from './parse-amount';

const lagos = { language: 'en', country: 'NG', currency: 'NGN', timeZone: 'Africa/Lagos' };

test.each([
  ['en', 'NG', 'NGN', '1500.00', '₦1,500'],
  ['en', 'NG', 'NGN', '-9999999999999.99', '-₦9,999,999,999,999.99'],
  ['hi', 'IN', 'INR', '1234567.50', '₹12,34,567.50'],
  ['pt', 'BR', 'BRL', '1234.50', 'R$\u00a01.234,50'],
  ['en', 'BR', 'BRL', '1234.50', 'R$\u00a01.234,50'],
  ['fr', 'FR', 'EUR', '1234.50', '1\u00a0234,50\u00a0€'],
  ['sw', 'KE', 'KES', '250.00', 'Ksh\u00a0250'],
  ['en', null, 'JPY', '100.50', '¥100.50'],
  ['ar', 'NG', 'NGN', '1500.00', '\u2066₦1,500\u2069'],
  ['ar', 'EG', 'EGP', '-1500.00', '\u2067\u200e-1,500\u00a0ج.م\u2069'],
  ['en', 'EG', 'EGP', '1500.00', 'E£1,500'],
  ['en', null, null, '1500.00', '1,500'],
])('%s in %s writes %s %s as %s', (language, country, currency, amount, text) => {
  expect(formatterFor({ language, country, currency }).money(amount)).toBe(text);
});

test("another country's dollar is told from the shop's own", () => {
  const format = formatterFor({ language: 'es', country: 'MX', currency: 'MXN' });
  expect([format.money('5.00'), format.money('5.00', 'USD')]).toEqual(['$5', 'US$5']);
});

test('other numbers', () => {
  const format = formatterFor(lagos);
  expect([format.signedMoney('5.00'), format.signedMoney('0.00')]).toEqual(['+₦5', '₦0']);
  expect([format.quantity('1200.5'), format.percent('7.5'), format.rate('0.00065')]).toEqual([
    '1,200.5',
    '7.5%',
    '0.00065',
  ]);
});

test("instants show in the shop's zone, and days never shift", () => {
  expect(formatterFor(lagos).dateTime('2027-01-06T23:30:00.000Z')).toMatch(/^7 Jan 2027, 0?0:30$/);
  expect(formatterFor({ ...lagos, timeZone: 'Pacific/Honolulu' }).day('2027-01-07')).toBe('7 Jan 2027');
  expect(formatterFor({ language: 'ar', country: 'SA' }).day('2027-01-07')).toBe('7 يناير 2027');
});

test.each([
  ['en', 'NG', '7 Jan 2027'],
  ['es', 'MX', '7 ene 2027'],
  ['fr', 'SN', '7 janv. 2027'],
  ['pt', 'BR', '7 de jan. de 2027'],
  ['ar', 'EG', '7 يناير 2027'],
  ['hi', 'IN', '7 जन॰ 2027'],
  ['sw', 'KE', '7 Jan 2027'],
  ['id', 'ID', '7 Jan 2027'],
])('%s in %s formats a date as %s', (language, country, expected) => {
  expect(formatterFor({ language, country }).day('2027-01-07')).toBe(expected);
});

test("every country's currency is in the currency list", () => {
  const countryCodes = listCountries('en').map(({ code }) => code);

  expect(countryCodes.filter((code) => !isCurrency(currencyOfCountry(code) ?? ''))).toEqual([]);
});

test.each(LANGUAGE_CODES)('an amount formatted in language %s parses back in every currency', (language) => {
  const format = formatterFor({ language });

  const failedCodes = CURRENCY_CODES.filter(
    (code) => parseAmount(format.money('-1234567.50', code), 'money') !== '-1234567.50',
  );

  expect(failedCodes).toEqual([]);
});

test('currencies are those in use', () => {
  expect([isCurrency('XOF'), isCurrency('DEM'), currencyOfCountry('TZ')]).toEqual([true, false, 'TZS']);
  expect([currencyOf('UGX').hasMinorUnit, currencyOf('NGN').hasMinorUnit]).toEqual([false, true]);
  expect(listCurrencies('fr').find(({ code }) => code === 'INR')?.name).toBe('Roupie indienne');
});

test("the phone's first known language is chosen", () => {
  expect([matchLanguage('yo-NG', 'pt_BR'), matchLanguage('in-ID'), matchLanguage('de')]).toEqual([
    'pt',
    'id',
    'en',
  ]);
});
