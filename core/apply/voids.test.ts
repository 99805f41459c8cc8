import { describe, expect, test } from 'vitest';

import { TODAY, cash, line, refusalOf, testShop } from '@/test/support/test-shop';

async function stocked(shop, productId = undefined) {
  const id = await shop.write('product.save', {
    name: 'Rice',
    price: '10',
    trackStock: true,
    ...(productId && { id: productId }),
  });
  await shop.write('stock.adjust', { productId: id, qtyDelta: '10' });
  return id;
}

describe('returns', () => {
  test('the parts add up to the sale', async () => {
    const shop = await testShop();
    const id = await shop.sell([line('3', '9.99', { discountPct: '15' })], { taxRate: '7.5' });
    const notes = [await shop.takeBack(id, '1'), await shop.takeBack(id, '1'), await shop.takeBack(id, '1')];
    expect(notes.map((note) => shop.get(note).total)).toEqual(['9.13', '9.12', '9.13']);
    expect(await refusalOf(shop.takeBack(id, '0.001'))).toBe('return_exceeds_sold');
  });

  test('one kept on account settles its sale, and the rest is credit', async () => {
    const shop = await testShop();
    const id = await shop.sell([line('2', '100')], { taxRate: '10', tenders: cash('150') });
    const note = await shop.takeBack(id, '1', { date: '2027-01-01' });
    expect(shop.get(note)).toMatchObject({ number: 'CN-0002', total: '110.00', status: 'paid', date: TODAY });
    expect([shop.get(id).status, shop.balance()]).toEqual(['paid', '-40.00']);
  });

  test('one handed back leaves the balance alone, and a walk-in is always handed back', async () => {
    const shop = await testShop();
    await shop.takeBack(await shop.sell([line('1', '10')], { tenders: cash('10') }), '1', {
      refundMethod: 'card',
    });
    const walkIn = await shop.takeBack(
      await shop.sell([line('1', '10')], { customerId: null, tenders: cash('10') }),
      '1',
    );
    expect([shop.balance(), shop.get(walkIn).refundMethod]).toEqual(['0.00', 'cash']);
  });

  test('stock comes back unless it is damaged, and a line named twice counts twice', async () => {
    const shop = await testShop();
    const productId = await stocked(shop);
    const refDocId = await shop.sell([line('3', '10', { productId })]);
    const twice = (qty) => [
      { index: 0, qty },
      { index: 0, qty, damaged: true },
    ];
    expect(await refusalOf(shop.write('return.create', { refDocId, lines: twice('2') }))).toBe(
      'return_exceeds_sold',
    );
    await shop.write('return.create', { refDocId, lines: twice('1') });
    expect([shop.get(productId).stockQty, shop.get(refDocId).lines[0].returnedQty]).toEqual(['8', '2']);
  });
});

describe('voids', () => {
  test('later payments stay as credit, and voiding twice changes nothing', async () => {
    const shop = await testShop();
    const id = await shop.sell([line('1', '220')], { tenders: cash('150') });
    const payment = await shop.pay('70');
    await shop.write('document.void', { id });
    await shop.write('document.void', { id });
    expect(shop.get(id)).toMatchObject({ status: 'voided', due: '0.00', number: 'INV-0001' });
    expect([shop.balance(), shop.get(payment).allocations]).toEqual(['-70.00', []]);
  });

  test('voiding a payment opens its invoice again, and the one before is the last payment', async () => {
    const shop = await testShop();
    const invoice = await shop.sell([line('1', '100')], { date: '2027-01-01' });
    await shop.pay('20', { date: '2027-02-01' });
    await shop.write('payment.void', { id: await shop.pay('80') });
    expect(shop.get(invoice)).toMatchObject({ status: 'partial', due: '80.00' });
    expect(shop.get(shop.customerId)).toMatchObject({
      lastPaymentDate: '2027-02-01',
      lastPaymentAmount: '20.00',
    });
  });

  test('credit notes go newest first, and the sale last', async () => {
    const shop = await testShop();
    const productId = await stocked(shop);
    const sale = await shop.sell([line('4', '10', { productId })]);
    const [older, newer] = [await shop.takeBack(sale, '1'), await shop.takeBack(sale, '1')];
    expect(await refusalOf(shop.write('document.void', { id: sale }))).toBe('has_credit_notes');
    expect(await refusalOf(shop.write('document.void', { id: older }))).toBe('newer_credit_note');
    for (const id of [newer, older, sale]) await shop.write('document.void', { id });
    expect([shop.balance(), shop.get(productId).stockQty]).toEqual(['0.00', '10']);
    expect(await refusalOf(shop.takeBack(sale, '1'))).toBe('not_returnable');
  });

  test('a sale made before tracking began moves no stock, voided or uploaded late', async () => {
    const shop = await testShop();
    const productId = await shop.write('product.save', { name: 'Rice', price: '10' });
    const id = await shop.sell([line('3', '10', { productId })]);
    const at = shop.now();
    await stocked(shop, productId);
    await shop.write('document.void', { id });
    await shop.sell([line('1', '10', { productId })], {}, { at });
    expect(shop.get(productId).stockQty).toBe('10');
  });
});
