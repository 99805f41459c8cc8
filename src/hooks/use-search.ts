import { startTransition, useEffect, useMemo, useState } from 'react';

import { filterInSlices, matcherFor, type SearchText } from './search';

interface Search<T> {
  matches: readonly T[];
  /** True while `matches` still answers an earlier query. */
  searching: boolean;
}

const MOST_AT_ONCE = 300;

function isSameList<T>(first: readonly T[], second: readonly T[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Keeps the items' order. Declare `textOf` outside the component: the cache is keyed by it. */
export function useSearch<T extends object>(
  items: readonly T[],
  typed: string,
  textOf: SearchText<T>,
): Search<T> {
  const query = typed.trim();
  const [last, setLast] = useState<{ query: string; matches: readonly T[] } | null>(null);

  const immediate = useMemo(() => {
    if (query === '') return items;
    return items.length <= MOST_AT_ONCE ? items.filter(matcherFor(query, textOf)) : null;
  }, [items, query, textOf]);

  if (immediate && last) setLast(null);

  useEffect(() => {
    if (immediate) return undefined;
    return filterInSlices(items, matcherFor(query, textOf), (matches) =>
      startTransition(() =>
        setLast((before) =>
          before?.query === query && isSameList(before.matches, matches) ? before : { query, matches },
        ),
      ),
    );
  }, [immediate, items, query, textOf]);

  return { matches: immediate ?? last?.matches ?? items, searching: !immediate && last?.query !== query };
}
