import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { problemOf, type Problem } from '@/core/errors';
import { useBooks } from '@/src/providers';

import type { PlannedRow } from '../plan/plan-import';
import { saveRows } from '../plan/save-plan';

interface Saving {
  /** How far the last run got. */
  run: { done: number; total: number; isOver: boolean; problem?: Problem } | null;
  /** Answers whether every row was saved. */
  save: (rows: readonly PlannedRow[]) => Promise<boolean>;
  stop: () => void;
}

export function useSaving(): Saving {
  const books = useBooks();
  const control = useRef<AbortController>(null);
  const [run, setRun] = useState<Saving['run']>(null);
  const stop = (): void => control.current?.abort();

  useEffect(() => () => control.current?.abort(), []);
  // Going back stops the import and stays, to show how far it got.
  usePreventRemove(run?.isOver === false, stop);

  async function save(rows: readonly PlannedRow[]): Promise<boolean> {
    const { signal } = (control.current = new AbortController());
    const total = rows.length;
    let done = 0;
    const onSaved = (count: number): void => setRun({ done: (done = count), total, isOver: false });
    onSaved(0);
    const problem = await saveRows(books, rows, { signal, onSaved }).then(() => undefined, problemOf);
    setRun({ done, total, isOver: true, problem });
    return done === total;
  }

  return { run, save, stop };
}
