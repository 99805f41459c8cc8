/** A notebook's debts become opening balances, which are never sales. */
import { nameKey } from '@/core/catalog';
import type { Day } from '@/core/dates';
import type { Decimal } from '@/core/decimal';
import { latinDigits } from '@/core/format/digits';
import { phoneKey } from '@/core/format/phone';
import type { Customer } from '@/core/records';
import type { Intent } from '@/src/data/saving';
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

const lastDigits = (phone: string): string => latinDigits(phone).replace(/\D/g, '').slice(-5);

export function lookalikes(
  customers: readonly Customer[],
  { name, phone }: TypedDebt,
  country: string | null,
): Customer[] {
  const [key, tail] = [nameKey(name), lastDigits(phone ?? '')];
  // Reading a phone number is slow, so only those that end alike are read.
  const isSamePhone = (other: string | null): boolean =>
    Boolean(
      phone &&
      other &&
      tail &&
      lastDigits(other) === tail &&
      phoneKey(other, country) === phoneKey(phone, country),
    );
  return customers.filter(
    (customer) => !customer.deleted && (nameKey(customer.name) === key || isSamePhone(customer.phone)),
  );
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
  return [voiding, { type: 'customer.save', data: { id: customer.id, name: customer.name, deleted: true } }];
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
