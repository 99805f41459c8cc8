import { directionOf, type Language } from '@/core/format/languages';

import type { Bitmap } from '../raster/bitmap';
import { convertToAscii } from './ascii';
import { encodeBitmap, encodeCut, encodeReset, encodeRule, encodeText, type Segment } from './esc-pos';
import { PRINT_AREAS, type PaperWidth } from './paper-width';
import type { Slip, SlipLine, TextLine } from './slip';

export interface Rasterizer {
  /** Returns one bitmap per line, each `widthDots` wide. */
  rasterizeLines(lines: TextLine[], language: Language, widthDots: number): Promise<Bitmap[]>;
  /** Returns null if the picture is unavailable, since a slip is still useful without it. */
  rasterizeLogo(url: string): Promise<Bitmap | null>;
}

interface StreamOptions {
  paperWidth: PaperWidth;
  rasterizer: Rasterizer;
  sendSegment: (segment: Segment) => Promise<void>;
}

type ClassifiedLine = SlipLine | { kind: 'raster'; source: TextLine };

/** Wrapped lines per captured view. It bounds the view and its bitmap for a slip of any length. */
const MAX_RASTER_LINES_PER_BATCH = 16;

function classifyLine(line: SlipLine, language: Language): ClassifiedLine {
  if (line.kind === 'rule') return line;
  // Text mode cannot mirror the layout, so a right-to-left slip rasterizes its ASCII lines too.
  const asciiLine = directionOf(language) === 'ltr' ? convertToAscii(line) : null;
  return asciiLine ?? { kind: 'raster', source: line };
}

function estimateRasterLineCount(line: ClassifiedLine, columnCount: number): number {
  if (line.kind !== 'raster') return 0;
  return Math.ceil((line.source.text.length + line.source.value.length) / columnCount);
}

function splitIntoBatches(lines: ClassifiedLine[], columnCount: number): ClassifiedLine[][] {
  const batches: ClassifiedLine[][] = [];
  let batch: ClassifiedLine[] = [];
  let rasterLineCount = 0;
  for (const line of lines) {
    batch.push(line);
    rasterLineCount += estimateRasterLineCount(line, columnCount);
    if (rasterLineCount >= MAX_RASTER_LINES_PER_BATCH) {
      batches.push(batch);
      batch = [];
      rasterLineCount = 0;
    }
  }
  return [...batches, batch];
}

/**
 * Encodes `slip` and passes it to `sendSegment` incrementally. An ASCII line is sent as text (about 40 bytes);
 * any other line is sent as a raster image (about 1,500 bytes).
 */
export async function streamSlip(slip: Slip, options: StreamOptions): Promise<void> {
  const { paperWidth, rasterizer, sendSegment } = options;
  const { columnCount, widthDots } = PRINT_AREAS[paperWidth];

  async function sendBitmap(bitmap: Bitmap, content: 'text' | 'logo'): Promise<void> {
    for (const band of encodeBitmap(bitmap, content, columnCount)) await sendSegment(band);
  }

  async function sendBatch(batch: ClassifiedLine[]): Promise<void> {
    const sources = batch.flatMap((line) => (line.kind === 'raster' ? line.source : []));
    const bitmaps =
      sources.length > 0 ? await rasterizer.rasterizeLines(sources, slip.language, widthDots) : [];

    for (const line of batch) {
      if (line.kind === 'rule') {
        await sendSegment(encodeRule(columnCount));
      } else if (line.kind === 'text') {
        await sendSegment(encodeText(line, columnCount));
      } else {
        const bitmap = bitmaps.shift();
        // A slip with a missing amount is worse than a reported failure.
        if (!bitmap?.height)
          throw new Error(`rasterizeLines returned no rows for text="${line.source.text}"`);
        await sendBitmap(bitmap, 'text');
      }
    }
  }

  const lines = slip.lines.map((line) => classifyLine(line, slip.language));
  const logo = slip.logoUrl ? await rasterizer.rasterizeLogo(slip.logoUrl) : null;

  await sendSegment(encodeReset(columnCount));
  if (logo) await sendBitmap(logo, 'logo');
  for (const batch of splitIntoBatches(lines, columnCount)) await sendBatch(batch);
  await sendSegment(encodeCut(columnCount));
}
