/** The arithmetic of one customer's ledger. */
import { cents, money, NO_MONEY, sumCents, type Decimal } from '@/core/decimal';
import { compareEntries, type Entry } from '@/core/entries';

/** Newest first. */
export function standingWriteOffs(entries: readonly Entry[]): Entry[] {
  return entries
    .filter(({ kind, voided }) => kind === 'write_off' && !voided)
    .sort((a, b) => compareEntries(b, a));
}

export function totalWrittenOff(writeOffs: readonly Entry[]): Decimal {
  return money(-sumCents(writeOffs, ({ amount }) => amount));
}

/** Credit that only exists because a debt was written off is not the customer's to take back. */
export function refundable(balance: Decimal, writeOffs: readonly Entry[]): Decimal {
  const left = -cents(balance) - cents(totalWrittenOff(writeOffs));
  return left > 0n ? money(left) : NO_MONEY;
}

/** The newest write-offs, as many as it takes to use up `credit`. */
export function writeOffsPaidBy(credit: Decimal, writeOffs: readonly Entry[]): Entry[] {
  const paid: Entry[] = [];
  let left = cents(credit);
  for (const writeOff of writeOffs) {
    if (left <= 0n) break;
    paid.push(writeOff);
    left += cents(writeOff.amount);
  }
  return paid;
}
