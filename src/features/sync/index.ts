export { SyncChip, useSyncStatus } from './sync-chip';
export { MarkedRow, SyncBadge, SyncNotice, openBackup, useMark } from './sync-mark';
export { useCorrection } from './use-correction';
