import { shiftDay } from '@/core/dates';

import { expect, test } from './support';
import { LETTERHEAD, choose, paperOn, share } from './support/papers';

test('check 7: a statement of three rows is shared as a PDF with matching opening, rows and closing', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(LETTERHEAD);
  const today = shop.books.today();
  const { id: customerId } = await shop.addCustomer('Ada Obi', { phone: '0802 555 0101' });
  await shop.addSale({ customerId, lines: [{ unitPrice: '2200' }], paid: '0', date: shiftDay(today, -70) });
  await shop.addPayment(customerId, '1500', { date: shiftDay(today, -5), note: 'Always late' });
  await shop.addSale({ customerId, lines: [{ unitPrice: '450.50' }], paid: '0' });

  const phone = await openPhone(shop.owner, { route: `/customers/${customerId}/statement` });
  await expect(paperOn(phone)).toContainText('Closing balance₦1,150.50');
  await expect(phone.text('Closing balance: ₦1,150.50')).toBeInViewport();
  await phone.checkScreen('statement');

  const { fileName, text } = await phone.pdf(() => share(phone, 'PDF'));
  expect(fileName).toBe(`Statement ${today} Ada Obi.pdf`);
  expect(text).toMatch(
    /Opening balance ₦0.*Invoice INV-0001.*₦2,200 ₦2,200.*Payment.*₦1,500 ₦700.*Invoice INV-0002.*₦450\.50 ₦1,150\.50.*Closing balance ₦1,150\.50/s,
  );
  expect(text).not.toContain('Always late');
  expect((await shop.onServer()).customers[0].balance).toBe('1150.50');

  await choose(phone, 'Last 30 days');
  await expect(paperOn(phone)).not.toContainText('INV-0001');
  await share(phone, 'WhatsApp');
  expect((await phone.outside()).shared.at(-1)?.text).toMatch(
    /Opening balance: ₦2,200.*Closing balance: ₦1,150\.50/s,
  );
});

test('a statement cannot be shared while history is still arriving', async ({ openShop, openPhone }) => {
  const shop = await openShop(LETTERHEAD);
  const { id } = await shop.addCustomer('Ada Obi', { owes: '500' });
  const phone = await openPhone(shop.owner, { route: null });
  await phone.interruptFirstSync();
  await phone.open(`/customers/${id}/statement`);
  await expect(phone.text('Older entries are still arriving')).toBeVisible();
  await expect(phone.button('Share')).toBeDisabled();
  await phone.checkScreen('statement-arriving');

  await phone.page.unroute('**/sync?*');
  await phone.sync();
  await expect(paperOn(phone)).toContainText('Closing balance₦500');
  await expect(phone.button('Share')).toBeEnabled();
});

test('a payment receipt shows the balances and where the money went, and a mistyped one is voided', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(LETTERHEAD);
  const { id: customerId } = await shop.addCustomer('Ada Obi', { owes: '300' });
  await shop.addSale({ customerId, lines: [{ unitPrice: '400' }], paid: '0' });
  const { id, date } = await shop.addPayment(customerId, '1000', { note: 'From her son' });
  const phone = await openPhone(shop.owner, { route: `/payments/${id}?date=${date}&saved=1` });

  await expect(phone.text('Saved on this phone')).toBeVisible();
  await expect(paperOn(phone)).toContainText(
    'Previous balance₦700Amount paid₦1,000Remaining balance₦300 in credit',
  );
  await expect(phone.button(/Invoice INV-0001/)).toContainText('₦400');
  await expect(phone.top).toContainText('Kept on account₦300');
  await phone.checkScreen('payment');
  const { text } = await phone.pdf(() => share(phone, 'PDF'));
  expect(text).toContain('Remaining balance ₦300 in credit');
  expect(text).not.toContain('her son');

  await phone.button('Void payment').scrollIntoViewIfNeeded();
  await phone.screenshot('payment-links');
  await phone.tap('Void payment');
  await expect(phone.text('Ada Obi will owe you ₦700.')).toBeVisible();
  await phone.tap('Void it');
  await expect(paperOn(phone)).toContainText('VOID');
  await expect.poll(async () => (await shop.onServer()).customers[0].balance).toBe('700.00');
  await phone.tap('Done');
  await expect(phone.page).toHaveURL('/');
});
