import { barcodeKey } from '@/core/catalog';
import type { Product } from '@/core/records';

/** Initial values for a product that a search or a scan did not find. */
export interface ProductPrefill {
  name?: string;
  barcode?: string;
}

/** From an EAN-8 to an ITF-14. */
const BARCODE_PATTERN = /^\d{8,14}$/;

/** Returns every match, because several products may share a barcode. Deleted products are excluded. */
export function findProductsByBarcode(products: readonly Product[], code: string): Product[] {
  const key = barcodeKey(code);
  // This runs on each keystroke. `endsWith` rejects most products before the slower normalization.
  return products.filter(
    ({ barcode, deleted }) => barcode && !deleted && key.endsWith(barcode) && barcodeKey(barcode) === key,
  );
}

export function getProductSearchText({ name, barcode }: Product): string {
  return `${name} ${barcodeKey(barcode ?? '')}`;
}

export function parseProductQuery(query: string): ProductPrefill {
  return BARCODE_PATTERN.test(query) ? { barcode: query } : { name: query };
}
