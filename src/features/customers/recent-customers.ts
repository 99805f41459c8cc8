import { compareText } from '@/core/dates';
import type { Customer } from '@/core/records';
import { createIncrementalSort } from '@/src/data/incremental-sort';

const DATE_AND_SPACE = 'YYYY-MM-DD '.length;

/** When the last entry was made, or else the customer. It sorts as text. */
function lastSeen({ lastEntry, createdAt }: Customer): string {
  return lastEntry?.slice(DATE_AND_SPACE) ?? createdAt;
}

/** The customers last dealt with, newest first, in one pass. Deleted ones are left out. */
export function recentCustomers(all: readonly Customer[], count: number): Customer[] {
  const best: { seen: string; customer: Customer }[] = [];
  for (const customer of all) {
    if (customer.deleted) continue;
    const seen = lastSeen(customer);
    if (seen <= (best[count - 1]?.seen ?? '')) continue;
    const place = best.findIndex((other) => other.seen < seen);
    best.splice(place < 0 ? best.length : place, 0, { seen, customer });
    if (best.length > count) best.pop();
  }
  return best.map(({ customer }) => customer);
}

/** Sorts every customer, deleted ones included, in the order of `recentCustomers`. */
export const sortByRecency = createIncrementalSort(lastSeen, (first, second) => compareText(second, first));
