export { SyncChip, useSyncStatus } from './sync-chip';
export { MarkedRow, SyncBadge, SyncNotice, useMark } from './sync-mark';
