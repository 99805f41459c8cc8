import type { Changes } from '../collections';
import { dayIn, type Day } from '../dates';
import { negated, quantity, thousandths } from '../decimal';
import type { Document, Product, StockMovement } from '../records';
import type { WriteData } from '../writes';
import { truncateItems } from './activity';
import { mustFind, type Outcome, type Step } from './step';

type Move = Pick<StockMovement, 'id' | 'productId' | 'type' | 'qtyDelta'> & Partial<StockMovement>;

/** The only way that a stock level changes, so each level is the sum of its product's movements. */
async function move(step: Step, date: Day, moves: readonly Move[]): Promise<Changes> {
  if (moves.length === 0) return {};
  const { at, uid } = step.context;
  const blank = {
    unitCost: null,
    supplierId: null,
    docId: null,
    docNumber: null,
    reversal: false,
    note: null,
  };
  const products = new Map<string, Product>();

  for (const { productId, type, qtyDelta, unitCost } of moves) {
    const product = products.get(productId) ?? { ...(await mustFind(step, 'products', productId)) };
    products.set(productId, product);
    product.stockQty = quantity(thousandths(product.stockQty) + thousandths(qtyDelta));
    if (type === 'receive' && at >= (product.costAt ?? ''))
      Object.assign(product, { cost: unitCost, costAt: at });
  }
  return {
    products: [...products.values()],
    stockMovements: moves.map((each) => ({ ...blank, ...each, date, at, by: uid })),
  };
}

/** Moves the stock of a document's lines or, once it is voided, moves exactly that stock back. */
export function moveDocumentStock(step: Step, document: Document): Promise<Changes> {
  const reversal = document.voided !== null;
  const type = document.type === 'credit_note' ? 'return' : 'sale';
  const comesIn = (type === 'return') !== reversal;
  const moves: Move[] = [];
  document.lines.forEach(({ stockMoved, productId, qty, unitCost = null }, index) => {
    if (!stockMoved || !productId) return;
    moves.push({
      id: `${document.id}:${index}${reversal ? ':void' : ''}`,
      productId,
      type,
      qtyDelta: comesIn ? qty : negated(qty),
      unitCost,
      docId: document.id,
      docNumber: document.number,
      reversal,
    });
  });
  return move(step, document.voided?.date ?? document.date, moves);
}

function dayOf({ business, context }: Step): Day {
  return dayIn(business.timeZone, Date.parse(context.at));
}

export async function receiveStock(step: Step, data: WriteData<'stock.receive'>): Promise<Outcome> {
  const supplierId = data.supplierId ? (await mustFind(step, 'suppliers', data.supplierId)).id : null;
  // The first movement carries the delivery's own id, which marks that id as taken.
  const moves = data.lines.map((line, index): Move => ({
    id: index === 0 ? data.id : `${data.id}:${index}`,
    productId: line.productId,
    type: 'receive',
    qtyDelta: line.qty,
    unitCost: line.unitCost,
    supplierId,
  }));
  const changes = await move(step, dayOf(step), moves);
  const names = new Map(changes.products?.map(({ id, name }) => [id, name]));
  const items = truncateItems(
    data.lines.map(({ productId, qty }) => ({ name: names.get(productId) ?? '', qty })),
  );
  const params = { items, ...(names.size === 1 && { productId: data.lines[0]?.productId }) };
  return { changes, deed: { action: 'stock.receive', params } };
}

export async function adjustStock(step: Step, data: WriteData<'stock.adjust'>): Promise<Outcome> {
  const { name } = await mustFind(step, 'products', data.productId);
  return {
    changes: await move(step, dayOf(step), [{ ...data, type: 'adjust', note: data.note || null }]),
    deed: { action: 'stock.adjust', params: { name, change: data.qtyDelta, productId: data.productId } },
  };
}
