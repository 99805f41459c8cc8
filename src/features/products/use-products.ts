import { useMemo } from 'react';

import type { Product } from '@/core/records';
import { useBooksState } from '@/src/providers';

import { listProductsByName } from './product-list';

/** Returns the products that are not deleted, sorted by name. */
export function useProducts(): Product[] {
  const table = useBooksState(({ products }) => products);
  return useMemo(() => listProductsByName(table), [table]);
}
