import { useState } from 'react';

import type { Listing } from '@/src/data/history';
import { useBooks, useHistory, type HistoryAnswer } from '@/src/providers';

import { addRunningLevels, type MovementWithLevel } from './running-levels';

interface Movements extends HistoryAnswer<Listing<MovementWithLevel>> {
  loadMore: () => void;
}

const INITIAL_LIMIT = 40;

export function useMovements(productId: string): Movements {
  const { store } = useBooks();
  const [limit, setLimit] = useState(INITIAL_LIMIT);

  const result = useHistory(
    async (history) => {
      // Read before the first await, so that the level and the movements come from the same state.
      const currentLevel = store.getState().products.get(productId)?.stockQty ?? '0';
      const { items, more } = await history.listMovements(productId, limit);
      return { items: addRunningLevels(items, currentLevel), more };
    },
    [productId, limit],
  );

  function loadMore(): void {
    // Each query restarts from the newest movement, so doubling the limit keeps a long scroll linear.
    if (result.data?.more && !result.loading) setLimit(limit * 2);
  }

  return { ...result, loadMore };
}
