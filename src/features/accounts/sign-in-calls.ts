import type { IdentityProvider } from '@/core/account';
import { problemOf, type ErrorCode } from '@/core/errors';
import type { Session } from '@/core/protocol';
import type { Api } from '@/src/api/api';
import type { Services } from '@/src/services';

interface Login {
  email: string;
  password: string;
  deviceName: string;
}

/** The body of `POST /auth/session` for Apple or Google. */
export interface ProviderLogin {
  provider: IdentityProvider;
  idToken: string;
  nonce: string;
  retryKey: string;
  deviceName: string;
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.includes(problemOf(error).code);
}

async function createSession(api: Api, url: string, data: object): Promise<void> {
  await api.begin(await api.callSignedOut<Session>({ method: 'POST', url, data }));
}

export async function requestCode(
  api: Api,
  email: string,
  language: string,
  purpose?: 'deletion',
): Promise<void> {
  await api.callSignedOut({ method: 'POST', url: '/auth/code', data: { email, language, purpose } });
}

export function signInWithEmail(api: Api, login: Login): Promise<void> {
  return createSession(api, '/auth/session', { provider: 'email', ...login });
}

/** Opens the provider's page and exchanges the relay's code for an ID token. Null if the user cancels. */
export async function requestProviderLogin(
  api: Api,
  { identity, newId, phone }: Pick<Services, 'identity' | 'newId' | 'phone'>,
  provider: IdentityProvider,
): Promise<ProviderLogin | null> {
  const grant = await identity.signIn(provider);
  if (!grant) return null;
  const { code, codeVerifier, nonce } = grant;
  const { idToken } = await api.callSignedOut<{ idToken: string }>({
    method: 'POST',
    url: '/auth/oauth/token',
    data: { code, codeVerifier },
  });
  return { provider, idToken, nonce, retryKey: newId(), deviceName: phone.name };
}

/** Pass `verification` after a refusal with `email_unproven`. */
export function signInWithProvider(
  api: Api,
  login: ProviderLogin,
  verification?: { email: string; code: string },
): Promise<void> {
  return createSession(api, '/auth/session', { ...login, ...verification });
}

/** Creates the account or resets its password. */
export async function signInWithCode(api: Api, code: string, login: Login): Promise<void> {
  try {
    await createSession(api, '/auth/password', { code, ...login });
  } catch (error) {
    if (!isRefusal(error, 'wrong_code')) throw error;
    // A try whose reply was lost has spent the code, and then the new password already works.
    await signInWithEmail(api, login).catch((second: unknown) => {
      throw isRefusal(second, 'wrong_password', 'rate_limited') ? error : second;
    });
  }
}

export async function joinShop(api: Api, claim: { invitationId: string } | { code: string }): Promise<void> {
  try {
    await api.begin(await api.call<Session>({ method: 'POST', url: '/auth/join', data: claim }));
  } catch (error) {
    // A try whose reply was lost has joined already, and a withdrawn invitation must leave the list.
    if (isRefusal(error, 'already_in_business', 'invitation_unknown')) await api.reloadAccount();
    if (!api.session.getState().account?.businessId) throw error;
  }
}
