/** One business on the sync stand-in: its records, and the log of changes that a cursor points into. */
import { planWrite } from '@/core/apply/plan-write';
import type { WriteContext } from '@/core/apply/step';
import type { BookSource } from '@/core/book-source';
import { HISTORY_COLLECTIONS, addChanges, type Changes, type Collection } from '@/core/collections';
import type { Instant } from '@/core/dates';
import { Refusal } from '@/core/errors';
import type { PullPage, WriteResult } from '@/core/protocol';
import type { Member, Records } from '@/core/records';
import { visibleChanges } from '@/core/rights';
import { WorkingSet } from '@/core/working-set';
import { parseCommand } from '@/core/writes';

export const EMPTY_BOOKS: BookSource = {
  business: async () => null,
  list: async () => [],
  find: async () => null,
  productsIn: async () => [],
  facts: async () => [],
  isTaken: async () => false,
  openEntries: async () => [],
  entriesFrom: async () => [],
};

type Logged = { stamp: number } & (
  { collection: Collection; record: Records[Collection] } | { receipt: WriteResult; phone: string }
);

/** Positions in the log: how far the live lane is, where history splits, and how much older history is left. */
interface Cursor {
  live: number;
  split: number;
  older: number;
  role: string;
  length: number;
  stamp: number;
}

/** Never repeats, so a log that was cut back and has grown again cannot pass for the one before. */
let lastStamp = 0;

export class MemoryShop {
  books = new WorkingSet(EMPTY_BOOKS);
  readonly receipts = new Map<string, WriteResult>();
  private log: Logged[] = [];

  /** Changes records outside any write, as joining or the operator's command does. */
  change(changes: Changes): void {
    for (const collection of Object.keys(changes) as Collection[]) {
      for (const record of changes[collection] ?? []) this.enter({ collection, record, stamp: ++lastStamp });
    }
  }

  async apply(write: { type?: unknown; data?: unknown }, context: WriteContext): Promise<WriteResult> {
    const id = context.writeId;
    const earlier = this.receipts.get(id);
    if (earlier) return earlier;
    try {
      const { changes, document } = await planWrite(this.books, parseCommand(write), context);
      const receipt: WriteResult = {
        id,
        ok: true,
        tempNumber: document?.tempNumber,
        number: document?.number,
      };
      this.change(changes);
      this.enter({ receipt, phone: context.uid + context.deviceId, stamp: ++lastStamp });
      return receipt;
    } catch (error) {
      if (error instanceof Refusal) return { id, ok: false, error: error.problem };
      throw error;
    }
  }

  /** Answers with a function that puts the shop back as it is now. */
  dump(): () => void {
    const log = [...this.log];
    return () => {
      this.books = new WorkingSet(EMPTY_BOOKS);
      this.receipts.clear();
      this.log = [];
      for (const entry of log) this.enter(entry);
    };
  }

  hasLost(since: string): boolean {
    const { length, stamp }: Cursor = JSON.parse(since);
    return this.log[length - 1]?.stamp !== stamp;
  }

  page(
    since: string | null | undefined,
    member: Member,
    deviceId: string,
    size: number,
    now: Instant,
  ): PullPage {
    const { length } = this.log;
    const given: Cursor | null = since ? JSON.parse(since) : null;
    const reset = Boolean(since && (this.hasLost(since) || given?.role !== member.role));
    const { split, ...place } = given && !reset ? given : { live: 0, split: length, older: length };
    const changes: Changes = {};
    const included: string[] = [];
    let room = size;

    const send = (entry: Logged | undefined, isWanted: (isHistory: boolean) => boolean): void => {
      if (!entry || !('record' in entry)) return;
      const { collection, record } = entry;
      const isHistory = HISTORY_COLLECTIONS.some((name) => name === collection);
      if (this.books.changed(collection).get(record.id) !== record || !isWanted(isHistory)) return;
      addChanges(changes, { [collection]: [record] });
      room -= 1;
    };

    for (; place.live < length && room > 0; place.live += 1) {
      const entry = this.log[place.live];
      if (entry && 'receipt' in entry && entry.phone === member.uid + deviceId)
        included.push(entry.receipt.id);
      send(entry, (isHistory) => !isHistory || place.live >= split);
    }
    const current = place.live === length;
    const older = current && place.older > 0 && HISTORY_COLLECTIONS.every((name) => !changes[name]);
    while (older && place.older > 0 && room > 0) send(this.log[--place.older], (isHistory) => isHistory);

    const cursor: Cursor = { ...place, split, role: member.role, length, stamp: this.log.at(-1)?.stamp ?? 0 };
    return {
      changes: visibleChanges(changes, member),
      cursor: JSON.stringify(cursor),
      more: !current || place.older > 0,
      progress: place.older > 0 ? 1 - place.older / split : undefined,
      ...{ reset, current, older, included, now },
    };
  }

  private enter(entry: Logged): void {
    this.log.push(entry);
    if ('receipt' in entry) this.receipts.set(entry.receipt.id, entry.receipt);
    else this.books.commit({ [entry.collection]: [entry.record] });
  }
}
