/** What screens see of the books. */
import type { StandingCollection } from '@/core/collections';
import type { Instant } from '@/core/dates';
import type { Problem } from '@/core/errors';
import type { Business, Member, Records } from '@/core/records';
import type { Write } from '@/core/writes';

/** A new object whenever any of its records changes. Deleted records are in it. */
export interface Table<T> {
  get(id: string): T | undefined;
  /** In no useful order. The same array until the table changes. */
  all(): readonly T[];
}

export type Tables = { [C in StandingCollection]: Table<Records[C]> };

export interface RefusedWrite {
  write: Write;
  refusal: Problem;
}

export type Mark = 'pending' | RefusedWrite;

export interface SyncState {
  busy: boolean;
  /** Why the last attempt failed: `unreachable` when offline. Null after a good one. */
  trouble: Problem | null;
  /** Why the server shuts this member out. It lasts across restarts, until a sync succeeds. */
  lockout: Problem | null;
  syncedAt: Instant | null;
  /** From 0 to 1 while old history is still arriving; lists, ledgers and reports are incomplete until then. */
  progress: number | null;
  /** Records received and not yet shown, for a new phone's first seconds. */
  arriving: number;
  /** How far the phone's clock is ahead of the server's, if by more than two minutes. */
  clockAheadMs: number;
}

/** The server's records, with this phone's unconfirmed writes replayed on top. */
export interface BooksState extends Tables {
  /** Both are null until a new phone's first pull has brought what selling needs. */
  business: Business | null;
  me: Member | null;
  /** The mark of a record that has unconfirmed writes. */
  markOf: (recordId: string) => Mark | undefined;
  /** How many writes the server has yet to take. */
  waiting: number;
  refused: readonly RefusedWrite[];
  /** Rises whenever an answer of `History` may have changed. */
  revision: number;
  sync: SyncState;
}
