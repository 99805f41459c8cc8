import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Problem } from '@/core/errors';
import type { Account, Api } from '@/src/api/api';
import type { BooksKeeper } from '@/src/stores/books-keeper';

export const KeeperContext = createContext<BooksKeeper | null>(null);

export function useBooksKeeper(): BooksKeeper {
  const keeper = use(KeeperContext);
  if (!keeper) throw new Error('The session is only known inside AppProviders');
  return keeper;
}

export function useApi(): Api {
  return useBooksKeeper().api;
}

/** Null when signed out. */
export function useAccount(): Account | null {
  return useStore(useApi().session, ({ account }) => account);
}

/** Why the server ended the last session. */
export function useSessionEnd(): Problem | null {
  return useStore(useApi().session, ({ ended }) => ended);
}
