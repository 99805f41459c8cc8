/** Creates and revokes links. Both also update the customer's record, which syncs the URL to every phone. */
import { randomBytes, randomUUID } from 'node:crypto';

import { buildActivity } from '@/core/apply/activity';
import { refuse } from '@/core/errors';
import { isListed } from '@/core/ledger';
import type { Customer, Role } from '@/core/records';

import { LockedBooks } from '../books/locked-books';
import type { Context } from '../context';

/** Short, because the URL is sent by SMS. */
export const PAGE_PATH = '/s';

/** 128 bits in hexadecimal: messaging apps may cut a trailing `-` or `_` of base64url off a link. */
const TOKEN_BYTES = 16;
export const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export interface LinkRequest {
  businessId: string;
  customerId: string;
  /** The caller's. */
  uid: string;
  role: Role;
}

async function saveStatementUrl(
  books: LockedBooks,
  { uid, role }: LinkRequest,
  customer: Customer,
  statementUrl: string | null,
): Promise<void> {
  if (customer.statementUrl === statementUrl) return;
  books.commit({ customers: [{ ...customer, statementUrl }] });
  if (role !== 'owner') {
    const business = (await books.business()) ?? refuse('no_business');
    const context = { writeId: randomUUID(), uid, at: books.now };
    const event = {
      action: statementUrl ? 'customer.link' : 'customer.unlink',
      params: { name: customer.name },
    };
    books.commit({ activity: [buildActivity({ business, context }, event, customer.id)] });
  }
  await books.save();
}

/** Idempotent: a customer keeps one token until it is revoked. */
export function createLink({ db, settings }: Context, request: LinkRequest): Promise<string> {
  const { businessId, customerId } = request;
  return db.locking({ table: 'businesses', id: businessId }, async (sql) => {
    const books = await LockedBooks.open(sql, businessId, { customers: [customerId] });
    const customer = await books.find('customers', customerId);
    if (!customer || !isListed(customer)) refuse('not_found');

    const [existing] = await sql.query<{ token: string }>(
      'SELECT token FROM statement_links WHERE business_id = $1 AND customer_id = $2',
      [businessId, customerId],
    );
    const token = existing?.token ?? randomBytes(TOKEN_BYTES).toString('hex');
    if (!existing) {
      const values = [businessId, customerId, token];
      await sql.query(
        'INSERT INTO statement_links (business_id, customer_id, token) VALUES ($1, $2, $3)',
        values,
      );
    }

    const url = `${settings.publicUrl}${PAGE_PATH}/${token}`;
    await saveStatementUrl(books, request, customer, url);
    return url;
  });
}

/** Idempotent: succeeds for a customer who has no link. */
export function revokeLink({ db }: Context, request: LinkRequest): Promise<void> {
  const { businessId, customerId } = request;
  return db.locking({ table: 'businesses', id: businessId }, async (sql) => {
    const books = await LockedBooks.open(sql, businessId, { customers: [customerId] });
    const customer = (await books.find('customers', customerId)) ?? refuse('not_found');
    await sql.query('DELETE FROM statement_links WHERE business_id = $1 AND customer_id = $2', [
      businessId,
      customerId,
    ]);
    await saveStatementUrl(books, request, customer, null);
  });
}
