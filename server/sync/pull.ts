import { instantAt } from '@/core/dates';
import { isPremiumAt } from '@/core/premium';

import { admit, membershipOf, type Membership } from '../accounts/membership';
import type { Saved, Writer } from '../books/locked-books';
import { parseBusiness } from '../books/record-sql';
import type { Sql } from '../db/database';
import type { Cursor } from './cursor';
import { idlePage, isCaughtUp, pageFromRow, pageFromSave, pageWithoutBusiness } from './page';
import { PAGE_LIMITS, readPageRow } from './page-sql';

export interface Pull {
  reader: Writer;
  membership: Membership | null;
  since: Cursor | null;
  limit?: number;
  /** What the reader's push has just stored. */
  saved?: Saved;
}

function firstCursor({ businessId, role, head }: Membership): Cursor {
  return {
    businessId,
    role,
    premium: false,
    live: 0,
    split: head.version,
    older: head.version,
    commit: head,
  };
}

/** The page after `since`, as JSON text. `lost` says that the reader's cursor was found not to hold. */
export async function pull(sql: Sql, request: Pull, lost = false): Promise<string> {
  const { reader, membership, since, saved, limit = PAGE_LIMITS.records } = request;
  const now = instantAt(Date.now());
  if (!membership) return pageWithoutBusiness(since !== null, now);
  admit(membership, 'read', now);

  const holds = !lost && since?.businessId === membership.businessId && since.role === membership.role;
  if (holds && isCaughtUp(since, saved?.before ?? membership.head, isPremiumAt(membership, now))) {
    const page = saved ? pageFromSave(saved, since, reader.uid, now) : idlePage(since, now);
    if (page) return page;
  }

  const cursor = holds ? since : firstCursor(membership);
  const row = await readPageRow(sql, reader, cursor, Math.min(limit, PAGE_LIMITS.records));
  // The page's own snapshot has the last word on who is reading, and on whether their cursor holds.
  if (!row?.cursorHolds || row.member?.role !== cursor.role) {
    const afresh = { reader, since, limit, membership: await membershipOf(sql, reader.uid) };
    return pull(sql, afresh, true);
  }
  const business = parseBusiness(row.business, now);
  admit({ ...row.member, premiumUntil: business.premiumUntil }, 'read', now);
  return pageFromRow(row, { cursor, reset: since !== null && !holds }, business, now);
}
