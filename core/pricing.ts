import {
  RATE_DECIMALS,
  cents,
  divideRounded,
  money,
  sumCents,
  thousandths,
  toUnits,
  type Decimal,
} from './decimal';
import type { DocLine, PricingTerms, Sale, Totals } from './records';

/** One hundred per cent, and an exchange rate of one, in their smallest units. */
const WHOLE = 100_000n;
const PAR = 10n ** BigInt(RATE_DECIMALS);

export type PricedLine = Pick<DocLine, 'qty' | 'unitPrice' | 'discountPct'>;

export function lineTotal({ qty, unitPrice, discountPct }: PricedLine): Decimal {
  const share = WHOLE - thousandths(discountPct);
  return money(divideRounded(thousandths(qty) * cents(unitPrice) * share, 1000n * WHOLE));
}

/** Cents of a document's currency, as cents of the business currency. */
export function toBase(amount: bigint, fxRate: Decimal): bigint {
  return fxRate === '1' ? amount : divideRounded(amount * toUnits(fxRate, RATE_DECIMALS), PAR);
}

export function fromBase(amount: bigint, fxRate: Decimal): bigint {
  return fxRate === '1' ? amount : divideRounded(amount * PAR, toUnits(fxRate, RATE_DECIMALS));
}

/** Applies tax, rounding and the exchange rate to the sum of a document's lines. */
export function totalsOf(lineSum: bigint, terms: PricingTerms): Totals {
  const rate = thousandths(terms.taxRate);
  const tax = divideRounded(lineSum * rate, terms.taxIncluded ? WHOLE + rate : WHOLE);
  const subtotal = terms.taxIncluded ? lineSum - tax : lineSum;
  const step = terms.roundTo ? cents(terms.roundTo) : 1n;
  const total = divideRounded(subtotal + tax, step) * step;
  return {
    subtotal: money(subtotal),
    taxAmount: money(tax),
    rounding: money(total - subtotal - tax),
    total: money(total),
    baseTotal: money(toBase(total, terms.fxRate)),
  };
}

export function priceSale(lines: readonly PricedLine[], terms: PricingTerms): Totals {
  return totalsOf(sumCents(lines, lineTotal), terms);
}

/** In cents of the sale's own currency. */
export function paidAtSale(sale: Pick<Sale, 'tenders'>): bigint {
  return sumCents(sale.tenders, (tender) => tender.amount);
}

/** Whether a price and a discount together take more off the catalog price than the limit allows. */
export function exceedsDiscount(line: PricedLine, catalogPrice: Decimal, limitPct: Decimal): boolean {
  const floor = WHOLE - thousandths(limitPct);
  const share = WHOLE - thousandths(line.discountPct);
  return share < floor || cents(line.unitPrice) * share < cents(catalogPrice) * floor;
}
