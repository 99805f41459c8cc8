import { negated, unsigned, type Decimal } from '@/core/decimal';
import type { Problem } from '@/core/errors';
import { parseAmount, type AmountKind, type DecimalMark } from '@/core/format/parse-amount';

import { fold, sideOf, wordSet } from './cells';
import { QUANTITY_FIELDS, type Field } from './fields';
import words from './words.json';

const SIDE_MARK = /^(dr|cr)\b\.?|\(?(dr|cr)\.?\)?$/i;
const UNITS = wordSet(words.values.unit);
/** A binary float printed at full precision, such as `19.990000000000002`. */
const RAW_FLOAT = /^-?\d{1,9}\.\d{9,}$/;

/** Removes float noise, and the unit of a quantity such as `12 pcs`. */
export function normalizeNumber(text: string, field: Field): string {
  if (RAW_FLOAT.test(text)) return Number(text).toFixed(6);
  if (!QUANTITY_FIELDS.includes(field)) return text;
  const [, number = text, suffix = ''] = /^(.*\d)(\D+)$/.exec(text) ?? [];
  return UNITS.has(fold(suffix)) ? number : text;
}

function parse(text: string, kind: AmountKind, decimalMark: DecimalMark): Decimal | Problem {
  const plain = parseAmount(text, kind, { decimalMark });
  const mark = typeof plain === 'string' ? undefined : SIDE_MARK.exec(text)?.[0];
  if (!mark) return plain;
  const amount = parseAmount(text.replace(SIDE_MARK, ''), kind, { decimalMark });
  return typeof amount === 'string' ? onSide(amount, mark) : amount;
}

const fits = (read: Decimal | Problem): boolean => typeof read === 'string' || read.code !== 'bad_number';

/** `Dr` is owed to the shop and `Cr` is in the customer's favour, whatever sign was written. */
export function onSide(amount: Decimal, mark: string): Decimal {
  const side = sideOf(mark);
  if (!side) return amount;
  return side === 'debit' ? unsigned(amount) : negated(unsigned(amount));
}

/** `mark` only settles a number that reads two ways, such as `1,500`. */
export function readNumber(text: string, kind: AmountKind, mark: DecimalMark): Decimal | Problem {
  const read = parse(text, kind, mark);
  return fits(read) ? read : parse(text, kind, mark === '.' ? ',' : '.');
}

export function isNumber(text: string): boolean {
  return text !== '' && fits(readNumber(text, 'rate', '.'));
}

/** The decimal mark that a number's spelling proves, `either` if it reads two ways, or null if it says nothing. */
export function markShownBy(text: string): DecimalMark | 'either' | null {
  if (!/[.,]/.test(text)) return null;
  const [point, comma] = [parse(text, 'rate', '.'), parse(text, 'rate', ',')];
  if (fits(point) && fits(comma)) return point === comma ? null : 'either';
  if (fits(point)) return '.';
  return fits(comma) ? ',' : null;
}
