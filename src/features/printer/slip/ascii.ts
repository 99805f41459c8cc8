import type { TextLine } from './slip';

/** Typographic characters whose ASCII equivalent means the same. Letters and currency symbols are never replaced. */
const EQUIVALENTS: [pattern: RegExp, replacement: string][] = [
  [/[\u00a0\u2009\u202f]/g, ' '],
  [/ · /g, ', '],
  [/×/g, 'x'],
  [/[–—−]/g, '-'],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/…/g, '...'],
];
const PRINTABLE_ASCII = /^[\x20-\x7e]*$/;

function replaceTypography(text: string): string {
  return EQUIVALENTS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/**
 * Returns null if `line` needs any character outside printable ASCII. Code page numbering differs between
 * manufacturers, so ASCII is the only text that every printer renders correctly.
 */
export function convertToAscii(line: TextLine): TextLine | null {
  const text = replaceTypography(line.text);
  const value = replaceTypography(line.value);
  return PRINTABLE_ASCII.test(text + value) ? { ...line, text, value } : null;
}
