import type { KeyValueStorage } from '@/src/services/storage';

/** At three bytes a character this stays under 500 KB. Android cannot read back a value of about 2 MB. */
const PART_LENGTH = 150_000;

/** Cuts text into storable parts: after a line where it can, and never inside a surrogate pair. */
export function cutIntoParts(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > PART_LENGTH) {
    const window = text.slice(start, start + PART_LENGTH);
    const length =
      window.lastIndexOf('\n') + 1 || PART_LENGTH - (/[\ud800-\udbff]/.test(window.slice(-1)) ? 1 : 0);
    parts.push(window.slice(0, length));
    start += length;
  }
  return [...parts, text.slice(start)];
}

export function partKeys(key: string, count: number, first = 0): string[] {
  return Array.from({ length: count }, (_, index) => `${key}#${first + index}`);
}

/** The keys under one prefix. */
export class ScopedStorage {
  private readonly partCounts = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly gate = { isClosed: false, underWay: new Set<Promise<void>>() },
  ) {}

  within(prefix: string): ScopedStorage {
    return new ScopedStorage(this.storage, this.prefix + prefix, this.gate);
  }

  /** Refuses every later write, here and in the scopes within, and waits for those under way. */
  async close(): Promise<void> {
    this.gate.isClosed = true;
    await Promise.allSettled(this.gate.underWay);
  }

  read(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  write(key: string, text: string): Promise<void> {
    return this.whileOpen(() => this.storage.setItem(this.prefix + key, text));
  }

  async readMany(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const fullKeys = keys.map((key) => this.prefix + key);
    const found = new Map(await this.storage.multiGet(fullKeys));
    return fullKeys.map((key) => found.get(key) ?? null);
  }

  /** May stop part-way, in any order. */
  async writeMany(pairs: readonly (readonly [string, string])[]): Promise<void> {
    if (pairs.length === 0) return;
    await this.whileOpen(() => this.storage.multiSet(pairs.map(([key, text]) => [this.prefix + key, text])));
  }

  /** Stores a value of any size under an unused key, whole or not at all: the key itself is written last. */
  async writeWhole(key: string, value: object): Promise<number> {
    const text = JSON.stringify(value);
    const parts = cutIntoParts(text);
    if (parts.length > 1) {
      this.partCounts.set(key, parts.length);
      await this.writeMany(
        partKeys(key, parts.length).map((partKey, index) => [partKey, parts[index] ?? '']),
      );
    }
    await this.write(key, parts.length > 1 ? `#${parts.length}` : text);
    return text.length;
  }

  /** The JSON text of values stored by `writeWhole`. */
  async readWhole(keys: readonly string[]): Promise<(string | null)[]> {
    const texts = await this.readMany(keys);
    for (const [index, key] of keys.entries()) {
      if (!texts[index]?.startsWith('#')) continue;
      const count = Number(texts[index].slice(1));
      this.partCounts.set(key, count);
      texts[index] = (await this.readMany(partKeys(key, count))).join('');
    }
    return texts;
  }

  async remove(keys: readonly string[]): Promise<void> {
    const withParts = keys.flatMap((key) => [key, ...partKeys(key, this.partCounts.get(key) ?? 0)]);
    for (const key of keys) this.partCounts.delete(key);
    if (keys.length > 0)
      await this.whileOpen(() => this.storage.multiRemove(withParts.map((key) => this.prefix + key)));
  }

  /** Lists every key on the phone, so it is for rare clearing up only. */
  async removeWhere(isUnwanted: (key: string) => boolean): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
    await this.remove(keys.map((key) => key.slice(this.prefix.length)).filter(isUnwanted));
  }

  private async whileOpen(change: () => Promise<void>): Promise<void> {
    if (this.gate.isClosed) throw new Error('These books are closed');
    const done = change();
    this.gate.underWay.add(done);
    await done.finally(() => this.gate.underWay.delete(done));
  }
}
