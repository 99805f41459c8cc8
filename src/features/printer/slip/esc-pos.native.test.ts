import { expect, test } from '@jest/globals';

import { encodeBitmap } from './esc-pos';

test('a bitmap is encoded in a runtime with no built-in ImageData', () => {
  const blackPixels = new Uint8ClampedArray(Array(64).fill([0, 0, 0, 255]).flat());
  const rasterCommand = [0x1d, 0x76, 0x30, 0, 1, 0, 8, 0, ...Array(8).fill(0xff)];

  const [segment] = encodeBitmap({ width: 8, height: 8, data: blackPixels }, 'text', 32);

  expect(segment.bytes.join()).toContain(rasterCommand.join());
});
