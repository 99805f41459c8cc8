import { useEffect, useReducer, useState, type DependencyList } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { History } from '@/src/data/history';
import { watchHistory } from '@/src/stores/history-watch';

import { useBooks, useBooksSubscription } from './books';
import { useFocus } from './focus';
import { useLatest } from './use-latest';

export interface HistoryAnswer<T> {
  /** Undefined until the first answer. After that it is the last one, also while the next is on its way. */
  data: T | undefined;
  /** True until the present `deps` have an answer. */
  loading: boolean;
  error: Error | null;
  retry: () => void;
}

interface QueryResult<T> {
  queryKey?: DependencyList;
  data?: T;
  error: Error | null;
}

/**
 * Runs `query` again when `deps` or the books change, but only while its screen is focused.
 * `signal` aborts when `deps` change or the component unmounts, so that a long query can stop early.
 */
export function useHistory<T>(
  query: (history: History, signal: AbortSignal) => Promise<T>,
  deps: DependencyList,
): HistoryAnswer<T> {
  const { history, store } = useBooks();
  const subscribe = useBooksSubscription();
  const focus = useFocus();
  const runQuery = useLatest((signal: AbortSignal) => query(history, signal));
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const queryKey = useShallow((list: DependencyList) => list)([attempt, ...deps]);
  const [result, setResult] = useState<QueryResult<T>>({ error: null });

  useEffect(() => {
    const controller = new AbortController();
    const getRevision = (): number | null => (focus.isOnTop() ? store.getState().revision : null);
    const stopWatching = watchHistory(
      { revision: getRevision, subscribe },
      () => runQuery(controller.signal),
      (outcome) => setResult(({ data }) => ({ queryKey, data, ...outcome })),
    );
    return () => {
      stopWatching();
      controller.abort();
    };
  }, [queryKey, runQuery, store, subscribe, focus]);

  const loading = result.queryKey !== queryKey;
  return { data: result.data, loading, error: loading ? null : result.error, retry };
}
