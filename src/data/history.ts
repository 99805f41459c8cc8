import { saleAsRungUp } from '@/core/apply/sales';
import { FACT_COLLECTIONS } from '@/core/collections';
import { ALL_DAYS, compareText, isWithin, type Day, type DayRange } from '@/core/dates';
import { NO_MONEY, money, sumCents, type Decimal } from '@/core/decimal';
import { compareEntries, entryOf, openAmount, type DocumentEntry, type Entry } from '@/core/entries';
import type { Activity, Document, Fact, Sale, StockMovement } from '@/core/records';
import type { WorkingSet } from '@/core/working-set';

import type { Daily } from './storage/archive';
import type { View } from './view';

export interface Listing<T> {
  /** Newest first. */
  items: T[];
  /** Whether a higher limit would bring more. */
  more: boolean;
}

export interface ListQuery<T> {
  limit: number;
  range?: DayRange;
  where?: (item: T) => boolean;
  /** Aborting stops the scan. The listing is then incomplete and must be discarded. */
  signal?: AbortSignal;
}

export interface ActivityQuery {
  /** Null for every member. */
  uid: string | null;
  range: DayRange;
  limit: number;
}

export interface DaySales {
  /** In the business currency, without voided documents. */
  sold: Decimal;
  returned: Decimal;
  count: number;
}

/** About this many records are parsed between two waits for storage, which keeps the screen responding. */
const RECORDS_PER_BATCH = 400;
const MAX_DAYS_PER_BATCH = 32;
const CUSTOMERS_PER_STEP = 100;

function overlaid<T extends { id: string }>(stored: T[], changed: readonly T[]): T[] {
  const ids = new Set(changed.map(({ id }) => id));
  return ids.size === 0 ? stored : stored.filter(({ id }) => !ids.has(id)).concat(changed);
}

function changedByDay(overlay: WorkingSet, kind: keyof Daily): Map<Day, Daily[keyof Daily][]> {
  const byDay = new Map<Day, Daily[keyof Daily][]>();
  const collections = kind === 'voided' ? FACT_COLLECTIONS : [kind === 'list' ? 'documents' : kind];
  for (const collection of collections as Exclude<keyof Daily, 'list' | 'voided'>[]) {
    for (const record of overlay.changed(collection).values()) {
      const day = kind === 'voided' ? (record as Fact).voided?.date : record.date;
      if (day && !byDay.get(day)?.push(record)) byDay.set(day, [record]);
    }
  }
  return byDay;
}

function newestFirst<T extends Daily[keyof Daily] | StockMovement>(items: T[]): T[] {
  const timeOf = (item: T): string => ('at' in item ? item.at : item.createdAt);
  return items.sort(
    (a, b) => compareText(b.date, a.date) || compareText(timeOf(b), timeOf(a)) || compareText(b.id, a.id),
  );
}

/** Reads past trade from storage, pending writes included. Each answer costs what it returns, not what exists. */
export class History {
  constructor(private readonly view: View) {}

  /** A document, payment or adjustment. Pass its date where it is known: without it the archive is searched. */
  async fact(id: string, date?: Day): Promise<Fact | null> {
    const { overlay, replica } = this.view;
    if (date) replica.archive.remember([{ id, date }]);
    return this.refusedSales().find((sale) => sale.id === id) ?? (await overlay.facts([id]))[0] ?? null;
  }

  /**
   * Calls `visit` with every record of `kind` in `range`, in batches of whole days from the newest day back,
   * until it returns `false`. Voided records are included; the kind `voided` yields them by the day of the void.
   * A batch is sized from the previous one, so `maxDaysPerBatch` bounds it where days get much busier.
   */
  async scan<K extends keyof Daily>(
    kind: K,
    range: DayRange,
    visit: (records: Daily[K][]) => boolean | void,
    maxDaysPerBatch = MAX_DAYS_PER_BATCH,
  ): Promise<void> {
    // Captured before storage is read, so that no record archived during the scan is missed.
    const { overlay, replica } = this.view;
    const changed = changedByDay(overlay, kind);
    const archivedDays = await replica.archive.days();
    const overlayOnlyDays = [...changed.keys()].filter((day) => archivedDays.lastIndexOf(day) < 0);
    const allDays = overlayOnlyDays.length === 0 ? archivedDays : archivedDays.concat(overlayOnlyDays).sort();
    const days = range === ALL_DAYS ? allDays.slice() : allDays.filter((day) => isWithin(day, range));

    for (let dayCount = 1; days.length > 0;) {
      const batchDays = days.splice(-dayCount);
      const batchChanges = batchDays.flatMap((day) => changed.get(day) ?? []);
      const overlayRecords = (
        kind === 'list' ? batchChanges.map((document) => entryOf(document as Document)) : batchChanges
      ) as Daily[K][];
      const records = overlaid(await replica.archive.daily(kind, batchDays), overlayRecords);
      if (visit(records) === false) return;
      dayCount = Math.min(
        dayCount * 2,
        maxDaysPerBatch,
        Math.ceil((dayCount * RECORDS_PER_BATCH) / (records.length + 1)),
      );
    }
  }

  /** The newest records of a kind that pass `where`. */
  async latest<K extends Exclude<keyof Daily, 'voided'>>(
    kind: K,
    query: ListQuery<Daily[K]>,
  ): Promise<Listing<Daily[K]>> {
    const { limit, range = ALL_DAYS, where, signal } = query;
    const found: Daily[K][] = [];
    await this.scan(kind, range, (records) => {
      for (const record of records) if (!where || where(record)) found.push(record);
      return found.length <= limit && !signal?.aborted;
    });
    return { items: newestFirst(found).slice(0, limit), more: found.length > limit };
  }

  /** Documents for a list. Refused sales are among them, to stay on show, so never add these up. */
  async documentList(query: ListQuery<DocumentEntry>): Promise<Listing<DocumentEntry>> {
    const refused = this.refusedSales()
      .map((sale) => entryOf(sale))
      .filter((entry) => isWithin(entry.date, query.range ?? ALL_DAYS) && (query.where?.(entry) ?? true));
    const { items, more } = await this.latest('list', query);
    const all = newestFirst(overlaid(refused, items));
    return { items: all.slice(0, query.limit), more: more || all.length > query.limit };
  }

  /** With a `uid`, reads only the days on which that member has entries. */
  async listActivity({ uid, range, limit }: ActivityQuery): Promise<Listing<Activity>> {
    if (uid === null) return this.latest('activity', { limit, range });
    const { overlay, replica } = this.view;
    const isMatch = (entry: Activity): boolean => entry.uid === uid && isWithin(entry.date, range);
    const unarchived = [...overlay.changed('activity').values()].filter(isMatch);
    const days = (await replica.archive.getActivityDays(uid)).filter((day) => isWithin(day, range));

    let archived: Activity[] = [];
    for (const day of days.reverse()) {
      if (archived.length > limit) break;
      archived = archived.concat((await replica.archive.daily('activity', [day])).filter(isMatch));
    }
    const entries = newestFirst(overlaid(archived, unarchived));
    return { items: entries.slice(0, limit), more: entries.length > limit };
  }

  /** With a `uid`, only the documents that this member made. */
  async getDaySales(day: Day, uid: string | null = null): Promise<DaySales> {
    const items = (await this.listDayEntries(day, uid)).filter(({ voided }) => !voided);
    const sales = items.filter(({ kind }) => kind !== 'credit_note');
    const sold = sumCents(sales, ({ amount }) => amount);
    return {
      sold: money(sold),
      returned: money(sold - sumCents(items, ({ amount }) => amount)),
      count: sales.length,
    };
  }

  /** All of a customer's entries, for `ledgerRows`. */
  async ledger(customerId: string): Promise<Entry[]> {
    const { overlay, replica } = this.view;
    const stored = await replica.archive.ledger(customerId);
    return overlaid(stored, overlay.changedFactsOf(customerId).map(entryOf));
  }

  /** By customer, the entries with something due or waiting, oldest first. Settled history is not read. */
  async openEntries(customerIds: readonly string[]): Promise<Map<string, Entry[]>> {
    const found = new Map<string, Entry[]>();
    for (let start = 0; start < customerIds.length; start += CUSTOMERS_PER_STEP) {
      const { overlay, replica } = this.view;
      const some = customerIds.slice(start, start + CUSTOMERS_PER_STEP);
      const stored = await replica.openEntriesOf(some);
      some.forEach((customerId, index) => {
        const changed = overlay.changedFactsOf(customerId);
        const superseded = new Set(changed.map(({ id }) => id));
        const standing = stored[index]?.filter(({ id }) => !superseded.has(id)) ?? [];
        const open = changed.filter((fact) => openAmount(fact) !== NO_MONEY).map(entryOf);
        found.set(customerId, standing.concat(open).sort(compareEntries));
      });
    }
    return found;
  }

  /** Returns the newest `limit` stock movements of a product. */
  async listMovements(productId: string, limit: number): Promise<Listing<StockMovement>> {
    const { overlay, replica } = this.view;
    const changed = [...overlay.changed('stockMovements').values()].filter(
      (movement) => movement.productId === productId,
    );
    const stored = await replica.archive.readRecentMovements(productId, limit);
    const movements = newestFirst(overlaid(stored, changed));
    return { items: movements.slice(0, limit), more: movements.length > limit };
  }

  private async listDayEntries(day: Day, uid: string | null): Promise<DocumentEntry[]> {
    const query = { limit: Infinity, range: { from: day, to: day } };
    if (uid === null) return (await this.latest('list', query)).items;
    // List entries have no `createdBy`, so this reads the full documents.
    const { items } = await this.latest('documents', {
      ...query,
      where: ({ createdBy }) => createdBy === uid,
    });
    return items.map((document) => entryOf(document));
  }

  private refusedSales(): Sale[] {
    const { refused, business, me, customers } = this.view.store.getState();
    return refused.flatMap(({ write, refusal }) => {
      if (write.type !== 'sale.create' || refusal.code === 'id_taken' || !business) return [];
      const sale = saleAsRungUp(write.data, business.currency, { at: write.at, uid: me?.uid ?? '' });
      return { ...sale, customerName: customers.get(sale.customerId ?? '')?.name ?? null };
    });
  }
}
