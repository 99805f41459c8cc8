/** The bodies of the account calls. The app's forms check their fields with the same rules. */
import { z } from 'zod';

import type { Instant } from './dates';
import { field } from './fields';
import { latinDigits, withoutDirectionMarks } from './format/digits';

export const PASSWORD_LENGTH = { least: 8, most: 1_000 } as const;
export const CODE_MINUTES = 15;

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];
/** Where the server's relay sends the phone back to. */
export const IDENTITY_REDIRECT = 'tillslate://oauth';

function secret(limit: number): z.ZodString {
  return z
    .string()
    .refine((text) => text !== '', 'required')
    .refine((text) => text.length <= limit, { message: 'too_long', params: { limit } });
}

/** Codes come from keypads of any script, or pasted with whatever the mail put around them. */
function bareCode(text: string): string {
  return latinDigits(withoutDirectionMarks(text)).replace(/[\s-]/g, '').toUpperCase();
}

export const accountField = {
  /** As typed at sign-in: a short one is merely wrong. */
  password: secret(PASSWORD_LENGTH.most),
  newPassword: secret(PASSWORD_LENGTH.most).refine((text) => text.length >= PASSWORD_LENGTH.least, {
    message: 'too_short',
    params: { limit: PASSWORD_LENGTH.least },
  }),
  code: z
    .string()
    .overwrite(bareCode)
    .refine((text) => /^\d{6}$/.test(text), 'bad_code'),
  invitationCode: secret(200).overwrite(bareCode),
  deviceName: field.shortText.nullish(),
};

/** `POST /auth/code` */
export const codeRequestSchema = z.object({
  email: field.email,
  language: field.language.nullish(),
  /** Has the mail warn what its code is about to do. */
  purpose: z.literal('deletion').nullish(),
});

/** `POST /auth/password` */
export const setPasswordSchema = z.object({
  email: field.email,
  code: accountField.code,
  password: accountField.newPassword,
  deviceName: accountField.deviceName,
});

export const providerSignInSchema = z.object({
  provider: z.enum(IDENTITY_PROVIDERS),
  idToken: secret(8_000),
  nonce: secret(200),
  /** A secret of the phone's own. With it, and only with it, the call can be repeated after a lost reply. */
  retryKey: secret(200).nullish(),
  /** An address and its mailed code, after `email_unproven`. */
  email: field.email.nullish(),
  code: accountField.code.nullish(),
  deviceName: accountField.deviceName,
});

/** `POST /auth/oauth/token` */
export const relayTradeSchema = z.object({ code: secret(200), codeVerifier: secret(200) });

/** `POST /auth/session` */
export const signInSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('email'),
    email: field.email,
    password: accountField.password,
    deviceName: accountField.deviceName,
  }),
  providerSignInSchema,
]);

/** `POST /auth/refresh` */
export const refreshSchema = z.object({ refreshToken: secret(200) });

/** `POST /auth/join` */
export const joinSchema = z.union([
  z.object({ invitationId: field.id }),
  z.object({ code: accountField.invitationCode }),
]);

/** `POST /account/deletion`: the password, or else a mailed code. */
export const confirmationSchema = z.object({
  currentPassword: accountField.password.nullish(),
  code: accountField.code.nullish(),
});
export type Confirmation = z.output<typeof confirmationSchema>;

/** `POST /account/password` */
export const changePasswordSchema = confirmationSchema.extend({ password: accountField.newPassword });

export interface SignedInPhone {
  id: string;
  name: string | null;
  lastSeenAt: Instant;
  /** The one that asks, which comes first. */
  current: boolean;
}

/** The answer to `GET /account`. */
export interface AccountSafety {
  hasPassword: boolean;
  phones: SignedInPhone[];
}

/** The response of `GET /account/deletion/:uid?businessId=`. */
export interface DeletionStatus {
  accountDeleted: boolean;
  businessDeleted: boolean;
}

/** `POST /billing/purchase` */
export const purchaseSchema = z.object({ proof: secret(60_000) });
