import table from './cldr/currencies.json';
import names from './cldr/currency-names.json';
import { matchLanguage } from './languages';

export interface Currency {
  code: string;
  /** As written where it is the shop's own currency: `$`. */
  symbol: string;
  /** As written where that could mean another: `US$`. */
  foreignSymbol: string;
  /** False where cash has no coins below one unit. */
  hasMinorUnit: boolean;
}

const rows: Record<string, string> = table;

export const CURRENCY_CODES = Object.keys(rows);

export function isCurrency(code: string): boolean {
  return Object.hasOwn(rows, code);
}

/** A code that is no longer in use stands for itself, so that old documents still show. */
export function currencyOf(code: string): Currency {
  const [symbol = code, foreignSymbol = code, decimals] = isCurrency(code)
    ? (rows[code]?.split('|') ?? [])
    : [];
  return { code, symbol, foreignSymbol, hasMinorUnit: decimals !== '0' };
}

export function listCurrencies(language: string): (Currency & { name: string })[] {
  const named = names[matchLanguage(language)].split('|');
  return CURRENCY_CODES.map((code, index) => ({ ...currencyOf(code), name: named[index] ?? code }));
}
