import type { Formatter } from '@/core/format/formatter';
import type { WriteData } from '@/core/writes';

import type { Lookup } from './bill';
import { manualLine, type Cart } from './cart';

interface Surroundings extends Pick<Lookup, 'products'> {
  shopCurrency: string;
  format: Formatter;
  newId: () => string;
}

/** A refused sale as a cart. It keeps its id, its day, its terms and the money that really was taken. */
export function reopenedCart(
  sale: WriteData<'sale.create'>,
  { products, shopCurrency, format, newId }: Surroundings,
): Cart {
  const foreign = sale.currency === shopCurrency ? null : { currency: sale.currency, rate: sale.fxRate };
  const tenders = sale.tenders.length > 0 ? sale.tenders : [{ method: 'cash', amount: '0' } as const];
  return {
    id: sale.id,
    lines: sale.lines.map((line) => {
      const product = products.get(line.productId ?? '');
      const fromCatalog = product && { productId: product.id, catalogPrice: product.price };
      return { ...manualLine(newId(), line, foreign), ...fromCatalog };
    }),
    customerId: sale.customerId ?? null,
    tenders: tenders.map(({ method, amount }) => ({ id: newId(), method, typed: format.editable(amount) })),
    keepsChange: false,
    type: sale.type,
    dueDate: sale.dueDate ?? null,
    foreign,
    terms: {
      date: sale.date,
      taxRate: sale.taxRate,
      taxIncluded: sale.taxIncluded ?? false,
      roundTo: sale.roundTo ?? null,
    },
  };
}
