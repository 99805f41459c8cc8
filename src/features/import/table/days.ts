import { isDay, shiftDay, type Day } from '@/core/dates';
import { latinDigits } from '@/core/format/digits';
import { formatterFor } from '@/core/format/formatter';
import { LANGUAGE_CODES } from '@/core/format/languages';

import { fold } from './cells';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A spreadsheet counts days from here, and shows the count where a date has lost its format. */
const SERIAL_START: Day = '1899-12-30';
const TIME = /[T\s,]+\d{1,2}:\d\d.*$/;
const LONGEST_DATE = 60;

let monthNames: [name: string, month: number][] | undefined;

function dayOf(year = '', month: string | number = '', day = ''): Day | null {
  const two = (part: string | number): string => String(part).padStart(2, '0');
  const text = `${year.length === 2 ? `20${year}` : year}-${two(month)}-${two(day)}`;
  return isDay(text) ? text : null;
}

function monthNamedIn(text: string): number | undefined {
  monthNames ??= LANGUAGE_CODES.flatMap((language) =>
    Array.from({ length: 12 }, (_, index): [string, number] => {
      const label = formatterFor({ language }).month(`2000-${String(index + 1).padStart(2, '0')}-01`);
      return [fold(label).split(' ')[0] ?? '', index + 1];
    }),
  );
  // From the end, since a weekday such as `mardi` comes before the month.
  for (const word of fold(text).split(' ').reverse()) {
    const found =
      word.length > 2 && monthNames.find(([name]) => word.startsWith(name) || name.startsWith(word));
    if (found) return found[1];
  }
  return undefined;
}

/** `order` only settles a date that reads two ways, such as `03/04/2026`. */
export function readDay(written: string, order: DateOrder): Day | null {
  if (written.length > LONGEST_DATE) return null;
  const text = latinDigits(written).replace(TIME, '');
  if (/^[3-6]\d{4}(\.\d+)?$/.test(text)) return shiftDay(SERIAL_START, parseInt(text, 10));

  const [first = '', second, third, ...rest] =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  if (second === undefined || rest.length > 0) return null;
  if (third === undefined) {
    const month = monthNamedIn(text);
    return first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first);
  }
  if (first.length === 4) return dayOf(first, second, third);
  const [dayFirst, monthFirst] = [dayOf(third, second, first), dayOf(third, first, second)];
  return order === 'dayFirst' ? (dayFirst ?? monthFirst) : (monthFirst ?? dayFirst);
}

/** The order that a date's spelling proves, `either` if it reads two ways, or null if it says nothing. */
export function orderShownBy(text: string): DateOrder | 'either' | null {
  const [, first, second] = /^(\d\d?)\D+(\d\d?)[./ -]+\d\d/.exec(latinDigits(text)) ?? [];
  if (Number(first) === Number(second) || !first || /\p{L}{3}/u.test(text.replace(TIME, ''))) return null;
  if (!readDay(text, 'dayFirst')) return null;
  if (Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : 'either';
}
