import { useMemo } from 'react';

import type { Supplier } from '@/core/records';
import { useBooksState } from '@/src/providers';

/** Returns the suppliers that are not deleted, sorted by name. */
export function useSuppliers(): Supplier[] {
  const table = useBooksState(({ suppliers }) => suppliers);
  return useMemo(() => {
    const suppliers = table.all().filter(({ deleted }) => !deleted);
    return suppliers.sort((first, second) => first.name.localeCompare(second.name));
  }, [table]);
}
