import { compareText } from '@/core/dates';
import { listCountries } from '@/core/format/countries';
import { listCurrencies } from '@/core/format/currencies';
import { LANGUAGES, LANGUAGE_CODES } from '@/core/format/languages';
import { foldText } from '@/src/hooks';

import type { SelectOption } from './select-field';

export type LocaleOptions = SelectOption<string>[];

/** `localeCompare` crosses into the platform for every pair on Hermes, which a long list would feel. */
function byLabel(options: LocaleOptions): LocaleOptions {
  return options
    .map((option) => ({ option, key: foldText(option.label) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ option }) => option);
}

/** `New York` for `America/New_York`. A plain code stays as it is. */
function placeOf(code: string): string {
  return code.slice(code.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function currencyOptions(language: string): LocaleOptions {
  return byLabel(
    listCurrencies(language).map(({ code, name, symbol }) => ({
      value: code,
      label: name,
      detail: symbol === code ? code : `${code} · ${symbol}`,
    })),
  );
}

export function countryOptions(language: string): LocaleOptions {
  return byLabel(listCountries(language).map(({ code, name }) => ({ value: code, label: name })));
}

export function timeZoneOptions(language: string): LocaleOptions {
  return byLabel(
    listCountries(language).flatMap(({ name, timeZones }) =>
      timeZones.map((zone) => ({ value: zone, label: placeOf(zone), detail: name })),
    ),
  );
}

export function languageOptions(): LocaleOptions {
  return LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGES[code].name }));
}

/** The chosen value leads, even one that the tables lack: a phone may know its zone by another name. */
export function withChosenFirst(options: LocaleOptions, value: string | null): LocaleOptions {
  if (!value) return options;
  const chosen = options.find((option) => option.value === value) ?? { value, label: placeOf(value) };
  return [chosen, ...options.filter((option) => option !== chosen)];
}
