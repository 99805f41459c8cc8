import type { Slot } from './storage/outbox';
import type { ScopedStorage } from './storage/scoped-storage';
import { takingTurns } from './storage/turns';

/** What a user keeps on this phone only: half-filled forms, parked sales, the day's float. Values are JSON. */
export class Drafts {
  private readonly inTurn = takingTurns();

  constructor(private readonly storage: ScopedStorage) {}

  read<T>(name: string): Promise<T | null> {
    return this.inTurn(async () => JSON.parse((await this.storage.read(name)) ?? 'null'));
  }

  write(name: string, value: unknown): Promise<void> {
    return this.inTurn(() => this.storage.write(name, JSON.stringify(value)));
  }

  remove(name: string): Promise<void> {
    return this.inTurn(() => this.storage.remove([name]));
  }

  /** Removes the draft that a save used up, unless a new one, with new ids, has taken its place. */
  removeUsedBy({ draft, writes }: Slot): Promise<void> {
    return this.inTurn(async () => {
      const text = draft && (await this.storage.read(draft));
      const made = writes.filter(({ type }) => !type.endsWith('.save'));
      if (text && (made.length > 0 ? made : writes).some(({ data }) => text.includes(data.id))) {
        await this.storage.remove([draft]);
      }
    });
  }
}
