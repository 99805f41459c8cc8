import { useCallback, useRef, useState } from 'react';

import type { Changes } from '@/core/collections';
import { problemOf, type Problem } from '@/core/errors';
import { useToast } from '@/src/components/feedback';
import type { Intent, SaveOptions } from '@/src/data/saving';

import { useBooks } from './books';

/** `problem` is null for a second tap on a save that is under way: the first tap gets the answer. */
export type SaveResult = { ok: true; changes: Changes } | { ok: false; problem: Problem | null };

interface Options extends SaveOptions {
  /** Shows no toast, for a form that shows the problem itself. */
  quiet?: boolean;
}

interface Saver {
  /** Never throws. */
  save: (intents: Intent | readonly Intent[], options?: Options) => Promise<SaveResult>;
  busy: boolean;
  /** Why the last save was refused, until the next one starts. */
  problem: Problem | null;
}

export function useSave(): Saver {
  const books = useBooks();
  const toast = useToast();
  const underWay = useRef(new Set<string>());
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  const save = useCallback<Saver['save']>(
    async (intents, { quiet, ...options } = {}) => {
      const text = JSON.stringify(intents);
      if (underWay.current.has(text)) return { ok: false, problem: null };
      underWay.current.add(text);
      setBusy(true);
      setProblem(null);
      try {
        return { ok: true, changes: await books.save([intents].flat(), options) };
      } catch (error) {
        if (!quiet) toast.fail(error);
        setProblem(problemOf(error));
        return { ok: false, problem: problemOf(error) };
      } finally {
        underWay.current.delete(text);
        setBusy(underWay.current.size > 0);
      }
    },
    [books, toast],
  );

  return { save, busy, problem };
}
