/** Apple requires that a deleted account's token is revoked. That is queued, so that deleting never waits on Apple. */
import type { Transaction } from 'sequelize';

import type { Database, Sql } from '../db/database';
import { callProvider, type Providers } from './providers';

/** Postpones the token before the call, so a failure is retried. Oldest first, so it cannot starve the others. */
const CLAIM = `
  UPDATE revocations SET due_at = now() + interval '10 minutes'
  WHERE refresh_token = (
    SELECT refresh_token FROM revocations WHERE due_at <= now() ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
  RETURNING refresh_token AS token`;

export async function queueRevocations(sql: Sql, uid: string): Promise<void> {
  await sql.query(
    `INSERT INTO revocations (refresh_token)
      SELECT refresh_token FROM identities WHERE uid = $1 AND refresh_token IS NOT NULL ON CONFLICT DO NOTHING`,
    [uid],
  );
}

/** Deletes the identities that were linked by a mailed code, and queues their tokens for revocation. */
export async function unlinkUnvouchedIdentities(
  db: Database,
  uid: string,
  transaction: Transaction,
): Promise<void> {
  await db.sequelize.query(
    `WITH unlinked AS (DELETE FROM identities WHERE uid = $1 AND NOT vouched RETURNING refresh_token)
      INSERT INTO revocations (refresh_token)
      SELECT refresh_token FROM unlinked WHERE refresh_token IS NOT NULL ON CONFLICT DO NOTHING`,
    { bind: [uid], transaction },
  );
}

/** Revokes one token that is due, and says whether there was one. */
export async function revokeNextToken(sql: Sql, { apple }: Providers): Promise<boolean> {
  if (!apple) return false;
  const [due] = await sql.query<{ token: string }>(CLAIM);
  if (!due) return false;
  await callProvider(apple, 'revoke', { token: due.token, token_type_hint: 'refresh_token' });
  await sql.query('DELETE FROM revocations WHERE refresh_token = $1', [due.token]);
  return true;
}
