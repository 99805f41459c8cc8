import { latinDigits } from '@/core/format/digits';

import { fold, sideOf, valueOf, wordSet } from './cells';
import { readDay } from './days';
import {
  NAME_FIELDS,
  OPTION_FIELDS,
  hasAny,
  without,
  type Columns,
  type Field,
  type ImportKind,
} from './fields';
import { matchHeader } from './headers';
import { isNumber } from './numbers';
import type { Table } from './table';
import words from './words.json';

const SAMPLE_SIZE = 20;
const CODE = wordSet(words.values.code);
const ON_CREDIT = wordSet(words.values.onCredit);
/** A second column of the same kind goes to the next field of its family. */
const FAMILIES: readonly (readonly Field[])[] = [['phone', 'otherPhone'], OPTION_FIELDS];

const LOOKS_LIKE = {
  email: (text) => /^\S+@\S+$/.test(text),
  side: (text) => sideOf(text) !== null,
  since: (text) => !isNumber(text) && readDay(text, 'dayFirst') !== null,
  phone: (text) => /^\+?\(?(\d[ ()-]{0,2}){9,15}$/.test(latinDigits(text)),
  barcode: (text) => /^\d{8,14}$/.test(text),
  name: (text) => /\p{L}/u.test(text) && !isNumber(text),
  balance: isNumber,
  price: isNumber,
} satisfies Partial<Record<Field, (text: string) => boolean>>;

const WITHOUT_HEADER: Record<ImportKind, (keyof typeof LOOKS_LIKE)[]> = {
  customers: ['email', 'side', 'since', 'phone', 'name', 'balance'],
  products: ['barcode', 'name', 'price'],
};

/** A column's first values. */
export function sampleOf({ rows }: Table, column: number, size = SAMPLE_SIZE): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    const value = cells[column] === '' ? '' : valueOf(cells[column]);
    if (value !== '' && sample.push(value) === size) break;
  }
  return sample;
}

function byHeader(table: Table, kind: ImportKind): Columns {
  const claims = table.headers
    .flatMap((header, column) => {
      const match = matchHeader(header, kind);
      const sample = match ? sampleOf(table, column) : [];
      const isUseless = sample.length === 0 || (match?.field === 'stock' && !sample.some(isNumber));
      return match && !isUseless ? { ...match, column } : [];
    })
    .sort((a, b) => Number(b.exact) - Number(a.exact) || a.rank - b.rank || a.column - b.column);

  const columns: Columns = {};
  for (const { field, column } of claims) {
    const family = FAMILIES.find((fields) => fields.includes(field)) ?? [field];
    const free = family.find((each) => columns[each] === undefined);
    if (free) columns[free] = column;
  }
  return columns;
}

/** A balance is one column, or else debit less credit. */
function withOneBalance(columns: Columns, headers: readonly string[]): Columns {
  const { balance, debit, credit } = columns;
  if (balance === undefined && debit !== undefined && credit !== undefined) return columns;
  // On its own, a shop's `Credit` column is what it sold on credit.
  const onCredit = credit !== undefined && ON_CREDIT.has(fold(headers[credit] ?? '')) ? credit : undefined;
  return { ...without(columns, ['debit', 'credit']), balance: balance ?? debit ?? onCredit };
}

export function guessColumns(table: Table, kind: ImportKind): Columns {
  const columns = withOneBalance(byHeader(table, kind), table.headers);

  const byValues = (field: keyof typeof LOOKS_LIKE, allows = (_header: string): boolean => true): void => {
    if (columns[field] !== undefined) return;
    const found = table.headers.findIndex((header, column) => {
      if (!allows(header) || Object.values(columns).includes(column)) return false;
      const sample = sampleOf(table, column);
      const countsRows = sample.length > 1 && sample.every((value, index) => value === String(index + 1));
      return !countsRows && sample.filter(LOOKS_LIKE[field]).length > sample.length / 2;
    });
    if (found >= 0) columns[field] = found;
  };

  if (table.headers.every((header) => header === ''))
    WITHOUT_HEADER[kind].forEach((field) => byValues(field));
  if (kind === 'products') byValues('barcode', (header) => CODE.has(fold(header)));
  if (columns.balance !== undefined) byValues('side');
  if (!hasAny(columns, NAME_FIELDS)) byValues('name');
  return columns;
}
