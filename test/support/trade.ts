/** Random but plausible work at a counter. */
import { shiftDay } from '@/core/dates';
import { cents, money } from '@/core/decimal';
import { priceSale } from '@/core/pricing';
import { METHODS } from '@/core/records';

import type { Dice } from './dice';

function sale(roll: Dice, { customers, products }, date: string) {
  const lines = Array.from({ length: roll.between(1, 4) }, () => {
    const product = roll.chance(0.8)
      ? roll.pick<{ id: string; name: string; price: string }>(products)
      : undefined;
    return {
      productId: product?.id,
      name: product?.name ?? 'Loose goods',
      unitPrice: product?.price ?? roll.money(40),
      qty: roll.pick(['1', '1', '2', '3', '0.5', '1.275']),
      discountPct: roll.pick(['0', '0', '0', '5', '12.5']),
    };
  });
  const isForeign = roll.chance(0.15);
  const terms = {
    taxRate: roll.pick(['0', '7.5', '18']),
    taxIncluded: roll.chance(0.3),
    roundTo: isForeign ? null : roll.pick([null, null, '0.05', '1.00']),
    fxRate: isForeign ? roll.pick(['1.1', '0.0073', '12.937']) : '1',
  };
  const customerId = roll.chance(0.8) ? roll.pick<{ id: string }>(customers)?.id : undefined;
  const share = customerId ? roll.pick([0n, 0n, 1n, 3n]) : 3n;
  const tenders = [
    { method: roll.pick(METHODS), amount: money((cents(priceSale(lines, terms).total) * share) / 3n) },
  ];
  return { type: 'receipt', date, customerId, currency: isForeign ? 'USD' : 'NGN', ...terms, lines, tenders };
}

/** One write's type and data. `seen` holds the customers, products, categories and facts that its maker knows. */
export function randomCommand(roll: Dice, seen, today: string) {
  const id = roll.uuid();
  const date = roll.chance(0.25) ? shiftDay(today, -roll.between(1, 6)) : today;
  const oneOf = (records) => roll.pick<{ id: string }>(records)?.id ?? roll.uuid();
  const oldOrNew = (records) => (roll.chance(0.5) ? oneOf(records) : id);
  const customerId = oneOf(seen.customers);
  const productId = oneOf(seen.products);
  const sales = seen.facts.filter((fact) => fact.tenders);

  const makers = {
    sale: () => ({ type: 'sale.create', data: { id, ...sale(roll, seen, date) } }),
    payment: () => {
      const own = sales.filter((each) => each.customerId === customerId);
      const docId = own.length > 0 && roll.chance(0.3) ? oneOf(own) : undefined;
      return {
        type: 'payment.create',
        data: { id, customerId, amount: roll.money(120), method: roll.pick(METHODS), date, docId },
      };
    },
    return: () => {
      const { id: refDocId, lines } = sales[roll.between(0, sales.length - 1)] ?? {
        id,
        lines: [{ qty: '1' }],
      };
      const returned = lines.map(({ qty }, index) => ({
        index,
        qty: roll.pick([qty, '0.5']),
        damaged: roll.chance(0.2),
      }));
      const refundMethod = roll.pick([undefined, undefined, 'cash']);
      return {
        type: 'return.create',
        data: { id, date, refDocId, lines: returned.slice(roll.between(0, lines.length - 1)), refundMethod },
      };
    },
    void: () => {
      const fact = seen.facts[roll.between(0, seen.facts.length - 1)] ?? { id };
      return {
        type: `${fact.type ? 'document' : fact.kind ? 'adjustment' : 'payment'}.void`,
        data: { id: fact.id, date },
      };
    },
    adjustment: () => {
      const kind = roll.pick(['opening', 'write_off', 'refund']);
      const amount = (kind === 'opening' && roll.chance(0.3) ? '-' : '') + roll.money(60);
      return { type: 'adjustment.create', data: { id, customerId, kind, amount, date } };
    },
    customer: () => ({
      type: 'customer.save',
      data: {
        id: oldOrNew(seen.customers),
        name: `Customer ${roll.between(1, 999)}`,
        deleted: roll.chance(0.1),
      },
    }),
    product: () => {
      const categoryId = seen.categories.length > 0 ? oneOf(seen.categories) : null;
      const fields = { name: `Product ${roll.between(1, 999)}`, price: roll.money(50), cost: roll.money(20) };
      return {
        type: 'product.save',
        data: { id: oldOrNew(seen.products), ...fields, categoryId, trackStock: roll.chance(0.8) },
      };
    },
    category: () => ({
      type: 'category.save',
      data: {
        id: oldOrNew(seen.categories),
        name: roll.pick(['Drinks', 'drinks', 'Soap']),
        deleted: roll.chance(0.2),
      },
    }),
    receive: () => ({
      type: 'stock.receive',
      data: { id, lines: [{ productId, qty: '12', unitCost: roll.money(20) }] },
    }),
    count: () => ({ type: 'stock.adjust', data: { id, productId, qtyDelta: roll.pick(['-1', '2.5']) } }),
  };
  const kinds = [
    ...Object.keys(makers),
    'sale',
    'sale',
    'sale',
    'sale',
    'sale',
    'payment',
    'payment',
    'return',
    'void',
  ];
  return makers[roll.pick(kinds)]();
}
