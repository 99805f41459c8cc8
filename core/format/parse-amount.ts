import {
  MONEY_DECIMALS,
  QUANTITY_DECIMALS,
  RATE_DECIMALS,
  fromUnits,
  money,
  toUnits,
  type Decimal,
} from '../decimal';
import { problem, type Problem } from '../errors';
import { LIMITS } from '../limits';
import { ARABIC_SYMBOLS, CURRENCY_CODES, currencyOf } from './currencies';
import { latinDigits, withoutDirectionMarks } from './digits';

export type AmountKind = 'money' | 'quantity' | 'percent' | 'rate';
export type DecimalMark = '.' | ',';

export interface ParseOptions {
  /** Known for certain, as in a file's column: the other mark can then only group thousands. */
  decimalMark?: DecimalMark;
  /** The typist's habit. Either mark is still accepted; this only settles `1,500` and `1.500`. */
  usualMark?: DecimalMark;
}

const DECIMALS: Record<AmountKind, number> = {
  money: MONEY_DECIMALS,
  quantity: QUANTITY_DECIMALS,
  percent: QUANTITY_DECIMALS,
  rate: RATE_DECIMALS,
};

const LONGEST_TEXT = 80;
/** A leading mark belongs to the number (`$.50`) unless it ends an abbreviation (`Rs.50`). */
const AROUND_NUMBER = /^((?:[a-z/]\.|[^\d.,])*)([.,]?\d(?:[\d.,' ]*\d)?)[.,]?(\D*)$/;
const GROUPED = /^[1-9](?:\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|\d?([.,' ])(?:\d\d\2)+\d{3})$/;
const READS_TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

let currencyWords: Set<string> | undefined;

function isCurrencyWord(word: string): boolean {
  currencyWords ??= new Set(
    CURRENCY_CODES.map(currencyOf)
      .flatMap(({ code, symbol, foreignSymbol }) => [code, symbol, foreignSymbol])
      .concat('N', 'Sh', 'Shs', 'Kshs', 'Tshs', 'CFA', '₵', '₨', '﷼', 'DH', 'DA')
      .concat(Object.values(ARABIC_SYMBOLS), 'جنيه', 'ريال', 'درهم', 'دينار')
      .map((text) => text.toLowerCase().replace(/[\s.]/g, '')),
  );
  return currencyWords.has(word);
}

/** The digits and marks of a number, and its sign. Null if anything but a sign or a unit surrounds them. */
function extractNumber(text: string, kind: AmountKind): { body: string; negative: boolean } | null {
  const plain = latinDigits(withoutDirectionMarks(text))
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[’٬]/g, "'")
    .replace(/،/g, ',')
    .replace(/٫/g, '.')
    .replace(/[−–]/g, '-')
    // `500/-` and `500,-` mean "no cents": that dash is not a minus sign.
    .replace(/(?:\/[=-]|[.,]--?) ?$/, '');
  const [, before = '', body, after = ''] = AROUND_NUMBER.exec(plain) ?? [];
  if (!body) return null;

  const signs = `${before}#${after}`.replace(/[^-+()#]/g, '');
  if (!['#', '+#', '-#', '#-', '(#)'].includes(signs)) return null;

  const [prefix = '', suffix = ''] = [before, after].map((side) => side.replace(/[-+(). ]/g, ''));
  const isUnit = (word: string): boolean =>
    word === '' || (kind === 'percent' ? /^[%٪]$/.test(word) : isCurrencyWord(word));
  // `K5` is five kwacha, but `5k` may be five thousand.
  if (!isUnit(prefix) || !isUnit(suffix) || /^[km]$/.test(suffix)) return null;
  return { body, negative: /[-(]/.test(signs) };
}

/** The mark that starts the decimals, or null for a whole number. */
function findMark(body: string, kind: AmountKind, usualMark?: DecimalMark): string | null | Problem {
  const last = /([.,])\d+$/.exec(body)?.[1];
  if (!last || body.indexOf(last) !== body.lastIndexOf(last)) return null;
  if (!READS_TWO_WAYS.test(body)) return last;
  if (kind === 'money') {
    // Money has no third decimal, so this is thousands, unless the typist's own decimal mark suggests a slip.
    return last === usualMark ? problem('too_many_decimals', { limit: MONEY_DECIMALS }) : null;
  }
  // A keypad may offer only the other separator, so `1.250` can mean 1.25 in a locale with a decimal comma.
  return last === usualMark ? last : problem('ambiguous_number', { text: body });
}

/**
 * Reads a number as people type or paste it, and answers with its stored spelling (`1500.00` for money,
 * otherwise the shortest) or with what is wrong. Whether its sign and size suit a field is for `core/fields.ts`.
 */
export function parseAmount(text: string, kind: AmountKind, options: ParseOptions = {}): Decimal | Problem {
  const trimmed = text.trim();
  if (trimmed === '') return problem('required');
  const number = trimmed.length <= LONGEST_TEXT ? extractNumber(trimmed, kind) : null;
  if (!number) return problem('bad_number');

  const mark = trimmed.includes('٫')
    ? '.'
    : (options.decimalMark ?? findMark(number.body, kind, options.usualMark));
  if (mark !== null && typeof mark !== 'string') return mark;

  const [grouped = '', decimals = '', ...rest] = mark ? number.body.split(mark) : [number.body];
  if (rest.length > 0 || /\D/.test(decimals) || (/\D/.test(grouped) && !GROUPED.test(grouped))) {
    return problem('bad_number');
  }

  const whole = grouped.replace(/\D/g, '').replace(/^0+/, '');
  const fraction = decimals.replace(/0+$/, '');
  if (fraction.length > DECIMALS[kind]) return problem('too_many_decimals', { limit: DECIMALS[kind] });
  if (whole.length > LIMITS.amountDigits) return problem('too_large', { limit: LIMITS.amountDigits });

  const units = toUnits(`${number.negative ? '-' : ''}0${whole}.${fraction}`, DECIMALS[kind]);
  return kind === 'money' ? money(units) : fromUnits(units, DECIMALS[kind]);
}
