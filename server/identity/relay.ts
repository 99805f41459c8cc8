/**
 * Apple and Google only redirect to https, so the server stands between them and the app. Any app can claim
 * our link, so it carries only a code that is useless without the verifier of the app that started.
 */
import { CompactEncrypt, compactDecrypt, decodeJwt } from 'jose';
import { Op } from 'sequelize';
import { z } from 'zod';

import { IDENTITY_REDIRECT, type relayTradeSchema } from '@/core/account';
import { refuse } from '@/core/errors';

import { hashToken, newToken } from '../accounts/secrets';
import type { Context } from '../context';
import type { RelayRow } from './models';
import { callProvider, type Provider } from './providers';

const RELAY_MS = 15 * 60_000;
/** What Google and Apple answer when the user turns back on their page. */
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

const opaque = z.string().regex(/^[!-~]{1,200}$/);

export const startSchema = z.object({
  state: opaque,
  nonce: opaque,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256').optional(),
  redirect_uri: opaque.default(IDENTITY_REDIRECT),
});

const callbackSchema = z.object({
  state: opaque,
  code: z.string().optional(),
  error: z.string().default(''),
});
const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

function withQuery(address: string, params: Record<string, string>): string {
  return `${address}?${new URLSearchParams(params)}`;
}

/** The identity token waits encrypted under the code, of which the database has only another hash. */
function sealOf(code: string): Buffer {
  return hashToken(`seal ${code}`);
}

/** Stores the relay and returns the provider's authorization URL. */
export async function startRelay(
  { db, identity }: Context,
  provider: Provider,
  request: z.output<typeof startSchema>,
): Promise<string> {
  const appUrl = request.redirect_uri;
  if (appUrl !== IDENTITY_REDIRECT && !identity?.allowsRedirect(appUrl))
    refuse('invalid', undefined, 'redirect_uri');

  const state = newToken();
  await db.models.relays.create({
    stateHash: hashToken(state),
    provider: provider.name,
    appState: request.state,
    appUrl,
    nonceHash: hashToken(request.nonce),
    codeChallenge: request.code_challenge,
    expiresAt: new Date(Date.now() + RELAY_MS),
  });
  return withQuery(provider.addresses.authorize, {
    ...provider.authorizeParams,
    response_type: 'code',
    client_id: provider.clientId,
    redirect_uri: provider.callbackUrl,
    state,
    nonce: request.nonce,
  });
}

/** Throws unless the ID token has this relay's nonce, so that a code issued to another relay cannot be injected. */
async function fetchTokens(
  provider: Provider,
  providerCode: string,
  nonceHash: Buffer,
): Promise<z.output<typeof tokensSchema>> {
  const grant = { grant_type: 'authorization_code', code: providerCode, redirect_uri: provider.callbackUrl };
  const response = await callProvider(provider, 'token', grant);
  const tokens = tokensSchema.parse(await response.json());
  const { nonce } = decodeJwt(tokens.id_token);
  if (typeof nonce === 'string' && hashToken(nonce).equals(nonceHash)) return tokens;
  throw Object.assign(new Error('id_token.nonce does not match the relay'), { code: 'nonce_mismatch' });
}

/** Stores the tokens for `providerCode`. Returns the app's one-time code, or null if the exchange failed. */
async function exchangeProviderCode(
  { db, log }: Context,
  provider: Provider,
  { stateHash, nonceHash }: RelayRow,
  providerCode: string,
): Promise<string | null> {
  const tokens = await fetchTokens(provider, providerCode, nonceHash).catch((error: unknown) =>
    log.warn({ error, provider: provider.name }, 'token exchange failed'),
  );
  if (!tokens) return null;

  const code = newToken();
  const [updatedCount] = await db.models.relays.update(
    {
      codeHash: hashToken(code),
      sealedToken: await new CompactEncrypt(Buffer.from(tokens.id_token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealOf(code)),
      tokenHash: hashToken(tokens.id_token),
      refreshToken: provider.name === 'apple' ? tokens.refresh_token : null,
      expiresAt: new Date(Date.now() + RELAY_MS),
    },
    { where: { stateHash, codeHash: null } },
  );
  return updatedCount === 1 ? code : null;
}

/** Answers with the link back to the app, whatever happened, so that nobody is left in the browser. */
export async function finishRelay(context: Context, provider: Provider, answer: unknown): Promise<string> {
  const { data } = callbackSchema.safeParse(answer);
  const open = { provider: provider.name, codeHash: null, expiresAt: { [Op.gt]: new Date() } };
  const relay =
    data &&
    (await context.db.models.relays.findOne({ where: { ...open, stateHash: hashToken(data.state) } }));
  if (!relay) return withQuery(IDENTITY_REDIRECT, { error: 'invalid_request' });

  const state = relay.appState;
  const code = data.code && (await exchangeProviderCode(context, provider, relay, data.code));
  const error = CANCELLED.includes(data.error) ? 'access_denied' : 'server_error';
  return withQuery(relay.appUrl, code ? { code, state } : { error, state });
}

/** The code is spent when its token signs in, so a phone whose reply was lost can ask again. */
export async function tradeCode(
  { db }: Context,
  { code, codeVerifier }: z.output<typeof relayTradeSchema>,
): Promise<string> {
  const relay = await db.models.relays.findOne({
    where: {
      codeHash: hashToken(code),
      codeChallenge: hashToken(codeVerifier).toString('base64url'),
      expiresAt: { [Op.gt]: new Date() },
    },
  });
  const { plaintext } = await compactDecrypt(relay?.sealedToken ?? refuse('provider_failed'), sealOf(code));
  return Buffer.from(plaintext).toString();
}
