import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState, FailedState, LoadingState } from '@/src/components/feedback';
import { Page, goBack } from '@/src/components/layout';
import { SyncNotice, useMark } from '@/src/features/sync';

import type { LiveFact } from './use-fact';

/** The screen of a fact that is not at hand: still being read, unreadable, refused or unknown. */
export function MissingFact({ live: { id, loading, error, retry } }: { live: LiveFact }): ReactElement {
  const { t } = useTranslation();
  const why = useMark(id) ? 'refused' : 'unknown';
  if (error || loading)
    return <Page>{error ? <FailedState error={error} onRetry={retry} /> : <LoadingState />}</Page>;
  return (
    <Page>
      <SyncNotice recordId={id} />
      <BlankState
        icon="file-question-outline"
        title={t(`documents.missing.title.${why}`)}
        message={t(`documents.missing.message.${why}`)}
        action={{ label: t('common.close'), onPress: goBack }}
      />
    </Page>
  );
}
