import type { Business } from '@/core/records';

export type FirstStep = 'notebook' | 'products' | 'sale' | 'details';

/** By this many documents a shop has found its feet, and a new phone does not offer it first steps again. */
const SETTLED_AFTER = 50;

/** The number alone would mislead: a new shop may raise it to follow on from its paper book. */
export function isNewShop(business: Pick<Business, 'currencyLocked' | 'nextDocNumber'>): boolean {
  return !business.currencyLocked || business.nextDocNumber <= SETTLED_AFTER;
}

export function hasShopDetails({ logoUrl, address, phone, bank }: Business): boolean {
  return [logoUrl, address, phone, bank].some(Boolean);
}
