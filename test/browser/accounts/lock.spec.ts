import type { Locator } from '@playwright/test';

import { denialKey } from '@/dev/stand-ins/browser/dev-window';

import { expect, test, type TestPhone } from '../support';

function getLockSwitch(phone: TestPhone): Locator {
  return phone.page.getByRole('switch', { name: 'Lock Tillslate' });
}

/** Turns the lock on. Later PIN prompts fail until `unlockApp`. */
async function enableLock(phone: TestPhone): Promise<void> {
  await phone.tap(getLockSwitch(phone));
  await expect(getLockSwitch(phone)).toBeChecked();
  await phone.page.evaluate((key) => localStorage.setItem(key, '1'), denialKey('lock'));
}

async function unlockApp(phone: TestPhone): Promise<void> {
  await phone.page.evaluate((key) => localStorage.removeItem(key), denialKey('lock'));
  await phone.tap('Unlock');
}

async function removeDevicePin(phone: TestPhone): Promise<void> {
  await phone.page.evaluate(() => (window.tillslateDev.hasScreenLock = false));
}

async function setVisibility(phone: TestPhone, state: DocumentVisibilityState): Promise<void> {
  await phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

async function backgroundApp(phone: TestPhone, minutes: number): Promise<void> {
  await setVisibility(phone, 'hidden');
  await phone.page.clock.setSystemTime(Date.now() + minutes * 60_000);
  await setVisibility(phone, 'visible');
}

test('a cold start hides the books until the PIN is entered, also offline', async ({
  openShop,
  openPhone,
}) => {
  const phone = await openPhone((await openShop()).owner, { route: '/account' });
  await enableLock(phone);
  await phone.checkScreen('account-lock-on');
  await phone.goOffline();
  await phone.open('/');
  await expect(phone.button('Unlock')).toBeVisible();
  await expect(phone.tab('Customers')).toBeHidden();
  await phone.checkScreen('locked');

  await unlockApp(phone);
  await expect(phone.tab('Customers')).toBeVisible();
});

test('locking after time in the background keeps the text in an open sheet', async ({
  openShop,
  openPhone,
}) => {
  const phone = await openPhone((await openShop()).owner, { route: '/account' });
  await enableLock(phone);
  await phone.tap('Change password');
  await phone.field('New password').fill('half typed');
  await backgroundApp(phone, 2);
  await expect(phone.button('Unlock')).toBeVisible();
  await expect(phone.button('Set password')).toBeHidden();
  await phone.screenshot('locked-over-sheet');

  await unlockApp(phone);
  await expect(phone.button('Set password')).toBeVisible();
  await expect(phone.field('New password')).toHaveValue('half typed');
});

test("removing the phone's PIN turns the lock off", async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { route: '/account' });
  await enableLock(phone);
  await removeDevicePin(phone);
  await backgroundApp(phone, 2);
  await expect(phone.text(/The lock is now off/)).toBeVisible();
  await expect(getLockSwitch(phone)).not.toBeChecked();
});

test('a phone with no PIN is told to set one first', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { route: '/account', width: 900 });
  await removeDevicePin(phone);
  await phone.tap(getLockSwitch(phone));
  await expect(phone.text(/First set a PIN/)).toBeVisible();
  await phone.checkScreen('account-no-pin');
  await expect(getLockSwitch(phone)).not.toBeChecked();
});
