import type { Day, DayRange, Instant } from './dates';
import { NO_MONEY, addMoney, cents, money, negated, subtractMoney, type Decimal } from './decimal';
import { compareEntries, type Entry } from './entries';
import type { Customer } from './records';

export interface LedgerRow {
  key: string;
  entry: Entry;
  /** The entry's own amount, or the money that changed hands at the counter with it. */
  part: 'amount' | 'atCounter';
  /** True on the rows that a void adds. */
  reversal: boolean;
  date: Day;
  /** Positive raises the debt. */
  amount: Decimal;
  /** After this row. */
  balance: Decimal;
}

export interface Statement extends DayRange {
  opening: Decimal;
  rows: LedgerRow[];
  closing: Decimal;
}

interface Happening {
  id: string;
  date: Day;
  createdAt: Instant;
  entry: Entry;
  reversal: boolean;
}

/** One customer's rows, oldest first. A void leaves the original rows and adds their reverse on its own date. */
export function ledgerRows(entries: Iterable<Entry>): LedgerRow[] {
  const happenings: Happening[] = [];
  for (const entry of entries) {
    const { id, date, createdAt, voided } = entry;
    happenings.push({ id, date, createdAt, entry, reversal: false });
    if (voided) happenings.push({ id, date: voided.date, createdAt: voided.at, entry, reversal: true });
  }
  happenings.sort((first, second) => compareEntries(first, second) || (first.reversal ? 1 : -1));

  const rows: LedgerRow[] = [];
  let balance = 0n;
  for (const { id, date, entry, reversal } of happenings) {
    for (const part of ['amount', 'atCounter'] as const) {
      const original = entry[part];
      if (original === undefined) continue;
      const amount = reversal ? negated(original) : original;
      balance += cents(amount);
      rows.push({
        key: `${id}/${part}/${reversal}`,
        entry,
        part,
        reversal,
        date,
        amount,
        balance: money(balance),
      });
    }
  }
  return rows;
}

/**
 * Rows newest first, with running balances computed backwards from the customer's `balance`. The balances are
 * therefore correct even when `entries` holds only the newest part of the ledger.
 */
export function buildNewestRows(balance: Decimal, entries: readonly Entry[]): LedgerRow[] {
  const rows = ledgerRows(entries).reverse();
  const offset = subtractMoney(balance, rows[0]?.balance ?? balance);
  return offset === NO_MONEY ? rows : rows.map((row) => ({ ...row, balance: addMoney(row.balance, offset) }));
}

export function statementOf(rows: readonly LedgerRow[], { from, to }: DayRange): Statement {
  const opening = rows.filter((row) => row.date < from).at(-1)?.balance ?? NO_MONEY;
  const within = rows.filter((row) => row.date >= from && row.date <= to);
  return { from, to, opening, rows: within, closing: within.at(-1)?.balance ?? opening };
}

export interface DebtTotals {
  owed: Decimal;
  debtors: number;
  /** What customers have on account, as a positive amount. It is never set off against `owed`. */
  credit: Decimal;
}

export function debtTotals(customers: Iterable<Pick<Customer, 'balance'>>): DebtTotals {
  let owed = 0n;
  let credit = 0n;
  let debtors = 0;
  for (const customer of customers) {
    if (customer.balance === NO_MONEY) continue;
    const balance = cents(customer.balance);
    if (balance < 0n) {
      credit -= balance;
    } else {
      owed += balance;
      debtors += 1;
    }
  }
  return { owed: money(owed), debtors, credit: money(credit) };
}

/** A deleted customer stays listed while their balance is not zero. */
export function isListed(customer: Pick<Customer, 'deleted' | 'balance'>): boolean {
  return !customer.deleted || customer.balance !== NO_MONEY;
}
