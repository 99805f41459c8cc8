/** Width estimates for layout decisions. Measuring text would cost each list row a second render. */
import { MAX_FONT_SCALE, TYPE_SCALE, type TextVariant } from '@/src/theme/tokens';

/** In em. The average over a formatted amount in Inter, which is wider than most words. */
const CHARACTER_WIDTH = 0.62;
/** Wrapping text is not readable in a column narrower than this many characters. */
const MIN_LINE_LENGTH = 8;
/** The text column of a list row with an avatar or an action, on a 320-point screen. */
const NARROWEST_COLUMN_WIDTH = 190;

const BIDI_CONTROLS = /[\u061c\u200e\u200f\u2066-\u2069]/g;
/** Excludes no-break spaces, which some locales put inside amounts. */
const BREAKING_SPACE = /[ \n]/;

/** The narrowest column, at font scale 1, in which `text` wraps without breaking a word or an amount. */
export function estimateMinWidth(text: string, variant: TextVariant): number {
  const visibleText = text.replace(BIDI_CONTROLS, '');
  const wordLengths = visibleText.split(BREAKING_SPACE).map((word) => word.length);
  const lineLength = Math.max(...wordLengths, Math.min(visibleText.length, MIN_LINE_LENGTH));
  return lineLength * CHARACTER_WIDTH * TYPE_SCALE[variant].size;
}

/** A `maxFontSizeMultiplier` that keeps the longest word or amount of `text` on one line of a row or a button. */
export function getMaxFontScale(text: string, variant: TextVariant): number {
  const fittingScale = NARROWEST_COLUMN_WIDTH / estimateMinWidth(text, variant);
  return Math.max(1, Math.min(fittingScale, MAX_FONT_SCALE));
}
