// The TextDecoder that Expo installs on Hermes supports only UTF-8.
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import '@kayahr/text-encoding/encodings/windows-1256';

import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

import { giveWay } from '../slices';

/** The other encodings that Excel writes in the app's languages. The user selects one; none is detected. */
const LEGACY_ENCODINGS = ['windows-1252', 'windows-1256', 'utf-16le'] as const;
export type Encoding = 'utf-8' | (typeof LEGACY_ENCODINGS)[number];

export interface EncodingSample {
  encoding: Encoding;
  sample: string;
}

const CHUNK_BYTES = 64 * 1024;
const SAMPLE_LENGTH = 24;

/** Streams in chunks so that a large file does not block the UI. Rejects if `bytes` is not valid in `encoding`. */
export async function decodeText(bytes: Uint8Array, encoding: Encoding): Promise<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    text += decoder.decode(bytes.subarray(offset, end), { stream: end < bytes.length });
    await giveWay();
  }
  return text;
}

const countNonAscii = (text: string): number => text.replace(/[ -~]/g, '').length;

/** For each encoding, the cell with the most non-ASCII characters. Duplicate samples are listed once. */
export function getEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const samples = LEGACY_ENCODINGS.map((encoding) => {
    const cells = new TextDecoder(encoding).decode(bytes.subarray(0, CHUNK_BYTES)).split(/[\t;|,"\r\n]+/);
    const [cell = ''] = cells.filter(Boolean).sort((a, b) => countNonAscii(b) - countNonAscii(a));
    return { encoding, sample: cell.slice(0, SAMPLE_LENGTH) };
  });
  return samples.filter(
    ({ sample }, index) => samples.findIndex((other) => other.sample === sample) === index,
  );
}
