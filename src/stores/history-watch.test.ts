import { setImmediate as settle } from 'node:timers/promises';

import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { watchHistory, type Outcome } from './history-watch';

function setUp() {
  const books = createStore<{ revision: number | null }>(() => ({ revision: 1 }));
  const asked: { resolve(answer: string): void; reject(error: Error): void }[] = [];
  const shown: Outcome<string>[] = [];
  const stop = watchHistory<string>(
    { revision: () => books.getState().revision, subscribe: books.subscribe },
    () => new Promise((resolve, reject) => asked.push({ resolve, reject })),
    (outcome) => shown.push(outcome),
  );
  return { change: (revision: number | null) => books.setState({ revision }), asked, shown, stop };
}

test('many changes during a slow question lead to one more, and its answer still shows', async () => {
  const { change, asked, shown } = setUp();
  [2, 3, 4].forEach(change);
  asked[0]!.resolve('first');
  await settle();
  expect([asked.length, shown]).toEqual([2, [{ data: 'first', error: null }]]);
});

test('a failure is shown, and is not asked again until something changes', async () => {
  const { change, asked, shown } = setUp();
  const error = new Error('Disk error');
  asked[0]!.reject(error);
  await settle();
  [null, 1].forEach(change);
  expect([asked.length, shown]).toEqual([1, [{ error }]]);
});

test('an answer that comes after the question has changed is dropped', async () => {
  const { asked, shown, stop } = setUp();
  stop();
  asked[0]!.resolve('stale');
  await settle();
  expect(shown).toEqual([]);
});
