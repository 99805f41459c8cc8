/** A notebook's debts become opening balances, which are never sales. */
import { nameKey } from '@/core/catalog';
import type { Day } from '@/core/dates';
import { NO_MONEY, type Decimal } from '@/core/decimal';
import type { Customer } from '@/core/records';
import type { Intent } from '@/src/data/saving';
import { markDeleted } from '@/src/features/customers/customer-writes';
import { PhoneBook } from '@/src/features/customers/directory';
import type { PlannedRow } from '@/src/features/import/plan/plan-import';

export interface TypedDebt {
  name: string;
  amount: Decimal;
  phone: string | null;
  since: Day | null;
}

export interface CopiedDebt extends TypedDebt {
  /** Of the opening balance. */
  id: string;
  customerId: string;
  isNewCustomer: boolean;
}

/** Every customer with this name or this phone. */
export function lookalikes(
  customers: readonly Customer[],
  { name, phone }: TypedDebt,
  country: string | null,
): Customer[] {
  const standing = customers.filter(({ deleted, balance }) => !deleted || balance !== NO_MONEY);
  const phones = new PhoneBook<Customer>(country);
  for (const customer of standing) if (phone && customer.phone) phones.add(customer.phone, customer);
  const key = nameKey(name);
  return [
    ...new Set([...phones.holdersOf(phone ?? ''), ...standing.filter((each) => nameKey(each.name) === key)]),
  ];
}

export function copyIntents(debt: CopiedDebt, existing: Customer | undefined, today: Day): Intent[] {
  const { id, customerId, amount, phone, since } = debt;
  const opening: Intent = {
    type: 'adjustment.create',
    data: { id, customerId, kind: 'opening', amount, date: since ?? today },
  };
  if (existing && (existing.phone || !phone)) return [opening];
  return [
    { type: 'customer.save', data: { id: customerId, name: existing?.name ?? debt.name, phone } },
    opening,
  ];
}

/** A customer who was made for this debt goes with it, unless their balance has moved since. */
export function undoIntents(debt: CopiedDebt, customer: Customer | undefined, today: Day): Intent[] {
  const voiding: Intent = { type: 'adjustment.void', data: { id: debt.id, date: today } };
  if (!debt.isNewCustomer || customer?.balance !== debt.amount) return [voiding];
  return [voiding, markDeleted(customer, true)];
}

export function debtsIn(rows: readonly PlannedRow[], today: Day): CopiedDebt[] {
  return rows.flatMap(({ intents, name, detail: phone, outcome }) =>
    intents.flatMap(({ type, data }) => {
      if (type !== 'adjustment.create') return [];
      const { id, customerId, amount, date } = data;
      return {
        id,
        customerId,
        amount,
        name,
        phone,
        since: date === today ? null : date,
        isNewCustomer: outcome === 'add',
      };
    }),
  );
}
