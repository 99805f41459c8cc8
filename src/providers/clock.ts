import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { dayIn, type Day } from '@/core/dates';

import { useBooksState } from './books';

const MINUTE_MS = 60_000;

/** Midnight falls on a whole minute in every zone. Timers sleep in the background, so waking counts too. */
function everyMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const tick = (): void => {
    wait();
    listener();
  };
  wait();
  const waking = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

/** Something that depends on the time. The component renders again only when it changes. */
export function useClock<T extends string | number | boolean | null>(read: (nowMs: number) => T): T {
  return useSyncExternalStore(everyMinute, () => read(Date.now()));
}

/** The date in the shop's time zone. */
export function useToday(): Day {
  const timeZone = useBooksState(({ business }) => business?.timeZone ?? 'UTC');
  return useClock((now) => dayIn(timeZone, now));
}
