import { createPrivateKey, type KeyObject } from 'node:crypto';
import { isIP } from 'node:net';

import { z } from 'zod';

/** A fault that the operator can mend. Its message is all that is printed. */
export class SetupError extends Error {}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export interface GoogleClient {
  clientId: string;
  clientSecret: string;
}

export interface AppleClient {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** Where customers reach the server. Left out, it is the address that the server listens on. */
  publicUrl?: string;
  port: number;
  host: string;
  /** How many proxies stand in front, so that rate limits see the phone's address. */
  trustProxy?: number;
  poolSize?: number;
  logLevel?: (typeof LOG_LEVELS)[number];
  google?: GoogleClient;
  apple?: AppleClient;
}

function address(...schemes: string[]): z.ZodString {
  const fits = (text: string): boolean =>
    URL.canParse(text) && schemes.some((scheme) => text.startsWith(scheme) && text !== scheme);
  return z.string().refine(fits, `must be an address that starts with ${schemes.join(' or ')}`);
}

function wholeNumber(least: number, most: number): z.ZodType<number, string> {
  const fits = (text: string): boolean => /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most;
  return z.string().refine(fits, `must be a whole number from ${least} to ${most}`).transform(Number);
}

const SENDER = /^(?:[^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/;

const ENVIRONMENT = z.object({
  DATABASE_URL: address('postgres://', 'postgresql://'),
  SMTP_URL: address('smtp://', 'smtps://'),
  MAIL_FROM: z.string().regex(SENDER, 'must be like shop@example.com or Name <shop@example.com>'),
  PUBLIC_URL: address('https://', 'http://'),
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z
    .string()
    .refine((text) => isIP(text) !== 0 || /^[\w.-]+$/.test(text), 'must be a host name or an IP address')
    .default('127.0.0.1'),
  TRUST_PROXY: wholeNumber(0, 10).optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 500).optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).optional(),
});

/** Many hosts keep a setting on one line, so `\n` may stand for a line break. */
function signingKey(pem: string): KeyObject | null {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

const appleId = z.string().regex(/^[A-Z0-9]{10}$/, 'must be ten capital letters and digits');

const GOOGLE = z.object({ GOOGLE_CLIENT_ID: z.string(), GOOGLE_CLIENT_SECRET: z.string() });
const APPLE = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: appleId,
  APPLE_KEY_ID: appleId,
  APPLE_PRIVATE_KEY: z
    .string()
    .transform(signingKey)
    .pipe(z.custom<KeyObject>(Boolean, 'must be the text of the .p8 key file from Apple')),
});

type Environment = Record<string, string | undefined>;

/** Names every missing or bad setting, and never its value, which may hold a password. */
function readEnvironment<T extends z.ZodType>(schema: T, environment: Environment): z.output<T> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is not set'}.`;
  });
  throw new SetupError(faults.join('\n'));
}

export function readDatabaseUrl(environment: Environment): string {
  return readEnvironment(ENVIRONMENT.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

function readGoogle(environment: Environment): GoogleClient {
  const values = readEnvironment(GOOGLE, environment);
  return { clientId: values.GOOGLE_CLIENT_ID, clientSecret: values.GOOGLE_CLIENT_SECRET };
}

function readApple(environment: Environment): AppleClient {
  const values = readEnvironment(APPLE, environment);
  return {
    clientId: values.APPLE_CLIENT_ID,
    teamId: values.APPLE_TEAM_ID,
    keyId: values.APPLE_KEY_ID,
    privateKey: values.APPLE_PRIVATE_KEY,
  };
}

export function readSettings(environment: Environment): Settings {
  // One setting of a provider asks for all of them. They are checked with the rest, to name every fault at once.
  const [google, apple] = [GOOGLE, APPLE].map(({ shape }): object | undefined =>
    Object.keys(shape).some((name) => environment[name]) ? shape : undefined,
  );
  const values = readEnvironment(ENVIRONMENT.extend({ ...google, ...apple }), environment);
  return {
    databaseUrl: values.DATABASE_URL,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: values.PUBLIC_URL,
    port: values.PORT,
    host: values.HOST,
    trustProxy: values.TRUST_PROXY,
    poolSize: values.DATABASE_POOL_SIZE,
    logLevel: values.LOG_LEVEL,
    google: google && readGoogle(environment),
    apple: apple && readApple(environment),
  };
}

/** Ends a command with a failure: one sentence for a fault in its set-up, the whole error otherwise. */
export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
