import type { Page } from '@playwright/test';

import { createGmailAddress } from '@/test/support/openid-client';
import { uniqueEmail } from '@/test/support/server';

import { expect, test, type TestPhone } from '../support';
import { dropNextReply, expectHome, expectSetup, getWrongCode } from './steps';

type ProviderName = 'Apple' | 'Google';

async function openProviderPage(phone: TestPhone, provider: ProviderName): Promise<Page> {
  const [popup] = await Promise.all([
    phone.page.waitForEvent('popup'),
    phone.tap(`Continue with ${provider}`),
  ]);
  return popup;
}

async function signInWithProvider(phone: TestPhone, provider: ProviderName, email: string): Promise<void> {
  const popup = await openProviderPage(phone, provider);
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click();
}

test('Google sign-in takes a new user to Setup, even when a reply is lost', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await expect(phone.button('Continue with Google')).toBeVisible();
  await phone.checkScreen('sign-in');
  await dropNextReply(phone, '/auth/session');
  await signInWithProvider(phone, 'Google', createGmailAddress());
  await expectSetup(phone);
});

test('Apple sign-in opens the shop of the account with that address', async ({ openShop, openPhone }) => {
  const { owner } = await openShop();
  const phone = await openPhone(null, { dark: true, width: 360, height: 640 });
  await expect(phone.button('Continue with Apple')).toBeVisible();
  await phone.checkScreen('sign-in-dark');
  await signInWithProvider(phone, 'Apple', owner.email);
  await expectHome(phone);
});

test('a Google address outside Gmail needs a mailed code', async ({ openShop, openPhone, server }) => {
  const { email } = (await openShop()).owner;
  const phone = await openPhone(null);
  await signInWithProvider(phone, 'Google', email);
  await expect(phone.text('Confirm your email')).toBeVisible();
  await phone.checkScreen('verify-email');
  await phone.tap('Send code');
  await expect(phone.field('Six-digit code')).toBeVisible();
  const code = await server.mailedCode(email);
  await phone.field('Six-digit code').fill(getWrongCode(code));
  await phone.tap('Sign in');
  await expect(phone.text(/That code is wrong/)).toBeVisible();
  await phone.checkScreen('verify-email-code');

  await phone.field('Six-digit code').fill(code);
  await phone.tap('Sign in');
  await expectHome(phone);
});

test("cancelling on the provider's page returns to Sign-in without an error", async ({ openPhone }) => {
  const phone = await openPhone(null);
  const popup = await openProviderPage(phone, 'Apple');
  await popup.getByRole('button', { name: 'Cancel' }).click();
  await expect(phone.button('Continue with Apple')).toHaveAttribute('aria-busy', 'false');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test('a relay that fails shows an error', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.page.route('**/auth/oauth/token', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), code: 'expired' } }),
  );
  await signInWithProvider(phone, 'Google', createGmailAddress());
  await expect(phone.text('That sign-in did not finish. Try again, or use your email.')).toBeVisible();
});

test('the provider buttons appear when an offline phone reconnects', async ({ openPhone }) => {
  const phone = await openPhone(null, { route: null });
  await phone.goOffline();
  await phone.open('/');
  await expect(phone.text(/Other ways to sign in/)).toBeVisible();
  await phone.checkScreen('sign-in-offline');
  await phone.goOnline();
  await expect(phone.button(/^Continue with/)).toHaveCount(2);
});

test('only the providers that the server lists have a button', async ({ openPhone }) => {
  const phone = await openPhone(null, { route: null });
  await phone.page.route('**/auth/providers', (route) => route.fulfill({ json: { providers: ['google'] } }));
  await phone.open('/');
  await expect(phone.button(/^Continue with/)).toHaveText(['Continue with Google']);
});

test('an account with no password and no shop is deleted with a mailed code', async ({
  openPhone,
  server,
}) => {
  const email = uniqueEmail();
  const phone = await openPhone(null);
  await signInWithProvider(phone, 'Apple', email);
  await expectSetup(phone);
  await phone.checkScreen('setup-delete');
  await phone.tap('Delete account');
  await phone.tap('Continue');
  await phone.tap('Send code');
  await phone.field('Six-digit code').fill(await server.mailedCode(email));
  await phone.tap('Delete for good');
  await expect(phone.text('The account was deleted.')).toBeVisible();
  expect(await server.sql('SELECT id FROM users WHERE email = $1', [email])).toEqual([]);
});
