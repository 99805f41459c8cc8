import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Business, Member } from '@/core/records';
import { may, type Right } from '@/core/rights';
import type { BooksState } from '@/src/data/state';
import type { OpenBooks } from '@/src/stores/open-draft';

import { useFocus } from './focus';

export const BooksContext = createContext<OpenBooks | null>(null);

function inShop<T>(value: T | null): T {
  if (!value) throw new Error('The books are only open under app/(app)');
  return value;
}

export function useBooks(): OpenBooks {
  return inShop(use(BooksContext));
}

/** Tells of changes while the screen is on top, and once when it comes back: a hidden one costs a save nothing. */
export function useBooksSubscription(): (listener: () => void) => () => void {
  const { store } = useBooks();
  const focus = useFocus();
  return useCallback(
    (listener) => {
      const stops = [store.subscribe(() => focus.isOnTop() && listener()), focus.onReturn(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [store, focus],
  );
}

/** The selector runs often, so it only picks. It may pick several things into an object. */
export function useBooksState<T>(selector: (state: BooksState) => T): T {
  const { store } = useBooks();
  const select = useShallow(selector);
  return useSyncExternalStore(useBooksSubscription(), () => select(store.getState()));
}

export function useBusiness(): Business {
  return inShop(useBooksState(({ business }) => business));
}

export function useMe(): Member {
  return inShop(useBooksState(({ me }) => me));
}

export function useMay(right: Right): boolean {
  return useBooksState(({ me }) => me !== null && may(me, right));
}
