/** CSV as a spreadsheet in the shop's own country opens it. */
import Papa from 'papaparse';

import type { Decimal } from '@/core/decimal';
import type { DecimalMark } from '@/core/format/parse-amount';

import { guardText } from './text-guard';

/** A plain string is text, and stays text whatever it looks like. */
export type CsvCell = string | { number: Decimal } | { day: string } | null | undefined;

export const numberCell = (number: Decimal | null | undefined): CsvCell => (number ? { number } : null);
export const dayCell = (day: string | null | undefined): CsvCell => (day ? { day } : null);

/** Without it, Excel reads UTF-8 in the computer's old encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

export function csvLine(cells: readonly CsvCell[], mark: DecimalMark): string {
  const texts = cells.map((cell) => {
    if (!cell) return '';
    if (typeof cell === 'string') return guardText(cell);
    return 'day' in cell ? cell.day : cell.number.replace('.', mark);
  });
  // Where the comma marks decimals, spreadsheets split at semicolons. Text with either is quoted for both.
  const quotes = cells.map((cell) => typeof cell === 'string' && /[,;\t]/.test(cell));
  return Papa.unparse([texts], { delimiter: mark === ',' ? ';' : ',', quotes });
}

export function csvFile(lines: readonly string[]): string {
  return BYTE_ORDER_MARK + lines.join(LINE_END) + LINE_END;
}
