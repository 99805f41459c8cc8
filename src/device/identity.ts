import { AuthRequest, type AuthSessionResult, CodeChallengeMethod } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { IDENTITY_REDIRECT } from '@/core/account';
import { refuse } from '@/core/errors';
import { type Identity, isIdentityRedirect } from '@/src/services/identity';

import { refusing } from './refusing';

const LATE_LINK_MS = 1_000;
/** What Google and Apple answer when the user turns back on their page. */
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

/** Shows the provider's page, and ends when that page leads to `redirectUri`. */
export interface SignInWindow {
  redirectUri: string;
  open(request: AuthRequest, authorizationEndpoint: string): Promise<AuthSessionResult>;
}

export const systemBrowser: SignInWindow = {
  redirectUri: IDENTITY_REDIRECT,
  /** Android can report "dismiss" just before it delivers the link of a sign-in that succeeded. */
  async open(request, authorizationEndpoint) {
    let link: string | undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isIdentityRedirect(url)) link = url;
    });
    try {
      const result = await request.promptAsync({ authorizationEndpoint });
      if (result.type !== 'dismiss') return result;
      if (!link) await new Promise((resolve) => setTimeout(resolve, LATE_LINK_MS));
      return link ? request.parseReturnUrl(link) : result;
    } finally {
      subscription.remove();
    }
  },
};

export function createIdentity(serverUrl: string, signInWindow: SignInWindow): Identity {
  return {
    signIn: (provider) =>
      refusing('provider_failed', async () => {
        const nonce = randomUUID();
        const request = new AuthRequest({
          clientId: 'tillslate',
          redirectUri: signInWindow.redirectUri,
          codeChallengeMethod: CodeChallengeMethod.S256,
          state: randomUUID(),
          extraParams: { nonce },
        });
        const result = await signInWindow.open(request, `${serverUrl}/auth/oauth/${provider}/start`);
        if (result.type === 'error' && !CANCELLED.includes(result.error?.code ?? ''))
          refuse('provider_failed');
        if (result.type !== 'success') return null;

        const { code } = result.params;
        const { codeVerifier } = request;
        return code && codeVerifier ? { code, codeVerifier, nonce } : refuse('provider_failed');
      }),
  };
}
