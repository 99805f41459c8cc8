import type { BooksState } from '@/src/data/state';

export interface SyncStatus {
  kind: 'refused' | 'offlineWaiting' | 'offline' | 'failed' | 'restoring' | 'waiting' | 'backedUp';
  /** Of writes, or the percentage while restoring. */
  count: number;
}

/** The one thing most worth saying about the backup. */
export function syncStatusOf({
  sync,
  waiting,
  refused,
}: Pick<BooksState, 'sync' | 'waiting' | 'refused'>): SyncStatus {
  if (refused.length > 0) return { kind: 'refused', count: refused.length };
  if (sync.trouble?.code === 'unreachable')
    return { kind: waiting > 0 ? 'offlineWaiting' : 'offline', count: waiting };
  if (sync.trouble) return { kind: 'failed', count: waiting };
  if (sync.progress !== null)
    return { kind: 'restoring', count: Math.min(99, Math.round(sync.progress * 100)) };
  return { kind: waiting > 0 ? 'waiting' : 'backedUp', count: waiting };
}
