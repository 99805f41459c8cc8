import { factsIn } from '@/core/collections';
import { entryOf } from '@/core/entries';
import { documentPaper } from '@/src/features/documents/document-paper';
import { stationeryOf } from '@/src/features/paper/stationery';

import { testShop } from './test-shop';

/** A test shop that can put its documents on paper. `details` replace the business's own. */
export async function paperShop(details = {}) {
  const shop = await testShop();
  const stationery = stationeryOf({ ...shop.get(shop.businessId), country: 'NG', ...details }, true);
  return {
    ...shop,
    stationery,
    entries: () => factsIn(shop.books.changes()).map(entryOf),
    paperOf: (id, context) => documentPaper(stationery, shop.get(id), context),
  };
}

export const worded = (figures) => figures.map(({ label, value }) => `${label} ${value}`);
