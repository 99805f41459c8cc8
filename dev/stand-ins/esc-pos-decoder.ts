/** An ESC/POS interpreter for the commands that a basic receipt printer supports. It rejects all other bytes. */

interface TextStyle {
  isBold: boolean;
  widthScale: number;
  heightScale: number;
}

export interface TextBlock extends TextStyle {
  kind: 'text';
  /** Offset of the first character from the left edge, in dots. */
  x: number;
  text: string;
}

export interface RasterBlock {
  kind: 'raster';
  x: number;
  width: number;
  height: number;
  /** One bit per dot in row-major order, most significant bit first; 1 is black. */
  bits: number[];
}

export type PrintedBlock = TextBlock | RasterBlock | { kind: 'cut' };

export const CHARACTER_WIDTH_DOTS = 12;

const DEFAULT_STYLE: TextStyle = { isBold: false, widthScale: 1, heightScale: 1 };
const LINE_FEED = 0x0a;
const PREFIX_NAMES: Record<number, string> = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };
const PARAMETER_COUNTS: Record<string, number> = {
  'ESC @': 0, // Initialize
  'ESC E': 1, // Bold
  'ESC M': 1, // Font
  'ESC R': 1, // International character set
  'ESC a': 1, // Alignment: 0 left, 1 center, 2 right
  'ESC t': 1, // Code page
  'FS .': 0, // Single-byte character mode
  'GS !': 1, // Character size
  'GS V': 1, // Cut
  'GS v': 6, // Raster image header
};

export function isBlackDot({ bits, width }: RasterBlock, x: number, y: number): boolean {
  const byte = bits[(y * width + x) >> 3] ?? 0;
  return (byte & (0x80 >> (x % 8))) !== 0;
}

/** Returns the blocks that are complete. Like a printer, it holds back a trailing partial command or line. */
export function decodeEscPos(bytes: readonly number[], widthDots: number): PrintedBlock[] {
  const blocks: PrintedBlock[] = [];
  let offset = 0;
  let style = DEFAULT_STYLE;
  let alignment = 0;
  let cursorX = 0;
  let line: TextBlock | null = null;

  const getAlignmentOffset = (width: number): number => Math.max(0, ((widthDots - width) * alignment) / 2);

  function readBytes(count: number): number[] | null {
    offset += count;
    return offset > bytes.length ? null : bytes.slice(offset - count, offset);
  }

  function flushLine(): void {
    const block = line ?? { kind: 'text', x: 0, text: '', ...DEFAULT_STYLE };
    blocks.push({ ...block, x: block.x + getAlignmentOffset(cursorX), text: block.text.trimEnd() });
    line = null;
    cursorX = 0;
  }

  function appendCharacter(character: string): void {
    const width = CHARACTER_WIDTH_DOTS * style.widthScale;
    if (cursorX + width > widthDots) flushLine();
    if (line) line.text += character;
    else if (character !== ' ') line = { kind: 'text', x: cursorX, text: character, ...style };
    cursorX += width;
  }

  function readRaster([, , widthLow = 0, widthHigh = 0, heightLow = 0, heightHigh = 0]: number[]): void {
    const width = (widthLow + widthHigh * 256) * 8;
    const height = heightLow + heightHigh * 256;
    const bits = readBytes((width / 8) * height);
    if (bits) blocks.push({ kind: 'raster', x: getAlignmentOffset(width), width, height, bits });
  }

  function executeCommand(prefix: string): void {
    const code = readBytes(1);
    if (!code) return;
    const command = `${prefix} ${String.fromCharCode(...code)}`;
    const parameterCount = PARAMETER_COUNTS[command];
    if (parameterCount === undefined) throw new Error(`Unknown command "${command}" at offset=${offset - 2}`);
    const parameters = readBytes(parameterCount);
    if (!parameters) return;

    const [value = 0] = parameters;
    switch (command) {
      case 'ESC @':
        style = DEFAULT_STYLE;
        alignment = 0;
        break;
      case 'ESC E':
        style = { ...style, isBold: value === 1 };
        break;
      case 'ESC a':
        alignment = value;
        break;
      case 'GS !':
        style = { ...style, widthScale: (value >> 4) + 1, heightScale: (value & 0x0f) + 1 };
        break;
      case 'GS V':
        blocks.push({ kind: 'cut' });
        break;
      case 'GS v':
        readRaster(parameters);
        break;
    }
  }

  while (offset < bytes.length) {
    const [byte = 0] = readBytes(1) ?? [];
    const prefix = PREFIX_NAMES[byte];
    if (prefix) executeCommand(prefix);
    else if (byte === LINE_FEED) flushLine();
    else if (byte >= 0x20 && byte <= 0x7e) appendCharacter(String.fromCharCode(byte));
    else throw new Error(`Unexpected byte=0x${byte.toString(16)} at offset=${offset - 1}`);
  }
  return blocks;
}
