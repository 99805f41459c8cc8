import type { Entry } from '@/core/entries';
import { useHistory, type HistoryAnswer } from '@/src/providers';

import { standingWriteOffs } from './account';

/** Finding them reads the customer's whole ledger, so it is only done while they matter. */
export function useWriteOffs(customerId: string, matter: boolean): HistoryAnswer<Entry[]> {
  return useHistory(
    async (history) => (matter ? standingWriteOffs(await history.ledger(customerId)) : []),
    [customerId, matter],
  );
}
