import {
  HISTORY_COLLECTIONS,
  STANDING_COLLECTIONS,
  addChanges,
  countChanges,
  pickChanges,
  type Changes,
} from '@/core/collections';
import type { PullPage } from '@/core/protocol';

import type { Pulled } from '../storage/stored-books';

/** Filing touches every customer's ledger, so history is gathered into large lots. */
const LOT_SIZE = 4_000;

/** Pages that have arrived and are not yet stored. They outlast a dropped connection, not a restart. */
export class Intake implements Pulled {
  readonly changes: Changes = {};
  readonly older: Changes = {};
  readonly fresh: boolean;
  included: string[] = [];

  constructor(public cursor: string | null) {
    this.fresh = cursor === null;
  }

  get size(): number {
    return countChanges(this.changes) + countChanges(this.older) + this.included.length;
  }

  add(page: PullPage): void {
    addChanges(this.changes, page.older ? pickChanges(page.changes, STANDING_COLLECTIONS) : page.changes);
    if (page.older) addChanges(this.older, pickChanges(page.changes, HISTORY_COLLECTIONS));
    this.included = this.included.concat(page.included ?? []);
    this.cursor = page.cursor;
  }

  /**
   * Before the live lane has caught up, the pages may hold half of a write's effects. That does no harm
   * unless the write is this phone's own, and so is also being replayed on top.
   */
  isReady(page: PullPage, ownWritesInDoubt: boolean): boolean {
    if (!page.current) return this.size >= LOT_SIZE && !this.fresh && !ownWritesInDoubt;
    return !page.more || this.size >= LOT_SIZE || this.size > countChanges(this.older);
  }
}
