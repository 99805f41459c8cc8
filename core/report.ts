/**
 * Sales and gross profit, in the business currency. Tax is converted per document and cost is rounded per
 * line, so the reports of adjacent ranges add up to the report of their union.
 */
import { nameKey } from './catalog';
import { isSale } from './collections';
import { compareText, type Day } from './dates';
import { cents, divideRounded, fromUnits, money, quantity, thousandths, type Decimal } from './decimal';
import { effectOf } from './entries';
import { toBase } from './pricing';
import type { DocLine, Document, ReturnedLine } from './records';

export const PRODUCT_METRICS = ['revenue', 'profit', 'qty'] as const;
export type ProductMetric = (typeof PRODUCT_METRICS)[number];

export const TOP_PRODUCT_COUNT = 10;

/** Every figure is net of returns. Manual lines have no `productId`, and are grouped by name. */
export interface ProductSales {
  key: string;
  productId: string | null;
  name: string;
  qty: Decimal;
  /** Excludes tax and the rounding of totals. */
  revenue: Decimal;
  profit: Decimal;
  hasUncostedLines: boolean;
}

export interface DailySales {
  day: Day;
  /** Sales less returns, tax included. */
  netSales: Decimal;
  saleCount: number;
}

/** Invariant: `sales − returns − tax − cost = grossProfit`. */
export interface ReportTotals {
  /** Document totals: tax and rounding are included. */
  sales: Decimal;
  saleCount: number;
  returns: Decimal;
  returnCount: number;
  /** `tax`, `rounding` and `cost` are net of returns. A damaged return recovers no cost. */
  tax: Decimal;
  rounding: Decimal;
  cost: Decimal;
  /** `sales − returns − tax` */
  revenue: Decimal;
  grossProfit: Decimal;
  /** `grossProfit` as a percentage of `revenue`, to one decimal. Null unless `revenue` is positive. */
  marginPct: Decimal | null;
  /** The part of `sales` that was not paid at sale. */
  creditGiven: Decimal;
  /** Sold lines with no recorded cost. They are included in every figure, at a cost of zero. */
  uncostedLineCount: number;
  uncostedRevenue: Decimal;
  /** Only days that have a document, oldest first. */
  days: DailySales[];
  topProducts: Record<ProductMetric, ProductSales[]>;
}

/** `qty` is in thousandths; `revenue` and `profit` are in cents. */
type ProductSums = Omit<ProductSales, ProductMetric> & Record<ProductMetric, bigint>;

/** In cents, or null if no cost was recorded. */
function computeLineCost(line: DocLine | ReturnedLine): bigint | null {
  if (!line.unitCost) return null;
  if ('damaged' in line && line.damaged) return 0n;
  return divideRounded(thousandths(line.qty) * cents(line.unitCost), 1000n);
}

/** Splits the converted subtotal between the lines in proportion to `lineTotal`, with no cent left over. */
function allocateSubtotal({ lines, subtotal, fxRate }: Document): bigint[] {
  const weights = lines.map((line) => cents(line.lineTotal));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0n);
  const baseSubtotal = toBase(cents(subtotal), fxRate);
  if (totalWeight === baseSubtotal || totalWeight === 0n) return weights;

  let cumulativeWeight = 0n;
  let allocated = 0n;
  return weights.map((weight) => {
    cumulativeWeight += weight;
    const share = divideRounded(baseSubtotal * cumulativeWeight, totalWeight) - allocated;
    allocated += share;
    return share;
  });
}

/** The highest positive values of `metric`. It takes one pass, so a large catalog is never sorted. */
function selectTopProducts(products: Iterable<ProductSums>, metric: ProductMetric): ProductSales[] {
  const compareRank = (first: ProductSums, second: ProductSums): number =>
    Number(second[metric] - first[metric]) || compareText(first.key, second.key);

  const top: ProductSums[] = [];
  for (const product of products) {
    const lowest = top[TOP_PRODUCT_COUNT - 1];
    if (product[metric] <= 0n || (lowest && compareRank(product, lowest) > 0)) continue;
    top.push(product);
    top.sort(compareRank).splice(TOP_PRODUCT_COUNT);
  }
  return top.map((product) => ({
    ...product,
    qty: quantity(product.qty),
    revenue: money(product.revenue),
    profit: money(product.profit),
  }));
}

/** Sums documents in any order without retaining them, so a long range can be streamed through it. */
export class ReportAccumulator {
  private sales = 0n;
  private saleCount = 0;
  private returns = 0n;
  private returnCount = 0;
  private tax = 0n;
  private rounding = 0n;
  private cost = 0n;
  private creditGiven = 0n;
  private uncostedLineCount = 0;
  private uncostedRevenue = 0n;
  private readonly days = new Map<Day, { netSales: bigint; saleCount: number }>();
  private readonly products = new Map<string, ProductSums>();

  addDocument(document: Document): void {
    if (document.voided) return;
    const sign = isSale(document) ? 1n : -1n;
    const total = cents(document.baseTotal);
    const daily = this.days.get(document.date) ?? { netSales: 0n, saleCount: 0 };
    this.days.set(document.date, daily);

    if (isSale(document)) {
      this.sales += total;
      this.saleCount += 1;
      this.creditGiven += effectOf(document);
      daily.saleCount += 1;
    } else {
      this.returns += total;
      this.returnCount += 1;
    }
    daily.netSales += sign * total;
    this.tax += sign * toBase(cents(document.taxAmount), document.fxRate);
    this.rounding += sign * toBase(cents(document.rounding), document.fxRate);
    this.addLines(document, sign);
  }

  getTotals(): ReportTotals {
    const revenue = this.sales - this.returns - this.tax;
    const grossProfit = revenue - this.cost;
    return {
      sales: money(this.sales),
      saleCount: this.saleCount,
      returns: money(this.returns),
      returnCount: this.returnCount,
      tax: money(this.tax),
      rounding: money(this.rounding),
      cost: money(this.cost),
      revenue: money(revenue),
      grossProfit: money(grossProfit),
      marginPct: revenue > 0n ? fromUnits(divideRounded(grossProfit * 1000n, revenue), 1) : null,
      creditGiven: money(this.creditGiven),
      uncostedLineCount: this.uncostedLineCount,
      uncostedRevenue: money(this.uncostedRevenue),
      days: [...this.days]
        .map(([day, { netSales, saleCount }]) => ({ day, netSales: money(netSales), saleCount }))
        .sort((first, second) => compareText(first.day, second.day)),
      topProducts: {
        revenue: selectTopProducts(this.products.values(), 'revenue'),
        profit: selectTopProducts(this.products.values(), 'profit'),
        qty: selectTopProducts(this.products.values(), 'qty'),
      },
    };
  }

  private addLines(document: Document, sign: bigint): void {
    const lineRevenues = allocateSubtotal(document);
    document.lines.forEach((line, index) => {
      const revenue = lineRevenues[index] ?? 0n;
      const recordedCost = computeLineCost(line);
      const cost = recordedCost ?? 0n;
      const product = this.getProductSums(line);
      product.qty += sign * thousandths(line.qty);
      product.revenue += sign * revenue;
      product.profit += sign * (revenue - cost);
      this.cost += sign * cost;

      if (recordedCost !== null) return;
      product.hasUncostedLines = true;
      if (isSale(document)) {
        this.uncostedLineCount += 1;
        this.uncostedRevenue += revenue;
      }
    });
  }

  private getProductSums({ productId, name }: DocLine): ProductSums {
    const key = productId ?? `manual/${nameKey(name)}`;
    let product = this.products.get(key);
    if (!product) {
      product = { key, productId, name, qty: 0n, revenue: 0n, profit: 0n, hasUncostedLines: false };
      this.products.set(key, product);
    }
    return product;
  }
}
