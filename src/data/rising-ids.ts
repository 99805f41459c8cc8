/**
 * Turns random UUIDs into version 7 ones, which sort in the order they were made. Entries with the same time
 * are ordered by id, and the server gives one time to all the writes that a fast clock put in its future.
 */
export function risingIds(randomId: () => string, now: () => number): () => string {
  let last = 0;
  return () => {
    last = Math.max(last + 1, now());
    const time = last.toString(16).padStart(12, '0');
    return `${time.slice(0, 8)}-${time.slice(8)}-7${randomId().slice(15)}`;
  };
}
