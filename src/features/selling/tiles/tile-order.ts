import { isSale } from '@/core/collections';
import { compareText, type Day } from '@/core/dates';
import type { Document, Product } from '@/core/records';
import type { Books } from '@/src/data/books';
import { listChangedRecords } from '@/src/data/incremental-sort';
import type { Table } from '@/src/data/state';
import { listProductsByName } from '@/src/features/products/product-list';

interface Ranking {
  productIds: string[];
  /** Set once there are enough sales to go by. The order then holds all day, so that thumbs can learn it. */
  settledOn: Day | null;
}

const RANKING = 'best-sellers';
const DOCUMENTS_READ = 200;
const MOST_BEST_SELLERS = 24;

/** By the number of sales that a product was on, which is how often its tile is looked for. */
export function rankProducts(documents: readonly Document[]): string[] {
  const counts = new Map<string, number>();
  for (const { lines } of documents.filter((document) => isSale(document) && !document.voided)) {
    for (const id of new Set(lines.flatMap(({ productId }) => productId ?? []))) {
      counts.set(id, (counts.get(id) ?? 0) + 1);
    }
  }
  return [...counts]
    .sort(([id, count], [otherId, otherCount]) => otherCount - count || compareText(id, otherId))
    .slice(0, MOST_BEST_SELLERS)
    .map(([id]) => id);
}

async function rankAfresh({ history, drafts, today }: Books): Promise<string[]> {
  const { items, more } = await history.latest('documents', { limit: DOCUMENTS_READ });
  const ranking: Ranking = { productIds: rankProducts(items), settledOn: more ? today() : null };
  if (items.length > 0) await drafts.write(RANKING, ranking);
  return ranking.productIds;
}

/** Answers with the stored ranking, and works out the next opening's meanwhile. Only the first ever waits. */
export async function bestSellers(books: Books): Promise<string[]> {
  const stored = await books.drafts.read<Ranking>(RANKING);
  if (!stored) return rankAfresh(books);
  if (stored.settledOn !== books.today()) rankAfresh(books).catch(() => undefined);
  return stored.productIds;
}

/** The order of the tiles when the screen opened. */
export interface TileOrder {
  tiles: readonly Product[];
  /** The table's records at that time. */
  records: readonly Product[];
}

/** Orders the products that are not deleted: the best sellers, then the rest by name. */
export function createTileOrder(products: Table<Product>, bestSellerIds: readonly string[]): TileOrder {
  const ranked = new Set(
    bestSellerIds.flatMap((id) => products.get(id) ?? []).filter(({ deleted }) => !deleted),
  );
  const unranked = listProductsByName(products).filter((product) => !ranked.has(product));
  return { tiles: [...ranked].concat(unranked), records: products.all() };
}

/** Returns the current records in `order`. New products go last and deleted ones stay, so no tile moves. */
export function applyTileOrder(products: Table<Product>, order: TileOrder): readonly Product[] {
  const changed = listChangedRecords(products.all(), order.records);
  if (changed.length === 0) return order.tiles;

  const unplacedById = new Map(changed.map((product) => [product.id, product]));
  const tiles = order.tiles.map((tile) => {
    const replacement = unplacedById.get(tile.id);
    if (replacement) unplacedById.delete(tile.id);
    return replacement ?? tile;
  });
  return tiles.concat([...unplacedById.values()].filter(({ deleted }) => !deleted));
}
