/** The worked examples of the books' rules, through HTTP and PostgreSQL. */
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { entryOf } from '@/core/entries';
import { debtTotals, ledgerRows } from '@/core/ledger';
import {
  shopSettings,
  startTestServer,
  write,
  type TestServer,
  type TestUser,
  type TestWrite,
} from '@/test/support/server';
import {
  DAY,
  adjustment,
  cash,
  customer,
  invoice,
  line,
  minutesAgo,
  outcomes,
  payment,
  product,
  recordOf,
  returnOf,
  sale,
  times,
  voidOf,
} from '@/test/support/server-writes';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

describe.each(['in one batch', 'one at a time'])('pushed %s', (manner) => {
  let owner: TestUser;
  let cursor: string | undefined;
  let clock = Date.parse(minutesAgo(60));
  beforeAll(async () => {
    owner = await server.openShop();
    await server.setPremium(owner.email);
  });

  /** Pushes writes made a second apart. Answers with what they changed, and with any refusals. */
  async function play(...unstamped: TestWrite[]) {
    const writes = unstamped.map((each) => ({ ...each, at: new Date((clock += 1000)).toISOString() }));
    const refused: string[] = [];
    for (const batch of manner === 'in one batch' ? [writes] : writes.map((each) => [each])) {
      refused.push(...outcomes(await owner.push(batch)).filter((outcome) => outcome !== 'ok'));
    }
    const books = await owner.pullAll(cursor);
    cursor = books.cursor;
    books.documents.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    return { ...books, refused, balance: books.customers[0]?.balance, stock: books.products[0]?.stockQty };
  }

  const partlyPaid = (to: ReturnType<typeof customer>) =>
    invoice(to, '0', { lines: [line('2', '100')], taxRate: '10', tenders: cash('150') });
  const count = (item: ReturnType<typeof product>, qtyDelta: string) =>
    write('stock.adjust', { productId: item.data.id, qtyDelta });
  const sell = (item: ReturnType<typeof product>, qty: string) =>
    sale({ lines: [line(qty, '1', { productId: item.data.id })], tenders: cash(qty) });

  test.each([
    ['0.5 × 2.01', { lines: [line('0.5', '2.01')] }, { total: '1.01' }],
    ['2.90 at 5%', { lines: [line('1', '2.90')], taxRate: '5' }, { taxAmount: '0.15', total: '3.05' }],
    [
      'three lines of 4.45, 10% off, at 5%',
      { lines: times(3, () => line('1', '4.45', { discountPct: '10' })), taxRate: '5' },
      { lines: times(3, () => ({ lineTotal: '4.01' })), taxAmount: '0.60', total: '12.63' },
    ],
    [
      '240 including 20%',
      { lines: [line('1', '240')], taxRate: '20', taxIncluded: true },
      { taxAmount: '40.00', subtotal: '200.00', total: '240.00' },
    ],
    [
      '1,010 plus 18%, rounded to 1',
      { lines: [line('1', '1010')], taxRate: '18', roundTo: '1' },
      { taxAmount: '181.80', rounding: '0.20', total: '1192.00' },
    ],
  ])('prices %s', async (_name, terms, expected) => {
    const { documents } = await play(sale({ ...terms, tenders: cash(expected.total) }));
    expect(documents).toMatchObject([{ ...expected, status: 'paid' }]);
  });

  test('rounds each invoice before it is owed', async () => {
    const ada = customer();
    const bills = ['8.37', '16.72'].map((price) => invoice(ada, '0', { lines: [line('1.2', price)] }));
    expect((await play(ada, ...bills)).balance).toBe('30.10');
  });

  test('220 with 150 paid at sale, then 70, runs 220, 70, 0', async () => {
    const ada = customer();
    expect(await play(ada, partlyPaid(ada))).toMatchObject({
      balance: '70.00',
      documents: [{ status: 'partial' }],
    });
    const { documents, payments, balance } = await play(payment(ada, '70'));
    const rows = ledgerRows([...documents, ...payments].map(entryOf));
    expect(rows.map((row) => row.balance)).toEqual(['220.00', '70.00', '0.00']);
    expect([documents[0]?.status, balance]).toEqual(['paid', '0.00']);
  });

  test('payments of 15 and 115 settle invoices of 40 and 90, oldest first', async () => {
    const ada = customer();
    const [first, second, last] = [invoice(ada, '40'), invoice(ada, '90'), payment(ada, '115')];
    const { documents, payments } = await play(ada, first, second, payment(ada, '15'), last);
    expect(documents).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
    expect(recordOf(payments, last).allocations).toEqual([
      { docId: first.data.id, amount: '25.00' },
      { docId: second.data.id, amount: '90.00' },
    ]);
  });

  test('a payment settles the invoice that it names first, and a back-dated invoice takes its place', async () => {
    const ada = customer();
    const named = invoice(ada, '90');
    const early = invoice(ada, '8', { date: '2026-01-01' });
    const { documents } = await play(
      ada,
      invoice(ada, '40'),
      named,
      payment(ada, '100', { docId: named.data.id }),
      early,
    );
    expect(documents.map(({ due }) => due)).toEqual(['38.00', '0.00', '0.00']);
  });

  test('an overpayment is credit, and a deposit pays a later invoice', async () => {
    const [ada, bola] = [customer(), customer()];
    expect((await play(ada, invoice(ada, '70'), payment(ada, '100'))).balance).toBe('-30.00');
    expect(await play(bola, payment(bola, '30'), invoice(bola, '100'), payment(bola, '70'))).toMatchObject({
      balance: '0.00',
      documents: [{ status: 'paid' }],
    });
  });

  test('10 of another currency at 129.37 is paid by 500, 500 and 293.70', async () => {
    const ada = customer();
    const bill = invoice(ada, '10', { currency: 'EUR', fxRate: '129.37' });
    expect(
      await play(ada, bill, ...['500', '500', '293.70'].map((amount) => payment(ada, amount))),
    ).toMatchObject({
      balance: '0.00',
      documents: [{ status: 'paid', amountPaid: '10.00' }],
      payments: times(3, () => ({ unallocated: '0.00' })),
    });
  });

  test('credit is not set off against what others owe', async () => {
    const [ada, bola] = [customer(), customer()];
    const { customers } = await play(
      ada,
      bola,
      adjustment(ada, 'opening', '500'),
      adjustment(bola, 'opening', '-200'),
    );
    expect(debtTotals(customers)).toMatchObject({ owed: '500.00', credit: '200.00' });
  });

  test('returns one by one add up to the sale, and the last unit comes back only once', async () => {
    const sold = sale({
      lines: [line('3', '9.99', { discountPct: '15' })],
      taxRate: '7.5',
      tenders: cash('27.38'),
    });
    const { documents, refused } = await play(sold, ...times(4, () => returnOf(sold)));
    expect(documents.map(({ total }) => total)).toEqual(['27.38', '9.13', '9.12', '9.13']);
    expect(documents[0]?.lines).toMatchObject([{ returnedQty: '3' }]);
    expect(refused).toEqual(['return_exceeds_sold']);
  });

  test('a return kept on account pays its invoice and leaves credit', async () => {
    const ada = customer();
    const bill = partlyPaid(ada);
    expect(await play(ada, bill, returnOf(bill))).toMatchObject({
      balance: '-40.00',
      documents: [{ status: 'paid' }, { total: '110.00' }],
    });
  });

  test('a void leaves a later payment as credit, and voiding twice changes nothing', async () => {
    const ada = customer();
    const bill = partlyPaid(ada);
    expect(await play(ada, bill, payment(ada, '70'), voidOf(bill, '2020-01-01'), voidOf(bill))).toMatchObject(
      {
        refused: [],
        balance: '-70.00',
        documents: [
          { status: 'voided', due: '0.00', tenders: [{ amount: '150.00' }], voided: { date: DAY } },
        ],
        payments: [{ allocations: [] }],
      },
    );
  });

  test('credit notes are voided newest first, and their sale last', async () => {
    const sold = sale({ lines: [line('2', '5')] });
    const [older, newer] = [returnOf(sold), returnOf(sold)];
    const voids = [sold, older, newer, older, sold].map((each) => voidOf(each));
    expect(await play(sold, older, newer, ...voids)).toMatchObject({
      refused: ['has_credit_notes', 'newer_credit_note'],
      documents: times(3, () => ({ status: 'voided' })),
    });
  });

  test('a write-off cannot pass the debt, and is undone like a payment', async () => {
    const ada = customer();
    const [paid, forgiven] = [payment(ada, '20'), adjustment(ada, 'write_off', '50')];
    expect(
      await play(ada, invoice(ada, '70'), paid, adjustment(ada, 'write_off', '50.01'), forgiven),
    ).toMatchObject({
      refused: ['write_off_too_large'],
      balance: '0.00',
    });
    expect(await play(voidOf(forgiven), voidOf(paid))).toMatchObject({
      balance: '70.00',
      documents: [{ status: 'unpaid' }],
    });
  });

  test('a void puts back exactly the stock that the sale took', async () => {
    const tracked = product({ trackStock: true });
    const sold = sell(tracked, '4');
    expect((await play(tracked, count(tracked, '10'), sold)).stock).toBe('6');
    expect((await play(voidOf(sold))).stock).toBe('10');

    const untracked = product();
    const before = sell(untracked, '3');
    const track = product({ id: untracked.data.id, trackStock: true });
    expect((await play(untracked, before, track, count(untracked, '10'), voidOf(before))).stock).toBe('10');
  });

  test('receiving sets the cost that a sale records, and only undamaged returns restock', async () => {
    const rice = product({ trackStock: true, cost: '55' });
    const delivery = write('stock.receive', {
      lines: [{ productId: rice.data.id, qty: '5.5', unitCost: '60' }],
    });
    const sold = sell(rice, '2');
    const damaged = returnOf(sold, { lines: [{ index: 0, qty: '1', damaged: true }] });
    const { stock, stockMovements, documents } = await play(rice, delivery, sold, returnOf(sold), damaged);
    expect(stock).toBe('4.5');
    expect(stockMovements.map(({ type, qtyDelta }) => `${type} ${qtyDelta}`)).toEqual([
      'receive 5.5',
      'sale -2',
      'return 1',
    ]);
    expect(documents.map(({ lines }) => lines[0]?.unitCost)).toEqual(['60.00', '60.00', '60.00']);
  });

  test('deleting a category clears it from its products', async () => {
    const grains = write('category.save', { name: 'Grains' });
    const removal = write('category.save', { ...grains.data, deleted: true });
    expect(await play(grains, product({ categoryId: grains.data.id }), removal)).toMatchObject({
      categories: [{ deleted: true }],
      products: [{ categoryId: null, deleted: false }],
    });
  });

  test('the next number only rises, and the currency is locked by the first entry', async () => {
    const settings = (change: object) =>
      write('business.save', shopSettings({ id: owner.businessId, ...change }));
    const changes = [{ nextDocNumber: 9999 }, { nextDocNumber: 5 }, { currency: 'EUR' }];
    const { documents, refused } = await play(...changes.flatMap((change) => [settings(change), sale()]));
    expect(documents.map(({ number }) => number)).toEqual(['RCT-9999', 'RCT-10000', 'RCT-10001']);
    expect(refused).toEqual(['currency_locked']);
  });
});

test('in a lapse, sales still move stock and record cost, and an edit leaves Premium fields alone', async () => {
  const owner = await server.openShop();
  await server.setPremium(owner.email);
  const rice = product({ trackStock: true, cost: '60' });
  await owner.save(rice);
  await server.setPremium(owner.email, '2020-01-01');
  await owner.save(
    product({ id: rice.data.id, price: '10', cost: null, trackStock: false }),
    sale({ lines: [line('1', '10', { productId: rice.data.id })] }),
  );
  expect(await owner.pullAll()).toMatchObject({
    products: [{ price: '10.00', cost: '60.00', trackStock: true, stockQty: '-1' }],
    documents: [{ lines: [{ unitCost: '60.00' }] }],
  });
});
