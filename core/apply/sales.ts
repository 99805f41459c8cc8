import { addChanges } from '../collections';
import type { Instant } from '../dates';
import { NO_MONEY, cents, compareDecimals, sumCents } from '../decimal';
import { refuse } from '../errors';
import { LIMITS } from '../limits';
import { fromBase, lineTotal, paidAtSale, totalsOf } from '../pricing';
import type { ActivityItem, DocLine, Product, Sale } from '../records';
import { seesCosts } from '../rights';
import type { WriteData } from '../writes';
import { truncateItems } from './activity';
import { nextNumber, post } from './posting';
import { mustFind, type Outcome, type Step, type WriteContext } from './step';
import { moveDocumentStock } from './stock';

type SaleData = WriteData<'sale.create'>;

/** A sale as it was rung up, before the books have numbered it, costed it or allocated anything to it. */
export function saleAsRungUp(
  data: SaleData,
  shopCurrency: string,
  { at, uid }: Pick<WriteContext, 'at' | 'uid'>,
): Sale {
  const lines = data.lines.map((line): DocLine => ({
    productId: line.productId ?? null,
    name: line.name,
    qty: line.qty,
    unitPrice: line.unitPrice,
    discountPct: line.discountPct,
    unitCost: line.unitCost ?? null,
    lineTotal: lineTotal(line),
    returnedQty: '0',
    stockMoved: false,
  }));
  const { taxRate, fxRate } = data;
  const taxIncluded = data.taxIncluded ?? false;
  const roundTo = data.currency === shopCurrency ? (data.roundTo ?? null) : null;
  const lineSum = sumCents(lines, (line) => line.lineTotal);
  const totals = totalsOf(lineSum, { taxRate, taxIncluded, roundTo, fxRate });
  const type = paidAtSale(data) < cents(totals.total) ? 'invoice' : data.type;
  return {
    id: data.id,
    type,
    number: data.tempNumber,
    tempNumber: data.tempNumber,
    status: 'unpaid',
    date: data.date,
    dueDate: type === 'invoice' ? (data.dueDate ?? data.date) : null,
    customerId: data.customerId ?? null,
    customerName: null,
    currency: data.currency,
    fxRate,
    taxRate,
    taxIncluded,
    roundTo,
    lines,
    tenders: data.tenders.filter((tender) => tender.amount !== NO_MONEY),
    amountPaid: NO_MONEY,
    due: NO_MONEY,
    settledBy: [],
    creditNoteIds: [],
    voided: null,
    createdAt: at,
    createdBy: uid,
    ...totals,
  };
}

function checkSale({ business, member }: Step, sale: Sale): void {
  if (sale.currency === business.currency && sale.fxRate !== '1') refuse('rate_not_allowed');
  if (sale.lines.some((line) => compareDecimals(line.discountPct, member.maxDiscountPct) > 0)) {
    refuse('discount_limit', { limit: member.maxDiscountPct });
  }
  if ([sale.subtotal, sale.total, sale.baseTotal].some((total) => total.indexOf('.') > LIMITS.amountDigits)) {
    refuse('too_large', { limit: LIMITS.amountDigits });
  }
  const shortfall = cents(sale.total) - paidAtSale(sale);
  if (shortfall < 0n) refuse('overpaid');
  if (shortfall > 0n && !sale.customerId) refuse('walk_in_unpaid');
}

function wasTracked({ trackedSince, trackedUntil }: Product, at: Instant): boolean {
  return trackedSince !== null && trackedSince <= at && (trackedUntil === null || at < trackedUntil);
}

export async function createSale(step: Step, data: SaleData): Promise<Outcome> {
  const { business, context, member } = step;
  const sale = saleAsRungUp(data, business.currency, context);
  checkSale(step, sale);
  sale.number = nextNumber(step, sale.type, sale.tempNumber);
  if (sale.customerId) sale.customerName = (await mustFind(step, 'customers', sale.customerId)).name;

  const manual: ActivityItem[] = [];
  const underpriced: ActivityItem[] = [];
  for (const line of sale.lines) {
    if (!seesCosts(member.role)) line.unitCost = null;
    if (!line.productId) {
      manual.push({ name: line.name });
      continue;
    }
    const product = await mustFind(step, 'products', line.productId);
    line.unitCost ??= product.cost ?? null;
    line.stockMoved = wasTracked(product, context.at);
    if (member.role !== 'owner' && cents(line.unitPrice) < fromBase(cents(product.price), sale.fxRate)) {
      underpriced.push({ name: line.name, unitPrice: line.unitPrice });
    }
  }

  const params = {
    number: sale.number,
    amount: sale.total,
    currency: sale.currency,
    targetDate: sale.date,
    ...(manual.length > 0 && { manual: truncateItems(manual) }),
    ...(underpriced.length > 0 && { underpriced: truncateItems(underpriced) }),
  };
  return {
    changes: addChanges(await post(step, sale), await moveDocumentStock(step, sale)),
    document: sale,
    deed: { action: 'sale.create', params },
  };
}
