/** Recreates a business that was set up after the dump that the server was restored from. */
import { Refusal } from '@/core/errors';
import type { Write } from '@/core/writes';

import { openBooks, type BooksSettings } from './books';
import { Pictures, getPictureUrls } from './pictures';
import { StoredBooks, scopeOf, type BooksOwner } from './storage/stored-books';

type StorageSettings = Pick<BooksSettings, 'storage' | 'newId'>;

export interface RecoverableShop extends BooksOwner {
  name: string;
  /** Every write that this phone made, oldest first. */
  writes: Write[];
}

async function openStoredBooks({ storage, newId }: StorageSettings, owner: BooksOwner): Promise<StoredBooks> {
  return (await StoredBooks.open(scopeOf(storage, owner), newId)).stored;
}

/** Finds, among the closed books `candidates`, a shop that the account `email` set up on this phone. */
export async function findRecoverableShop(
  settings: StorageSettings,
  email: string,
  candidates: readonly BooksOwner[],
): Promise<RecoverableShop | null> {
  for (const candidate of candidates) {
    const stored = await openStoredBooks(settings, candidate);
    const business = await stored.replica.business();
    const member = (await stored.replica.list('members')).find(({ uid }) => uid === candidate.uid);
    if (!business || member?.role !== 'owner' || member.email !== email) continue;

    const queuedWrites = [...stored.outbox.queue.values()].map(({ write }) => write);
    const writes = [...(await stored.readKeptWrites()), ...queuedWrites];
    if (writes[0]?.type === 'business.save') return { ...candidate, name: business.name, writes };
  }
  return null;
}

/** An account that was created again has a new uid, and so empty books. Repeating the copy adds nothing. */
async function copyToNewAccount(settings: BooksSettings, shop: RecoverableShop): Promise<void> {
  const stored = await openStoredBooks(settings, settings);
  await new Pictures(stored.scope, settings).copyFrom(shop, getPictureUrls(shop.writes));
  await stored.outbox.add({ writes: shop.writes, tempCount: 0 });
}

/** Sends the writes of `shop` again as `settings.uid`. Throws a `Refusal` if the sync fails. */
export async function recoverShop(settings: BooksSettings, shop: RecoverableShop): Promise<void> {
  if (shop.uid !== settings.uid) await copyToNewAccount(settings, shop);
  const books = await openBooks(settings);
  await books.sync();
  await books.close();
  const { trouble } = books.store.getState().sync;
  if (trouble) throw new Refusal(trouble);
}
