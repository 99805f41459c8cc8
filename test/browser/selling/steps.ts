import type { Locator } from '@playwright/test';

import type { Sale } from '@/core/records';

import { expect, type TestPhone, type TestShop } from '../support';

export const tile = (phone: TestPhone, name: string): Locator => phone.button(new RegExp(`^Add ${name}, `));

export const control = (phone: TestPhone, role: 'radio' | 'checkbox' | 'switch', name: string): Locator =>
  phone.top.getByRole(role, { name, exact: true });

export async function addTiles(phone: TestPhone, ...names: string[]): Promise<void> {
  for (const name of names) await phone.tap(tile(phone, name));
}

export async function checkOut(phone: TestPhone, ...names: string[]): Promise<void> {
  await addTiles(phone, ...names);
  await phone.tap(/^Checkout: /);
}

/** Fills a sheet's fields by their labels, and taps its button. */
export async function fillIn(
  phone: TestPhone,
  values: Record<string, string>,
  button = 'Done',
): Promise<void> {
  for (const [label, value] of Object.entries(values)) await phone.field(label).fill(value);
  await phone.tap(button);
}

/** Digits are not counted as taps. */
export async function keyIn(phone: TestPhone, keys: string): Promise<void> {
  const names: Record<string, string> = { '.': 'Decimal point', '+': 'Plus' };
  for (const key of keys) await phone.button(names[key] ?? key).tap();
}

/** Waits until the server has exactly this many documents, and answers with them, oldest first. */
export async function salesOnServer(shop: TestShop, count = 1): Promise<Sale[]> {
  await expect.poll(async () => (await shop.onServer()).documents.length).toBe(count);
  const { documents } = await shop.onServer();
  return (documents as Sale[]).sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}
