import { FACT_COLLECTIONS } from '@/core/collections';
import type { Day } from '@/core/dates';
import { reconcileDrawer, sumDay, type DayScope, type DayTotals, type Drawer } from '@/core/day-summary';
import { refuse } from '@/core/errors';
import type { Fact } from '@/core/records';
import type { Books } from '@/src/data/books';
import type { History } from '@/src/data/history';

import { readDrawerCount } from './drawer-counts';

export interface DaySummary extends DayScope, Omit<DayTotals, 'cash'> {
  /** The business currency first. Foreign cash is reconciled in its own currency, never converted. */
  drawers: Drawer[];
  /** True if history was still downloading, so entries of this day may be missing. */
  isPartial: boolean;
}

/** The facts dated `day`, and those of any date that were voided on `day`. */
async function readDayFacts(history: History, day: Day): Promise<Fact[]> {
  const factsById = new Map<string, Fact>();
  for (const kind of [...FACT_COLLECTIONS, 'voided'] as const) {
    await history.scan(kind, { from: day, to: day }, (facts) => {
      for (const fact of facts) factsById.set(fact.id, fact);
    });
  }
  return [...factsById.values()];
}

/**
 * Includes unsent writes. `requestedUid` limits the summary to one person; a cashier always gets their own,
 * whatever is requested.
 */
export async function buildDaySummary(
  books: Books,
  day: Day,
  requestedUid: string | null = null,
): Promise<DaySummary> {
  const { business, me, sync: syncAtStart } = books.store.getState();
  if (!business || !me?.uid) refuse('no_business');

  const scope: DayScope = { day, uid: me.role === 'cashier' ? me.uid : requestedUid };
  const { cash, ...totals } = sumDay(await readDayFacts(books.history, day), scope, business.currency);
  const drawers = await Promise.all(
    cash.map(async (flow) =>
      reconcileDrawer(flow, await readDrawerCount(books.drafts, scope, flow.currency)),
    ),
  );
  const isPartial = syncAtStart.progress !== null || books.store.getState().sync.progress !== null;
  return { ...scope, ...totals, drawers, isPartial };
}
