import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { Refusal, problem, refuse } from '@/core/errors';

import { giveWay } from '../slices';
import { MOST_UNZIPPED_BYTES, checkRowCount, type Cell, type Sheet } from './sheet';
import { buildSheet, piecesOf, sharedStringsIn } from './sheet-pieces';

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const STRINGS = /^xl\/sharedStrings[^/]*\.xml$/i;
/** The names of the sheets, and the formats that tell a date from a number. */
const FRAME = /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|styles[^/]*\.xml)$/;
const MOST_PARTS = 200;

/** Sizes are checked before anything is inflated. */
function unzip(bytes: Uint8Array): Unzipped {
  let [size, count] = [0, 0];
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (![SHEET, STRINGS, FRAME].some((kind) => kind.test(name))) return false;
      size += originalSize;
      return (size <= MOST_UNZIPPED_BYTES && ++count <= MOST_PARTS) || refuse('workbook_too_large');
    },
  });
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

async function read(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = Object.entries(unzip(bytes));
  const partsLike = (kind: RegExp): typeof parts => parts.filter(([path]) => kind.test(path));
  if (partsLike(SHEET).length === 0) refuse('file_not_table');

  const strings: string[] = [];
  for (const [, part] of partsLike(STRINGS)) {
    for (const piece of piecesOf(part, 'si')) {
      for (const each of sharedStringsIn(piece)) strings.push(each);
      await giveWay();
    }
  }

  const blanks = partsLike(SHEET).map(([path]) => [path, buildSheet('', 0, [])]);
  const blankWorkbook: Unzipped = Object.fromEntries([...partsLike(FRAME), ...blanks]);
  const sheets: Sheet[] = [];
  for (const [path, part] of partsLike(SHEET)) {
    const sheet: Sheet = { name: '', rows: [], isDelimited: false };
    for (const piece of piecesOf(part, 'row')) {
      await giveWay();
      // Uncompressed, since the reader would inflate a large part in a Worker, which Hermes lacks.
      const small = zipSync(
        { ...blankWorkbook, [path]: buildSheet(piece, sheet.rows.length, strings) },
        { level: 0 },
      );
      // A sheet that is a chart comes with no data at all.
      const found = (await readXlsxFile(small.buffer as ArrayBuffer)).find(({ data }) => data?.length > 0);
      if (!found) continue;
      sheet.name = found.sheet;
      for (const row of found.data) checkRowCount(sheet.rows.push(row.map(cellOf)));
    }
    sheets.push(sheet);
  }
  return sheets;
}

export function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  return read(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal(problem('workbook_unreadable'), { cause: error });
  });
}
