import { expect, test } from '../support';
import { addTiles, fillIn, salesOnServer } from './steps';

test('a sale is charged to a phone contact, who becomes a customer', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await addTiles(phone, 'Rice');
  await phone.tap('Credit');
  await phone.tap('Pick from contacts');
  await phone.tap('Zainab Lawal');

  expect(await salesOnServer(shop)).toMatchObject([{ customerName: 'Zainab Lawal', due: '100.00' }]);
  expect((await shop.onServer()).customers).toMatchObject([{ phone: '08125550196', balance: '100.00' }]);
});

test("a contact with a customer's number is charged as that customer", async ({ openShop, openPhone }) => {
  const shop = await openShop({ currency: 'NGN', country: 'NG' });
  const customer = await shop.addCustomer('Mr Salami', { phone: '08035550141' });
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell' });

  await addTiles(phone, 'Rice');
  await phone.tap('Credit');
  await phone.tap('Pick from contacts');
  await phone.tap('Oga Abiodun');

  expect(await salesOnServer(shop)).toMatchObject([{ customerId: customer.id }]);
  expect((await shop.onServer()).customers).toHaveLength(1);
});

test('with contacts denied, the customer is typed in without leaving the sale', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(shop.owner, { route: '/sell', denied: ['contacts'] });

  await addTiles(phone, 'Rice');
  await phone.tap('Credit');
  await phone.tap('Pick from contacts');
  await expect(phone.text(/may not read your contacts/)).toBeVisible();
  await fillIn(phone, { Name: 'Musa' }, 'Save customer');

  expect(await salesOnServer(shop)).toMatchObject([{ customerName: 'Musa', due: '100.00' }]);
});
