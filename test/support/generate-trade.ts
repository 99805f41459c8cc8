import { factsIn } from '@/core/collections';
import { shiftDay, type DayRange } from '@/core/dates';
import { cents, money } from '@/core/decimal';
import { Refusal } from '@/core/errors';
import { METHODS, type Fact, type Tender } from '@/core/records';
import { syncFully } from '@/dev/sample-shop';
import type { Books } from '@/src/data/books';

import type { Dice } from './dice';
import { randomCommand } from './trade';

function splitTender(random: Dice, { method, amount }: Tender): Tender[] {
  const firstAmount = cents(amount) / 3n;
  return [
    { method, amount: money(firstAmount) },
    { method: random.pick(METHODS), amount: money(cents(amount) - firstAmount) },
  ];
}

/** Saves seeded random writes on the phones of one NGN shop. Returns and voids may target any earlier fact. */
export class TradeGenerator {
  private readonly facts = new Map<string, Fact>();

  constructor(private readonly random: Dice) {}

  /** Syncs first, and leaves the new writes unsent. A write that the rules refuse is skipped. */
  async saveTrade(books: Books, { from, to }: DayRange, writesPerDay: number): Promise<void> {
    await syncFully(books);
    for (let day = from; day <= to; day = shiftDay(day, 1)) {
      for (let index = 0; index < writesPerDay; index += 1) await this.saveRandomWrite(books, day);
    }
  }

  private async saveRandomWrite(books: Books, day: string): Promise<void> {
    const { customers, products } = books.store.getState();
    const records = {
      customers: customers.all(),
      products: products.all(),
      categories: [],
      facts: [...this.facts.values()],
    };
    const command = randomCommand(this.random, records, day);
    if (command.type === 'sale.create' && this.random.chance(0.3)) {
      command.data.tenders = splitTender(this.random, command.data.tenders[0]);
    }
    try {
      for (const fact of factsIn(await books.save([command]))) this.facts.set(fact.id, fact);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}
