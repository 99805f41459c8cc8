// Hermes' own TextDecoder knows only UTF-8.
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import '@kayahr/text-encoding/encodings/windows-1256';

import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import Papa from 'papaparse';

import { refuse } from '@/core/errors';

import { giveWay } from '../slices';
import { HEAD_ROWS, checkRowCount, type Sheet } from './sheet';

/** What Excel saves plain CSV as in the app's languages. Bytes cannot tell them apart, so the user does. */
const OLD_ENCODINGS = ['windows-1252', 'windows-1256'] as const;
export type Encoding = 'utf-8' | (typeof OLD_ENCODINGS)[number];

/** The comma is last, to lose a tie: it also stands inside amounts. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_REACH = 20;
const CHUNK_LENGTH = 64 * 1024;

/** By the two bytes that such a file starts with. */
const MARKED: Record<string, string> = { '255,254': 'utf-16le', '254,255': 'utf-16be' };

async function decode(bytes: Uint8Array, encoding: Encoding): Promise<string> {
  const marked = MARKED[`${bytes[0]},${bytes[1]}`];
  if (!marked && bytes.subarray(0, CHUNK_LENGTH).includes(0)) refuse('file_not_table');
  const decoder = new TextDecoder(marked ?? encoding, { fatal: true });
  let text = '';
  try {
    for (let at = 0; at < bytes.length; at += CHUNK_LENGTH) {
      text += decoder.decode(bytes.subarray(at, at + CHUNK_LENGTH), { stream: true });
      await giveWay();
    }
    return text + decoder.decode();
  } catch {
    return refuse(marked ? 'file_not_table' : 'file_not_utf8');
  }
}

/** The first cell that the old encodings disagree on, as each reads it. Where they agree on all, one is enough. */
export function encodingSamples(bytes: Uint8Array): { encoding: Encoding; sample: string }[] {
  const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const [one = '', other = ''] = OLD_ENCODINGS.map((encoding) => new TextDecoder(encoding).decode(everyByte));
  const disputed = bytes.findIndex((byte) => one[byte] !== other[byte]);
  const at = disputed < 0 ? bytes.findIndex((byte) => byte > 0x7f) : disputed;
  return OLD_ENCODINGS.slice(0, disputed < 0 ? 1 : undefined).map((encoding) => {
    const cells = (from: number, to: number): string[] =>
      new TextDecoder(encoding).decode(bytes.subarray(Math.max(0, from), to)).split(/[\t;|,"\r\n]/);
    return { encoding, sample: `${cells(at - SAMPLE_REACH, at).at(-1)}${cells(at, at + SAMPLE_REACH)[0]}` };
  });
}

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
  const text = (await decode(bytes, encoding)).replace(/\r+\n|\r/g, '\n');
  if (/^\s*(<[?!a-z]|\[?\s*\{)/i.test(text.slice(0, 100))) refuse('file_not_table');
  const rows: string[][] = [];

  async function take({ data, errors }: Papa.ParseResult<string[]>): Promise<void> {
    // A fault in the row that the chunk cuts through is judged with the next chunk.
    const fault = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
    if (fault) refuse('file_bad_quotes', { row: rows.length + (fault.row ?? 0) + 1 });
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
        take(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
  return { name: '', rows, isDelimited: true };
}
