import { keypadTotal, type KeypadEntry } from '@/src/components/forms/keypad-entry';

import { addManualLine, isPaymentUntouched, type Cart } from '../cart/cart';

export interface QuickSale {
  /** Holds the ids, the customer and the method, and never a line. */
  cart: Cart;
  entry: KeypadEntry;
  note: string;
}

/** True for a draft with no amount or note whose customer or method differs from the initial values. */
export function isAbandoned({ cart, entry, note }: QuickSale, initialCustomerId: string | null): boolean {
  return entry === '' && note === '' && (cart.customerId !== initialCustomerId || !isPaymentUntouched(cart));
}

/** The amount keyed in is the total: any tax is inside it, and it is not rounded. */
export function quickCart({ cart, entry, note }: QuickSale, defaultName: string): Cart {
  const line = {
    name: note.trim() || defaultName,
    qty: '1',
    unitPrice: keypadTotal(entry),
    discountPct: '0',
  };
  return addManualLine({ ...cart, terms: { taxIncluded: true, roundTo: null } }, cart.id, line);
}
