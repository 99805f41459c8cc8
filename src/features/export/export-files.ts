import { nameKey } from '@/core/catalog';
import { ALL_DAYS, compareText, type DayRange } from '@/core/dates';
import { NO_MONEY } from '@/core/decimal';
import { compareEntries } from '@/core/entries';
import { refuse } from '@/core/errors';
import type { DecimalMark } from '@/core/format/parse-amount';
import type { Document, Records } from '@/core/records';
import { may } from '@/core/rights';
import type { Books } from '@/src/data/books';
import { inSlices } from '@/src/features/import/slices';
import type { Translate } from '@/src/i18n/translator';

import { csvFile, csvLine } from './csv';
import {
  customerLayout,
  documentLayout,
  entryLayout,
  productLayout,
  type Layout,
  type LineOfDocument,
} from './layouts';

export const LIST_KINDS = ['customers', 'products'] as const;
export const HISTORY_KINDS = ['documents', 'payments', 'adjustments'] as const;
type HistoryKind = (typeof HISTORY_KINDS)[number];
export type ExportKind = (typeof LIST_KINDS)[number] | HistoryKind;

interface ExportSettings {
  t: Translate;
  mark: DecimalMark;
  /** Narrows history. The lists are always whole. */
  range?: DayRange;
}

function linesOf(document: Document): LineOfDocument[] {
  return document.lines.map((line, index) => ({ document, line, isFirst: index === 0 }));
}

/** The text of a CSV file, or null when it would have no rows. */
export async function exportFile(
  books: Books,
  kind: ExportKind,
  { t, mark, range = ALL_DAYS }: ExportSettings,
): Promise<string | null> {
  const state = books.store.getState();
  if (!state.me || !may(state.me, 'own')) refuse('not_allowed');
  const isHistoryWhole = (): boolean => books.store.getState().sync.progress === null;

  const lineOf = <T>(layout: Layout<T>, item: T): string =>
    csvLine(
      layout.map(([, cell]) => cell(item)),
      mark,
    );
  const fileOf = <T>(layout: Layout<T>, lines: string[]): string | null => {
    const headers = layout.map(([header]) => header);
    return lines.length > 0 ? csvFile([csvLine(headers, mark)].concat(lines)) : null;
  };

  async function list<T extends { name: string }>(layout: Layout<T>, records: T[]): Promise<string | null> {
    const rows: { key: string; line: string }[] = [];
    await inSlices(records, (record) =>
      rows.push({ key: nameKey(record.name), line: lineOf(layout, record) }),
    );
    rows.sort((a, b) => compareText(a.key, b.key) || compareText(a.line, b.line));
    return fileOf(
      layout,
      rows.map(({ line }) => line),
    );
  }

  async function history<K extends HistoryKind, T>(
    of: K,
    layout: Layout<T>,
    rowsOf: (fact: Records[K]) => T[],
  ): Promise<string | null> {
    if (!isHistoryWhole()) refuse('history_arriving');
    const newestFirst: string[][] = [];
    await books.history.scan(of, range, (facts) => {
      const inOrder = [...(facts as Records[K][])].sort(compareEntries);
      newestFirst.push(inOrder.flatMap(rowsOf).map((row) => lineOf(layout, row)));
    });
    if (!isHistoryWhole()) refuse('history_arriving');
    return fileOf(layout, newestFirst.reverse().flat());
  }

  if (kind === 'documents') return history(kind, documentLayout(t), linesOf);
  if (kind === 'products')
    return list(
      productLayout(t, state),
      state.products.all().filter(({ deleted }) => !deleted),
    );
  if (kind !== 'customers') return history(kind, entryLayout(t, state), (fact) => [fact]);

  const customers = state.customers.all().filter(({ deleted, balance }) => !deleted || balance !== NO_MONEY);
  const unsettled = isHistoryWhole() ? customers.filter(({ balance }) => balance !== NO_MONEY) : [];
  const open = await books.history.openEntries(unsettled.map(({ id }) => id));
  return list(
    customerLayout(t, (id) => open.get(id)?.[0]?.date),
    customers,
  );
}
