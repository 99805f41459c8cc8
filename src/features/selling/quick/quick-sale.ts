import { keypadTotal, type KeypadEntry } from '@/src/components/forms/keypad-entry';

import { addManualLine, type Cart } from '../cart/cart';

export interface QuickSale {
  /** Holds the ids, the customer and the method, and never a line. */
  cart: Cart;
  entry: KeypadEntry;
  note: string;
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
