import { readFileSync } from 'node:fs';

import { shiftDay } from '@/core/dates';

import { expect, test, type TestPhone, type TestShop } from './support';

const SHOP = {
  currency: 'NGN',
  country: 'NG',
  address: '14 Market Road, Onitsha',
  phone: '0803 555 0100',
  bank: { bankName: 'First Bank', accountName: 'Corner Shop Ltd', accountNumber: '0123456789' },
};

async function createLink(shop: TestShop, customerId: string): Promise<string> {
  return (await shop.owner.call<{ url: string }>('POST', `/customers/${customerId}/link`)).body.url;
}

async function openLinkSheet(phone: TestPhone): Promise<void> {
  await phone.tap('More options');
  await phone.tap(/^Statement link/);
}

const getUrl = (phone: TestPhone) => phone.page.getByTestId('statement-url').innerText();
const getMessages = async (phone: TestPhone) => (await phone.outside()).shared;

test('the seller makes a link from the ledger and shares it', async ({ openShop, openPhone }) => {
  const shop = await openShop(SHOP);
  const ada = await shop.addCustomer('Ada Obi', { owes: '1500', phone: '0803 555 0141' });
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}` });
  await openLinkSheet(phone);
  await phone.checkScreen('link-new');
  await phone.tap('Make link');
  const url = await getUrl(phone);
  await phone.checkScreen('link-active');

  await phone.tap('WhatsApp');
  await phone.tap('Open');
  await phone.tap('Copy');
  await expect
    .poll(() => getMessages(phone))
    .toEqual([
      { kind: 'whatsapp', to: '2348035550141', text: expect.stringContaining(url) },
      { kind: 'link', text: url },
      { kind: 'clipboard', text: url },
    ]);
});

test('a link that the seller turns off answers 404', async ({ openShop, openPhone }) => {
  const shop = await openShop(SHOP);
  const ada = await shop.addCustomer('Ada Obi', { owes: '1500' });
  const url = await createLink(shop, ada.id);
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}/statement` });
  await phone.checkScreen('link-statement');
  await phone.tap('Statement link');
  await phone.tap('Turn off link');
  await phone.tap('Turn off');
  await expect(phone.button('Make link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test('offline, a failed revoke keeps the link on show', async ({ openShop, openPhone }) => {
  const shop = await openShop(SHOP);
  const ada = await shop.addCustomer('Ada Obi');
  const url = await createLink(shop, ada.id);
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}`, width: 320, dark: true });
  await phone.goOffline();
  await phone.sync();
  await openLinkSheet(phone);
  await expect(phone.text(/^You are offline/)).toBeVisible();
  await phone.tap('Turn off link');
  await phone.tap('Turn off');
  await expect(phone.text(/^Cannot reach the server/)).toBeVisible();
  expect(await getUrl(phone)).toBe(url);
  await phone.checkScreen('link-offline');
});

test("another phone's reminder includes the link while offline", async ({ openShop, openPhone }) => {
  const shop = await openShop({ ...SHOP, premium: true });
  const ada = await shop.addCustomer('Ada Obi', { owes: '1500' });
  const url = await createLink(shop, ada.id);
  const phone = await openPhone(await shop.hire('cashier'));
  await phone.goOffline();
  await phone.open('/collect');
  await phone.tap('SMS');
  await expect.poll(() => getMessages(phone)).toMatchObject([{ text: expect.stringContaining(url) }]);
});

test('a customer who is not backed up yet is uploaded before the link is made', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(SHOP);
  const phone = await openPhone(shop.owner, { route: '/customers/edit' });
  await phone.page.route('**/sync*', (route) => route.abort('internetdisconnected'));
  await phone.field('Name').fill('Ada Obi');
  await phone.tap(/^Save/);
  await expect(phone.page.getByTestId('ledger-balance')).toBeVisible();
  await openLinkSheet(phone);
  await expect(phone.text('You are offline. Connect to make a link.')).toBeVisible();

  await phone.page.unroute('**/sync*');
  await phone.tap('Make link');
  const response = await fetch(await getUrl(phone));
  expect(await response.text()).toContain('Statement for Ada Obi');
});

test('the page needs no login and follows the ledger', async ({ openShop, openPhone }) => {
  const shop = await openShop(SHOP);
  const logoUrl = await shop.books.pictures.add(readFileSync('assets/icon.png'));
  await shop.add('business.save', { ...shop.books.store.getState().business!, logoUrl });
  const { id: customerId } = await shop.addCustomer('Ada Obi');
  const date = shiftDay(shop.books.today(), -9);
  await shop.addSale({ customerId, date, lines: [{ unitPrice: '22000' }], paid: '5000' });
  const phone = await openPhone(null, { route: await createLink(shop, customerId), width: 360, height: 980 });
  await expect(phone.page.locator('.balance')).toContainText('You owe ₦17,000');

  await shop.addPayment(customerId, '4500.50');
  await phone.open();
  await expect(phone.page.locator('.balance')).toContainText('You owe ₦12,499.50');
  await phone.checkScreen('link-page');
});

test('the page fits a small right-to-left phone with long names and amounts', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ ...SHOP, language: 'ar', name: 'متجر النور للمواد الغذائية والتموينية' });
  const { id } = await shop.addCustomer('عبد الرحمن بن محمد الشريف', { owes: '123456789012.34' });
  const phone = await openPhone(null, {
    route: await createLink(shop, id),
    width: 320,
    height: 980,
    dark: true,
  });
  await expect(phone.page.locator('main')).toHaveCSS('direction', 'rtl');
  await phone.checkScreen('link-page-rtl');
});
