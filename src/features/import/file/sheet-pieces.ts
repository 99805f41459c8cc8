/**
 * The workbook reader takes a sheet in one go, which holds a phone's screen for seconds. So a sheet is cut, between
 * rows, into small sheets that stand alone. Text is handled here as one character a byte, and never decoded.
 */
import { strFromU8, strToU8 } from 'fflate';

import { refuse } from '@/core/errors';

const PIECE_BYTES = 96 * 1024;
/** No real rows come near this, even with their text put in. */
const LONGEST_PIECE = 32 * PIECE_BYTES;
const END_OF_DATA = /<\/(?:\w+:)?sheetData>|sheetData\s?\/>/;
const SHARED_STRING = /<(?:\w+:)?si(?:\s[^<>]*?)?(?:\/>|>([^]*?)<\/(?:\w+:)?si>)/g;
const SHARED_CELL = /\st="s"([^<>/]*>)\s*<(?:\w+:)?v>(\d+)<\/(?:\w+:)?v>/g;
/** The reader returns an error cell such as `#DIV/0!` as empty, which would silently drop a balance. */
const ERROR_CELL = /(<(?:\w+:)?c\s(?:[^<>]*?\s)?)t="e"/g;
const ADDRESS = /(<(?:\w+:)?(?:row|c)\s(?:[^<>]*?\s)?r="[A-Z]*)(\d+)/g;
/** A value beyond column ZZ or row 99,999. The reader would fill in every empty cell up to it. */
const FAR_CELL = /[<:]c [^<>]*?\br="(?:[A-Z]{3}\d+|[A-Z]+\d{6,})"[^<>/]*>\s*<(?!\/)|\sr="\d{8}/;

/** The XML of a part's `tag` elements, some whole elements at a time. */
export function* piecesOf(part: Uint8Array, tag: 'row' | 'si'): Generator<string> {
  const [opening, closing] = [
    new RegExp(`<(\\w+:)?${tag}[\\s/>]`),
    new RegExp(`</(\\w+:)?${tag}>|<(\\w+:)?${tag}(\\s[^<>]*)?/>`, 'g'),
  ];
  let text = '';
  for (let at = 0; at < part.length; at += PIECE_BYTES) {
    text += strFromU8(part.subarray(at, at + PIECE_BYTES), true);
    // What follows a sheet's data, such as the anchor of a picture, has rows of its own.
    const [inside = '', after] = text.split(END_OF_DATA);
    const last = [...inside.matchAll(closing)].at(-1);
    if (text.length > LONGEST_PIECE) refuse('workbook_too_large');
    const end = last ? last.index + last[0].length : 0;
    if (end > 0) yield text.slice(text.search(opening), end);
    if (after !== undefined) return;
    text = text.slice(end);
  }
}

/** A workbook keeps its text in one list, which cells point into. */
export function sharedStringsIn(piece: string): string[] {
  return Array.from(piece.matchAll(SHARED_STRING), ([, xml = '']) => xml);
}

/** A standalone worksheet of `rows`, with shared strings inlined and `rowOffset` subtracted from row numbers. */
export function buildSheet(rows: string, rowOffset: number, strings: readonly string[]): Uint8Array {
  if (FAR_CELL.test(rows)) refuse('workbook_too_large');
  let length = rows.length;
  const getString = (index: string): string => {
    const xml = strings[Number(index)] ?? '';
    return (length += xml.length) > LONGEST_PIECE ? refuse('workbook_too_large') : xml;
  };
  const sheetData = rows
    .replace(ADDRESS, (_, start: string, row: string) => start + (Number(row) - rowOffset))
    .replace(ERROR_CELL, '$1t="str"')
    .replace(
      SHARED_CELL,
      (_, rest: string, index: string) => ` t="inlineStr"${rest}<is>${getString(index)}</is>`,
    );
  return strToU8(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`, true);
}
