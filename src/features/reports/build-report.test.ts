import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { shiftDay } from '@/core/dates';
import { paperText } from '@/src/features/paper/paper-text';
import { stationeryOf } from '@/src/features/paper/stationery';
import { createCashSale, createDailySales, openMeteredShop } from '@/test/support/metered-shop';
import { TODAY, cash, line, refusalOf, saleData } from '@/test/support/test-shop';

import { buildReport } from './build-report';
import { buildReportPaper } from './report-paper';

const MARCH = { from: '2027-03-01', to: TODAY };
const LAST_30_DAYS = { from: '2027-02-09', to: TODAY };
const LAST_365_DAYS = { from: '2026-03-11', to: TODAY };

test('both ends of the range are included, and nothing outside it', async () => {
  const { books, saveAndSync } = await openMeteredShop();
  await saveAndSync([
    createCashSale('1', '2027-03-01'),
    createCashSale('20', '2027-03-02'),
    createCashSale('300', '2027-03-04'),
    createCashSale('4000', '2027-03-05'),
  ]);
  expect((await buildReport(books, { from: '2027-03-02', to: '2027-03-04' })).sales).toBe('320.00');
});

test('an unsent sale counts once, before and after it syncs', async () => {
  const { books } = await openMeteredShop();
  await books.save([createCashSale('50')]);
  expect((await buildReport(books, MARCH)).sales).toBe('50.00');
  await books.sync();
  expect((await buildReport(books, MARCH)).sales).toBe('50.00');
});

test('an unsent void removes a synced sale', async () => {
  const { books, saveAndSync } = await openMeteredShop();
  const sale = createCashSale('50', MARCH.from);
  await saveAndSync([sale]);
  await books.save([{ type: 'document.void', data: { id: sale.data.id, date: TODAY } }]);
  expect((await buildReport(books, MARCH)).saleCount).toBe(0);
});

test('a renamed product is listed under its current name', async () => {
  const { books } = await openMeteredShop();
  const productId = randomUUID();
  await books.save([
    { type: 'product.save', data: { id: productId, name: 'Rice', price: '10' } },
    {
      type: 'sale.create',
      data: saleData([line('1', '10', { productId, name: 'Rice' })], { tenders: cash('10') }),
    },
    { type: 'product.save', data: { id: productId, name: 'Rice 5 kg', price: '10' } },
  ]);
  expect((await buildReport(books, MARCH)).topProducts.revenue).toMatchObject([{ name: 'Rice 5 kg' }]);
});

test('debt outstanding includes debt from before the range', async () => {
  const { books } = await openMeteredShop();
  const customerId = randomUUID();
  await books.save([
    { type: 'customer.save', data: { id: customerId, name: 'Ada' } },
    { type: 'sale.create', data: saleData([line('1', '500')], { customerId, date: '2026-01-01' }) },
  ]);
  expect((await buildReport(books, MARCH)).debt).toEqual({ owed: '500.00', debtors: 1, credit: '0.00' });
});

test('a manager is refused', async () => {
  const { hireStaff } = await openMeteredShop();
  expect(await refusalOf(buildReport(await hireStaff('manager', 'Musa'), MARCH))).toBe('not_allowed');
});

test('a report built during an interrupted restore is shared with a warning', async () => {
  const { saveAndSync, openInterruptedPhone } = await openMeteredShop();
  await saveAndSync(createDailySales(TODAY, 150));
  const books = await openInterruptedPhone(1);

  const report = await buildReport(books, LAST_365_DAYS);
  const paper = buildReportPaper(stationeryOf(books.store.getState().business!, true), report);
  expect(report.saleCount).toBeLessThan(1_500);
  expect(paperText(paper, 'brief')).toContain('These figures may be incomplete');
});

test('a 300-sale report reads the same data however much other history is stored', async () => {
  const { books, saveAndSync, measureReads } = await openMeteredShop();
  await saveAndSync(createDailySales(TODAY, 30));
  const readsBefore = await measureReads(() => buildReport(books, LAST_30_DAYS));

  await saveAndSync(createDailySales('2027-02-08', 200));
  expect(Math.max(...readsBefore)).toBeGreaterThan(0);
  expect(await measureReads(() => buildReport(books, LAST_30_DAYS))).toEqual(readsBefore);
});

test("a year's report is read in small batches", async () => {
  const { books, saveAndSync, measureReads } = await openMeteredShop();
  await saveAndSync(createDailySales(TODAY, 365));
  const readSizes = await measureReads(() => buildReport(books, LAST_365_DAYS));
  const totalSize = readSizes.reduce((sum, size) => sum + size);
  expect(Math.max(...readSizes)).toBeLessThan(totalSize / 10);
});

test('a busy season that precedes quiet weeks is still read in small batches', async () => {
  const { books, saveAndSync, measureReads } = await openMeteredShop();
  const quietWeeks = Array.from({ length: 31 }, (_, index) => createCashSale('1', shiftDay(TODAY, -index)));
  await saveAndSync([...createDailySales('2026-12-31', 31), ...quietWeeks]);
  const readSizes = await measureReads(() => buildReport(books, LAST_365_DAYS));
  const totalSize = readSizes.reduce((sum, size) => sum + size);
  expect(Math.max(...readSizes)).toBeLessThan(totalSize / 5);
});

test('an aborted report stops at the next batch', async () => {
  const { books, saveAndSync } = await openMeteredShop();
  await saveAndSync(createDailySales(TODAY, 10));
  const controller = new AbortController();
  const onProgress = vi.fn((fraction) => fraction > 0 && controller.abort());

  await expect(buildReport(books, MARCH, { signal: controller.signal, onProgress })).rejects.toThrow(
    'aborted',
  );
  expect(onProgress).toHaveBeenLastCalledWith(0.1);
});
