/** One statement, and so one snapshot, finds where a page ends in each lane and spells its records. */
import { HISTORY_COLLECTIONS, type Collection } from '@/core/collections';
import type { Member, Role } from '@/core/records';
import { REDACTED_MEMBER_FIELDS, seesCosts, visibleCollections } from '@/core/rights';

import { hasCommitSql, headSql, type Commit } from '../books/commit';
import type { Writer } from '../books/locked-books';
import { itemsJson, recordJson } from '../books/record-sql';
import { tableOf } from '../books/tables';
import { prepared, type Sql } from '../db/database';
import type { Cursor } from './cursor';

/** A lane stops at whichever it reaches first, but always sends one record, however large. */
export const PAGE_LIMITS = { records: 4_000, history: 1_000, bytes: 2 * 1024 * 1024 } as const;
const RECEIPT_BYTES = 40;

interface Lane {
  /** The last version that fits on the page. */
  edge: number | null;
  more: boolean;
}

/** Each collection's column holds the items of its JSON array. */
export interface PageRow extends Partial<Record<Collection | 'included', string | null>> {
  business: string;
  businessVersion: string;
  member: Pick<Member, 'role' | 'status'> | null;
  head: Commit;
  cursorHolds: boolean;
  live: Lane;
  /** Null when the older lane had no turn on this page. */
  older: Lane | null;
}

const [BUSINESS, UID, DEVICE] = ['$1::uuid', '$2::uuid', '$3::uuid'];
const [LIVE, SPLIT, OLDER, LIMIT] = ['$4::bigint', '$5::bigint', '$6::bigint', '$7::bigint'];

interface Source {
  column: string;
  /** The reader's rows, as a FROM and a WHERE. */
  rows: string;
  json: string;
  size: string;
  history: boolean;
}

function rowsOf(table: string, ...conditions: string[]): string {
  return `FROM ${table} t WHERE ${[`t.business_id = ${BUSINESS}`, 't.version > 0', ...conditions].join(' AND ')}`;
}

const IS_OWN_ROW = `t.uid = ${UID}`;

/** The SQL equivalent of the member filter in `visibleChanges`. */
function selectMembers(role: Role): Pick<Source, 'rows' | 'json'> {
  const json = recordJson('members');
  if (role === 'owner') return { rows: rowsOf('members'), json };
  if (role === 'cashier') return { rows: rowsOf('members', IS_OWN_ROW), json };
  const redactedJson = `(${json}::jsonb || '${JSON.stringify(REDACTED_MEMBER_FIELDS)}')::text`;
  return {
    rows: rowsOf('members', 't.uid IS NOT NULL'),
    json: `CASE WHEN ${IS_OWN_ROW} THEN ${json} ELSE ${redactedJson} END`,
  };
}

function listSources(role: Role): Source[] {
  const collections = visibleCollections(role)
    .filter((collection) => collection !== 'businesses')
    .map((collection) => ({
      column: collection,
      ...(collection === 'members'
        ? selectMembers(role)
        : { rows: rowsOf(tableOf(collection)), json: recordJson(collection, seesCosts(role)) }),
      size: 't.size',
      history: HISTORY_COLLECTIONS.some((each) => each === collection),
    }));
  const receipts = {
    column: 'included',
    rows: rowsOf('write_receipts', IS_OWN_ROW, `t.device_id = ${DEVICE}`),
    json: `concat('"', t.id, '"')`,
    size: String(RECEIPT_BYTES),
    history: false,
  };
  return [...collections, receipts];
}

/** Walks the sources together in version order, one row further than the page has room for. */
function lane(
  sources: Source[],
  order: 'ASC' | 'DESC',
  room: string,
  range: (source: Source) => string,
): string {
  const candidates = sources.map((source) => {
    const limit = source.history ? `least(${room}, ${PAGE_LIMITS.history})` : room;
    return `(SELECT t.version, ${source.size} AS size, ${source.history} AS history ${source.rows}
      AND ${range(source)} ORDER BY t.version ${order} LIMIT ${limit} + 1)`;
  });
  return `SELECT ${order === 'ASC' ? 'max' : 'min'}(version) FILTER (WHERE fits) AS edge,
      count(*) FILTER (WHERE NOT fits) > 0 AS more, count(*) AS records, count(*) FILTER (WHERE history) AS history
    FROM (
      SELECT version, history, count(*) OVER so_far <= ${room}
        AND count(*) FILTER (WHERE history) OVER so_far <= ${PAGE_LIMITS.history}
        AND sum(size) OVER so_far - size < ${PAGE_LIMITS.bytes} AS fits
      FROM (${candidates.join(' UNION ALL ')} ORDER BY version ${order} LIMIT ${room} + 1) AS candidates
      WINDOW so_far AS (ORDER BY version ${order} ROWS UNBOUNDED PRECEDING)
    ) AS measured`;
}

function liveStart({ history }: Source): string {
  return history ? `greatest(${LIVE}, ${SPLIT})` : LIVE;
}

function itemsOf(source: Source): string {
  const between = (low: string, high: string, order: string): string =>
    itemsJson(`SELECT ${source.json} ${source.rows} AND t.version BETWEEN ${low} AND ${high}
      ORDER BY t.version ${order}`);
  const live = between(`${liveStart(source)} + 1`, 'live.edge', 'ASC');
  return source.history ? `coalesce(${live}, ${between('older.edge', OLDER, 'DESC')})` : live;
}

function pageSql(role: Role): string {
  const sources = listSources(role);
  const history = sources.filter((source) => source.history);
  const olderHasTurn = `${OLDER} > 0 AND NOT live.more AND live.history = 0`;
  return `SELECT ${recordJson('businesses')} AS business, t.version AS "businessVersion",
      (SELECT json_build_object('role', role, 'status', status) FROM members
        WHERE business_id = ${BUSINESS} AND uid = ${UID} AND NOT deleted) AS member,
      ${headSql(BUSINESS)} AS head, ${hasCommitSql(BUSINESS, '$8', '$9')} AS "cursorHolds",
      to_json(live) AS live, to_json(older) AS older,
      ${sources.map((source) => `${itemsOf(source)} AS "${source.column}"`).join(',\n')}
    FROM businesses t
    CROSS JOIN (${lane(sources, 'ASC', LIMIT, (source) => `t.version > ${liveStart(source)}`)}) AS live
    LEFT JOIN LATERAL (
      SELECT * FROM (${lane(history, 'DESC', `${LIMIT} - live.records`, () => `t.version <= ${OLDER}`)}) AS lane
      WHERE ${olderHasTurn} OFFSET 0
    ) AS older ON true
    WHERE t.id = ${BUSINESS}`;
}

/** Nothing, if the business is gone. */
export async function readPageRow(
  sql: Sql,
  { uid, deviceId }: Writer,
  { businessId, role, live, split, older, commit }: Cursor,
  limit: number,
): Promise<PageRow | undefined> {
  const statement = prepared(`page ${role}`, () => pageSql(role));
  const values = [businessId, uid, deviceId, live, split, older, limit, commit.version, commit.nonce];
  return (await sql.query<PageRow>(statement, values))[0];
}
