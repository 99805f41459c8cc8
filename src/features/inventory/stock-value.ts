import { cents, money, signOf, type Decimal } from '@/core/decimal';
import { lineTotal } from '@/core/pricing';
import type { Product } from '@/core/records';

interface StockValue {
  total: Decimal;
  /** The number of products in stock that `total` omits because they have no cost. */
  missingCostCount: number;
}

/** Returns `qty × unitCost`, rounded like a sale line. */
export function getCostTotal(qty: Decimal, unitCost: Decimal): Decimal {
  return lineTotal({ qty, unitPrice: unitCost, discountPct: '0' });
}

/** Values stock at each product's latest cost. A negative level counts as zero. */
export function getStockValue(products: readonly Pick<Product, 'stockQty' | 'cost'>[]): StockValue {
  let totalCents = 0n;
  let missingCostCount = 0;
  for (const { stockQty, cost } of products) {
    if (signOf(stockQty) <= 0) continue;
    if (cost) totalCents += cents(getCostTotal(stockQty, cost));
    else missingCostCount += 1;
  }
  return { total: money(totalCents), missingCostCount };
}
