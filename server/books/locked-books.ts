import { randomInt } from 'node:crypto';

import { countChanges, type Changes, type Collection } from '@/core/collections';
import { instantAt, type Instant } from '@/core/dates';
import type { Member } from '@/core/records';
import { WorkingSet } from '@/core/working-set';

import type { Database, Sql } from '../db/database';
import { updateInvitations } from '../staff/invitations';
import type { Commit } from './commit';
import { saveStatement, shapeFor } from './save-sql';
import { StoredBooks, type Questions, type Receipt } from './stored-books';

const FULL_BYTES = 12 * 1024 * 1024;
const RECORD_BYTES = 400;
const NONCE_LIMIT = 2 ** 48 - 1;

/** The phone that a push comes from. */
export interface Writer {
  uid: string;
  deviceId: string;
}

export interface Saved {
  before: Commit;
  after: Commit;
  changes: Changes;
  /** Each list of `changes`, as JSON. */
  json: Partial<Record<Collection, string>>;
  receipts: readonly Receipt[];
}

/** The only way that records change. Its transaction must hold the business's lock before it is opened. */
export class LockedBooks extends WorkingSet {
  private recordsChanged = 0;
  private unsaved = new WorkingSet(this);
  private head: Commit;
  private savedMembers: readonly Member[] = [];

  private constructor(
    private readonly sql: Sql,
    readonly businessId: string,
    readonly stored: StoredBooks,
    /** Read from the clock under the lock. */
    readonly now: Instant,
  ) {
    super(stored);
    this.head = stored.head;
  }

  static async open(sql: Sql, businessId: string, questions: Questions = {}): Promise<LockedBooks> {
    const now = instantAt(Date.now());
    const books = new LockedBooks(
      sql,
      businessId,
      await StoredBooks.open(sql, businessId, now, questions),
      now,
    );
    books.savedMembers = await books.list('members');
    return books;
  }

  /** A few small writes can touch very long documents. Once full, save these books and open them afresh. */
  get isFull(): boolean {
    return this.stored.bytes + this.recordsChanged * RECORD_BYTES > FULL_BYTES;
  }

  override commit(changes: Changes): void {
    super.commit(changes);
    this.unsaved.commit(changes);
    this.recordsChanged += countChanges(changes);
  }

  /**
   * Stores the changes committed since the previous call, which must have finished. Changes committed while
   * this call is in progress belong to the next one. `receipts` get lower versions than the records, so a
   * reader never receives the effect of its own write without the receipt for it.
   */
  async save(writer?: Writer, receipts: readonly Receipt[] = []): Promise<Saved> {
    const changes = this.unsaved.changes();
    this.unsaved = new WorkingSet(this);
    const changed = Object.keys(changes) as Collection[];
    const json = Object.fromEntries(
      changed.map((collection) => [collection, JSON.stringify(changes[collection])]),
    );
    const before = this.head;
    if (changed.length + receipts.length === 0) return { before, after: before, changes, json, receipts };

    const shape = shapeFor(changed);
    const lists = [JSON.stringify(receipts), before.version];
    let version = before.version + receipts.length;
    for (const collection of shape) {
      lists.push(json[collection] ?? '[]', version);
      version += changes[collection]?.length ?? 0;
    }
    const nonce = randomInt(NONCE_LIMIT);
    const values = [this.businessId, version, nonce, writer?.uid, writer?.deviceId, ...lists];
    await this.sql.query(saveStatement(shape), values);

    if (changes.members) {
      await updateInvitations(this.sql, this.savedMembers, changes.members);
      // `updateInvitations` uses the first match by id, so the newest versions go first.
      this.savedMembers = [...changes.members, ...this.savedMembers];
    }
    this.head = { version, nonce };
    return { before, after: this.head, changes, json, receipts };
  }
}

/** A change of the server's own, such as Premium: whatever `change` commits to the books reaches every phone. */
export function changeBooks<T>(
  db: Database,
  businessId: string,
  change: (books: LockedBooks) => Promise<T>,
): Promise<T> {
  return db.locking({ table: 'businesses', id: businessId }, async (sql) => {
    const books = await LockedBooks.open(sql, businessId);
    const result = await change(books);
    await books.save();
    return result;
  });
}
