/** The statements behind `StoredBooks`. In each, `$1` is the business. */
import type { Needs } from '@/core/book-source';
import { FACT_COLLECTIONS, type Collection, type FactCollection } from '@/core/collections';

import { prepared, type Prepared } from '../db/database';
import { headSql } from './commit';
import { instantSql, itemsJson, recordJson } from './record-sql';
import { tableOf } from './tables';

export type Question = keyof Needs | 'receipts';

/** `open` is spelled as in the partial indexes on open entries. */
const ENTRIES: Record<FactCollection, { kind: string; open: string }> = {
  documents: { kind: 't.type', open: 'greatest(t.due, t.unallocated)' },
  payments: { kind: `'payment'`, open: 't.unallocated' },
  adjustments: { kind: 't.kind', open: 'greatest(t.due, t.unallocated)' },
};

function select(item: string, table: string, condition: string): string {
  return `SELECT ${item} FROM ${table} t WHERE t.business_id = $1 AND ${condition}`;
}

function records(collection: Collection, condition = 'true'): string {
  return select(recordJson(collection), tableOf(collection), condition);
}

function overFacts(query: (collection: FactCollection) => string): string {
  return FACT_COLLECTIONS.map(query).join(' UNION ALL ');
}

function entries(condition: (open: string) => string): string {
  return overFacts((collection) => {
    const { kind, open } = ENTRIES[collection];
    const entry = `json_build_object('id', t.id, 'customerId', t.customer_id, 'kind', ${kind}, 'date', t.date,
      'createdAt', ${instantSql('t.created_at')}, 'open', ${open}::text)::text`;
    return select(entry, tableOf(collection), condition(open));
  });
}

const BY_ID = 't.id = asked';
const ASKED = 'to_json(asked)::text';
const RECEIPT = `json_strip_nulls(json_build_object(
  'id', t.id, 'ok', true, 'tempNumber', t.temp_number, 'number', t.number))::text`;

/** Each answers for the one id `asked`. */
const ANSWERS: Record<Question, string> = {
  customers: records('customers', BY_ID),
  products: records('products', BY_ID),
  suppliers: records('suppliers', BY_ID),
  reminders: records('reminders', BY_ID),
  facts: overFacts((collection) => records(collection, BY_ID)),
  taken: `${overFacts((collection) => select(ASKED, tableOf(collection), BY_ID))}
    UNION ALL ${select(ASKED, 'stock_movements', 't.id = asked::text')}`,
  open: entries((open) => `t.customer_id = asked AND ${open} > 0`),
  receipts: select(RECEIPT, 'write_receipts', BY_ID),
};

const SHOP = [
  `(SELECT ${recordJson('businesses')} FROM businesses t WHERE t.id = $1) AS business`,
  `${itemsJson(records('members'))} AS members`,
  `${headSql('$1')} AS head`,
];

/** Takes a list of ids for each question, and answers each in a column of its name. */
export function lookupStatement(questions: readonly Question[], withShop: boolean): Prepared {
  return prepared(`lookup ${questions.join()} ${withShop}`, () => {
    // OFFSET 0 keeps this one probe of an index for each id, where the planner might read the whole shop.
    const columns = questions.map((question, index) => {
      const answers = `SELECT answer.* FROM unnest($${index + 2}::uuid[]) AS asked,
        LATERAL (${ANSWERS[question]} OFFSET 0) AS answer`;
      return `${itemsJson(answers)} AS ${question}`;
    });
    return `SELECT ${[...(withShop ? SHOP : []), ...columns].join(', ')}`;
  });
}

function listStatement(query: string): Prepared {
  return prepared(query, () => `SELECT ${itemsJson(query)} AS items`);
}

export const CATEGORIES = listStatement(records('categories'));
export const PRODUCTS_IN_CATEGORY = listStatement(records('products', 't.category_id = $2'));
export const ENTRIES_FROM = listStatement(
  entries(() => 't.customer_id = $2 AND t.date >= $3 AND t.voided IS NULL'),
);
