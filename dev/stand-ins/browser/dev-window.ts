import type { Deniable, OutsideState } from '../outside';

/** What the developer panel and the browser tests see and steer. It starts afresh on every page load. */
export interface DevWindow extends OutsideState {
  /** With `coldStart`, the tap is kept until the page is next loaded. */
  tapNotification(id: string, options?: { coldStart?: boolean }): void;
}

declare global {
  interface Window {
    tillslateDev: DevWindow;
  }
}

/** The permission is denied while localStorage has any value under this key. */
export function denialKey(name: Deniable): string {
  return `dev.deny.${name}`;
}

export function isDenied(name: Deniable): boolean {
  return localStorage.getItem(denialKey(name)) !== null;
}
