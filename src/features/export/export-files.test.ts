import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { formatterFor } from '@/core/format/formatter';
import { LANGUAGE_CODES } from '@/core/format/languages';
import { stationeryOf } from '@/src/features/paper/stationery';
import { translatorFor } from '@/src/i18n/translator';
import { importingShop } from '@/test/support/importing';
import { TODAY, line, refusalOf, saleData } from '@/test/support/test-shop';

import { debtorList } from './debtor-list';
import { exportFile } from './export-files';
import { guardText, unguardText } from './text-guard';

const ENGLISH = { t: translatorFor('en'), mark: '.' };
const rowsOf = async ({ books }, kind, more) =>
  Papa.parse(await exportFile(books, kind, { ...ENGLISH, ...more }), { header: true, skipEmptyLines: true })
    .data;

async function awkwardShop() {
  const shop = await importingShop();
  const customer = async (name, amount, more) => {
    const [{ id }] = (await shop.write('customer.save', { name, ...more })).customers;
    if (amount)
      await shop.write('adjustment.create', { customerId: id, kind: 'opening', amount, date: '2026-03-04' });
  };
  await customer('=1+1', '-30', { phone: '+2348031234567', creditLimit: '0' });
  await customer('Musa', '1500', { email: 'musa@example.com' });
  await customer('Musa', '20.50');
  await customer('Total', null, { phone: 'none' });
  await customer('"Obi"; سكر, & sons', '7', { phone: '08031234567' });

  const [{ id: categoryId }] = (await shop.write('category.save', { name: 'Food > Dry' })).categories;
  const rice = {
    name: 'Rice',
    price: '1500',
    barcode: '0012345678905',
    cost: '0',
    categoryId,
    trackStock: true,
    reorderLevel: '2',
  };
  const [{ id: productId }] = (await shop.write('product.save', rice)).products;
  await shop.write('stock.adjust', { productId, qtyDelta: '-1.125' });
  for (const name of ['007', "'=x", '@home', 'Name'])
    await shop.write('product.save', { name, price: '0.5', barcode: '1.5E+3' });
  return shop;
}

test('guarded text never starts a formula, and comes back exactly', () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@\t0 1.aE") });
  fc.assert(
    fc.property(text, (each) => !/^[=+\-@\t]/.test(guardText(each)) && unguardText(guardText(each)) === each),
    { seed: 1, numRuns: 2_000 },
  );
});

test('text stays text and amounts stay numbers', async () => {
  const shop = await awkwardShop();
  const file = await exportFile(shop.books, 'customers', ENGLISH);
  expect(file.startsWith('\ufeffName,Phone,')).toBe(true);
  expect(file).toContain("\r\n'=1+1,'+2348031234567,,-30.00,2026-03-04,0.00,");
  expect(await exportFile(shop.books, 'products', { ...ENGLISH, mark: ',' })).toContain(
    "Rice;1500,00;'0012345678905;0,00;Food > Dry;-1,125;2;",
  );
});

describe.each(LANGUAGE_CODES)('in %s', (language) => {
  test.each(['customers', 'products'])('%s import back unchanged', async (kind) => {
    const settings = { t: translatorFor(language), mark: formatterFor({ language }).decimalMark };
    const [shop, empty] = [await awkwardShop(), await importingShop()];
    const file = await exportFile(shop.books, kind, settings);
    expect(await shop.plan(kind, file)).toMatchObject({ toSave: [], remarks: [], questions: [] });
    await empty.bring(kind, file);
    expect(await exportFile(empty.books, kind, settings)).toBe(file);
  });
});

describe('history', () => {
  async function tradingShop() {
    const shop = await importingShop();
    const [{ id: customerId }] = (await shop.write('customer.save', { name: 'Ada' })).customers;
    const sale = saleData([line('2', '100'), line('1', '50')], {
      customerId,
      taxRate: '10',
      date: '2027-01-05',
    });
    await shop.write('sale.create', sale);
    await shop.write('return.create', { refDocId: sale.id, lines: [{ index: 0, qty: '1' }] });
    const [payment] = (
      await shop.write('payment.create', { customerId, amount: '40', method: 'cash', note: '-2+3' })
    ).payments;
    await shop.write('payment.void', { id: payment.id });
    await shop.write('adjustment.create', { customerId, kind: 'write_off', amount: '5' });
    await shop.books.sync();
    return shop;
  }

  test('has a row for each line, oldest first, in columns that add up', async () => {
    const shop = await tradingShop();
    const figures = (rows) => rows.map((row) => [row.Number, row.Quantity, row['Line total'], row.Total]);
    expect(figures(await rowsOf(shop, 'documents'))).toEqual([
      ['INV-0001', '2', '200.00', '275.00'],
      ['INV-0001', '1', '50.00', ''],
      ['CN-0002', '-1', '-100.00', '-110.00'],
    ]);
    expect(await rowsOf(shop, 'documents', { range: { from: TODAY, to: TODAY } })).toHaveLength(1);
    expect(await rowsOf(shop, 'payments')).toMatchObject([
      { Customer: 'Ada', Amount: '40.00', Note: "'-2+3", 'Voided on': TODAY },
    ]);
    expect(await rowsOf(shop, 'adjustments')).toMatchObject([{ Type: 'Written off', Amount: '-5.00' }]);
  });

  test('is refused while it is still arriving, and to staff', async () => {
    const shop = await tradingShop();
    expect(await refusalOf(rowsOf(await shop.hire('manager'), 'customers'))).toBe('not_allowed');
    shop.books.store.setState(({ sync }) => ({ sync: { ...sync, progress: 0.5 } }));
    expect(await refusalOf(rowsOf(shop, 'documents'))).toBe('history_arriving');
    expect(await rowsOf(shop, 'customers')).toHaveLength(1);
  });
});

test('the list of debtors holds only debts, the largest first', async () => {
  const { business, customers } = (await awkwardShop()).books.store.getState();
  const { tables, totals } = debtorList(stationeryOf(business, false), customers.all(), TODAY);
  expect(tables[0].rows.map(({ cells }) => cells.at(-1))).toEqual(['₦1,500', '₦20.50', '₦7']);
  expect(totals).toMatchObject([{ value: '₦1,527.50' }]);
});
