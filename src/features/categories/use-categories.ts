import { useMemo } from 'react';

import type { Category } from '@/core/records';
import { useBooksState } from '@/src/providers';

/** Returns the categories that are not deleted, sorted by name. */
export function useCategories(): Category[] {
  const table = useBooksState(({ categories }) => categories);
  return useMemo(
    () =>
      table
        .all()
        .filter(({ deleted }) => !deleted)
        .sort((first, second) => first.name.localeCompare(second.name)),
    [table],
  );
}

/** Follows `mergedInto`. Returns undefined if the category is unknown or deleted. */
export function useCategory(categoryId: string | null | undefined): Category | undefined {
  return useBooksState(({ categories }) => {
    const stored = categories.get(categoryId ?? '');
    const category = stored?.mergedInto ? categories.get(stored.mergedInto) : stored;
    return category?.deleted ? undefined : category;
  });
}
