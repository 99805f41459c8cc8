import { workbook } from '@/test/support/workbook';

import { readSheets } from './read-file';

test('a large workbook is read with no Worker', async () => {
  expect(globalThis.Worker).toBeUndefined();
  const rows = Array.from({ length: 3_000 }, (_, index) => [`${index} ${'سكر'.repeat(30)}`, index]);
  expect((await readSheets(workbook({ Items: rows })))[0].rows).toEqual(rows);
});

test('UTF-16 is read where the built-in decoder knows only UTF-8', async () => {
  const [sheet] = await readSheets(new Uint8Array(Buffer.from('\ufeffسكر\t750', 'utf16le')), 'utf-16le');
  expect(sheet.rows).toEqual([['سكر', '750']]);
});
