/** Reads what a link shows. The cost depends on `MAX_ROW_COUNT`, not on the length of the ledger. */
import { FACT_COLLECTIONS, type FactCollection } from '@/core/collections';
import { entryOf } from '@/core/entries';
import { field } from '@/core/fields';
import { buildNewestRows, isListed, type LedgerRow } from '@/core/ledger';
import type { Business, Customer, Fact } from '@/core/records';

import { buildPartialRecordJson, itemsJson, parseItems } from '../books/record-sql';
import { tableOf } from '../books/tables';
import { prepared, type Sql } from '../db/database';
import { TOKEN_PATTERN } from './links';

export const MAX_ROW_COUNT = 50;

/** These three allowlists are all that is read, so notes, lines, costs and credit limits never reach the page. */
const SHOP_KEYS = [
  'id',
  'name',
  'logoUrl',
  'address',
  'phone',
  'bank',
  'footer',
  'currency',
  'language',
  'country',
  'timeZone',
] as const;
const CUSTOMER_KEYS = ['name', 'balance', 'deleted'] as const;
const FACT_KEYS = [
  'id',
  'date',
  'createdAt',
  'voided',
  'type',
  'kind',
  'number',
  'dueDate',
  'amount',
  'baseTotal',
  'fxRate',
  'tenders',
  'method',
  'refundMethod',
];

export type PublicShop = Pick<Business, (typeof SHOP_KEYS)[number]>;
type PublicCustomer = Pick<Customer, (typeof CUSTOMER_KEYS)[number]>;

export interface LinkedStatement {
  shop: PublicShop;
  customer: PublicCustomer;
  /** Newest first. A longer ledger has one row beyond `MAX_ROW_COUNT`, whose balance is brought forward. */
  rows: LedgerRow[];
}

/** A void adds rows on its own date, so the newest rows come from the newest facts and the newest voids. */
function buildNewestFactsSql(collection: FactCollection): string {
  const buildSelect = (condition: string, order: string): string =>
    `(SELECT ${buildPartialRecordJson(collection, FACT_KEYS)} FROM ${tableOf(collection)} t
      WHERE t.business_id = link.business_id AND t.customer_id = link.customer_id AND ${condition}
      ORDER BY ${order}, t.id DESC LIMIT ${MAX_ROW_COUNT + 1})`;
  // Each condition implies the predicate of the partial index that has this order.
  return `${buildSelect(`t.date > '-infinity'`, 't.date DESC, t.created_at DESC')}
    UNION ${buildSelect('t.voided IS NOT NULL', `t.voided->>'date' DESC, t.voided->>'at' DESC`)}`;
}

/** One statement, and so one snapshot: the balance always agrees with the rows. */
export const STATEMENT_QUERY = prepared(
  'linked statement',
  () => `SELECT
    (SELECT ${buildPartialRecordJson('businesses', SHOP_KEYS)}::json FROM businesses t
      WHERE t.id = link.business_id) AS shop,
    (SELECT ${buildPartialRecordJson('customers', CUSTOMER_KEYS)}::json FROM customers t
      WHERE t.business_id = link.business_id AND t.id = link.customer_id) AS customer,
    ${itemsJson(FACT_COLLECTIONS.map(buildNewestFactsSql).join(' UNION '))} AS facts
    FROM statement_links link WHERE link.token = $1`,
);

/** Null for a malformed, unknown or revoked token, and for a customer who is deleted and settled. */
export async function readStatement(sql: Sql, token: string): Promise<LinkedStatement | null> {
  if (!TOKEN_PATTERN.test(token)) return null;
  const [result] = await sql.query<Omit<LinkedStatement, 'rows'> & { facts: string | null }>(
    STATEMENT_QUERY,
    [token],
  );
  if (!result || !isListed(result.customer)) return null;

  const { shop, customer, facts } = result;
  const entries = parseItems<Fact>(facts).map(entryOf);
  return { shop, customer, rows: buildNewestRows(customer.balance, entries).slice(0, MAX_ROW_COUNT + 1) };
}

/** Null unless `logoUrl` names an uploaded picture: the page never loads an image from another host. */
export function getLogoId({ logoUrl }: PublicShop): string | null {
  return field.id.safeParse(logoUrl?.match(/^\/pictures\/(.+)$/)?.[1]).data ?? null;
}
