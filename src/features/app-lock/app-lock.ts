import { createStore } from 'zustand/vanilla';

import { refuse } from '@/core/errors';
import type { Services } from '@/src/services';

export const TIMEOUT_MINUTES = [1, 5, 30] as const;
export const DEFAULT_TIMEOUT_MINUTES = 1;

const STORAGE_KEY = 'app-lock-timeout';
const MINUTE_MS = 60_000;
/** Added to the timeout when the app itself opened the share sheet, camera or other app that the user is in. */
const EXTERNAL_ACTIVITY_GRACE_MS = 15 * MINUTE_MS;
/** Opening a link resolves before the other app appears, by at most this long. */
const EXTERNAL_LAUNCH_MS = 3_000;

export interface AppLockState {
  /** Time in the background after which the app locks. Null when the lock is off. */
  timeoutMinutes: number | null;
  /** `hidden` covers the books in the background, so that they do not flash before the app locks on return. */
  status: 'unlocked' | 'hidden' | 'locked';
}

/** `unavailable`: the phone has no PIN, pattern or biometrics. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

type Dependencies = Pick<Services, 'storage' | 'deviceLock'>;

/** The state of the optional lock. The setting belongs to the phone, so signing in again does not bypass it. */
export class AppLock {
  readonly store = createStore<AppLockState>(() => ({ timeoutMinutes: null, status: 'unlocked' }));
  private hiddenAtMs = 0;
  private lockAtMs = 0;
  private externalActivityCount = 0;
  private externalLaunchAtMs = -Infinity;

  private constructor(private readonly services: Dependencies) {}

  /** Starts locked if the lock is on, or if the setting cannot be read. */
  static async load(services: Dependencies): Promise<AppLock> {
    const lock = new AppLock(services);
    const storedTimeout = await services.storage.getItem(STORAGE_KEY).catch(() => DEFAULT_TIMEOUT_MINUTES);
    if (storedTimeout !== null)
      lock.store.setState({ timeoutMinutes: Number(storedTimeout), status: 'locked' });
    return lock;
  }

  /** Null turns the lock off. Every change needs authentication, which also proves that unlocking works. */
  async changeTimeout(timeoutMinutes: number | null, prompt: string): Promise<AuthenticationResult> {
    const result = await this.trackExternalActivity(() => this.authenticate(prompt));
    const isAllowed = result === 'success' || (result === 'unavailable' && timeoutMinutes === null);
    if (!isAllowed) return result;
    await this.saveTimeout(timeoutMinutes).catch(() => refuse('not_saved'));
    this.store.setState({ timeoutMinutes });
    return 'success';
  }

  /** Removing the phone's PIN requires that PIN, so a phone without one unlocks and turns the lock off. */
  async unlock(prompt: string): Promise<AuthenticationResult> {
    const result = await this.authenticate(prompt);
    if (result === 'success') this.store.setState({ status: 'unlocked' });
    if (result === 'unavailable') {
      this.store.setState({ timeoutMinutes: null, status: 'unlocked' });
      // If this fails, the next launch takes the same path.
      await this.saveTimeout(null).catch(() => undefined);
    }
    return result;
  }

  handleBackground(): void {
    const { timeoutMinutes, status } = this.store.getState();
    if (timeoutMinutes === null || status !== 'unlocked') return;
    const nowMs = Date.now();
    const isExternal = this.externalActivityCount > 0 || nowMs - this.externalLaunchAtMs < EXTERNAL_LAUNCH_MS;
    this.hiddenAtMs = nowMs;
    this.lockAtMs = nowMs + timeoutMinutes * MINUTE_MS + (isExternal ? EXTERNAL_ACTIVITY_GRACE_MS : 0);
    this.store.setState({ status: 'hidden' });
  }

  handleForeground(): void {
    if (this.store.getState().status !== 'hidden') return;
    const nowMs = Date.now();
    // A clock that was set back counts as a timeout.
    const isWithinTimeout = nowMs >= this.hiddenAtMs && nowMs < this.lockAtMs;
    this.store.setState({ status: isWithinTimeout ? 'unlocked' : 'locked' });
  }

  /** Runs a call that may leave the app and settles when the user returns. */
  async trackExternalActivity<T>(call: () => Promise<T>): Promise<T> {
    this.externalActivityCount += 1;
    try {
      return await call();
    } finally {
      this.externalActivityCount -= 1;
    }
  }

  /** Runs a call that opens another app and may resolve before that app appears. */
  async trackExternalLaunch(call: () => Promise<void>): Promise<void> {
    this.externalLaunchAtMs = Date.now();
    await this.trackExternalActivity(call);
  }

  private async authenticate(prompt: string): Promise<AuthenticationResult> {
    const { deviceLock } = this.services;
    // A failed check must not unlock the app, so the prompt decides.
    const isAvailable = await deviceLock.available().catch(() => true);
    if (!isAvailable) return 'unavailable';
    return (await deviceLock.unlock(prompt)) ? 'success' : 'failure';
  }

  private saveTimeout(timeoutMinutes: number | null): Promise<void> {
    const { storage } = this.services;
    return timeoutMinutes === null
      ? storage.multiRemove([STORAGE_KEY])
      : storage.setItem(STORAGE_KEY, String(timeoutMinutes));
  }
}
