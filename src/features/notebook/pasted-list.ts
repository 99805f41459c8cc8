import type { ImportRequest, PlannedRow } from '@/src/features/import/plan/plan-import';
import { checkRowCount } from '@/src/features/import/file/sheet';
import { inSlices } from '@/src/features/import/slices';
import type { TableRow } from '@/src/features/import/table/table';

import { readPastedLine, type Typist } from './pasted-line';

const LINE_END = /\r\n|[\r\n\u2028]/;
const COUNTED = /^\s*(\d{1,4}) +(?=\p{L})/u;

/** In `1 Ada 500` the 1 counts the lines only if the list goes on 2, 3, 4. */
function isCounted(lines: readonly string[]): boolean {
  const counts = lines.flatMap((line) => COUNTED.exec(line)?.[1] ?? []);
  return counts.length > 1 && counts.every((count, index) => Number(count) === Number(counts[0]) + index);
}

/** A pasted list goes the same way as a file of customers, under the same rules against doubling. */
export async function readPastedList(text: string, typist: Typist): Promise<ImportRequest> {
  const lines = text.split(LINE_END);
  checkRowCount(lines.length);
  const counted = isCounted(lines);
  const rows: TableRow[] = [];
  await inSlices(lines, (line, index) => {
    if (!/[\p{L}\p{N}]/u.test(line)) return;
    const { name, amount, phone, since, ...remarks } = readPastedLine(
      counted ? line.replace(COUNTED, '') : line,
      typist,
    );
    rows.push({ number: index + 1, cells: [name, amount, phone, since], ...remarks });
  });
  return {
    kind: 'customers',
    table: { name: '', headers: [], recognised: 0, rows },
    columns: { name: 0, balance: 1, phone: 2, since: 3 },
    answers: {},
  };
}

/** The skipped lines that may be debts, to be mended and tried again. Headings and totals are not among them. */
export function linesToMend(text: string, skipped: readonly PlannedRow[]): string {
  const numbers = new Set(
    skipped.flatMap(({ number, remarks }) => (remarks[0]?.code === 'total' ? [] : number)),
  );
  return text
    .split(LINE_END)
    .filter((line, index) => numbers.has(index + 1) && /\p{N}/u.test(line))
    .join('\n');
}
