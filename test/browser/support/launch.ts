import type { LaunchOptions } from '@playwright/test';

import { findChromium } from '@/dev/chromium';

export const LOOPBACK = ['127.0.0.1', 'localhost'];

/** The installed Chromium, which can reach nothing beyond this machine. */
export function launchOptions(...args: string[]): LaunchOptions {
  const rules = ['MAP * ~NOTFOUND', ...LOOPBACK.map((host) => `EXCLUDE ${host}`)].join(', ');
  return {
    executablePath: findChromium(),
    args: ['--no-proxy-server', `--host-resolver-rules=${rules}`, ...args],
  };
}
