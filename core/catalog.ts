import { compareDecimals } from './decimal';
import type { Product } from './records';

/** What barcodes are matched by: a 12-digit code and the same code with a leading zero are one product. */
export function barcodeKey(barcode: string): string {
  const code = barcode.trim();
  return /^\d{12}$/.test(code) ? `0${code}` : code;
}

/** What names are matched by: case and spacing do not tell two names apart. */
export function nameKey(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** With no reorder level, an item is low once it has run out. */
export function isLowStock(product: Product): boolean {
  return (
    product.trackStock &&
    !product.deleted &&
    compareDecimals(product.stockQty, product.reorderLevel ?? '0') <= 0
  );
}
