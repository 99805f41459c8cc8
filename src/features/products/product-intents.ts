import { quantity, signOf, thousandths, type Decimal } from '@/core/decimal';
import { latinDigits } from '@/core/format/digits';
import type { Product } from '@/core/records';
import { pickChangedFields } from '@/src/data/changed-fields';
import type { Intent } from '@/src/data/saving';

export type ProductValues = Pick<
  Product,
  'name' | 'price' | 'barcode' | 'cost' | 'categoryId' | 'photoUrl' | 'trackStock' | 'reorderLevel'
>;

interface ProductEdit {
  id: string;
  values: ProductValues;
  /** The record when the form opened. Undefined for a new product. */
  original?: Product;
  /** The record at save time, which another device may have edited since the form opened. */
  current?: Product;
}

interface StockCount {
  id: string;
  productId: string;
  currentQty: Decimal;
  countedQty: Decimal;
  note: string | null;
}

/** Writes only what the user changed. `name` and `price` are mandatory, so unchanged ones repeat `current`. */
export function buildProductIntent({ id, values, original, current }: ProductEdit): Intent<'product.save'> {
  const changed = pickChangedFields(values, original);
  if (changed.barcode) changed.barcode = latinDigits(changed.barcode);
  const { name, price } = current ?? values;
  return { type: 'product.save', data: { id, name, price, ...changed } };
}

export function buildProductFlagsIntent(
  { id, name, price }: Product,
  flags: Partial<Pick<Product, 'deleted' | 'trackStock'>>,
): Intent<'product.save'> {
  return { type: 'product.save', data: { id, name, price, ...flags } };
}

export function getCountDifference(countedQty: Decimal, currentQty: Decimal): Decimal {
  return quantity(thousandths(countedQty) - thousandths(currentQty));
}

/** Returns the adjustment from `currentQty` to `countedQty`, or null if they are equal. */
export function buildCountIntent({
  currentQty,
  countedQty,
  ...data
}: StockCount): Intent<'stock.adjust'> | null {
  const qtyDelta = getCountDifference(countedQty, currentQty);
  return signOf(qtyDelta) === 0 ? null : { type: 'stock.adjust', data: { ...data, qtyDelta } };
}
