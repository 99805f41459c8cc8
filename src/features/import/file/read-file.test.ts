import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { refusalOf } from '@/test/support/test-shop';
import { workbook } from '@/test/support/workbook';

import { getEncodingSamples } from './decode-text';
import { readSheets } from './read-file';
import { IMPORT_LIMITS, MOST_UNZIPPED_BYTES } from './sheet';

const rowsOf = async (file, encoding) => (await readSheets(Buffer.from(file), encoding))[0].rows;
const ROWS = [
  ['Name', 'Balance'],
  ['José', '12'],
];

describe('a CSV file', () => {
  test.each([
    ['commas', 'Name,Balance\nJosé,12'],
    ['semicolons and Windows line ends', 'Name;Balance\r\nJosé;12'],
    ['tabs and old Mac line ends', 'Name\tBalance\rJosé\t12'],
    ['a byte-order mark', '\ufeff"Name","Balance"\n"José","12"'],
    ['NUL padding', 'Name,Balance\nJosé\0\0,12'],
  ])('reads with %s', async (_, file) => {
    expect(await rowsOf(file)).toEqual(ROWS);
  });

  test('splits at semicolons though every row has a decimal comma', async () => {
    expect(await rowsOf('Ada;1480,75\nMusa;2,50')).toEqual([
      ['Ada', '1480,75'],
      ['Musa', '2,50'],
    ]);
  });

  describe.each([
    ['windows-1252', 'Muñoz', Buffer.from('5,Muñoz', 'latin1')],
    ['windows-1256', 'سكر', Buffer.from([0x35, 0x2c, 0xd3, 0xdf, 0xd1])],
    ['utf-16le', 'रमेश', Buffer.from('\ufeff5\tरमेश', 'utf16le')],
  ])('in %s', (encoding, name, file) => {
    test('is refused until an encoding is selected', async () => {
      expect(await refusalOf(rowsOf(file))).toBe('file_not_utf8');
    });

    test('offers a readable sample for that encoding', () => {
      expect(getEncodingSamples(file)).toContainEqual({ encoding, sample: name });
    });

    test('reads once that encoding is selected', async () => {
      expect(await rowsOf(file, encoding)).toEqual([['5', name]]);
    });
  });

  test('keeps quoted cells whole across its chunks', async () => {
    const rows = Array.from({ length: 9_000 }, (_, index) => [`5" مسمار,\n₦😀 ${index}`, String(index)]);
    const file = rows.map(([name, price]) => `"${name.replace('"', '""')}","${price}"`).join('\r\n');
    expect(await rowsOf(file)).toEqual(rows);
  });

  test('with an open quote is refused by its row, since it would swallow the rest', async () => {
    await expect(rowsOf('Name,Balance\nAda,1\n"Musa,2\nGrace,3')).rejects.toThrow('row 3');
  });
});

describe('a workbook', () => {
  test('read in pieces keeps every row in its place, gaps and all', async () => {
    const rows = Array.from({ length: 6_000 }, (_, at) =>
      at % 3 === 2 ? [`سكر r="A1" ${'é'.repeat(30)}${at}`, at] : [],
    );
    const read = await rowsOf(workbook({ Items: rows }));
    expect(read.map((row) => row.filter((cell) => cell !== ''))).toEqual(rows);
  });

  test('may give its elements a prefix', async () => {
    const rows = '<x:row r="2"><x:c t="s" r="B2"><x:v>1</x:v></x:c></x:row>';
    expect((await readSheets(workbook({ Words: [['Tea']], Items: rows })))[1].rows).toEqual([
      ['', ''],
      ['', 'Tea'],
    ]);
  });

  test('keeps an error cell as text', async () => {
    const rows = '<row r="1"><c r="A1" t="e"><f>1/0</f><v>#DIV/0!</v></c></row>';
    expect(await rowsOf(workbook({ Items: rows }))).toEqual([['#DIV/0!']]);
  });

  test('gives every sheet, with numbers and text apart', async () => {
    expect(await readSheets(workbook({ Notes: [['Hello']], Items: [['007', 2.5]] }))).toMatchObject([
      { name: 'Notes', rows: [['Hello']] },
      { name: 'Items', rows: [['007', 2.5]] },
    ]);
  });
});

test.each([
  ['an old workbook', 'file_old_excel', () => [0xd0, 0xcf, 0x11, 0xe0, 0xa1]],
  ['a PDF', 'file_not_table', () => Buffer.from('%PDF-1.7\n%âãÏÓ', 'latin1')],
  ['a web page', 'file_not_table', () => '<html><table></table></html>'],
  ['a picture', 'file_not_table', () => [0x89, 0x50, 0x4e, 0x47, 0, 0]],
  ['another kind of zip', 'file_not_table', () => zipSync({ 'word/document.xml': new Uint8Array(1) })],
  ['half a workbook', 'workbook_unreadable', () => workbook({ Items: ROWS }).subarray(0, 200)],
  ['too many rows', 'file_too_many_rows', () => 'a,1\n'.repeat(IMPORT_LIMITS.rows + 100)],
  [
    'a workbook that unzips huge',
    'workbook_too_large',
    () => zipSync({ 'xl/worksheets/big.xml': new Uint8Array(MOST_UNZIPPED_BYTES + 1) }, { level: 1 }),
  ],
  [
    'a value in the far corner',
    'workbook_too_large',
    () => workbook({ Items: '<row r="40000"><c r="XFD40000"><v>1</v></c></row>' }),
  ],
])('%s is refused', async (_, code, file) => {
  expect(await refusalOf(rowsOf(file()))).toBe(code);
});
