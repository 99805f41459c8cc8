import { describe, expect, test, vi } from 'vitest';

import { paperText } from '@/src/features/paper/paper-text';
import { stationeryOf } from '@/src/features/paper/stationery';
import { createCashSale, createDailySales, openMeteredShop } from '@/test/support/metered-shop';
import { TODAY, refusalOf } from '@/test/support/test-shop';

import { buildDaySummary } from './build-day-summary';
import { buildDayPaper } from './day-paper';
import { saveDrawerCount } from './drawer-counts';

const YESTERDAY = '2027-03-09';
const WHOLE_SHOP_TODAY = { day: TODAY, uid: null };
const COUNT = { openingFloat: '50.00', counted: '145.00' };

async function buildMessage(books) {
  const { business, members } = books.store.getState();
  const stationery = stationeryOf({ ...business, country: 'NG' }, true);
  return paperText(buildDayPaper(stationery, await buildDaySummary(books, TODAY), members.all()), 'full');
}

/** The owner has sold for 100, and a cashier named Chidi for 7. */
async function openShopWithCashier() {
  const shop = await openMeteredShop();
  await shop.saveAndSync([createCashSale('100')]);
  const cashier = await shop.hireStaff('cashier', 'Chidi');
  await cashier.save([createCashSale('7')]);
  await cashier.sync();
  await shop.books.sync();
  return { ...shop, cashier };
}

test("a void of last year's sale counts once today, before and after it syncs", async () => {
  const { books, saveAndSync } = await openMeteredShop();
  const sale = createCashSale('80', '2026-02-01');
  await saveAndSync([sale]);
  await books.save([{ type: 'document.void', data: { id: sale.data.id, date: TODAY } }]);
  expect((await buildDaySummary(books, TODAY)).net).toBe('-80.00');
  await books.sync();
  expect((await buildDaySummary(books, TODAY)).net).toBe('-80.00');
});

test('a day with a void of an old sale reads the same data however much history is stored', async () => {
  const { books, saveAndSync, measureReads } = await openMeteredShop();
  const sale = createCashSale('80', '2026-02-01');
  const voiding = { type: 'document.void', data: { id: sale.data.id, date: TODAY } } as const;
  await saveAndSync([sale, voiding, ...createDailySales(TODAY, 30)]);
  const readsBefore = await measureReads(() => buildDaySummary(books, TODAY));

  await saveAndSync(createDailySales(YESTERDAY, 200));
  expect(Math.max(...readsBefore)).toBeGreaterThan(0);
  expect(await measureReads(() => buildDaySummary(books, TODAY))).toEqual(readsBefore);
});

test('a summary built during an interrupted restore is shared with a warning', async () => {
  const { saveAndSync, openInterruptedPhone } = await openMeteredShop();
  await saveAndSync(createDailySales(TODAY, 150));
  expect(await buildMessage(await openInterruptedPhone(1))).toContain('These figures may be incomplete');
});

describe('people', () => {
  test('the owner sees everyone by name', async () => {
    const message = await buildMessage((await openShopWithCashier()).books);
    expect(message).toContain('Owner: ₦100');
    expect(message).toContain('Chidi: ₦7');
  });

  test('a cashier gets only their own figures, whoever is requested', async () => {
    const { cashier } = await openShopWithCashier();
    const { ownerUid } = cashier.store.getState().business!;
    expect(await buildDaySummary(cashier, TODAY)).toMatchObject({ net: '7.00', sales: '7.00' });
    expect(await buildDaySummary(cashier, TODAY, ownerUid)).toMatchObject({ net: '7.00', sales: '7.00' });
  });

  test('a manager sees colleagues by name', async () => {
    const { hireStaff } = await openShopWithCashier();
    expect(await buildMessage(await hireStaff('manager', 'Musa'))).toContain('Chidi: ₦7');
  });
});

describe('the float and the count', () => {
  test('survive a restart', async () => {
    const { books, restartPhone } = await openMeteredShop();
    await saveDrawerCount(books.drafts, WHOLE_SHOP_TODAY, 'NGN', COUNT);
    expect((await buildDaySummary(await restartPhone(), TODAY)).drawers).toMatchObject([COUNT]);
  });

  test('are stored per day', async () => {
    const { books } = await openMeteredShop();
    await saveDrawerCount(books.drafts, { day: YESTERDAY, uid: null }, 'NGN', COUNT);
    await saveDrawerCount(books.drafts, WHOLE_SHOP_TODAY, 'NGN', { openingFloat: '20.00', counted: null });
    expect((await buildDaySummary(books, YESTERDAY)).drawers).toMatchObject([COUNT]);
    expect((await buildDaySummary(books, TODAY)).drawers).toMatchObject([
      { openingFloat: '20.00', counted: null },
    ]);
  });

  test("of the whole shop do not apply to one person's drawer", async () => {
    const { books, cashier } = await openShopWithCashier();
    await saveDrawerCount(books.drafts, WHOLE_SHOP_TODAY, 'NGN', COUNT);
    const { drawers } = await buildDaySummary(books, TODAY, cashier.store.getState().me!.uid);
    expect(drawers).toMatchObject([{ expected: '7.00', counted: null }]);
  });

  test('are refused as not saved when storage fails', async () => {
    const { books, storage } = await openMeteredShop();
    vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
    expect(await refusalOf(saveDrawerCount(books.drafts, WHOLE_SHOP_TODAY, 'NGN', COUNT))).toBe('not_saved');
  });

  test.each([
    ['145.00', 'The drawer is ₦5 short.'],
    ['150.00', 'The drawer is exactly right.'],
    ['150.01', 'The drawer is ₦0.01 over.'],
  ])('put a count of %s against 150 into words', async (counted, expected) => {
    const { books } = await openMeteredShop();
    await books.save([createCashSale('100')]);
    await saveDrawerCount(books.drafts, WHOLE_SHOP_TODAY, 'NGN', { openingFloat: '50.00', counted });
    expect(await buildMessage(books)).toContain(expected);
  });
});
