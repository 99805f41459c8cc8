import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { cents, money } from '@/core/decimal';
import { METHODS } from '@/core/records';
import { SHOP, TODAY, testShop } from '@/test/support/test-shop';

import { quickCart } from '../quick/quick-sale';
import { billOf, intentsOf, isOverDiscountLimit, passesCreditLimit } from './bill';
import {
  addManualLine,
  addProduct,
  countItems,
  editLine,
  emptyCart,
  entryOfLine,
  markUnpaid,
  setCurrency,
  setCustomer,
  setQuantity,
} from './cart';
import { likelyBanknotes } from './tenders';

const RICE = { id: randomUUID(), name: 'Rice', price: '100.00', cost: '60.00' };
const DOLLARS = { currency: 'USD', rate: '40' };
const TERMS = { ...SHOP, taxIncluded: false, roundTo: null, paymentTermDays: 7 };
const LOOKUP = {
  products: new Map([[RICE.id, RICE]]),
  customers: { get: (id) => (id ? { id } : undefined) },
};

const riceCart = (qty = '1') => addProduct(emptyCart(randomUUID), RICE, qty);
const entry = (unitPrice, more = {}) => ({ name: 'Rice', qty: '1', unitPrice, discountPct: '0', ...more });
const bill = (cart, shop = {}) => billOf(cart, { ...TERMS, ...shop }, TODAY, '.');
const prices = (cart) => cart.lines.map((line) => entryOfLine(line, cart.foreign).unitPrice);
const writesOf = (cart, lookup = LOOKUP) => intentsOf(cart, bill(cart), lookup).map(({ data }) => data);
const paying = (cart, ...parts) => ({
  ...cart,
  tenders: parts.map(([method, typed]) => ({ id: randomUUID(), method, typed })),
});

describe('a cart', () => {
  it('has one line for a product, which goes when its quantity reaches zero', () => {
    const cart = addProduct(riceCart('0.1'), RICE, '0.2');
    expect(cart.lines).toMatchObject([{ qty: '0.3' }]);
    expect(setQuantity(cart, RICE.id, '0').lines).toEqual([]);
  });

  it('counts pieces, and a weighed line once', () => {
    expect(countItems(addManualLine(riceCart('3'), 'fish', entry('5.00', { qty: '2.5' })))).toBe(4);
  });

  it('converts catalog prices at each new rate, and leaves a price typed in that currency alone', () => {
    const abroad = addManualLine(setCurrency(riceCart(), DOLLARS), 'fee', entry('3.00'));
    expect(prices(abroad)).toEqual(['2.50', '3.00']);
    const recounted = editLine(abroad, RICE.id, entry('2.50', { qty: '2' }));
    const dearer = setCurrency(recounted, { ...DOLLARS, rate: '30' });
    expect(prices(dearer)).toEqual(['3.33', '3.00']);
    expect(prices(setCurrency(dearer, null))).toEqual(['100.00', '90.00']);
  });

  it('forgets an amount paid when the currency changes, and kept change when the customer does', () => {
    expect(bill(setCurrency(paying(riceCart(), ['cash', '500']), DOLLARS)).change).toBe('0.00');
    expect(setCustomer({ ...riceCart(), customerId: 'ada', keepsChange: true }, 'bola').keepsChange).toBe(
      false,
    );
  });
});

describe('a bill', () => {
  it('makes a shortfall an invoice, due after the payment term', () => {
    expect(bill(paying(riceCart('2'), ['cash', '150']), { defaultTaxRate: '10' })).toMatchObject({
      total: '220.00',
      debt: '70.00',
      type: 'invoice',
      dueDate: '2027-03-17',
    });
  });

  it('is never due before the day on which it is saved', () => {
    expect(bill({ ...markUnpaid(riceCart()), dueDate: '2027-03-01' }).dueDate).toBe(TODAY);
  });

  it("is rounded only in the shop's own currency", () => {
    const shop = { defaultTaxRate: '18', roundTo: '1.00' };
    expect(bill(riceCart('10.1'), shop)).toMatchObject({ rounding: '0.20', total: '1192.00' });
    expect(bill(setCurrency(riceCart(), DOLLARS), shop)).toMatchObject({
      total: '2.95',
      baseTotal: '118.00',
    });
  });

  it('for an amount alone is exactly that amount', () => {
    const cart = quickCart({ cart: emptyCart(randomUUID), entry: '200+40', note: ' ' }, 'Venta');
    expect(cart.lines).toMatchObject([{ name: 'Venta' }]);
    expect(bill(cart, { defaultTaxRate: '20', roundTo: '50.00' })).toMatchObject({
      total: '240.00',
      taxAmount: '40.00',
    });
  });

  it.each([
    ['abc', 'bad_number'],
    ['-5', 'negative'],
    ['1.234', 'too_many_decimals'],
  ])('says what is wrong with %s as an amount paid', (typed, code) => {
    expect(bill(paying(riceCart(), ['cash', typed])).tenders).toMatchObject([{ problem: { code } }]);
  });

  it.each([
    ['850.00', ['900.00', '1000.00', '2000.00']],
    ['2400.00', ['2500.00', '3000.00', '5000.00']],
    ['12.63', ['13.00', '15.00', '20.00']],
    ['100.00', ['200.00', '500.00', '1000.00']],
    ['0.40', ['1.00', '2.00', '5.00']],
    ['0.00', []],
  ])('of %s is likely to be paid with %j', (total, notes) => {
    expect(likelyBanknotes(total)).toEqual(notes);
  });
});

describe('limits', () => {
  it.each([
    ['100.00', '10', false],
    ['100.00', '10.001', true],
    ['90.00', '0', false],
    ['89.99', '0', true],
    ['94.00', '5', true],
    ['200.00', '15', true],
  ])('a price of %s with %s%% off is over a limit of 10: %s', (price, discountPct, isOver) => {
    const cart = editLine(riceCart(), RICE.id, entry(price, { discountPct }));
    expect(isOverDiscountLimit(cart.lines[0], cart, '10')).toBe(isOver);
  });

  it('a converted price that was rounded down is no discount', () => {
    const cart = setCurrency(riceCart(), { ...DOLLARS, rate: '30' });
    expect(isOverDiscountLimit(cart.lines[0], cart, '0')).toBe(false);
  });

  it('only new debt passes a credit limit', () => {
    const customer = { balance: '400.00', creditLimit: '500.00' };
    expect(passesCreditLimit(customer, '100.00')).toBe(false);
    expect(passesCreditLimit(customer, '100.01')).toBe(true);
    expect(passesCreditLimit({ ...customer, balance: '900.00' }, '0.00')).toBe(false);
  });
});

describe('the writes of a sale', () => {
  it('take change out of cash first', () => {
    expect(writesOf(paying(riceCart(), ['card', '70'], ['cash', '50']))).toMatchObject([
      {
        lines: [{ productId: RICE.id, unitCost: '60.00' }],
        tenders: [
          { method: 'card', amount: '70.00' },
          { method: 'cash', amount: '30.00' },
        ],
      },
    ]);
  });

  it("keep change on account in the shop's currency", () => {
    const cart = {
      ...paying(setCurrency(riceCart(), DOLLARS), ['cash', '5']),
      customerId: 'ada',
      keepsChange: true,
    };
    expect(writesOf(cart)).toMatchObject([
      { tenders: [{ amount: '2.50' }] },
      { customerId: 'ada', amount: '100.00' },
    ]);
  });

  it('still sell a product that has left the books', () => {
    const [{ lines }] = writesOf(riceCart(), { ...LOOKUP, products: new Map() });
    expect(lines).toEqual([entry('100.00')]);
  });

  it('are accepted by the books, which then agree with the checkout to the cent', async () => {
    const amount = fc.bigInt(0n, 50_000n).map(money);
    const sale = fc.record({
      price: amount,
      qty: fc.constantFrom('1', '3', '0.333'),
      parts: fc.array(fc.tuple(fc.constantFrom(...METHODS), fc.oneof(amount, fc.constant(''))), {
        minLength: 1,
        maxLength: 4,
      }),
      keepsChange: fc.boolean(),
      foreign: fc.constantFrom(null, { currency: 'USD', rate: '129.37' }),
      terms: fc.record({
        taxRate: fc.constantFrom('0', '7.5'),
        taxIncluded: fc.boolean(),
        roundTo: fc.constantFrom(null, '0.05', '50.00'),
      }),
    });

    await fc.assert(
      fc.asyncProperty(sale, async ({ price, qty, parts, ...rest }) => {
        const shop = await testShop();
        const start = { ...emptyCart(randomUUID, shop.customerId), ...rest };
        const cart = paying(addManualLine(start, 'line', entry(price, { qty })), ...parts);
        const shown = bill(cart);
        const intents = intentsOf(cart, shown, LOOKUP);
        for (const { type, data } of intents) await shop.write(type, data);

        const handed = shown.tenders.reduce((sum, tender) => sum + tender.handed, 0n);
        const kept = intents.slice(1).reduce((sum, { data }) => sum + cents(data.amount), 0n);
        expect(shop.get(cart.id)).toMatchObject({ total: shown.total, type: shown.type });
        expect(handed + cents(shown.shortfall) - cents(shown.change)).toBe(cents(shown.total));
        expect(cents(shop.balance())).toBe(cents(shown.debt) - kept);
        if (!cart.foreign) expect(kept).toBe(cart.keepsChange ? cents(shown.change) : 0n);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
