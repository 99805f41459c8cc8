import type { Books } from '../books';

export interface SyncSchedule {
  /** Call on reconnecting, and on coming to the foreground. */
  resume(): void;
  /** Call on going to the background: polling stops, and saves are still sent. */
  pause(): void;
  stop(): void;
}

/** Polling slows down while nothing happens, because mobile data costs money. */
const QUICKEST_POLL_MS = 5_000;
const SLOWEST_POLL_MS = 60_000;

/** Syncs now, after every write, and at intervals while the app is open. */
export function scheduleSync(books: Pick<Books, 'store' | 'sync'>): SyncSchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let interval = QUICKEST_POLL_MS;
  let isPolling = true;

  const syncIn = (delay: number): void => {
    clearTimeout(timer);
    timer = setTimeout(async () => {
      timer = undefined;
      await books.sync();
      if (!isPolling || timer) return;
      syncIn(interval);
      interval = Math.min(interval * 1.5, SLOWEST_POLL_MS);
    }, delay);
  };
  const pause = (): void => {
    isPolling = false;
    if (books.store.getState().waiting === 0) clearTimeout(timer);
  };
  const unsubscribe = books.store.subscribe((state, before) => {
    if (state.revision === before.revision) return;
    interval = QUICKEST_POLL_MS;
    if (state.waiting > before.waiting) syncIn(0);
  });

  syncIn(0);
  return {
    pause,
    resume: () => {
      isPolling = true;
      interval = QUICKEST_POLL_MS;
      syncIn(0);
    },
    stop: () => {
      isPolling = false;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
