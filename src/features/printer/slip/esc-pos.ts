import './image-data-polyfill';

import ReceiptPrinterEncoder, { type ImageOptions } from '@point-of-sale/receipt-printer-encoder';

import { sliceRows, type Bitmap } from '../raster/bitmap';
import type { LineStyle, TextLine } from './slip';

/** Complete ESC/POS commands, and the number of dot rows by which they advance the paper. */
export interface Segment {
  bytes: Uint8Array;
  rowCount: number;
}

/** A taller raster command can overflow the receive buffer of a low-cost printer. */
const MAX_BAND_ROWS = 128;
const TEXT_LINE_ROWS = 30;
/** Moves the last printed line past the tear bar or the cutter. */
const FEED_LINE_COUNT = 4;
const LINE_FEED = 0x0a;
/** `ESC R 0`. In the Chinese international character set, a factory default on some printers, `$` prints as `¥`. */
const SELECT_US_CHARACTER_SET = [0x1b, 0x52, 0x00];

const TEXT_SCALES: Record<LineStyle, { width: number; height: number }> = {
  regular: { width: 1, height: 1 },
  bold: { width: 1, height: 1 },
  large: { width: 1, height: 2 },
  banner: { width: 2, height: 2 },
};

const IMAGE_OPTIONS = {
  // A threshold above mid-grey keeps thin, anti-aliased strokes continuous.
  text: { algorithm: 'threshold', threshold: 160 },
  logo: { algorithm: 'atkinson' },
} satisfies Record<string, ImageOptions>;

function createEncoder(columnCount: number): ReceiptPrinterEncoder {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: columnCount,
    newline: '\n',
    imageMode: 'raster',
    // A line feed after each band would leave white stripes across an image.
    feedAfterBlock: false,
  });
}

function createTextSegment(bytes: Uint8Array, heightScale = 1): Segment {
  const lineCount = bytes.filter((byte) => byte === LINE_FEED).length;
  return { bytes, rowCount: lineCount * TEXT_LINE_ROWS * heightScale };
}

export function encodeReset(columnCount: number): Segment {
  return createTextSegment(createEncoder(columnCount).initialize().raw(SELECT_US_CHARACTER_SET).encode());
}

export function encodeRule(columnCount: number): Segment {
  return createTextSegment(createEncoder(columnCount).line('-'.repeat(columnCount)).encode());
}

/** `text` and `value` must be printable ASCII. The encoder wraps whatever exceeds `columnCount`. */
export function encodeText({ text, value, align, style }: TextLine, columnCount: number): Segment {
  const scale = TEXT_SCALES[style];
  const encoder = createEncoder(columnCount)
    .align(align === 'center' ? 'center' : 'left')
    .bold(style !== 'regular')
    .size(scale.width, scale.height);
  const gapLength = columnCount / scale.width - text.length - value.length;

  if (value !== '' && gapLength > 0) {
    encoder.line(text + ' '.repeat(gapLength) + value);
  } else {
    if (text !== '') encoder.line(text);
    if (value !== '') encoder.align('right').line(value);
  }
  return createTextSegment(encoder.bold(false).size(1, 1).encode(), scale.height);
}

/** Returns one segment per band. Given a plain `{ width, height, data }`, the encoder uses no canvas and no DOM. */
export function encodeBitmap(
  bitmap: Bitmap,
  content: keyof typeof IMAGE_OPTIONS,
  columnCount: number,
): Segment[] {
  const segments: Segment[] = [];
  for (let startRow = 0; startRow < bitmap.height; startRow += MAX_BAND_ROWS) {
    const band = sliceRows(bitmap, startRow, startRow + MAX_BAND_ROWS);
    const bytes = createEncoder(columnCount)
      .align(content === 'logo' ? 'center' : 'left')
      .image(band, { ...IMAGE_OPTIONS[content], width: band.width, height: band.height })
      .encode();
    segments.push({ bytes, rowCount: band.height });
  }
  return segments;
}

/** A printer without a cutter ignores the cut. */
export function encodeCut(columnCount: number): Segment {
  return createTextSegment(createEncoder(columnCount).newline(FEED_LINE_COUNT).cut('partial').encode());
}
