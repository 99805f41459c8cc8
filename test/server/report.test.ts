/** A phone's report over a generated year, compared with sums that PostgreSQL computes from the server's tables. */
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import type { DayRange } from '@/core/dates';
import { startPhone } from '@/dev/headless-phone';
import { syncFully } from '@/dev/sample-shop';
import type { Books } from '@/src/data/books';
import { buildReport } from '@/src/features/reports/build-report';
import { dice } from '@/test/support/dice';
import { TradeGenerator } from '@/test/support/generate-trade';
import { startTestServer, type TestServer } from '@/test/support/server';

const YEAR = { from: '2025-01-01', to: '2025-12-31' };
const QUARTERS = [
  { from: '2025-01-01', to: '2025-03-31' },
  { from: '2025-04-01', to: '2025-06-30' },
  { from: '2025-07-01', to: '2025-09-30' },
  { from: '2025-10-01', to: '2025-12-31' },
];

const REPORT_TABLES = `
  WITH included AS (
    SELECT *, CASE type WHEN 'credit_note' THEN -1 ELSE 1 END AS sign
    FROM documents WHERE voided IS NULL AND date BETWEEN $1 AND $2
  ), included_lines AS (
    SELECT sign, line.* FROM included,
      json_to_recordset(lines) AS line("productId" uuid, qty numeric, "unitCost" numeric, damaged boolean)
  )`;

let server: TestServer;
let books: Books;

function queryRange(sql: string, { from, to }: DayRange) {
  return server.sql(`${REPORT_TABLES} ${sql}`, [from, to]);
}

beforeAll(async () => {
  server = await startTestServer();
  const owner = await server.openShop({ currency: 'NGN' });
  await server.setPremium(owner.email);
  ({ books } = await startPhone({ serverUrl: server.url, session: owner.session }));
  // Each quarter is synced before the next, so later returns and voids change documents that are already stored.
  const generator = new TradeGenerator(dice(2025));
  for (const quarter of QUARTERS) await generator.saveTrade(books, quarter, 8);
  await syncFully(books);
});

afterAll(() => server.close());

test.each([
  ['foreign sales', `type <> 'credit_note' AND fx_rate <> 1 AND tax_amount > 0`],
  ['foreign returns', `type = 'credit_note' AND fx_rate <> 1`],
  ['included tax', 'tax_included AND tax_amount > 0'],
  ['rounded totals', 'rounding <> 0'],
  ['damaged returns', `lines::jsonb @> '[{"damaged": true}]'`],
  ['voided sales', `type <> 'credit_note' AND voided IS NOT NULL`],
  ['voided returns', `type = 'credit_note' AND voided IS NOT NULL`],
])('the generated year has %s', async (_name, condition) => {
  expect((await server.sql(`SELECT id FROM documents WHERE ${condition}`)).length).toBeGreaterThan(10);
});

describe.each([YEAR, ...QUARTERS])('the report from $from to $to', (range) => {
  test('has the same totals as SQL, to the cent', async () => {
    const [expected] = await queryRange(
      `SELECT *, sales - returns - tax - cost AS "grossProfit" FROM (
        SELECT sum(round(total * fx_rate, 2)) FILTER (WHERE sign = 1) AS sales,
          sum(base_total) FILTER (WHERE sign = -1) AS returns,
          count(*) FILTER (WHERE sign = 1)::int AS "saleCount",
          count(*) FILTER (WHERE sign = -1)::int AS "returnCount",
          sum(sign * round(tax_amount * fx_rate, 2)) AS tax,
          sum(sign * rounding) AS rounding
        FROM included
      ) AS document_sums, (
        SELECT sum(sign * round(qty * "unitCost", 2)) FILTER (WHERE damaged IS NOT TRUE) AS cost,
          count(*) FILTER (WHERE sign = 1 AND "unitCost" IS NULL)::int AS "uncostedLineCount"
        FROM included_lines
      ) AS line_sums`,
      range,
    );
    expect(await buildReport(books, range)).toMatchObject(expected!);
  });

  test('has the same daily sales as SQL', async () => {
    const expected = await queryRange(
      `SELECT date::text AS day, sum(sign * base_total) AS "netSales",
        count(*) FILTER (WHERE sign = 1)::int AS "saleCount"
      FROM included GROUP BY date ORDER BY date`,
      range,
    );
    expect((await buildReport(books, range)).days).toEqual(expected);
  });

  test('has the same top products by quantity as SQL', async () => {
    // The generator gives every manual line the same name, so grouping by a null productId is exact.
    const expected = await queryRange(
      `SELECT "productId", trim_scale(sum(sign * qty)) AS qty
      FROM included_lines GROUP BY 1 ORDER BY 2 DESC, 1 LIMIT 10`,
      range,
    );
    expect((await buildReport(books, range)).topProducts.qty).toMatchObject(expected);
  });
});

test('debt outstanding is the sum of the positive balances on the server', async () => {
  const [expected] = await server.sql(
    'SELECT sum(balance) AS owed, count(*)::int AS debtors FROM customers WHERE balance > 0',
  );
  expect((await buildReport(books, YEAR)).debt).toMatchObject(expected!);
});
