/**
 * A shelf is a list of records that is only ever added to, so adding costs the same however long it is.
 *
 * It is text with one `id<TAB>json` line per record, and a later line replaces an earlier one with its id.
 * The shelf's own key holds the count of its sealed parts, then its newest lines. Parts are written before
 * that key and never change once it counts them, so stopping at any moment leaves a readable shelf.
 */
import { cutIntoParts, partKeys, type ScopedStorage } from './scoped-storage';

const SEAL_LENGTH = 6_000;
/** iOS keeps shorter values together in one file, which it rewrites whenever any of them changes. */
const OWN_FILE_LENGTH = 1_025;

export interface ShelfEnd {
  sealed: number;
  lines: string;
}

export function lineOf(record: { id: string }): string {
  return `${record.id}\t${JSON.stringify(record)}\n`;
}

/** The standing record for each id, in order of first appearance. Unwanted ids are never parsed. */
export function recordsIn<T>(lines: string, isWanted?: (id: string) => boolean): T[] {
  const latest = new Map<string, string>();
  for (
    let start = 0, end = lines.indexOf('\n');
    end >= 0;
    start = end + 1, end = lines.indexOf('\n', start)
  ) {
    const tab = lines.indexOf('\t', start);
    const id = lines.slice(start, tab);
    if (!isWanted || isWanted(id)) latest.set(id, lines.slice(tab + 1, end));
  }
  return Array.from(latest.values(), (json) => JSON.parse(json));
}

export class Shelves {
  constructor(private readonly storage: ScopedStorage) {}

  /** Only one append may be under way at a time. */
  async append(linesByShelf: ReadonlyMap<string, string>): Promise<void> {
    const parts: [string, string][] = [];
    const ends: [string, string][] = [];
    for (const [key, end] of await this.readEnds([...linesByShelf.keys()])) {
      let { sealed } = end;
      let lines = end.lines + linesByShelf.get(key);
      if (lines.length > SEAL_LENGTH) {
        for (const part of cutIntoParts(lines)) parts.push([`${key}#${sealed++}`, part]);
        lines = '';
      }
      ends.push([key, `${String(sealed).padEnd(OWN_FILE_LENGTH - lines.length)}\n${lines}`]);
    }
    await this.storage.writeMany(parts);
    await this.storage.writeMany(ends);
  }

  async readEnds(keys: readonly string[]): Promise<Map<string, ShelfEnd>> {
    const texts = await this.storage.readMany(keys);
    return new Map(
      keys.map((key, index) => {
        const text = texts[index] ?? '0\n';
        return [key, { sealed: parseInt(text, 10), lines: text.slice(text.indexOf('\n') + 1) }];
      }),
    );
  }

  async readParts(key: string, first: number, count: number): Promise<string> {
    return (await this.storage.readMany(partKeys(key, count, first))).join('');
  }

  /** All the lines of these shelves, one shelf after another. */
  async read(keys: readonly string[]): Promise<string> {
    const ends = [...(await this.readEnds(keys))];
    const parts = await this.storage.readMany(ends.flatMap(([key, { sealed }]) => partKeys(key, sealed)));
    return ends.flatMap(([, { sealed, lines }]) => [...parts.splice(0, sealed), lines]).join('');
  }

  async remove(keys: readonly string[]): Promise<void> {
    const ends = [...(await this.readEnds(keys))];
    await this.storage.remove(ends.flatMap(([key, { sealed }]) => [key, ...partKeys(key, sealed)]));
  }
}
