import type { z } from 'zod';

import type { joinSchema } from '@/core/account';
import { refuse } from '@/core/errors';

import type { Caller } from '../accounts/caller';
import { admit, membershipOf } from '../accounts/membership';
import { hashToken } from '../accounts/secrets';
import { LockedBooks } from '../books/locked-books';
import { lockStatement, type Database, type Sql } from '../db/database';

type Claim = z.output<typeof joinSchema>;

interface Place {
  businessId: string;
  memberId: string;
}

async function placeFor(sql: Sql, claim: Claim, email: string): Promise<Place> {
  const select = 'SELECT business_id AS "businessId", member_id AS "memberId" FROM invitations WHERE';
  const [place] =
    'code' in claim
      ? await sql.query<Place>(`${select} code_hash = $1 AND code_expires_at > now()`, [
          hashToken(claim.code),
        ])
      : await sql.query<Place>(`${select} id = $1 AND email = $2`, [claim.invitationId, email]);
  return place ?? refuse('invitation_unknown');
}

/** Accepts an invitation. The user's lock keeps them from founding or joining another business meanwhile. */
export function join(db: Database, { uid, email }: Caller, claim: Claim): Promise<void> {
  return db.locking({ table: 'users', id: uid }, async (sql) => {
    if (await membershipOf(sql, uid)) refuse('already_in_business');
    const { businessId } = await placeFor(sql, claim, email);
    await sql.query(lockStatement({ table: 'businesses', id: businessId }));
    // It may have been used or withdrawn during the wait for that lock.
    const { memberId } = await placeFor(sql, claim, email);

    const books = await LockedBooks.open(sql, businessId);
    const business = await books.business();
    const member = (await books.list('members')).find(({ id }) => id === memberId);
    if (!business || !member) refuse('invitation_unknown');
    admit({ ...member, premiumUntil: business.premiumUntil }, 'read', books.now);

    // Joining leaves the edit stamp alone, so it cannot defeat a change that the owner made offline.
    books.commit({ members: [{ ...member, uid, status: 'active' }] });
    await books.save();
  });
}
