import type { Sql } from '../db/database';

/** Deletes spent codes and counts, and signs out phones that have been away for a year. */
export async function sweepExpired(sql: Sql): Promise<void> {
  await sql.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await sql.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  await sql.query(`DELETE FROM sessions WHERE last_seen_at < now() - interval '1 year'`);
}
