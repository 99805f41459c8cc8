import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { problem, type ErrorCode } from '@/core/errors';
import { useToast } from '@/src/components/feedback';
import { Notice } from '@/src/components/ui';
import { DeleteAccountButton } from '@/src/features/accounts/deletion/delete-account-button';
import { useProblemText } from '@/src/i18n';
import { useBooks, useBooksState } from '@/src/providers';

import { HoldingPage } from './holding-page';

export function LockedOutScreen({ reason }: { reason: ErrorCode }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const toast = useToast();
  const books = useBooks();
  const count = useBooksState(({ waiting, refused }) => waiting + refused.length);

  async function tryAgain(): Promise<void> {
    await books.sync();
    const { trouble } = books.store.getState().sync;
    if (trouble) toast.fail(trouble.code === reason ? t('start.lockedOut.still') : problemText(trouble));
  }

  return (
    <HoldingPage
      icon="lock-outline"
      title={t('start.lockedOut.title')}
      message={problemText(problem(reason))}
      onRetry={tryAgain}
      accountAction={<DeleteAccountButton />}
    >
      {count > 0 ? (
        <Notice tone="caution" icon="clock-outline" message={t('start.lockedOut.kept', { count })} />
      ) : null}
    </HoldingPage>
  );
}
