import { describe, expect, test } from 'vitest';

import { formatterFor } from '@/core/format/formatter';
import { i18n, translatorFor } from '@/src/i18n/translator';
import { TODAY, line, testShop } from '@/test/support/test-shop';

import { getActivityRoute } from './activity-route';
import { getActorNames } from './actors';
import { translateActivity } from './translate-activity';

async function createFixture() {
  const shop = await testShop();
  const { uid } = await shop.hire('manager', { canVoid: true });
  const productId = await shop.write('product.save', { name: 'Rice', price: '2000', trackStock: true });
  const getLastEntry = () => shop.books.changes().activity.at(-1);
  return {
    shop,
    productId,
    asManager: { uid },
    getLastEntry,
    getLastRoute: () => getActivityRoute(getLastEntry(), { get: shop.get }),
  };
}

function translate(entry, language = 'en', country = 'NG') {
  const format = formatterFor({ language, country, currency: 'NGN' });
  return translateActivity(entry, translatorFor(language), format);
}

describe('translateActivity', () => {
  test('formats the total and the prices below the catalog', async () => {
    const { shop, productId, asManager, getLastEntry } = await createFixture();
    const lines = [line('1', '1900', { productId, name: 'Rice' }), line('1', '50.50', { name: 'Bag' })];
    await shop.sell(lines, {}, asManager);
    expect(translate(getLastEntry())).toEqual({
      summary: 'Sold ₦1,950.50 on INV-0001.',
      warnings: ['Not from the catalog: Bag.', 'Below the catalog price: Rice (₦1,900).'],
    });
  });

  test("keeps a foreign sale in the document's currency", async () => {
    const { shop, asManager, getLastEntry } = await createFixture();
    await shop.sell([line('1', '12')], { currency: 'EUR', fxRate: '1600' }, asManager);
    expect(translate(getLastEntry()).summary).toBe('Sold €12 on INV-0001.');
  });

  test("uses the reader's sentence and decimal mark", async () => {
    const { shop, productId, asManager, getLastEntry } = await createFixture();
    i18n.addResource('fr', 'translation', 'activity.stock.receive', 'Stock reçu : {{items}}.');
    await shop.write('stock.receive', { lines: [{ productId, qty: '2.5', unitCost: '1' }] }, asManager);
    expect(translate(getLastEntry(), 'fr', 'FR').summary).toBe('Stock reçu : 2,5 × Rice.');
  });

  test('shows the sign of a stock change', async () => {
    const { shop, productId, asManager, getLastEntry } = await createFixture();
    await shop.write('stock.adjust', { productId, qtyDelta: '1200' }, asManager);
    expect(translate(getLastEntry()).summary).toBe('Changed the stock of Rice by +1,200.');
  });

  test('names ten items and counts the rest', async () => {
    const { shop, asManager, getLastEntry } = await createFixture();
    await shop.sell(Array(13).fill(line('1', '1', { name: 'A' })), {}, asManager);
    const expected = 'Not from the catalog: A, A, A, A, A, A, A, A, A, A (+3).';
    expect(translate(getLastEntry()).warnings).toEqual([expected]);
    expect(getLastEntry().detail).toContain(expected);
  });

  test('leaves placeholder syntax in a name unchanged', async () => {
    const { shop, asManager, getLastEntry } = await createFixture();
    await shop.write('customer.save', { name: '{{amount}} $t(common.add)' }, asManager);
    expect(translate(getLastEntry()).summary).toBe('Added the customer {{amount}} $t(common.add).');
  });

  test('falls back to detail for an unknown action', () => {
    const entry = { action: 'expense.create', params: {}, detail: 'Recorded an expense.' };
    expect(translate(entry).summary).toBe('Recorded an expense.');
  });
});

describe('getActivityRoute', () => {
  test("a void links to the document under the document's own date", async () => {
    const { shop, asManager, getLastRoute } = await createFixture();
    const id = await shop.sell([line('1', '5')], { date: '2026-01-02' });
    await shop.write('document.void', { id }, asManager);
    expect(getLastRoute()).toBe(`/documents/${id}?date=2026-01-02`);
  });

  test('a payment links to its receipt', async () => {
    const { shop, asManager, getLastRoute } = await createFixture();
    const payment = { customerId: shop.customerId, amount: '5', method: 'cash' };
    const id = await shop.write('payment.create', payment, asManager);
    expect(getLastRoute()).toBe(`/payments/${id}?date=${TODAY}`);
  });

  test("a voided adjustment links to its customer's ledger", async () => {
    const { shop, asManager, getLastRoute } = await createFixture();
    await shop.write('adjustment.void', { id: await shop.adjust('opening', '5') }, asManager);
    expect(getLastRoute()).toBe(`/customers/${shop.customerId}`);
  });

  test("a delivery of one product links to that product's movements", async () => {
    const { shop, productId, asManager, getLastRoute } = await createFixture();
    await shop.write('stock.receive', { lines: [{ productId, qty: '1', unitCost: '1' }] }, asManager);
    expect(getLastRoute()).toBe(`/inventory/${productId}`);
  });

  test('a product that was deleted afterwards has no link', async () => {
    const { shop, productId, asManager, getLastRoute } = await createFixture();
    const product = { id: productId, name: 'Rice', price: '1' };
    await shop.write('product.save', product, asManager);
    await shop.write('product.save', { ...product, deleted: true });
    expect(getLastRoute()).toBeNull();
  });
});

test('getActorNames lists a person who joined twice once, under the newer name', () => {
  const members = [
    { uid: 'a', role: 'manager', name: 'Bola Ade', createdAt: '2027-02-01', deleted: false },
    { uid: 'a', role: 'cashier', name: 'Bola', createdAt: '2027-01-01', deleted: true },
  ];
  expect([...getActorNames(members)]).toEqual([['a', 'Bola Ade']]);
});
