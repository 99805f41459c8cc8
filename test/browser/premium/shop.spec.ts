import { shiftDay } from '@/core/dates';

import { expect, test, type TestPhone, type TestShop } from '../support';

const BUY_MONTHLY = 'Buy for $4.99 a month';

const getCurrentPlan = (phone: TestPhone) => phone.page.getByTestId('current-plan');
const isPremiumOnServer = async (shop: TestShop) => (await shop.onServer()).businesses[0]?.premium;

test('buying from an upgrade prompt unlocks the feature and returns to it', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/staff' });
  await phone.tap('Upgrade to Premium');
  await expect(getCurrentPlan(phone)).toHaveText('Free');
  await phone.tap(phone.top.getByRole('radio', { name: /^Yearly/ }));
  await phone.checkScreen('shop-free');

  await phone.tap('Buy for $39.99 a year');
  await expect(phone.button('Continue')).toBeVisible();
  await phone.checkScreen('shop-confirmed');
  await phone.tap('Continue');
  await expect(phone.text('No staff yet')).toBeVisible();
  await phone.checkScreen('staff-empty');
  expect(await isPremiumOnServer(shop)).toBe(true);
});

test('a purchase made offline survives a restart and is confirmed from Home', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/shop', width: 320, height: 640 });
  await phone.goOffline();
  await phone.tap(BUY_MONTHLY);
  await expect(phone.text('Your purchase is saved')).toBeVisible();
  await expect(phone.button(/^Buy/)).toBeHidden();
  await phone.checkScreen('shop-pending');

  await phone.open('/');
  expect(await isPremiumOnServer(shop)).toBe(false);
  await phone.goOnline();
  await expect(phone.text('Premium is on')).toBeVisible();
  expect(await isPremiumOnServer(shop)).toBe(true);
});

test('a purchase whose response was lost is confirmed on the next sync', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/shop' });
  await phone.page.route('**/billing/purchase', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await phone.tap(BUY_MONTHLY);
  await expect(phone.text('Your purchase is saved')).toBeVisible();

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.sync();
  await expect(phone.text('Your purchase is saved')).toBeHidden();
  await expect(getCurrentPlan(phone)).toHaveText('Premium');
});

test('Restore says so when there is no purchase', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/shop' });
  await phone.tap('Restore purchase');
  await expect(phone.text(/no active purchase/)).toBeVisible();
});

test('Restore brings back a purchase that the server no longer has', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/shop', dark: true });
  await phone.tap(BUY_MONTHLY);
  await expect(phone.button('Continue')).toBeVisible();
  await shop.lapse();
  await phone.open('/shop');
  await expect(phone.text(/^Premium ended on/)).toBeVisible();
  await phone.checkScreen('shop-lapsed');

  await phone.tap('Restore purchase');
  await expect(getCurrentPlan(phone)).toHaveText('Premium');
});

test("Manage opens the store's subscription page", async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/shop', width: 900 });
  await phone.tap('Manage subscription');
  expect((await phone.outside()).shared).toMatchObject([
    { kind: 'link', text: 'https://store.example/subscriptions' },
  ]);
  await phone.checkScreen('shop-wide');
});

test('an owner who already has Premium is asked before paying again', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/shop' });
  await phone.tap(BUY_MONTHLY);
  await expect(phone.text('You already have Premium')).toBeVisible();
});

test("renewing from Home's expiry notice removes the notice", async ({ openShop, openPhone, server }) => {
  const shop = await openShop();
  await server.setPremium(shop.owner.email, shiftDay(shop.books.today(), 3));
  const phone = await openPhone(shop.owner);
  await expect(phone.text('Premium ends in 3 days')).toBeVisible();
  await phone.tap('Renew Premium');
  await expect(phone.button(BUY_MONTHLY)).toBeVisible();
  await phone.checkScreen('shop-expiring');
  await phone.tap(BUY_MONTHLY);
  await phone.tap('Continue');
  await expect(phone.button('New sale')).toBeVisible();
  await expect(phone.text(/^Premium ends/)).toBeHidden();
});

test('staff who open the Shop by a link see the status and cannot buy', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('manager'), { route: '/shop' });
  await expect(getCurrentPlan(phone)).toHaveText('Premium');
  await expect(phone.button(/^(Buy|Restore|Manage)/)).toHaveCount(0);
  await phone.checkScreen('shop-staff');
});

test('the ad slot shows on list screens and not on a document', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addSale({ lines: [{ name: 'Rice', unitPrice: '5' }] });
  const phone = await openPhone(shop.owner, { route: '/sales' });
  await expect(phone.button(/Remove ads/)).toBeVisible();
  await phone.tap(/RCT-0001/);
  await expect(phone.button('Share')).toBeVisible();
  await expect(phone.button(/Remove ads/)).toBeHidden();
});

test('buying Premium removes the ad slot', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/sales' });
  await phone.tap(/Remove ads/);
  await phone.tap(BUY_MONTHLY);
  await phone.tap('Continue');
  await expect(phone.button('New sale')).toBeVisible();
  await expect(phone.button(/Remove ads/)).toBeHidden();
});
