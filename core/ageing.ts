/** Splits debts by how many days late they are. */
import { daysBetween, type Day } from './dates';
import { cents, least, type Decimal } from './decimal';
import type { Entry } from './entries';

export const AGE_BANDS = ['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];
export type CentsByBand = Record<AgeBand, bigint>;

type OpenCharge = Pick<Entry, 'date' | 'dueDate' | 'open'>;

export interface AgedDebt {
  /** Of the most overdue charge. 0 when nothing is late. */
  daysLate: number;
  centsByBand: CentsByBand;
}

export function getAgeBand(daysLate: number): AgeBand {
  if (daysLate <= 0) return 'notDue';
  if (daysLate <= 30) return 'upTo30';
  if (daysLate <= 60) return 'upTo60';
  return daysLate <= 90 ? 'upTo90' : 'over90';
}

function createEmptyBands(): CentsByBand {
  return { notDue: 0n, upTo30: 0n, upTo60: 0n, upTo90: 0n, over90: 0n };
}

/**
 * The bands always add up to `balance`, which must be positive. A new phone has balances before it has the
 * oldest entries, so any part that `openCharges` does not cover counts as late as the most overdue of them.
 */
export function calculateAgedDebt(
  balance: Decimal,
  openCharges: readonly OpenCharge[],
  today: Day,
): AgedDebt {
  const centsByBand = createEmptyBands();
  let remainingCents = cents(balance);
  let daysLate = 0;
  for (const { date, dueDate, open } of openCharges) {
    // An opening balance or a refund has no `dueDate`: it is due on its own date.
    const chargeDaysLate = daysBetween(dueDate ?? date, today);
    const chargeCents = least(cents(open), remainingCents);
    centsByBand[getAgeBand(chargeDaysLate)] += chargeCents;
    remainingCents -= chargeCents;
    daysLate = Math.max(daysLate, chargeDaysLate);
  }
  centsByBand[getAgeBand(daysLate)] += remainingCents;
  return { daysLate, centsByBand };
}

export function sumBands(debts: readonly AgedDebt[]): CentsByBand {
  const totals = createEmptyBands();
  for (const { centsByBand } of debts) {
    for (const band of AGE_BANDS) totals[band] += centsByBand[band];
  }
  return totals;
}
