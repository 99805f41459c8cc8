/** Records are immutable and a save replaces only a few, so most of a table's previous sort order still holds. */

interface SortEntry<T, K> {
  record: T;
  key: K;
}

/** Returns the elements of `records` that are not the same object as the element of `previous` at their index. */
export function listChangedRecords<T>(records: readonly T[], previous: readonly T[]): T[] {
  return records.filter((record, index) => record !== previous[index]);
}

function mergeSorted<T extends object>(first: T[], second: T[], compare: (a: T, b: T) => number): T[] {
  const merged: T[] = [];
  let secondIndex = 0;
  for (const entry of first) {
    let candidate = second[secondIndex];
    while (candidate && compare(candidate, entry) < 0) {
      merged.push(candidate);
      secondIndex += 1;
      candidate = second[secondIndex];
    }
    merged.push(entry);
  }
  return merged.concat(second.slice(secondIndex));
}

/**
 * Returns a sort function that calls `getKey` only for the records that changed since its previous call.
 * Pass it a whole table and filter the result: a filtered input shifts indexes, which forces a full sort.
 */
export function createIncrementalSort<T, K>(
  getKey: (record: T) => K,
  compareKeys: (first: K, second: K) => number,
): (records: readonly T[]) => T[] {
  let previous: readonly T[] = [];
  let entries: SortEntry<T, K>[] = [];
  const compareEntries = (first: SortEntry<T, K>, second: SortEntry<T, K>): number =>
    compareKeys(first.key, second.key);

  return (records) => {
    const removed = new Set(listChangedRecords(previous, records));
    const kept = entries.filter(({ record }) => !removed.has(record));
    const added = listChangedRecords(records, previous).map((record) => ({ record, key: getKey(record) }));
    entries = mergeSorted(kept, added.sort(compareEntries), compareEntries);
    previous = records;
    return entries.map(({ record }) => record);
  };
}
