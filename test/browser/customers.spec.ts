import { expect, test, type TestPhone, type TestShop } from './support';

const LAGOS = { currency: 'NGN', country: 'NG' };

const names = async (shop: TestShop) => (await shop.onServer()).customers.map(({ name }) => name).sort();
const customers = async (shop: TestShop) => (await shop.onServer()).customers;

/** Recycled rows keep their place in the document, so the order is read off the screen. */
const listed = (phone: TestPhone) =>
  phone.page
    .getByTestId('customer-row')
    .filter({ visible: true })
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.textContent)
        .join('\n'),
    );

test('lists customers by balance, with totals, search and filters', async ({ openShop, openPhone }) => {
  const shop = await openShop(LAGOS);
  await shop.addCustomer('Ada Obi', { owes: '500', phone: '+234 803 555 0141' });
  await shop.addCustomer('Bola Ade', { owes: '-200' });
  await shop.addCustomer('Chidi Eze', { owes: '12000', creditLimit: '10000', phone: '0805 555 0172' });
  await shop.addCustomer('Dayo Bello');
  await shop.addCustomer('Efe Gone', { owes: '50', deleted: true });
  await shop.addCustomer('Femi Gone', { deleted: true });

  const phone = await openPhone(shop.owner, { route: '/customers' });
  await expect(phone.page.getByTestId('customers-owed')).toHaveText('₦12,550');
  await expect(phone.page.getByTestId('customers-credit')).toHaveText('₦200');
  await expect
    .poll(() => listed(phone))
    .toMatch(
      /^.*Chidi.*Over limit.*\n.*Ada.*₦500owes you\n.*Efe.*Deleted.*\n.*Dayo.*settled\n.*Bola.*₦200in credit$/,
    );
  await phone.checkScreen('customers');

  await phone.field('Search by name or phone').fill('0803555');
  await expect.poll(() => listed(phone)).toMatch(/^.*Ada Obi.*$/);
  await phone.tap('Clear');
  await phone.tap(phone.top.getByRole('radio', { name: 'In credit' }));
  await expect.poll(() => listed(phone)).toMatch(/^.*Bola Ade.*$/);
});

test('adds a customer with an opening balance offline, and warns before a second', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(LAGOS);
  const phone = await openPhone(shop.owner, { route: '/customers' });
  await phone.checkScreen('customers-empty');
  await phone.goOffline();
  await phone.tap('Add customer');
  await phone.tap('Save customer');
  await expect(phone.text('This is needed.')).toBeVisible();
  await phone.field('Name').fill('Ada Obi');
  await phone.field('Phone').fill('0803 555 0141');
  await phone.field('Opening balance').fill('1500');
  await phone.tap(/^Owing since/);
  await phone.field('Owing since').fill('2024-03-01');
  await phone.tap('Done');
  await phone.checkScreen('customer-new');
  await phone.tap('Save customer');
  await expect(phone.page.getByTestId('ledger-balance')).toHaveText('₦1,500');
  await phone.tap('Back');
  await expect(phone.button(/Ada Obi/)).toContainText('Pending');

  await phone.tap('Add customer');
  await phone.field('Name').fill('ada  obi');
  await expect(phone.text('You already have a customer called Ada Obi')).toBeVisible();
  await phone.field('Name').fill('Ngozi Obi');
  await phone.field('Phone').fill('+2348035550141');
  await expect(phone.text('Ada Obi already has this number')).toBeVisible();
  await phone.field('Opening balance').fill('20');
  await phone.tap(phone.tab('In credit'));
  await phone.checkScreen('customer-twin');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save anyway');
  await expect(phone.page.getByTestId('ledger-balance')).toHaveText('₦20');

  await phone.goOnline();
  await expect
    .poll(async () => (await customers(shop)).map(({ balance }) => balance).sort())
    .toEqual(['-20.00', '1500.00']);
  const { adjustments, documents } = await shop.onServer();
  expect(adjustments).toContainEqual(
    expect.objectContaining({ kind: 'opening', amount: '1500.00', date: '2024-03-01' }),
  );
  expect(documents).toEqual([]);
});

test("an edit keeps another phone's changes to the other fields", async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { phone: '111 2222' });
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}` });
  await phone.goOffline();
  await shop.add('customer.save', { id: ada.id, name: ada.name, phone: '333 4444' });
  await phone.tap('More options');
  await phone.tap(/^Edit customer/);
  await phone.field('Credit limit').fill('800');
  await phone.checkScreen('customer-edit');
  await phone.tap('Save customer');
  await expect(phone.text('$800 left')).toBeVisible();
  await phone.goOnline();
  await expect.poll(() => customers(shop)).toMatchObject([{ phone: '333 4444', creditLimit: '800.00' }]);
});

test('a debt is written off before its customer is deleted, who can be brought back', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.addCustomer('Ada Obi', { owes: '70' });
  const phone = await openPhone(shop.owner, { route: '/customers' });
  await phone.tap(/Ada Obi/);
  await phone.tap('More options');
  await phone.tap(/^Edit customer/);
  await phone.tap('Delete customer');
  await expect(phone.text(/still owes you \$70/)).toBeVisible();
  await phone.checkScreen('customer-settle-first');
  await phone.tap('Write off debt');
  await phone.tap('Write off $70');
  await phone.tap('Delete');
  await expect(phone.text('Nobody here')).toBeVisible();
  await expect.poll(() => customers(shop)).toMatchObject([{ deleted: true, balance: '0.00' }]);

  await phone.tap(phone.top.getByRole('radio', { name: 'Deleted' }));
  await phone.tap(/Ada Obi/);
  await phone.tap('Bring back');
  await expect.poll(() => customers(shop)).toMatchObject([{ deleted: false }]);
});

test('imports many contacts, and doubles nobody', async ({ openShop, openPhone }) => {
  const shop = await openShop(LAGOS);
  await shop.addCustomer('Mama Bisi', { phone: '07015550119' });
  const zainab = await shop.addCustomer('Zainab Lawal');
  const phone = await openPhone(shop.owner, { route: '/customers' });
  await phone.page.evaluate(() => (window.tillslateDev.contactsShared = 2));
  await phone.tap('Add many customers');
  await phone.checkScreen('customers-many');
  await phone.tap(/^Import from contacts/);
  await expect(phone.text('Already a customer: Mama Bisi')).toBeVisible();
  await phone.tap('Choose more');
  await expect(phone.text('Same as Abiodun Salami')).toBeVisible();
  await phone.tap('Select all');
  await phone.checkScreen('contacts');
  await phone.field('Search by name or phone').fill('zain');
  await phone.tap(phone.top.getByRole('checkbox', { name: /Zainab/ }));
  await phone.tap('Import 9 contacts');

  await expect.poll(() => names(shop)).toHaveLength(10);
  expect(await customers(shop)).toContainEqual(
    expect.objectContaining({ id: zainab.id, phone: '08125550196' }),
  );
  await phone.open('/customers/contacts');
  await expect(phone.text('11 contacts')).toBeVisible();
  await expect(phone.top.getByRole('checkbox')).toHaveCount(0);
});

test('the picker takes a contact without doubling a customer, and keeps a typed amount', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(LAGOS);
  const ada = await shop.addCustomer('Ada Obi', { owes: '70' });
  await shop.addCustomer('Mr Salami', { phone: '08035550141', owes: '300' });
  const phone = await openPhone(shop.owner, { route: `/pay?customerId=${ada.id}` });
  await phone.tap(/^Ada Obi/);
  await phone.checkScreen('customer-picker');
  await phone.tap('Pick from contacts');
  await phone.tap('Oga Abiodun');
  await expect(phone.field('Amount')).toHaveValue('300');

  await phone.field('Amount').fill('45');
  await phone.tap(/^Mr Salami/);
  await phone.tap('Pick from contacts');
  await phone.tap('Chinedu Mechanic');
  await expect(phone.field('Amount')).toHaveValue('45');

  await phone.tap(/^Chinedu Mechanic/);
  await phone.field('Search by name or phone').fill('ADA OBI');
  await phone.tap('Add “ADA OBI” as a new customer');
  await phone.checkScreen('customer-picker-twin');
  await phone.tap('Use that customer');
  await expect(phone.text('They will still owe ₦25.')).toBeVisible();
  await expect.poll(() => names(shop)).toEqual(['Ada Obi', 'Chinedu Mechanic', 'Mr Salami']);
});

test('with contacts denied, a customer is typed in', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/customers/contacts', denied: ['contacts'] });
  await expect(phone.text('Contacts are not allowed')).toBeVisible();
  await phone.checkScreen('contacts-denied');
  await phone.tap('Add customer');
  await expect(phone.field('Name')).toBeVisible();

  await phone.open('/pay');
  await phone.tap('Pick from contacts');
  await expect(phone.text(/may not read your contacts/)).toBeVisible();
  await phone.field('Name').fill('Musa');
  await phone.tap('Save customer');
  await expect.poll(() => names(shop)).toEqual(['Musa']);
});
