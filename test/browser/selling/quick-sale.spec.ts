import { expect, test } from '../support';
import { control, fillIn, keyIn, salesOnServer } from './steps';

test('the amount keyed in is the total, with tax inside it and no rounding', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ defaultTaxRate: '20', roundTo: '50' });
  const phone = await openPhone(shop.owner, { route: '/quick', width: 320, height: 568 });
  await expect(phone.button('Cash $0')).toBeDisabled();

  await keyIn(phone, '200+40.6');
  await phone.tap('Add a note');
  await fillIn(phone, { Note: 'Two haircuts' });
  await phone.tap('Paid by: Cash');
  await phone.tap(control(phone, 'radio', 'Transfer'));
  await phone.checkScreen('quick-small');
  await phone.open();
  await phone.tap('Transfer $240.60');

  expect(await salesOnServer(shop)).toMatchObject([
    {
      number: 'RCT-0001',
      total: '240.60',
      taxAmount: '40.10',
      lines: [{ name: 'Two haircuts', productId: null }],
      tenders: [{ method: 'transfer', amount: '240.60' }],
    },
  ]);
  await phone.tap('Next sale');
  await expect(phone.button('Add a note')).toBeVisible();
  await expect(phone.button('Cash $0')).toBeDisabled();
});

test('credit from a ledger goes to that customer, and otherwise asks whose it is', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { owes: '-30' });
  const bola = await shop.addCustomer('Bola Ade');
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}` });

  await phone.tap('Add to debt');
  await keyIn(phone, '100');
  await expect(phone.text(/^Ada Obi has \$30 in credit/)).toBeVisible();
  await phone.checkScreen('quick');
  await phone.tap('Charge $100');
  await expect(phone.top).toContainText('Ada Obi now owes you$70');

  await phone.tap('Next sale');
  await keyIn(phone, '55');
  await phone.tap('Credit');
  await expect(phone.text('Charge $55 to…')).toBeVisible();
  await phone.checkScreen('quick-whose');
  await phone.tap(/^Bola Ade/);
  expect(await salesOnServer(shop, 2)).toMatchObject([
    { customerId: ada.id, type: 'invoice', lines: [{ name: 'Sale' }] },
    { customerId: bola.id, due: '55.00' },
  ]);
});

test('a customer chosen with no amount is not kept for the next sale', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addCustomer('Ada Obi');
  const phone = await openPhone(shop.owner);
  await phone.tap('Quick sale');
  await phone.tap(control(phone, 'checkbox', 'Ada Obi'));
  await expect(control(phone, 'checkbox', 'Ada Obi')).toBeChecked();
  await phone.tap('Back');

  await phone.tap('Quick sale');
  await expect(control(phone, 'checkbox', 'Ada Obi')).not.toBeChecked();
});

test('a credit limit warning leaves the total and the note in view on a small phone', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { owes: '450', creditLimit: '500' });
  const phone = await openPhone(shop.owner, {
    route: `/quick?customerId=${ada.id}`,
    width: 320,
    height: 568,
  });

  await keyIn(phone, '100');
  await expect(phone.text('Ada Obi would owe $550. Their limit is $500.')).toBeInViewport({ ratio: 1 });
  await phone.checkScreen('quick-over-limit');
  await expect(phone.text('$100')).toBeInViewport({ ratio: 1 });
  await expect(phone.text('Add a note')).toBeInViewport({ ratio: 1 });
});
