import { QueryClient, QueryClientProvider, focusManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { UiProvider } from '@/src/components/feedback';
import type { BooksState } from '@/src/data/state';
import { LocaleProvider } from '@/src/i18n';
import { useServices } from '@/src/services';
import type { BooksKeeper } from '@/src/stores/books-keeper';

import { BooksContext } from './books';
import { KeeperContext } from './session';
import { useSplashUntil } from './splash';

interface SessionProvidersProps {
  keeper: BooksKeeper;
  children: ReactNode;
}

const NO_SHOP = createStore<Pick<BooksState, 'business'>>(() => ({ business: null }));

/** `Api` does the retrying, and only a call can tell whether the server is within reach. */
const CALLS = { retry: false, networkMode: 'always' } as const;

function useSessionLife(keeper: BooksKeeper, queries: QueryClient): void {
  const { connection } = useServices();
  useEffect(() => {
    const waking = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under every system prompt.
      if (state === 'inactive') return;
      keeper.setForeground(state === 'active');
      focusManager.setFocused(state === 'active');
    });
    const stops = [
      () => waking.remove(),
      keeper.start(),
      connection.onReconnect(() => {
        keeper.catchUp();
        void queries.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
      }),
      keeper.api.session.subscribe(({ account }, before) => {
        if (account?.uid !== before.account?.uid) queries.removeQueries();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [keeper, connection, queries]);
}

export function SessionProviders({ keeper, children }: SessionProvidersProps): ReactElement {
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: CALLS, mutations: CALLS } }));
  const { books, failure } = useStore(keeper.store);
  const hasShop = useStore(keeper.api.session, ({ account }) => Boolean(account?.businessId));
  const shopLocale = useStore(
    books?.store ?? NO_SHOP,
    useShallow(({ business }) => ({
      currency: business?.currency,
      country: business?.country,
      timeZone: business?.timeZone,
    })),
  );

  useSessionLife(keeper, queries);
  useSplashUntil(!hasShop || books !== null || failure !== null);

  return (
    <KeeperContext value={keeper}>
      <BooksContext value={books}>
        <QueryClientProvider client={queries}>
          <LocaleProvider {...shopLocale}>
            <UiProvider>{children}</UiProvider>
          </LocaleProvider>
        </QueryClientProvider>
      </BooksContext>
    </KeeperContext>
  );
}
