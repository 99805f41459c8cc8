/** The confirmed history, left in storage and shelved by the questions that screens ask of it. */
import { FACT_COLLECTIONS, collectionOf, factsIn, isDocument, type Changes } from '@/core/collections';
import type { Day } from '@/core/dates';
import { NO_MONEY, cents } from '@/core/decimal';
import { entryOf, type DocumentEntry, type Entry } from '@/core/entries';
import type { Activity, Fact, Records, StockMovement } from '@/core/records';

import type { ScopedStorage } from './scoped-storage';
import { Shelves, lineOf, recordsIn, type ShelfEnd } from './shelves';

/** What is shelved by day. `voided` holds facts by the day of their void. */
export interface Daily extends Pick<Records, 'documents' | 'payments' | 'adjustments' | 'activity'> {
  list: DocumentEntry;
  voided: Fact;
}

/** The two lanes of a pull. A ledger has a shelf for each: `live` ends with its newest entries, `older` starts so. */
export type Lane = 'live' | 'older';

export interface OpenQuery {
  customerId: string;
  /** The open amounts of a ledger add up to its balance, so reading stops once this many cents are found. */
  total: bigint;
  /** Entries that have a newer form outside the archive. */
  superseded: ReadonlySet<string>;
}

const DAYS_PER_SEARCH = 16;
const REMEMBERED_DATES = 20_000;

/** Returns the `YYYY-MM` prefix of `day`. */
function getMonth(day: Day): string {
  return day.slice(0, 7);
}

export class Archive {
  private readonly shelves: Shelves;
  /** Where facts seen in ledgers are shelved. A fact that is not here is searched for. */
  private readonly dates = new Map<string, Day>();
  private knownDays: readonly Day[] | undefined;

  constructor(private readonly storage: ScopedStorage) {
    this.shelves = new Shelves(storage);
  }

  /** Filing the same records again is harmless, so an interrupted filing is simply repeated. */
  async file(changes: Changes, lane: Lane): Promise<void> {
    const lines = new Map<string, string>();
    const known = await this.days();
    const days = new Set<Day>();
    const add = (shelf: string, line: string): unknown => lines.set(shelf, (lines.get(shelf) ?? '') + line);
    const addDaily = (kind: keyof Daily, day: Day, line: string): void => {
      days.add(day);
      add(`${kind}/${day}`, line);
    };

    for (const fact of factsIn(changes)) {
      const [whole, entry] = [lineOf(fact), lineOf(entryOf(fact))];
      addDaily(collectionOf(fact), fact.date, whole);
      if (fact.voided) addDaily('voided', fact.voided.date, whole);
      if (isDocument(fact)) addDaily('list', fact.date, entry);
      if (fact.customerId) add(`${lane}/${fact.customerId}`, entry);
    }
    for (const movement of changes.stockMovements ?? []) {
      days.add(movement.date);
      add(`stock/${movement.productId}/${getMonth(movement.date)}`, lineOf(movement));
    }
    for (const activity of changes.activity ?? []) addDaily('activity', activity.date, lineOf(activity));

    if ([...days].some((day) => known.lastIndexOf(day) < 0)) {
      const all = [...new Set([...known, ...days])].sort();
      await this.storage.write('days', JSON.stringify(all));
      this.knownDays = all;
    }
    await this.indexActivityDays(changes.activity ?? []);
    await this.shelves.append(lines);
  }

  /** Every day with something shelved, oldest first. */
  async days(): Promise<readonly Day[]> {
    if (this.knownDays) return this.knownDays;
    const stored: Day[] = JSON.parse((await this.storage.read('days')) ?? '[]');
    return (this.knownDays ??= stored);
  }

  /** The days on which the member `uid` has activity entries, oldest first. */
  async getActivityDays(uid: string): Promise<Day[]> {
    return JSON.parse((await this.storage.read(`activity-days/${uid}`)) ?? '[]');
  }

  async daily<K extends keyof Daily>(kind: K, days: readonly Day[]): Promise<Daily[K][]> {
    return recordsIn(await this.shelves.read(days.map((day) => `${kind}/${day}`)));
  }

  /** Reads whole months, newest first, until more than `limit` movements are found. The result is unsorted. */
  async readRecentMovements(productId: string, limit: number): Promise<StockMovement[]> {
    const months = new Set((await this.days()).map(getMonth).reverse());
    let movements: StockMovement[] = [];
    for (const month of months) {
      movements = movements.concat(recordsIn(await this.shelves.read([`stock/${productId}/${month}`])));
      if (movements.length > limit) break;
    }
    return movements;
  }

  async ledger(customerId: string): Promise<Entry[]> {
    return this.remember(
      recordsIn<Entry>(await this.shelves.read([`older/${customerId}`, `live/${customerId}`])),
    );
  }

  /** Each customer's open entries, read from the newest end of the ledger so that settled history stays unread. */
  async openEntries(queries: readonly OpenQuery[]): Promise<Entry[][]> {
    const keysOf = ({ customerId, total }: OpenQuery): string[] =>
      total > 0n ? [`live/${customerId}`, `older/${customerId}`] : [];
    const ends = await this.shelves.readEnds(queries.flatMap(keysOf));
    return Promise.all(queries.map((query) => this.findOpen(query, keysOf(query), ends)));
  }

  dateOf(id: string): Day | undefined {
    return this.dates.get(id);
  }

  remember<T extends Pick<Entry, 'id' | 'date'>>(entries: T[]): T[] {
    if (this.dates.size > REMEMBERED_DATES + entries.length * 2) this.dates.clear();
    for (const { id, date } of entries) this.dates.set(id, date);
    return entries;
  }

  async factsOn(days: readonly Day[], ids: ReadonlySet<string>): Promise<Fact[]> {
    const keys = days.flatMap((day) => FACT_COLLECTIONS.map((collection) => `${collection}/${day}`));
    return this.remember(recordsIn<Fact>(await this.shelves.read(keys), (id) => ids.has(id)));
  }

  async facts(ids: readonly string[]): Promise<Fact[]> {
    const missing = new Set(ids);
    const found: Fact[] = [];
    const search = async (days: Day[]): Promise<void> => {
      while (missing.size > 0 && days.length > 0) {
        for (const fact of await this.factsOn(days.splice(-DAYS_PER_SEARCH), missing)) {
          found.push(fact);
          missing.delete(fact.id);
        }
      }
    };
    await search([...new Set(ids.flatMap((id) => this.dates.get(id) ?? []))]);
    if (missing.size > 0) await search([...(await this.days())]);
    return found;
  }

  private async indexActivityDays(entries: readonly Activity[]): Promise<void> {
    for (const uid of new Set(entries.map((entry) => entry.uid))) {
      const indexedDays = await this.getActivityDays(uid);
      const entryDays = entries.filter((entry) => entry.uid === uid).map(({ date }) => date);
      const days = new Set([...indexedDays, ...entryDays]);
      if (days.size > indexedDays.length) {
        await this.storage.write(`activity-days/${uid}`, JSON.stringify([...days].sort()));
      }
    }
  }

  private async findOpen(query: OpenQuery, keys: string[], ends: Map<string, ShelfEnd>): Promise<Entry[]> {
    const seen = new Set(query.superseded);
    const open: Entry[] = [];
    let left = query.total;
    const take = (lines: string): void => {
      for (const entry of left > 0n ? recordsIn<Entry>(lines, (id) => !seen.has(id)) : []) {
        seen.add(entry.id);
        if (entry.open === NO_MONEY) continue;
        open.push(entry);
        left -= cents(entry.open);
      }
    };

    for (const key of keys) {
      const { sealed = 0, lines = '' } = ends.get(key) ?? {};
      const endsWithNewest = key.startsWith('live/');
      if (endsWithNewest) take(lines);
      for (let done = 0, count = 1; done < sealed && left > 0n; done += count, count *= 2) {
        count = Math.min(count, sealed - done);
        take(await this.shelves.readParts(key, endsWithNewest ? sealed - done - count : done, count));
      }
      if (!endsWithNewest) take(lines);
    }
    return this.remember(open);
  }
}
