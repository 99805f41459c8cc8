/** Random trade by three people, summarized day by day and compared with a count that shares no code with core. */
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { shiftDay } from '@/core/dates';
import type { MoneyFlow } from '@/core/day-summary';
import { syncFully } from '@/dev/sample-shop';
import { dice } from '@/test/support/dice';
import { TradeGenerator } from '@/test/support/generate-trade';
import { openMeteredShop } from '@/test/support/metered-shop';
import { recountMoneyMoved } from '@/test/support/recount';
import { TODAY } from '@/test/support/test-shop';

import { buildDaySummary, type DaySummary } from './build-day-summary';

const DAYS = Array.from({ length: 46 }, (_, index) => shiftDay(TODAY, index - 45));
/** The generator backdates some writes by up to six days. */
const TRADING_DAYS = DAYS.slice(6);

const anyRange = fc
  .tuple(fc.constantFrom(...DAYS), fc.constantFrom(...DAYS))
  .map(([first, second]) => (first <= second ? { from: first, to: second } : { from: second, to: first }));

function sumFlows(flows: readonly MoneyFlow[]) {
  const parseCents = (amount: string) => BigInt(amount.replace('.', ''));
  return {
    received: flows.reduce((sum, { moneyIn }) => sum + parseCents(moneyIn), 0n),
    paidOut: flows.reduce((sum, { moneyOut }) => sum + parseCents(moneyOut), 0n),
    net: flows.reduce((sum, { net }) => sum + parseCents(net), 0n),
  };
}

describe.each([1, 2, 3])('seed %i', (seed) => {
  let summaries: DaySummary[];
  let serverRecords;
  const getSummaries = ({ from, to }) => summaries.filter(({ day }) => day >= from && day <= to);
  const assertForAnyRange = (check) => fc.assert(fc.property(anyRange, check), { seed, numRuns: 50 });

  beforeAll(async () => {
    const shop = await openMeteredShop();
    const phones = [
      shop.books,
      await shop.hireStaff('manager', 'Musa'),
      await shop.hireStaff('cashier', 'Chidi'),
    ];
    const generator = new TradeGenerator(dice(seed));
    for (const day of TRADING_DAYS) {
      for (const phone of phones) {
        await generator.saveTrade(phone, { from: day, to: day }, 6);
        await syncFully(phone);
      }
    }
    // These writes are still unsent when the summaries are built.
    await generator.saveTrade(shop.books, { from: TODAY, to: TODAY }, 40);
    summaries = await Promise.all(DAYS.map((day) => buildDaySummary(shop.books, day)));
    await syncFully(shop.books);
    serverRecords = shop.getServerRecords();
  });

  test('the generated trade has every kind of movement, and foreign cash', () => {
    const kinds = new Set(summaries.flatMap(({ byKind }) => byKind.map(({ kind }) => kind)));
    expect(kinds).toEqual(new Set(['sale', 'repayment', 'refund', 'void']));
    expect(summaries.some(({ drawers }) => drawers.length > 1)).toBe(true);
  });

  test('the summaries of any period add up to the money received less the money handed back', () => {
    assertForAnyRange((range) => {
      expect(sumFlows(getSummaries(range))).toEqual(recountMoneyMoved(serverRecords, range));
    });
  });

  test.each(['byKind', 'byMethod', 'byPerson'] as const)('so does their %s breakdown', (breakdown) => {
    assertForAnyRange((range) => {
      const flows = getSummaries(range).flatMap<MoneyFlow>((summary) => summary[breakdown]);
      expect(sumFlows(flows)).toEqual(recountMoneyMoved(serverRecords, range));
    });
  });
});
