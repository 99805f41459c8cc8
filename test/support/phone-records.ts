import { FACT_COLLECTIONS, STANDING_COLLECTIONS } from '@/core/collections';
import { ALL_DAYS } from '@/core/dates';
import type { Books } from '@/src/data/books';

/** Reads every collection but `stockMovements` through the interfaces that screens use. */
export async function readPhoneRecords({ store, history }: Books) {
  const state = store.getState();
  const records = Object.fromEntries(STANDING_COLLECTIONS.map((name) => [name, state[name].all()]));
  for (const name of [...FACT_COLLECTIONS, 'activity'] as const) {
    const scannedRecords = [];
    await history.scan(name, ALL_DAYS, (batch) => void scannedRecords.push(...batch));
    records[name] = scannedRecords;
  }
  return records;
}

export async function readStockMovements({ store, history }: Books) {
  const products = store.getState().products.all();
  const listings = await Promise.all(products.map(({ id }) => history.listMovements(id, Infinity)));
  return listings.flatMap(({ items }) => items);
}
