import { expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Linking } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { expectRefusal } from '@/test/native/library-mocks';

import { createIdentity, systemBrowser } from './identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual<object>('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_name: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const identity = createIdentity('https://shop.example', systemBrowser);
const browser = jest.mocked(openAuthSessionAsync);
const stopListening = jest.fn();
const links = jest.mocked(Linking.addEventListener).mockReturnValue({ remove: stopListening } as never);

const asked = () => Object.fromEntries(new URL(browser.mock.lastCall![0]).searchParams);
const redirect = (query: string) => `tillslate://oauth?${query.replace('STATE', asked().state!)}`;
const answerWith = (query: string) =>
  browser.mockImplementation(async () => ({ type: 'success', url: redirect(query) }));

test("the relay gets a challenge and a fresh nonce, and the app keeps the challenge's verifier", async () => {
  answerWith('code=once&state=STATE');

  const earlier = await identity.signIn('google');
  const grant = await identity.signIn('apple');

  const [url, returnUrl] = browser.mock.lastCall!;
  expect([url.split('?')[0], returnUrl]).toEqual([
    'https://shop.example/auth/oauth/apple/start',
    'tillslate://oauth',
  ]);
  expect(asked()).toMatchObject({
    code_challenge: createHash('sha256').update(grant!.codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    nonce: grant!.nonce,
  });
  expect(url).not.toContain(grant!.codeVerifier);
  expect(grant!.code).toBe('once');
  expect(grant!.nonce).not.toBe(earlier!.nonce);
});

test.each(['code=once&state=another', 'error=server_error&state=STATE', 'state=STATE'])(
  '%s is refused',
  async (query) => {
    answerWith(query);

    await expectRefusal(identity.signIn('google'), 'provider_failed');
  },
);

test("turning back on the provider's page, or closing it, is no error", async () => {
  answerWith('error=access_denied&state=STATE');
  expect(await identity.signIn('google')).toBeNull();

  for (const type of ['cancel', 'dismiss']) {
    browser.mockResolvedValue({ type } as never);
    expect(await identity.signIn('google')).toBeNull();
  }
});

test('a link that arrives just after "dismiss" still signs in', async () => {
  browser.mockImplementation(async () => {
    setTimeout(() => links.mock.lastCall?.[1]({ url: redirect('code=late&state=STATE') }));
    return { type: 'dismiss' } as never;
  });

  expect(await identity.signIn('google')).toMatchObject({ code: 'late' });
  expect(stopListening).toHaveBeenCalled();
});

test('a phone with no browser gets a reason', async () => {
  browser.mockRejectedValue(new Error('No matching browser activity found'));

  await expectRefusal(identity.signIn('google'), 'provider_failed');
});

test('the router never sees the redirect', () => {
  const path = 'tillslate://oauth?code=once';

  expect(redirectSystemPath({ path, initial: false })).toBeNull();
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'tillslate://sell', initial: true })).toBe('tillslate://sell');
});
