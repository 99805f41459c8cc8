import type { Day } from '@/core/dates';
import type { DocumentEntry } from '@/core/entries';
import type { DocumentType } from '@/core/records';
import { matcherFor } from '@/src/hooks/search';

import { daysOverdue } from '../document-state';

export const STATUS_FILTERS = ['unpaid', 'partial', 'overdue', 'paid', 'voided'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export interface SalesFilter {
  search: string;
  type: DocumentType | null;
  status: StatusFilter | null;
}

function hasStatus(entry: DocumentEntry, status: StatusFilter, today: Day): boolean {
  return status === 'overdue' ? daysOverdue(entry, today) > 0 : entry.status === status;
}

/** `nameOf` gives a customer's present name, which finds their sales as well as the name on each does. */
export function salesMatcher(
  { search, type, status }: SalesFilter,
  today: Day,
  nameOf: (customerId: string) => string | undefined,
): (entry: DocumentEntry) => boolean {
  const isFound = matcherFor<DocumentEntry>(search, ({ number, tempNumber, customerName, customerId }) =>
    [number, tempNumber, customerName, customerId && nameOf(customerId)].join(' '),
  );
  return (entry) =>
    (!type || entry.kind === type) &&
    (!status || hasStatus(entry, status, today)) &&
    (search === '' || isFound(entry));
}

/** Inserts each `date` before its first entry. `entries` must be sorted by `date`. */
export function insertDayHeadings<T extends { date: Day }>(entries: readonly T[]): (Day | T)[] {
  return entries.flatMap((entry, index) =>
    entry.date === entries[index - 1]?.date ? [entry] : [entry.date, entry],
  );
}
