import { useMemo } from 'react';

import { isDocument, isPayment } from '@/core/collections';
import type { Day } from '@/core/dates';
import type { Customer, Fact } from '@/core/records';
import type { Paper } from '@/src/features/paper/paper';
import { useStationery } from '@/src/features/paper/use-stationery';
import { useMark } from '@/src/features/sync';
import { useBooksState, useHistory, type HistoryAnswer } from '@/src/providers';

import { documentPaper } from './document-paper';
import { isRefusedSale } from './document-state';
import { paymentPaper } from './payment-paper';

export interface LiveFact extends Omit<HistoryAnswer<unknown>, 'data'> {
  id: string;
  fact: Fact | null;
  paper: Paper | null;
  customer: Customer | undefined;
  isPending: boolean;
  /** A sale that the server did not take. It is on show, but not in the books. */
  isRefused: boolean;
}

/** Follows a fact through numbering, payments, returns and a void. */
export function useFact(id: string, date?: Day): LiveFact {
  const stationery = useStationery();
  const isArriving = useBooksState(({ sync }) => sync.progress !== null);
  const { data, ...answer } = useHistory(
    async (history) => {
      const found = await history.fact(id, date);
      const hasLedger = found && isPayment(found) && !isArriving;
      return { found, ledger: hasLedger ? await history.ledger(found.customerId) : null };
    },
    [id, date, isArriving],
  );
  const fact = data?.found?.id === id ? data.found : null;
  const ledger = data?.ledger ?? null;
  const customer = useBooksState(({ customers }) => customers.get(fact?.customerId ?? ''));
  const mark = useMark(id);
  const isRefused = isRefusedSale(mark);

  const paper = useMemo(() => {
    if (fact && isDocument(fact)) return documentPaper(stationery, fact, { customer, isRefused });
    return fact && isPayment(fact) ? paymentPaper(stationery, fact, customer ?? null, ledger) : null;
  }, [stationery, fact, customer, isRefused, ledger]);

  return {
    ...answer,
    loading: answer.loading || (!fact && isArriving),
    id,
    fact,
    paper,
    customer,
    isPending: mark === 'pending',
    isRefused,
  };
}
