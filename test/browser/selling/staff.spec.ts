import { expect, test } from '../support';
import { addTiles, checkOut, control, fillIn, salesOnServer } from './steps';

test('check 10: a discount over the limit blocks the save, and nothing is logged', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '100');
  const phone = await openPhone(await shop.hire('cashier', { maxDiscountPct: '10' }), { route: '/sell' });
  const { activity } = await shop.onServer();
  const objection = phone.text('Rice is priced too low. Your discount limit is 10%.');

  await checkOut(phone, 'Rice');
  await phone.tap(/^Rice /);
  await phone.field('Discount').fill('15');
  await phone.checkScreen('sell-edit-line');
  await phone.tap('Done');
  await phone.tap('Cash $85');
  await expect(objection).toBeVisible();
  await phone.checkScreen('checkout-blocked');

  await phone.tap(/^Rice /);
  await fillIn(phone, { Price: '94', Discount: '5' });
  await expect(phone.button('Cash $89.30')).toBeVisible();
  await expect(objection).toBeHidden();
  await phone.tap('Close');
  await phone.tap('Cash $89.30');
  await expect(objection).toBeVisible();
  expect(await shop.onServer()).toMatchObject({ documents: [], activity });

  await phone.tap('Quantity of Rice: 1');
  await fillIn(phone, { Price: '100', Discount: '10' });
  await phone.tap('Cash $90');
  expect(await salesOnServer(shop)).toMatchObject([{ number: 'RCT-0001', total: '90.00' }]);
  expect((await shop.onServer()).activity).toHaveLength(activity.length + 1);
});

test('a refused sale is corrected under its own id, and the cart in progress is kept', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '100');
  const cashier = await shop.hire('cashier', { maxDiscountPct: '20' });
  const phone = await openPhone(cashier, { route: '/sell' });
  await addTiles(phone, 'Rice');
  await phone.goOffline();
  await shop.add('member.save', { ...cashier.member, maxDiscountPct: '5' });

  await phone.tap('Quantity of Rice: 1');
  await fillIn(phone, { Discount: '20' });
  await phone.tap('Cash $80');
  await phone.tap('Next sale');
  await addTiles(phone, 'Rice', 'Rice', 'Rice');
  const refusal = phone.page.waitForResponse((response) => response.status() === 422);
  await phone.goOnline();
  const [write] = (await refusal).request().postDataJSON().writes;
  await phone.open(`/documents/${write.data.id}`);
  await expect(phone.text('Your discount limit is 5%.')).toBeVisible();

  await phone.open(`/sell?correct=${write.id}`);
  await expect(phone.text('Your discount limit is 5%.')).toBeVisible();
  await phone.checkScreen('checkout-correction');
  await phone.tap(/^Rice /);
  await fillIn(phone, { Discount: '5' });
  await expect(phone.top).toContainText('Left to pay$15');
  await phone.tap(control(phone, 'checkbox', 'Exact'));
  await phone.tap('Cash $95');
  expect(await salesOnServer(shop)).toMatchObject([
    { id: write.data.id, number: 'RCT-0001', total: '95.00' },
  ]);

  await phone.open(`/sell?correct=${write.id}`);
  await expect(phone.text('Nothing to correct')).toBeVisible();
  await phone.tap('New sale');
  await expect(phone.button('Cash $300')).toBeVisible();
});
