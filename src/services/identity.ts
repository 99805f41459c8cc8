import { IDENTITY_REDIRECT, type IdentityProvider } from '@/core/account';

/** What the server trades for the provider's identity token. */
export interface IdentityGrant {
  code: string;
  codeVerifier: string;
  nonce: string;
}

export interface Identity {
  /** Null on cancel. Refuses with `provider_failed`. */
  signIn(provider: IdentityProvider): Promise<IdentityGrant | null>;
}

export function isIdentityRedirect(url: string): boolean {
  return url.replace(/\/?([?#].*)?$/, '') === IDENTITY_REDIRECT;
}
