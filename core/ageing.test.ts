import { expect, test } from 'vitest';

import { dice } from '@/test/support/dice';
import { TODAY, refusalOf, testShop } from '@/test/support/test-shop';
import { randomCommand } from '@/test/support/trade';

import { AGE_BANDS, calculateAgedDebt, getAgeBand, sumBands } from './ageing';
import { factsIn, type Changes } from './collections';
import { daysBetween, shiftDay, type Day } from './dates';
import { NO_MONEY, money, signOf, sumCents } from './decimal';
import { entryOf } from './entries';
import { debtTotals } from './ledger';

function createCharge(open: string, daysLate: number) {
  return { open, date: '2026-01-01', dueDate: shiftDay(TODAY, -daysLate) };
}

test.each([
  [-1, 'notDue'],
  [0, 'notDue'],
  [1, 'upTo30'],
  [30, 'upTo30'],
  [31, 'upTo60'],
  [60, 'upTo60'],
  [61, 'upTo90'],
  [90, 'upTo90'],
  [91, 'over90'],
])('%i days late is in the band %s', (daysLate, expected) => {
  expect(getAgeBand(daysLate)).toBe(expected);
});

test("one customer's debt is split by each charge's due date", () => {
  const charges = [createCharge('10.01', 5), createCharge('20.00', 95), createCharge('0.50', -14)];
  expect(calculateAgedDebt('30.51', charges, TODAY)).toEqual({
    daysLate: 95,
    centsByBand: { notDue: 50n, upTo30: 1001n, upTo60: 0n, upTo90: 0n, over90: 2000n },
  });
});

test('a charge with no due date is late from its own date', () => {
  expect(calculateAgedDebt('5.00', [{ open: '5.00', date: shiftDay(TODAY, -45) }], TODAY).daysLate).toBe(45);
});

test('the part of a balance with no entries yet joins the most overdue band', () => {
  const charges = [createCharge('10.00', 40), createCharge('10.00', 0)];
  expect(calculateAgedDebt('100.00', charges, TODAY).centsByBand).toMatchObject({
    notDue: 1000n,
    upTo60: 9000n,
  });
});

/** Yields the books after each of 200 random writes, one a day. */
async function* simulateTrade(seed: number): AsyncGenerator<{ records: Changes; today: Day }> {
  const [shop, random] = [await testShop(), dice(seed)];
  for (let dayIndex = 0; dayIndex < 200; dayIndex += 1) {
    const today = shiftDay(TODAY, dayIndex - 200);
    const { customers, products = [], categories = [], ...rest } = shop.books.changes();
    const { type, data } = randomCommand(
      random,
      { customers, products, categories, facts: factsIn(rest) },
      today,
    );
    await refusalOf(shop.write(type, data));
    yield { records: shop.books.changes(), today };
  }
}

function calculateShopBands(records: Changes, today: Day) {
  const openEntries = factsIn(records)
    .map(entryOf)
    .filter(({ open }) => open !== NO_MONEY);
  const debts = records
    .customers!.filter(({ balance }) => signOf(balance) > 0)
    .map(({ id, balance }) =>
      calculateAgedDebt(
        balance,
        openEntries.filter(({ customerId }) => customerId === id),
        today,
      ),
    );
  return sumBands(debts);
}

test.each([1, 2, 3, 4, 5, 6])(
  'the bands add up to "Owed to you" after every write, seed %i',
  async (seed) => {
    for await (const { records, today } of simulateTrade(seed)) {
      const totalCents = Object.values(calculateShopBands(records, today)).reduce(
        (sum, value) => sum + value,
      );
      expect(money(totalCents)).toBe(debtTotals(records.customers!).owed);
    }
  },
);

test.each([1, 2, 3])('each band equals what is due on the facts of that age, seed %i', async (seed) => {
  for await (const { records, today } of simulateTrade(seed)) {
    const charges = factsIn(records).filter((fact) => 'due' in fact);
    const expected = AGE_BANDS.map((band) => {
      const inBand = charges.filter(
        (fact) => getAgeBand(daysBetween(entryOf(fact).dueDate ?? fact.date, today)) === band,
      );
      return [band, sumCents(inBand, ({ due }) => due)];
    });
    expect(calculateShopBands(records, today)).toEqual(Object.fromEntries(expected));
  }
});
