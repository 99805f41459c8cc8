import { describe, expect, test } from 'vitest';

import { SHOP, line, refusalOf, testShop } from '@/test/support/test-shop';

const LONG_AGO = '2027-01-01T00:00:00.000Z';

describe('edits', () => {
  test('a field left out stays, and null clears it', async () => {
    const shop = await testShop();
    const id = await shop.write('customer.save', { name: 'Musa', phone: '0803', email: 'musa@example.com' });
    await shop.write('customer.save', { id, name: 'Musa B', email: null, balance: '99.00' });
    expect(shop.get(id)).toMatchObject({ name: 'Musa B', phone: '0803', email: null, balance: '0.00' });
  });

  test("an older edit loses to another phone's, and never to its own", async () => {
    const { write, get, customerId: id } = await testShop();
    await write('customer.save', { id, name: 'Stale' }, { at: LONG_AGO, deviceId: 'other' });
    expect(get(id).name).toBe('Ada');
    await write('customer.save', { id, name: 'Mine' }, { at: LONG_AGO });
    expect(get(id).name).toBe('Mine');
  });

  test('the next number only rises, and the currency locks at the first entry', async () => {
    const shop = await testShop();
    const save = (more) => shop.write('business.save', { ...SHOP, id: shop.businessId, ...more });
    await save({ nextDocNumber: 500 });
    await save({ nextDocNumber: 7 });
    expect(shop.get(await shop.sell([line('1', '1')])).number).toBe('INV-0500');
    expect(await refusalOf(save({ currency: 'USD' }))).toBe('currency_locked');
    expect(await refusalOf(save({ timeZone: 'Mars/Olympus' }))).toBe('bad_time_zone');
  });

  test('two phones that make the same category lose no product, and deleting it keeps them', async () => {
    const shop = await testShop();
    const first = await shop.write('category.save', { name: 'Drinks' });
    const twin = await shop.write('category.save', { name: ' drinks' }, { deviceId: 'other' });
    const product = await shop.write('product.save', { name: 'Malt', price: '5', categoryId: twin });
    expect([shop.get(product).categoryId, shop.get(twin).deleted]).toEqual([first, true]);
    await shop.write('category.save', { id: first, name: 'Drinks', deleted: true });
    expect(shop.get(product)).toMatchObject({ categoryId: null, deleted: false });
  });

  test('the latest delivery sets the cost, in whatever order deliveries arrive', async () => {
    const shop = await testShop();
    const productId = await shop.write('product.save', { name: 'Malt', price: '5' });
    await shop.write('stock.receive', { lines: [{ productId, qty: '6', unitCost: '3' }] });
    await shop.write('stock.receive', { lines: [{ productId, qty: '6', unitCost: '2' }] }, { at: LONG_AGO });
    expect(shop.get(productId)).toMatchObject({ cost: '3.00', stockQty: '12' });
  });
});

describe('Premium and staff', () => {
  test('a lapse freezes Premium fields, and sales still move stock and record cost', async () => {
    const shop = await testShop();
    const id = await shop.write('product.save', { name: 'Malt', price: '5', cost: '3', trackStock: true });
    const at = shop.now();
    shop.setPremium(at);
    await shop.write('product.save', { id, name: 'Malt', price: '6', cost: null, trackStock: false });
    const sale = await shop.sell([line('2', '6', { productId: id })]);
    expect(shop.get(id)).toMatchObject({ price: '6.00', cost: '3.00', stockQty: '-2' });
    expect(shop.get(sale).lines[0].unitCost).toBe('3.00');

    const supplier = (context) => refusalOf(shop.write('supplier.save', { name: 'Depot' }, context));
    expect(await supplier({})).toBe('premium_required');
    expect(await supplier({ at })).toBe('accepted');
    expect(await supplier({ at, now: '2027-04-10T00:00:00.000Z' })).toBe('premium_required');
  });

  test('without Premium a member can be disabled, and not promoted', async () => {
    const shop = await testShop();
    const { memberId, uid } = await shop.hire('cashier');
    shop.setPremium(shop.now());
    const save = (more) => shop.write('member.save', { ...shop.get(memberId), role: 'manager', ...more });
    expect(await refusalOf(save({}))).toBe('premium_required');
    await save({ disabled: true });
    expect(shop.get(memberId)).toMatchObject({ role: 'cashier', status: 'disabled' });
    expect(await refusalOf(shop.sell([line('1', '1')], {}, { uid }))).toBe('member_disabled');
  });

  test("a cashier's sale is held to the limit, costed by the books, and logged", async () => {
    const shop = await testShop();
    const { uid } = await shop.hire('cashier');
    const productId = await shop.write('product.save', { name: 'Malt', price: '5', cost: '3' });
    await expect(shop.sell([line('1', '5', { discountPct: '15' })], {}, { uid })).rejects.toThrow(
      'limit is 10%',
    );
    const lines = [
      line('1', '4.60', { productId, name: 'Malt', unitCost: '0' }),
      line('1', '2', { name: 'Bag' }),
    ];
    const id = await shop.sell(lines, {}, { uid });
    expect(shop.get(id).lines[0].unitCost).toBe('3.00');
    expect(shop.books.changes().activity.map(({ detail }) => detail)).toEqual([
      'Sold NGN 6.60 on INV-0001. Not from the catalog: Bag. Below the catalog price: Malt (NGN 4.60).',
    ]);
  });
});
