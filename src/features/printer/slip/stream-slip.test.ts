import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeEscPos } from '@/dev/stand-ins/esc-pos-decoder';
import type { Paper } from '@/src/features/paper/paper';
import { paperShop } from '@/test/support/paper-shop';
import { countCuts, getRasterBlocks, getTextLines } from '@/test/support/print-jobs';
import { line } from '@/test/support/test-shop';

import type { Bitmap } from '../raster/bitmap';
import { PRINT_AREAS, type PaperWidth } from './paper-width';
import { buildSlip, type TextLine } from './slip';
import { streamSlip } from './stream-slip';

const RICE = line('2', '750', { name: 'Rice' });
const BLACK_PIXEL = [0, 0, 0, 255];

function createWhiteBitmap(width: number, height: number): Bitmap {
  return { width, height, data: new Uint8Array(width * height * 4).fill(255) };
}

async function createInvoice({ lines = [RICE], currency = 'USD', business = {}, document = {} } = {}) {
  const shop = await paperShop({ currency, ...business });
  const id = await shop.sell(lines);
  shop.books.commit({ documents: [{ ...shop.get(id), currency, ...document }] });
  return shop.paperOf(id);
}

/** Returns the bytes that were sent, and the lines of each capture. */
async function printPaper(paper: Paper, { paperWidth = 58 as PaperWidth, logo = null, lineHeight = 8 } = {}) {
  const bytes: number[] = [];
  const captures: TextLine[][] = [];
  await streamSlip(buildSlip(paper), {
    paperWidth,
    rasterizer: {
      rasterizeLogo: async () => logo,
      async rasterizeLines(lines, _language, widthDots) {
        captures.push(lines);
        return lines.map(() => createWhiteBitmap(widthDots, lineHeight));
      },
    },
    async sendSegment(segment) {
      bytes.push(...segment.bytes);
    },
  });
  return { bytes, captures, widthDots: PRINT_AREAS[paperWidth].widthDots };
}

test('an ASCII invoice prints as 32 columns of text on 58 mm paper', async () => {
  const job = await printPaper(await createInvoice({ business: { footer: 'Thank you' } }));

  expect(getTextLines(job)).toEqual([
    'Corner Shop',
    '--------------------------------',
    'Invoice                 INV-0001',
    'Date                 10 Mar 2027',
    'Due date             10 Mar 2027',
    'Reference              K7QF-0001',
    'Bill to                      Ada',
    '--------------------------------',
    'Rice',
    '2 x $750                  $1,500',
    '--------------------------------',
    'Total                     $1,500',
    'Amount due                $1,500',
    '--------------------------------',
    'Thank you',
  ]);
});

test('80 mm paper has 48 columns', async () => {
  const job = await printPaper(await createInvoice(), { paperWidth: 80 });

  expect(getTextLines(job)).toContain('Total'.padEnd(42) + '$1,500');
});

test('an ASCII invoice needs no capture', async () => {
  expect((await printPaper(await createInvoice())).captures).toEqual([]);
});

test('a job starts by resetting the printer to single-byte US ASCII', async () => {
  const { bytes } = await printPaper(await createInvoice());

  expect(Buffer.from(bytes.slice(0, 10)).toString('latin1')).toBe('\x1b@\x1c.\x1bM\x00\x1bR\x00');
});

test('the final total is bold and double height, and the next line is not', async () => {
  const { bytes } = await printPaper(await createInvoice());
  const blocks = decodeEscPos(bytes, 384);
  const index = blocks.findIndex((block) => block.kind === 'text' && block.text.startsWith('Amount due'));

  expect(blocks.slice(index, index + 2)).toMatchObject([
    { isBold: true, heightScale: 2 },
    { isBold: false, heightScale: 1 },
  ]);
});

test('an amount that does not fit beside its label is right-aligned on the next line', async () => {
  const paper = await createInvoice({ lines: [line('1', '123456789012.34')] });
  const { bytes } = await printPaper(paper);
  const text = '$123,456,789,012.34';

  expect(decodeEscPos(bytes, 384)).toContainEqual(
    expect.objectContaining({ text, x: 384 - text.length * 12 }),
  );
});

test('a twelve-digit total is rasterized at the regular size, so that it stays on one line', async () => {
  const paper = await createInvoice({ currency: 'NGN', lines: [line('1', '123456789012.34')] });

  expect((await printPaper(paper)).captures.flat().at(-1)).toMatchObject({
    text: 'Amount due',
    style: 'bold',
  });
});

test('a sale that has not synced prints its temporary number', async () => {
  const job = await printPaper(await createInvoice({ document: { number: 'K7QF-0001' } }));

  expect(getTextLines(job)).toContain('Invoice                K7QF-0001');
});

test('a voided invoice prints VOID before its lines and after its total', async () => {
  const job = await printPaper(await createInvoice({ document: { voided: { date: '2027-03-11' } } }));

  expect(getTextLines(job).join('\n')).toMatch(/\* VOID \*.*Rice.*Total.*\* VOID \*/s);
});

test.each(['سكر', 'चीनी', '白糖', 'Café'])('only the line with %s is rasterized', async (name) => {
  const { captures } = await printPaper(await createInvoice({ lines: [{ ...RICE, name }] }));

  expect(captures).toMatchObject([[{ text: name }]]);
});

test.each([
  ['NGN', '₦1,500'],
  ['INR', '₹1,500'],
])('amounts in %s are rasterized as %s', async (currency, expected) => {
  const { captures } = await printPaper(await createInvoice({ currency }));

  expect(captures.flat().map(({ value }) => value)).toEqual([expected, expected, expected]);
});

test('a right-to-left slip uses text mode only for its rules', async () => {
  const job = await printPaper(await createInvoice({ business: { language: 'ar' } }));

  expect(new Set(getTextLines(job))).toEqual(new Set(['-'.repeat(32)]));
});

test('a cut command and a drawer command in a name print as plain text', async () => {
  const paper = { ...(await createInvoice()), footer: ['Ada\x1dV\x00 Obi\x1bp\x00'] };

  expect(getTextLines(await printPaper(paper)).at(-1)).toBe('Ada V  Obi p');
});

test('no user text produces a command or a byte outside printable ASCII', async () => {
  const invoice = await createInvoice();
  const latin1Character = fc.integer({ min: 0, max: 0x9f }).map((code) => String.fromCharCode(code));
  const countControlBytes = (bytes: number[]) =>
    bytes.filter((byte) => (byte < 0x20 && byte !== 0x0a) || byte > 0x7e).length;
  const expected = countControlBytes((await printPaper({ ...invoice, footer: ['x'] })).bytes);

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: latin1Character, maxLength: 30 }), async (text) => {
      const { bytes } = await printPaper({ ...invoice, footer: [`x${text}`] });
      expect(countControlBytes(bytes)).toBe(expected);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('wrapping loses no character of a label or its value', async () => {
  const invoice = await createInvoice();
  const longText = fc.string({ maxLength: 200, size: 'max' });
  const removeSpaces = (text: string) => text.replaceAll(' ', '');

  await fc.assert(
    fc.asyncProperty(longText, longText, async (label, value) => {
      const job = await printPaper({ ...invoice, facts: [{ label, value }] });
      expect(removeSpaces(getTextLines(job).join(''))).toContain(
        removeSpaces(`INV-0001${label}${value}Bill`),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a tall line is split into adjacent bands of at most 128 rows', async () => {
  const paper = await createInvoice({ business: { name: 'دكان' } });
  const { bytes } = await printPaper(paper, { lineHeight: 304 });

  expect(decodeEscPos(bytes, 384).slice(0, 3)).toMatchObject([
    { height: 128 },
    { height: 128 },
    { height: 48 },
  ]);
});

test('the logo is centred, with black pixels as set bits', async () => {
  const logo = createWhiteBitmap(16, 8);
  logo.data.set(BLACK_PIXEL, 0);
  const job = await printPaper(await createInvoice({ business: { logoUrl: '/pictures/logo' } }), { logo });

  expect(getRasterBlocks(job)).toMatchObject([{ x: 184, bits: [0x80, ...Array(15).fill(0)] }]);
});

test('a slip is complete when its logo is unavailable', async () => {
  const job = await printPaper(await createInvoice({ business: { logoUrl: '/pictures/logo' } }));

  expect(countCuts(job)).toBe(1);
});

test('an empty capture fails the job instead of omitting an amount', async () => {
  const paper = await createInvoice({ currency: 'NGN' });

  await expect(printPaper(paper, { lineHeight: 0 })).rejects.toThrow('no rows');
});

test('a 700-line invoice prints every amount from captures of at most 16 lines', async () => {
  const job = await printPaper(await createInvoice({ currency: 'NGN', lines: Array(700).fill(RICE) }));
  const totalCount = 2;

  expect(getRasterBlocks(job)).toHaveLength(700 + totalCount);
  expect(Math.max(...job.captures.map((lines) => lines.length))).toBe(16);
});

test('long names reduce the number of lines per capture', async () => {
  const lines = Array(6).fill({ ...RICE, name: 'س'.repeat(200) });
  const { captures } = await printPaper(await createInvoice({ lines }));

  expect(captures.map(({ length }) => length)).toEqual([3, 3]);
});
