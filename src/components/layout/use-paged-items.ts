import { useMemo, useState } from 'react';

interface PagedItems<T> {
  pagedItems: readonly T[];
  hasNextPage: boolean;
  addPage: () => void;
}

const PAGE_SIZE = 250;

/**
 * Returns the first pages of `items`, and only one page after `resetKey` changes. FlashList computes a layout
 * for every item in `data`, so a whole catalog would delay the first render and each keystroke of a search.
 */
export function usePagedItems<T>(items: readonly T[], resetKey?: string): PagedItems<T> {
  const [paging, setPaging] = useState({ resetKey, limit: PAGE_SIZE });
  const limit = paging.resetKey === resetKey ? paging.limit : PAGE_SIZE;
  return {
    pagedItems: useMemo(() => items.slice(0, limit), [items, limit]),
    hasNextPage: items.length > limit,
    addPage: () => setPaging({ resetKey, limit: limit + PAGE_SIZE }),
  };
}
