import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { memoryStorage } from '@/dev/stand-ins/memory-storage';

import { AppLock } from './app-lock';

const SECOND_MS = 1_000;
const MINUTE_MS = 60_000;
const PROMPT = 'Unlock';

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

async function createLock(timeoutMinutes: number | null = 1) {
  const deviceLock = { available: vi.fn(async () => true), unlock: vi.fn(async () => true) };
  const storage = memoryStorage();
  const restart = () => AppLock.load({ storage, deviceLock });
  const lock = await restart();
  await lock.changeTimeout(timeoutMinutes, PROMPT);
  return { lock, deviceLock, storage, restart };
}

const getStatus = (lock: AppLock) => lock.store.getState().status;

function backgroundApp(lock: AppLock, durationMs: number): void {
  lock.handleBackground();
  vi.setSystemTime(Date.now() + durationMs);
  lock.handleForeground();
}

test('a lock that is off never locks', async () => {
  const { lock, restart } = await createLock(null);
  backgroundApp(lock, 60 * MINUTE_MS);
  expect([getStatus(lock), getStatus(await restart())]).toEqual(['unlocked', 'unlocked']);
});

test('a cold start is locked', async () => {
  const { restart } = await createLock(5);
  expect((await restart()).store.getState()).toEqual({ timeoutMinutes: 5, status: 'locked' });
});

test('an unreadable setting counts as on', async () => {
  const { storage, restart } = await createLock(null);
  vi.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  expect(getStatus(await restart())).toBe('locked');
});

test('the books are hidden while the app is in the background', async () => {
  const { lock } = await createLock();
  lock.handleBackground();
  expect(getStatus(lock)).toBe('hidden');
});

test.each([
  [1, 59 * SECOND_MS, 'unlocked'],
  [1, MINUTE_MS, 'locked'],
  [30, 29 * MINUTE_MS, 'unlocked'],
])('with a timeout of %i minutes, %i ms in the background ends %s', async (minutes, durationMs, expected) => {
  const { lock } = await createLock(minutes);
  backgroundApp(lock, durationMs);
  expect(getStatus(lock)).toBe(expected);
});

test('setting the clock back locks', async () => {
  const { lock } = await createLock();
  backgroundApp(lock, -MINUTE_MS);
  expect(getStatus(lock)).toBe('locked');
});

test('a short time in the background does not unlock a locked app', async () => {
  const lock = await (await createLock()).restart();
  backgroundApp(lock, SECOND_MS);
  expect(getStatus(lock)).toBe('locked');
});

test.each([
  [10, 'unlocked'],
  [16, 'locked'],
])("%i minutes in the app's own picker ends %s", async (minutes, expected) => {
  const { lock } = await createLock();
  await lock.trackExternalActivity(async () => backgroundApp(lock, minutes * MINUTE_MS));
  expect(getStatus(lock)).toBe(expected);
});

test('a picker that has closed does not extend the timeout', async () => {
  const { lock } = await createLock();
  await lock.trackExternalActivity(async () => undefined);
  backgroundApp(lock, MINUTE_MS);
  expect(getStatus(lock)).toBe('locked');
});

test.each([
  [1, 'unlocked'],
  [10, 'locked'],
])('leaving for 5 minutes, %i seconds after opening a link, ends %s', async (seconds, expected) => {
  const { lock } = await createLock();
  await lock.trackExternalLaunch(async () => undefined);
  vi.setSystemTime(Date.now() + seconds * SECOND_MS);
  backgroundApp(lock, 5 * MINUTE_MS);
  expect(getStatus(lock)).toBe(expected);
});

test("removing the phone's PIN unlocks and turns the lock off", async () => {
  const { deviceLock, restart } = await createLock();
  const lock = await restart();
  deviceLock.available.mockResolvedValue(false);
  await lock.unlock(PROMPT);
  expect([getStatus(lock), getStatus(await restart())]).toEqual(['unlocked', 'unlocked']);
});

test('a failed availability check does not unlock', async () => {
  const { deviceLock, restart } = await createLock();
  const lock = await restart();
  deviceLock.available.mockRejectedValue(new Error('No activity'));
  deviceLock.unlock.mockResolvedValue(false);
  await lock.unlock(PROMPT);
  expect(getStatus(lock)).toBe('locked');
});

test('turning the lock off needs the PIN', async () => {
  const { lock, deviceLock } = await createLock();
  deviceLock.unlock.mockResolvedValue(false);
  await lock.changeTimeout(null, PROMPT);
  expect(lock.store.getState().timeoutMinutes).toBe(1);
});

test('a setting that cannot be stored is reported and not applied', async () => {
  const { lock, storage } = await createLock(null);
  vi.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await expect(lock.changeTimeout(1, PROMPT)).rejects.toThrow('Not saved');
  expect(lock.store.getState().timeoutMinutes).toBeNull();
});
