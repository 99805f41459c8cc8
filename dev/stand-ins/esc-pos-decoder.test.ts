import { expect, test } from 'vitest';

import { decodeEscPos, isBlackDot } from './esc-pos-decoder';

const decodeString = (commands: string) => decodeEscPos([...Buffer.from(commands, 'latin1')], 384);

test('text wraps at the width of the print head', () => {
  expect(decodeString(`${'a'.repeat(32)}b\n`)).toMatchObject([{ text: 'a'.repeat(32) }, { text: 'b' }]);
});

test('alignment and character size determine the position of a line', () => {
  expect(decodeString('\x1ba\x01\x1d!\x11VOID\n')).toMatchObject([{ x: 144, widthScale: 2, heightScale: 2 }]);
});

test('raster data is read with the most significant bit first', () => {
  const [block] = decodeString('\x1dv0\x00\x01\x00\x02\x00\x80\x01');

  expect([isBlackDot(block, 0, 0), isBlackDot(block, 7, 0), isBlackDot(block, 7, 1)]).toEqual([
    true,
    false,
    true,
  ]);
});

test('an incomplete raster command prints nothing', () => {
  expect(decodeString('\x1dv0\x00\x01\x00\x02\x00\x80')).toEqual([]);
});

test('an unknown command is rejected', () => {
  expect(() => decodeString('\x1bp\x00')).toThrow('Unknown command "ESC p"');
});

test('a byte that depends on the code page is rejected', () => {
  expect(() => decodeString('Caf\x82\n')).toThrow('byte=0x82');
});
