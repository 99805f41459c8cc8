/** The bodies of the account calls. The app's forms check their fields with the same rules. */
import { z } from 'zod';

import { field } from './fields';

export const PASSWORD_LENGTH = { least: 8, most: 1_000 } as const;
export const CODE_MINUTES = 15;

function secret(limit: number): z.ZodString {
  return z
    .string()
    .refine((text) => text !== '', 'required')
    .refine((text) => text.length <= limit, { message: 'too_long', params: { limit } });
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
    .trim()
    .refine((text) => /^\d{6}$/.test(text), 'bad_code'),
  /** Case, spaces and dashes do not matter. */
  invitationCode: secret(200).overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase()),
  deviceName: field.shortText.nullish(),
};

/** `POST /auth/code` */
export const codeRequestSchema = z.object({ email: field.email, language: field.language.nullish() });

/** `POST /auth/password` */
export const setPasswordSchema = z.object({
  email: field.email,
  code: accountField.code,
  password: accountField.newPassword,
  deviceName: accountField.deviceName,
});

/** `POST /auth/session` */
export const signInSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('email'),
    email: field.email,
    password: accountField.password,
    deviceName: accountField.deviceName,
  }),
  z.object({
    provider: z.enum(['google', 'apple']),
    idToken: secret(8_000),
    nonce: secret(200),
    deviceName: accountField.deviceName,
  }),
]);

/** `POST /auth/refresh` */
export const refreshSchema = z.object({ refreshToken: secret(200) });

/** `POST /auth/join` */
export const joinSchema = z.union([
  z.object({ invitationId: field.id }),
  z.object({ code: accountField.invitationCode }),
]);

/** `POST /billing/purchase` */
export const purchaseSchema = z.object({ proof: secret(60_000) });
