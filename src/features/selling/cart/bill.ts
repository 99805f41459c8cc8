/** What a cart comes to, and the writes that save it. */
import { later, shiftDay, type Day } from '@/core/dates';
import { NO_MONEY, cents, compareDecimals, money, type Decimal } from '@/core/decimal';
import type { DecimalMark } from '@/core/format/parse-amount';
import { exceedsDiscount, priceSale, toBase } from '@/core/pricing';
import type { Business, Customer, PricingTerms, Product, Sale, Totals } from '@/core/records';
import type { Intent } from '@/src/data/saving';
import type { Tables } from '@/src/data/state';

import { converted, entryOfLine, type Cart, type CartLine } from './cart';
import { countTenders, type CountedTender } from './tenders';

type ShopTerms = Pick<
  Business,
  'currency' | 'defaultTaxRate' | 'taxIncluded' | 'roundTo' | 'paymentTermDays'
>;
export type Lookup = { [Name in 'products' | 'customers']: Pick<Tables[Name], 'get'> };

/** Amounts are in the sale's currency, except `baseTotal` and `debt`. */
export interface Bill extends Totals, Pick<Sale, 'currency' | 'type' | 'date' | 'dueDate'> {
  terms: PricingTerms;
  tenders: CountedTender[];
  paid: Decimal;
  change: Decimal;
  shortfall: Decimal;
  /** What the shortfall adds to the customer's balance. */
  debt: Decimal;
}

export function billOf(cart: Cart, shop: ShopTerms, today: Day, usualMark: DecimalMark): Bill {
  const { date, ...terms } = {
    date: today,
    taxRate: shop.defaultTaxRate,
    taxIncluded: shop.taxIncluded,
    roundTo: shop.roundTo,
    fxRate: '1',
    ...cart.terms,
    ...(cart.foreign && { roundTo: null, fxRate: cart.foreign.rate }),
  };
  const entries = cart.lines.map((line) => entryOfLine(line, cart.foreign));
  const totals = priceSale(entries, terms);
  const tenders = countTenders(cart.tenders, totals.total, usualMark);
  const change = tenders.reduce((sum, tender) => sum + tender.change, 0n);
  const paid = tenders.reduce((sum, tender) => sum + tender.handed, -change);
  const shortfall = cents(totals.total) - paid;
  const type = shortfall > 0n ? 'invoice' : cart.type;
  return {
    ...totals,
    currency: cart.foreign?.currency ?? shop.currency,
    type,
    date,
    dueDate: type === 'invoice' ? later(cart.dueDate ?? shiftDay(date, shop.paymentTermDays), date) : null,
    terms,
    tenders,
    paid: money(paid),
    change: money(change),
    shortfall: money(shortfall),
    debt: money(cents(totals.baseTotal) - toBase(paid, terms.fxRate)),
  };
}

export function isOverDiscountLimit(line: CartLine, { foreign }: Cart, limitPct: Decimal): boolean {
  const catalogPrice = converted(line.catalogPrice ?? NO_MONEY, foreign);
  return exceedsDiscount(entryOfLine(line, foreign), catalogPrice, limitPct);
}

export function isPastStock(product: Product, qty: Decimal): boolean {
  return product.trackStock && compareDecimals(qty, product.stockQty) > 0;
}

/** Only new debt warns: a customer who is past the limit may still pay in full. */
export function passesCreditLimit(
  { balance, creditLimit }: Pick<Customer, 'balance' | 'creditLimit'>,
  debt: Decimal,
): boolean {
  return creditLimit !== null && cents(debt) > 0n && cents(balance) + cents(debt) > cents(creditLimit);
}

/** The sale, then a payment for each tender whose change stays on account. They are saved all or none. */
export function intentsOf(cart: Cart, bill: Bill, { products, customers }: Lookup): Intent[] {
  const { type, date, dueDate, currency, terms } = bill;
  // A product or customer whose own write was refused has left the books, and must not take the sale with it.
  const customerId = customers.get(cart.customerId ?? '')?.id ?? null;
  const lines = cart.lines.map((line) => {
    const product = products.get(line.productId ?? '');
    return {
      ...entryOfLine(line, cart.foreign),
      productId: product?.id,
      unitCost: product?.cost ?? undefined,
    };
  });
  const tenders = bill.tenders
    .map(({ method, handed, change }) => ({ method, amount: money(handed - change) }))
    .filter(({ amount }) => amount !== NO_MONEY);
  const sale = { id: cart.id, type, date, dueDate, customerId, currency, ...terms, lines, tenders };

  const kept = bill.tenders.flatMap(({ id, method, change }): Intent[] => {
    const amount = money(toBase(change, terms.fxRate));
    if (!customerId || !cart.keepsChange || amount === NO_MONEY) return [];
    return [{ type: 'payment.create', data: { id, customerId, amount, method, date } }];
  });
  return [{ type: 'sale.create', data: sale }, ...kept];
}
