import { DAY_MS, instantAt, shiftDay } from '@/core/dates';

import { expect, test, type TestPhone } from './support';

const BANK = { bankName: 'First Bank', accountName: 'Corner Shop Ltd', accountNumber: '0123456789' };

const inDays = (days: number) => instantAt(Date.now() + days * DAY_MS);
const scheduled = async (phone: TestPhone) => (await phone.outside()).scheduled;

test('a reminder is set, edited, done and deleted, and its notification follows', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { owes: '70', phone: '202 555 0141' });
  const at = (days: number, time: string) => Date.parse(`${shiftDay(shop.books.today(), days)}T${time}Z`);
  const phone = await openPhone(shop.owner, { route: `/customers/${ada.id}` });
  const pick = async (label: string, value: string) => {
    await phone.tap(new RegExp(`^${label}: `));
    await phone.field(label).fill(value);
    await phone.tap('Done');
  };

  await phone.tap('Set reminder');
  await phone.tap(phone.top.getByRole('radio', { name: 'In a week' }));
  await phone.field('Note').fill('Promised on market day');
  await phone.checkScreen('reminder-set');
  await phone.tap('Save reminder');
  await expect
    .poll(() => scheduled(phone))
    .toMatchObject([{ at: at(7, '09:00'), title: 'Ada Obi owes you $70', body: 'Promised on market day' }]);
  await expect(phone.text(/^Notifications are off/)).toBeHidden();
  await phone.checkScreen('ledger-reminder');

  await phone.tap(/Promised on market day/);
  await pick('Date', shop.books.today());
  await pick('Time', '00:00');
  await phone.tap('Save reminder');
  await expect(phone.text('Choose a time that is still ahead.')).toBeVisible();
  await phone.tap(phone.top.getByRole('radio', { name: 'In 3 days' }));
  await pick('Time', '16:30');
  await phone.tap('Save reminder');
  await expect.poll(() => scheduled(phone)).toMatchObject([{ at: at(3, '16:30') }]);

  await phone.tap('Mark the reminder for Ada Obi as done');
  await expect.poll(() => scheduled(phone)).toEqual([]);
  await phone.tap('Undo');
  await phone.tap(/Promised on market day/);
  await phone.tap('Delete reminder');
  await expect
    .poll(async () => (await shop.onServer()).reminders)
    .toMatchObject([{ done: false, deleted: true }]);
  expect(await scheduled(phone)).toEqual([]);
});

test('a new phone schedules it, with the latest balance, until the debt is paid', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop();
  const { id: customerId } = await shop.addCustomer('Ada Obi', { owes: '70' });
  await shop.add('reminder.save', { customerId, remindAt: inDays(2) });
  const phone = await openPhone(shop.owner, { route: '/customers' });
  await expect.poll(() => scheduled(phone)).toMatchObject([{ title: 'Ada Obi owes you $70' }]);

  await shop.addPayment(customerId, '20');
  await phone.sync();
  await expect.poll(() => scheduled(phone)).toMatchObject([{ title: 'Ada Obi owes you $50' }]);

  await shop.addPayment(customerId, '50');
  await phone.sync();
  await expect.poll(async () => (await shop.onServer()).reminders).toMatchObject([{ done: true }]);
  await shop.addSale({ customerId, lines: [{ unitPrice: '15' }], paid: '0' });
  await phone.sync();
  await expect(phone.button(/Ada Obi/)).toContainText('$15');
  expect(await scheduled(phone)).toEqual([]);
});

test('a tap, from a cold start too, opens the ledger with a message to send', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ currency: 'NGN', country: 'NG', bank: BANK });
  const ada = await shop.addCustomer('Ada Obi', { owes: '1500', phone: '0803 555 0141' });
  const reminderId = await shop.add('reminder.save', { customerId: ada.id, remindAt: inDays(1) });
  const phone = await openPhone(shop.owner);
  await expect.poll(() => scheduled(phone)).toHaveLength(1);

  await phone.page.evaluate((id) => window.tillslateDev.tapNotification(id, { coldStart: true }), reminderId);
  await phone.page.goto('/health');
  await shop.addPayment(ada.id, '300');
  await phone.page.goto('/');
  await expect(phone.field('Message')).toHaveValue(
    /^Hello Ada Obi.*Corner Shop.*₦1,200[^]*First Bank[^]*0123456789/,
  );
  await phone.checkScreen('reminder-send');
  await phone.field('Message').fill('Ada, ₦1,200 by Friday please');
  await phone.tap('WhatsApp');
  await expect(phone.page.getByTestId('ledger-balance')).toHaveText('₦1,200');
  await expect
    .poll(async () => (await shop.onServer()).customers)
    .toMatchObject([{ remindedAt: expect.any(String) }]);

  await phone.tap('Send reminder');
  await phone.tap('SMS');
  await phone.tap('Back');
  await expect(phone.tab('Home')).toBeVisible();
  await phone.page.evaluate((id) => window.tillslateDev.tapNotification(id), reminderId);
  await phone.tap('Share');
  expect((await phone.outside()).shared).toEqual([
    { kind: 'whatsapp', to: '2348035550141', text: 'Ada, ₦1,200 by Friday please' },
    { kind: 'sms', to: '+2348035550141', text: expect.stringContaining('₦1,200') },
    { kind: 'text', text: expect.stringContaining('0123456789') },
  ]);
});

test("with notifications denied, a due reminder shows on Home, in the owner's wording", async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop({ premium: true, reminderMessage: 'Dear {name}, {amount} is waiting.' });
  const { id: customerId } = await shop.addCustomer('Ada Obi', { owes: '70' });
  await shop.add('reminder.save', { customerId, remindAt: inDays(-1), message: 'Promised yesterday' });
  await shop.add('reminder.save', { customerId, remindAt: inDays(3), message: 'Ask again' });
  const phone = await openPhone(shop.owner, { denied: ['notifications'] });
  const due = phone.page.getByTestId('due-reminders');
  await expect(due).toContainText('Ada ObiPromised yesterday$70');
  await expect(due).not.toContainText('Ask again');
  expect(await scheduled(phone)).toEqual([]);
  await phone.checkScreen('home-reminders');

  await phone.tap(/Promised yesterday/);
  await expect(phone.field('Message')).toHaveValue('Dear Ada Obi, $70 is waiting.');
  await phone.tap('Close');
  await phone.tap('Turn on');
  await expect.poll(async () => (await phone.outside()).shared).toMatchObject([{ kind: 'settings' }]);
  await phone.checkScreen('ledger-notifications-off');
  await phone.tap('Back');
  await phone.tap('Mark the reminder for Ada Obi as done');
  await expect(due).toBeHidden();
});
