import type { Day } from '@/core/dates';
import type { Decimal } from '@/core/decimal';
import type { History } from '@/src/data/history';
import type { Intent } from '@/src/data/saving';
import type { BooksState, Table } from '@/src/data/state';

import type { Field } from '../table/fields';
import type { Candidate, Identity, Named } from './matching';
import type { RowReader } from './row-reader';

export interface Shop extends Pick<BooksState, 'customers' | 'products' | 'categories'> {
  history: History;
  country: string | null;
  today: Day;
  newId: () => string;
}

export interface RowWrites {
  /** Saved all together or not at all, so an interrupted import leaves no row half done. */
  intents: Intent[];
  /** What changes on a record that the shop already has. */
  changed: Field[];
  /** The price or the balance, and the barcode or the phone, as the preview shows them. */
  amount: Decimal | null;
  detail: string | null;
}

/** What differs between importing customers and products. Rows are handed to each step in order. */
export interface Importer<Values extends Identity, Existing extends Named> {
  records: Table<Existing>;
  codeOf: (record: Existing) => string | null;
  read: (reader: RowReader) => Values;
  /** Reads whatever `write` needs to know about the records that rows were matched to. */
  lookUp?: (candidates: readonly Candidate<Values, Existing>[]) => Promise<void>;
  write: (candidate: Candidate<Values, Existing>) => RowWrites;
}

/** The values that differ from the record's. An empty cell never clears anything. */
export function differences<T extends Record<string, unknown>>(
  values: T,
  record: { [K in keyof T]?: unknown } | undefined,
): { [K in keyof T]?: NonNullable<T[K]> } {
  const entries = Object.entries(values).filter(([key, value]) => value !== null && value !== record?.[key]);
  return Object.fromEntries(entries) as { [K in keyof T]?: NonNullable<T[K]> };
}
