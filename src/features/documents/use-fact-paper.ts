import type { Day } from '@/core/dates';
import type { Paper } from '@/src/features/paper/paper';

import { useFact } from './use-fact';

/** The live paper of a document or a payment. Null until it is read, and if the books do not have it. */
export function useFactPaper(id: string, date?: Day): Paper | null {
  return useFact(id, date).paper;
}
