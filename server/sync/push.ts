import { problem, refuse } from '@/core/errors';
import type { WriteResult } from '@/core/protocol';

import { admit, membershipOf, type Membership } from '../accounts/membership';
import { hasCommitSql, isSameCommit } from '../books/commit';
import type { Saved } from '../books/locked-books';
import { prepared, type Database, type Sql } from '../db/database';
import { applyWrites, openBooksForWrites, type Author, type ParsedWrite } from './batch';
import type { Cursor } from './cursor';

export interface Push {
  author: Author;
  /** The business that the phone made these writes for. */
  businessId?: string | null;
  cursor: Cursor | null;
  writes: readonly ParsedWrite[];
  /** Whether any write has the type `business.save`, even if its `data` does not parse. */
  hasBusinessSave: boolean;
}

export interface Pushed {
  results: WriteResult[];
  /** As the push left it. */
  membership: Membership | null;
  saved?: Saved;
}

const HAS_COMMIT = prepared('has commit', () => `SELECT WHERE ${hasCommitSql('$1', '$2', '$3')}`);

async function checkHistory(sql: Sql, { businessId, commit }: Cursor): Promise<void> {
  const found = await sql.query(HAS_COMMIT, [businessId, commit.version, commit.nonce]);
  if (found.length === 0) refuse('history_lost');
}

/** Under the business's lock. Null if the author no longer belongs to it. */
async function pushAsMember(sql: Sql, businessId: string, request: Push): Promise<Pushed | null> {
  const { author, cursor, writes } = request;
  const books = await openBooksForWrites(sql, businessId, writes);
  const business = await books.business();
  const member = (await books.list('members')).find(({ uid, deleted }) => uid === author.uid && !deleted);
  if (!business || !member) return null;

  const access = {
    businessId,
    role: member.role,
    status: member.status,
    premiumUntil: business.premiumUntil,
  };
  if (request.businessId && request.businessId !== businessId) refuse('other_business');
  admit(access, 'upload', books.now);
  if (cursor?.businessId === businessId && !isSameCommit(cursor.commit, books.stored.head)) {
    await checkHistory(sql, cursor);
  }

  const { results, saved } = await applyWrites(sql, books, writes, author);
  return { results, saved, membership: { ...access, canVoid: member.canVoid, head: saved.after } };
}

/** What a write does for an author with no business: only a `business.save` under a free id can succeed. */
async function found(sql: Sql, write: ParsedWrite, author: Author): Promise<WriteResult> {
  const { id, command } = write;
  if (command?.type !== 'business.save')
    return { id, ok: false, error: write.error ?? problem('no_business') };

  // There is no row to lock yet, and another user may be founding under the same id.
  await sql.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [command.data.id]);
  const books = await openBooksForWrites(sql, command.data.id, [write]);
  if (await books.business()) return { id, ok: false, error: problem('id_taken') };
  const { results } = await applyWrites(sql, books, [write], author);
  return results[0] as WriteResult;
}

/** Under the user's lock, which joining takes too. Null if the author has a business by now. */
async function pushAsFounder(sql: Sql, request: Push): Promise<Pushed | null> {
  const { author, cursor, writes } = request;
  if (await membershipOf(sql, author.uid)) return null;
  // An owner never leaves a business, so this one went with a restore, and the phone can found it again.
  if (cursor?.role === 'owner') await checkHistory(sql, cursor);

  const results: WriteResult[] = [];
  for (const write of writes) {
    const result = await found(sql, write, author);
    results.push(result);
    if (result.ok && write.command) {
      const rest = { ...request, cursor: null, writes: writes.slice(results.length) };
      const pushed = await pushAsMember(sql, write.command.data.id, rest);
      return pushed && { ...pushed, results: [...results, ...pushed.results] };
    }
  }
  // Without a `business.save`, `businessId` names a business that the author was removed from.
  if (request.businessId && !request.hasBusinessSave) refuse('other_business');
  return { results, membership: null };
}

/** Applies a batch in one transaction. `membership` only picks the lock; it is judged again under it. */
export async function push(db: Database, membership: Membership | null, request: Push): Promise<Pushed> {
  const { uid } = request.author;
  const id = membership?.businessId;
  const pushed = id
    ? await db.locking({ table: 'businesses', id }, (sql) => pushAsMember(sql, id, request))
    : await db.locking({ table: 'users', id: uid }, (sql) => pushAsFounder(sql, request));
  return pushed ?? push(db, await membershipOf(db, uid), request);
}
