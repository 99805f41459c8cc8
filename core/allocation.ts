/**
 * Matches one customer's credits with their charges.
 *
 * Every link is made when the later of its two entries is taken. So to insert or remove an entry, it is
 * enough to undo the links of the entries from that point on and to take those entries again.
 */
import { isAdjustment, isSale } from './collections';
import { NO_MONEY, absolute, cents, least, money, sumCents, type Decimal } from './decimal';
import { compareEntries, effectOf, kindOf, openAmount } from './entries';
import { fromBase, paidAtSale } from './pricing';
import type { EntryKind, Fact, Sale } from './records';

interface Link {
  id: string;
  amount: Decimal;
  /** Of the credit. */
  kind: EntryKind;
}

interface Side {
  fact: Fact;
  isCharge: boolean;
  open: bigint;
  links: Link[];
}

export function linksOf(fact: Fact): Link[] {
  if ('settledBy' in fact && fact.settledBy.length > 0) return fact.settledBy;
  if (!('allocations' in fact)) return [];
  return fact.allocations.map(({ docId, amount }) => ({ id: docId, kind: kindOf(fact), amount }));
}

/** The invoice that a credit settles first. */
export function namedInvoice(fact: Fact): string | null {
  if ('refDocId' in fact) return fact.refDocId;
  return 'docId' in fact ? fact.docId : null;
}

function link(first: Side, second: Side): void {
  const share = least(first.open, second.open);
  if (share === 0n) return;
  const kind = kindOf((first.isCharge ? second : first).fact);
  const amount = money(share);
  first.open -= share;
  second.open -= share;
  first.links.push({ id: second.fact.id, kind, amount });
  second.links.push({ id: first.fact.id, kind, amount });
}

/** A sale's status and `amountPaid`, given what is due on it and what was settled after the sale. */
export function standingOf(
  sale: Pick<Sale, 'tenders' | 'total' | 'fxRate' | 'voided'>,
  due: bigint,
  settled: bigint,
): Pick<Sale, 'status' | 'amountPaid' | 'due'> {
  const paid = paidAtSale(sale);
  if (sale.voided) return { status: 'voided', amountPaid: NO_MONEY, due: NO_MONEY };
  if (due === 0n) return { status: 'paid', amountPaid: sale.total, due: NO_MONEY };
  return {
    status: paid === 0n && settled === 0n ? 'unpaid' : 'partial',
    amountPaid: money(least(paid + fromBase(settled, sale.fxRate), cents(sale.total) - 1n)),
    due: money(due),
  };
}

function written({ fact, isCharge, open, links }: Side): Fact {
  if (isSale(fact)) {
    const settled = sumCents(links, (each) => each.amount);
    return { ...fact, ...standingOf(fact, open, settled), settledBy: links };
  }
  if (isAdjustment(fact) && isCharge) return { ...fact, due: money(open), settledBy: links };
  return {
    ...fact,
    unallocated: money(open),
    allocations: links.map(({ id, amount }) => ({ docId: id, amount })),
  };
}

function hasChanged({ fact, open, links }: Side): boolean {
  const before = linksOf(fact);
  return (
    cents(openAmount(fact)) !== open ||
    before.length !== links.length ||
    links.some(({ id, amount }, index) => before[index]?.id !== id || before[index].amount !== amount)
  );
}

/**
 * Allocates afresh from `pivot`, a new or newly voided fact. `others` must hold every standing entry after
 * it, every entry linked with those or with it, and the earlier open entries that the replay can reach.
 * Returns the pivot, and the others that changed.
 */
export function allocateFrom(pivot: Fact, others: readonly Fact[]): Fact[] {
  const facts = [pivot, ...others].sort(compareEntries);
  const retaken = new Set(facts.slice(facts.indexOf(pivot)).map((fact) => fact.id));
  const sides = new Map<string, Side>();
  const charges = { queue: [] as Side[], next: 0 };
  const credits = { queue: [] as Side[], next: 0 };

  for (const fact of facts) {
    const effect = effectOf(fact);
    const links = retaken.has(fact.id) ? [] : linksOf(fact).filter(({ id }) => !retaken.has(id));
    const open = fact.voided ? 0n : absolute(effect) - sumCents(links, (each) => each.amount);
    const side: Side = { fact, isCharge: effect > 0n, open, links };

    if (retaken.has(fact.id)) {
      const named = sides.get(namedInvoice(fact) ?? '');
      if (named?.isCharge) link(side, named);
      const opposite = side.isCharge ? credits : charges;
      while (side.open > 0n) {
        const oldest = opposite.queue[opposite.next];
        if (!oldest) break;
        link(side, oldest);
        if (oldest.open === 0n) opposite.next += 1;
      }
    }
    sides.set(fact.id, side);
    (side.isCharge ? charges : credits).queue.push(side);
  }

  return [...sides.values()].filter((side) => side.fact === pivot || hasChanged(side)).map(written);
}
