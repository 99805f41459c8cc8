import { workbook } from '../support/workbook';
import { expect, test } from './support';

async function choose(phone, name, content) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Choose a file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

const radio = (phone, name) => phone.top.getByRole('radio', { name, exact: true });

test('customers come in from an old Excel CSV, and only once', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const phone = await openPhone(shop.owner, { route: '/import' });
  await choose(phone, 'scan.pdf', '%PDF-1.7');
  await expect(phone.text(/not a CSV file/)).toBeVisible();
  await phone.checkScreen('import-choose');

  const file = 'Mis clientes\n\nNombre;Teléfono;Saldo\nJosé Muñoz;0612345678;1.500\nInés;;-20\nTotal;;1.480';
  const review = async () => {
    await choose(phone, 'clientes.csv', Buffer.from(file, 'latin1'));
    await expect(phone.text('Tap the text that looks right')).toBeVisible();
    await phone.checkScreen('import-encoding');
    await phone.tap('José Muñoz');
    await expect(phone.text('What does 1.500 in row 4 mean?')).toBeVisible();
    await phone.tap(radio(phone, '1500'));
  };
  await review();
  await expect(phone.page.getByTestId('planned-row').first()).toContainText(/José Muñoz.*\$1,500/);
  await phone.checkScreen('import-customers');
  await phone.tap('Import 2 customers');
  await expect(phone.text('New: 2 · Updated: 0 · Skipped: 1')).toBeVisible();
  await phone.checkScreen('import-done');

  await phone.tap('Import another file');
  await review();
  await expect(phone.button('Nothing to import')).toBeDisabled();
  await expect
    .poll(async () =>
      (await shop.onServer()).customers?.map((each) => [each.name, each.phone, each.balance]).sort(),
    )
    .toEqual([
      ['Inés', null, '-20.00'],
      ['José Muñoz', '0612345678', '1500.00'],
    ]);
});

test('products come in from a workbook, with a column changed', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  await shop.addProduct('Tea', '3');
  const phone = await openPhone(shop.owner, { route: '/import?kind=products' });
  const items = [
    ['Item', 'Price', 'Market', 'Barcode', 'Cost'],
    ['Tea', 5, 4, '0042', 2],
    ['Cola', 9, 8, '4.6347E+11', 6],
  ];
  await choose(phone, 'items.xlsx', workbook({ Notes: [['Keep this sheet']], Items: items }));
  await expect(phone.text(/Cost, category and stock are left out/)).toBeVisible();

  await phone.tap(/^Columns/);
  await phone.tap('Price: Price');
  await phone.tap(phone.text('Market'));
  await expect(phone.button('Price: Market')).toBeVisible();
  await phone.checkScreen('import-columns');
  await phone.tap('Done');
  await phone.tap(radio(phone, 'To check (1)'));
  await expect(phone.text(/a spreadsheet cut off its digits/)).toBeVisible();
  await phone.checkScreen('import-products');
  await phone.tap('Import 2 products');
  await phone.tap('See products');

  await expect(phone.page).toHaveURL(/\/products$/);
  await expect
    .poll(async () =>
      (await shop.onServer()).products.map((each) => [each.name, each.price, each.barcode, each.cost]).sort(),
    )
    .toEqual([
      ['Cola', '8.00', null, null],
      ['Tea', '4.00', '0042', null],
    ]);
});

test('10,000 products import while the screen still answers', async ({ openShop, openPhone, server }) => {
  test.slow();
  const longTimeout = { timeout: 120_000 };
  const shop = await openShop({ premium: true });
  const phone = await openPhone(shop.owner, { route: '/import?kind=products' });
  const rows = Array.from(
    { length: 10_000 },
    (_, at) => `Item ${at},${at}.50,${5e12 + at},Shelf ${at % 40},${1 + (at % 9)}`,
  );
  await choose(phone, 'catalog.csv', `Name,Price,Barcode,Category,Stock\n${rows.join('\n')}`);
  await expect(phone.button('Import 10,000 products')).toBeVisible(longTimeout);
  await phone.tap('Import 10,000 products');

  // Progress is drawn and a tap is heard part of the way through, or there would be no rest to import.
  await expect(phone.text(/^[1-9][\d,]* of 10,000 saved$/)).toBeVisible();
  await phone.tap('Stop');
  await expect(phone.text(/What was saved stays saved/)).toBeVisible(longTimeout);
  await phone.screenshot('import-stopped');
  await phone.tap(/^Import [\d,]{3,5} products$/);
  await phone.screenshot('import-saving');
  await expect(phone.button('See products')).toBeVisible(longTimeout);

  const totals = `SELECT count(*)::int AS products, sum(stock_qty)::int AS stock FROM products WHERE business_id = '${shop.books.store.getState().business.id}'`;
  await expect.poll(() => server.sql(totals), longTimeout).toEqual([{ products: 10_000, stock: 49_996 }]);
});

test('the books go out as spreadsheets and a list of debtors', async ({ openShop, openPhone }) => {
  const shop = await openShop();
  const ada = await shop.addCustomer('Ada Obi', { phone: '+2348031234567', owes: '1500' });
  await shop.addCustomer('=1+1', { owes: '-30' });
  await shop.addSale({ customerId: ada.id, lines: [{ name: 'Rice', unitPrice: '100' }], paid: '0' });
  await shop.addPayment(ada.id, '40');
  const phone = await openPhone(shop.owner, { route: '/export' });
  await phone.goOffline();
  await phone.checkScreen('export');
  const exported = async (name) => (await phone.download(() => phone.tap(name))).bytes.toString();

  expect(await exported(/Sales and returns/)).toMatch(/INV-0001,.*,Ada Obi,Rice,1,100.00/);
  expect(await exported(/Payments/)).toContain('Ada Obi,40.00,Cash');
  expect(await exported(/Adjustments/)).toContain("'=1+1,-30.00");
  const customers = await exported(/Customers/);
  expect(customers).toContain("Ada Obi,'+2348031234567,,1560.00");

  await phone.tap(/List of debtors/);
  const { text } = await phone.pdf(() => phone.tap('PDF'));
  expect(text).toMatch(/Ada Obi.*\$1,560/);
  expect(text).not.toContain('=1+1');
  await phone.tap(/Products/);
  await expect(phone.text('There is nothing to export here yet.')).toBeVisible();

  await phone.open('/import');
  await choose(phone, 'customers.csv', customers);
  await expect(radio(phone, 'Already here (2)')).toBeVisible();
});
