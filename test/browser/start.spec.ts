import { write } from '@/test/support/server';

import { expect, test } from './support';

test('the session decides which screens open', async ({ openPhone, server }) => {
  const signedOut = await openPhone(null, { route: '/customers' });
  await expect(signedOut.page).toHaveURL('/sign-in');

  const newcomer = await openPhone(await server.signUp(), { route: '/sign-in' });
  await expect(newcomer.page).toHaveURL('/setup');
});

test('a shop set up on another phone opens here without signing in again', async ({ openPhone, server }) => {
  const user = await server.signUp();
  const phone = await openPhone(user);
  await user.foundShop();
  await phone.sync();
  await expect(phone.tab('Home')).toHaveAttribute('aria-selected', 'true');
});

test('a link keeps its route through the first load, and through a restart offline', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/products', width: 320 });
  await expect(phone.tab('Products')).toHaveAttribute('aria-selected', 'true');

  await phone.goOffline();
  await phone.open();
  await expect(phone.tab('Products')).toHaveAttribute('aria-selected', 'true');
  await phone.tap(phone.tab('Home'));
  await expect(phone.button('Backup: Offline')).toBeVisible();
  await phone.checkScreen('start-tabs');

  await phone.goOnline();
  await expect(phone.button('Backup: Backed up')).toBeVisible();
});

test('a new phone that is offline says so, and loads once it is connected', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: null });
  await phone.goOffline();
  await phone.open('/');
  await phone.screenshot('start-first-load');
  await expect(phone.text('Connect once to load your shop')).toBeVisible();
  await phone.checkScreen('start-offline');

  await phone.goOnline();
  await expect(phone.tab('Home')).toBeVisible();
});

test('a disabled cashier sees no books, and a removed one starts afresh', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const cashier = await shop.hire('cashier');
  const phone = await openPhone(cashier, { dark: true });
  async function change(terms: object): Promise<void> {
    await shop.owner.save(write('member.save', { ...cashier.member, ...terms }));
    await phone.sync();
  }

  await change({ disabled: true });
  await expect(phone.text(/switched off your access/)).toBeVisible();
  await expect(phone.tab('Home')).toBeHidden();
  await phone.tap('Try again');
  await expect(phone.text('Nothing has changed yet. Ask the owner.')).toBeVisible();
  await phone.checkScreen('start-locked-out');

  await change({ disabled: false });
  await expect(phone.tab('Home')).toBeVisible();

  await change({ deleted: true });
  await expect(phone.page).toHaveURL('/setup');
});

test('a lapse shuts staff out, also after a restart offline', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('manager'));
  await shop.lapse();
  await phone.sync();
  await phone.tap('Try again');
  await expect(phone.text(/Nothing has changed yet/)).toBeVisible();

  await phone.goOffline();
  await phone.open();
  await expect(phone.text(/Premium has ended/)).toBeVisible();
  await phone.tap('Sign out');
  await expect(phone.page).toHaveURL('/sign-in');
});

test('books that do not open are left alone, and open on a later try', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner);
  await phone.page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).startsWith('books/') && !sessionStorage.mended) throw new Error('Disk error');
      return get.call(this, key);
    };
  });
  await phone.goOffline();
  await phone.open();
  await expect(phone.text('Could not open your books')).toBeVisible();
  await phone.checkScreen('start-books-failed');

  await phone.page.evaluate(() => sessionStorage.setItem('mended', 'yes'));
  await phone.tap('Try again');
  await expect(phone.tab('Home')).toBeVisible();
});

test('an unknown link leads back to the start', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { route: '/products/no/such/screen' });
  await phone.checkScreen('start-not-found');
  await phone.tap('Back to the start');
  await expect(phone.tab('Home')).toBeVisible();
});

test('a long list on a covered screen draws no more rows, and keeps its place', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  await shop.owner.save(
    ...Array.from({ length: 400 }, (_, at) => write('customer.save', { name: `Person ${100 + at}` })),
  );
  const phone = await openPhone(shop.owner, { route: '/customers' });
  const drawn = phone.page.getByText(/^Person \d+$/);
  await expect(phone.text('Person 100')).toBeVisible();

  await phone.tap(phone.tab('Sales'));
  await expect(phone.text('Person 100')).toBeHidden();
  await phone.tap(phone.tab('Customers'));
  expect(await drawn.count()).toBeLessThan(60);

  await phone.text('Person 100').hover();
  await phone.page.mouse.wheel(0, 1_200);
  await phone.tap(/^Person 118/);
  await phone.tap('Back');
  await expect(phone.button(/^Person 118/)).toBeInViewport();
  expect(await drawn.count()).toBeLessThan(60);
});

test('scrolling a list of several pages reaches its last row', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.owner.save(
    ...Array.from({ length: 400 }, (_, index) => write('customer.save', { name: `Person ${100 + index}` })),
  );
  const phone = await openPhone(shop.owner, { route: '/customers' });
  await phone.text('Person 100').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 20_000);
    await expect(phone.text('Person 499')).toBeVisible({ timeout: 300 });
  }).toPass();
});
