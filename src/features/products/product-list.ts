import { compareText } from '@/core/dates';
import type { Product } from '@/core/records';
import { createIncrementalSort } from '@/src/data/incremental-sort';
import type { Table } from '@/src/data/state';
import { foldText } from '@/src/hooks/search';

/** Ties are ordered by `id`, so that a sale does not swap two products with the same name. */
const sortByName = createIncrementalSort(
  ({ id, name }: Product) => ({ id, name: foldText(name) }),
  (first, second) => compareText(first.name, second.name) || compareText(first.id, second.id),
);

/** Returns the products that are not deleted, sorted by name without regard to case or accents. */
export function listProductsByName(products: Table<Product>): Product[] {
  return sortByName(products.all()).filter(({ deleted }) => !deleted);
}
