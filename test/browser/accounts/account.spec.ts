import { TEST_PASSWORD } from '@/test/support/server';

import { expect, test, type TestPhone } from '../support';
import { signIn } from '../support/sign-in';
import { NEW_PASSWORD, UNREACHABLE_MESSAGE, dropNextReply, expectHome, expectSetup } from './steps';

function countStoredBookKeys(phone: TestPhone): Promise<number> {
  return phone.page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open('tillslate');
        openRequest.onsuccess = () => {
          const store = openRequest.result.transaction('values').objectStore('values');
          const countRequest = store.count(IDBKeyRange.bound('books/', 'books/\uffff'));
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

async function deleteAccount(phone: TestPhone, password = TEST_PASSWORD): Promise<void> {
  await phone.tap(/^Delete account/);
  await phone.tap('Continue');
  await phone.field('Current password').fill(password);
  await phone.tap('Delete for good');
}

test('a remote sign-out returns the other phone to Sign-in', async ({ openShop, openPhone }) => {
  const { owner } = await openShop();
  const lostPhone = await openPhone(null);
  await signIn(lostPhone, owner);
  await expectHome(lostPhone);
  const phone = await openPhone(owner, { route: '/account' });
  await expect(phone.text('This phone')).toBeVisible();
  await phone.checkScreen('account');
  await phone.tap('Sign out Web browser');
  await phone.tap('Sign out');
  await expect(phone.text('Web browser is signed out')).toBeVisible();
  await expect(phone.button('Sign out Web browser')).toBeHidden();

  await lostPhone.sync();
  await expect(lostPhone.text('Your session has ended. Sign in again.')).toBeVisible();
});

test('changing the password needs the current one', async ({ openShop, openPhone, server }) => {
  const { owner } = await openShop();
  const phone = await openPhone(owner, { route: '/account' });
  await phone.tap('Change password');
  await phone.field('Current password').fill('incorrect');
  await phone.field('New password').fill(NEW_PASSWORD);
  await phone.tap('Set password');
  await expect(phone.text('That password is wrong.')).toBeVisible();
  await phone.checkScreen('change-password');

  await phone.field('Current password').fill(TEST_PASSWORD);
  await phone.tap('Set password');
  await expect(phone.text('Password saved')).toBeVisible();
  expect((await server.signIn(owner.email, NEW_PASSWORD)).email).toBe(owner.email);
});

test('a mailed code replaces a forgotten current password', async ({ openShop, openPhone, server }) => {
  const { owner } = await openShop();
  const phone = await openPhone(owner, { route: '/account' });
  await phone.tap('Change password');
  await phone.tap('Forgot it? Email me a code');
  await expect(phone.field('Six-digit code')).toBeVisible();
  await phone.field('Six-digit code').fill(await server.mailedCode(owner.email));
  await phone.field('New password').fill(NEW_PASSWORD);
  await phone.checkScreen('change-password-code');
  await phone.tap('Set password');
  await expect(phone.text('Password saved')).toBeVisible();
});

test('the phone list says that it is offline, and loads on reconnect', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { width: 320, height: 568, dark: true });
  await phone.goOffline();
  await phone.tap(phone.tab('More'));
  await phone.tap(/Account/);
  await expect(phone.text(UNREACHABLE_MESSAGE)).toBeVisible();
  await phone.checkScreen('account-offline');
  await phone.goOnline();
  await expect(phone.button('Sign out Unknown phone')).toBeVisible();
  await phone.checkScreen('account-narrow');
});

test('deletion warns an owner about the shop, its staff and unsent work', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  await shop.hire('cashier');
  const ada = await shop.addCustomer('Ada Obi', { owes: '70' });
  const phone = await openPhone(shop.owner, { route: `/pay?customerId=${ada.id}` });
  await phone.field('Amount').fill('20');
  await phone.goOffline();
  await phone.tap('Save $20 payment');
  await expect(phone.button('Save $20 payment')).toBeHidden();
  await phone.open('/account');
  await phone.tap('Delete account and shop');

  await expect(phone.text(/^Corner Shop is deleted/)).toBeVisible();
  await expect(phone.text(/^1 staff member loses access/)).toBeVisible();
  await expect(phone.text(/^1 change on this phone is not backed up/)).toBeVisible();
  await phone.checkScreen('delete-account');
});

test('a wrong password deletes nothing', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/account' });
  await deleteAccount(phone, 'incorrect');
  await expect(phone.text('That password is wrong.')).toBeVisible();
  await phone.checkScreen('delete-account-password');
  expect((await shop.onServer()).businesses).toHaveLength(1);
});

test("an owner's deletion erases the books on their phone and their cashier's", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true });
  const cashierPhone = await openPhone(await shop.hire('cashier'));
  const phone = await openPhone(shop.owner, { route: '/account' });
  expect(await countStoredBookKeys(cashierPhone)).toBeGreaterThan(0);
  await deleteAccount(phone);
  await expect(phone.button('Sign in')).toBeVisible();
  await expect.poll(() => countStoredBookKeys(phone)).toBe(0);

  await cashierPhone.sync();
  await expectSetup(cashierPhone);
  await expect.poll(() => countStoredBookKeys(cashierPhone)).toBe(0);
});

test('a deletion whose reply is lost still erases the books', async ({ openShop, openPhone }) => {
  const phone = await openPhone((await openShop()).owner, { route: '/account' });
  await dropNextReply(phone, '/account/deletion');
  await deleteAccount(phone);
  await expect(phone.text('The account was deleted.')).toBeVisible();
  await expect(phone.text(/is kept on this phone/)).toBeHidden();
  expect(await countStoredBookKeys(phone)).toBe(0);
});

test('locked-out staff can delete their account', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('cashier'));
  await shop.lapse();
  await phone.sync();
  await expect(phone.button('Delete account')).toBeVisible();
  await phone.checkScreen('locked-out-delete');
  await deleteAccount(phone);
  await expect(phone.text('The account was deleted.')).toBeVisible();
});

test('the web page deletes an account without the app', async ({ openShop, openPhone, server }) => {
  const { email } = (await openShop()).owner;
  const phone = await openPhone(null, { route: '/delete-account' });
  await phone.field("Your account's email").fill(email);
  await phone.tap('Email me a code');
  await phone.page.getByRole('checkbox').check();
  await phone.field('Six-digit code').fill(await server.mailedCode(email));
  await phone.checkScreen('deletion-page');
  await phone.tap('Delete for good');
  await expect(phone.page.getByRole('status')).toHaveText(`The account of ${email} is deleted.`);
  await expect(server.signIn(email)).rejects.toThrow('wrong_password');
});
