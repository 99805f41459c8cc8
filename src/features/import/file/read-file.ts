import { refuse } from '@/core/errors';

import type { Encoding } from './decode-text';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import type { Sheet } from './sheet';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const PDF = [0x25, 0x50, 0x44, 0x46];
const PNG = [0x89, 0x50, 0x4e, 0x47];
const JPEG = [0xff, 0xd8, 0xff];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

/** The format comes from the file signature, because messaging apps change file names. */
export async function readSheets(bytes: Uint8Array, encoding: Encoding = 'utf-8'): Promise<Sheet[]> {
  const hasSignature = (signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if ([PDF, PNG, JPEG].some(hasSignature)) refuse('file_not_table');
  if (hasSignature(OLD_OFFICE)) refuse('file_old_excel');
  return hasSignature(ZIP) ? readWorkbook(bytes) : [await readCsv(bytes, encoding)];
}
