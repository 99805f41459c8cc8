import { compareText } from '@/core/dates';
import { compareDecimals, signOf } from '@/core/decimal';
import { isListed } from '@/core/ledger';
import type { Customer } from '@/core/records';
import { createIncrementalSort } from '@/src/data/incremental-sort';
import { foldText } from '@/src/hooks/search';

export function isOverLimit({ balance, creditLimit }: Customer): boolean {
  return creditLimit !== null && compareDecimals(balance, creditLimit) > 0;
}

const FILTERS = {
  all: isListed,
  owing: ({ balance }) => signOf(balance) > 0,
  overLimit: isOverLimit,
  credit: ({ balance }) => signOf(balance) < 0,
  settled: ({ balance, deleted }) => !deleted && signOf(balance) === 0,
  deleted: ({ deleted }) => deleted,
} satisfies Record<string, (customer: Customer) => boolean>;

export type CustomerFilter = keyof typeof FILTERS;

/** A filter that would show nobody is not offered, unless it is in use. */
export function usefulFilters(customers: readonly Customer[], chosen: CustomerFilter): CustomerFilter[] {
  return (Object.keys(FILTERS) as CustomerFilter[]).filter(
    (filter) => filter === 'all' || filter === chosen || customers.some(FILTERS[filter]),
  );
}

const sortByBalance = createIncrementalSort(
  ({ balance, name }: Customer) => ({ balance, name: foldText(name) }),
  (first, second) => compareDecimals(second.balance, first.balance) || compareText(first.name, second.name),
);

/** Returns the customers that match `filter`, sorted by descending balance and then by name. */
export function listCustomersByBalance(customers: readonly Customer[], filter: CustomerFilter): Customer[] {
  return sortByBalance(customers).filter(FILTERS[filter]);
}
