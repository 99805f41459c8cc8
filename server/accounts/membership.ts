import { instantAt, type Instant } from '@/core/dates';
import { refuse } from '@/core/errors';
import type { Business, Member } from '@/core/records';
import { lockout } from '@/core/rights';

import { headSql, type Commit } from '../books/commit';
import { instantSql } from '../books/record-sql';
import { prepared, type Sql } from '../db/database';

type Access = Pick<Member, 'role' | 'status'> & Pick<Business, 'premiumUntil'>;

/** A user's place in their business. */
export interface Membership extends Access, Pick<Member, 'businessId' | 'canVoid'> {
  head: Commit;
}

/** A user's `Membership` as JSON, or null. */
export function membershipSql(uid: string): string {
  return `(SELECT json_build_object('businessId', b.id, 'role', m.role, 'status', m.status,
      'canVoid', m.can_void, 'premiumUntil', ${instantSql('b.premium_until')}, 'head', ${headSql('b.id')})
    FROM members m JOIN businesses b ON b.id = m.business_id WHERE m.uid = ${uid} AND NOT m.deleted)`;
}

const MEMBERSHIP = prepared(
  'membership',
  () => `SELECT ${membershipSql('u.id')} AS membership FROM users u WHERE u.id = $1`,
);

export async function membershipOf(sql: Sql, uid: string): Promise<Membership | null> {
  const [user] = await sql.query<{ membership: Membership | null }>(MEMBERSHIP, [uid]);
  return user ? user.membership : refuse('signed_out');
}

/** Refuses a member who is shut out. */
export function admit(
  access: Access,
  purpose: 'read' | 'upload',
  now: Instant = instantAt(Date.now()),
): void {
  const reason = lockout(access, access, purpose, now);
  if (reason) refuse(reason);
}
