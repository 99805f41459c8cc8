import type { BookSource, KeyedCollection } from '../book-source';
import type { Changes } from '../collections';
import type { Instant } from '../dates';
import { refuse, type ErrorCode } from '../errors';
import type { ActivityParams, Business, Document, Member, Records } from '../records';

/** Who made a write, and when. */
export interface WriteContext {
  writeId: string;
  uid: string;
  email: string;
  deviceId: string;
  /** When it was made, after the server has corrected the phone's clock. */
  at: Instant;
  now: Instant;
  /** Only the server gives final numbers. */
  numbering: 'final' | 'temporary';
}

/** What a rule is given. It only reads, so a refusal at any point leaves nothing behind. */
export interface Step {
  books: BookSource;
  context: WriteContext;
  business: Business;
  member: Member;
  /** Whether the business had Premium when the write was made. */
  premium: boolean;
}

export interface Outcome {
  changes: Changes;
  /** The document that the write made. */
  document?: Pick<Document, 'number' | 'tempNumber'>;
  /** What to log if staff made the write. */
  deed?: { action: string; params: ActivityParams };
}

const UNKNOWN: Record<KeyedCollection, ErrorCode> = {
  customers: 'customer_unknown',
  products: 'product_unknown',
  suppliers: 'supplier_unknown',
  reminders: 'entry_unknown',
};

export async function mustFind<C extends KeyedCollection>(
  step: Step,
  collection: C,
  id: string,
): Promise<Records[C]> {
  return (await step.books.find(collection, id)) ?? refuse(UNKNOWN[collection]);
}
