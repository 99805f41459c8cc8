import { decodeEscPos, type RasterBlock } from '@/dev/stand-ins/esc-pos-decoder';
import type { PrintJob } from '@/dev/stand-ins/outside';

/** The lines that were printed in text mode, without indentation. */
export function getTextLines({ bytes, widthDots }: PrintJob): string[] {
  return decodeEscPos(bytes, widthDots).flatMap((block) => (block.kind === 'text' && block.text) || []);
}

export function getRasterBlocks({ bytes, widthDots }: PrintJob): RasterBlock[] {
  return decodeEscPos(bytes, widthDots).filter((block) => block.kind === 'raster');
}

export function countCuts({ bytes, widthDots }: PrintJob): number {
  return decodeEscPos(bytes, widthDots).filter((block) => block.kind === 'cut').length;
}
