import type { Books } from '@/src/data/books';

import { giveWay } from '../slices';
import type { PlannedRow } from './plan-import';

const ROWS_PER_SAVE = 100;

/** Saves whole rows, in order, until they run out or `signal` is aborted. What was saved stays saved. */
export async function saveRows(
  books: Books,
  rows: readonly PlannedRow[],
  { onSaved, signal }: { onSaved?: (count: number) => void; signal?: AbortSignal } = {},
): Promise<void> {
  for (let start = 0; start < rows.length && !signal?.aborted; start += ROWS_PER_SAVE) {
    const some = rows.slice(start, start + ROWS_PER_SAVE);
    await books.save(some.flatMap(({ intents }) => intents));
    onSaved?.(start + some.length);
    await giveWay();
  }
}
