import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useBooks } from './books';
import { useFocus } from './focus';
import { useLatest } from './use-latest';

export interface Draft<T> {
  /** Null for the moment that storage takes to answer. */
  draft: T | null;
  /** Does nothing once a save has used the draft up, so a second tap still finds the same ids. */
  setDraft: (change: T | ((current: T) => T)) => void;
  /** Drops the draft, and starts again from `next` or from `makeInitial`. */
  resetDraft: (next?: T) => void;
}

/** A form's values, as JSON, that survive a restart. Nothing is stored until the first change. */
export function useDraft<T>(name: string, makeInitial: () => T): Draft<T> {
  const books = useBooks();
  const focus = useFocus();
  const initial = useLatest(makeInitial);
  const held = useMemo(() => books.draftNamed<T>(name), [books, name]);
  const { value, round } = useStore(held.store);

  useEffect(() => held.open(), [held]);
  useEffect(() => {
    const load = (): void => void held.load(initial);
    load();
    return focus.onReturn(load);
  }, [held, focus, initial]);

  return {
    draft: value,
    setDraft: useCallback((change) => held.set(change, round), [held, round]),
    resetDraft: useCallback(
      (next) => (next === undefined ? held.clear(initial()) : held.replace(next)),
      [held, initial],
    ),
  };
}
