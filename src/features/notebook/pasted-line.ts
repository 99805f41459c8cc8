/** Reads one line of a list as people type it: `3. Musa - ₦1,200 0803 123 4567`. */
import { cents, money, signOf, type Decimal } from '@/core/decimal';
import type { Problem } from '@/core/errors';
import { latinDigits, withoutDirectionMarks } from '@/core/format/digits';
import { parseAmount, type DecimalMark } from '@/core/format/parse-amount';
import { normalisePhone } from '@/core/format/phone';
import type { Remark } from '@/src/features/import/plan/remarks';
import { fold, wordSet } from '@/src/features/import/table/cells';
import { readDay } from '@/src/features/import/table/days';
import { onSide } from '@/src/features/import/table/numbers';

export interface Typist {
  usualMark: DecimalMark;
  country: string | null;
}

export interface PastedLine {
  name: string;
  amount: Decimal;
  phone: string;
  since: string;
  fault?: Remark;
  notes: Remark[];
}

interface Figures {
  amount: Decimal | Problem;
  phone: string;
  /** The words that are neither. */
  rest: string[];
}

const BREAK = '\t';
const LONGEST_LINE = 300;
const CHAT_STAMP = /^\[[^\]]*\d:\d\d[^\]]*\][^:]*:/;
/** `12.` and `12 -` count the lines, but in `500 - Ada` the number is the amount. */
const BULLET = /^\s*(?:[-*•·–]|\(?\d{1,5}\s?[.)]|\d{1,3}(?<!00)\s?[\t,;:-])\s*(?=["*]?\p{L})/u;
const DATE = /\b(?:\d{4}[/-]\d\d[/-]\d\d|\d\d?([./-])\d\d?\1(?:\d{4}|\d\d))(?![\d.-]?\d)/;
const NAMED_MONTH_DATE = /\b\d\d?[ -]\p{L}{3,10}[.,]?[ -]20\d\d\b/u;
const DOTTED_PHONE = /\b0\d(?:[.-]\d\d){4}\b/;
/** What stands between the parts of a line. A comma between digits is left for `splitAtCommas`. */
const SEPARATOR =
  /[\t;|:→؛]|(?<!\/)=+>?|\.{2,}|…|\s[-–—]+>?\s|(?<=\p{L}|\p{M})[-–—]+(?=\s|\p{Sc}|\d)|—|[,،](?!\d)|(?<!\d)[,،]/gu;
const MULTIPLES: Record<string, bigint> = {
  k: 1_000n,
  mil: 1_000n,
  mille: 1_000n,
  rb: 1_000n,
  ribu: 1_000n,
  الف: 1_000n,
  हजार: 1_000n,
  lakh: 100_000n,
  लाख: 100_000n,
  jt: 1_000_000n,
  juta: 1_000_000n,
  million: 1_000_000n,
};
/** Words that add nothing to a name and an amount. */
const FILLER = wordSet(
  'owes|owe|owing|is|me|bal|balance|since|tel|phone|debe|deve|doit|desde|depuis|عليه|منذ|बाकी|उधार|anadaiwa|deni|tangu|utang|hutang|sejak|' +
    'naira|cedis|shillings|bob|rupees|dollars|pesos|reais|francs|euros|rupiah|रुपये|جنيه|ريال|درهم|دينار',
);

const hasDigit = (word: string): boolean => /\d/.test(word);
const digitsIn = (text: string): number => text.replace(/\D/g, '').length;
const isAmount = (read: Decimal | Problem): boolean => typeof read === 'string' || read.code !== 'bad_number';

function readAmount(text: string, { usualMark }: Typist): Decimal | Problem {
  const [, number = text, word = ''] = /^(.*\d) ?(\D+)$/.exec(text) ?? [];
  const multiple = Object.hasOwn(MULTIPLES, fold(word)) ? MULTIPLES[fold(word)] : undefined;
  const amount = parseAmount(multiple ? number : text, 'money', { usualMark });
  return multiple && typeof amount === 'string' ? money(cents(amount) * multiple) : amount;
}

/** `500,08031234567` is two values, and `1,500` is one. */
function splitAtCommas(word: string, typist: Typist): string[] {
  const isOneAmount = !/^[+0]/.test(word) && typeof readAmount(word, typist) === 'string';
  if (!/\d{7}/.test(word) || isOneAmount) return [word];
  return word.replace(/,(?=\d{7})|(?<=\d{7}),/g, ` ${BREAK} `).split(' ');
}

function isPhone(words: readonly string[], { country }: Typist): boolean {
  const text = words.join(' ');
  if (!/^[+(]*\d[\d ()-]*\d\d$/.test(text) && !DOTTED_PHONE.test(text)) return false;
  // A number written in one piece does not go on into the next.
  if (digitsIn(text) < 8 || words.slice(0, -1).some((word) => digitsIn(word) > 8)) return false;
  if (/^[+0]/.test(text) && words.length === 1) return true;
  return country ? normalisePhone(text, country) !== null : /^[+0]/.test(text) && digitsIn(text) > 9;
}

/** The one amount that all the digits make, with any currency sign or `k` that stands next to them. */
function amountIn(words: readonly string[], typist: Typist): Omit<Figures, 'phone'> | null {
  const first = words.findIndex(hasDigit);
  const end = words.length - [...words].reverse().findIndex(hasDigit);
  const digits = words.slice(first, end).join(' ');
  if (first < 0 || digits.includes(BREAK) || /^\+|^0\d/.test(digits)) return null;
  if (digitsIn(digits) > 8 && isPhone(words.slice(first, end), typist)) return null;

  // A lone letter before the amount is an initial, as in `Ada N 500`, and the first word is a name.
  const lead = first > 1 && !/^\p{L}\.?$/u.test(words[first - 1] ?? '') ? first - 1 : first;
  for (const to of [end + 1, end]) {
    for (const from of [lead, first]) {
      const amount = readAmount(words.slice(from, to).join(' '), typist);
      if (isAmount(amount)) return { amount, rest: [...words.slice(0, from), BREAK, ...words.slice(to)] };
    }
  }
  return null;
}

/** Every way to read the digits as one amount and at most one phone number. */
function readingsOf(words: readonly string[], typist: Typist): Figures[] {
  const alone = amountIn(words, typist);
  if (alone && digitsIn(words.join('')) < 10) return [{ ...alone, phone: '' }];
  const readings: Figures[] = [];
  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= from + 6 && hasDigit(words[to - 1] ?? ''); to++) {
      const phone = words.slice(from, to);
      const found =
        isPhone(phone, typist) && amountIn([...words.slice(0, from), BREAK, ...words.slice(to)], typist);
      if (found) readings.push({ ...found, phone: phone.join(' ') });
    }
  }
  // Many runs of digits could be a number somewhere, so those that look most like one go first.
  const dialled = readings.filter(({ phone }) => /^\(?(\+|0[1-9])/.test(phone) || digitsIn(phone) === 10);
  if (dialled.length > 0) return dialled;
  return alone ? [...readings, { ...alone, phone: '' }] : readings;
}

function wordsOf(text: string, typist: Typist): string[] {
  return text
    .replace(/["*“”#]/g, '')
    .replace(/\(([+\d][\d -]{8,})\)/, ' $1 ')
    .replace(SEPARATOR, ` ${BREAK} `)
    .split(/[^\S\t]+/)
    .filter(Boolean)
    .flatMap((word) => splitAtCommas(word, typist));
}

/** How many words at the start are a name with a small number in it, as in `Stall 12 - 500`. */
function numberedNameLength(words: readonly string[]): number {
  const end = words.indexOf(BREAK);
  const name = words.slice(0, end).join(' ');
  return end > 0 && hasDigit(name) && digitsIn(name) < 3 && /\p{L}{2}/u.test(name) ? end : 0;
}

function findDate(text: string): string {
  const numeric = DATE.exec(text.replace(DOTTED_PHONE, ''))?.[0];
  const named = NAMED_MONTH_DATE.exec(text)?.[0] ?? '';
  return numeric ?? (readDay(named, 'dayFirst') ? named : '');
}

export function readPastedLine(written: string, typist: Typist): PastedLine {
  const rejectLine = (code: Remark['code']): PastedLine => ({
    name: written.trim().slice(0, 100),
    amount: '',
    phone: '',
    since: '',
    notes: [],
    fault: { code },
  });
  if (written.length > LONGEST_LINE) return rejectLine('unclear');

  const text = latinDigits(withoutDirectionMarks(written)).replace(CHAT_STAMP, '').replace(BULLET, '');
  const since = findDate(text);
  const words = wordsOf(since ? text.replace(since, BREAK) : text, typist);
  const plain = readingsOf(words, typist);
  const nameLength = plain.length > 0 ? 0 : numberedNameLength(words);
  const [figures, ...others] = nameLength > 0 ? readingsOf(words.slice(nameLength), typist) : plain;
  if (!figures || others.length > 0) {
    const numbers = words.filter(hasDigit);
    return rejectLine(
      numbers.length === 0 || (!figures && isPhone(numbers, typist)) ? 'noAmount' : 'unclear',
    );
  }

  const parts = [...words.slice(0, nameLength), ...figures.rest].join(' ').split(BREAK);
  const [name = '', ...extra] = parts.map(withoutFiller).filter((part) => /\p{L}/u.test(part));
  const line: PastedLine = { name, amount: '', phone: figures.phone, since, notes: [] };
  if (typeof figures.amount !== 'string')
    return { ...line, fault: { code: 'badAmount', problem: figures.amount } };

  const aside = extra.join(' ');
  line.amount = /^(dr|cr)\.?$/i.test(aside) ? onSide(figures.amount, aside) : figures.amount;
  if (signOf(line.amount) < 0) line.notes.push({ code: 'readAsCredit' });
  if (!/^(dr|cr)?\.?$/i.test(aside)) line.notes.push({ code: 'wordsLeftOut', text: aside });
  return line;
}

function withoutFiller(part: string): string {
  const words = part.trim().split(' ');
  while (FILLER.has(fold(words.at(-1) ?? ''))) words.pop();
  return words.join(' ');
}
