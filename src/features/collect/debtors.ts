import { calculateAgedDebt, type AgedDebt } from '@/core/ageing';
import { compareText, type Day } from '@/core/dates';
import { cents, compareDecimals, signOf, sumCents } from '@/core/decimal';
import type { Customer } from '@/core/records';
import type { History } from '@/src/data/history';

export interface Debtor extends AgedDebt {
  customer: Customer;
}

/**
 * Keyed by the customer record, which every ledger entry replaces. Each reminder reloads the list, and with
 * this cache that reads one customer's entries from storage instead of every debtor's.
 */
const debtorCache = new WeakMap<Customer, { today: Day; debtor: Debtor }>();

function compareDebtors(first: Debtor, second: Debtor): number {
  return (
    second.daysLate - first.daysLate ||
    compareDecimals(second.customer.balance, first.customer.balance) ||
    compareText(first.customer.name, second.customer.name)
  );
}

/** Everyone in `customers` who owes, deleted or not: the most overdue first, then the largest debt. */
export async function loadDebtors(
  history: Pick<History, 'openEntries'>,
  customers: readonly Customer[],
  today: Day,
): Promise<Debtor[]> {
  const debtors: Debtor[] = [];
  const uncached: Customer[] = [];
  for (const customer of customers) {
    const cached = debtorCache.get(customer);
    if (cached?.today === today) debtors.push(cached.debtor);
    else if (signOf(customer.balance) > 0) uncached.push(customer);
  }

  const chargesByCustomer = await history.openEntries(uncached.map(({ id }) => id));
  for (const customer of uncached) {
    const charges = chargesByCustomer.get(customer.id) ?? [];
    const debtor = { customer, ...calculateAgedDebt(customer.balance, charges, today) };
    debtors.push(debtor);
    // Entries that are still downloading arrive without replacing the customer record.
    const isComplete = sumCents(charges, ({ open }) => open) === cents(customer.balance);
    if (isComplete) debtorCache.set(customer, { today, debtor });
  }
  return debtors.sort(compareDebtors);
}
