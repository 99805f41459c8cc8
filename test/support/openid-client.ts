/** Performs the app's and the browser's parts of Apple and Google sign-in, against the local OpenID stand-in. */
import { createHash, randomUUID } from 'node:crypto';

import type { IdentityProvider } from '@/core/account';
import type { Session } from '@/core/protocol';
import { OPENID_CLIENTS, issuerOf, openIdOptions, openIdRoute } from '@/dev/openid-stand-in';

import type { Reply, TestApi, TestServerOptions } from './server';

export const OPENID_SERVER_OPTIONS = {
  settings: OPENID_CLIENTS,
  identity: openIdOptions,
  mount: (app) => app.use(openIdRoute),
} satisfies TestServerOptions;

export interface ProviderLogin {
  provider: IdentityProvider;
  idToken: string;
  nonce: string;
}

export interface TestRelay {
  provider: IdentityProvider;
  state: string;
  nonce: string;
  codeVerifier: string;
  authorizationUrl: URL;
}

type Fields = Record<string, string>;

export function createGmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@gmail.com`;
}

/** A login whose token is signed by the stand-in and valid, except where `claims` overrides it. */
export async function createProviderLogin(
  provider: IdentityProvider,
  claims: object = {},
): Promise<ProviderLogin> {
  const nonce = randomUUID();
  const defaults = {
    aud: OPENID_CLIENTS[provider].clientId,
    sub: randomUUID(),
    nonce,
    email: createGmailAddress(),
    email_verified: true,
  };
  const issuer = await issuerOf(provider);
  const idToken = await issuer.buildToken({
    scopesOrTransform: (_header, payload) => Object.assign(payload, defaults, claims),
  });
  return { provider, idToken, nonce };
}

async function fetchRedirect(url: URL, form?: Fields): Promise<URL> {
  const post = form && { method: 'POST', body: new URLSearchParams(form) };
  const response = await fetch(url, { ...post, redirect: 'manual' });
  const location = response.headers.get('location');
  if (!location) throw new Error(`Expected a redirect from ${url.pathname}, got status ${response.status}`);
  return new URL(location, url);
}

export class OpenIdClient {
  constructor(private readonly server: TestApi) {}

  async startRelay(provider: IdentityProvider): Promise<TestRelay> {
    const [state, nonce, codeVerifier] = [randomUUID(), randomUUID(), randomUUID()];
    const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
    const startUrl = this.buildUrl(`/auth/oauth/${provider}/start`, {
      state,
      nonce,
      code_challenge: challenge,
    });
    return { provider, state, nonce, codeVerifier, authorizationUrl: await fetchRedirect(startUrl) };
  }

  /** Submits the provider's page with `fields`. Returns the parameters for the server's callback. */
  async authorize({ provider, authorizationUrl }: TestRelay, fields: Fields = {}): Promise<Fields> {
    const defaults = { email: createGmailAddress(), verified: 'on' };
    const query = { ...Object.fromEntries(authorizationUrl.searchParams), ...defaults, ...fields };
    const callbackUrl = await fetchRedirect(this.buildUrl(`/dev/openid/${provider}/authorize`, query));
    return Object.fromEntries(callbackUrl.searchParams);
  }

  /** Returns the link that the server redirects to, without following it. */
  sendCallback({ provider }: TestRelay, params: Fields): Promise<URL> {
    const path = `/auth/oauth/${provider}/callback`;
    return provider === 'apple'
      ? fetchRedirect(this.buildUrl(path), params)
      : fetchRedirect(this.buildUrl(path, params));
  }

  /** Runs a relay up to the app's one-time code. */
  async completeRelay(provider: IdentityProvider, fields?: Fields): Promise<TestRelay & { code: string }> {
    const relay = await this.startRelay(provider);
    const appLink = await this.sendCallback(relay, await this.authorize(relay, fields));
    const code = appLink.searchParams.get('code');
    if (!code) throw new Error(`Expected a code in ${appLink}`);
    return { ...relay, code };
  }

  exchangeCode({
    code,
    codeVerifier,
  }: {
    code: string;
    codeVerifier: string;
  }): Promise<Reply<{ idToken: string }>> {
    return this.server.call('POST', '/auth/oauth/token', { code, codeVerifier });
  }

  createSession(login: ProviderLogin, extraFields: object = {}): Promise<Reply<Session>> {
    return this.server.call('POST', '/auth/session', { ...login, ...extraFields });
  }

  /** Runs a relay and exchanges its code. */
  async fetchLogin(provider: IdentityProvider, fields?: Fields): Promise<ProviderLogin> {
    const relay = await this.completeRelay(provider, fields);
    const { idToken } = (await this.exchangeCode(relay)).body;
    return { provider, idToken, nonce: relay.nonce };
  }

  private buildUrl(path: string, query: Fields = {}): URL {
    return new URL(`${path}?${new URLSearchParams(query)}`, this.server.url);
  }
}
