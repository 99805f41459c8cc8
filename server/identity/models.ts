import { DataTypes, type Sequelize } from 'sequelize';

import type { IdentityProvider } from '@/core/account';

import type { Table } from '../db/models';

/** An Apple or Google account that signs in as one of ours. */
interface IdentityRow {
  provider: IdentityProvider;
  subject: string;
  uid: string;
  /** False if it was linked by a mailed code. */
  vouched: boolean;
  refreshToken: string | null;
}

/** What the provider's callback adds to a relay. */
interface RelayAnswer {
  codeHash: Buffer | null;
  sealedToken: string | null;
  tokenHash: Buffer | null;
  refreshToken: string | null;
}

/** One trip from the app to a provider's page and back. */
export interface RelayRow extends RelayAnswer {
  stateHash: Buffer;
  provider: IdentityProvider;
  appState: string;
  appUrl: string;
  nonceHash: Buffer;
  codeChallenge: string;
  expiresAt: Date;
}

interface NonceRow {
  nonceHash: Buffer;
  retryHash: Buffer | null;
  /** The session that it opened, which may have ended since. */
  sessionId: string;
  expiresAt: Date;
}

export interface IdentityModels {
  identities: Table<IdentityRow, 'refreshToken'>;
  relays: Table<RelayRow, keyof RelayAnswer>;
  nonces: Table<NonceRow>;
}

export function defineIdentityModels(sequelize: Sequelize): IdentityModels {
  const { BLOB, BOOLEAN, DATE, TEXT, UUID } = DataTypes;
  return {
    identities: sequelize.define('identities', {
      provider: { type: TEXT, primaryKey: true },
      subject: { type: TEXT, primaryKey: true },
      uid: UUID,
      vouched: BOOLEAN,
      refreshToken: TEXT,
    }),
    relays: sequelize.define('relays', {
      stateHash: { type: BLOB, primaryKey: true },
      provider: TEXT,
      appState: TEXT,
      appUrl: TEXT,
      nonceHash: BLOB,
      codeChallenge: TEXT,
      codeHash: BLOB,
      sealedToken: TEXT,
      tokenHash: BLOB,
      refreshToken: TEXT,
      expiresAt: DATE,
    }),
    nonces: sequelize.define('used_nonces', {
      nonceHash: { type: BLOB, primaryKey: true },
      retryHash: BLOB,
      sessionId: UUID,
      expiresAt: DATE,
    }),
  };
}
