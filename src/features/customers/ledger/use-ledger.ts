import type { Entry } from '@/core/entries';
import { buildNewestRows, type LedgerRow } from '@/core/ledger';
import type { Customer } from '@/core/records';
import { useBooks, useHistory, type HistoryAnswer } from '@/src/providers';

import { standingWriteOffs } from '../account';

interface Ledger {
  rows: LedgerRow[];
  writeOffs: Entry[];
}

export function useLedger(customer: Customer): HistoryAnswer<Ledger> {
  const { store } = useBooks();
  return useHistory(
    async (history) => {
      // Taken in the same moment as the entries: the rendered balance can be one change behind them.
      const { balance } = store.getState().customers.get(customer.id) ?? customer;
      const entries = await history.ledger(customer.id);
      return { rows: buildNewestRows(balance, entries), writeOffs: standingWriteOffs(entries) };
    },
    [customer.id],
  );
}
