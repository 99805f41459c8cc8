/** How a phone's books begin and end. */
import { Refusal, problem } from '@/core/errors';

import { openBooks, type BooksSettings } from './books';
import { pictureFilePrefix } from './pictures';
import type { Intent } from './saving';
import { scopeOf, type BooksOwner } from './storage/stored-books';

export type ShopDetails = Omit<Intent<'business.save'>['data'], 'id' | 'logoUrl'>;

/** Removes one user's copy of a business from the phone, unsent writes included. Close the books first. */
export async function eraseBooks(
  settings: BooksOwner & Pick<BooksSettings, 'storage' | 'files'>,
): Promise<void> {
  await scopeOf(settings.storage, settings).removeWhere(() => true);
  await settings.files.removeStartingWith(pictureFilePrefix(settings));
}

/**
 * Sets up a business under the new id `settings.businessId`, or throws a `Refusal`. This one write waits for
 * the server: sales made in a shop that it then refused would have nowhere to go.
 */
export async function foundShop(
  settings: BooksSettings,
  details: ShopDetails,
  logo?: Uint8Array,
): Promise<void> {
  const books = await openBooks(settings);
  try {
    const logoUrl = logo && (await books.pictures.add(logo));
    await books.save([{ type: 'business.save', data: { ...details, id: settings.businessId, logoUrl } }]);
    await books.sync();
    const { refused, sync } = books.store.getState();
    if (!sync.syncedAt) throw new Refusal(refused[0]?.refusal ?? sync.trouble ?? problem('unexpected'));
  } finally {
    await books.close();
  }
}
