/** Says what a table would add, update and skip. Nothing is saved here. */
import { instantAt } from '@/core/dates';
import { refuse } from '@/core/errors';
import { field } from '@/core/fields';
import { isPremiumAt } from '@/core/premium';
import { may } from '@/core/rights';
import type { Books } from '@/src/data/books';

import { inSlices, type Pace } from '../slices';
import {
  BALANCE_FIELDS,
  PREMIUM_FIELDS,
  hasAny,
  without,
  type Columns,
  type ImportKind,
} from '../table/fields';
import { findSpelling, type Answers, type Question } from '../table/spelling';
import { isTotal, type Table } from '../table/table';
import { customerImporter } from './customers';
import type { Importer, RowWrites, Shop } from './importer';
import { idFrom, identityKey, matchRecords, type Candidate, type Identity, type Named } from './matching';
import { productImporter } from './products';
import type { Remark } from './remarks';
import { RowReader } from './row-reader';

export interface ImportRequest {
  kind: ImportKind;
  table: Table;
  columns: Columns;
  answers: Answers;
}

/** `same`: the shop already has the record just as the row gives it. */
export type Outcome = 'add' | 'update' | 'same' | 'skip';

export interface PlannedRow extends RowWrites {
  number: number;
  name: string;
  outcome: Outcome;
  remarks: Remark[];
}

export interface Plan {
  rows: PlannedRow[];
  /** The rows are a guess until each of these has its answer. */
  questions: Question[];
  /** Whether columns were passed over for want of Premium (products) or of the right to adjust (customers). */
  withheld: boolean;
}

const RULED_LINE = /^[-–—=_*.`~\s]+$/;
const NO_WRITES: RowWrites = { intents: [], changed: [], amount: null, detail: null };

function candidateReader<V extends Identity, E extends Named>(
  kind: ImportKind,
  importer: Importer<V, E>,
): (reader: RowReader) => Candidate<V, E> {
  const firstRows = new Map<string, number>();
  return (reader) => {
    const values = importer.read(reader);
    const key = identityKey(values);
    const given = reader.ownId;
    // A row copied in a spreadsheet brings along an id that is not its own.
    const ownId = given && !firstRows.has(given) ? given : undefined;
    const id = ownId ?? idFrom(kind, key);
    const twin = ownId ? undefined : (firstRows.get(key) ?? firstRows.get(id));

    if (
      !ownId &&
      !(values.name && values.code && kind === 'customers') &&
      isTotal(values.name || reader.firstText())
    ) {
      reader.fault = { code: 'total' };
    }
    if (values.name === '' || (!ownId && RULED_LINE.test(values.name))) reader.skip({ code: 'noName' });
    reader.checked('name', values.name, field.name);
    if (twin) reader.skip({ code: 'repeated', row: twin });
    if (!reader.fault) firstRows.set(key, reader.number).set(id, reader.number);
    return { reader, values, id };
  };
}

function plannedRow<V extends Identity, E extends Named>(
  candidate: Candidate<V, E>,
  importer: Importer<V, E>,
): PlannedRow {
  const { reader, values, existing } = candidate;
  const writes = reader.fault ? NO_WRITES : importer.write(candidate);
  const row = { ...writes, number: reader.number, name: values.name || reader.firstText() };
  if (reader.fault) return { ...row, outcome: 'skip', remarks: [reader.fault] };
  const change = existing && !existing.deleted ? 'update' : 'add';
  return { ...row, outcome: writes.intents.length > 0 ? change : 'same', remarks: reader.notes };
}

export async function planImport(
  books: Books,
  request: ImportRequest,
  { signal, onProgress }: Pace = {},
): Promise<Plan> {
  const { kind, table, answers } = request;
  const { business, me, customers, products, categories } = books.store.getState();
  if (!business || !me) refuse('no_business');
  if (kind === 'products' && !may(me, 'catalog')) refuse('not_allowed');

  const closed = [
    ...(isPremiumAt(business, instantAt(books.now())) ? [] : PREMIUM_FIELDS),
    ...(may(me, 'void') ? [] : BALANCE_FIELDS),
  ];
  const columns = without(request.columns, closed);
  const { spelling, questions } = await findSpelling(table, columns, answers, { signal });

  async function planRows<V extends Identity, E extends Named>(
    importer: Importer<V, E>,
  ): Promise<PlannedRow[]> {
    const read = candidateReader(kind, importer);
    const candidates: Candidate<V, E>[] = [];
    await inSlices(table.rows, (row) => candidates.push(read(new RowReader(row, columns, spelling))), {
      signal,
      onProgress,
    });
    const usable = candidates.filter(({ reader }) => !reader.fault);
    await matchRecords(usable, importer.records, importer.codeOf, { signal });
    await importer.lookUp?.(usable);
    const rows: PlannedRow[] = [];
    await inSlices(candidates, (candidate) => rows.push(plannedRow(candidate, importer)), { signal });
    return rows;
  }

  const shop: Shop = {
    customers,
    products,
    categories,
    history: books.history,
    country: business.country,
    today: books.today(),
    newId: books.newId,
  };
  const rows = await (kind === 'products'
    ? planRows(productImporter(shop, table.headers[columns.category ?? -1]))
    : planRows(await customerImporter(shop)));
  return { rows, questions, withheld: hasAny(request.columns, closed) };
}
