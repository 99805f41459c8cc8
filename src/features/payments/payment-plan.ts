import type { Changes } from '@/core/collections';
import { money, sumCents, type Decimal } from '@/core/decimal';
import { entryOf, type Entry } from '@/core/entries';

const MOST_DEBTS_NAMED = 5;

/** Where a payment would go. */
export interface PaymentPlan {
  /** In the order that they are paid. Each entry's `open` is what would be left on it. */
  debts: { entry: Entry; amount: Decimal }[];
  /** The debts after those, taken together. */
  others: { count: number; amount: Decimal };
  credit: Decimal;
}

/** Reads it from the records that saving the payment would change. */
export function paymentPlan(changes: Changes, paymentId: string): PaymentPlan | null {
  const payment = changes.payments?.find(({ id }) => id === paymentId);
  if (!payment) return null;
  const charges = [...(changes.documents ?? []), ...(changes.adjustments ?? [])];
  const others = payment.allocations.slice(MOST_DEBTS_NAMED);
  return {
    debts: payment.allocations.slice(0, MOST_DEBTS_NAMED).flatMap(({ docId, amount }) => {
      const charge = charges.find(({ id }) => id === docId);
      return charge ? { entry: entryOf(charge), amount } : [];
    }),
    others: { count: others.length, amount: money(sumCents(others, ({ amount }) => amount)) },
    credit: payment.unallocated,
  };
}
