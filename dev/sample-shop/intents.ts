import type { Day } from '@/core/dates';
import type { Decimal } from '@/core/decimal';
import { priceSale } from '@/core/pricing';
import type { Business, Method } from '@/core/records';
import type { Intent } from '@/src/data/saving';

type SaleData = Intent<'sale.create'>['data'];

/** A catalog item, or a manual line with its `name` and `unitPrice`. */
export interface LineSketch extends Partial<SaleData['lines'][number]> {
  product?: { id: string; name: string; price: Decimal };
}

export interface SaleSketch extends Partial<Omit<SaleData, 'lines'>> {
  lines: LineSketch[];
  /** At the counter. Left out, the sale is paid in full. */
  paid?: Decimal;
  method?: Method;
}

/** Completes a sale from the shop's settings, as the New Sale screen would. */
export function saleIntent(
  { lines: sketches, paid, method = 'cash', ...given }: SaleSketch & { id: string; date: Day },
  { currency, defaultTaxRate, taxIncluded, roundTo }: Business,
): Intent<'sale.create'> {
  const lines = sketches.map(({ product, ...line }) => ({
    productId: product?.id,
    name: product?.name ?? 'Item',
    qty: '1',
    unitPrice: product?.price ?? '0',
    discountPct: '0',
    ...line,
  }));
  const sale = { currency, fxRate: '1', taxRate: defaultTaxRate, ...given };
  const terms = {
    ...sale,
    taxIncluded: sale.taxIncluded ?? taxIncluded,
    roundTo: sale.currency === currency ? (sale.roundTo ?? roundTo) : null,
  };
  const tenders = [{ method, amount: paid ?? priceSale(lines, terms).total }];
  return { type: 'sale.create', data: { type: paid ? 'invoice' : 'receipt', lines, tenders, ...terms } };
}
