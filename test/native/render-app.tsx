import { randomUUID } from 'node:crypto';

import { renderRouter } from 'expo-router/testing-library';

import { startPhone } from '@/dev/headless-phone';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { AppProviders } from '@/src/providers/app-providers';
import type { Services } from '@/src/services';
import { SHOP } from '@/test/support/test-shop';

import { createTestServices } from './services';

export const OWNER = 'owner@example.com';

/**
 * A phone whose owner has set up a shop on the in-memory server. `elsewhere` is a second phone of theirs.
 * `render` starts the app on the routes of app/, or on the ones given, with fake timers.
 */
export async function prepareApp(overrides?: Partial<Services>) {
  const server = new SyncServer(randomUUID, () => Date.now());
  const network = { adapter: server.adapter, pause: async () => undefined, now: () => Date.now() };
  const phone = createTestServices({ ...network, ...overrides });
  const first = await startPhone({ ...phone.services, session: server.signIn(OWNER), shop: SHOP });
  await first.books.close();
  const { books: elsewhere } = await startPhone({ ...network, session: server.signIn(OWNER) });
  await elsewhere.sync();

  const render = (initialUrl = '/', routes: Parameters<typeof renderRouter>[0] = './app') =>
    renderRouter(routes, {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={phone.services}>{children}</AppProviders>,
    });
  return { ...phone, server, elsewhere, render };
}

/** The app's layouts around screens of a test's own, named as under app/(app). */
export function shopRoutes(screens: Record<string, () => React.ReactElement | null>) {
  return {
    _layout: require('@/app/_layout'),
    '(auth)/_layout': () => null,
    '(auth)/sign-in': () => null,
    '(welcome)/_layout': () => null,
    '(welcome)/setup': () => null,
    '(app)/_layout': require('@/app/(app)/_layout').default,
    ...Object.fromEntries(Object.entries(screens).map(([name, screen]) => [`(app)/${name}`, screen])),
  };
}
