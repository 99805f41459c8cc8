import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedState } from '@/src/components/feedback';
import { Column } from '@/src/components/layout';
import { AppText, RowGroup, SectionHeading } from '@/src/components/ui';
import { DocumentRow } from '@/src/features/documents/document-row';
import { useHistory, useToday } from '@/src/providers';

const SHOWN = 5;

interface RecentDocumentsProps {
  hideAmounts: boolean;
}

export function RecentDocuments({ hideAmounts }: RecentDocumentsProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { data, error, retry } = useHistory((history) => history.documentList({ limit: SHOWN }), []);
  if (error) return <FailedState error={error} onRetry={retry} />;
  if (!data) return null;

  const isEmpty = data.items.length === 0;
  return (
    <Column gap={2}>
      <SectionHeading
        title={t('home.recent')}
        action={isEmpty ? undefined : { label: t('common.seeAll'), onPress: () => router.navigate('/sales') }}
      />
      {isEmpty ? (
        <AppText tone="soft">{t('home.noDocuments')}</AppText>
      ) : (
        <RowGroup testID="recent-documents">
          {data.items.map((entry) => (
            <DocumentRow key={entry.id} entry={entry} today={today} hideAmount={hideAmounts} />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}
