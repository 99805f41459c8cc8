import type { Route } from '@playwright/test';

import { TEST_PASSWORD, uniqueEmail } from '@/test/support/server';

import { expect, test, type TestPhone } from '../support';
import { signIn } from '../support/sign-in';
import {
  NEW_PASSWORD,
  UNREACHABLE_MESSAGE,
  dropNextReply,
  expectHome,
  expectSetup,
  getWrongCode,
} from './steps';

async function requestCode(phone: TestPhone, email: string): Promise<void> {
  await phone.field('Email').fill(email);
  await phone.tap('Send code');
  await expect(phone.field('Six-digit code')).toBeVisible();
}

test('registering shows a wrong code beside its field and keeps the password', async ({
  openPhone,
  server,
}) => {
  const email = uniqueEmail();
  const phone = await openPhone(null, { route: '/register' });
  await requestCode(phone, email);
  const code = await server.mailedCode(email);
  await phone.field('Six-digit code').fill(getWrongCode(code));
  await phone.field('Choose a password').fill(TEST_PASSWORD);
  await phone.tap('Create account');
  await expect(phone.text(/That code is wrong/)).toBeVisible();
  await phone.checkScreen('register-wrong-code');

  await phone.field('Six-digit code').fill(code);
  await phone.tap('Create account');
  await expectSetup(phone);
});

test('registering succeeds when the first reply is lost', async ({ openPhone, server }) => {
  const email = uniqueEmail();
  const phone = await openPhone(null, { route: '/register' });
  await requestCode(phone, email);
  await dropNextReply(phone, '/auth/password');
  await phone.field('Six-digit code').fill(await server.mailedCode(email));
  await phone.field('Choose a password').fill(TEST_PASSWORD);
  await phone.tap('Create account');
  await expectSetup(phone);
});

test("a wrong password shows the server's message", async ({ openPhone, server }) => {
  const { email } = await server.signUp();
  const phone = await openPhone(null, { width: 320, height: 568 });
  await signIn(phone, { email, password: 'incorrect' });
  await expect(phone.text('The email or password is wrong.')).toBeVisible();
  await phone.checkScreen('sign-in-wrong-password');
});

test('an unreachable server is tried three times, and the form is kept', async ({ openPhone, server }) => {
  const user = await server.signUp();
  const phone = await openPhone(null);
  let attemptCount = 0;
  await phone.page.route('**/auth/session', (route) => {
    attemptCount += 1;
    return route.abort();
  });
  await signIn(phone, user);
  await expect(phone.text(UNREACHABLE_MESSAGE)).toBeVisible();
  expect(attemptCount).toBe(3);

  await phone.page.unroute('**/auth/session');
  await phone.tap('Sign in');
  await expectSetup(phone);
});

test('a slow server shows a spinner until it responds', async ({ openPhone, server }) => {
  const user = await server.signUp();
  const phone = await openPhone(null);
  const pendingRoutes: Route[] = [];
  await phone.page.route('**/auth/session', (route) => void pendingRoutes.push(route));
  await signIn(phone, user);
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await expect(phone.button('Sign in')).toHaveAttribute('aria-busy', 'true');

  await pendingRoutes[0]?.continue();
  await expectSetup(phone);
});

test('a reset signs in with the new password', async ({ openShop, openPhone, server }) => {
  const { email } = (await openShop()).owner;
  const phone = await openPhone(null);
  await phone.tap('Forgot password?');
  await expect(phone.button('Send code')).toBeVisible();
  await phone.checkScreen('reset');
  await requestCode(phone, email);
  await phone.field('Six-digit code').fill(await server.mailedCode(email));
  await phone.field('New password').fill(NEW_PASSWORD);
  await phone.tap('Set password');
  await expectHome(phone);
  expect((await server.signIn(email, NEW_PASSWORD)).email).toBe(email);
});

test('an invited address joins with one tap', async ({ openShop, openPhone, server }) => {
  const { email } = await (await openShop({ premium: true })).owner.invite();
  const phone = await openPhone(await server.signUp(email));
  await phone.tap('Join Corner Shop');
  await expectHome(phone);
});

test('another address joins with the mailed code', async ({ openShop, openPhone, server }) => {
  const { email } = await (await openShop({ premium: true })).owner.invite();
  const phone = await openPhone(await server.signUp());
  await phone.tap(/Join with a code/);
  await phone.field('Invitation code').fill('UNKNOWN');
  await phone.tap('Join');
  await expect(phone.text(/That invitation is no longer open/)).toBeVisible();
  await phone.checkScreen('join');

  await phone.field('Invitation code').fill((await server.invitationCode(email)).toLowerCase());
  await phone.tap('Join');
  await expectHome(phone);
});
