/** A storage and a network that fail the way a cheap phone's do. Waiting is counted in turns, so a seed replays it. */
import type { Dice } from '../support/dice';

export const FAULTS = [
  'requests lost',
  'replies lost',
  'requests repeated',
  'requests delayed',
  'kills',
  'writes to a full storage',
  'clock changes',
  'token expiries',
  'server restores',
] as const;

export type Tally = Record<(typeof FAULTS)[number], number>;

export async function dawdle(roll: Dice, most: number) {
  for (let turns = roll.between(0, most); turns > 0; turns -= 1) await null;
}

/** One run of the app. Once it is killed, nothing that it still attempts has any effect. */
export interface Life {
  isOver: boolean;
  /** Storage calls left before the kill. */
  fuse: number;
}

interface Conditions {
  roll: Dice;
  tally: Tally;
  life: Life;
}

export function faultyStorage(
  values: Map<string, string>,
  isFull: () => boolean,
  { roll, tally, life }: Conditions,
) {
  /** A kill lands before, inside or after a call: any part of a call on several keys may have happened. */
  const attempt = async (items, effect, takesRoom = false) => {
    await dawdle(roll, 6);
    if (life.isOver) throw new Error('killed');
    if (takesRoom && isFull()) {
      tally['writes to a full storage'] += 1;
      items.slice(0, roll.between(0, items.length - 1)).forEach(effect);
      throw new Error('database or disk is full');
    }
    if ((life.fuse -= 1) > 0) return items.map(effect);
    life.isOver = true;
    tally.kills += 1;
    items.filter(() => roll.chance(0.5)).forEach(effect);
    throw new Error('killed');
  };
  const multiSet = async (pairs) =>
    void (await attempt(pairs, ([key, value]) => values.set(key, value), true));

  return {
    multiSet,
    setItem: (key, value) => multiSet([[key, value]]),
    getItem: async (key) => (await attempt([key], () => values.get(key) ?? null))[0],
    multiGet: (keys) => attempt(keys, (key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => void (await attempt(keys, (key) => values.delete(key))),
    getAllKeys: () => attempt([...values.keys()], (key) => key),
  };
}

export interface Weather {
  /** The chance of each fault on each request. */
  faultRate: number;
  /** Requests that their sender gave up on, and that are still on their way. */
  late: (() => Promise<unknown>)[];
}

export function faultyNetwork(
  adapter,
  isOffline: () => boolean,
  weather: Weather,
  { roll, tally, life }: Conditions,
) {
  const strikes = (fault: keyof Tally) => roll.chance(weather.faultRate) && (tally[fault] += 1) > 0;
  return async (config) => {
    await dawdle(roll, 40);
    if (life.isOver || isOffline() || strikes('requests lost')) throw new Error('Network Error');
    const isDelayed = strikes('requests delayed');
    if (isDelayed || strikes('requests repeated')) weather.late.push(() => adapter(config));
    if (isDelayed) throw new Error('timeout');
    const reply = await adapter(config);
    await dawdle(roll, 40);
    if (life.isOver || strikes('replies lost')) throw new Error('Network Error');
    return reply;
  };
}
