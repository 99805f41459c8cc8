/** SQL that spells a row, aliased `t`, as the JSON text of its record, so that it can be sent unparsed. */
import type { Collection } from '@/core/collections';
import type { Instant } from '@/core/dates';
import { isPremiumAt } from '@/core/premium';
import type { Business } from '@/core/records';

import { CREDIT_NOTE, FIELDS, SALE, columnsOf, type Column, type Fields } from './tables';

/** A quote inside a JSON string is always escaped, so this can match only the key itself. */
const LINES_WITHOUT_COSTS = `regexp_replace(t.lines::text, ',"unitCost":[^,}]*', '', 'g')`;

export function instantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Puts a value between two of the string literals that `concat` joins. */
function spliced(sql: string): string {
  return `', ${sql}, '`;
}

function valueJson({ name, type, nullable }: Column, withCosts: boolean): string {
  if (name === 'lines' && !withCosts) return spliced(LINES_WITHOUT_COSTS);
  if (type === 'text' || type === 'json' || type === 'boolean' || type === 'integer') {
    const json = type === 'text' ? `to_json(t.${name})` : `t.${name}`;
    if (nullable) return spliced(`coalesce(${json}::text, 'null')`);
    return spliced(type === 'boolean' ? `${json}::text` : json);
  }
  // Ids, decimals, dates and instants travel as strings, and hold nothing that needs escaping.
  const text = type === 'timestamptz' ? instantSql(`t.${name}`) : `t.${name}`;
  return nullable ? spliced(`coalesce('"' || ${text} || '"', 'null')`) : `"${spliced(text)}"`;
}

function objectJson(fields: Fields, withCosts: boolean): string {
  const pairs = columnsOf(fields)
    .filter(({ key }) => withCosts || key !== 'cost')
    .map((column) => `"${column.key}":${valueJson(column, withCosts)}`);
  return `concat('{${pairs.join(',')}}')`;
}

export function recordJson(collection: Collection, withCosts = true): string {
  if (collection !== 'documents') return objectJson(FIELDS[collection], withCosts);
  return `CASE t.type WHEN 'credit_note' THEN ${objectJson(CREDIT_NOTE, withCosts)}
    ELSE ${objectJson(SALE, withCosts)} END`;
}

/** The JSON of only the fields in `keys`, so that PostgreSQL does not read the row's large columns. */
export function buildPartialRecordJson(collection: Collection, keys: readonly string[]): string {
  const buildJson = (fields: Fields): string =>
    objectJson(Object.fromEntries(Object.entries(fields).filter(([key]) => keys.includes(key))), false);
  if (collection !== 'documents') return buildJson(FIELDS[collection]);
  return `CASE t.type WHEN 'credit_note' THEN ${buildJson(CREDIT_NOTE)} ELSE ${buildJson(SALE)} END`;
}

/** The items of a JSON array, without its brackets, from a query with one column. Null if there are none. */
export function itemsJson(query: string): string {
  return `(SELECT string_agg(item, ',') FROM (${query}) AS items (item))`;
}

export function parseItems<T>(items: string | null | undefined): T[] {
  return items ? (JSON.parse(`[${items}]`) as T[]) : [];
}

export function parseBusiness(json: string, now: Instant): Business {
  const business = JSON.parse(json) as Business;
  business.premium = isPremiumAt(business, now);
  return business;
}
