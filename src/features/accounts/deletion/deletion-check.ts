/** Books stay on a phone after a session ends. This erases them once their account or business is deleted. */
import type { DeletionStatus } from '@/core/account';
import type { BooksOwner } from '@/src/data/storage/stored-books';
import type { KeyValueStorage } from '@/src/services/storage';
import type { BooksKeeper } from '@/src/stores/books-keeper';

/** Indexes the books on this phone, since listing every storage key is slow for a large shop. */
const OWNERS_KEY = 'books-owners';

export async function readBooksOwners(storage: KeyValueStorage): Promise<BooksOwner[]> {
  return JSON.parse((await storage.getItem(OWNERS_KEY)) ?? '[]');
}

function isSameOwner(first: BooksOwner, second: BooksOwner | null): boolean {
  return first.uid === second?.uid && first.businessId === second.businessId;
}

function getCurrentOwner({ api }: BooksKeeper): BooksOwner | null {
  const { account } = api.session.getState();
  return account?.businessId ? { uid: account.uid, businessId: account.businessId } : null;
}

/**
 * Adds the open books to the index and asks the server about all others. Returns the status of the last books
 * that it erased, or null. Throws if the server is unreachable. Calls must not overlap.
 */
export async function eraseDeletedBooks(
  keeper: BooksKeeper,
  storage: KeyValueStorage,
): Promise<DeletionStatus | null> {
  let owners = await readBooksOwners(storage);
  const currentOwner = getCurrentOwner(keeper);
  const otherOwners = owners.filter((owner) => !isSameOwner(owner, currentOwner));
  if (currentOwner && otherOwners.length === owners.length) {
    owners = [...owners, currentOwner];
    await storage.setItem(OWNERS_KEY, JSON.stringify(owners));
  }

  let erasedStatus: DeletionStatus | null = null;
  for (const owner of otherOwners) {
    const status = await keeper.api.callSignedOut<DeletionStatus>({
      url: `/account/deletion/${owner.uid}`,
      params: { businessId: owner.businessId },
    });
    const isDeleted = status.accountDeleted === true || status.businessDeleted === true;
    if (!isDeleted) continue;
    await keeper.eraseClosedBooks(owner);
    owners = owners.filter((other) => other !== owner);
    await storage.setItem(OWNERS_KEY, JSON.stringify(owners));
    erasedStatus = status;
  }
  return erasedStatus;
}
