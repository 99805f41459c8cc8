import { useState } from 'react';

import type { DayRange } from '@/core/dates';
import type { Activity } from '@/core/records';
import type { Listing } from '@/src/data/history';
import { useHistory, type HistoryAnswer } from '@/src/providers';

interface ActivityLog extends HistoryAnswer<Listing<Activity>> {
  /** Changes with `uid` and `range`. */
  filterKey: string;
  loadMore: () => void;
}

const FIRST_PAGE_SIZE = 40;

/** A null `uid` selects every member's entries. */
export function useActivityLog(uid: string | null, range: DayRange): ActivityLog {
  const filterKey = JSON.stringify([uid, range]);
  const [page, setPage] = useState({ filterKey, limit: FIRST_PAGE_SIZE });
  const limit = page.filterKey === filterKey ? page.limit : FIRST_PAGE_SIZE;
  const result = useHistory((history) => history.listActivity({ uid, limit, range }), [filterKey, limit]);

  function loadMore(): void {
    // Each query starts at the newest entry, so doubling `limit` keeps a long scroll linear.
    if (result.data?.more && !result.loading) setPage({ filterKey, limit: limit * 2 });
  }

  return { ...result, filterKey, loadMore };
}
