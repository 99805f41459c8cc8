import { test as base, expect } from '@playwright/test';

import { OPENID_CLIENTS } from '@/dev/openid-stand-in';
import { closePdfPrinter } from '@/dev/pdf-route';
import { seedSampleShops } from '@/dev/sample-shop';
import { devServerOptions, webAppRoute } from '@/dev/server';
import { startTestServer, type TestServer, type TestServerOptions } from '@/test/support/server';

import { WEB_FOLDER } from './export-app';
import { preparePhone, type Login, type PhoneOptions } from './open-phone';
import type { TestPhone } from './phone';
import { TestShop, type ShopOptions } from './shop';

export { launchOptions } from './launch';
export { expect, type TestPhone, type TestShop };

interface TestFixtures {
  openShop: (options?: ShopOptions) => Promise<TestShop>;
  /** Null for a phone that is signed out. */
  openPhone: (login: Login | null, options?: PhoneOptions) => Promise<TestPhone>;
}

interface WorkerFixtures {
  /** Override it with `test.extend` to start the server with other settings. */
  serverSettings: TestServerOptions['settings'];
  server: TestServer;
  /** The logins of the sample shops. A worker's tests share them, so look and change nothing. */
  sample: Awaited<ReturnType<typeof seedSampleShops>>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverSettings: [OPENID_CLIENTS, { scope: 'worker' }],

  server: [
    async ({ serverSettings: settings }, provide) => {
      const server = await startTestServer({ ...devServerOptions(webAppRoute(WEB_FOLDER)), settings });
      await provide(server);
      await Promise.all([server.close(), closePdfPrinter()]);
    },
    { scope: 'worker' },
  ],

  sample: [async ({ server }, provide) => provide(await seedSampleShops(server)), { scope: 'worker' }],

  openShop: ({ server }, provide) => provide((options = {}) => TestShop.open(server, options)),

  async openPhone({ browser, server }, provide) {
    const phones: TestPhone[] = [];
    await provide(async (login, { route = '/', ...options } = {}) => {
      const phone = await preparePhone(browser, server, login, options);
      phones.push(phone);
      if (route) {
        await phone.open(route);
        await expect(phone.page.getByTestId('first-load')).toBeHidden({ timeout: 60_000 });
      }
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(errors, 'Errors in the browser').toEqual([]);
  },
});
