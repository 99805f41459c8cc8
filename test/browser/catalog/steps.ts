import type { Locator } from '@playwright/test';

import type { Product } from '@/core/records';

import { fillIn } from '../selling/steps';
import { expect, type TestPhone, type TestShop } from '../support';

export function getRows(phone: TestPhone, testId: string): Locator {
  return phone.page.getByTestId(testId).filter({ visible: true });
}

/** Recycled rows are not in DOM order, so the texts are compared in their order on screen. */
export async function expectRows(phone: TestPhone, testId: string, expected: RegExp[]): Promise<void> {
  const readTexts = () =>
    getRows(phone, testId).evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((row) => (row as HTMLElement).innerText.replace(/\s+/g, ' ')),
    );
  await expect.poll(readTexts).toEqual(expected.map((pattern) => expect.stringMatching(pattern)));
}

export async function expectServerProduct(shop: TestShop, expected: Partial<Product>): Promise<void> {
  await expect
    .poll(async () => (await shop.onServer()).products)
    .toContainEqual(expect.objectContaining(expected));
}

export async function addDeliveryLine(
  phone: TestPhone,
  productName: string,
  fields: Record<string, string>,
): Promise<void> {
  await phone.tap('Add item');
  await phone.field('Name or barcode').fill(productName);
  await phone.tap(new RegExp(`^${productName}`));
  await fillIn(phone, fields, 'Add to delivery');
}
