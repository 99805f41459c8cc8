import { compareText } from '@/core/dates';
import type { Product } from '@/core/records';
import type { Table } from '@/src/data/state';
import { foldText } from '@/src/hooks/search';

interface IndexEntry {
  id: string;
  name: string;
  sortKey: string;
}

/** Every sale of a tracked product replaces the table, so the sort order is cached across tables. */
let nameIndex: readonly IndexEntry[] = [];

function mergeSorted(first: readonly IndexEntry[], second: readonly IndexEntry[]): IndexEntry[] {
  const merged: IndexEntry[] = [];
  let secondIndex = 0;
  for (const entry of first) {
    let candidate = second[secondIndex];
    while (candidate && candidate.sortKey < entry.sortKey) {
      merged.push(candidate);
      secondIndex += 1;
      candidate = second[secondIndex];
    }
    merged.push(entry);
  }
  return merged.concat(second.slice(secondIndex));
}

/** Sorts only the products that were added or renamed since `index` was built. */
function updateIndex(index: readonly IndexEntry[], products: Table<Product>): readonly IndexEntry[] {
  const unchanged = index.filter(({ id, name }) => products.get(id)?.name === name);
  if (unchanged.length === products.all().length) return unchanged;

  const indexedIds = new Set(unchanged.map(({ id }) => id));
  const added = products
    .all()
    .filter(({ id }) => !indexedIds.has(id))
    .map(({ id, name }) => ({ id, name, sortKey: foldText(name) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey));
  return mergeSorted(unchanged, added);
}

/** Returns the products that are not deleted, sorted by name without regard to case or accents. */
export function listProductsByName(products: Table<Product>): Product[] {
  nameIndex = updateIndex(nameIndex, products);
  return nameIndex
    .map(({ id }) => products.get(id))
    .filter((product): product is Product => product?.deleted === false);
}
