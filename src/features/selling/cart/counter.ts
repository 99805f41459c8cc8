/**
 * The sale being served, and the parked ones. Each cart stays in a draft of its own from its first item until
 * its save removes that draft. Parking and resuming only rewrite one list of the drafts' names, so no crash
 * can leave a cart in two places or in none.
 */
import { instantAt, type Instant } from '@/core/dates';
import type { Drafts } from '@/src/data/drafts';
import type { Sources } from '@/src/data/saving';

import type { Cart } from './cart';

export interface ParkedSale {
  draftName: string;
  parkedAt: Instant;
  cart: Cart;
}

export interface Counter {
  /** The draft of the sale being served. */
  draftName: string;
  /** Newest first. */
  parked: ParkedSale[];
}

interface Queue {
  serving: string;
  parked: Omit<ParkedSale, 'cart'>[];
}

interface Keeping extends Sources {
  drafts: Pick<Drafts, 'read' | 'write' | 'remove'>;
}

const QUEUE = 'sale-queue';
export const FIRST_COUNTER: Counter = { draftName: 'sale', parked: [] };

async function readQueue({ drafts }: Keeping): Promise<Queue> {
  return (await drafts.read<Queue>(QUEUE)) ?? { serving: FIRST_COUNTER.draftName, parked: [] };
}

/** A place whose cart was saved, emptied or thrown away drops out. */
async function withCarts({ drafts }: Keeping, places: Queue['parked']): Promise<ParkedSale[]> {
  const carts = await Promise.all(places.map(({ draftName }) => drafts.read<Cart>(draftName)));
  return places.flatMap((place, index) => {
    const cart = carts[index];
    return cart && cart.lines.length > 0 ? { ...place, cart } : [];
  });
}

/** Parks the draft `from`, and serves a parked sale or a new one. */
export async function serve(
  books: Keeping,
  from: string,
  draftName = `sale-${books.newId()}`,
): Promise<Counter> {
  const queue = await readQueue(books);
  // They differ if another New Sale screen was opened over the caller's.
  const leaving = new Set([from, queue.serving]);
  const others = [...leaving]
    .map((name) => ({ draftName: name, parkedAt: instantAt(books.now()) }))
    .concat(queue.parked.filter((place) => !leaving.has(place.draftName)))
    .filter((place) => place.draftName !== draftName);
  const parked = await withCarts(books, others);
  const next: Queue = { serving: draftName, parked: parked.map(({ cart, ...place }) => place) };
  await books.drafts.write(QUEUE, next);
  return { draftName, parked };
}

/**
 * A cart with no items is forgotten, so that its customer is not given the next person's sale. A sale for
 * `customerId` parks anyone else's.
 */
export async function openCounter(books: Keeping, customerId?: string): Promise<Counter> {
  const { serving, parked } = await readQueue(books);
  const cart = await books.drafts.read<Cart>(serving);
  if (cart?.lines.length === 0) await books.drafts.remove(serving);
  else if (cart && customerId && cart.customerId !== customerId) return serve(books, serving);
  return { draftName: serving, parked: await withCarts(books, parked) };
}
