import { daysBetween, type Day, type DayRange } from '@/core/dates';
import { refuse } from '@/core/errors';
import { debtTotals, type DebtTotals } from '@/core/ledger';
import type { Document } from '@/core/records';
import { ReportAccumulator, type ReportTotals } from '@/core/report';
import { may } from '@/core/rights';
import type { Books } from '@/src/data/books';

export interface Report extends ReportTotals {
  range: DayRange;
  /** Balances as they are on `generatedOn`, whatever the range. */
  debt: DebtTotals;
  generatedOn: Day;
  /** True if history was still downloading, so documents in the range may be missing. */
  isPartial: boolean;
}

export interface ReportOptions {
  /** Aborting stops the scan and rejects the promise. */
  signal?: AbortSignal;
  /** Receives the fraction of the range that has been read, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A batch is parsed synchronously. This keeps it short when the scan passes from quiet weeks into busy ones. */
const MAX_DAYS_PER_BATCH = 4;

/**
 * Reads only the documents in `range`, unsent writes included. They are summed one storage batch at a time,
 * so memory does not grow with their number and input is handled between batches.
 */
export async function buildReport(
  books: Books,
  range: DayRange,
  { signal, onProgress }: ReportOptions = {},
): Promise<Report> {
  const { me, sync: syncAtStart } = books.store.getState();
  if (!me || !may(me, 'own')) refuse('not_allowed');

  const accumulator = new ReportAccumulator();
  const dayCount = daysBetween(range.from, range.to) + 1;
  const addBatch = (documents: Document[]): void => {
    if (signal?.aborted) throw new Error(`Report aborted: range ${range.from} to ${range.to}`);
    for (const document of documents) accumulator.addDocument(document);
    if (documents[0]) onProgress?.((daysBetween(documents[0].date, range.to) + 1) / dayCount);
  };
  onProgress?.(0);
  await books.history.scan('documents', range, addBatch, MAX_DAYS_PER_BATCH);

  const { customers, products, sync } = books.store.getState();
  const totals = accumulator.getTotals();
  // A line keeps the name that it was sold under. The report shows the product's current name.
  for (const product of Object.values(totals.topProducts).flat()) {
    if (product.productId) product.name = products.get(product.productId)?.name ?? product.name;
  }
  return {
    ...totals,
    range,
    debt: debtTotals(customers.all()),
    generatedOn: books.today(),
    isPartial: syncAtStart.progress !== null || sync.progress !== null,
  };
}
