/** Apple and Google, as routes of the development server. It signs anyone in as whoever they say they are. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express, { Router, type Request, type RequestHandler } from 'express';
import { jwtVerify } from 'jose';
import { OAuth2Issuer, OAuth2Service, type MutableRedirectUri, type MutableToken } from 'oauth2-mock-server';

import { IDENTITY_PROVIDERS, type IdentityProvider } from '@/core/account';
import { html, type Html } from '@/core/format/html';
import type { IdentityOptions } from '@/server/identity/providers';
import type { Settings } from '@/server/settings';

export const SIGN_IN_LANDING = 'oauth';

const PATH = '/dev/openid';
const PLAYED = {
  apple: {
    title: 'Apple',
    issuer: 'https://appleid.apple.com',
    email: 'ada@icloud.com',
    cancel: 'user_cancelled_authorize',
  },
  google: {
    title: 'Google',
    issuer: 'https://accounts.google.com',
    email: 'ada@gmail.com',
    cancel: 'access_denied',
  },
};

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The settings that turn both providers on. */
export const OPENID_CLIENTS = {
  apple: { clientId: 'com.example.tillslate.web', teamId: 'TEAM000000', keyId: 'KEY0000000', privateKey },
  google: { clientId: 'tillslate.apps.example.com', clientSecret: randomUUID() },
} satisfies Partial<Settings>;

export const openIdOptions: IdentityOptions = {
  addressesOf(provider, publicUrl) {
    const base = `${publicUrl}${PATH}/${provider}`;
    return {
      // Relative, because a browser may not reach `publicUrl`, which is the LAN address for phones.
      authorize: `${PATH}/${provider}/choose`,
      token: `${base}/token`,
      keys: `${base}/jwks`,
      revoke: `${base}/revoke`,
    };
  },
  allowsRedirect: (url) => new RegExp(`^https?://[^/?#]+/${SIGN_IN_LANDING}$`).test(url),
};

/** Oldest first. */
export const revokedTokens: string[] = [];

const issuers = new Map<IdentityProvider, Promise<OAuth2Issuer>>();

/** Made at first use, since an RSA key takes a moment. */
export function issuerOf(provider: IdentityProvider): Promise<OAuth2Issuer> {
  const issuer = Object.assign(new OAuth2Issuer(), { url: PLAYED[provider].issuer });
  const ready = issuers.get(provider) ?? issuer.keys.generate('RS256').then(() => issuer);
  issuers.set(provider, ready);
  return ready;
}

function hiddenFields(fields: Request['query']): Html[] {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${String(value)}" />`,
  );
}

function chooserPage(provider: IdentityProvider, { query }: Request): Html {
  const { title, email } = PLAYED[provider];
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>${title} stand-in</title>
      <form action="authorize" style="display: grid; gap: 1rem; margin: 1rem; font-family: system-ui">
        <h1>${title} stand-in</h1>
        ${hiddenFields(query)}
        <label>Email <input name="email" value="${email}" /></label>
        <label><input name="verified" type="checkbox" checked /> Verified by ${title}</label>
        <button>Continue</button>
        <button name="cancel" value="1">Cancel</button>
      </form>
    </html>`;
}

/** The mock has one user and no `form_post`, so both are added through its hooks. */
function createService(provider: IdentityProvider, issuer: OAuth2Issuer): OAuth2Service {
  const claimsByCode = new Map<string | null, object>();
  return new OAuth2Service(issuer)
    .on('beforeAuthorizeRedirect', ({ url }: MutableRedirectUri, { query, headers }: Request) => {
      const { email, verified, cancel, response_mode: mode } = query;
      const isVerified = Boolean(verified);
      // Apple may send the claim as a string.
      const verifiedClaim = provider === 'apple' ? String(isVerified) : isVerified;
      const claims = { sub: `${provider}-${email}`, email, email_verified: verifiedClaim };
      url.host = headers.host ?? url.host;
      claimsByCode.set(url.searchParams.get('code'), claims);
      if (cancel) {
        url.searchParams.delete('code');
        url.searchParams.set('error', PLAYED[provider].cancel);
      }
      if (mode === 'form_post') url.pathname = `${PATH}/${provider}/post`;
    })
    .on('beforeTokenSigning', ({ payload }: MutableToken, { body }: Request) => {
      Object.assign(payload, claimsByCode.get(body.code));
    });
}

/** The mock takes any client. */
function knownClientOnly(provider: IdentityProvider): RequestHandler {
  const { apple, google } = OPENID_CLIENTS;
  const appleClaims = { issuer: apple.teamId, subject: apple.clientId, audience: PLAYED.apple.issuer };
  const isAppleSecret = (secret: string): Promise<boolean> =>
    jwtVerify(secret, publicKey, { ...appleClaims, requiredClaims: ['iat', 'exp'] }).then(
      ({ protectedHeader }) => protectedHeader.kid === apple.keyId,
      () => false,
    );

  return async ({ body }, response, next) => {
    const secret = body?.client_secret;
    const isRight = provider === 'apple' ? await isAppleSecret(secret) : secret === google.clientSecret;
    if (isRight && body.client_id === OPENID_CLIENTS[provider].clientId) next();
    else response.status(400).json({ error: 'invalid_client' });
  };
}

function providerRoute(provider: IdentityProvider): Router {
  let service: Promise<OAuth2Service> | undefined;
  return Router()
    .get('/choose', (request, response) => void response.send(String(chooserPage(provider, request))))
    .get('/post', ({ query }, response) => {
      const form = html`<form method="post" action="/auth/oauth/${provider}/callback">
        ${hiddenFields(query)}
      </form>`;
      response.send(`${form}<script>document.forms[0].submit()</script>`);
    })
    .post(['/token', '/revoke'], express.urlencoded(), knownClientOnly(provider))
    .post('/revoke', ({ body }, _response, next) => {
      revokedTokens.push(body.token);
      next();
    })
    .use(async (request, response) => {
      service ??= issuerOf(provider).then((issuer) => createService(provider, issuer));
      (await service).requestHandler(request, response);
    });
}

export const openIdRoute = Router();
for (const provider of IDENTITY_PROVIDERS) openIdRoute.use(`${PATH}/${provider}`, providerRoute(provider));
