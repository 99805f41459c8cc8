import { DAY_MS } from '@/core/dates';
import { write } from '@/test/support/server';

import { expect, test as base, type TestPhone, type TestShop } from './support';
import { signIn } from './support/sign-in';

interface RefusedSale {
  shop: TestShop;
  phone: TestPhone;
  setLimit: (maxDiscountPct: string) => Promise<unknown>;
}

async function sellAtDiscount(phone: TestPhone, price: string): Promise<void> {
  await phone.open('/sell');
  await phone.tap(phone.button('Type an item').first());
  await phone.field('Price').fill(price);
  await phone.field('Discount').fill('20');
  await phone.tap(/^Add to sale/);
  await phone.tap(/^Cash/);
  await expect(phone.button('Next sale')).toBeVisible();
}

async function addCustomer(phone: TestPhone, name: string): Promise<void> {
  await phone.open('/customers/edit');
  await phone.field('Name').fill(name);
  await phone.tap(/^Save/);
  await expect(phone.page).not.toHaveURL(/edit/);
}

/** A cashier gave 20% off while offline, and the owner lowered their limit to 10% meanwhile. */
const test = base.extend<{ overLimit: RefusedSale }>({
  async overLimit({ openShop, openPhone }, provide) {
    const shop = await openShop({ premium: true });
    const cashier = await shop.hire('cashier', { maxDiscountPct: '25' });
    const setLimit = (maxDiscountPct: string) =>
      shop.owner.save(write('member.save', { ...cashier.member, maxDiscountPct }));
    const phone = await openPhone(cashier);
    await phone.goOffline();
    await sellAtDiscount(phone, '100');
    await setLimit('10');
    await provide({ shop, phone, setLimit });
  },
});

const totalsOn = async (shop: TestShop) => (await shop.onServer()).documents.map(({ total }) => total).sort();

async function reconnectInBackup(phone: TestPhone): Promise<void> {
  await phone.open('/backup');
  await phone.goOnline();
}

test('a refused sale holds up nothing, and goes through when tried again after the limit is raised', async ({
  overLimit: { shop, phone, setLimit },
}) => {
  await addCustomer(phone, 'Ada Obi');
  await sellAtDiscount(phone, '50');
  await phone.open('/backup');
  await expect(phone.text('No connection')).toBeVisible();
  await expect(phone.page.getByTestId('unsent')).toContainText(/Waiting \(3\).*\$40.*Ada Obi.*\$80/);
  await phone.checkScreen('backup-waiting');

  await phone.tap('Back');
  await phone.goOnline();
  await expect(phone.text(/2 changes were refused/)).toBeVisible();
  await expect(phone.page.getByTestId('sales-today')).toHaveText('$0');
  expect(await shop.onServer()).toMatchObject({ customers: [{ name: 'Ada Obi' }], documents: [] });
  await phone.checkScreen('home-refused');
  await phone.tap('Review');
  await phone.checkScreen('backup-refused');
  await phone.tap(/limit is 10%.*\$80/);
  await expect(phone.top).toContainText('1 × $100, 20% off');
  await phone.checkScreen('backup-sheet');
  await phone.tap('Try again');
  await expect(phone.text('Refused again. Your discount limit is 10%.')).toBeVisible();

  await setLimit('20');
  await phone.tap('Try all again');
  await expect(phone.text(/Nothing is waiting/)).toBeVisible();
  expect(await totalsOn(shop)).toEqual(['40.00', '80.00']);
});

test('a refused sale is corrected in its own form, and saved once', async ({
  overLimit: { shop, phone },
}) => {
  await reconnectInBackup(phone);
  await phone.tap(/limit is 10%/);
  await phone.tap('Correct it');
  await phone.tap(/20% off/);
  await phone.field('Discount').fill('10');
  await phone.tap(/^(Save|Done)/);
  await expect(phone.top).toContainText('Left to pay$10');
  await phone.tap(phone.top.getByRole('checkbox', { name: 'Exact' }));
  await phone.tap('Cash $90');
  await expect.poll(() => totalsOn(shop)).toEqual(['90.00']);
  await phone.open('/backup');
  await expect(phone.text(/Nothing is waiting/)).toBeVisible();
});

test('discarding a refused sale asks first, and says what is lost', async ({
  overLimit: { shop, phone },
}) => {
  await reconnectInBackup(phone);
  await phone.tap(/limit is 10%/);
  await phone.tap('Discard');
  await expect(phone.top).toContainText(/\$80\s+This sale will never count/);
  await phone.checkScreen('backup-discard');
  await phone.tap('Cancel');
  await phone.tap('Discard');
  await phone.tap('Discard for good');
  await expect(phone.text(/Nothing is waiting/)).toBeVisible();

  await phone.open('/');
  await expect(phone.text('Your receipts and invoices will show here.')).toBeVisible();
  expect(await totalsOn(shop)).toEqual([]);
});

test('a return that another phone overtook reopens with what can still be returned', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const sale = await shop.addSale({ lines: [{ name: 'Soap', unitPrice: '5', qty: '3' }] });
  const phone = await openPhone(shop.owner, { route: `/documents/${sale.id}/return` });
  await phone.goOffline();
  await phone.tap('One more: Soap');
  await phone.tap('One more: Soap');
  await phone.tap('Return and hand back $10');
  await expect(phone.page).not.toHaveURL(/return/);
  await shop.add('return.create', {
    refDocId: sale.id,
    lines: [{ index: 0, qty: '2' }],
    refundMethod: 'cash',
  });

  await reconnectInBackup(phone);
  await phone.tap(/Only 1 of Soap/);
  await expect(phone.top).toContainText(/RCT-0001\$15Soap2/);
  await phone.tap('Correct it');
  await phone.tap('Return and hand back $5');
  await expect.poll(() => totalsOn(shop)).toEqual(['10.00', '15.00', '5.00']);
  await phone.tap('Back');
  await expect(phone.text(/Nothing is waiting/)).toBeVisible();
});

test('a return that is corrected on a later day keeps its date', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const sale = await shop.addSale({ lines: [{ name: 'Soap', unitPrice: '5', qty: '2' }] });
  const phone = await openPhone(shop.owner, { route: `/documents/${sale.id}/return` });
  await phone.goOffline();
  await phone.tap('One more: Soap');
  await phone.tap('One more: Soap');
  await phone.tap('Return and hand back $10');
  await expect(phone.page).not.toHaveURL(/return/);
  await shop.add('return.create', { refDocId: sale.id, lines: [{ index: 0, qty: '1' }] });

  await phone.page.clock.setSystemTime(Date.now() + DAY_MS);
  await reconnectInBackup(phone);
  await phone.tap(/Only 1 of Soap/);
  await phone.tap('Correct it');
  await phone.tap('Return and hand back $5');

  await expect
    .poll(async () => (await shop.onServer()).documents.map(({ date }) => date))
    .toEqual([sale.date, sale.date, sale.date]);
});

test('correcting a refused customer does not ask for their opening balance again', async ({
  openShop,
  openPhone,
  server,
}) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('cashier', { canVoid: true }));
  await phone.goOffline();
  await shop.lapse();
  await addCustomer(phone, 'Ada Obi');
  await phone.goOnline();
  await expect(phone.text('You cannot use this shop now')).toBeVisible();
  await server.setPremium(shop.owner.email);

  await phone.open('/backup');
  await phone.tap(/Ada Obi/);
  await phone.tap('Correct it');

  await expect(phone.field('Name')).toHaveValue('Ada Obi');
  await expect(phone.field('Opening balance')).toHaveCount(0);
});

test('signing out keeps unsent work for its owner, and the next user sees none of it', async ({
  openShop,
  openPhone,
}) => {
  const [shop, other] = [await openShop(), await openShop({ name: 'Next Door' })];
  const phone = await openPhone(shop.owner);
  async function signOut(warning: string): Promise<void> {
    await phone.open('/more');
    await phone.tap('Sign out');
    await expect(phone.top).toContainText(warning);
    await phone.tap('Sign out');
    await expect(phone.page).toHaveURL('/sign-in');
  }
  await phone.goOffline();
  await addCustomer(phone, 'Ada Obi');
  await signOut(`1 change is not backed up yet. It stays on this phone until ${shop.owner.email} signs in`);

  // The restart also cancels a request retry that began before the sign-out.
  await phone.open();
  await phone.goOnline();
  await signIn(phone, other.owner);
  await expect(phone.text('Next Door')).toBeVisible();
  await expect(phone.button('Backup: Backed up')).toBeVisible();
  await phone.tap(phone.tab('Customers'));
  await expect(phone.text(/No customers yet/)).toBeVisible();
  await signOut('Your books are backed up');
  expect((await shop.onServer()).customers).toEqual([]);

  await signIn(phone, shop.owner);
  await expect.poll(() => shop.onServer()).toMatchObject({ customers: [{ name: 'Ada Obi' }] });
  expect((await other.onServer()).customers).toEqual([]);
});

test("the next user does not get the last one's unfinished sale", async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.addProduct('Rice', '100');
  const cashier = await shop.hire('cashier');
  const phone = await openPhone(shop.owner);
  await phone.tap('New sale');
  await phone.tap('Add Rice, $100');
  await phone.tap('Back');
  await phone.tap(phone.tab('More'));
  await phone.tap('Sign out');
  await expect(phone.text('Sign out?')).toBeVisible();
  await phone.tap('Sign out');

  await signIn(phone, cashier);
  await phone.tap('New sale');
  await expect(phone.button('Checkout: No items yet')).toBeDisabled();
});

test('a storage failure says "not saved" and keeps the form', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/settings' });
  await phone.field('Address').fill('1 Market Road');
  await phone.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (!sessionStorage.freed) throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });
  await phone.tap('Save');
  await expect(phone.text(/^Not saved/)).toBeVisible();
  await expect(phone.field('Address')).toHaveValue('1 Market Road');
  expect(await shop.onServer()).toMatchObject({ businesses: [{ address: null }] });

  await phone.page.evaluate(() => sessionStorage.setItem('freed', 'yes'));
  await phone.tap('Save');
  await expect.poll(() => shop.onServer()).toMatchObject({ businesses: [{ address: '1 Market Road' }] });
});

test('Backup tells of a wrong clock', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { route: '/backup', width: 320, dark: true });
  await expect(phone.text(/^Last backup: /)).toBeVisible();
  await expect(phone.text("This phone's clock is wrong")).toBeHidden();
  await phone.page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await phone.tap('Back up now');
  await expect(phone.text("This phone's clock is wrong")).toBeVisible();
  await phone.checkScreen('backup-clock');
});
