import type { DeletionStatus } from '@/core/account';

import { hashToken } from '../accounts/secrets';
import { LockedBooks } from '../books/locked-books';
import type { Context } from '../context';
import { lockStatement, type Sql } from '../db/database';
import { queueRevocations } from '../identity/revocations';

/** As if the owner had removed them: the staff list keeps their line, so the books still say who did what. */
async function leaveStaff(sql: Sql, uid: string): Promise<void> {
  const [seat] = await sql.query<{ businessId: string }>(
    'SELECT business_id AS "businessId" FROM members WHERE uid = $1 AND NOT deleted',
    [uid],
  );
  if (!seat) return;
  await sql.query(lockStatement({ table: 'businesses', id: seat.businessId }));
  const books = await LockedBooks.open(sql, seat.businessId);
  const member = (await books.list('members')).find((each) => each.uid === uid && !each.deleted);
  if (!member) return;
  books.commit({ members: [{ ...member, deleted: true }] });
  await books.save();
}

/**
 * An owner's business goes with them, which frees its staff. A table that holds a business's rows must
 * cascade from `businesses`, or be in its `delete_history` trigger.
 */
export async function deleteAccount({ db, revocations }: Context, uid: string): Promise<void> {
  await db.locking({ table: 'users', id: uid }, async (sql) => {
    const [business] = await sql.query<{ id: string }>(
      'DELETE FROM businesses WHERE owner_uid = $1 RETURNING id',
      [uid],
    );
    await leaveStaff(sql, uid);
    await queueRevocations(sql, uid);
    await sql.query('DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)', [uid]);
    await sql.query('DELETE FROM users WHERE id = $1', [uid]);
    await sql.query(
      'INSERT INTO deleted_accounts (uid_hash, business_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [hashToken(uid), business ? hashToken(business.id) : null],
    );
  });
  revocations.wake();
}

/** Phones erase their books on this result, so a row that is only missing, as after a restore, does not count. */
export async function getDeletionStatus(sql: Sql, uid: string, businessId?: string): Promise<DeletionStatus> {
  const accounts = await sql.query('SELECT FROM deleted_accounts WHERE uid_hash = $1', [hashToken(uid)]);
  const businesses = businessId
    ? await sql.query('SELECT FROM deleted_accounts WHERE business_hash = $1', [hashToken(businessId)])
    : [];
  return { accountDeleted: accounts.length > 0, businessDeleted: businesses.length > 0 };
}
