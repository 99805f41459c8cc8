import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import { renderRouter } from 'expo-router/testing-library';

import { startPhone } from '@/dev/headless-phone';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { AppProviders } from '@/src/providers/app-providers';

import { OWNER } from './render-app';
import { tap } from './render-parts';
import { createTestServices } from './services';

// With a cold cache, the test also compiles every route of the app.
jest.setTimeout(300_000);

const MAX_POLL_INTERVAL_MS = 60_000;

/** Adds `POST /auth/session` to the in-memory server, which has no passwords. */
function createSignInAdapter(server: SyncServer): AxiosAdapter {
  return async (config) => {
    if (config.method !== 'post' || config.url !== '/auth/session') return server.adapter(config);
    const session = server.signIn(JSON.parse(config.data).email);
    return { status: 200, statusText: 'OK', headers: {}, config, data: JSON.stringify(session) };
  };
}

function renderFreshInstall(server: SyncServer): void {
  const { services } = createTestServices({
    adapter: createSignInAdapter(server),
    pause: async () => undefined,
  });
  renderRouter('./app', {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}

async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

test('an owner signs in, sets up, sells on credit and takes the payment offline, and it all syncs', async () => {
  const server = new SyncServer(randomUUID, () => Date.now());
  renderFreshInstall(server);

  await fillField('Email', OWNER);
  await fillField('Password', 'a long password');
  await tap('Sign in');
  await fillField('Shop name', 'Corner Shop');
  await tap('Open the shop');
  expect(await screen.findByTestId('owed-total')).toHaveTextContent('₦0');

  server.failing = 'request';
  await tap('New sale');
  await tap('Type an item');
  await fillField('Name', 'Rice');
  await fillField('Price', '2400');
  await tap('Add to sale');
  await tap('Credit');
  await tap('New customer');
  await fillField('Name', 'Ada Obi');
  await tap('Save customer');
  await tap('See invoice');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  await tap('Back');
  await waitFor(() => expect(screen.getByTestId('owed-total')).toHaveTextContent('₦2,400'));

  await tap('Record payment');
  await tap(/Ada Obi/);
  await tap('Save ₦2,400 payment');
  await tap('Done');
  await waitFor(() => expect(screen.getByTestId('owed-total')).toHaveTextContent('₦0'));

  server.failing = null;
  await act(() => jest.advanceTimersByTimeAsync(MAX_POLL_INTERVAL_MS));
  expect(await screen.findByRole('button', { name: 'Backup: Backed up' })).toBeOnTheScreen();

  const { books } = await startPhone({ adapter: server.adapter, session: server.signIn(OWNER) });
  await books.sync();
  const { items: documents } = await books.history.latest('documents', { limit: 10 });
  expect(documents).toMatchObject([{ number: 'INV-0001', total: '2400.00', status: 'paid' }]);
  expect(books.store.getState().customers.all()).toMatchObject([{ name: 'Ada Obi', balance: '0.00' }]);
});
