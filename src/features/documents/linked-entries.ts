import { linksOf } from '@/core/allocation';
import { isCreditNote, isSale } from '@/core/collections';
import { unsigned, type Decimal } from '@/core/decimal';
import { compareEntries, entryOf, type Entry } from '@/core/entries';
import type { Fact } from '@/core/records';
import type { History } from '@/src/data/history';

export interface LinkedEntry {
  entry: Entry;
  /** In the shop's currency. */
  amount: Decimal;
}

/** A sale's credit notes and what settled it, a credit note's sale, or what a payment settled. Oldest first. */
export async function linkedEntries(
  history: Pick<History, 'fact' | 'ledger'>,
  fact: Fact,
): Promise<LinkedEntry[]> {
  const wholeIds = [
    ...(isSale(fact) ? fact.creditNoteIds : []),
    ...(isCreditNote(fact) ? [fact.refDocId] : []),
  ];
  const shares = new Map<string, Decimal | null>(
    isCreditNote(fact) ? [] : linksOf(fact).map(({ id, amount }) => [id, amount]),
  );
  for (const id of wholeIds) shares.set(id, null);
  if (shares.size === 0) return [];

  // A link holds no date, and one ledger is cheaper to read than the archive is to search for each.
  const entries = fact.customerId
    ? await history.ledger(fact.customerId)
    : (await Promise.all(wholeIds.map((id) => history.fact(id)))).flatMap((found) =>
        found ? entryOf(found) : [],
      );
  return entries
    .filter(({ id }) => shares.has(id))
    .sort(compareEntries)
    .map((entry) => ({ entry, amount: shares.get(entry.id) ?? unsigned(entry.amount) }));
}
