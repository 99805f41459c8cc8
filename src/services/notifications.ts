import type { Permission } from './permission';

export interface PlannedNotification {
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
  /** Handed back on a tap. */
  data: Record<string, string>;
}

export type NotificationTap = Pick<PlannedNotification, 'id' | 'data'>;

export interface Notifications {
  permission: Permission;
  /**
   * Replaces everything scheduled with the nearest 40 of these that are still ahead. `channelName` is what
   * Android's settings call them, in the user's language. The list waits until the permission is granted.
   */
  replaceAll(planned: PlannedNotification[], channelName: string): Promise<void>;
  /**
   * Each tap arrives once. One made before anybody listened, as on a cold start, waits for the first
   * listener, so listen only when ready to navigate. Returns the way to stop.
   */
  onTap(listener: (tap: NotificationTap) => void): () => void;
}
