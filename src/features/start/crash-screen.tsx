import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { Button } from '@/src/components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page onBack={null} footer={<Button icon="refresh" label={t('common.retry')} onPress={retry} />}>
      <BlankState
        icon="alert-circle-outline"
        tone="bad"
        title={t('start.crash.title')}
        message={t('start.crash.message')}
      />
    </Page>
  );
}
