import { refuse } from '@/core/errors';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = { megabytes: 10, rows: 50_000 } as const;
export const MOST_FILE_BYTES = IMPORT_LIMITS.megabytes * MEGABYTE;
export const MOST_UNZIPPED_BYTES = 30 * MEGABYTE;
/** Titles and the header are looked for in this many rows, which do not count toward the limit. */
export const HEAD_ROWS = 30;

/** Only a workbook has numbers, and they have no decimal mark to be unsure of. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Empty rows are kept, so that a row has the number that a spreadsheet shows for it. */
  rows: Cell[][];
  /** In delimited text, a stray comma pushes every later cell of its row one column along. */
  isDelimited: boolean;
}

export function isFilled(cell: Cell | undefined): cell is Cell {
  return typeof cell === 'number' || (cell !== undefined && /\S/.test(cell));
}

export function checkRowCount(count: number): void {
  if (count > IMPORT_LIMITS.rows + HEAD_ROWS) refuse('file_too_many_rows', { limit: IMPORT_LIMITS.rows });
}
