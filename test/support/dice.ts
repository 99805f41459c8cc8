/** Seeded randomness: the same seed gives the same run. */
export function dice(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  const next = () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  const hex = (digits: number) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  const pick = <T>(items: readonly T[]): T => items[between(0, items.length - 1)] as T;

  return {
    between,
    pick,
    chance: (probability: number) => next() < probability,
    money: (most: number) => `${between(0, most)}.${String(between(1, 99)).padStart(2, '0')}`,
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`,
  };
}

export type Dice = ReturnType<typeof dice>;
