import type { Sql } from '../db/database';

const EXPIRING = ['sign_in_codes', 'relays', 'used_nonces', 'revocations', 'deleted_accounts'];

/** Deletes spent codes and counts, and signs out phones that have been away for a year. */
export async function sweepExpired(sql: Sql): Promise<void> {
  for (const table of EXPIRING) await sql.query(`DELETE FROM ${table} WHERE expires_at < now()`);
  await sql.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  await sql.query(`DELETE FROM sessions WHERE last_seen_at < now() - interval '1 year'`);
}
