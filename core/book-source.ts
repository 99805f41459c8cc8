import type { Day } from './dates';
import type { EntryRef } from './entries';
import type { Business, Fact, Product, Records } from './records';
import { createsFact, type Command } from './writes';

export type ListedCollection = 'members' | 'categories';
export type KeyedCollection = 'customers' | 'products' | 'suppliers' | 'reminders';

/** Everything that the rules read about one business: PostgreSQL on the server, storage on a phone. */
export interface BookSource {
  business(): Promise<Business | null>;
  list<C extends ListedCollection>(collection: C): Promise<readonly Records[C][]>;
  find<C extends KeyedCollection>(collection: C, id: string): Promise<Records[C] | null>;
  productsIn(categoryId: string): Promise<readonly Product[]>;
  /** Documents, payments and adjustments, in any order. Unknown ids are left out. */
  facts(ids: readonly string[]): Promise<readonly Fact[]>;
  /** Whether a document, payment, adjustment or stock movement has this id. */
  isTaken(id: string): Promise<boolean>;
  /** A customer's entries with something due or waiting, in any order. */
  openEntries(customerId: string): Promise<readonly EntryRef[]>;
  /** A customer's entries from a date on that are not voided, in any order. */
  entriesFrom(customerId: string, date: Day): Promise<readonly EntryRef[]>;
}

/** Ids by the question that will be asked about them. `open` holds customers who get a credit. */
export type Needs = Record<KeyedCollection | 'facts' | 'taken' | 'open', Set<string>>;

const SAVED_IN: Partial<Record<Command['type'], keyof Needs>> = {
  'customer.save': 'customers',
  'customer.remind': 'customers',
  'product.save': 'products',
  'supplier.save': 'suppliers',
  'reminder.save': 'reminders',
  'document.void': 'facts',
  'payment.void': 'facts',
  'adjustment.void': 'facts',
};

/** What a batch names outright, so that a source can fetch it in one go. The rules may still ask for more. */
export function needsOf(commands: Iterable<Command>): Needs {
  const needs: Needs = {
    customers: new Set(),
    products: new Set(),
    suppliers: new Set(),
    reminders: new Set(),
    facts: new Set(),
    taken: new Set(),
    open: new Set(),
  };
  const need = (question: keyof Needs | undefined, id: string | null | undefined): void => {
    if (question && id) needs[question].add(id);
  };

  for (const { type, data } of commands) {
    need(createsFact(type) ? 'taken' : SAVED_IN[type], data.id);
    if ('customerId' in data) need('customers', data.customerId);
    if ('supplierId' in data) need('suppliers', data.supplierId);
    if (type === 'stock.adjust') need('products', data.productId);
    if (type === 'return.create') need('facts', data.refDocId);
    if (type === 'payment.create') need('facts', data.docId);
    if (type === 'payment.create' || type === 'adjustment.create') need('open', data.customerId);
    if (type === 'sale.create' || type === 'stock.receive') {
      for (const line of data.lines) need('products', line.productId);
    }
  }
  return needs;
}
