import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { startPhone } from '@/dev/headless-phone';
import { SyncServer } from '@/dev/stand-ins/sync-server';
import { Api } from '@/src/api/api';
import { i18n } from '@/src/i18n';
import { AppProviders } from '@/src/providers/app-providers';
import { cash, line, saleData } from '@/test/support/test-shop';

import { OWNER, prepareApp } from './render-app';
import { findScreenViolations } from './screen-audit';
import { createTestServices } from './services';

// With a cold cache, the first test also compiles every route of the app.
jest.setTimeout(300_000);

const SETTLE_MS = 2_000;
const [customerId, productId, documentId, paymentId] = Array.from({ length: 4 }, () => randomUUID());
const ID_BY_SEGMENT = {
  customers: customerId,
  inventory: productId,
  documents: documentId,
  payments: paymentId,
};

/** Reads the paths from the route files, so that a new route is covered without a change here. */
function listRoutes(group: string): string[] {
  return readdirSync(`app/(${group})`, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace('(tabs)/', '').replace(/(\/?index)?\.tsx$/, '')}`);
}

function resolvePath(route: string): string {
  return route.replace(/(\w+)\/\[id\]/, (_match, segment) => `${segment}/${ID_BY_SEGMENT[segment]}`);
}

async function renderShop(path: string) {
  const app = await prepareApp();
  app.server.setPremium(OWNER, '2099-01-01T00:00:00.000Z');
  const { books } = await startPhone(app.services);
  await books.sync();
  const date = books.today();
  const lines = [line('3', '500', { productId, name: 'Rice' })];
  const cashier = { email: 'amaka@example.com', role: 'cashier', maxDiscountPct: '10', canVoid: false };
  await books.save([
    { type: 'customer.save', data: { id: customerId, name: 'Ada Obi', phone: '+2348031234567' } },
    { type: 'category.save', data: { id: randomUUID(), name: 'Food' } },
    { type: 'supplier.save', data: { id: randomUUID(), name: 'Mile 12 Market' } },
    { type: 'member.save', data: { id: randomUUID(), ...cashier } },
    { type: 'product.save', data: { id: productId, name: 'Rice', price: '500', trackStock: true } },
    {
      type: 'sale.create',
      data: saleData(lines, { id: documentId, customerId, date, tenders: cash('200') }),
    },
    { type: 'payment.create', data: { id: paymentId, customerId, date, amount: '300', method: 'cash' } },
    { type: 'reminder.save', data: { id: randomUUID(), customerId, remindAt: new Date().toISOString() } },
  ]);
  await books.sync();
  await books.close();
  return app.render(path);
}

async function renderWithoutShop(path: string, { isSignedIn }: { isSignedIn: boolean }) {
  const server = new SyncServer(randomUUID, () => Date.now());
  const { services } = createTestServices({ adapter: server.adapter, pause: async () => undefined });
  if (isSignedIn) await (await Api.open(services)).begin(server.signIn(OWNER));
  return renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}

async function expectValidScreen(router: ReturnType<typeof renderRouter>, path: string): Promise<void> {
  await screen.findAllByRole('button');
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));

  expect(jest.mocked(console.error).mock.calls).toEqual([]);
  expect(screen.queryByText(i18n.t('start.crash.title'))).toBeNull();
  expect(router.getPathname()).toBe(path);
  expect(findScreenViolations()).toEqual([]);
}

beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

test.each(listRoutes('app'))('%s renders accessibly for a shop with data', async (route) => {
  const path = resolvePath(route);
  await expectValidScreen(await renderShop(path), path);
});

test.each(listRoutes('welcome'))('%s renders accessibly for an account with no shop', async (path) => {
  await expectValidScreen(await renderWithoutShop(path, { isSignedIn: true }), path);
});

test.each(listRoutes('auth'))('%s renders accessibly when signed out', async (path) => {
  await expectValidScreen(await renderWithoutShop(path, { isSignedIn: false }), path);
});
