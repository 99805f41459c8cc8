/** Everything in which Apple and Google differ. */
import { createRemoteJWKSet, SignJWT, type JWTPayload, type JWTVerifyGetKey } from 'jose';

import type { IdentityProvider } from '@/core/account';

import type { AppleClient, GoogleClient, Settings } from '../settings';

export interface ProviderAddresses {
  authorize: string;
  token: string;
  keys: string;
  revoke: string;
}

/** What an entry other than the production one may hand in. */
export interface IdentityOptions {
  addressesOf(provider: IdentityProvider, publicUrl: string): ProviderAddresses;
  /** Whether the relay may end at this address, which is not the app's own. */
  allowsRedirect(url: string): boolean;
}

export interface Provider {
  name: IdentityProvider;
  clientId: string;
  addresses: ProviderAddresses;
  callbackUrl: string;
  keys: JWTVerifyGetKey;
  issuers: string[];
  authorizeParams: Record<string, string>;
  clientSecret(): Promise<string>;
  /** Whether the provider knows that the token's holder reads this address's mail today. */
  vouchesFor(email: string, claims: JWTPayload): boolean;
}

/** Those whose settings were given. */
export type Providers = Partial<Record<IdentityProvider, Provider>>;

type Ways = Omit<Provider, 'addresses' | 'callbackUrl' | 'keys'>;

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 10_000;

const ADDRESSES: Record<IdentityProvider, ProviderAddresses> = {
  apple: {
    authorize: `${APPLE}/auth/authorize`,
    token: `${APPLE}/auth/token`,
    keys: `${APPLE}/auth/keys`,
    revoke: `${APPLE}/auth/revoke`,
  },
  google: {
    authorize: 'https://accounts.google.com/o/oauth2/v2/auth',
    token: 'https://oauth2.googleapis.com/token',
    keys: 'https://www.googleapis.com/oauth2/v3/certs',
    revoke: 'https://oauth2.googleapis.com/revoke',
  },
};

/** The claim may be text, "false" included. */
function isVerified({ email_verified: verified }: JWTPayload): boolean {
  return verified === true || verified === 'true';
}

function appleWays({ clientId, teamId, keyId, privateKey }: AppleClient): Ways {
  return {
    name: 'apple',
    clientId,
    issuers: [APPLE],
    authorizeParams: { scope: 'email', response_mode: 'form_post' },
    clientSecret: () =>
      new SignJWT({ iss: teamId, sub: clientId, aud: APPLE })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuedAt()
        .setExpirationTime('5 minutes')
        .sign(privateKey),
    vouchesFor: (_email, claims) => isVerified(claims),
  };
}

function googleWays({ clientId, clientSecret }: GoogleClient): Ways {
  return {
    name: 'google',
    clientId,
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    authorizeParams: { scope: 'openid email', prompt: 'select_account' },
    clientSecret: async () => clientSecret,
    // An address that Google does not host was checked once, and may have changed hands since.
    vouchesFor: (email, claims) => isVerified(claims) && (email.endsWith('@gmail.com') || Boolean(claims.hd)),
  };
}

export function createProviders(
  { apple, google }: Settings,
  publicUrl: string,
  options?: IdentityOptions,
): Providers {
  function complete(ways: Ways): Provider {
    const addresses = options?.addressesOf(ways.name, publicUrl) ?? ADDRESSES[ways.name];
    const callbackUrl = `${publicUrl}/auth/oauth/${ways.name}/callback`;
    return { ...ways, addresses, callbackUrl, keys: createRemoteJWKSet(new URL(addresses.keys)) };
  }
  return { apple: apple && complete(appleWays(apple)), google: google && complete(googleWays(google)) };
}

/** Posts as our client. A refusal's `code` is what the operator needs from the log, such as `invalid_client`. */
export async function callProvider(
  provider: Provider,
  endpoint: 'token' | 'revoke',
  fields: Record<string, string>,
): Promise<Response> {
  const client = { client_id: provider.clientId, client_secret: await provider.clientSecret() };
  const response = await fetch(provider.addresses[endpoint], {
    method: 'POST',
    body: new URLSearchParams({ ...fields, ...client }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok) return response;
  const code = /"error":\s*"([a-z_]{1,40})"/.exec(await response.text())?.[1] ?? String(response.status);
  throw Object.assign(new Error(`${provider.name} refused the call`), { code });
}
