import { latinDigits, withoutDirectionMarks } from '@/core/format/digits';
import { unguardText } from '@/src/features/export/text-guard';

import type { Cell } from '../file/sheet';
import words from './words.json';

/** What people and programs write in a cell to say that it is empty. */
const NOTHING = /^(?:\p{Sc}?\s*[-–—]+|n\/a|na|null|none|nil|false|\\N)$/iu;

export function textOf(cell: Cell | undefined): string {
  // A workbook holds binary fractions: 0.3 may arrive as 0.30000000000000004.
  if (typeof cell === 'number') return String(Number(cell.toFixed(6)));
  return unguardText(cell?.trim() ?? '');
}

/** For a cell that holds a number, a code or a date, and never a name. */
export function valueOf(cell: Cell | undefined): string {
  const text = withoutDirectionMarks(textOf(cell)).replace(/^="(.*)"$/, '$1');
  return NOTHING.test(text) ? '' : text;
}

/** Lower-case words with no accents or punctuation: `*ItemName` and `item_name` are both `item name`. */
export function fold(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u0655\u093c]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();
}

/** Reads a list of `words.json`. */
export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.split('|').map(fold));
}

const DEBIT = wordSet(words.values.debit);
const CREDIT = wordSet(words.values.credit);

/** What a mark such as `Dr` or `Cr` says of a balance. */
export function sideOf(text: string): 'debit' | 'credit' | null {
  const word = fold(text);
  if (DEBIT.has(word)) return 'debit';
  return CREDIT.has(word) ? 'credit' : null;
}

const PHONE_NUMBER = /[+(]*\d(?:[ ().-]*\d){6,}/g;

/** The first number of a cell that lists several or labels them, such as `Mobile: 0803 123 4567 / 0805 765 4321`. */
export function getFirstPhone(text: string): string {
  const [first, ...others] = latinDigits(text).match(PHONE_NUMBER) ?? [];
  return first && (others.length > 0 || text.includes(':')) ? first : text;
}

/** The first address of a cell that lists several. */
export function getFirstEmail(text: string): string {
  return text.split(/[\s,;<>]+/).find((part) => part.includes('@')) ?? text;
}
