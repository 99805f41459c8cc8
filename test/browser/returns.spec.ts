import { expect, test } from './support';
import { LETTERHEAD, choose, paperOn, routeOf, share } from './support/papers';

test("check 6: returning 1 of 3 makes a credit note for one unit's value, and stock rises by 1", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ ...LETTERHEAD, premium: true, defaultTaxRate: '10' });
  const product = await shop.addProduct('Sugar', '750', { stock: '10' });
  await shop.addSale({ lines: [{ product, qty: '3' }] });
  const stock = async () => (await shop.onServer()).products[0].stockQty;
  expect(await stock()).toBe('7');

  const phone = await openPhone(shop.owner, { route: '/sales' });
  await phone.tap(/RCT-0001/);
  await phone.tap('Return');
  await phone.tap('One more: Sugar');
  await phone.checkScreen('return');
  await phone.tap('Return and hand back ₦825');

  await expect(paperOn(phone)).toContainText('CN-0002');
  await phone.checkScreen('credit-note');
  const { text } = await phone.pdf(() => share(phone, 'PDF'));
  for (const part of [
    'Credit note',
    'RCT-0001',
    'Sugar 1 ₦750 ₦750',
    'Total ₦825',
    'Handed back (Cash) ₦825',
  ])
    expect(text).toContain(part);
  expect(await stock()).toBe('8');

  await phone.tap('Back');
  await expect(paperOn(phone)).toContainText('Returned: 1');
  await phone.tap('Void');
  await expect(phone.text("Void this sale's credit notes first.")).toBeVisible();
  await phone.tap('Close');
  await phone.tap(/Return CN-0002/);
  await phone.tap('Void');
  await expect(phone.top).toContainText(/Take back the ₦825.*leave stock again/);
  await phone.tap('Void it');
  await expect.poll(stock).toBe('7');
});

test('a damaged fraction of an unpaid sale goes to the account, and not into stock', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ ...LETTERHEAD, premium: true });
  const product = await shop.addProduct('Palm oil', '100', { stock: '10' });
  const { id: customerId } = await shop.addCustomer('Ada');
  const sale = await shop.addSale({
    customerId,
    lines: [
      { product, qty: '2.5' },
      { name: 'Bag', unitPrice: '50' },
    ],
    paid: '100',
  });
  const phone = await openPhone(await shop.hire('manager'), { route: routeOf(sale), width: 320 });
  await expect(phone.button('Return')).toBeVisible();
  await expect(phone.button('Void')).toBeHidden();
  await phone.tap('Return');

  await phone.tap('Quantity of Palm oil: 0');
  await phone.field('Quantity').fill('3');
  await phone.tap('Done');
  await expect(phone.text('Only 2.5 of Palm oil can still be returned.')).toBeVisible();
  await phone.field('Quantity').fill('0,75');
  await phone.tap('Done');
  await phone.tap(phone.page.getByRole('checkbox', { name: /Damaged/ }));
  await expect(phone.text('Ada will owe you ₦125.')).toBeVisible();
  await expect(phone.tab('Hand back')).toBeHidden();
  await phone.checkScreen('return-account');

  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Return ₦75 to account');
  await expect(paperOn(phone)).toContainText('CN-0002');
  expect(await shop.onServer()).toMatchObject({
    customers: [{ balance: '125.00' }],
    products: [{ stockQty: '7.5' }],
  });
});

test('a return made offline is refused, with its reason, when another phone took the last unit', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(LETTERHEAD);
  const { id: customerId } = await shop.addCustomer('Ada');
  const sale = await shop.addSale({ customerId, lines: [{ name: 'Kettle', unitPrice: '9000' }] });
  const phone = await openPhone(shop.owner, { route: routeOf(sale) });
  await phone.tap('Return');
  await phone.goOffline();
  await phone.tap('Everything');
  await expect(phone.button('Return ₦9,000 to account')).toBeVisible();
  await phone.tap(phone.tab('Hand back'));
  await choose(phone, 'Transfer');
  await phone.screenshot('return-choice');
  await phone.tap('Return and hand back ₦9,000');
  await expect(paperOn(phone)).toContainText('Handed back (Transfer)₦9,000');
  await expect(phone.text('Pending')).toBeVisible();
  await phone.screenshot('document-pending');

  await shop.add('return.create', { refDocId: sale.id, lines: [{ index: 0, qty: '1' }] });
  await phone.goOnline();
  await expect(phone.text('Only 0 of Kettle can still be returned.')).toBeVisible();
  await expect(phone.button('Share')).toBeHidden();
  await phone.checkScreen('return-refused');
});

test('voiding a part-paid invoice says what to hand back, and leaves the later payment as credit', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ ...LETTERHEAD, premium: true });
  const { id: customerId } = await shop.addCustomer('Ada');
  const sale = await shop.addSale({ customerId, lines: [{ unitPrice: '220' }], paid: '150' });
  await shop.addPayment(customerId, '70');

  const cashier = await openPhone(await shop.hire('cashier'), { route: routeOf(sale), width: 900 });
  await expect(paperOn(cashier)).toContainText('PAID');
  await expect(cashier.button(/^(Void|Return|Record payment)$/)).toHaveCount(0);
  await cashier.checkScreen('wide-document');

  const phone = await openPhone(shop.owner, { route: routeOf(sale) });
  await phone.tap('Void');
  await expect(phone.top).toContainText(/Hand back the ₦150.*Ada will be ₦70 in credit/);
  await phone.field('Reason').fill('Rung up twice');
  await phone.checkScreen('void');
  await phone.tap('Void it');

  await expect(paperOn(phone)).toContainText(/INV-0001.*VOID/);
  await expect(phone.text('Rung up twice')).toBeVisible();
  await expect(phone.button(/^(Void|Return)$/)).toHaveCount(0);
  await phone.checkScreen('voided');
  await expect.poll(async () => (await shop.onServer()).customers[0].balance).toBe('-70.00');
  const { text } = await phone.pdf(() => share(phone, 'PDF'));
  expect(text.replace(/\s/g, '')).toContain('VOID');
  expect(text).not.toContain('twice');
});
