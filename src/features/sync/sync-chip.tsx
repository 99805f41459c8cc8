import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Tappable, type IconName } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useBooksState } from '@/src/providers';
import { MAX_BAR_FONT_SCALE, size, space, type Mood } from '@/src/theme';

import { openBackup } from './sync-mark';
import { syncStatusOf, type SyncStatus } from './sync-status';

interface Look {
  icon: IconName;
  tone: Mood;
}

const LOOKS: Record<SyncStatus['kind'], Look> = {
  refused: { icon: 'cloud-alert-outline', tone: 'bad' },
  failed: { icon: 'cloud-alert-outline', tone: 'bad' },
  offlineWaiting: { icon: 'cloud-off-outline', tone: 'caution' },
  offline: { icon: 'cloud-off-outline', tone: 'soft' },
  restoring: { icon: 'cloud-download-outline', tone: 'brand' },
  waiting: { icon: 'cloud-upload-outline', tone: 'caution' },
  backedUp: { icon: 'cloud-check-outline', tone: 'good' },
};

export function useSyncStatus(): Look & { label: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, count } = useBooksState(syncStatusOf);
  return {
    ...LOOKS[kind],
    label: t(`sync.status.${kind}`, { count, percent: format.percent(String(count)) }),
  };
}

export function SyncChip(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { kind, count } = useBooksState(syncStatusOf);
  // The full offline label wraps in a page header. The icon and the accessible name still say offline.
  const shortLabel = kind === 'offlineWaiting' ? t('sync.status.waiting', { count }) : status.label;
  return (
    <Tappable
      aria-label={t('sync.chip', { status: status.label })}
      onPress={openBackup}
      style={styles.target}
    >
      <Badge {...status} label={shortLabel} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: size.target, justifyContent: 'center', paddingHorizontal: space[1] },
});
