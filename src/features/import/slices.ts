/** Long work, done a little at a time so that taps and drawing get their turn. */
export interface Pace {
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
  signal?: AbortSignal;
}

const SLICE_MS = 20;

export function giveWay(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Rejects once `signal` is aborted. */
export async function inSlices<T>(
  items: readonly T[],
  visit: (item: T, index: number) => void,
  { onProgress, signal }: Pace = {},
): Promise<void> {
  let until = Date.now() + SLICE_MS;
  for (const [index, item] of items.entries()) {
    visit(item, index);
    if (Date.now() < until) continue;
    onProgress?.(index / items.length);
    await giveWay();
    if (signal?.aborted) throw new Error('The work was stopped');
    until = Date.now() + SLICE_MS;
  }
}
