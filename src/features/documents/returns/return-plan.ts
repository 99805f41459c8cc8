import { compareDecimals, signOf, type Decimal } from '@/core/decimal';
import type { DocLine, Method, Sale } from '@/core/records';
import { returnableQty } from '@/core/returns';

import { wasPaidInFull } from '../document-state';

export interface ReturnableLine {
  /** On the sale, from 0. */
  index: number;
  line: DocLine;
  left: Decimal;
}

export interface ReturnPick {
  qty: Decimal;
  damaged: boolean;
}

/** By the index of the line. */
export type ReturnPicks = Partial<Record<number, ReturnPick>>;

export function returnableLines(sale: Sale): ReturnableLine[] {
  return sale.lines
    .map((line, index) => ({ index, line, left: returnableQty(line) }))
    .filter(({ left }) => signOf(left) > 0);
}

/** Never more than is left: another phone may return the same goods while this one is choosing. */
export function pickOf({ index, left }: ReturnableLine, picks: ReturnPicks): ReturnPick {
  const { qty = '0', damaged = false } = picks[index] ?? {};
  return { qty: compareDecimals(qty, left) > 0 ? left : qty, damaged };
}

export function pickEverything(lines: readonly ReturnableLine[], picks: ReturnPicks): ReturnPicks {
  return Object.fromEntries(lines.map((line) => [line.index, { ...pickOf(line, picks), qty: line.left }]));
}

/** The lines of a `return.create`. */
export function wantedLines(
  lines: readonly ReturnableLine[],
  picks: ReturnPicks,
): (ReturnPick & { index: number })[] {
  return lines
    .map((line) => ({ index: line.index, ...pickOf(line, picks) }))
    .filter(({ qty }) => signOf(qty) > 0);
}

export type Settling = 'onAccount' | 'handBack';

/** What may become of the value. The first is the default. */
export function settlingsOf(sale: Sale): [Settling, ...Settling[]] {
  if (!sale.customerId) return ['handBack'];
  return wasPaidInFull(sale) ? ['onAccount', 'handBack'] : ['onAccount'];
}

export function likelyRefundMethod(sale: Sale): Method {
  return sale.tenders[0]?.method ?? 'cash';
}
