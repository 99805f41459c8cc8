/** `npm run screenshots`: captures the README's images from the sample shop, on a scratch database. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, type Browser } from '@playwright/test';
import UPNG from 'upng-js';

import { exitWith } from '@/server/settings';
import exportApp, { WEB_FOLDER } from '@/test/browser/support/export-app';
import { launchOptions } from '@/test/browser/support/launch';
import { preparePhone } from '@/test/browser/support/open-phone';
import type { TestPhone } from '@/test/browser/support/phone';
import { startTestServer } from '@/test/support/server';

import { ROOT } from './expo';
import { seedSampleShops } from './sample-shop';
import { STORE } from './sample-shop/people';
import { devServerOptions, webAppRoute } from './server';

interface Screenshot {
  name: string;
  language?: string;
  /** Navigates from Home to the screen. */
  navigate?: (phone: TestPhone) => Promise<void>;
}

const OUTPUT_DIRECTORY = join(ROOT, 'docs', 'screenshots');
const PALETTE_SIZE = 256;
/** Long enough for a pressed state to clear and a history query to render. */
const SETTLE_DELAY_MS = 1_000;

async function openLedger(phone: TestPhone): Promise<void> {
  await phone.tap(phone.tab('Customers'));
  await phone.tap(/Iya Basira Canteen/);
}

async function openInvoice(phone: TestPhone): Promise<void> {
  await openLedger(phone);
  await phone.tap(phone.button(/^Invoice.+Overdue/).first());
}

async function startSale(phone: TestPhone): Promise<void> {
  await phone.tap('New sale');
  const tiles = phone.button(/^Add .+, ₦/);
  for (const index of [1, 1, 2]) await phone.tap(tiles.nth(index));
}

const SCREENSHOTS: Screenshot[] = [
  { name: 'home' },
  { name: 'sale', navigate: startSale },
  { name: 'ledger', navigate: openLedger },
  { name: 'invoice', navigate: openInvoice },
  { name: 'collect', navigate: (phone) => phone.tap('Collect') },
  { name: 'home-arabic', language: 'ar' },
];

/** Resolves once the last page of the first sync has arrived, so that no screen says "Restoring". */
async function openSyncedHome(phone: TestPhone): Promise<void> {
  const lastPage = phone.page.waitForResponse(
    async (response) => new URL(response.url()).pathname === '/sync' && !(await response.json()).more,
  );
  await Promise.all([lastPage, phone.open('/')]);
  await phone.page.waitForTimeout(SETTLE_DELAY_MS);
}

function quantizePng(png: Buffer): Buffer {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  return Buffer.from(UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, PALETTE_SIZE));
}

async function captureScreenshots(): Promise<void> {
  await exportApp();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startTestServer(devServerOptions(webAppRoute(WEB_FOLDER)));
  let browser: Browser | undefined;
  try {
    const { owner } = await seedSampleShops(server);
    browser = await chromium.launch(launchOptions('--font-render-hinting=none'));
    for (const { name, language, navigate } of SCREENSHOTS) {
      const phone = await preparePhone(browser, server, owner, {
        language,
        timeZone: STORE.timeZone,
        pixelRatio: 2,
      });
      await openSyncedHome(phone);
      await navigate?.(phone);
      await phone.page.waitForTimeout(SETTLE_DELAY_MS);
      const path = join(OUTPUT_DIRECTORY, `${name}.png`);
      writeFileSync(path, quantizePng(await phone.page.screenshot()));
      console.log(`Wrote ${path}`);
      await phone.page.context().close();
    }
  } finally {
    await browser?.close();
    await server.close();
  }
}

captureScreenshots().catch(exitWith);
