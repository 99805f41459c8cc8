/** Unicode bidirectional controls, for text that mixes Arabic with a left-to-right script. */
import type { Direction } from './languages';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200e', rtl: '\u200f' };

const ISOLATE = /[\u2066\u2068]/;
/** Hebrew and Arabic. */
const RTL_LETTER = /[\u0590-\u08ff]/;
/** Latin and Devanagari. */
const LTR_LETTER = /[a-z\u0900-\u097f]/i;
/** A URL, an email address or a `{placeholder}`. Software parses these, so they get no control characters. */
const PARSED_TEXT = /:\/\/|@|^\{\w+\}$/;

export function hasRtlLetter(text: string): boolean {
  return RTL_LETTER.test(text);
}

/** `text` takes the direction of its first letter, and cannot reorder the text around it. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text + POP_ISOLATE;
}

/**
 * Prepares `value` for interpolation into a sentence of the given `direction`. A value in the opposite script is
 * isolated, after a mark that preserves the sentence's direction when the value comes first.
 */
export function embedValue(value: string, direction: Direction): string {
  const oppositeLetter = direction === 'rtl' ? LTR_LETTER : RTL_LETTER;
  if (!oppositeLetter.test(value) || PARSED_TEXT.test(value)) return value;
  return DIRECTION_MARKS[direction] + isolateText(value);
}

/** Text composed of isolates may have no letter outside them, so a leading mark sets its base direction. */
export function setBaseDirection(text: string, direction: Direction): string {
  return ISOLATE.test(text) ? DIRECTION_MARKS[direction] + text : text;
}
