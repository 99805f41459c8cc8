/** A member has an invitation for exactly as long as they are invited. It also queues its own mail. */
import type { Invitation } from '@/core/protocol';
import type { Member } from '@/core/records';

import type { Sql } from '../db/database';

function invitedAddress(member: Member | undefined): string | null {
  return member?.status === 'invited' && !member.deleted ? member.email : null;
}

/** Runs in the transaction that stores `changed`, so an invitation is queued once or not at all. */
export async function updateInvitations(
  sql: Sql,
  before: readonly Member[],
  changed: readonly Member[],
): Promise<void> {
  for (const member of changed) {
    const email = invitedAddress(member);
    if (email === invitedAddress(before.find(({ id }) => id === member.id))) continue;
    const key = [member.businessId, member.id];
    await sql.query('DELETE FROM invitations WHERE business_id = $1 AND member_id = $2', key);
    if (!email) continue;
    await sql.query('INSERT INTO invitations (business_id, member_id, email) VALUES ($1, $2, $3)', [
      ...key,
      email,
    ]);
  }
}

export function invitationsTo(sql: Sql, email: string): Promise<Invitation[]> {
  return sql.query(
    `SELECT i.id, b.name AS "businessName" FROM invitations i JOIN businesses b ON b.id = i.business_id
      WHERE i.email = $1 ORDER BY b.name, i.id`,
    [email],
  );
}
