import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadingState } from '@/src/components/feedback';
import { useFormat, useProblemText } from '@/src/i18n';
import { useBooks, useBooksState } from '@/src/providers';

import { HoldingPage } from './holding-page';

/** A new phone, until its first pull has brought what selling needs. */
export function FirstLoadScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const books = useBooks();
  const { trouble, arriving } = useBooksState(({ sync }) => sync);

  if (trouble) {
    const isOffline = trouble.code === 'unreachable';
    return (
      <HoldingPage
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        tone={isOffline ? 'caution' : 'bad'}
        title={t(isOffline ? 'start.firstLoad.offlineTitle' : 'start.firstLoad.failedTitle')}
        message={isOffline ? t('start.firstLoad.offlineMessage') : problemText(trouble)}
        onRetry={books.sync}
      />
    );
  }
  return (
    <HoldingPage
      icon="cloud-download-outline"
      title={t('start.firstLoad.title')}
      message={t('start.firstLoad.message')}
    >
      <View testID="first-load">
        <LoadingState
          label={arriving > 0 ? t('start.firstLoad.received', { number: format.count(arriving) }) : undefined}
        />
      </View>
    </HoldingPage>
  );
}
