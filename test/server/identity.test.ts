import { randomUUID } from 'node:crypto';

import { SignJWT, UnsecuredJWT, decodeJwt, decodeProtectedHeader, generateKeyPair } from 'jose';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { IDENTITY_PROVIDERS, IDENTITY_REDIRECT, type IdentityProvider } from '@/core/account';
import { OPENID_CLIENTS } from '@/dev/openid-stand-in';
import {
  OPENID_SERVER_OPTIONS,
  OpenIdClient,
  createGmailAddress,
  createProviderLogin,
} from '@/test/support/openid-client';
import { startTestServer, uniqueEmail, write, type TestServer } from '@/test/support/server';
import { refusal, times } from '@/test/support/server-writes';

let server: TestServer;
let client: OpenIdClient;

beforeAll(async () => {
  server = await startTestServer(OPENID_SERVER_OPTIONS);
  client = new OpenIdClient(server);
});
afterAll(() => server.close());

test('the server lists the providers that are configured', async () => {
  expect((await server.call('GET', '/auth/providers')).body).toEqual({ providers: ['apple', 'google'] });
});

describe.each(IDENTITY_PROVIDERS)('the %s relay', (provider) => {
  test('creates an account for a verified address', async () => {
    const email = createGmailAddress();
    const reply = await client.createSession(await client.fetchLogin(provider, { email }));
    expect(reply).toMatchObject({ status: 200, body: { email, businessId: null, role: null } });
  });

  test("redirects to the app with only a one-time code and the app's state", async () => {
    const relay = await client.startRelay(provider);
    const appLink = await client.sendCallback(relay, await client.authorize(relay));
    expect(appLink.href).toMatch(new RegExp(`^${IDENTITY_REDIRECT}\\?code=[\\w-]{32}&state=${relay.state}$`));
  });

  test('reports a cancellation as access_denied', async () => {
    const relay = await client.startRelay(provider);
    const appLink = await client.sendCallback(relay, await client.authorize(relay, { cancel: '1' }));
    expect(appLink.href).toBe(`${IDENTITY_REDIRECT}?error=access_denied&state=${relay.state}`);
  });

  test('rejects an authorization code that was issued to another relay', async () => {
    const [relay, otherRelay] = [await client.startRelay(provider), await client.startRelay(provider)];
    const { code = '' } = await client.authorize(otherRelay);
    const appLink = await client.sendCallback(relay, { ...(await client.authorize(relay)), code });
    expect(appLink.href).toBe(`${IDENTITY_REDIRECT}?error=server_error&state=${relay.state}`);
  });

  test('rejects a repeated callback', async () => {
    const relay = await client.startRelay(provider);
    const params = await client.authorize(relay);
    await client.sendCallback(relay, params);
    expect((await client.sendCallback(relay, params)).href).toBe(
      `${IDENTITY_REDIRECT}?error=invalid_request`,
    );
  });
});

test("a relay rejects a redirect_uri that is not the app's", async () => {
  const query = new URLSearchParams({
    state: 'state',
    nonce: 'nonce',
    code_challenge: 'c'.repeat(43),
    redirect_uri: 'otherapp://oauth',
  });
  expect(refusal(await server.call('GET', `/auth/oauth/google/start?${query}`))).toBe('400 invalid');
});

describe('a one-time code', () => {
  test('is rejected with the wrong PKCE verifier', async () => {
    const { code } = await client.completeRelay('google');
    expect(refusal(await client.exchangeCode({ code, codeVerifier: randomUUID() }))).toBe(
      '401 provider_failed',
    );
  });

  test('can be exchanged again after a lost reply', async () => {
    const relay = await client.completeRelay('google');
    const { idToken } = (await client.exchangeCode(relay)).body;
    expect(await client.exchangeCode(relay)).toMatchObject({ status: 200, body: { idToken } });
  });

  test('is rejected once its token has signed in', async () => {
    const relay = await client.completeRelay('google');
    const { idToken } = (await client.exchangeCode(relay)).body;
    await client.createSession({ provider: 'google', idToken, nonce: relay.nonce });
    expect(refusal(await client.exchangeCode(relay))).toBe('401 provider_failed');
  });

  test('expires', async () => {
    const relay = await client.completeRelay('google');
    await server.sql(`UPDATE relays SET expires_at = now() - interval '1 second' WHERE app_state = $1`, [
      relay.state,
    ]);
    expect(refusal(await client.exchangeCode(relay))).toBe('401 provider_failed');
  });
});

describe.each(IDENTITY_PROVIDERS)('an ID token from %s', (provider) => {
  test.each([
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['another audience', { aud: 'another-client' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1_000) - 120 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
  ])('is rejected with %s', async (_description, claims) => {
    const login = await createProviderLogin(provider, claims);
    expect(refusal(await client.createSession(login))).toBe('401 provider_failed');
  });

  test('is rejected when another key signed it', async () => {
    const login = await createProviderLogin(provider);
    const idToken = await new SignJWT(decodeJwt(login.idToken))
      .setProtectedHeader({ alg: 'RS256', kid: decodeProtectedHeader(login.idToken).kid })
      .sign((await generateKeyPair('RS256')).privateKey);
    expect(refusal(await client.createSession({ ...login, idToken }))).toBe('401 provider_failed');
  });

  test('is rejected when it is unsigned', async () => {
    const login = await createProviderLogin(provider);
    const idToken = new UnsecuredJWT(decodeJwt(login.idToken)).encode();
    expect(refusal(await client.createSession({ ...login, idToken }))).toBe('401 provider_failed');
  });
});

test("Google's issuer is also accepted without its scheme", async () => {
  const login = await createProviderLogin('google', { iss: 'accounts.google.com' });
  expect((await client.createSession(login)).status).toBe(200);
});

describe('a nonce', () => {
  test('is rejected on reuse', async () => {
    const login = await createProviderLogin('apple');
    await client.createSession(login);
    expect(refusal(await client.createSession(login))).toBe('401 provider_failed');
  });

  test('opens one session when it is sent concurrently', async () => {
    const login = await createProviderLogin('apple');
    const replies = await Promise.all(times(4, () => client.createSession(login)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('is accepted again with the same retryKey, after a lost reply', async () => {
    const login = await createProviderLogin('apple');
    const { uid } = (await client.createSession(login, { retryKey: 'first' })).body;
    expect(await client.createSession(login, { retryKey: 'first' })).toMatchObject({
      status: 200,
      body: { uid },
    });
  });

  test('is rejected with another retryKey', async () => {
    const login = await createProviderLogin('apple');
    await client.createSession(login, { retryKey: 'first' });
    expect(refusal(await client.createSession(login, { retryKey: 'second' }))).toBe('401 provider_failed');
  });
});

describe('linking to an existing account', () => {
  test.each<[string, IdentityProvider, string, object]>([
    ['a Gmail address', 'google', createGmailAddress(), {}],
    ['a Google Workspace address', 'google', uniqueEmail(), { hd: 'example.com' }],
    ['email_verified: true from Apple', 'apple', uniqueEmail(), {}],
    ['email_verified: "true" from Apple', 'apple', uniqueEmail(), { email_verified: 'true' }],
  ])('is automatic for %s', async (_description, provider, email, claims) => {
    const { session } = await server.signUp(email);
    const reply = await client.createSession(await createProviderLogin(provider, { email, ...claims }));
    expect(reply.body.uid).toBe(session.uid);
  });

  test.each<[string, IdentityProvider, string, object]>([
    ['a Google address outside Gmail', 'google', uniqueEmail(), {}],
    ['an unverified Gmail address', 'google', createGmailAddress(), { email_verified: false }],
    ['email_verified: "false" from Apple', 'apple', uniqueEmail(), { email_verified: 'false' }],
    ['a token with no address', 'apple', uniqueEmail(), { email: undefined }],
    [
      'an address that matches only after Unicode lowercasing',
      'apple',
      'kofi@example.com',
      { email: '\u212Aofi@example.com' },
    ],
  ])('needs a mailed code for %s', async (_description, provider, email, claims) => {
    await server.signUp(email);
    const login = await createProviderLogin(provider, { email, ...claims });
    expect(refusal(await client.createSession(login))).toBe('403 email_unproven');
  });

  test('keeps its password', async () => {
    const { email, session } = await server.signUp();
    await client.createSession(await createProviderLogin('apple', { email }));
    expect((await server.signIn(email)).session.uid).toBe(session.uid);
  });

  test('follows the subject when the address at the provider changes', async () => {
    const sub = randomUUID();
    const { uid, email } = (await client.createSession(await createProviderLogin('apple', { sub }))).body;
    const reply = await client.createSession(
      await createProviderLogin('apple', { sub, email: uniqueEmail() }),
    );
    expect(reply).toMatchObject({ status: 200, body: { uid, email } });
  });

  test('does not admit disabled staff', async () => {
    const owner = await server.openShop();
    await server.setPremium(owner.email);
    const { email, member } = await owner.hire();
    await owner.save(write('member.save', { ...member, disabled: true }));
    const login = await createProviderLogin('apple', { email });
    expect(refusal(await client.createSession(login))).toBe('403 member_disabled');
  });
});

describe('a link by mailed code', () => {
  async function linkByCode() {
    const { email, session } = await server.signUp();
    const claims = { email, sub: randomUUID() };
    const code = await server.requestCode(email);
    await client.createSession(await createProviderLogin('google', claims), { email, code });
    return { claims, uid: session.uid };
  }

  test('needs no code at the next sign-in', async () => {
    const { claims, uid } = await linkByCode();
    expect((await client.createSession(await createProviderLogin('google', claims))).body.uid).toBe(uid);
  });

  test("is rejected with another address's code", async () => {
    const { email } = await server.signUp();
    const code = await server.requestCode(uniqueEmail());
    const login = await createProviderLogin('google', { email });
    expect(refusal(await client.createSession(login, { email, code }))).toBe('401 wrong_code');
  });

  test('allows five attempts at the code', async () => {
    const email = uniqueEmail();
    const code = await server.requestCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';
    const login = await createProviderLogin('google', { email });
    await Promise.all(times(5, () => client.createSession(login, { email, code: wrongCode })));
    expect(refusal(await client.createSession(login, { email, code }))).toBe('401 wrong_code');
  });

  test('is removed by a password reset', async () => {
    const { claims } = await linkByCode();
    await server.signUp(claims.email, 'a new password');
    const login = await createProviderLogin('google', claims);
    expect(refusal(await client.createSession(login))).toBe('403 email_unproven');
  });
});

test('a provider without settings is rejected', async () => {
  const googleOnly = await startTestServer({
    ...OPENID_SERVER_OPTIONS,
    settings: { google: OPENID_CLIENTS.google },
  });
  onTestFinished(() => googleOnly.close());
  const reply = await new OpenIdClient(googleOnly).createSession(await createProviderLogin('apple'));
  expect(refusal(reply)).toBe('401 provider_off');
});

test('an outage of the key endpoint is retryable, not a rejected token', async () => {
  const failingServer = await startTestServer({
    ...OPENID_SERVER_OPTIONS,
    mount: (app) => app.use('/dev/openid', (_request, response) => void response.sendStatus(503)),
  });
  onTestFinished(() => failingServer.close());
  const reply = await new OpenIdClient(failingServer).createSession(await createProviderLogin('google'));
  expect(refusal(reply)).toBe('503 unavailable');
});
