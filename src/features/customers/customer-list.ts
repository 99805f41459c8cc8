import { compareText } from '@/core/dates';
import { compareDecimals, signOf } from '@/core/decimal';
import { isListed } from '@/core/ledger';
import type { Customer } from '@/core/records';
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

/** The largest debt first, and equal balances by name. */
export function customersByBalance(customers: readonly Customer[], filter: CustomerFilter): Customer[] {
  return customers
    .filter(FILTERS[filter])
    .map((customer) => ({ customer, name: foldText(customer.name) }))
    .sort((a, b) => compareDecimals(b.customer.balance, a.customer.balance) || compareText(a.name, b.name))
    .map(({ customer }) => customer);
}
