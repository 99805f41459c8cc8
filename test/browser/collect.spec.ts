import { shiftDay } from '@/core/dates';

import { expect, test, type TestPhone, type TestShop } from './support';

const NIGERIA = { currency: 'NGN', country: 'NG' };

async function addDebtor(shop: TestShop, name: string, amount: string, daysLate: number, phone?: string) {
  const { id: customerId } = await shop.addCustomer(name, { phone });
  const date = shiftDay(shop.books.today(), -daysLate);
  await shop.add('adjustment.create', { customerId, kind: 'opening', amount, date });
  return customerId;
}

const getNextDebtor = (phone: TestPhone) => phone.page.getByTestId('next-debtor');
const getRows = (phone: TestPhone) => phone.page.getByTestId('debtor-row');
const getBand = (phone: TestPhone, name: string) => phone.top.getByRole('radio', { name });
const getMessages = async (phone: TestPhone) => (await phone.outside()).shared;

test('offline, the first reminder is 2 taps from Home and each further one is 1', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(NIGERIA);
  await addDebtor(shop, 'Ada Obi', '1500', 100, '0803 555 0141');
  await addDebtor(shop, 'Bola Ade', '800', 40, '0803 555 0142');
  await addDebtor(shop, 'Chidi Eze', '250.50', 3, '+233 24 555 0143');
  const phone = await openPhone(shop.owner);
  await phone.goOffline();

  await phone.tap(/Owed to you/);
  await phone.tap('WhatsApp');
  await expect.poll(() => getMessages(phone)).toHaveLength(1);
  expect(phone.taps).toBe(2);
  await phone.tap('SMS');
  await phone.tap('WhatsApp');

  await expect(phone.text('That is everyone on this list for today.')).toBeVisible();
  expect(phone.taps).toBe(4);
  expect(await getMessages(phone)).toEqual([
    { kind: 'whatsapp', to: '2348035550141', text: expect.stringMatching(/Ada Obi.*₦1,500/) },
    { kind: 'sms', to: '+2348035550142', text: expect.stringMatching(/Bola Ade.*₦800/) },
    { kind: 'whatsapp', to: '233245550143', text: expect.stringMatching(/Chidi Eze.*₦250\.50/) },
  ]);
  await phone.checkScreen('collect-done');
});

test('a band filters the list to the part of each debt in it', async ({ openShop, openPhone }) => {
  const shop = await openShop(NIGERIA);
  const customerId = await addDebtor(shop, 'Ada Obi', '1500', 100, '0803 555 0141');
  await shop.addPayment(customerId, '500');
  await shop.addSale({ customerId, lines: [{ unitPrice: '300' }], paid: '0' });
  await addDebtor(shop, 'Bola Ade', '800', 40);
  const phone = await openPhone(shop.owner, { route: '/collect' });

  await expect(phone.top.getByRole('radio')).toHaveText([
    'All₦2,100',
    'Not due₦300',
    '1–30 days₦0',
    '31–60 days₦800',
    '61–90 days₦0',
    'Over 90₦1,000',
  ]);
  await phone.tap(getBand(phone, 'Over 90'));
  await expect(getRows(phone)).toHaveText([/^Ada ObiLast paid ₦500 on .*₦1,000of ₦1,300$/]);
  await phone.checkScreen('collect-band');
});

test('after a restart the next debtor is offered', async ({ openShop, openPhone }) => {
  const shop = await openShop(NIGERIA);
  await addDebtor(shop, 'Ada Obi', '1500', 100, '0803 555 0141');
  await addDebtor(shop, 'Bola Ade', '800', 40, '0803 555 0142');
  const phone = await openPhone(shop.owner, { route: '/collect' });
  await phone.tap('WhatsApp');
  await expect(phone.button(/^Ada Obi/)).toContainText('Reminder opened today');

  await phone.open();
  await expect(getNextDebtor(phone)).toHaveText('Next: Bola Ade₦800 · 40 days late');
});

test('a double tap reminds one debtor', async ({ openShop, openPhone }) => {
  const shop = await openShop(NIGERIA);
  await addDebtor(shop, 'Ada Obi', '1500', 100, '0803 555 0141');
  await addDebtor(shop, 'Bola Ade', '800', 40, '0803 555 0142');
  const phone = await openPhone(shop.owner, { route: '/collect' });
  await expect(getNextDebtor(phone)).toContainText('Ada Obi');
  // With the clock paused, the cooldown outlasts both taps however slow the machine is.
  await phone.page.clock.pauseAt(Date.now() + 60_000);

  await phone.tap('WhatsApp');
  await expect(getNextDebtor(phone)).toContainText('Bola Ade');
  await phone.button('WhatsApp').tap({ force: true });
  expect(await getMessages(phone)).toHaveLength(1);
});

test('a skipped debtor is offered again on request', async ({ openShop, openPhone }) => {
  const shop = await openShop(NIGERIA);
  await addDebtor(shop, 'Ada Obi', '1500', 100, '0803 555 0141');
  const phone = await openPhone(shop.owner, { route: '/collect' });
  await phone.tap('Skip');
  await expect(phone.text('End of the list. You skipped 1 customer.')).toBeVisible();
  await phone.tap('Back to skipped');
  await expect(getNextDebtor(phone)).toContainText('Ada Obi');
});

test('with no number, WhatsApp opens without a recipient', async ({ openShop, openPhone }) => {
  const shop = await openShop(NIGERIA);
  await addDebtor(shop, 'Oluwaseun Adebayo-Okonkwo General Merchandise', '123456789012.34', 400);
  const phone = await openPhone(shop.owner, { route: '/collect', width: 320, dark: true });
  await expect(phone.text('No number. You choose who gets it.')).toBeVisible();
  await phone.checkScreen('collect-small-dark');
  await phone.tap('WhatsApp');
  await expect.poll(() => getMessages(phone)).toMatchObject([{ kind: 'whatsapp', to: null }]);
});

test('a missing number can be added before reminding', async ({ openShop, openPhone }) => {
  const shop = await openShop(NIGERIA);
  await addDebtor(shop, 'Ada Obi', '1500', 10);
  const phone = await openPhone(shop.owner, { route: '/collect' });
  await phone.tap('Add number');
  await phone.field('Phone').fill('0803 555 0141');
  await phone.tap(/^Save/);
  await expect(getNextDebtor(phone)).toBeVisible();
  await expect(phone.button('Add number')).toBeHidden();
  await phone.tap('WhatsApp');
  await expect.poll(() => getMessages(phone)).toMatchObject([{ to: '2348035550141' }]);
});

test("the owner's template is used on a cashier's phone", async ({ openShop, openPhone }) => {
  const shop = await openShop({ ...NIGERIA, premium: true });
  await addDebtor(shop, 'Ada Obi', '1500', 10, '0803 555 0141');
  const phone = await openPhone(shop.owner, { route: '/collect' });
  await phone.tap('Edit reminder message');
  await phone.field('Message').clear();
  await phone.field('Message').pressSequentially('{name}, please bring ');
  await phone.tap('Amount');
  await expect(phone.page.getByTestId('template-preview')).toHaveText('Ada Obi, please bring ₦1,500');
  await phone.checkScreen('collect-template');
  await phone.tap('Save message');
  await expect
    .poll(async () => (await shop.onServer()).businesses)
    .toMatchObject([{ reminderMessage: '{name}, please bring {amount}' }]);

  const cashierPhone = await openPhone(await shop.hire('cashier'), { route: '/collect' });
  await cashierPhone.tap('SMS');
  await expect
    .poll(() => getMessages(cashierPhone))
    .toMatchObject([{ text: 'Ada Obi, please bring ₦1,500' }]);
  await expect(cashierPhone.button('Edit reminder message')).toBeHidden();
});

test("one debtor's message can be edited before it opens", async ({ openShop, openPhone }) => {
  const shop = await openShop(NIGERIA);
  await addDebtor(shop, 'Ada Obi', '1500', 10, '0803 555 0141');
  const phone = await openPhone(shop.owner, { route: '/collect' });
  await phone.tap('Remind Ada Obi');
  await phone.field('Message').fill('Friday, please');
  await phone.tap('WhatsApp');
  await expect.poll(() => getMessages(phone)).toMatchObject([{ text: 'Friday, please' }]);
});

test('a shop with only credit has nobody to collect from', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addCustomer('Ada Obi', { owes: '-30' });
  const phone = await openPhone(shop.owner, { route: '/collect' });
  await expect(phone.text('Nobody owes you')).toBeVisible();
  await phone.checkScreen('collect-empty');
});

test('a search narrows a long list and the next debtor', async ({ openShop, openPhone }) => {
  const shop = await openShop(NIGERIA);
  for (let index = 10; index < 22; index += 1) {
    await addDebtor(shop, `Customer ${index}`, `${index}0500`, (index - 10) * 10, `0803 555 01${index}`);
  }
  const phone = await openPhone(shop.owner, { route: '/collect', width: 360, height: 640 });
  await expect(getNextDebtor(phone)).toContainText('Customer 21');
  await phone.checkScreen('collect');
  await phone.field(/^Search/).fill('0112');
  await expect(getRows(phone)).toHaveText([/^Customer 12/]);
  await expect(getNextDebtor(phone)).toContainText('Customer 12');
});
