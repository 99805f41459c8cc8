import { latinDigits } from '@/core/format/digits';

import { fold, getFirstPhone, sideOf, valueOf, wordSet } from './cells';
import { readDay } from './days';
import {
  NAME_FIELDS,
  NUMBER_FIELDS,
  OPTION_FIELDS,
  PHONE_FIELDS,
  hasAny,
  without,
  type Columns,
  type Field,
  type ImportKind,
} from './fields';
import { matchHeader, type HeaderMatch } from './headers';
import { isNumber, normalizeNumber } from './numbers';
import type { Table } from './table';
import words from './words.json';

const SAMPLE_SIZE = 20;
const CODE = wordSet(words.values.code);
const CONTACT = wordSet(words.values.contact);
const ON_CREDIT = wordSet(words.values.onCredit);
/** A second column of the same kind goes to the next field of its group. */
const FIELD_GROUPS: readonly (readonly Field[])[] = [PHONE_FIELDS, OPTION_FIELDS];

const LOOKS_LIKE = {
  email: (text) => /^\S+@\S+$/.test(text),
  side: (text) => sideOf(text) !== null,
  since: (text) => !isNumber(text) && readDay(text, 'dayFirst') !== null,
  phone: (text) => /^\+?\(?(\d[ ()-]{0,2}){9,15}$/.test(latinDigits(getFirstPhone(text))),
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

/** Whether a column's values support its header. `Accounts receivable` may hold an account name, not an amount. */
function isPlausible({ field, exact }: HeaderMatch, sample: readonly string[]): boolean {
  const needsNumbers = field === 'stock' || (!exact && NUMBER_FIELDS.includes(field));
  return needsNumbers ? sample.some((text) => isNumber(normalizeNumber(text, field))) : sample.length > 0;
}

function guessFromHeaders(table: Table, kind: ImportKind): Columns {
  const matches = table.headers
    .flatMap((header, column) => {
      const match = matchHeader(header, kind);
      return match && isPlausible(match, sampleOf(table, column)) ? { ...match, column } : [];
    })
    .sort((a, b) => Number(b.exact) - Number(a.exact) || a.rank - b.rank || a.column - b.column);

  const columns: Columns = {};
  for (const { field, column } of matches) {
    const group = FIELD_GROUPS.find((fields) => fields.includes(field)) ?? [field];
    const free = group.find((each) => columns[each] === undefined);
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

type ColumnFilter = (header: string, column: number) => boolean;

export function guessColumns(table: Table, kind: ImportKind): Columns {
  const columns = withOneBalance(guessFromHeaders(table, kind), table.headers);
  const { balance } = columns;

  const guessFromValues = (
    field: keyof typeof LOOKS_LIKE,
    isEligible: ColumnFilter = () => true,
    minShare = 0.5,
  ): void => {
    if (columns[field] !== undefined) return;
    const found = table.headers.findIndex((header, column) => {
      if (!isEligible(header, column) || Object.values(columns).includes(column)) return false;
      const sample = sampleOf(table, column);
      const isRowNumber = sample.length > 1 && sample.every((value, index) => value === String(index + 1));
      const matchCount = sample.filter(LOOKS_LIKE[field]).length;
      return !isRowNumber && matchCount > sample.length * minShare;
    });
    if (found >= 0) columns[field] = found;
  };

  if (table.headers.every((header) => header === ''))
    WITHOUT_HEADER[kind].forEach((field) => guessFromValues(field));
  // A code column mixes barcodes with the shop's own short codes.
  if (kind === 'products') guessFromValues('barcode', (header) => CODE.has(fold(header)), 0.25);
  if (kind === 'customers') guessFromValues('phone', (header) => CONTACT.has(fold(header)));
  // Only next to the balance: a salutation column also holds `Dr`.
  if (balance !== undefined) guessFromValues('side', (_, column) => Math.abs(column - balance) === 1);
  if (!hasAny(columns, NAME_FIELDS)) guessFromValues('name');
  return columns;
}
