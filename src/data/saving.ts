import type { z } from 'zod';

import { needsOf } from '@/core/book-source';
import type { Changes } from '@/core/collections';
import { instantAt } from '@/core/dates';
import { Refusal, problem } from '@/core/errors';
import { createsFact, parseCommand, type WRITE_SCHEMAS, type Write, type WriteType } from '@/core/writes';

import type { Drafts } from './drafts';
import type { Queued, Slot } from './storage/outbox';
import type { StoredBooks } from './storage/stored-books';
import type { View } from './view';

/** A write as a screen makes it. Its id, its time and any temporary number are added on saving. */
export type Intent<T extends WriteType = WriteType> = {
  [K in T]: { type: K; data: Omit<z.input<(typeof WRITE_SCHEMAS)[K]>, 'tempNumber'> };
}[T];

export interface SaveOptions {
  /** The name of the draft that holds this form, ids included. It goes with the save, even across a crash. */
  draft?: string;
}

export interface Sources {
  newId: () => string;
  now: () => number;
}

const REMEMBERED_SAVES = 20;
/** Writes made in a burst get rising times. A larger step back is the user setting the clock. */
const LONGEST_BURST_MS = 60_000;
/** A correction of one of these keeps the refused write's `at`, which sets its order in the ledger. */
const LEDGER_WRITE_TYPES: readonly WriteType[] = ['sale.create', 'return.create', 'payment.create'];

export class Saving {
  private lastTime = 0;
  private recent: { key: string; refusedIds: string[]; result: Promise<Changes> }[] = [];

  constructor(
    private readonly stored: StoredBooks,
    private readonly view: View,
    private readonly drafts: Drafts,
    private readonly sources: Sources,
  ) {}

  preview(intents: readonly Intent[]): Promise<Changes> {
    return this.stored.inTurn(() => this.view.plan(this.buildSlot(intents).writes));
  }

  save(intents: readonly Intent[], options: SaveOptions): Promise<Changes> {
    // A double tap repeats the same facts under the same ids, and gets the first call's result. If the server
    // has refused those facts since that call, the same intents are a correction and are stored again.
    const key = intents.some(({ type }) => createsFact(type)) ? JSON.stringify(intents) : null;
    const refusedIds = intents
      .flatMap(({ data }) => this.stored.outbox.writesOf(data.id))
      .flatMap(({ write, refusal }) => (refusal ? write.id : []));
    const previous = this.recent.find((recent) => recent.key === key);
    if (previous && refusedIds.every((id) => previous.refusedIds.includes(id))) return previous.result;

    const result = this.stored
      .inTurn(() => this.store(intents, options))
      .catch((error: unknown) => {
        this.recent = this.recent.filter((recent) => recent.key !== key);
        throw error instanceof Refusal ? error : new Refusal(problem('not_saved'), { cause: error });
      });
    if (key) this.recent = [{ key, refusedIds, result }, ...this.recent.slice(0, REMEMBERED_SAVES)];
    return result;
  }

  /** Call after a discard. An import derives its ids, so repeating it would otherwise pass for a double tap. */
  clearRecentSaves(): void {
    this.recent = [];
  }

  private async store(intents: readonly Intent[], { draft }: SaveOptions): Promise<Changes> {
    const { outbox, replica } = this.stored;
    const slot = { ...this.buildSlot(intents), draft };
    const changes = await this.view.plan(slot.writes);
    const named = [...needsOf(slot.writes).facts].flatMap((id) => {
      const date = replica.archive.dateOf(id);
      return date ? { id, date } : [];
    });
    const corrected = slot.writes.flatMap(({ type, data }) => this.findRefusedWrites(type, data.id));

    await outbox.add(named.length > 0 ? { ...slot, named } : slot);
    // The save stands from here on, whatever becomes of the clearing up.
    if (corrected.length > 0) await outbox.discard(corrected).catch(() => undefined);
    if (draft) await this.drafts.removeUsedBy(slot).catch(() => undefined);
    this.view.show(changes);
    return changes;
  }

  private findRefusedWrites(type: WriteType, recordId: string): Queued[] {
    return this.stored.outbox
      .writesOf(recordId)
      .filter(({ write, refusal }) => refusal && write.type === type);
  }

  private buildSlot(intents: readonly Intent[]): Slot {
    const { tempPrefix } = this.stored.head.data;
    let { tempCount } = this.stored.outbox;

    // A corrected document keeps its temporary number, because the customer may already hold it.
    function getTempNumber(refused: Write | undefined): string {
      if (refused && 'tempNumber' in refused.data) return refused.data.tempNumber;
      tempCount += 1;
      return `${tempPrefix}-${String(tempCount).padStart(4, '0')}`;
    }

    const writes = intents.map(({ type, data }): Write => {
      const refused = LEDGER_WRITE_TYPES.includes(type)
        ? this.findRefusedWrites(type, data.id)[0]?.write
        : undefined;
      const isNumbered = type === 'sale.create' || type === 'return.create';
      return {
        id: this.sources.newId(),
        at: refused?.at ?? instantAt(this.nextTime()),
        ...parseCommand({ type, data: isNumbered ? { ...data, tempNumber: getTempNumber(refused) } : data }),
      };
    });
    return { writes, tempCount };
  }

  private nextTime(): number {
    const now = this.sources.now();
    this.lastTime = now > this.lastTime || this.lastTime - now > LONGEST_BURST_MS ? now : this.lastTime + 1;
    return this.lastTime;
  }
}
