/** Databases for development and tests, on the PostgreSQL at `DATABASE_URL` or else the local one. */
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import { SetupError, readDatabaseUrl } from '@/server/settings';

const NO_SUCH_DATABASE = '3D000';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** With no `DATABASE_URL`: the ways in that Docker, Homebrew and Linux packages give a developer. */
function addresses(): string[] {
  if (process.env.DATABASE_URL) return [readDatabaseUrl(process.env)];
  const user = encodeURIComponent(userInfo().username);
  return [
    'postgres://postgres:postgres@127.0.0.1:5432/tillslate',
    `postgres://${user}@127.0.0.1:5432/tillslate`,
    `postgres://${user}@localhost:5432/tillslate?host=/var/run/postgresql`,
  ];
}

function withName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** Runs one statement on a connection of its own. */
export async function runSql<Row extends object>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function findDatabase(): Promise<{ url: string; exists: boolean }> {
  const reasons: string[] = [];
  for (const url of addresses()) {
    try {
      await runSql(url, 'SELECT 1');
      return { url, exists: true };
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      if (code === NO_SUCH_DATABASE) return { url, exists: false };
      reasons.push(`${new URL(url).host} (${message || code})`);
    }
  }
  throw new SetupError(
    `Cannot reach PostgreSQL at ${reasons[0]}: start it, or set DATABASE_URL to its address.`,
  );
}

async function createDatabase(adminUrl: string, name: string): Promise<void> {
  const create = `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`;
  await runSql(adminUrl, create).catch(({ message }: Error) => {
    throw new SetupError(
      `Cannot create the database ${name} (${message}): set DATABASE_URL to a role that can.`,
    );
  });
}

/** The address of the development database, which is created if it is missing. */
export async function ensureDatabase(): Promise<string> {
  const { url, exists } = await findDatabase();
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (!exists) await createDatabase(withName(url, 'postgres'), name);
  return url;
}

/** An empty database with a name of its own, beside the development one. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const { url, exists } = await findDatabase();
  const adminUrl = exists ? url : withName(url, 'postgres');
  const name = `tillslate_scratch_${randomBytes(8).toString('hex')}`;
  await createDatabase(adminUrl, name);
  return {
    url: withName(url, name),
    drop: async () => void (await runSql(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)),
  };
}
