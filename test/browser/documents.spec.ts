import { readFileSync } from 'node:fs';

import { expect, test } from './support';
import { LETTERHEAD, choose, paperOn, routeOf, share } from './support/papers';

test('an invoice is shared offline as a PDF, an image and a message, all with the same figures', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(LETTERHEAD);
  const logoUrl = await shop.books.pictures.add(readFileSync('assets/icon.png'));
  await shop.add('business.save', { ...shop.books.store.getState().business!, logoUrl });
  const { id: customerId } = await shop.addCustomer('<b>Ada & Sons</b>', { phone: '0802 555 0101' });
  const sale = await shop.addSale({
    customerId,
    lines: [{ name: 'Rice', qty: '2', unitPrice: '100' }],
    taxRate: '10',
    paid: '150',
  });
  const phone = await openPhone(shop.owner, { route: routeOf(sale) });
  await expect(paperOn(phone)).toContainText(/<b>Ada & Sons<\/b>.*Total₦220.*Amount due₦70.*3081447209/);
  await expect(paperOn(phone).locator('img')).toBeAttached();
  await expect(phone.page.getByTestId('ad-slot').filter({ visible: true })).toHaveCount(0);
  await phone.checkScreen('document');
  await phone.goOffline();

  const pdf = await phone.pdf(() => share(phone, 'PDF'));
  expect(pdf.fileName).toBe('Invoice INV-0001 Mama Nkechi Provisions.pdf');
  for (const text of [
    '<b>Ada & Sons</b>',
    'Rice 2 ₦100 ₦200',
    'Amount due ₦70',
    'Tax ID 2044-8812',
    '3081447209',
  ]) {
    expect(pdf.text).toContain(text);
  }
  expect(pdf.bytes.includes('/Subtype /Image')).toBe(true);

  const image = await phone.download(() => share(phone, 'Image'));
  expect(image.fileName).toBe('Invoice INV-0001 Mama Nkechi Provisions.png');
  const [width, height] = [16, 20].map((offset) => image.bytes.readUInt32BE(offset));
  expect(width).toBe(800);
  expect(height).toBeGreaterThan(1000);

  await share(phone, 'WhatsApp');
  await share(phone, 'SMS');
  const text = expect.stringContaining('Amount due: ₦70');
  expect((await phone.outside()).shared.slice(-2)).toEqual([
    { kind: 'whatsapp', to: '2348025550101', text },
    { kind: 'sms', to: '+2348025550101', text },
  ]);

  await phone.page.route('**/dev/pdf', (route) => route.abort('internetdisconnected'));
  await phone.tap('Share');
  await phone.tap('PDF');
  await expect(phone.top.getByRole('alert')).toContainText('Could not share this');
  await phone.checkScreen('share-sheet');
  await phone.tap('Close');

  await phone.tap(/Ada & Sons.*owes you/);
  await expect(phone.page).toHaveURL(`/customers/${customerId}`);
  await phone.tap('Back');
  await phone.tap('Record payment');
  await expect(phone.page).toHaveURL(`/pay?customerId=${customerId}&docId=${sale.id}`);
});

test('a 700-line invoice is abridged on screen, and whole in a PDF that repeats its header', async ({
  openShop,
  openPhone,
}) => {
  const shop = await openShop(LETTERHEAD);
  const { id: customerId } = await shop.addCustomer(
    'Chukwuemeka Oluwadamilare Abubakar-Williams and Daughters',
  );
  const lines = Array.from({ length: 700 }, (_, index) => ({
    name: `Part ${index + 1}`,
    unitPrice: '999999999.99',
  }));
  const phone = await openPhone(shop.owner, {
    route: routeOf(await shop.addSale({ customerId, lines, paid: '0' })),
    width: 320,
    dark: true,
  });
  await expect(paperOn(phone)).toContainText(/and 690 more lines.*Amount due₦699,999,999,993/);
  await expect(phone.text('Amount due: ₦699,999,999,993')).toBeInViewport();
  await phone.checkScreen('document-long');

  await phone.tap('See all 700 lines');
  await expect(phone.text('Part 11')).toBeAttached();
  await phone.checkScreen('document-lines');
  await phone.tap('Close');

  await phone.tap('Share');
  await expect(phone.button('Image')).toBeDisabled();
  await phone.screenshot('share-long');
  const { pages, text } = await phone.pdf(() => phone.tap('PDF'));
  expect(text.match(/Part \d+/g)).toEqual(lines.map(({ name }) => name));
  expect(pages.length).toBeGreaterThan(10);
  for (const page of pages.filter((each) => each.includes('Part'))) {
    expect(page.replace(/ /g, '')).toContain('ITEMQTYPRICEAMOUNT');
    expect(page).toContain('INV-0001');
  }
  expect(pages.at(-1)).toContain('Amount due ₦699,999,999,993');
});

test("an Arabic shop's invoice runs right to left on an English phone", async ({ openShop, openPhone }) => {
  const shop = await openShop({ ...LETTERHEAD, name: 'بقالة النور', language: 'ar' });
  const { id: customerId } = await shop.addCustomer('أحمد');
  const sale = await shop.addSale({
    customerId,
    lines: [{ name: 'سكر', qty: '2', unitPrice: '750' }],
    paid: '0',
  });
  const phone = await openPhone(shop.owner, { route: routeOf(sale) });

  const name = await paperOn(phone).getByText('سكر').boundingBox();
  const amount = await paperOn(phone).getByText('₦1,500').first().boundingBox();
  expect(amount!.x).toBeLessThan(name!.x);
  await phone.checkScreen('document-arabic');

  const pdf = await phone.pdf(() => share(phone, 'PDF'));
  expect(pdf.text).toContain('₦1,500');
  expect(pdf.bytes.includes('NotoSansArabic')).toBe(true);
});

test('every design can be previewed, but only Premium prints with one', async ({
  openShop,
  openPhone,
  server,
}) => {
  const shop = await openShop(LETTERHEAD);
  const product = await shop.addProduct('Rice, 5 kg', '8500');
  const sale = await shop.addSale({ lines: [{ product }] });
  const phone = await openPhone(shop.owner, { route: '/designs', height: 1100 });
  for (const design of ['Classic', 'Market', 'Carbon', 'Studio', 'Boutique']) {
    await choose(phone, design);
    await expect(paperOn(phone)).toContainText(/Mama Nkechi Provisions.*Rice, 5 kg/);
    await phone.checkScreen(`design-${design}`);
  }
  await phone.tap('Use Boutique');
  await expect(phone.page.getByRole('dialog')).toContainText('Premium');
  await phone.tap('Close');

  await server.setPremium(shop.owner.email);
  const premium = await openPhone(shop.owner, { route: '/designs' });
  await choose(premium, 'Boutique');
  await premium.tap('Use Boutique');
  await expect(premium.button('Boutique is in use')).toBeDisabled();
  await expect
    .poll(async () => (await shop.onServer()).businesses)
    .toMatchObject([{ ...LETTERHEAD, designId: 'boutique' }]);
  const printsInLora = async () => {
    await premium.open(routeOf(sale));
    return (await premium.pdf(() => share(premium, 'PDF'))).bytes.includes('+Lora');
  };
  expect(await printsInLora()).toBe(true);

  await shop.lapse();
  await premium.open('/designs');
  await expect(premium.button('Classic is in use')).toBeVisible();
  expect(await printsInLora()).toBe(false);
});

test('a link to a document that the phone does not have says so', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/documents/nothing?date=never' });
  await expect(phone.text('Not on this phone')).toBeVisible();
  await phone.checkScreen();
});
