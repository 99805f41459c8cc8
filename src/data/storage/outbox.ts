/**
 * The writes that the server has not confirmed.
 *
 * Each save is one numbered slot, stored whole and never changed, so a save is a single write to storage.
 * What has become of a slot's writes is noted under a second key.
 */
import type { Day } from '@/core/dates';
import type { Problem } from '@/core/errors';
import type { Write } from '@/core/writes';

import type { OutboxPosition } from './head';
import type { ScopedStorage } from './scoped-storage';

export interface Slot {
  writes: Write[];
  /** The last temporary number given out so far. */
  tempCount: number;
  /** Where the old facts that these writes name are shelved. */
  named?: { id: string; date: Day }[];
  /** The form's draft that this save used up. */
  draft?: string;
}

export interface Queued {
  write: Write;
  slot: number;
  refusal: Problem | null;
  /** `sent` means that it may have reached the server. None of this is stored: a restart asks again. */
  stage: 'unsent' | 'sent' | 'accepted';
}

/** It names the slot too, because a write that a restored server refuses comes back in a later one. */
export type Confirmation = [slot: number, writeId: string];

type Notes = Record<string, Problem | 'gone' | undefined>;

const FIRST_PROBE = 32;

export class Outbox {
  /** By write id, oldest first. */
  readonly queue = new Map<string, Queued>();
  /** Confirmed, and still in their slots until the next filing. */
  confirmed: Queued[] = [];
  refused: readonly Queued[] = [];
  tempCount = 0;
  private readonly byRecord = new Map<string, Queued[]>();
  private readonly notes = new Map<number, Notes>();
  private unanswered = new Set<Queued>();
  private nextSlot = 0;

  private constructor(private readonly storage: ScopedStorage) {}

  static async open(
    storage: ScopedStorage,
    position: OutboxPosition,
    confirms: readonly Confirmation[],
  ): Promise<{ outbox: Outbox; slots: Slot[] }> {
    const outbox = new Outbox(storage);
    outbox.tempCount = position.tempCount;
    outbox.nextSlot = position.from;
    const confirmed = new Set(confirms.map(String));
    let slots = await outbox.load(position.held, confirmed);
    for (let count = FIRST_PROBE, isFull = true; isFull; count *= 4) {
      const numbers = Array.from({ length: count }, (_, index) => outbox.nextSlot + index);
      const found = await outbox.load(numbers, confirmed);
      slots = slots.concat(found);
      outbox.nextSlot += found.length;
      isFull = found.length === count;
    }
    outbox.askAgain(outbox.pending());
    return { outbox, slots };
  }

  /** How many writes the server has yet to answer. */
  get waiting(): number {
    return this.unanswered.size;
  }

  /** The writes that count on screen. */
  pending(): Queued[] {
    return [...this.queue.values()].filter(({ refusal }) => !refusal);
  }

  writesOf(recordId: string): readonly Queued[] {
    return this.byRecord.get(recordId) ?? [];
  }

  uses(key: string): boolean {
    const slot = parseInt(key, 10);
    return slot >= this.nextSlot || this.notes.has(slot);
  }

  async add(slot: Slot): Promise<void> {
    await this.storage.writeWhole(String(this.nextSlot), slot);
    this.enter(this.nextSlot++, slot, {});
  }

  /** The oldest waiting writes, which count as sent from here on. */
  nextToSend(most: number): Queued[] {
    const items: Queued[] = [];
    for (const item of this.unanswered) {
      item.stage = 'sent';
      if (items.push(item) === most) break;
    }
    return items;
  }

  accept(items: readonly Queued[]): void {
    for (const item of items) {
      item.stage = 'accepted';
      this.unanswered.delete(item);
    }
  }

  /** Forgets that the server accepted these. */
  askAgain(items: readonly Queued[]): void {
    for (const item of items) item.stage = 'sent';
    const refused = [...this.queue.values()].filter(({ refusal }) => refusal);
    if (refused.length > 0 || this.refused.length > 0) this.refused = refused;
    this.unanswered = new Set(this.pending().filter(({ stage }) => stage !== 'accepted'));
  }

  /** Stores refusals by write id; null takes one back, so that the write is sent again. */
  async setRefusals(refusals: ReadonlyMap<string, Problem | null>): Promise<void> {
    const items = [...refusals.keys()].flatMap((id) => this.queue.get(id) ?? []);
    await this.note(items, ({ write }) => refusals.get(write.id) ?? undefined);
    for (const item of items) item.refusal = refusals.get(item.write.id) ?? null;
    this.askAgain(items);
  }

  async discard(items: readonly Queued[]): Promise<void> {
    await this.note(items, () => 'gone');
    this.takeOut(items);
  }

  confirm(items: readonly Queued[]): void {
    this.confirmed = this.confirmed.concat(items);
    this.takeOut(items);
  }

  /** Lets go of the confirmed writes. `commit` must write the given position to the head. */
  async release(commit: (position: OutboxPosition) => Promise<void>): Promise<string[]> {
    const inUse = new Set([...this.queue.values()].map(({ slot }) => slot));
    await this.note(
      this.confirmed.filter(({ slot }) => inUse.has(slot)),
      () => 'gone',
    );
    let from = this.nextSlot;
    while (inUse.has(from - 1)) from -= 1;
    await commit({ from, held: [...inUse].filter((slot) => slot < from), tempCount: this.tempCount });

    const finished = [...this.notes].filter(([slot]) => !inUse.has(slot));
    for (const [slot] of finished) this.notes.delete(slot);
    this.confirmed = [];
    return finished.flatMap(([slot, notes]) =>
      Object.keys(notes).length > 0 ? [`${slot}`, `${slot}/notes`] : `${slot}`,
    );
  }

  /** Removes the keys that `release` answered with. */
  clear(keys: readonly string[]): Promise<void> {
    return this.storage.remove(keys);
  }

  private async load(numbers: readonly number[], confirmed: ReadonlySet<string>): Promise<Slot[]> {
    const texts = await this.storage.readWhole(numbers.flatMap((slot) => [`${slot}`, `${slot}/notes`]));
    return numbers.flatMap((number, index) => {
      const slot: Slot | null = JSON.parse(texts[2 * index] ?? 'null');
      if (slot) this.enter(number, slot, JSON.parse(texts[2 * index + 1] ?? '{}'), confirmed);
      return slot ?? [];
    });
  }

  private enter(
    slot: number,
    { writes, tempCount }: Slot,
    notes: Notes,
    confirmed?: ReadonlySet<string>,
  ): void {
    this.notes.set(slot, notes);
    this.tempCount = Math.max(this.tempCount, tempCount);
    for (const write of writes) {
      const note = notes[write.id];
      if (note === 'gone' || this.queue.has(write.id)) continue;
      const item: Queued = { write, slot, refusal: note ?? null, stage: 'unsent' };
      if (confirmed?.has(String([slot, write.id]))) {
        this.confirmed.push(item);
        continue;
      }
      this.queue.set(write.id, item);
      this.unanswered.add(item);
      this.byRecord.set(write.data.id, [...this.writesOf(write.data.id), item]);
    }
  }

  private async note(items: readonly Queued[], noteOf: (item: Queued) => Notes[string]): Promise<void> {
    const changed = new Map<number, Notes>();
    for (const item of items) {
      const notes = changed.get(item.slot) ?? { ...this.notes.get(item.slot) };
      notes[item.write.id] = noteOf(item);
      changed.set(item.slot, notes);
    }
    await this.storage.writeMany(
      [...changed].map(([slot, notes]) => [`${slot}/notes`, JSON.stringify(notes)]),
    );
    for (const [slot, notes] of changed) this.notes.set(slot, notes);
  }

  private takeOut(items: readonly Queued[]): void {
    for (const item of items) {
      const others = this.writesOf(item.write.data.id).filter((other) => other !== item);
      if (others.length > 0) this.byRecord.set(item.write.data.id, others);
      else this.byRecord.delete(item.write.data.id);
      this.queue.delete(item.write.id);
      this.unanswered.delete(item);
      if (item.refusal) this.refused = this.refused.filter((other) => other !== item);
    }
  }
}
