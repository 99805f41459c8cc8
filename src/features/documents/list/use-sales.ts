import { useEffect, useState } from 'react';

import type { DayRange } from '@/core/dates';
import type { DocumentEntry } from '@/core/entries';
import type { Listing } from '@/src/data/history';
import { useBooks, useHistory, useToday, type HistoryAnswer } from '@/src/providers';

import { salesMatcher, type SalesFilter } from './sales-filter';

interface Sales extends HistoryAnswer<Listing<DocumentEntry>> {
  /** Changes when the list answers another question. */
  question: string;
  loadMore: () => void;
}

const FIRST_PAGE = 40;
/** A search that finds little reads every day's list, so it waits for a pause in the typing. */
const TYPING_PAUSE_MS = 200;

export function useSales({ search: typed, type, status }: SalesFilter, range: DayRange): Sales {
  const { store } = useBooks();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [paging, setPaging] = useState({ question: '', limit: FIRST_PAGE });
  const question = JSON.stringify([search, type, status, range]);
  const limit = paging.question === question ? paging.limit : FIRST_PAGE;

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), typed === '' ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const answer = useHistory(
    (history, signal) => {
      const { customers } = store.getState();
      const where = salesMatcher({ search, type, status }, today, (id) => customers.get(id)?.name);
      return history.documentList({ limit, range, where, signal });
    },
    [question, limit, today],
  );

  function loadMore(): void {
    // Each answer is read from the top, so doubling keeps the work of a long scroll linear.
    if (answer.data?.more && !answer.loading) setPaging({ question, limit: limit * 2 });
  }

  return { ...answer, loading: answer.loading || search !== typed.trim(), question, loadMore };
}
