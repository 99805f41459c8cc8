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

/** The abbreviations that Arabic text uses for the currencies of Arab countries. */
export const ARABIC_SYMBOLS: Readonly<Record<string, string>> = {
  AED: 'د.إ',
  BHD: 'د.ب',
  DZD: 'د.ج',
  EGP: 'ج.م',
  IQD: 'د.ع',
  JOD: 'د.أ',
  KWD: 'د.ك',
  LBP: 'ل.ل',
  LYD: 'د.ل',
  MAD: 'د.م',
  MRU: 'أ.م',
  OMR: 'ر.ع',
  QAR: 'ر.ق',
  SAR: 'ر.س',
  SDG: 'ج.س',
  SYP: 'ل.س',
  TND: 'د.ت',
  YER: 'ر.ي',
};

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
