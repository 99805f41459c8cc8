import { barcodeKey } from '@/core/catalog';
import type { Product } from '@/core/records';

/** Several products may share a code. */
export function productsWithCode(products: readonly Product[], code: string): Product[] {
  const key = barcodeKey(code);
  return products.filter(({ barcode, deleted }) => barcode && !deleted && barcodeKey(barcode) === key);
}

/** From an EAN-8 to an ITF-14. */
export function isBarcodeLike(text: string): boolean {
  return /^\d{8,14}$/.test(text);
}
