import { shiftDay } from '@/core/dates';
import { cash, line, sale } from '@/test/support/server-writes';

import { expect, test } from './support';
import { signIn } from './support/sign-in';

test('check 12: customers, balances, products and documents all appear on a second phone', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ defaultTaxRate: '10' });
  const ada = await shop.addCustomer('Ada Obi');
  const product = await shop.addProduct('Rice', '100');
  await shop.addSale({ customerId: ada.id, lines: [{ product, qty: '2' }], paid: '150' });
  const first = await openPhone(shop.owner, { route: `/pay?customerId=${ada.id}` });
  await first.field('Amount').fill('20');
  await first.tap('Save $20 payment');
  await expect.poll(async () => (await shop.onServer()).payments.length).toBe(1);

  const second = await openPhone(null);
  await signIn(second, shop.owner);
  await expect(second.page.getByTestId('sales-today')).toHaveText('$220');
  await expect(second.page.getByTestId('owed-total')).toHaveText('$50');
  await second.tap(second.tab('Customers'));
  await expect(second.button(/Ada Obi/)).toContainText('$50');
  await second.tap(second.tab('Sales'));
  await expect(second.button(/INV-0001/)).toContainText('Partial');
  await second.tap(second.tab('Home'));
  await second.tap('New sale');
  await expect(second.button('Add Rice, $100')).toBeVisible();
});

test('Home leaves voids out, shows credit beside what is owed, and remembers hidden amounts', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addCustomer('Ada', { owes: '500' });
  await shop.addCustomer('Bola', { owes: '-200' });
  const sale = (unitPrice: string, date = shop.books.today()) =>
    shop.addSale({ date, lines: [{ name: 'Soap', unitPrice }] });
  await sale('75');
  await sale('40', shiftDay(shop.books.today(), -1));
  await shop.add('document.void', { id: (await sale('900')).id });

  const phone = await openPhone(shop.owner);
  await expect(phone.button(/Today's sales/)).toContainText(/\$75\s*1 sale/);
  await expect(phone.button(/Owed to you/)).toContainText(/1 customer\s+\$200 in credit\s*\$500/);
  await phone.tap('Hide amounts');
  await expect(phone.top).not.toContainText('$');

  await phone.open();
  await expect(phone.button(/RCT-0001/)).toBeVisible();
  await expect(phone.top).not.toContainText('$');
  await phone.checkScreen('home-hidden');
  await phone.tap('Show amounts');
  await expect(phone.button(/RCT-0001/)).toContainText('$75');
});

test('first steps start with the notebook, tick off, and stay dismissed', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner);
  const steps = phone.page.getByTestId('first-steps').getByRole('button');
  await expect(steps).toHaveText([/Copy my notebook/, /products/, /first sale/, /details/]);
  await phone.tap(steps.first());
  await expect(phone.page).toHaveURL('/notebook');
  await phone.tap('Back');

  await shop.addCustomer('Ada', { owes: '500' });
  await shop.addProduct('Rice', '100');
  await phone.sync();
  await expect(steps.filter({ hasText: 'Done' })).toHaveText([/notebook/, /products/]);
  await phone.checkScreen('home-steps');

  await phone.tap('Dismiss');
  await expect(steps).toHaveCount(0);
  await phone.open();
  await expect(phone.text('Recent sales')).toBeVisible();
  await expect(steps).toHaveCount(0);
});

test('low stock and a coming lapse show by role, and go with Premium', async ({
  openShop,
  openPhone,
  server,
}) => {
  const name = 'Chukwuemeka Okonkwo-Adeyemi & Daughters General Provisions';
  const shop = await openShop({ name, currency: 'NGN', country: 'NG', premium: true });
  await shop.addProduct('Rice', '100', { stock: '5', reorderLevel: '5' });
  await shop.addProduct('Salt', '100', { stock: '6', reorderLevel: '5' });
  await shop.addCustomer('Ada', { owes: '123456789012.50' });
  await shop.addSale({ lines: [{ name: 'Ship', unitPrice: '987654321098' }] });
  await server.setPremium(shop.owner.email, shiftDay(shop.books.today(), 8));

  const phone = await openPhone(shop.owner, { width: 320 });
  await expect(phone.button('1 product is low on stock')).toBeVisible();
  await expect(phone.text(/Premium ends/)).toBeHidden();
  await server.setPremium(shop.owner.email, shiftDay(shop.books.today(), 7));
  await phone.sync();
  await expect(phone.text('Premium ends in 7 days')).toBeVisible();
  await phone.checkScreen('home-narrow');

  const cashier = await openPhone(await shop.hire('cashier'));
  await expect(cashier.text(/Ask the owner to renew/)).toBeVisible();
  await expect(cashier.button(/low on stock|Reports|Inventory|Renew|notebook/)).toHaveCount(0);

  await shop.lapse();
  await phone.sync();
  await expect(phone.text(/Premium ends|low on stock/)).toHaveCount(0);
});

test('More offers each role its own screens, and tags what needs Premium', async ({ sample, openPhone }) => {
  const free = await openPhone(sample.free, { route: '/more' });
  await expect(free.button(/^Reports/)).toContainText('Premium');
  await expect(free.button(/^Account/)).toContainText(sample.free.email);
  await expect(free.button('Business settings')).toBeVisible();
  await free.checkScreen('more');

  const cashier = await openPhone(sample.cashier, { route: '/more', dark: true });
  await expect(cashier.button('Day summary')).toBeVisible();
  await expect(cashier.button(/settings|Staff|Shop|Reports|Inventory|Export/)).toHaveCount(0);
  await cashier.checkScreen('more-cashier');
  await cashier.open('/settings');
  await expect(cashier.text('You cannot open this')).toBeVisible();
});

test("a cashier's Home totals only their own sales", async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const cashier = await shop.hire('cashier');
  await shop.addSale({ lines: [{ name: 'Rice', unitPrice: '500' }] });
  await cashier.save(sale({ date: shop.books.today(), lines: [line('1', '5')], tenders: cash('5') }));

  const phone = await openPhone(cashier);

  await expect(phone.page.getByTestId('recent-documents')).toContainText('$500');
  await expect(phone.page.getByTestId('sales-today')).toHaveText('$5');
  await phone.checkScreen('home-cashier-sales');
});
