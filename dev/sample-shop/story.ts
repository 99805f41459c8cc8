/** Three months in the life of the sample shop, as the writes that its phones would have made. */
import { randomUUID } from 'node:crypto';

import { DAY_MS, dayIn, instantAt, shiftDay, type Day } from '@/core/dates';
import { cents, money, quantity, subtractMoney, thousandths, type Decimal } from '@/core/decimal';
import { paidAtSale } from '@/core/pricing';
import type { Business, Role } from '@/core/records';
import type { WriteType } from '@/core/writes';
import type { Intent } from '@/src/data/saving';

import { SHELVES, SUPPLIERS, barcodeOf } from './catalog';
import { saleIntent, type LineSketch, type SaleSketch } from './intents';
import { DEPOSITOR, OLD_DEBTOR, REGULARS } from './people';

export interface Deed {
  at: number;
  by: Role;
  intent: Intent;
}

interface Ware {
  id: string;
  name: string;
  price: Decimal;
  cost: Decimal;
  stock?: Decimal;
  supplierId?: string;
}

type Fields<T extends WriteType> = Omit<Intent<T>['data'], 'id' | 'date'> & { id?: string; date?: Day };

const DAYS_OF_TRADE = 90;
const DAYS_WITH_STAFF = 7;
const DELIVERY_DAYS = [DAYS_OF_TRADE, 60, 30, 5];
const OPENS_MS = 7 * 3_600_000;
const CLOSES_MS = 19 * 3_600_000;
const METHODS = ['cash', 'cash', 'transfer', 'cash', 'card', 'cash', 'transfer'] as const;

/** The same varied choices on every run. */
function oneOf<T>(items: readonly T[], turn: number): T {
  return items[Math.floor(((Math.sin(turn) + 1) * 10_000) % items.length)] as T;
}

class Story {
  readonly deeds: Deed[] = [];
  private readonly wares: Ware[] = [];
  private readonly midnight: number;
  private turn = 0;

  constructor(
    private readonly business: Business,
    private readonly now: number,
  ) {
    this.midnight = Date.parse(`${dayIn(business.timeZone, now)}T00:00+01:00`);
  }

  stockShelves(): void {
    const at = this.time(DAYS_OF_TRADE + 1, 0);
    const supplierIds = new Map(SUPPLIERS.map((each) => [each, this.add(at, 'supplier.save', each)]));
    for (const { category, supplier, items } of SHELVES) {
      const categoryId = this.add(at, 'category.save', { name: category });
      for (const [name, price, cost, stock, reorderLevel] of items) {
        const counted = stock && {
          trackStock: true,
          reorderLevel,
          barcode: barcodeOf(this.wares.length + 1),
        };
        const id = this.add(at, 'product.save', { name, price, cost, categoryId, ...counted });
        this.wares.push({ id, name, price, cost, stock, supplierId: supplierIds.get(supplier) });
      }
    }
  }

  serveWalkIns(): void {
    for (let daysAgo = DAYS_OF_TRADE; daysAgo >= 0; daysAgo -= 1) {
      const count = this.pick([2, 3, 4, 5]) + (daysAgo < DAYS_WITH_STAFF ? 3 : 0);
      for (let served = 1; served <= count; served += 1) {
        const by = daysAgo < DAYS_WITH_STAFF && served > count / 2 ? 'cashier' : 'owner';
        const lines = this.basket(this.pick([1, 2, 2, 3, 4]));
        this.sell(this.time(daysAgo, served / (count + 1)), { lines, method: this.pick(METHODS) }, by);
      }
    }
  }

  /** Payments settle the oldest invoice first, so each regular's settled ones come before those still owed. */
  giveCredit(): void {
    REGULARS.forEach(({ unpaid, ...customer }, position) => {
      const customerId = this.add(this.time(DAYS_OF_TRADE + 1, 0.5), 'customer.save', customer);
      for (let daysAgo = DAYS_OF_TRADE - position; daysAgo > (unpaid[0] ?? 0) + 8; daysAgo -= 23) {
        const amount = this.sellOnCredit(customerId, daysAgo);
        this.add(this.time(daysAgo - 8, 0.8), 'payment.create', {
          customerId,
          amount,
          method: this.pick(METHODS),
        });
      }
      const [oldest, next] = unpaid.map((daysAgo) => this.sellOnCredit(customerId, daysAgo));
      if (oldest && next) {
        this.add(this.time(position, 0.3), 'payment.create', {
          customerId,
          amount: partOf(oldest),
          method: 'cash',
        });
      }
    });
  }

  keepTheOddAccounts(): void {
    const start = this.time(DAYS_OF_TRADE + 1, 0.6);
    const customerId = this.add(start, 'customer.save', OLD_DEBTOR);
    const date = this.dateOf(this.time(140, 0));
    this.add(start, 'adjustment.create', { customerId, kind: 'opening', amount: '18500', date });
    this.add(this.time(47, 0.5), 'payment.create', { customerId, amount: '5000', method: 'cash' });
    this.add(this.time(4, 0.1), 'reminder.save', { customerId, remindAt: instantAt(this.time(0, 0.1)) });

    const deposit = { amount: '15000', method: 'transfer', note: 'Towards a bag of rice' } as const;
    const depositorId = this.add(start, 'customer.save', DEPOSITOR);
    this.add(this.time(3, 0.2), 'payment.create', { ...deposit, customerId: depositorId });
  }

  makeMistakes(): void {
    const lines = [{ product: this.wares[0], qty: '2' }];
    const refDocId = this.sell(this.time(3, 0.25), { lines });
    this.add(
      this.time(2, 0.1),
      'return.create',
      { refDocId, lines: [{ index: 0, qty: '1' }], refundMethod: 'cash' },
      'manager',
    );

    const id = this.sell(this.time(1, 0.2), { lines: this.basket(2) });
    this.add(this.time(1, 0.21), 'document.void', { id, reason: 'Rung up twice' });
  }

  /** Each delivery brings what sells before the next, and the first also what is left today. */
  takeDeliveries(): void {
    DELIVERY_DAYS.forEach((daysAgo, index) => {
      const at = this.time(daysAgo, 0);
      const sold = this.soldBetween(at, this.time(DELIVERY_DAYS[index + 1] ?? -1, 0));
      for (const supplierId of new Set(this.wares.map((ware) => ware.supplierId))) {
        const lines = this.wares.flatMap(({ id, stock, cost, ...ware }) => {
          if (!stock || ware.supplierId !== supplierId) return [];
          const units = (sold.get(id) ?? 0n) + (index === 0 ? thousandths(stock) : 0n);
          return units > 0n ? { productId: id, qty: quantity(units), unitCost: cost } : [];
        });
        const by = daysAgo < DAYS_WITH_STAFF ? 'manager' : 'owner';
        if (lines.length > 0) this.add(at, 'stock.receive', { supplierId, lines }, by);
      }
    });
  }

  private soldBetween(from: number, to: number): Map<unknown, bigint> {
    const sold = new Map<unknown, bigint>();
    for (const { at, intent } of this.deeds) {
      if (intent.type !== 'sale.create' || at < from || at >= to) continue;
      for (const { productId, qty } of intent.data.lines)
        sold.set(productId, (sold.get(productId) ?? 0n) + thousandths(qty));
    }
    return sold;
  }

  /** Answers with what is left owing. */
  private sellOnCredit(customerId: string, daysAgo: number): Decimal {
    const at = this.time(daysAgo, this.pick([0.15, 0.35, 0.45]));
    const date = this.dateOf(at);
    const lines = this.basket(this.pick([3, 4, 5]));
    const total = money(paidAtSale(saleIntent({ id: '', date, lines }, this.business).data));
    const paid = this.pick(['0', '0', partOf(total)]);
    this.sell(at, { customerId, lines, paid, dueDate: shiftDay(date, this.business.paymentTermDays) });
    return subtractMoney(total, paid);
  }

  private sell(at: number, sketch: SaleSketch, by: Role = 'owner'): string {
    const intent = saleIntent({ ...sketch, id: randomUUID(), date: this.dateOf(at) }, this.business);
    this.deeds.push({ at, by, intent });
    return intent.data.id;
  }

  private add<T extends WriteType>(at: number, type: T, fields: Fields<T>, by: Role = 'owner'): string {
    const data = { date: this.dateOf(at), ...fields, id: fields.id ?? randomUUID() };
    this.deeds.push({ at, by, intent: { type, data } as Intent });
    return data.id;
  }

  private basket(size: number): LineSketch[] {
    const products = new Set(Array.from({ length: size }, () => this.pick(this.wares)));
    return [...products].map((product) => ({
      product,
      qty: this.pick(
        cents(product.price) < 1_000_00n ? ['1', '2', '3', '4', '6', '12'] : ['1', '1', '1', '2'],
      ),
    }));
  }

  private pick<T>(items: readonly T[]): T {
    return oneOf(items, ++this.turn);
  }

  /** `share` runs from 0 to 1 through opening hours. Today's hours end now, so nothing lies in the future. */
  private time(daysAgo: number, share: number): number {
    const closes = daysAgo === 0 ? Math.min(CLOSES_MS, this.now - this.midnight) : CLOSES_MS;
    const opens = Math.min(OPENS_MS, closes / 2);
    return this.midnight - daysAgo * DAY_MS + Math.floor(opens + share * (closes - opens));
  }

  private dateOf(at: number): Day {
    return dayIn(this.business.timeZone, at);
  }
}

/** About a third, in whole hundreds. */
function partOf(amount: Decimal): Decimal {
  return money((cents(amount) / 300_00n + 1n) * 100_00n);
}

/** Oldest first. */
export function sampleStory(business: Business, now: number): Deed[] {
  const story = new Story(business, now);
  story.stockShelves();
  story.serveWalkIns();
  story.giveCredit();
  story.keepTheOddAccounts();
  story.takeDeliveries();
  story.makeMistakes();
  return story.deeds.sort((first, second) => first.at - second.at);
}
