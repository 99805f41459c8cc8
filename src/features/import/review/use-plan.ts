import { useEffect, useMemo, useReducer, useState } from 'react';

import { useBooks, useBooksState } from '@/src/providers';

import { planImport, type ImportRequest, type Plan } from '../plan/plan-import';
import { summarise, type Summary } from '../plan/summary';

interface Planning {
  plan?: Plan & Summary;
  error?: unknown;
  progress?: number;
}

/** Plans again when the request changes, or Premium does. A plan for anything else is never handed out. */
export function usePlan(request: ImportRequest): Planning & { planAgain: () => void } {
  const books = useBooks();
  const premiumUntil = useBooksState(({ business }) => business?.premiumUntil);
  const [round, planAgain] = useReducer((count: number) => count + 1, 0);
  const job = useMemo(() => ({ request, premiumUntil, round }), [request, premiumUntil, round]);
  const [latest, setLatest] = useState<Planning & { job?: object }>({});

  useEffect(() => {
    const control = new AbortController();
    const { signal } = control;
    const report = (planning: Planning): void => {
      if (!signal.aborted) setLatest({ ...planning, job });
    };
    planImport(books, job.request, { signal, onProgress: (progress) => report({ progress }) }).then(
      (plan) => report({ plan: { ...plan, ...summarise(plan.rows) } }),
      (error: unknown) => report({ error }),
    );
    return () => control.abort();
  }, [books, job]);

  return { ...(latest.job === job && latest), planAgain };
}
