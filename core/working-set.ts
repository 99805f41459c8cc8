import type { BookSource, KeyedCollection, ListedCollection } from './book-source';
import { factsIn, type Changes, type Collection } from './collections';
import type { Day } from './dates';
import { NO_MONEY } from './decimal';
import { entryRefOf, openAmount, type EntryRef } from './entries';
import type { Business, Fact, Product, Records } from './records';

interface Account {
  all: Map<string, Fact>;
  open: Map<string, Fact>;
}

/** Changed records laid over a source, so that each write of a batch sees the ones before it. */
export class WorkingSet implements BookSource {
  private readonly records = new Map<Collection, Map<string, Records[Collection]>>();
  private readonly accounts = new Map<string, Account>();
  private changedBusiness: Business | undefined;

  constructor(private readonly source: BookSource) {}

  commit(changes: Changes): void {
    for (const collection of Object.keys(changes) as Collection[]) {
      const changed = this.tableOf(collection);
      for (const record of changes[collection] ?? []) changed.set(record.id, record);
    }
    this.changedBusiness = changes.businesses?.at(-1) ?? this.changedBusiness;
    for (const fact of factsIn(changes)) {
      if (!fact.customerId) continue;
      const account = this.accounts.get(fact.customerId) ?? { all: new Map(), open: new Map() };
      this.accounts.set(fact.customerId, account);
      account.all.set(fact.id, fact);
      if (openAmount(fact) === NO_MONEY) account.open.delete(fact.id);
      else account.open.set(fact.id, fact);
    }
  }

  /** The latest form of each changed record of a collection. */
  changed<C extends Collection>(collection: C): ReadonlyMap<string, Records[C]> {
    return this.tableOf(collection) as Map<string, Records[C]>;
  }

  changes(): Changes {
    const filled = [...this.records].filter(([, changed]) => changed.size > 0);
    return Object.fromEntries(filled.map(([collection, changed]) => [collection, [...changed.values()]]));
  }

  changedFactsOf(customerId: string): Fact[] {
    return [...(this.accounts.get(customerId)?.all.values() ?? [])];
  }

  async business(): Promise<Business | null> {
    return this.changedBusiness ?? this.source.business();
  }

  async list<C extends ListedCollection>(collection: C): Promise<readonly Records[C][]> {
    return this.over(collection, await this.source.list(collection));
  }

  async find<C extends KeyedCollection>(collection: C, id: string): Promise<Records[C] | null> {
    return this.changed(collection).get(id) ?? this.source.find(collection, id);
  }

  async productsIn(categoryId: string): Promise<readonly Product[]> {
    const products = this.over('products', await this.source.productsIn(categoryId));
    return products.filter((product) => product.categoryId === categoryId);
  }

  async facts(ids: readonly string[]): Promise<readonly Fact[]> {
    const changed = ids.flatMap((id) => this.changedFact(id) ?? []);
    const others = ids.filter((id) => !this.changedFact(id));
    return others.length === 0 ? changed : changed.concat(await this.source.facts(others));
  }

  async isTaken(id: string): Promise<boolean> {
    return Boolean(this.changedFact(id)) || this.changed('stockMovements').has(id) || this.source.isTaken(id);
  }

  async openEntries(customerId: string): Promise<readonly EntryRef[]> {
    return this.overEntries(customerId, await this.source.openEntries(customerId), ({ open }) => [
      ...open.values(),
    ]);
  }

  async entriesFrom(customerId: string, date: Day): Promise<readonly EntryRef[]> {
    return this.overEntries(customerId, await this.source.entriesFrom(customerId, date), ({ all }) =>
      [...all.values()].filter((fact) => fact.date >= date && !fact.voided),
    );
  }

  private tableOf(collection: Collection): Map<string, Records[Collection]> {
    let changed = this.records.get(collection);
    if (!changed) this.records.set(collection, (changed = new Map()));
    return changed;
  }

  private changedFact(id: string): Fact | undefined {
    return (
      this.changed('documents').get(id) ??
      this.changed('payments').get(id) ??
      this.changed('adjustments').get(id)
    );
  }

  private over<C extends Collection>(collection: C, stored: readonly Records[C][]): readonly Records[C][] {
    const changed = this.changed(collection);
    return changed.size === 0
      ? stored
      : [...stored.filter(({ id }) => !changed.has(id)), ...changed.values()];
  }

  private overEntries(
    customerId: string,
    stored: readonly EntryRef[],
    pick: (account: Account) => Fact[],
  ): readonly EntryRef[] {
    const account = this.accounts.get(customerId);
    if (!account) return stored;
    return stored.filter(({ id }) => !account.all.has(id)).concat(pick(account).map(entryRefOf));
  }
}
