import { shiftDay } from '@/core/dates';

import { expect, test, type TestPhone, type TestShop } from './support';

const invoice = (shop: TestShop, customerId: string, unitPrice: string, daysAgo = 0) =>
  shop.addSale({
    customerId,
    lines: [{ unitPrice }],
    paid: '0',
    date: shiftDay(shop.books.today(), -daysAgo),
  });
const balances = async (shop: TestShop) => (await shop.onServer()).customers.map(({ balance }) => balance);
const plan = (phone: TestPhone) => phone.page.getByTestId('payment-plan');
const ledgerRows = (phone: TestPhone) => phone.page.getByTestId('ledger-row');

test('check 3: a payment of 70 pays the invoice, and the ledger runs down to 0', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ defaultTaxRate: '10' });
  const ada = await shop.addCustomer('Ada Obi', { phone: '202 555 0141' });
  const rice = await shop.addProduct('Rice', '100');
  await shop.addSale({ customerId: ada.id, lines: [{ product: rice, qty: '2' }], paid: '150' });

  const phone = await openPhone(shop.owner, { route: '/customers' });
  await phone.tap(/Ada Obi/);
  await phone.tap('Record payment');
  await phone.field('Amount').fill('70');
  await expect(plan(phone)).toContainText(/Invoice INV-0001.*\$70paid in full/);
  await phone.checkScreen('pay');
  await phone.tap('Save $70 payment');
  await phone.tap('Done');

  await expect(phone.page.getByTestId('ledger-balance')).toHaveText('$0');
  await expect(ledgerRows(phone)).toHaveCount(3);
  await expect(phone.button(/^Invoice INV-0001/)).toContainText('+$220Balance $220');
  await expect(phone.button(/^Paid at sale/)).toContainText('-$150Balance $70');
  await expect(phone.button(/^Payment/)).toContainText('-$70Balance $0');
  await expect.poll(() => balances(shop)).toEqual(['0.00']);
  expect((await shop.onServer()).documents).toMatchObject([{ status: 'paid', amountPaid: '220.00' }]);
  await phone.checkScreen('ledger-settled');
});

test('shows where the money goes, and pays a named invoice first only when asked', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi');
  await invoice(shop, ada.id, '40', 5);
  const newer = await invoice(shop, ada.id, '90', 3);
  const yesterday = shiftDay(shop.books.today(), -1);

  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}` });
  await phone.tap(/^Invoice INV-0002/);
  await expect(phone.page).toHaveURL(new RegExp(`/documents/${newer.id}`));
  await phone.tap('Record payment');
  const first = phone.top.getByRole('switch', { name: 'Pay this invoice first' });
  await expect(first).not.toBeChecked();
  await expect(plan(phone)).toContainText(/INV-0001.*\$40paid in full.*INV-0002.*\$50\$40 left/);

  await phone.tap(first);
  await expect(plan(phone)).toHaveText(/^Invoice INV-0002.*\$90paid in full$/);
  await phone.tap(phone.top.getByRole('radio', { name: 'Transfer' }));
  await phone.tap('Date and note');
  await phone.field('Note').fill('From her brother');
  await phone.tap(/^Date: /);
  await phone.field('Date').fill(yesterday);
  await phone.tap('Done');
  await phone.checkScreen('pay-invoice');
  await phone.tap('Save $90 payment');

  await expect.poll(() => balances(shop)).toEqual(['40.00']);
  expect((await shop.onServer()).payments).toMatchObject([
    {
      method: 'transfer',
      note: 'From her brother',
      date: yesterday,
      allocations: [{ docId: newer.id, amount: '90.00' }],
    },
  ]);
});

test('takes one deposit from a new customer offline, however often the button is hit', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/pay' });
  await phone.goOffline();
  await phone.checkScreen('pay-nobody');
  await phone.field('Search by name or phone').fill('Musa');
  await phone.tap('Add “Musa” as a new customer');
  await phone.tap('Save customer');

  await phone.field('Amount').fill('0');
  await phone.tap('Save payment');
  await expect(phone.text('This must be more than zero.')).toBeVisible();
  await phone.field('Amount').fill('30,5');
  await expect(phone.text('They will be $30.50 in credit.')).toBeVisible();
  await phone.button('Save $30.50 payment').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await phone.tap(/^Musa.*\$30.50/);
  await expect(phone.text('In credit')).toBeVisible();
  await expect(ledgerRows(phone)).toHaveText([/Pending.*\$30.50 in credit/]);
  await phone.goOnline();
  await expect.poll(() => balances(shop)).toEqual(['-30.50']);
});

test('offers to undo a write-off when that customer pays after all', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const ada = await shop.addCustomer('Ada Obi');
  await invoice(shop, ada.id, '100', 90);
  await shop.add('adjustment.create', { customerId: ada.id, kind: 'write_off', amount: '100' });
  const route = `/pay?customerId=${ada.id}`;

  const cashier = await openPhone(await shop.hire('cashier'), { route });
  await cashier.field('Amount').fill('60');
  await expect(cashier.text(/was written off. Tell the owner/)).toBeVisible();

  const phone = await openPhone(shop.owner, { route });
  await phone.field('Amount').fill('60');
  await phone.tap(phone.top.getByRole('switch', { name: 'Undo the write-off' }));
  await expect(phone.text('They will still owe $40.')).toBeVisible();
  await expect(plan(phone)).toContainText('$60$40 left');
  await phone.checkScreen('pay-write-off');
  await phone.tap('Save $60 payment');
  await expect.poll(() => balances(shop)).toEqual(['40.00']);
});

test('a refused payment is corrected under the same id', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { owes: '100' });
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}` });
  let refusedId = '';
  // The phone checks all that the server does, so the amount is spoiled on its way there.
  await phone.page.route('**/sync', (route) => {
    refusedId ||= route.request().postDataJSON().writes[0].data.id;
    return route.continue({ postData: route.request().postData()?.replace('"25.00"', '"0.00"') });
  });

  await phone.tap('Record payment');
  await phone.field('Amount').fill('25');
  await phone.tap('Save $25 payment');
  await expect(phone.page).toHaveURL(/\/payments\//);
  await phone.open(`/customers/${ada.id}`);
  await expect(phone.text('A payment of $25 was refused')).toBeVisible();
  await expect(phone.page.getByTestId('ledger-balance')).toHaveText('$100');
  await phone.checkScreen('ledger-refused');

  await phone.tap('Correct it');
  await expect(phone.field('Amount')).toHaveValue('25');
  await phone.field('Amount').fill('26');
  await phone.tap('Save $26 payment');
  await phone.tap('Done');
  await expect(phone.page.getByTestId('ledger-balance')).toHaveText('$74');
  await expect(phone.button('Correct it')).toBeHidden();
  await expect
    .poll(async () => (await shop.onServer()).payments)
    .toMatchObject([{ id: refusedId, amount: '26.00' }]);
});

test('from Home a repayment takes 3 taps, in part or in full', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addCustomer('Ada Obi', { owes: '70' });
  await shop.addCustomer('Bola Ade');
  const phone = await openPhone(shop.owner);

  await phone.tap('Record payment');
  await phone.checkScreen('pay-who');
  await phone.tap(/^Ada Obi/);
  await expect(phone.field('Amount')).toBeFocused();
  await expect(phone.field('Amount')).toHaveJSProperty('selectionStart', 0);
  await expect(phone.field('Amount')).toHaveJSProperty('selectionEnd', 2);
  await phone.page.keyboard.type('25');
  await phone.tap('Save $25 payment');
  await expect.poll(() => balances(shop)).toContain('45.00');
  expect(phone.taps).toBe(3);

  await phone.tap('Done');
  phone.taps = 0;
  await phone.tap('Record payment');
  await phone.tap(/^Ada Obi/);
  await phone.tap('Save $45 payment');
  await expect.poll(() => balances(shop)).toEqual(['0.00', '0.00']);
  expect(phone.taps).toBe(3);
});
