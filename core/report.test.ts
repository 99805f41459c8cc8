import { describe, expect, test } from 'vitest';

import { TODAY, cash, line, testShop } from '@/test/support/test-shop';

import { ReportAccumulator } from './report';

function getTotals(shop) {
  const accumulator = new ReportAccumulator();
  for (const document of shop.books.changes().documents ?? []) accumulator.addDocument(document);
  return accumulator.getTotals();
}

describe('gross profit', () => {
  test('is 40 after selling 2 × 100 at a cost of 60 and returning one', async () => {
    const shop = await testShop();
    await shop.takeBack(await shop.sell([line('2', '100', { unitCost: '60' })]), '1');
    expect(getTotals(shop)).toMatchObject({
      sales: '200.00',
      returns: '100.00',
      cost: '60.00',
      grossProfit: '40.00',
      marginPct: '40',
    });
  });

  test('recovers no cost from a damaged return', async () => {
    const shop = await testShop();
    const refDocId = await shop.sell([line('2', '100', { unitCost: '60' })]);
    await shop.write('return.create', { refDocId, lines: [{ index: 0, qty: '1', damaged: true }] });
    expect(getTotals(shop)).toMatchObject({ cost: '120.00', grossProfit: '-20.00', marginPct: '-20' });
  });

  test('excludes tax that is included in prices', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '240', { unitCost: '150' })], { taxRate: '20', taxIncluded: true });
    expect(getTotals(shop)).toMatchObject({ sales: '240.00', tax: '40.00', grossProfit: '50.00' });
  });

  test('includes the rounding of a total', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '1010', { unitCost: '1000' })], { taxRate: '18', roundTo: '1' });
    expect(getTotals(shop)).toMatchObject({
      sales: '1192.00',
      tax: '181.80',
      rounding: '0.20',
      grossProfit: '10.20',
    });
  });

  test('uses the cost recorded at sale, not the current cost', async () => {
    const shop = await testShop();
    const productId = await shop.write('product.save', { name: 'Rice', price: '100', cost: '60' });
    await shop.sell([line('1', '100', { productId })]);
    await shop.write('product.save', { id: productId, name: 'Rice', price: '100', cost: '90' });
    expect(getTotals(shop).grossProfit).toBe('40.00');
  });

  test('converts the price and tax of a foreign sale, but not its cost', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '100', { unitCost: '60' })], {
      currency: 'EUR',
      fxRate: '1.1',
      taxRate: '10',
    });
    expect(getTotals(shop)).toMatchObject({
      sales: '121.00',
      tax: '11.00',
      cost: '60.00',
      grossProfit: '50.00',
    });
  });

  test('has no margin when everything was returned', async () => {
    const shop = await testShop();
    await shop.takeBack(await shop.sell([line('1', '100', { unitCost: '60' })]), '1');
    expect(getTotals(shop)).toMatchObject({ grossProfit: '0.00', marginPct: null });
  });
});

test('300 in the business currency plus EUR 100 at 1.10 is 410', async () => {
  const shop = await testShop();
  await shop.sell([line('1', '300')]);
  await shop.sell([line('1', '100')], { currency: 'EUR', fxRate: '1.10' });
  expect(getTotals(shop)).toMatchObject({
    sales: '410.00',
    days: [{ day: TODAY, netSales: '410.00', saleCount: 2 }],
  });
});

test('voided sales and voided credit notes are excluded', async () => {
  const shop = await testShop();
  await shop.write('document.void', { id: await shop.sell([line('1', '999')]) });
  await shop.write('document.void', { id: await shop.takeBack(await shop.sell([line('2', '100')]), '1') });
  expect(getTotals(shop)).toMatchObject({ sales: '200.00', saleCount: 1, returns: '0.00', returnCount: 0 });
});

test('a return counts on its own date', async () => {
  const shop = await testShop();
  await shop.takeBack(await shop.sell([line('2', '100')], { date: '2027-03-01' }), '1');
  expect(getTotals(shop).days).toEqual([
    { day: '2027-03-01', netSales: '200.00', saleCount: 1 },
    { day: TODAY, netSales: '-100.00', saleCount: 0 },
  ]);
});

test('a line with no cost is counted and flagged, unlike a line that costs zero', async () => {
  const shop = await testShop();
  await shop.sell([line('1', '70'), line('1', '30', { unitCost: '0' })]);
  expect(getTotals(shop)).toMatchObject({
    grossProfit: '100.00',
    uncostedLineCount: 1,
    uncostedRevenue: '70.00',
  });
});

test('credit given is not reduced by a later payment', async () => {
  const shop = await testShop();
  await shop.sell([line('1', '220')], { tenders: cash('150') });
  await shop.pay('70');
  expect(getTotals(shop).creditGiven).toBe('70.00');
});

describe('top products', () => {
  const getNames = (products) => products.map(({ name }) => name);

  test('are ranked separately by revenue, profit and quantity', async () => {
    const shop = await testShop();
    await shop.sell([
      line('1', '500', { name: 'Rice', unitCost: '490' }),
      line('2', '100', { name: 'Soap', unitCost: '20' }),
      line('30', '1', { name: 'Sweets', unitCost: '0.50' }),
    ]);
    const { revenue, profit, qty } = getTotals(shop).topProducts;
    expect(getNames(revenue)).toEqual(['Rice', 'Soap', 'Sweets']);
    expect(getNames(profit)).toEqual(['Soap', 'Sweets', 'Rice']);
    expect(getNames(qty)).toEqual(['Sweets', 'Soap', 'Rice']);
  });

  test('are limited to the highest ten', async () => {
    const shop = await testShop();
    const prices = ['5', '12', '1', '9', '3', '11', '7', '2', '10', '4', '8', '6'];
    await shop.sell(prices.map((price) => line('1', price, { name: price })));
    expect(getNames(getTotals(shop).topProducts.revenue)).toEqual([
      '12',
      '11',
      '10',
      '9',
      '8',
      '7',
      '6',
      '5',
      '4',
      '3',
    ]);
  });

  test('group manual lines by name, ignoring case', async () => {
    const shop = await testShop();
    await shop.sell([line('1', '10', { name: 'Eggs' }), line('2', '10', { name: 'eggs' })]);
    expect(getTotals(shop).topProducts.revenue).toMatchObject([{ name: 'Eggs', qty: '3', revenue: '30.00' }]);
  });

  test('omit a product that was returned in full', async () => {
    const shop = await testShop();
    await shop.takeBack(await shop.sell([line('2', '100')]), '2');
    expect(getTotals(shop).topProducts.revenue).toEqual([]);
  });

  test('split a tax-included subtotal with no cent left over', async () => {
    const shop = await testShop();
    await shop.sell(
      ['A', 'B', 'C'].map((name) => line('1', '1', { name })),
      { taxRate: '20', taxIncluded: true },
    );
    const totals = getTotals(shop);
    expect(totals.revenue).toBe('2.50');
    expect(totals.topProducts.revenue.map(({ revenue }) => revenue)).toEqual(['0.84', '0.83', '0.83']);
  });
});
