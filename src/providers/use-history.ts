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

interface Shown<T> {
  question?: DependencyList;
  data?: T;
  error: Error | null;
}

/** Asks again when `deps` or the books change, but only while its screen is on top. */
export function useHistory<T>(
  query: (history: History) => Promise<T>,
  deps: DependencyList,
): HistoryAnswer<T> {
  const { history, store } = useBooks();
  const subscribe = useBooksSubscription();
  const focus = useFocus();
  const ask = useLatest(() => query(history));
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const question = useShallow((list: DependencyList) => list)([attempt, ...deps]);
  const [shown, setShown] = useState<Shown<T>>({ error: null });

  useEffect(() => {
    const revision = (): number | null => (focus.isOnTop() ? store.getState().revision : null);
    return watchHistory({ revision, subscribe }, ask, (outcome) =>
      setShown(({ data }) => ({ question, data, ...outcome })),
    );
  }, [question, ask, store, subscribe, focus]);

  const loading = shown.question !== question;
  return { data: shown.data, loading, error: loading ? null : shown.error, retry };
}
