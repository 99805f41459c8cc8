import { signOf } from '@/core/decimal';
import { isListed } from '@/core/ledger';
import type { Customer } from '@/core/records';
import { sortByRecency } from '@/src/features/customers/recent-customers';

/** Who is likeliest to be paying: recent debtors, then everyone who might leave a deposit. */
export function likelyPayers(customers: readonly Customer[]): Customer[] {
  const debtors: Customer[] = [];
  const others: Customer[] = [];
  for (const customer of sortByRecency(customers).filter(isListed)) {
    (signOf(customer.balance) > 0 ? debtors : others).push(customer);
  }
  return debtors.concat(others);
}
