import type { Browser, BrowserContext, Page } from '@playwright/test';

import type { Session } from '@/core/protocol';
import { denialKey } from '@/dev/stand-ins/browser/dev-window';
import { memorySecrets, memoryStorage } from '@/dev/stand-ins/memory-storage';
import type { Deniable } from '@/dev/stand-ins/outside';
import { Api } from '@/src/api/api';
import type { TestServer } from '@/test/support/server';

import { LOOPBACK } from './launch';
import { TestPhone } from './phone';

export interface Login {
  email: string;
  password: string;
}

export interface PhoneOptions {
  /** Null opens nothing yet, for a test that prepares the page first. */
  route?: string | null;
  width?: number;
  height?: number;
  pixelRatio?: number;
  /** The phone's own, as a tag such as `ar` or `pt-BR`. */
  language?: string;
  timeZone?: string;
  dark?: boolean;
  denied?: Deniable[];
}

/** Chromium logs every call that fails or is refused. The app handles those, and tests provoke them. */
const PROVOKED = /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/;

function watchForErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', (thrown) => errors.push(thrown.error().stack || thrown.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !PROVOKED.test(message.text())) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && !LOOPBACK.includes(hostname)) errors.push(`The app asked for ${request.url()}`);
  });
  return errors;
}

/** Leaves in the browser's stand-in storage what signing in would have left there. */
async function storeSession(page: Page, session: Session): Promise<void> {
  const [values, secrets] = [new Map<string, string>(), new Map<string, string>()];
  const api = await Api.open({
    serverUrl: '',
    storage: memoryStorage(values),
    secrets: memorySecrets(secrets),
  });
  await api.begin(session);
  await page.evaluate(
    (stored) =>
      new Promise<void>((resolve, reject) => {
        for (const [key, value] of stored.secrets) localStorage.setItem(`dev.secret.${key}`, value);
        const opening = indexedDB.open('tillslate');
        opening.onupgradeneeded = () => {
          const store = opening.result.createObjectStore('values');
          for (const [key, value] of stored.values) store.put(value, key);
        };
        opening.onsuccess = () => resolve(opening.result.close());
        opening.onerror = () => reject(opening.error);
      }),
    { values: [...values], secrets: [...secrets] },
  );
}

/** A phone with a session of its own, or signed out, that has yet to start the app. */
export async function preparePhone(
  browser: Browser,
  server: TestServer,
  login: Login | null,
  {
    width = 390,
    height = 844,
    pixelRatio,
    language = 'en-US',
    timeZone = 'UTC',
    dark,
    denied = [],
  }: PhoneOptions,
): Promise<TestPhone> {
  const user = login && (await server.signIn(login.email, login.password));
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    locale: language,
    timezoneId: timeZone,
    colorScheme: dark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  const errors = watchForErrors(context);
  const page = await context.newPage();
  await page.goto('/health');
  await page.evaluate((keys) => keys.forEach((key) => localStorage.setItem(key, '1')), denied.map(denialKey));
  if (user) await storeSession(page, user.session);
  return new TestPhone(page, errors);
}
