import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { Refusal, problem, refuse } from '@/core/errors';

import { giveWay, inSlices } from '../slices';
import { MOST_UNZIPPED_BYTES, checkRowCount, type Cell, type Sheet } from './sheet';

/** A value beyond column ZZ or row 99,999. The reader would fill in every empty cell up to it. */
const FAR_CELL = /[<:]c [^<>]*?\br="(?:[A-Z]{3}\d+|[A-Z]+\d{6,})"[^<>/]*><(?!\/)/;

function unzip(bytes: Uint8Array): Unzipped {
  let size = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/^xl\/.*\.(xml|rels)$/.test(name)) return false;
      size += originalSize;
      return size <= MOST_UNZIPPED_BYTES || refuse('workbook_too_large');
    },
  });
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return typeof value === 'number' ? value : String(value ?? '');
}

async function read(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unzip(bytes);
  await giveWay();
  if (Object.values(parts).some((part) => FAR_CELL.test(strFromU8(part, true)))) refuse('workbook_too_large');
  // The reader inflates any part over 512 KB in a Worker, which Hermes lacks, so it gets them uncompressed.
  const stored = zipSync(parts, { level: 0 });
  await giveWay();

  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of await readXlsxFile(stored.buffer as ArrayBuffer)) {
    checkRowCount(data.length);
    const rows: Cell[][] = [];
    await inSlices(data, (row) => rows.push(row.map(cellOf)));
    sheets.push({ name, rows });
  }
  return sheets;
}

export function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  return read(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal(problem('file_not_table'), { cause: error });
  });
}
