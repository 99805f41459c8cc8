import { createStore, type StoreApi } from 'zustand/vanilla';

import { planWrite } from '@/core/apply/plan-write';
import type { WriteContext } from '@/core/apply/step';
import { STANDING_COLLECTIONS, type Changes, type StandingCollection } from '@/core/collections';
import { Refusal } from '@/core/errors';
import type { Records } from '@/core/records';
import { WorkingSet } from '@/core/working-set';
import type { Write } from '@/core/writes';

import type { BooksState, Mark, RefusedWrite, SyncState, Table } from './state';
import type { Replica } from './storage/replica';
import type { StoredBooks } from './storage/stored-books';

export type Writer = Pick<WriteContext, 'uid' | 'email'>;

/** Replays the outbox over the replica, and publishes the result. A refused write simply drops out of it. */
export class View {
  readonly store: StoreApi<BooksState>;
  /** The replica that is on show, and everything that lies over its archive. They change together. */
  replica: Replica;
  overlay: WorkingSet;

  constructor(
    private readonly stored: StoredBooks,
    private readonly writer: Writer,
  ) {
    this.replica = stored.replica;
    this.overlay = new WorkingSet(stored.replica);
    const { lockout, syncedAt, progress } = stored.head.data;
    const sync = { busy: false, trouble: null, lockout, syncedAt, progress, arriving: 0, clockAheadMs: 0 };
    this.store = createStore(
      () => ({ ...this.snapshot(STANDING_COLLECTIONS), revision: 0, sync }) as BooksState,
    );
  }

  /** What these writes would change, each seeing the ones before it. Throws the first `Refusal`. */
  async plan(writes: readonly Write[]): Promise<Changes> {
    const trial = new WorkingSet(this.overlay);
    for (const write of writes) await this.replay(trial, write);
    return trial.changes();
  }

  show(changes: Changes): void {
    this.overlay.commit(changes);
    this.publish(STANDING_COLLECTIONS.filter((name) => changes[name]));
  }

  /** Call it in a turn, after anything but a save has changed the replica or the outbox. */
  async rebuild(pulled: Changes = {}): Promise<void> {
    const { replica, outbox } = this.stored;
    const overlay = new WorkingSet(replica);
    overlay.commit(replica.unfiled.changes());
    for (const { write } of outbox.pending()) {
      // A write that another phone's work has overtaken has no effect here. The server will say why.
      await this.replay(overlay, write).catch((error) =>
        error instanceof Refusal ? null : Promise.reject(error),
      );
    }
    const touched = STANDING_COLLECTIONS.filter(
      (name) =>
        replica !== this.replica ||
        pulled[name] ||
        overlay.changed(name).size + this.overlay.changed(name).size,
    );
    this.replica = replica;
    this.overlay = overlay;
    this.publish(touched);
  }

  publish(touched: readonly StandingCollection[] = []): void {
    this.store.setState(({ revision }) => ({ ...this.snapshot(touched), revision: revision + 1 }));
  }

  report(changes: Partial<SyncState>): void {
    this.store.setState(({ sync }) => ({
      sync: { ...sync, ...changes },
      waiting: this.stored.outbox.waiting,
    }));
  }

  private async replay(books: WorkingSet, write: Write): Promise<void> {
    const { id: writeId, at } = write;
    const { deviceId } = this.stored.head.data;
    const { uid, email } = this.writer;
    const context: WriteContext = { uid, email, deviceId, writeId, at, now: at, numbering: 'temporary' };
    books.commit((await planWrite(books, write, context)).changes);
  }

  private snapshot(touched: readonly StandingCollection[]): Partial<BooksState> {
    const { outbox } = this.stored;
    const members = this.table('members').all();
    return {
      ...Object.fromEntries(touched.map((name) => [name, this.table(name)])),
      business: this.table('businesses').all()[0] ?? null,
      me: members.find(({ uid, deleted }) => uid === this.writer.uid && !deleted) ?? null,
      waiting: outbox.waiting,
      refused: outbox.refused as readonly RefusedWrite[],
      markOf: (recordId): Mark | undefined => {
        // A stock movement's id starts with that of the fact that made it.
        const writes = outbox.writesOf(recordId.split(':')[0] ?? '');
        const refused = writes.find(({ refusal }) => refusal) as RefusedWrite | undefined;
        return refused ?? (writes.length > 0 ? 'pending' : undefined);
      },
    };
  }

  private table<C extends StandingCollection>(name: C): Table<Records[C]> {
    let all: readonly Records[C][] | undefined;
    const merge = (): Records[C][] => {
      const [confirmed, changed] = [this.replica.table(name), this.overlay.changed(name)];
      if (changed.size === 0) return confirmed.records.slice();
      const added = [...changed.values()].filter(({ id }) => !confirmed.get(id));
      return confirmed.records.map((record) => changed.get(record.id) ?? record).concat(added);
    };
    return {
      get: (id) => this.overlay.changed(name).get(id) ?? this.replica.table(name).get(id),
      all: () => (all ??= merge()),
    };
  }
}
