import { latinDigits } from '@/core/format/digits';

export type SearchText<T> = (item: T) => string;

const ASCII = /^[ -~]*$/;
/** Latin accents, Arabic vowel signs, hamza and tatweel, and the Devanagari nukta. */
const MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\u093c\u0640]/g;

/** The same for spellings that differ only in case, accents or the script of their digits. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  return ASCII.test(lower)
    ? lower
    : latinDigits(lower.normalize('NFD').replace(MARKS, '').replace(/’/g, "'"));
}

/** Records are replaced and never changed, so a record's folded text stays right while the record lives. */
const foldedBy = new WeakMap<object, WeakMap<object, string>>();

/** A test for items whose text holds every word of the query, in any order. */
export function matcherFor<T extends object>(query: string, textOf: SearchText<T>): (item: T) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const folded = foldedBy.get(textOf) ?? new WeakMap<object, string>();
  foldedBy.set(textOf, folded);

  return (item) => {
    let text = folded.get(item);
    if (text === undefined) folded.set(item, (text = foldText(textOf(item))));
    for (const word of words) if (!text.includes(word)) return false;
    return true;
  };
}

const SLICE_MS = 8;
const ITEMS_PER_CLOCK_READ = 100;

/** Filters between other work, so that typing never waits. Answers with a function that abandons it. */
export function filterInSlices<T>(
  items: readonly T[],
  matches: (item: T) => boolean,
  onDone: (found: T[]) => void,
): () => void {
  const found: T[] = [];
  let next = 0;
  let timer = setTimeout(work, 0);

  function work(): void {
    const until = performance.now() + SLICE_MS;
    do {
      found.push(...items.slice(next, next + ITEMS_PER_CLOCK_READ).filter(matches));
      next += ITEMS_PER_CLOCK_READ;
    } while (next < items.length && performance.now() < until);

    if (next < items.length) timer = setTimeout(work, 0);
    else onDone(found);
  }

  return () => clearTimeout(timer);
}
