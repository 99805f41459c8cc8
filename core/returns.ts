import { cents, divideRounded, money, quantity, subtractMoney, thousandths, type Decimal } from './decimal';
import { refuse } from './errors';
import { totalsOf } from './pricing';
import type { DocLine, ReturnedLine, Sale, Totals } from './records';
import type { WriteData } from './writes';

export interface PricedReturn {
  /** The credit note's lines and totals. */
  lines: ReturnedLine[];
  totals: Totals;
  /** The sale's lines, with this return counted in. */
  saleLines: DocLine[];
}

export function returnableQty(line: DocLine): Decimal {
  return quantity(thousandths(line.qty) - thousandths(line.returnedQty));
}

export function withReturned(line: DocLine, change: bigint): DocLine {
  return { ...line, returnedQty: quantity(thousandths(line.returnedQty) + change) };
}

function returnedWorth(line: DocLine): bigint {
  return divideRounded(cents(line.lineTotal) * thousandths(line.returnedQty), thousandths(line.qty));
}

/** Everything returned so far, priced as the sale was: the sum of its standing credit notes. */
export function returnedTotals(sale: Sale, lines: readonly DocLine[] = sale.lines): Totals {
  return totalsOf(
    lines.reduce((sum, line) => sum + returnedWorth(line), 0n),
    sale,
  );
}

/** A credit note is the growth of `returnedTotals`, so the parts always add up to the sale. */
export function priceReturn(sale: Sale, wanted: WriteData<'return.create'>['lines']): PricedReturn {
  const saleLines = [...sale.lines];
  const lines = wanted.map(({ index, qty, damaged = false }): ReturnedLine => {
    const line = saleLines[index] ?? refuse('line_unknown');
    const left = returnableQty(line);
    if (thousandths(qty) > thousandths(left)) refuse('return_exceeds_sold', { left, name: line.name });
    const counted = withReturned(line, thousandths(qty));
    saleLines[index] = counted;
    const lineTotal = money(returnedWorth(counted) - returnedWorth(line));
    return {
      ...line,
      qty,
      lineTotal,
      returnedQty: '0',
      stockMoved: line.stockMoved && !damaged,
      index,
      damaged,
    };
  });

  const before = returnedTotals(sale);
  const totals = returnedTotals(sale, saleLines);
  for (const key of Object.keys(totals) as (keyof Totals)[])
    totals[key] = subtractMoney(totals[key], before[key]);
  return { lines, totals, saleLines };
}
