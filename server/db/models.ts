import { DataTypes, type Model, type ModelStatic, type Optional, type Sequelize } from 'sequelize';

import { defineBookModels, type BookModels } from '../books/models';
import { defineIdentityModels, type IdentityModels } from '../identity/models';

/** `Given` names the columns that fill themselves in. */
export type Table<Row extends object, Given extends keyof Row = never> = ModelStatic<
  Model<Row, Optional<Row, Given>> & Row
>;

interface UserRow {
  id: string;
  /** Proved to be theirs before the row is made. */
  email: string;
  passwordHash: string | null;
  createdAt: Date;
}

/** One signed-in phone. */
interface SessionRow {
  id: string;
  uid: string;
  deviceName: string | null;
  createdAt: Date;
  lastSeenAt: Date;
}

/** An access token and the refresh token that came with it. Ids rise in the order of issue. */
interface TokenRow {
  id: string;
  sessionId: string;
  accessHash: Buffer;
  /** Of the access token. */
  expiresAt: Date;
  refreshHash: Buffer | null;
}

interface CodeRow {
  email: string;
  codeHash: string;
  tries: number;
  expiresAt: Date;
}

interface PictureRow {
  businessId: string;
  id: string;
  type: string;
  bytes: Buffer;
}

export interface Models extends BookModels, IdentityModels {
  users: Table<UserRow, 'id' | 'createdAt'>;
  sessions: Table<SessionRow, 'id' | 'createdAt' | 'lastSeenAt'>;
  tokens: Table<TokenRow, 'id'>;
  codes: Table<CodeRow>;
  pictures: Table<PictureRow>;
}

/** Constraints and indexes are in the migrations. */
export function defineModels(sequelize: Sequelize): Models {
  const { BIGINT, BLOB, DATE, INTEGER, NOW, TEXT, UUID, UUIDV4 } = DataTypes;
  return {
    ...defineBookModels(sequelize),
    ...defineIdentityModels(sequelize),
    users: sequelize.define('users', {
      id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
      email: TEXT,
      passwordHash: TEXT,
      createdAt: { type: DATE, defaultValue: NOW },
    }),
    sessions: sequelize.define('sessions', {
      id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
      uid: UUID,
      deviceName: TEXT,
      createdAt: { type: DATE, defaultValue: NOW },
      lastSeenAt: { type: DATE, defaultValue: NOW },
    }),
    tokens: sequelize.define('session_tokens', {
      id: { type: BIGINT, primaryKey: true, autoIncrement: true },
      sessionId: UUID,
      accessHash: BLOB,
      expiresAt: DATE,
      refreshHash: BLOB,
    }),
    codes: sequelize.define('sign_in_codes', {
      email: { type: TEXT, primaryKey: true },
      codeHash: TEXT,
      tries: INTEGER,
      expiresAt: DATE,
    }),
    pictures: sequelize.define('pictures', {
      businessId: { type: UUID, primaryKey: true },
      id: { type: UUID, primaryKey: true },
      type: TEXT,
      bytes: BLOB,
    }),
  };
}
