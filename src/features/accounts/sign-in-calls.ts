import { problemOf, type ErrorCode } from '@/core/errors';
import type { Session } from '@/core/protocol';
import type { Api } from '@/src/api/api';

interface Login {
  email: string;
  password: string;
  deviceName: string;
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.includes(problemOf(error).code);
}

export async function enter(api: Api, url: string, data: object): Promise<void> {
  await api.begin(await api.callSignedOut<Session>({ method: 'POST', url, data }));
}

export async function askForCode(api: Api, email: string, language: string): Promise<void> {
  await api.callSignedOut({ method: 'POST', url: '/auth/code', data: { email, language } });
}

export function signInWithEmail(api: Api, login: Login): Promise<void> {
  return enter(api, '/auth/session', { provider: 'email', ...login });
}

/** Creates the account or resets its password. */
export async function signInWithCode(api: Api, code: string, login: Login): Promise<void> {
  try {
    await enter(api, '/auth/password', { code, ...login });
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
