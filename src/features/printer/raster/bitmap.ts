import { decode, toRGBA8 } from 'upng-js';

/** RGBA pixels in row-major order. One pixel is one printer dot. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

const BYTES_PER_PIXEL = 4;

export function decodePng(bytes: Uint8Array): Bitmap {
  // The copy guarantees that the buffer holds the PNG and nothing else.
  const image = decode(new Uint8Array(bytes).buffer);
  const [frame] = toRGBA8(image);
  if (!frame) throw new Error(`PNG has no frame: bytes.length=${bytes.length}`);
  return { width: image.width, height: image.height, data: new Uint8Array(frame) };
}

/** Returns rows `startRow` (inclusive) to `endRow` (exclusive, clamped to the height) without copying. */
export function sliceRows({ width, data }: Bitmap, startRow: number, endRow: number): Bitmap {
  const rowLength = width * BYTES_PER_PIXEL;
  const rows = data.subarray(startRow * rowLength, endRow * rowLength);
  return { width, height: rows.length / rowLength, data: rows };
}
