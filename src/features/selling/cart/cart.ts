/** A sale being rung up. It is stored as JSON at every change, and each function answers with a new one. */
import type { Day } from '@/core/dates';
import { cents, money, quantity, signOf, thousandths, type Decimal } from '@/core/decimal';
import { fromBase, toBase, type PricedLine } from '@/core/pricing';
import type { Method, PricingTerms, Product, Sale } from '@/core/records';

export interface CartLine {
  key: string;
  productId: string | null;
  name: string;
  qty: Decimal;
  /** In the shop's currency, unless it was typed in the sale's other one: a new rate then leaves it alone. */
  price: Decimal;
  isPriceForeign: boolean;
  discountPct: Decimal;
  /** What the catalog asked when the line was added. The discount limit counts from here. */
  catalogPrice: Decimal | null;
}

export interface CartTender {
  /** Also the id of the payment that its change becomes, if that is kept on account. */
  id: string;
  method: Method;
  /** As typed. Left blank, it is whatever the other tenders leave to pay. */
  typed: string;
}

export interface ForeignCurrency {
  currency: string;
  rate: Decimal;
}

export interface Cart {
  /** The document's id. */
  id: string;
  lines: CartLine[];
  customerId: string | null;
  /** Never empty. */
  tenders: CartTender[];
  keepsChange: boolean;
  type: Sale['type'];
  /** Null follows the shop's payment term. */
  dueDate: Day | null;
  foreign: ForeignCurrency | null;
  /** Whatever is not set here is taken from the shop, and from the calendar, at the moment of saving. */
  terms: Partial<Omit<PricingTerms, 'fxRate'> & { date: Day }>;
}

export type ChangeCart = (change: (cart: Cart) => Cart) => void;
export type LineEntry = PricedLine & Pick<CartLine, 'name'>;
type Sellable = Pick<Product, 'id' | 'name' | 'price'>;

export function emptyCart(newId: () => string, customerId: string | null = null): Cart {
  return {
    id: newId(),
    lines: [],
    customerId,
    tenders: [{ id: newId(), method: 'cash', typed: '' }],
    keepsChange: false,
    type: 'receipt',
    dueDate: null,
    foreign: null,
    terms: {},
  };
}

/** An amount of the shop's currency, in the sale's. */
export function converted(amount: Decimal, foreign: ForeignCurrency | null): Decimal {
  return foreign ? money(fromBase(cents(amount), foreign.rate)) : amount;
}

export function entryOfLine(line: CartLine, foreign: ForeignCurrency | null): LineEntry {
  const { name, qty, price, discountPct } = line;
  return { name, qty, discountPct, unitPrice: line.isPriceForeign ? price : converted(price, foreign) };
}

export function lineOfProduct(cart: Cart, productId: string): CartLine | undefined {
  return cart.lines.find((line) => line.productId === productId);
}

function patchLine(cart: Cart, key: string, patch: (line: CartLine) => Partial<CartLine>): Cart {
  return {
    ...cart,
    lines: cart.lines.map((line) => (line.key === key ? { ...line, ...patch(line) } : line)),
  };
}

export function removeLine(cart: Cart, key: string): Cart {
  return { ...cart, lines: cart.lines.filter((line) => line.key !== key) };
}

export function setQuantity(cart: Cart, key: string, qty: Decimal): Cart {
  return signOf(qty) > 0 ? patchLine(cart, key, () => ({ qty })) : removeLine(cart, key);
}

export function addProduct(cart: Cart, { id, name, price }: Sellable, qty = '1', discountPct = '0'): Cart {
  const held = lineOfProduct(cart, id);
  if (held) return setQuantity(cart, held.key, quantity(thousandths(held.qty) + thousandths(qty)));
  const line = { key: id, productId: id, name, qty, discountPct };
  return { ...cart, lines: [...cart.lines, { ...line, price, isPriceForeign: false, catalogPrice: price }] };
}

export function manualLine(key: string, entry: LineEntry, foreign: ForeignCurrency | null): CartLine {
  const { name, qty, discountPct, unitPrice: price } = entry;
  const isPriceForeign = foreign !== null;
  return { key, productId: null, name, qty, discountPct, price, isPriceForeign, catalogPrice: null };
}

export function addManualLine(cart: Cart, key: string, entry: LineEntry): Cart {
  return { ...cart, lines: [...cart.lines, manualLine(key, entry, cart.foreign)] };
}

export function editLine(cart: Cart, key: string, { name, qty, discountPct, unitPrice }: LineEntry): Cart {
  return patchLine(cart, key, (line) => {
    const isRepriced = unitPrice !== entryOfLine(line, cart.foreign).unitPrice;
    return {
      name,
      qty,
      discountPct,
      ...(isRepriced && { price: unitPrice, isPriceForeign: cart.foreign !== null }),
    };
  });
}

/** Prices keep their worth across a change of currency. Amounts paid were counted in the old one, so they go. */
export function setCurrency(cart: Cart, foreign: ForeignCurrency | null): Cart {
  const before = cart.foreign;
  if (before?.currency === foreign?.currency) return { ...cart, foreign };
  const lines = cart.lines.map((line) =>
    before && line.isPriceForeign
      ? { ...line, price: money(toBase(cents(line.price), before.rate)), isPriceForeign: false }
      : line,
  );
  return { ...cart, foreign, lines, tenders: soleTender(cart, { typed: '' }) };
}

/** Change that one customer agreed to leave on account never goes to another's. */
export function setCustomer(cart: Cart, customerId: string | null): Cart {
  return customerId === cart.customerId ? cart : { ...cart, customerId, keepsChange: false };
}

function soleTender({ tenders }: Cart, patch: Partial<CartTender>): CartTender[] {
  return tenders.slice(0, 1).map((tender) => ({ ...tender, ...patch }));
}

/** Sets the amount paid to zero, so that the whole total is a shortfall. */
export function markUnpaid(cart: Cart): Cart {
  return { ...cart, tenders: soleTender(cart, { typed: '0' }) };
}

export function editTender(cart: Cart, id: string, patch: Partial<CartTender>): Cart {
  return { ...cart, tenders: cart.tenders.map((each) => (each.id === id ? { ...each, ...patch } : each)) };
}

/** True until the seller says anything about the payment, so one tap can take cash or give credit. */
export function isPaymentUntouched({ tenders }: Cart): boolean {
  return tenders.length === 1 && tenders.every(({ method, typed }) => method === 'cash' && typed === '');
}

/** Whole quantities count by the piece; a weighed or measured line counts once. */
export function countItems({ lines }: Cart): number {
  return lines.reduce((count, { qty }) => count + (qty.includes('.') ? 1 : Number(qty)), 0);
}
