import { TEST_PASSWORD, uniqueEmail } from '@/test/support/server';

import { expect, test, type TestPhone, type TestShop } from './support';

const businessOf = async (shop: TestShop) => (await shop.onServer()).businesses[0];
const logoOn = (phone: TestPhone) => phone.page.locator('main img[src^="data:image"]');

async function choose(phone: TestPhone, label: string, option: string): Promise<void> {
  await phone.tap(new RegExp(`^${label}: `));
  await phone.field('Search').fill(option);
  await phone.tap(new RegExp(option));
}

async function pickLogo(phone: TestPhone): Promise<void> {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose picture');
  await (await choosing).setFiles('assets/icon.png');
  await expect(phone.button('Remove picture')).toBeVisible();
}

test('check 1: a new account sets up with a name and a currency, and Home shows 0 sales and 0 owed', async ({
  openPhone,
  server,
}) => {
  const email = uniqueEmail();
  const phone = await openPhone(null);
  await phone.tap('Create account');
  await phone.field('Email').fill(email);
  await phone.tap('Send code');
  await phone.field('Choose a password').fill(TEST_PASSWORD);
  await phone.field('Six-digit code').fill(await server.mailedCode(email));
  await phone.tap('Create account');

  await phone.tap('Open the shop');
  await expect(phone.text('This is needed.')).toBeVisible();
  await phone.field('Shop name').fill('Mama Ada Stores');
  await choose(phone, 'Currency', 'NGN');
  await phone.checkScreen('setup');
  await phone.tap('Open the shop');

  await expect(phone.page.getByTestId('sales-today')).toHaveText('₦0');
  await expect(phone.page.getByTestId('owed-total')).toHaveText('₦0');
  await phone.checkScreen('home-new');
  const { businesses } = await (await server.signIn(email)).pullAll();
  expect(businesses).toMatchObject([{ name: 'Mama Ada Stores', country: 'NG', roundTo: null, bank: null }]);
});

test('Setup starts from where the phone is, and keeps its form and logo while the server is out of reach', async ({
  openPhone,
  server,
}) => {
  const user = await server.signUp();
  const phone = await openPhone(user, { timeZone: 'Africa/Kampala', width: 320, height: 640 });
  await expect(phone.button(/^Currency: Ugandan/)).toBeVisible();
  await phone.goOffline();
  await phone.field('Shop name').fill('Nakato Hardware');
  await phone.tap(/^Add logo/);
  await pickLogo(phone);
  await phone.field('Account number').fill('0012345678');
  await phone.field('Default tax rate').fill('18');
  await phone.tap('Open the shop');
  await expect(phone.text(/Cannot reach the server/)).toBeVisible();
  await phone.checkScreen('setup-offline');

  await phone.goOnline();
  await phone.field('Shop name').fill('Nakato Hardware Ltd');
  await phone.tap('Open the shop');
  await expect(phone.button('Backup: Backed up')).toBeVisible();
  expect((await user.pullAll()).businesses).toMatchObject([
    {
      name: 'Nakato Hardware Ltd',
      country: 'UG',
      timeZone: 'Africa/Kampala',
      roundTo: '1.00',
      defaultTaxRate: '18',
      bank: { accountNumber: '0012345678' },
    },
  ]);
  await expect(logoOn(await openPhone(user))).toBeAttached();
});

test('a logo picked offline shows at once, and reaches a second phone', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/settings' });
  await phone.goOffline();
  await pickLogo(phone);
  await phone.checkScreen('settings');
  await phone.tap('Save');
  await expect(phone.tab('Home')).toBeVisible();
  await phone.open();
  const picture = await logoOn(phone).getAttribute('src');

  await phone.goOnline();
  await expect(phone.button('Backup: Backed up')).toBeVisible();
  await expect(logoOn(await openPhone(shop.owner))).toHaveAttribute('src', picture!);
});

test('saving settings leaves alone what another phone changed meanwhile', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/settings', dark: true });
  const example = phone.page.getByTestId('price-example');
  await phone.field('Default tax rate').fill('18');
  await phone.field('Round totals to the nearest').fill('1');
  await expect(example).toContainText(/\$143\.42.*Tax\$25\.82Rounding-\$0\.24Total\$169/);
  await phone.tap(phone.top.getByRole('switch', { name: 'Prices include tax' }));
  await expect(example).toContainText(/Tax\$21\.88.*Total\$143$/);
  await example.scrollIntoViewIfNeeded();
  await phone.checkScreen('settings-pricing');
  await phone.field('Days to pay an invoice').fill('14');
  await phone.field('Footer line').fill('Thank you');

  await shop.add('business.save', { ...(await businessOf(shop)), name: 'Renamed', address: '1 Market Road' });
  await Promise.all([phone.page.waitForResponse(/\/sync/), phone.sync()]);
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await expect
    .poll(() => businessOf(shop))
    .toMatchObject({
      name: 'Renamed',
      address: '1 Market Road',
      defaultTaxRate: '18',
      taxIncluded: true,
      roundTo: '1.00',
      paymentTermDays: 14,
      footer: 'Thank you',
    });
});

test('changing from a currency with no minor unit stops rounding totals to 1', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ currency: 'UGX', roundTo: '1' });
  const phone = await openPhone(shop.owner, { route: '/settings' });

  await choose(phone, 'Currency', 'KES');
  await phone.tap('Save');

  await expect.poll(() => businessOf(shop)).toMatchObject({ currency: 'KES', roundTo: null });
});

test('with entries in the books the currency is locked, and the next number only rises', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const sell = () => shop.addSale({ lines: [{ name: 'Soap', unitPrice: '5' }] });
  await sell();
  const phone = await openPhone(shop.owner, { route: '/settings' });
  await expect(phone.button(/^Currency: /)).toBeDisabled();
  await expect(phone.text('The currency cannot change once the books have entries.')).toBeVisible();

  await phone.field('Next document number').fill('1');
  await phone.tap('Save');
  await expect(phone.text('Numbers can only go up. Enter 2 or more.')).toBeVisible();
  await phone.button(/^Time zone: /).scrollIntoViewIfNeeded();
  await phone.checkScreen('settings-numbering');
  await phone.field('Next document number').fill('500');
  await phone.tap('Save');
  await phone.tap('Raise the number');
  await expect.poll(() => businessOf(shop)).toMatchObject({ nextDocNumber: 500 });
  expect((await sell()).number).toBe('RCT-0500');
});

test("a phone's language is its own until the owner uses it on documents too", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/language' });
  const spanish = phone.top.getByRole('radio', { name: 'Español' });
  await expect(phone.top.getByRole('radio')).toHaveCount(8);
  await phone.tap(spanish);
  await expect(spanish).toBeChecked();
  await phone.open();
  await expect(spanish).toBeChecked();
  await phone.checkScreen('language');
  expect(await businessOf(shop)).toMatchObject({ language: 'en' });

  await phone.tap(/Español/);
  await expect.poll(() => businessOf(shop)).toMatchObject({ language: 'es' });
  await expect(phone.button(/Español/)).toBeHidden();
});
