import table from './cldr/countries.json';
import names from './cldr/country-names.json';
import { matchLanguage } from './languages';

export interface Country {
  code: string;
  name: string;
  timeZones: string[];
}

const rows: Record<string, string> = table;

export function currencyOfCountry(country: string): string | null {
  return rows[country]?.slice(0, 3) ?? null;
}

export function listCountries(language: string): Country[] {
  const named = names[matchLanguage(language)].split('|');
  return Object.entries(rows).map(([code, row], index) => ({
    code,
    name: named[index] ?? code,
    timeZones: row.split('|').slice(1),
  }));
}
