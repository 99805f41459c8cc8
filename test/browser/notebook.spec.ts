import { expect, test } from './support';

const LAGOS = { currency: 'NGN', country: 'NG' };

const balancesOf = async (shop) =>
  ((await shop.onServer()).customers ?? [])
    .flatMap(({ name, balance, deleted }) => (deleted ? [] : `${name} ${balance}`))
    .sort();

test('a notebook is typed in without leaving the keyboard, offline', async ({ openShop, openPhone }) => {
  const shop = await openShop(LAGOS);
  await shop.addCustomer('Mama Grace', { phone: '+2348031234567', owes: '100' });
  const phone = await openPhone(shop.owner, { route: '/notebook' });
  const type = async (name, amount) => {
    await expect(phone.field('Name')).toBeFocused();
    await expect(phone.field('Name')).toHaveValue('');
    await phone.page.keyboard.type(`${name}\n`);
    await expect(phone.field('Amount')).toBeFocused();
    await phone.page.keyboard.type(`${amount}\n`);
  };
  await phone.goOffline();
  await phone.checkScreen('notebook-empty');

  await type('Ada Obi', '5,000');
  await type('Musa', '12000');
  await phone.tap('Undo Musa');
  await expect(phone.text('1 debt copied: ₦5,000')).toBeVisible();
  await expect(phone.field('Name')).toHaveValue('Musa');
  await phone.field('Amount').fill('1200');
  await phone.page.keyboard.press('Enter');
  await expect(phone.text('2 debts copied: ₦6,200')).toBeVisible();

  await phone.tap('Phone and date');
  await phone.field('Name').fill('Grace');
  await phone.field('Phone').fill('0803 123 4567');
  await phone.tap('Next');
  await expect(phone.text('This is needed.')).toBeVisible();
  await phone.field('Amount').fill('750');
  await phone.tap('Next');
  await expect(phone.text('Is this the same customer?')).toBeVisible();
  await phone.checkScreen('notebook-known');
  await phone.tap(/Mama Grace/);
  await expect(phone.text('3 debts copied: ₦6,950')).toBeVisible();
  await phone.checkScreen('notebook-filled');

  await phone.goOnline();
  await expect.poll(() => balancesOf(shop)).toEqual(['Ada Obi 5000.00', 'Mama Grace 850.00', 'Musa 1200.00']);
  expect((await shop.onServer()).documents ?? []).toEqual([]);
});

test('a pasted list is shown, with reasons, before it is saved', async ({ openShop, openPhone }) => {
  const shop = await openShop(LAGOS);
  await shop.addCustomer('Tunde', { owes: '100' });
  const phone = await openPhone(shop.owner, { route: '/notebook', width: 320, height: 640, dark: true });
  await phone.tap('Paste a list');
  await phone
    .field('Your list')
    .fill('1. Ada 5,000 03/04/2026\n2. Musa - ₦1200 08031234567\n3. Tunde 300\n4. Grace 2 bags 500');
  await phone.checkScreen('paste');
  await phone.tap('Check the list');

  await expect(phone.button('Answer the question above')).toBeDisabled();
  await phone.tap(phone.top.getByRole('radio', { name: '3 Apr 2026' }));
  await phone.tap(phone.top.getByRole('radio', { name: 'To check (1)' }));
  await expect(phone.text(/the balance stays ₦100/)).toBeVisible();
  await phone.tap(phone.top.getByRole('radio', { name: 'Skipped (1)' }));
  await expect(phone.page.getByTestId('planned-row')).toContainText(/Row 4.*not clear which number/);
  await phone.checkScreen('paste-review');
  await phone.tap('Import 2 customers');

  await expect(phone.text('2 debts copied: ₦6,200')).toBeVisible();
  await phone.checkScreen('paste-done');
  await phone.tap('Paste a list');
  await expect(phone.field('Your list')).toHaveValue('4. Grace 2 bags 500');
  await expect.poll(() => balancesOf(shop)).toEqual(['Ada 5000.00', 'Musa 1200.00', 'Tunde 100.00']);
  expect((await shop.onServer()).adjustments).toContainEqual(
    expect.objectContaining({ amount: '5000.00', date: '2026-04-03' }),
  );
});

test('a cashier cannot copy debts, import products or export', async ({ openShop, openPhone }) => {
  const shop = await openShop({ premium: true });
  const phone = await openPhone(await shop.hire('cashier'));
  for (const route of ['/notebook', '/import?kind=products', '/export']) {
    await phone.open(route);
    await expect(phone.text('Your role does not allow this. Ask the owner.')).toBeVisible();
  }
});
