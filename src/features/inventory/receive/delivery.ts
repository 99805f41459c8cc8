import { money, sumCents, type Decimal } from '@/core/decimal';
import type { WriteData } from '@/core/writes';
import type { Intent } from '@/src/data/saving';
import type { Tables } from '@/src/data/state';
import { buildProductFlagsIntent } from '@/src/features/products/product-intents';

import { getCostTotal } from '../stock-value';

/** The draft of a `stock.receive` write. It has at most one line per product. */
export type Delivery = WriteData<'stock.receive'>;
export type DeliveryLine = Delivery['lines'][number];

export function findLine(delivery: Delivery, productId: string): DeliveryLine | undefined {
  return delivery.lines.find((line) => line.productId === productId);
}

/** Replaces the line of the same product. A new line goes first, where it is visible without scrolling. */
export function upsertLine(delivery: Delivery, line: DeliveryLine): Delivery {
  const lines = findLine(delivery, line.productId)
    ? delivery.lines.map((existing) => (existing.productId === line.productId ? line : existing))
    : [line, ...delivery.lines];
  return { ...delivery, lines };
}

export function removeLine(delivery: Delivery, productId: string): Delivery {
  return { ...delivery, lines: delivery.lines.filter((line) => line.productId !== productId) };
}

export function getDeliveryTotal({ lines }: Delivery): Decimal {
  return money(sumCents(lines, ({ qty, unitCost }) => getCostTotal(qty, unitCost)));
}

/**
 * Enables tracking for each untracked product, because sales would otherwise never reduce the received stock.
 * An unknown or deleted supplier is dropped, matching the supplier field, which shows none.
 */
export function buildDeliveryIntents(
  delivery: Delivery,
  { products, suppliers }: Pick<Tables, 'products' | 'suppliers'>,
): Intent[] {
  const trackingIntents = delivery.lines
    .flatMap(({ productId }) => products.get(productId) ?? [])
    .filter(({ trackStock }) => !trackStock)
    .map((product) => buildProductFlagsIntent(product, { trackStock: true }));
  const supplier = suppliers.get(delivery.supplierId ?? '');
  const supplierId = supplier && !supplier.deleted ? supplier.id : null;
  return [...trackingIntents, { type: 'stock.receive', data: { ...delivery, supplierId } }];
}
