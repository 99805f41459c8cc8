import { createHash, randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

export function newToken(): string {
  return randomBytes(24).toString('base64url');
}

/** For secrets too long to guess, which are looked up by their hash. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Argon2id, for passwords and short codes. Keyboards spell accents differently, so text is normalised. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'));
}

/** With no hash it takes just as long, so the time does not tell whether an account exists. */
export async function matchesSecret(hashed: string | null | undefined, secret: string): Promise<boolean> {
  if (hashed) return verify(hashed, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}
