/** Unicode bidirectional controls, for text that mixes Arabic with a left-to-right script. */
import type { Direction } from './languages';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200e', rtl: '\u200f' };

const ISOLATE = /[\u2066-\u2068]/;
const ISOLATED_RUNS = /[\u2066-\u2068][^\u2069]*/g;
/** Hebrew and Arabic. */
const RTL_LETTER = /[\u0590-\u08ff]/;
/** Latin and Devanagari. */
const LTR_LETTER = /[a-z\u0900-\u097f]/i;
/**
 * A URL, an email address, a `{placeholder}` or an invitation code. Software parses these, so they get no control
 * characters.
 */
const PARSED_TEXT = /:\/\/|@|^\{\w+\}$|^[A-Z\d]{24}$/;

export function hasRtlLetter(text: string): boolean {
  return RTL_LETTER.test(text);
}

export function hasIsolate(text: string): boolean {
  return ISOLATE.test(text);
}

/**
 * `text` takes the direction of its first letter, and cannot reorder the text around it. Text such as `2 × ₦750`,
 * with no letter outside an isolate, is unchanged and follows the surrounding direction.
 */
export function isolateText(text: string): string {
  const hasOwnDirection = /\p{L}/u.test(text.replace(ISOLATED_RUNS, ''));
  return hasOwnDirection ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE : text;
}

/**
 * Prepares `value` for interpolation into a sentence of the given `direction`. A value in the opposite script is
 * isolated, after a mark that preserves the sentence's direction when the value comes first.
 */
export function embedValue(value: string, direction: Direction): string {
  const oppositeLetter = direction === 'rtl' ? LTR_LETTER : RTL_LETTER;
  // An isolate ends at a line break, and each line finds its own direction.
  const isMultiline = value.includes('\n');
  if (!oppositeLetter.test(value) || isMultiline || PARSED_TEXT.test(value)) return value;
  return DIRECTION_MARKS[direction] + isolateText(value);
}

/** Text composed of isolates may have no letter outside them, so a leading mark sets its base direction. */
export function setBaseDirection(text: string, direction: Direction): string {
  return hasIsolate(text) ? DIRECTION_MARKS[direction] + text : text;
}
