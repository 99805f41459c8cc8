import { refuse } from '@/core/errors';

import { readCsv, type Encoding } from './read-csv';
import { readWorkbook } from './read-workbook';
import type { Sheet } from './sheet';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const PDF = [0x25, 0x50, 0x44, 0x46];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

/** A file is known by its first bytes: messaging apps change its name. */
export async function readSheets(bytes: Uint8Array, encoding: Encoding = 'utf-8'): Promise<Sheet[]> {
  const startsWith = (mark: number[]): boolean => mark.every((byte, index) => bytes[index] === byte);
  if (startsWith(PDF)) refuse('file_not_table');
  if (startsWith(OLD_OFFICE)) refuse('file_old_excel');
  return startsWith(ZIP) ? readWorkbook(bytes) : [await readCsv(bytes, encoding)];
}
