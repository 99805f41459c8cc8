import Papa from 'papaparse';

import { refuse } from '@/core/errors';

import { giveWay } from '../slices';
import { decodeText, type Encoding } from './decode-text';
import { HEAD_ROWS, checkRowCount, type Sheet } from './sheet';

/** The comma is last, to lose a tie: it also stands inside amounts. */
const DELIMITERS = ['\t', ';', '|', ','];
const CHUNK_LENGTH = 64 * 1024;

/** The one that splits the most rows. Papa's own guess is misled by title rows and decimal commas. */
function delimiterOf(text: string): string {
  const head = text.slice(0, CHUNK_LENGTH);
  const counts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(head, { delimiter, preview: 2 * HEAD_ROWS });
    return data.filter((row) => row.length > 1).length / (data.length || 1);
  });
  return DELIMITERS[counts.indexOf(Math.max(...counts))] ?? ',';
}

export async function readCsv(bytes: Uint8Array, encoding: Encoding): Promise<Sheet> {
  const decoded = await decodeText(bytes, encoding).catch(() => refuse('file_not_utf8'));
  // Fixed-width exports pad their cells with NUL.
  const text = decoded.replaceAll('\0', '').replace(/\r+\n|\r/g, '\n');
  if (/^\s*(<[?!a-z]|\[?\s*\{)/i.test(text.slice(0, 100))) refuse('file_not_table');
  const rows: string[][] = [];

  async function appendRows({ data, errors }: Papa.ParseResult<string[]>): Promise<void> {
    // An error in the chunk's incomplete last row is reported again with the next chunk.
    const quoteError = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
    if (quoteError) refuse('file_bad_quotes', { row: rows.length + (quoteError.row ?? 0) + 1 });
    for (const row of data) {
      rows.push(row);
      if (row.some(Boolean)) checkRowCount(rows.length);
    }
    await giveWay();
  }

  await new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: delimiterOf(text),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        appendRows(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
  return { name: '', rows, isDelimited: true };
}
