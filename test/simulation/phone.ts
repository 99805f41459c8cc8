import assert from 'node:assert/strict';

import { startPhone } from '@/dev/headless-phone';
import { memorySecrets } from '@/dev/stand-ins/memory-storage';
import type { Books } from '@/src/data/books';

import { line, saleData } from '../support/test-shop';
import { faultyNetwork, faultyStorage, type Life } from './faults';

/** The app's real data layer, and a record of what its user was told. */
export class SimulatedPhone {
  books: Books;
  api;
  life: Life = { isOver: true, fuse: Infinity };
  isFull = false;
  isOffline = false;
  clockError = 0;
  /** Ids of the writes that showed "saved", except refused ones that a later save replaced. */
  saved: string[] = [];
  readonly values = new Map<string, string>();
  /** Only this phone sells to this customer, 1.00 at a time, so the balance on screen counts its sales. */
  witness: { id: string; sales: number; inDoubt: number } | undefined;
  readonly miscounts: string[] = [];
  private readonly secrets = memorySecrets();
  private newIds: string[] = [];

  constructor(private readonly world) {}

  get deviceId(): string {
    return JSON.parse([...this.values].find(([key]) => key.endsWith('/head'))[1]).deviceId;
  }

  async start(firstTime = {}) {
    const { roll, tally, backend, weather, sabotage } = this.world;
    this.life.isOver = true;
    const life = (this.life = { isOver: false, fuse: Infinity });
    const conditions = { roll, tally, life };
    const parts = {
      storage: faultyStorage(this.values, () => this.isFull, conditions),
      adapter: faultyNetwork(backend.adapter, () => this.isOffline, weather, conditions),
    };
    ({ books: this.books, api: this.api } = await startPhone({
      ...firstTime,
      ...parts,
      ...sabotage?.(parts, roll),
      serverUrl: backend.url,
      secrets: this.secrets,
      pause: async () => undefined,
      now: () => backend.now() + this.clockError,
      newId: () => this.newIds[this.newIds.push(roll.uuid()) - 1],
    }));

    const shown = () => Number(this.books.store.getState().customers.get(this.witness.id)?.balance);
    const watch = () => {
      if (life.isOver || !this.witness) return;
      const { sales, inDoubt } = this.witness;
      if (!(shown() >= sales && shown() <= sales + inDoubt))
        this.miscounts.push(`${shown()} for ${sales} sales`);
    };
    watch();
    if (this.witness) Object.assign(this.witness, { sales: shown(), inDoubt: 0 });
    this.books.store.subscribe(watch);
  }

  /** Answers whether the user was told "saved". */
  async save(intents, taps = 1) {
    this.newIds = [];
    const replacedIds = this.findReplacedWriteIds(intents);
    const results = await Promise.allSettled(Array.from({ length: taps }, () => this.books.save(intents)));
    const failure = results.find(({ status }) => status === 'rejected')?.reason;
    if (!failure) this.saved = this.saved.filter((id) => !replacedIds.includes(id)).concat(this.newIds);
    else if (failure.problem.code === 'not_saved') assert(this.isFull || this.life.isOver, failure.cause);
    return !failure;
  }

  async sellToWitness(taps: number) {
    const data = saleData([line('1', '1')], {
      id: this.world.roll.uuid(),
      customerId: this.witness.id,
      date: this.books.today(),
    });
    this.witness.inDoubt = 1;
    if (await this.save([{ type: 'sale.create', data }], taps))
      Object.assign(this.witness, { sales: this.witness.sales + 1, inDoubt: 0 });
    else if (!this.life.isOver) this.witness.inDoubt = 0;
  }

  /** Saving a record again replaces its refused writes of the same type. */
  private findReplacedWriteIds(intents): string[] {
    const refusedWrites = this.books.store.getState().refused.map(({ write }) => write);
    return refusedWrites
      .filter((write) => intents.some(({ type, data }) => type === write.type && data.id === write.data.id))
      .map(({ id }) => id);
  }
}
