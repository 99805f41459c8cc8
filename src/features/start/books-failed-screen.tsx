import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Problem } from '@/core/errors';
import { Notice } from '@/src/components/ui';
import { useProblemText } from '@/src/i18n';
import { useBooksKeeper } from '@/src/providers';

import { HoldingPage } from './holding-page';

export function BooksFailedScreen({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const keeper = useBooksKeeper();
  return (
    <HoldingPage
      icon="book-alert-outline"
      tone="bad"
      title={t('start.booksFailed.title')}
      message={problemText(problem)}
      onRetry={() => keeper.reopen()}
    >
      <Notice message={t('start.booksFailed.kept')} />
    </HoldingPage>
  );
}
