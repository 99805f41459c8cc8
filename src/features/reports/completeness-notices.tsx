import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/src/components/layout';
import { Notice, ProgressBar } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useBooksState } from '@/src/providers';

/** For figures that were computed while history was still downloading. */
export function PartialHistoryNotice(): ReactElement {
  const { t } = useTranslation();
  const progress = useBooksState(({ sync }) => sync.progress);
  return (
    <Column gap={2}>
      <Notice
        tone="caution"
        icon="cloud-download-outline"
        title={t('reports.partial.title')}
        message={t('reports.partial.message')}
      />
      <ProgressBar label={t('reports.partial.message')} value={progress ?? 1} />
    </Column>
  );
}

/** Renders only while sync is failing, when other phones may hold entries that this one lacks. */
export function LastSyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const syncedAt = useBooksState(({ sync }) => sync.trouble && sync.syncedAt);
  if (!syncedAt) return null;
  return (
    <Notice
      tone="soft"
      icon="cloud-off-outline"
      message={t('reports.lastSynced', { time: format.dateTime(syncedAt) })}
    />
  );
}
