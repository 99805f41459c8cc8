import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { expect, type Locator, type Page, type Route } from '@playwright/test';
import { extractText } from 'unpdf';

import type { OutsideState } from '@/dev/stand-ins/outside';

import { screenFaults } from './screen-faults';

type Name = string | RegExp;

interface SharedFile {
  fileName: string;
  bytes: Buffer;
}

/** axios makes every API call with XMLHttpRequest. The app's own files and its PDFs come by other means. */
function dropApiCalls(route: Route): Promise<void> {
  return route.request().resourceType() === 'xhr' ? route.abort('internetdisconnected') : route.fallback();
}

export class TestPhone {
  /** How many times `tap` was called. */
  taps = 0;

  constructor(
    readonly page: Page,
    /** Console and page errors. Any that are still here at its end fail the test. */
    readonly errors: string[],
  ) {}

  /** The top sheet or dialog while one is open, and otherwise the whole page. */
  get top(): Locator {
    return this.page.locator('body, [aria-modal=true]:not([aria-hidden=true]), dialog[open]').last();
  }

  button(name: Name): Locator {
    return this.top.getByRole('button', { name, exact: true });
  }

  tab(name: Name): Locator {
    return this.top.getByRole('tab', { name, exact: true });
  }

  field(label: Name): Locator {
    return this.top
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  text(text: Name): Locator {
    return this.top.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId: string): Locator {
    return this.top.getByTestId(testId).filter({ visible: true });
  }

  /** Taps a button by its name, or anything else by its locator. */
  async tap(target: Name | Locator): Promise<void> {
    this.taps += 1;
    await (typeof target === 'string' || target instanceof RegExp ? this.button(target) : target).tap();
  }

  /** Starts the app afresh at a route, as a link would. Left out, it restarts where it is. */
  async open(route?: string): Promise<void> {
    await (route ? this.page.goto(route) : this.page.reload());
    await this.page.locator('main:visible').first().waitFor();
  }

  async goOffline(): Promise<void> {
    await this.page.route('**', dropApiCalls);
  }

  async goOnline(): Promise<void> {
    await this.page.unroute('**', dropApiCalls);
    await this.sync();
  }

  /** The first page reports that more history follows, and later pages fail until `page.unrouteAll()`. */
  async interruptFirstSync(): Promise<void> {
    await this.page.route('**/sync?*', async (route) => {
      if (route.request().url().includes('since=')) return route.abort('internetdisconnected');
      return route.fulfill({ json: { ...(await (await route.fetch()).json()), more: true, progress: 0.4 } });
    });
  }

  /** Has the app ask the server now, in place of at its next poll. It does not wait for the answer. */
  async sync(): Promise<void> {
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** What has left the app since it started: shares, messages, notifications and print jobs. */
  outside(): Promise<OutsideState> {
    return this.page.evaluate(() => window.tillslateDev);
  }

  /** The file that `action` shares. */
  async download(action: () => Promise<unknown>): Promise<SharedFile> {
    const [download] = await Promise.all([this.page.waitForEvent('download', { timeout: 60_000 }), action()]);
    const fileName = download.suggestedFilename();
    if (process.env.SCREENSHOTS) await download.saveAs(join(process.env.SCREENSHOTS, fileName));
    return { fileName, bytes: await buffer(await download.createReadStream()) };
  }

  async pdf(action: () => Promise<unknown>): Promise<SharedFile & { pages: string[]; text: string }> {
    const file = await this.download(action);
    const { text: pages } = await extractText(new Uint8Array(file.bytes));
    return { ...file, pages, text: pages.join('\n') };
  }

  /** Does nothing unless `SCREENSHOTS` names a folder. */
  async screenshot(name: string): Promise<void> {
    if (!process.env.SCREENSHOTS) return;
    // Lets a pressed button and a moving sheet come to rest.
    await this.page.waitForTimeout(250);
    await this.page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
  }

  /** Fails on a serious axe finding, sideways overflow or a raw translation key. A name also takes a screenshot. */
  async checkScreen(name?: string): Promise<void> {
    if (name) await this.screenshot(name);
    expect(await screenFaults(this.page), `Faults on ${this.page.url()}`).toEqual([]);
  }
}
