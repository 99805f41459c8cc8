import { cents, least, money, type Decimal } from '@/core/decimal';
import type { Problem } from '@/core/errors';
import { field, findProblem } from '@/core/fields';
import { parseAmount, type DecimalMark } from '@/core/format/parse-amount';

import type { CartTender } from './cart';

/** Amounts are cents of the sale's currency. */
export interface CountedTender extends CartTender {
  handed: bigint;
  /** The part of `handed` that the sale does not need. */
  change: bigint;
  problem: Problem | null;
}

function read(tender: CartTender, usualMark: DecimalMark): CountedTender {
  const counted = { ...tender, handed: 0n, change: 0n, problem: null };
  if (tender.typed.trim() === '') return counted;
  const amount = parseAmount(tender.typed, 'money', { usualMark });
  if (typeof amount !== 'string') return { ...counted, problem: amount };
  const problem = findProblem(field.money, amount);
  return problem ? { ...counted, problem } : { ...counted, handed: cents(amount) };
}

/** The last blank tender takes what is left to pay. Change comes out of cash before any other method. */
export function countTenders(
  tenders: readonly CartTender[],
  total: Decimal,
  usualMark: DecimalMark,
): CountedTender[] {
  const counted = tenders.map((tender) => read(tender, usualMark));
  let surplus = counted.reduce((sum, { handed }) => sum + handed, -cents(total));

  if (surplus < 0n) {
    const blank = counted.filter(({ typed }) => typed.trim() === '').at(-1);
    if (blank) blank.handed = -surplus;
    return counted;
  }
  const cash = counted.filter(({ method }) => method === 'cash');
  for (const tender of new Set([...cash, ...counted])) {
    tender.change = least(surplus, tender.handed);
    surplus -= tender.change;
  }
  return counted;
}

const NOTES_OFFERED = 3;
/** Nobody pays in notes so small that it takes more than this many. */
const MOST_NOTES = 20n;

/** Round sums just above a total, made of notes of 1, 2 and 5 times a power of ten. */
export function likelyBanknotes(total: Decimal): Decimal[] {
  const due = cents(total);
  const sums = new Set<bigint>();
  for (let power = cents('1'); due > 0n && sums.size < NOTES_OFFERED; power *= 10n) {
    // A two is handed over singly, and is not what a total gets rounded up to.
    for (const note of 2n * power > due ? [power, 2n * power, 5n * power] : [power, 5n * power]) {
      if (note * MOST_NOTES >= due && due % note !== 0n) sums.add((due / note + 1n) * note);
    }
  }
  return [...sums].slice(0, NOTES_OFFERED).map(money);
}
