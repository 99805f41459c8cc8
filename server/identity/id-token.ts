import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';

import { Refusal, refuse } from '@/core/errors';
import { field } from '@/core/fields';

import type { Provider } from './providers';

/** Whom a good token speaks for. */
export interface Holder {
  subject: string;
  email: string | undefined;
  isVouched: boolean;
  /** After this the token is refused. */
  expiresAt: Date;
}

const CLOCK_TOLERANCE_SECONDS = 60;
/** Lower case can turn other letters into these, and so one address into another's. */
const PLAIN_ASCII = /^[!-~]{1,255}$/;

function isPlain(claim: unknown): claim is string {
  return typeof claim === 'string' && PLAIN_ASCII.test(claim);
}

/** Keys that cannot be fetched say nothing about the token, so the phone is told to try again. */
function keysOf({ name, keys }: Provider, log: Logger): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      log.warn({ error, provider: name }, "a provider's keys could not be fetched");
      return refuse('unavailable');
    }
  };
}

export async function verifyIdToken(
  provider: Provider,
  { idToken, nonce }: { idToken: string; nonce: string },
  log: Logger,
): Promise<Holder> {
  const { payload } = await jwtVerify(idToken, keysOf(provider, log), {
    algorithms: ['RS256'],
    issuer: provider.issuers,
    audience: provider.clientId,
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) =>
    error instanceof Refusal ? Promise.reject(error) : refuse('provider_failed'),
  );
  if (payload.nonce !== nonce || !payload.exp || !isPlain(payload.sub)) refuse('provider_failed');

  const email = field.email.safeParse(payload.email).data;
  return {
    subject: payload.sub,
    email,
    isVouched: email !== undefined && isPlain(payload.email) && provider.vouchesFor(email, payload),
    expiresAt: new Date((payload.exp + CLOCK_TOLERANCE_SECONDS) * 1_000),
  };
}
