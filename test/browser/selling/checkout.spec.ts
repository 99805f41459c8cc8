import { shiftDay } from '@/core/dates';

import { expect, test } from '../support';
import { addTiles, checkOut, control, fillIn, salesOnServer } from './steps';

const TERMS = 'Invoice, tax and currency';

test('check 2: a partial payment creates debt', async ({ openShop, openPhone }) => {
  const shop = await openShop({ defaultTaxRate: '10', paymentTermDays: 14 });
  await shop.addCustomer('Ada Obi');
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await checkOut(phone, 'Rice', 'Rice');
  await phone.field('Amount paid').fill('150');
  await phone.tap(control(phone, 'checkbox', 'Ada Obi'));
  await phone.checkScreen('checkout-partial');
  await phone.tap('Take $150, charge $70');

  await expect(phone.top).toContainText(/Sale saved\$220.*Ada Obi now owes you\$70/);
  await phone.checkScreen('saved-owing');
  await phone.tap('See invoice');
  await expect(phone.text('Partial').first()).toBeVisible();
  expect(await salesOnServer(shop)).toMatchObject([
    { number: 'INV-0001', total: '220.00', status: 'partial', dueDate: shiftDay(shop.books.today(), 14) },
  ]);
  expect((await shop.onServer()).customers).toMatchObject([{ balance: '70.00' }]);
});

test('a part payment with no customer is saved only once a customer is picked', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi');
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await checkOut(phone, 'Rice');
  await fillIn(phone, { 'Amount paid': '30' }, 'Take $30, charge $70');
  await expect(phone.text('Charge $70 to…')).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Take $30, charge $70');
  await phone.tap(/^Ada Obi/);

  expect(await salesOnServer(shop)).toMatchObject([{ customerId: ada.id, status: 'partial', due: '70.00' }]);
});

test('choosing a method after "Nothing yet" pays in full', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await checkOut(phone, 'Rice');
  await phone.tap(control(phone, 'checkbox', 'Nothing yet'));
  await expect(control(phone, 'radio', 'Cash')).not.toBeChecked();
  await phone.tap(control(phone, 'radio', 'Transfer'));
  await expect(phone.button('Transfer $100')).toBeVisible();
});

test('check 11: a sale made offline is pending, then numbered, then on a second phone', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  const second = await openPhone(shop.owner, { route: '/sales' });
  await phone.goOffline();

  await addTiles(phone, 'Rice');
  await phone.tap('Cash $100');
  await phone.tap('See receipt');
  await expect(phone.text('Pending')).toBeVisible();
  await expect(phone.top).toContainText(/[A-Z0-9]{4}-0001/);
  expect((await shop.onServer()).documents).toEqual([]);

  await phone.goOnline();
  await expect(phone.top).toContainText('RCT-0001');
  await expect(phone.text('Pending')).toBeHidden();
  await second.sync();
  await expect(second.button(/RCT-0001/)).toContainText('$100');
});

test('change is handed back, or kept on account as a payment', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addCustomer('Ada Obi', { owes: '100' });
  await shop.addProduct('Rice', '850');
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await checkOut(phone, 'Rice');
  await phone.tap(control(phone, 'checkbox', '$1,000'));
  await phone.tap('Cash $850');
  await expect(phone.top).toContainText('Change due$150Saved on this phone');
  await phone.checkScreen('saved-change');

  await phone.tap('Next sale');
  await checkOut(phone, 'Rice');
  await phone.tap(control(phone, 'checkbox', 'Ada Obi'));
  await expect(phone.text('Ada Obi already owes you $100.')).toBeVisible();
  await phone.tap(control(phone, 'checkbox', '$1,000'));
  await phone.tap(control(phone, 'switch', 'Keep the change on account'));
  await phone.checkScreen('checkout-change');
  await phone.tap('Cash $850');
  await expect(phone.top).toContainText(/Sale saved\$850.*in credit\$50/);

  const paid = { tenders: [{ method: 'cash', amount: '850.00' }] };
  expect(await salesOnServer(shop, 2)).toMatchObject([paid, paid]);
  expect(await shop.onServer()).toMatchObject({
    payments: [{ amount: '150.00' }],
    customers: [{ balance: '-50.00' }],
  });
});

test('a payment is split between methods, and a mistyped part blocks the save', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  await checkOut(phone, 'Rice');
  await phone.tap('Split the payment');
  await fillIn(phone, { 'Amount of part 1': '30.505' }, 'Take $100');
  await expect(phone.text('Amount paid: Use at most 2 decimals.')).toBeVisible();
  await phone.checkScreen('checkout-split');
  await fillIn(phone, { 'Amount of part 1': '30,5' }, 'Take $100');

  expect((await salesOnServer(shop))[0]!.tenders).toEqual([
    { method: 'cash', amount: '30.50' },
    { method: 'transfer', amount: '69.50' },
  ]);
});

test('a credit limit warns and does not block', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addCustomer('Ada Obi', { owes: '450', creditLimit: '500' });
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  const warning = phone.text('Ada Obi would owe $550. Their limit is $500.');

  await checkOut(phone, 'Rice');
  await phone.tap(control(phone, 'checkbox', 'Ada Obi'));
  await phone.tap(control(phone, 'checkbox', 'Nothing yet'));
  await expect(warning).toBeVisible();
  await phone.tap(control(phone, 'checkbox', 'Exact'));
  await expect(warning).toBeHidden();
  await phone.tap('Close');

  await phone.tap('Credit');
  await expect(warning).toBeVisible();
  await phone.tap('Charge anyway');
  expect(await salesOnServer(shop)).toMatchObject([{ status: 'unpaid', due: '100.00' }]);
});

test('the checkout asks before it charges past a credit limit', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { owes: '450', creditLimit: '500' });
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: `/sell?customerId=${ada.id}` });

  await checkOut(phone, 'Rice');
  await fillIn(phone, { 'Amount paid': '40' }, 'Take $40, charge $60');
  await expect(phone.top).toContainText('Over the credit limitAda Obi would owe $510. Their limit is $500.');
  await phone.tap('Charge anyway');
  expect(await salesOnServer(shop)).toMatchObject([{ due: '60.00' }]);
});

test('a new customer is charged in another currency, with a due date and no tax', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ currency: 'KES', defaultTaxRate: '16', roundTo: '50' });
  await shop.addProduct('Basket', '1293.70');
  const phone = await openPhone(shop.owner, { route: '/sell' });
  const dueDate = shiftDay(shop.books.today(), 30);

  await checkOut(phone, 'Basket');
  await phone.tap(TERMS);
  await phone.tap(control(phone, 'switch', 'Charge tax'));
  await phone.tap(/^Currency: /);
  await phone.field('Search').fill('euro');
  await phone.tap(/^Euro/);
  await fillIn(phone, { 'Exchange rate': '' });
  await expect(phone.text('This is needed.')).toBeVisible();
  await phone.field('Exchange rate').fill('129.37');
  await phone.checkScreen('checkout-terms');
  await phone.tap('Done');

  await phone.tap('Find or add');
  await phone.tap('New customer');
  await fillIn(phone, { Name: 'Marta Silva' }, 'Save customer');
  await phone.tap(control(phone, 'checkbox', 'Nothing yet'));
  await phone.tap(/^Due date: /);
  await fillIn(phone, { 'Due date': dueDate });
  await phone.tap('Charge €10');

  expect(await salesOnServer(shop)).toMatchObject([
    {
      currency: 'EUR',
      fxRate: '129.37',
      total: '10.00',
      due: '1293.70',
      customerName: 'Marta Silva',
      dueDate,
    },
  ]);
});

test("a paid invoice follows the shop's included tax and rounding", async ({ openShop, openPhone }) => {
  const shop = await openShop({ taxIncluded: true, roundTo: '5' });
  await shop.addProduct('Rice', '241.20');
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await checkOut(phone, 'Rice');
  await phone.tap(TERMS);
  await phone.tap(control(phone, 'radio', 'Invoice'));
  await phone.tap(control(phone, 'switch', 'Charge tax'));
  await fillIn(phone, { 'Tax rate': '20' });
  await expect(phone.top).toContainText('Rounding-$1.20Total$240Includes tax 20%$40.20');
  await phone.tap('Cash $240');
  expect(await salesOnServer(shop)).toMatchObject([
    { number: 'INV-0001', status: 'paid', subtotal: '201.00' },
  ]);
});
