import { execFileSync } from 'node:child_process';

import type { TestServer } from './server';

/** Returns a function that restores the dump. Both steps use the commands in `docs/operations.md`. */
export function dumpDatabase(server: TestServer): () => Promise<void> {
  const input = execFileSync('pg_dump', ['--format=custom', server.databaseUrl], { maxBuffer: Infinity });
  const options = ['--clean', '--if-exists', '--single-transaction', '--dbname', server.databaseUrl];
  return () => server.restart(async () => execFileSync('pg_restore', options, { input }));
}
