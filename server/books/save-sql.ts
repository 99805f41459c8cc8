import { COLLECTIONS, type Collection } from '@/core/collections';

import { prepared, type Prepared } from '../db/database';
import { FIELDS, columnsOf, tableOf } from './tables';

/** About what a field's name and a short value take as JSON. */
const FIELD_BYTES = 28;

/**
 * PostgreSQL spends time on every table that a statement names, with rows or without. So everyday pushes
 * have statements of their own, and only the rest use the one that names all.
 */
const SHAPES: readonly (readonly Collection[])[] = [
  ['businesses', 'customers', 'documents'],
  ['customers', 'documents', 'payments', 'activity'],
  ['businesses', 'products', 'customers', 'documents', 'stockMovements', 'activity'],
];

export function shapeFor(changed: readonly Collection[]): readonly Collection[] {
  return SHAPES.find((shape) => changed.every((collection) => shape.includes(collection))) ?? COLLECTIONS;
}

function rowsOf(json: string, fields: readonly string[]): string {
  return `ROWS FROM (json_to_recordset(${json}) AS (${fields.join(', ')})) WITH ORDINALITY AS r`;
}

/** The records of the array `json` take the versions that follow `version`, in order. */
function upsert(collection: Collection, json: string, version: string): string {
  const columns = columnsOf(FIELDS[collection]);
  const lengths = columns
    .filter(({ type }) => type === 'text' || type === 'json')
    .map(({ key }) => `coalesce(pg_column_size(r."${key}"), 0)`);
  const key = collection === 'businesses' ? ['id'] : ['business_id', 'id'];
  const values: Record<string, string> = {
    ...Object.fromEntries(columns.map((column) => [column.name, `r."${column.key}"`])),
    [collection === 'businesses' ? 'id' : 'business_id']: '$1',
    version: `${version}::bigint + r.ordinality`,
    size: [columns.length * FIELD_BYTES, ...lengths].join(' + '),
  };
  const names = Object.keys(values);
  const updates = names.filter((name) => !key.includes(name)).map((name) => `${name} = excluded.${name}`);
  const fields = columns.map((column) => `"${column.key}" ${column.type}`);

  return `INSERT INTO ${tableOf(collection)} (${names.join(', ')})
    SELECT ${Object.values(values).join(', ')} FROM ${rowsOf(json, fields)}
    ON CONFLICT (${key.join(', ')}) DO UPDATE SET ${updates.join(', ')}`;
}

/**
 * Takes the business; the commit's version and nonce; the writer's uid and phone; and then, for the receipts
 * and for each collection of the shape, a JSON array and the version after which its items start.
 */
export function saveStatement(shape: readonly Collection[]): Prepared {
  return prepared(`save ${shape.join()}`, () => {
    const upserts = shape.map((collection, index) => {
      const position = 8 + 2 * index;
      return `saved_${index} AS (${upsert(collection, `$${position}`, `$${position + 1}`)})`;
    });
    return `WITH committed AS (INSERT INTO commits (business_id, version, nonce) VALUES ($1::uuid, $2, $3)),
      ${upserts.join(',\n')}
      INSERT INTO write_receipts (business_id, uid, device_id, version, id, temp_number, number)
      SELECT $1, $4::uuid, $5::uuid, $7::bigint + r.ordinality, r.id, r."tempNumber", r.number
      FROM ${rowsOf('$6', ['id uuid', '"tempNumber" text', 'number text'])}`;
  });
}
