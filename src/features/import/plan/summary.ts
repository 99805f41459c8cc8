import { cents, money, type Decimal } from '@/core/decimal';

import type { Outcome, PlannedRow } from './plan-import';

export const GROUPS = ['add', 'update', 'noted', 'skip', 'same'] as const satisfies (Outcome | 'noted')[];
export type Group = (typeof GROUPS)[number];

export interface Summary {
  /** A row that is `noted` is in its outcome's group too. */
  groups: Record<Group, PlannedRow[]>;
  toSave: PlannedRow[];
  /** The opening balances to be added, on each side. */
  debts: Decimal;
  credits: Decimal;
}

export function summarise(rows: readonly PlannedRow[]): Summary {
  const groups: Summary['groups'] = { add: [], update: [], noted: [], skip: [], same: [] };
  let [debts, credits] = [0n, 0n];
  for (const row of rows) {
    groups[row.outcome].push(row);
    if (row.outcome !== 'skip' && row.remarks.length > 0) groups.noted.push(row);
    const balance = row.amount && row.changed.includes('balance') ? cents(row.amount) : 0n;
    if (balance > 0n) debts += balance;
    else credits -= balance;
  }
  const toSave = rows.filter(({ intents }) => intents.length > 0);
  return { groups, toSave, debts: money(debts), credits: money(credits) };
}
