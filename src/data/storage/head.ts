import type { StandingCollection } from '@/core/collections';
import type { Day, Instant } from '@/core/dates';
import { refuse, type Problem } from '@/core/errors';

import type { ScopedStorage } from './scoped-storage';

/** Raise this with any change to what is stored, and convert the older format in `Head.open`. */
const FORMAT = 1;
const KEY = 'head';
/** No look-alikes such as 0 and O, since a temporary number is read from paper. */
const PREFIX_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export interface OutboxPosition {
  /** Slots from here on follow one another without a gap. */
  from: number;
  /** Earlier slots that are still in use. */
  held: number[];
  /** The last temporary number that a slot no longer in use gave out. */
  tempCount: number;
}

export interface ReplicaPosition {
  /** A pull from nothing fills a new generation, and the old one is shown until that is ready. */
  generation: number;
  journal: { from: number; to: number };
  pages: Partial<Record<StandingCollection, number>>;
}

export interface HeadData {
  format: number;
  deviceId: string;
  tempPrefix: string;
  replica: ReplicaPosition;
  outbox: OutboxPosition;
  keptDays: Day[];
  /** Selects the key prefix of the kept writes, so one head write replaces them all. */
  keptGeneration: number;
  cursor: string | null;
  progress: number | null;
  syncedAt: Instant | null;
  lockout: Problem | null;
  sweptOn: Day | null;
}

/** The one key that says which other keys count. Writing it is what commits a pull. */
export class Head {
  private constructor(
    private readonly storage: ScopedStorage,
    public data: Readonly<HeadData>,
  ) {}

  static async open(storage: ScopedStorage, newId: () => string): Promise<Head> {
    const stored: HeadData | null = JSON.parse((await storage.read(KEY)) ?? 'null');
    if (stored && stored.format > FORMAT) refuse('newer_format');
    if (stored) return new Head(storage, stored);

    const deviceId = newId();
    const randomBytes = deviceId.slice(0, 8).match(/../g) ?? [];
    const head = new Head(storage, {
      format: FORMAT,
      deviceId,
      tempPrefix: randomBytes
        .map((byte) => PREFIX_LETTERS[parseInt(byte, 16) % PREFIX_LETTERS.length])
        .join(''),
      replica: { generation: 0, journal: { from: 0, to: 0 }, pages: {} },
      outbox: { from: 0, held: [], tempCount: 0 },
      keptDays: [],
      keptGeneration: 0,
      cursor: null,
      progress: null,
      syncedAt: null,
      lockout: null,
      sweptOn: null,
    });
    await head.write({});
    return head;
  }

  async write(changes: Partial<HeadData>): Promise<void> {
    const data = { ...this.data, ...changes };
    await this.storage.write(KEY, JSON.stringify(data));
    this.data = data;
  }
}
