import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { instantAt } from '@/core/dates';
import { Column, Row } from '@/src/components/layout';
import { AppText, Card, IconDisc, Notice, ProgressBar } from '@/src/components/ui';
import { useSyncStatus } from '@/src/features/sync';
import { useFormat, useProblemText } from '@/src/i18n';
import { useBooksState } from '@/src/providers';

export function BackupStatus(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { icon, tone, label } = useSyncStatus();
  const { syncedAt, progress, trouble, clockAheadMs } = useBooksState(({ sync }) => sync);
  const isOffline = trouble?.code === 'unreachable';

  return (
    <>
      <Card testID="backup-status">
        <Row gap={4}>
          <IconDisc name={icon} tone={tone} size={56} />
          <Column gap={1} fill>
            <AppText variant="heading" aria-live="polite">
              {label}
            </AppText>
            {syncedAt && (
              <AppText variant="small" tone="soft">
                {t('backup.last', { time: format.dateTime(syncedAt) })}
              </AppText>
            )}
          </Column>
        </Row>
        {progress !== null && (
          <>
            <ProgressBar label={t('backup.restoring.label')} value={progress} />
            <AppText variant="small" tone="soft">
              {t('backup.restoring.message')}
            </AppText>
          </>
        )}
      </Card>
      {trouble && (
        <Notice
          tone={isOffline ? 'caution' : 'bad'}
          title={isOffline ? t('backup.offline') : problemText(trouble)}
          message={t('backup.keptHere')}
        />
      )}
      {syncedAt && clockAheadMs !== 0 && (
        <Notice
          tone="caution"
          icon="clock-alert-outline"
          title={t('backup.clock.title')}
          message={t('backup.clock.message', {
            real: format.dateTime(syncedAt),
            shown: format.dateTime(instantAt(Date.parse(syncedAt) + clockAheadMs)),
          })}
        />
      )}
    </>
  );
}
