export type IdentityProvider = 'apple' | 'google';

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

/** Where the server's relay sends the phone back to. */
export const IDENTITY_REDIRECT = 'tillslate://oauth';

export function isIdentityRedirect(url: string): boolean {
  return url.replace(/\/?([?#].*)?$/, '') === IDENTITY_REDIRECT;
}
