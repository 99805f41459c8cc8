import { shiftDay } from '@/core/dates';

import { expect, test } from './support';
import { LETTERHEAD, choose, share } from './support/papers';

test('check 8: a free user who opens Reports gets an upgrade prompt that leads to the Shop', async ({
  openShop,
  openPhone,
}) => {
  const phone = await openPhone((await openShop()).owner);
  await phone.tap('Reports');
  await expect(phone.text('See what you really earn')).toBeVisible();
  await expect(phone.text('Debt outstanding')).toBeHidden();
  await phone.checkScreen('reports-locked');

  await phone.tap('Upgrade to Premium');
  await expect(phone.page).toHaveURL(/\/shop$/);
  await expect(phone.top.getByRole('heading', { name: 'Shop', exact: true })).toBeVisible();
});

test('a manager cannot open Reports by a link', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('manager'), { route: '/reports' });
  await expect(phone.text('You cannot open this')).toBeVisible();
});

test('offline, USD 300 plus EUR 100 at 1.10 is 410', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addSale({ lines: [{ unitPrice: '300', unitCost: '200' }] });
  await shop.addSale({ lines: [{ name: 'Cloth', unitPrice: '100' }], currency: 'EUR', fxRate: '1.1' });
  const phone = await openPhone(shop.owner);
  await phone.goOffline();
  await phone.open('/reports');

  await expect(phone.getByTestId('net-sales')).toHaveText('$410');
  await expect(phone.getByTestId('gross-profit')).toHaveText('$210');
  await expect(phone.text('1 line has no cost')).toBeVisible();
  await expect(phone.text(/other phones since .* is not counted yet/)).toBeVisible();
  await phone.checkScreen('reports-offline');
});

test("tapping a bar shows that day's sales", async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addSale({ lines: [{ unitPrice: '75' }], date: shiftDay(shop.books.today(), -6) });
  await shop.addSale({ lines: [{ unitPrice: '90' }] });
  const phone = await openPhone(shop.owner, { route: '/reports' });

  // The chart's touch overlay covers its bars.
  await phone.page
    .getByTestId(/^bar-chart-bar/)
    .first()
    .tap({ force: true });
  await expect(phone.button(/\$75 1 sale$/)).toBeVisible();
});

test('choosing a longer period brings in an older sale', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addSale({ lines: [{ unitPrice: '75' }], date: shiftDay(shop.books.today(), -20) });
  const phone = await openPhone(shop.owner, { route: '/reports' });
  await expect(phone.text('No sales in this period')).toBeVisible();
  await phone.checkScreen('reports-empty');

  await choose(phone, 'Last 30 days');
  await expect(phone.getByTestId('net-sales')).toHaveText('$75');
});

test("a year's chart has a list of months, and each opens its own daily chart", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addSale({ lines: [{ unitPrice: '40' }], date: '2025-03-14' });
  await shop.addSale({ lines: [{ unitPrice: '900' }], date: '2025-08-02' });
  const phone = await openPhone(shop.owner, { route: '/reports?from=2025-01-01&to=2025-12-31' });
  await expect(phone.top.getByRole('img', { name: /The highest is Aug 2025, with \$900/ })).toBeVisible();

  await phone.tap('Show the figures');
  await phone.checkScreen('reports-year');
  await phone.tap(/^Mar 2025/);
  await expect(phone.text('Sales by day')).toBeVisible();
  await expect(phone.getByTestId('net-sales')).toHaveText('$40');
});

test('the shared PDF has the figures of the screen', async ({ openShop, openPhone }) => {
  const shop = await openShop({ ...LETTERHEAD, premium: true, defaultTaxRate: '10' });
  const rice = await shop.addProduct('Rice', '100', { cost: '60' });
  const sale = await shop.addSale({ lines: [{ product: rice, qty: '2' }] });
  await shop.add('return.create', { refDocId: sale.id, lines: [{ index: 0, qty: '1' }] });
  const phone = await openPhone(shop.owner, { route: '/reports' });
  const breakdown = /Sales\s*₦220\s*Returns\s*-₦110\s*Tax\s*-₦10\s*Cost of goods\s*-₦60\s*Gross profit\s*₦40/;

  await expect(phone.getByTestId('profit-breakdown')).toContainText(breakdown);
  expect((await phone.pdf(() => share(phone, 'PDF'))).text).toMatch(breakdown);
});

test('a report warns that it is incomplete until all history has arrived', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addSale({ lines: [{ unitPrice: '75' }] });
  const phone = await openPhone(shop.owner, { route: null });
  await phone.interruptFirstSync();
  await phone.open('/reports');
  await expect(phone.text('These figures may be incomplete')).toBeVisible();
  await phone.checkScreen('reports-partial');

  await phone.page.unrouteAll();
  await phone.sync();
  await expect(phone.text('These figures may be incomplete')).toBeHidden();
  await expect(phone.getByTestId('net-sales')).toHaveText('$75');
});
