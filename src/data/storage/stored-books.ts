/** Everything that one user has of one business on this phone, and the order in which it may be written. */
import { countChanges, type Changes } from '@/core/collections';
import { daysBetween, type Day } from '@/core/dates';
import type { Write } from '@/core/writes';
import type { KeyValueStorage } from '@/src/services/storage';

import { Head, type HeadData } from './head';
import { Outbox, type Confirmation, type Slot } from './outbox';
import { Replica } from './replica';
import { hasSaleCosts, omitSaleCosts } from './sale-costs';
import { ScopedStorage } from './scoped-storage';
import { Shelves, lineOf, recordsIn } from './shelves';
import { takingTurns, type InTurn } from './turns';

export interface BooksOwner {
  uid: string;
  businessId: string;
}

export interface Pulled {
  changes: Changes;
  included: string[];
  older: Changes;
  /** The pull started from nothing, so it replaces the replica. */
  fresh: boolean;
}

export interface MaintenanceOptions {
  /** The server's date, since a phone's clock may be wrong. */
  today: Day;
  /** False when the member's role may not see costs. */
  mayStoreCosts: boolean;
  rebuildView: () => Promise<void>;
}

/** Confirmed writes are kept this long, to be sent again if the server is restored from an older dump. */
export const KEPT_DAYS = 30;
const DAYS_BETWEEN_SWEEPS = 14;

function getKeptPrefix(generation: number): string {
  return generation === 0 ? 'kept/' : `kept/${generation}/`;
}

export function scopeOf(storage: KeyValueStorage, { uid, businessId }: BooksOwner): ScopedStorage {
  return new ScopedStorage(storage, `books/${uid}/${businessId}/`);
}

/** Only the sync loop calls `commit` and `runMaintenance`, one at a time. */
export class StoredBooks {
  /** Whatever changes the outbox, or plans against it, takes a turn. No turn waits for the network. */
  readonly inTurn: InTurn = takingTurns();

  private constructor(
    readonly scope: ScopedStorage,
    readonly head: Head,
    readonly outbox: Outbox,
    public replica: Replica,
  ) {}

  static async open(
    scope: ScopedStorage,
    newId: () => string,
  ): Promise<{ stored: StoredBooks; lastSave?: Slot }> {
    const head = await Head.open(scope, newId);
    const { replica, confirms } = await Replica.open(scope.within('replica/'), head.data.replica);
    const { outbox, slots } = await Outbox.open(scope.within('outbox/'), head.data.outbox, confirms);
    replica.archive.remember(slots.flatMap(({ named }) => named ?? []));
    return { stored: new StoredBooks(scope, head, outbox, replica), lastSave: slots.at(-1) };
  }

  /**
   * Takes in pulled records, the writes that they confirm and the cursor after them, all at once. `show`
   * runs in the same turn, so no save is planned against half of that.
   */
  async commit(pulled: Pulled, after: Partial<HeadData>, show: () => Promise<void>): Promise<void> {
    const replica = pulled.fresh ? await this.emptyReplica() : this.replica;
    const included = pulled.included.flatMap((id) => this.outbox.queue.get(id) ?? []);
    // A new generation has a new journal, which must also remember what the old one confirmed.
    const confirmed = pulled.fresh ? [...this.outbox.confirmed, ...included] : included;
    const confirms = confirmed.map(({ slot, write }): Confirmation => [slot, write.id]);
    // The older lane holds only records that have not changed since the first page, so it can go first.
    if (countChanges(pulled.older) > 0) await replica.archive.file(pulled.older, 'older');
    if (countChanges(pulled.changes) + included.length === 0) return this.head.write(after);

    await this.inTurn(async () => {
      await replica.append({ changes: pulled.changes, confirms }, (position) =>
        this.head.write({ ...after, replica: position, ...(pulled.fresh && { sweptOn: null }) }),
      );
      this.replica = replica;
      this.outbox.confirm(included);
      await show();
    });
  }

  /** Removes unused keys when that is due, and compacts the journal when it is over its size limit. */
  async runMaintenance(options: MaintenanceOptions): Promise<void> {
    const { today, mayStoreCosts } = options;
    const { sweptOn } = this.head.data;
    if (!sweptOn || daysBetween(sweptOn, today) > DAYS_BETWEEN_SWEEPS) {
      await this.removeUnusedKeys();
      // `sweptOn` is null after a full pull, which every role change causes.
      if (!sweptOn && !mayStoreCosts) await this.removeKeptSaleCosts(options);
      await this.head.write({ sweptOn: today });
    }
    if (this.replica.needsFiling) await this.compactJournal(options);
  }

  /** The writes confirmed in the last `KEPT_DAYS` days, in the order that the server accepted them. */
  async readKeptWrites(): Promise<Write[]> {
    const compacted = recordsIn<Write>(await this.openKeptWrites().read(this.head.data.keptDays));
    return [...compacted, ...this.outbox.confirmed.map(({ write }) => write)];
  }

  private openKeptWrites(generation = this.head.data.keptGeneration): Shelves {
    return new Shelves(this.scope.within(getKeptPrefix(generation)));
  }

  /** Copies the kept writes into the next generation, without the `unitCost` of any sale line. */
  private async removeKeptSaleCosts(options: MaintenanceOptions): Promise<void> {
    if (!(await this.readKeptWrites()).some(hasSaleCosts)) return;
    await this.compactJournal(options);

    const keptGeneration = this.head.data.keptGeneration + 1;
    for (const day of this.head.data.keptDays) {
      const writes = recordsIn<Write>(await this.openKeptWrites().read([day]));
      const lines = writes.map(omitSaleCosts).map(lineOf).join('');
      await this.openKeptWrites(keptGeneration).append(new Map([[day, lines]]));
    }
    await this.head.write({ keptGeneration });
    await this.removeUnusedKeys();
  }

  /** Also moves confirmed writes from the outbox to the kept writes. */
  private async compactJournal({ today, rebuildView }: MaintenanceOptions): Promise<void> {
    const expired = this.head.data.keptDays.filter((day) => daysBetween(day, today) > KEPT_DAYS);
    const keptDays = [...new Set([...this.head.data.keptDays, today])].filter(
      (day) => !expired.includes(day),
    );
    if (keptDays.join() !== this.head.data.keptDays.join()) await this.head.write({ keptDays });
    await this.openKeptWrites().remove(expired);
    const lines = this.outbox.confirmed.map(({ write }) => lineOf(write)).join('');
    if (lines) await this.openKeptWrites().append(new Map([[today, lines]]));

    let finished: string[] = [];
    await this.replica.fileJournal(async (replica) => {
      finished = await this.inTurn(() =>
        this.outbox.release((outbox) => this.head.write({ replica, outbox })),
      );
    });
    await this.inTurn(rebuildView);
    await this.outbox.clear(finished);
  }

  private async emptyReplica(): Promise<Replica> {
    await this.removeUnusedKeys();
    const position = {
      generation: this.head.data.replica.generation + 1,
      journal: { from: 0, to: 0 },
      pages: {},
    };
    return (await Replica.open(this.scope.within('replica/'), position)).replica;
  }

  /** Removes replaced generations, and whatever an interruption left behind. */
  private removeUnusedKeys(): Promise<void> {
    const { keptDays, keptGeneration } = this.head.data;
    return this.scope.removeWhere((key) => {
      const rest = key.slice(key.indexOf('/') + 1);
      if (key.startsWith('replica/')) return !this.replica.uses(rest);
      if (key.startsWith('outbox/')) return !this.outbox.uses(rest);
      return (
        key.startsWith('kept/') &&
        !keptDays.some((day) => key.startsWith(getKeptPrefix(keptGeneration) + day))
      );
    });
  }
}
