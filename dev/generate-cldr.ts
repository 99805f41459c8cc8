/**
 * Writes core/format/cldr/, the locale data that Hermes cannot supply: `npx tsx dev/generate-cldr.ts`.
 * Names are one joined string per language, so that they cost nothing until a picker splits them.
 */
import { writeFileSync } from 'node:fs';

import currencyData from 'cldr-core/supplemental/currencyData.json';
import { getCountries } from 'libphonenumber-js';

import { LANGUAGE_CODES } from '@/core/format/languages';

type Spell = Record<string, { _to?: string; _tender?: string; _from?: string } | undefined>;
const spells: Record<string, Spell[]> = currencyData.supplemental.currencyData.region;
const fractions: Record<string, { _digits: string; _cashDigits?: string }> =
  currencyData.supplemental.currencyData.fractions;

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200e\u200f]/;

function currenciesOf(country: string): string[] {
  return (spells[country] ?? [])
    .flatMap((spell) => Object.entries(spell))
    .filter(([, use]) => !use?._to && use?._tender !== 'false')
    .map(([code]) => code);
}

function mainLocale(country: string): string {
  return `${new Intl.Locale(`und-${country}`).maximize().language}-${country}`;
}

function zonesOf(country: string): string[] {
  const locale: Intl.Locale & { timeZones?: string[]; getTimeZones?: () => string[] } = new Intl.Locale(
    `und-${country}`,
  );
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

function moneyParts(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormatPart[] {
  return new Intl.NumberFormat([locale, 'en'], {
    style: 'currency',
    numberingSystem: 'latn',
    ...options,
  }).formatToParts(1234567.5);
}

function symbolIn(locale: string, currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const part = moneyParts(locale, { currency, currencyDisplay }).find(({ type }) => type === 'currency');
  const symbol = part?.value.replace(/\s/g, '\u00a0') ?? currency;
  return /^[\p{Script=Latin}\p{Sc}./\u00a0]+$/u.test(symbol) && !RIGHT_TO_LEFT.test(symbol)
    ? symbol
    : currency;
}

/** `symbol at home|symbol abroad|decimals in cash` */
function describeCurrency(code: string): string {
  const home = code.slice(0, 2);
  const symbol = [`en-${home}`, mainLocale(home)]
    .map((locale) => symbolIn(locale, code, 'narrowSymbol'))
    .find((candidate) => candidate !== code);
  return [
    symbol ?? code,
    symbolIn('en-001', code, 'symbol'),
    fractions[code]?._cashDigits ?? fractions[code]?._digits ?? '2',
  ].join('|');
}

/** How a locale writes 1234567.50, with `¤` for the symbol. Right-to-left locales put the symbol first. */
function sampleIn(locale: string): string {
  const sample = moneyParts(locale, { currency: 'INR', currencyDisplay: 'narrowSymbol' })
    .map(({ type, value }) => (type === 'currency' ? '¤' : value))
    .join('')
    .replace(/\s/g, '\u00a0');
  return RIGHT_TO_LEFT.test(sample) ? `¤${/1.*50/.exec(sample)?.[0]}` : sample;
}

/** The country's way, and a language's own way there where it has another. */
function samplesOf(country: string): [string, string][] {
  const usual = sampleIn(mainLocale(country));
  const others = LANGUAGE_CODES.map((language) => `${language}-${country}`)
    .filter((locale) => new Intl.NumberFormat(locale).resolvedOptions().locale === locale)
    .map((locale): [string, string] => [locale, sampleIn(locale)]);
  return [[country, usual], ...others.filter(([, sample]) => sample !== usual)];
}

function tabulate(keys: readonly string[], valueOf: (key: string) => string): Record<string, string> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)]));
}

function namesOf(type: 'currency' | 'region', codes: string[]): Record<string, string> {
  return tabulate(LANGUAGE_CODES, (language) => {
    const names = new Intl.DisplayNames(language, { type });
    return codes.map((code) => names.of(code)?.replace(/^./, (first) => first.toUpperCase())).join('|');
  });
}

const countries = getCountries().filter((country) => currenciesOf(country).length > 0);
const currencies = [...new Set(countries.flatMap(currenciesOf))].sort();

const files = {
  currencies: tabulate(currencies, describeCurrency),
  countries: tabulate(countries, (country) => [currenciesOf(country)[0], ...zonesOf(country)].join('|')),
  numbers: { ...tabulate(LANGUAGE_CODES, sampleIn), ...Object.fromEntries(countries.flatMap(samplesOf)) },
  'currency-names': namesOf('currency', currencies),
  'country-names': namesOf('region', countries),
};

for (const [name, content] of Object.entries(files)) {
  writeFileSync(`core/format/cldr/${name}.json`, `${JSON.stringify(content, null, 2)}\n`);
}
