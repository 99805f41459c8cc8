/**
 * The server's records as this phone last saw them.
 *
 * A pull is stored first as one journal entry, which counts from the moment that the head names it. Filing
 * later spreads the journal over pages and shelves; until then its history is held in memory as `unfiled`.
 */
import type { BookSource, KeyedCollection, ListedCollection } from '@/core/book-source';
import {
  HISTORY_COLLECTIONS,
  STANDING_COLLECTIONS,
  pickChanges,
  type Changes,
  type StandingCollection,
} from '@/core/collections';
import type { Day } from '@/core/dates';
import { NO_MONEY, absolute, cents, sumCents } from '@/core/decimal';
import { openAmount, type Entry } from '@/core/entries';
import type { Business, Fact, Product, Records } from '@/core/records';
import { WorkingSet } from '@/core/working-set';

import { Archive } from './archive';
import type { ReplicaPosition } from './head';
import type { Confirmation } from './outbox';
import { PagedTable } from './paged-table';
import type { ScopedStorage } from './scoped-storage';

export interface JournalEntry {
  changes: Changes;
  /** The outbox's writes that these changes confirm. */
  confirms: Confirmation[];
}

/** Small enough that start-up hardly notices the journal, large enough to file twenty sales at a time. */
const FILING_LENGTH = 48_000;

function numbered(name: string, from: number, to: number): string[] {
  return Array.from({ length: to - from }, (_, index) => `${name}/${from + index}`);
}

/** As a `BookSource` it leaves out `unfiled`, which the view lays on top. */
export class Replica implements BookSource {
  readonly archive: Archive;
  unfiled: WorkingSet = new WorkingSet(this);
  private readonly storage: ScopedStorage;
  private readonly tables = new Map<StandingCollection, PagedTable<Records[StandingCollection]>>();
  private journalLength = 0;

  private constructor(
    scope: ScopedStorage,
    private position: ReplicaPosition,
  ) {
    this.storage = scope.within(`${position.generation}/`);
    this.archive = new Archive(this.storage);
  }

  /** Reads the standing collections and the journal, and no history. */
  static async open(
    scope: ScopedStorage,
    position: ReplicaPosition,
  ): Promise<{ replica: Replica; confirms: Confirmation[] }> {
    const replica = new Replica(scope, position);
    const { storage, tables } = replica;
    const [journal] = await Promise.all([
      storage.readWhole(numbered('journal', position.journal.from, position.journal.to)),
      ...STANDING_COLLECTIONS.map(async (name) => {
        tables.set(
          name,
          new PagedTable(await storage.readMany(numbered(name, 0, position.pages[name] ?? 0))),
        );
      }),
    ]);
    const confirms = journal.flatMap((text) => {
      const entry: JournalEntry = JSON.parse(text ?? '');
      replica.absorb(entry.changes, text?.length ?? 0);
      return entry.confirms;
    });
    return { replica, confirms };
  }

  get needsFiling(): boolean {
    return this.journalLength > FILING_LENGTH;
  }

  /** Whether a key of the scope that it was opened in is still in use. */
  uses(key: string): boolean {
    const [generation, name, index = ''] = key.split('/');
    const isFiled = name === 'journal' && parseInt(index, 10) < this.position.journal.from;
    return Number(generation) === this.position.generation && !isFiled;
  }

  /** `commit` must write the given position to the head. Nothing shows before it has. */
  async append(entry: JournalEntry, commit: (position: ReplicaPosition) => Promise<void>): Promise<void> {
    const { from, to } = this.position.journal;
    const length = await this.storage.writeWhole(`journal/${to}`, entry);
    await this.moveTo({ journal: { from, to: to + 1 } }, commit);
    this.absorb(entry.changes, length);
  }

  async fileJournal(commit: (position: ReplicaPosition) => Promise<void>): Promise<void> {
    const { from, to } = this.position.journal;
    const tables = [...this.tables];
    await this.archive.file(this.unfiled.changes(), 'live');
    await this.storage.writeMany(
      tables.flatMap(([name, table]) =>
        table.unstoredPages().map(([page, text]) => [`${name}/${page}`, text] as const),
      ),
    );
    const pages = Object.fromEntries(tables.map(([name, table]) => [name, table.pageCount]));
    await this.moveTo({ pages, journal: { from: to, to } }, commit);

    for (const [, table] of tables) table.markStored();
    this.unfiled = new WorkingSet(this);
    this.journalLength = 0;
    await this.storage.remove(numbered('journal', from, to));
  }

  table<C extends StandingCollection>(collection: C): PagedTable<Records[C]> {
    return this.tables.get(collection) as PagedTable<Records[C]>;
  }

  openEntriesOf(customerIds: readonly string[]): Promise<Entry[][]> {
    const queries = customerIds.map((customerId) => {
      const unfiled = this.unfiled.changedFactsOf(customerId);
      const balance = cents(this.table('customers').get(customerId)?.balance ?? NO_MONEY);
      const total = absolute(balance) - sumCents(unfiled, openAmount);
      return { customerId, total, superseded: new Set(unfiled.map(({ id }) => id)) };
    });
    return this.archive.openEntries(queries);
  }

  async business(): Promise<Business | null> {
    return this.table('businesses').records[0] ?? null;
  }

  async list<C extends ListedCollection>(collection: C): Promise<readonly Records[C][]> {
    return this.table(collection).records;
  }

  async find<C extends KeyedCollection>(collection: C, id: string): Promise<Records[C] | null> {
    return this.table(collection).get(id) ?? null;
  }

  async productsIn(categoryId: string): Promise<Product[]> {
    return this.table('products').records.filter((product) => product.categoryId === categoryId);
  }

  facts(ids: readonly string[]): Promise<Fact[]> {
    return this.archive.facts(ids);
  }

  /** Ids are random, so a sale does not search the archive for its own. The server has the last word. */
  async isTaken(id: string): Promise<boolean> {
    const date = this.archive.dateOf(id);
    return date !== undefined && (await this.archive.factsOn([date], new Set([id]))).length > 0;
  }

  async openEntries(customerId: string): Promise<Entry[]> {
    return (await this.openEntriesOf([customerId])).flat();
  }

  async entriesFrom(customerId: string, date: Day): Promise<Entry[]> {
    return (await this.archive.ledger(customerId)).filter((entry) => entry.date >= date && !entry.voided);
  }

  private absorb(changes: Changes, storedLength: number): void {
    for (const [name, table] of this.tables) table.put(changes[name] ?? []);
    this.unfiled.commit(pickChanges(changes, HISTORY_COLLECTIONS));
    this.journalLength += storedLength;
  }

  private async moveTo(
    change: Partial<ReplicaPosition>,
    commit: (position: ReplicaPosition) => Promise<void>,
  ): Promise<void> {
    const position = { ...this.position, ...change };
    await commit(position);
    this.position = position;
  }
}
